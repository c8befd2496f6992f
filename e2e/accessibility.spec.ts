// A tour of every screen, as a guest, a member and a moderator: in French on a small phone, in English on a large one.
import { createRequire } from 'node:module';
import { travel } from '@sentier/core/geo/sphere';
import { picture } from '../server/src/photos/__tests__/upload';
import { createAccount, signInAs } from './support/account';
import { approveAs, cardOf, field, JUNCTIONS, submitAs } from './support/contribute';
import { faultsOf, inspect } from './support/inspect';
import { mapOf, tapMapAt } from './support/map';
import { listedRoute } from './support/routes';
import { heading } from './support/search';
import { button, cutNetwork, expect, openTab, shown, standAt, test } from './support/test';
import { createWalker, routeNamed } from './support/walk';

// The app's package is CommonJS.
const wordsIn = (language) => createRequire(import.meta.url)(`../mobile/lib/i18n/${language}/index.ts`);
const PHONES = [
  { words: wordsIn('fr'), locale: 'fr-FR', viewport: { width: 360, height: 640 } },
  { words: wordsIn('en'), locale: 'en-GB', viewport: { width: 430, height: 932 } },
];
const PARIS = { lat: 48.8566, lng: 2.3522 };
const LAKE = 'Tour du lac des Mirages';
const RIDGE = 'Dent de la Licorne';
const LONG_TITLE = 'Des granges de Saint-Exemple-sous-Chimère au belvédère des Contes, par le haut';
const LONG_NAME = 'Marie-Bénédicte de La Rochefoucauld';

const dialog = (page) => page.getByRole('dialog');
const choice = (page, role, name) => page.getByRole(role, { name }).first();
/** The fixed start of a string that has placeholders. */
const opening = (text) => new RegExp(`^${text.split('{{')[0].trim()}`);
const reveal = (locator) => locator.first().evaluate((element) => element.scrollIntoView());

test('the inspection finds each kind of fault in the app', async ({ page }) => {
  await page.goto('/nowhere');
  await button(page, 'Go to Discover').evaluate(({ style }) =>
    Object.assign(style, { minHeight: '0', height: '43px', width: '600px', background: '#eee' }),
  );
  expect(await faultsOf(page)).toEqual(
    expect.arrayContaining(
      [/^color-contrast/, /^small target/, /^overflows sideways/].map((kind) => expect.stringMatching(kind)),
    ),
  );
});

for (const { words: w, locale, viewport } of PHONES) {
  test.describe(`${locale} at ${viewport.width}×${viewport.height}`, () => {
    test.use({ locale, viewport });
    test.slow();
    const back = (page) => button(page, w.common.back).click();

    test('a first visit, far from the sample, leads to a simulated walk', async ({ page }) => {
      await standAt(page, PARIS);
      await page.goto('/');
      await inspect(page, 'far-away', button(page, w.search.area.sample));
      await button(page, w.search.area.sample).click();
      await inspect(page, 'discover', page.getByTestId('route-card'));
      await page.getByTestId('route-card').first().getByRole('link').click();
      await inspect(page, 'detail', button(page, opening(w.downloads.offer.route)));
      await button(page, w.detail.start).click();
      await inspect(page, 'prestart', button(page, w.walk.prestart.simulate));
      await button(page, w.walk.prestart.simulate).click();
      await inspect(page, 'simulation', shown(page, w.walk.figures.remaining));
      await button(page, w.walk.guidance.stop).click();
      await button(page, w.walk.stopping.endSimulation).click();
      await inspect(page, 'simulation-summary', shown(page, w.activities.summary.simulated));
    });

    test('a guest with no location searches, reads and downloads', async ({ page, context, server }) => {
      await context.grantPermissions([]);
      await page.goto('/');
      await inspect(page, 'no-location', button(page, w.search.area.sample));
      await button(page, w.search.place.choose).click();
      await field(page, w.search.place.label).fill('Saint-Rémy');
      await inspect(page, 'places', button(page, /Saint-Rémy/));
      await back(page);
      await button(page, w.search.area.sample).click();
      await button(page, w.search.filters).click();
      await inspect(page, 'filters', button(page, /13/));
      await choice(page, 'checkbox', w.route.difficulty.easy).click();
      await page.getByRole('group', { name: w.search.names.gain }).getByRole('checkbox').last().click();
      await inspect(page, 'filters-no-match', button(page, w.search.showNone));
      await button(page, w.search.showNone).click();
      await inspect(page, 'discover-no-match', heading(page, w.search.home.noneMatching));
      await button(page, w.search.reset).click();
      await reveal(heading(page, w.advice.title));
      await inspect(page, 'discover-advice', heading(page, w.advice.title));
      await heading(page, w.advice.title).locator('..').getByRole('link').first().click();
      await inspect(page, 'article', page.getByRole('img'));

      await page.goto('/downloads');
      await inspect(page, 'downloads-empty', heading(page, w.downloads.empty));
      await page.goto(`/route/${(await listedRoute(server, LAKE)).id}`);
      await inspect(page, 'detail-no-location', shown(page, w.detail.startBlocked));
      await button(page, opening(w.downloads.offer.route)).click();
      await inspect(page, 'detail-downloaded', shown(page, opening(w.downloads.status.whole)));
      await button(page, w.detail.map.open).click();
      await inspect(page, 'full-map', button(page, w.detail.map.close));
      await button(page, w.map.legend).click();
      await inspect(page, 'legend', dialog(page));
      await page.keyboard.press('Escape');
      await button(page, w.detail.map.close).click();
      await back(page);

      await openTab(page, w.common.tabs.favorites);
      await inspect(page, 'favorites-empty', shown(page, w.favorites.empty));
      await openTab(page, w.common.tabs.profile);
      await inspect(page, 'profile-guest', shown(page, w.activities.none));
      await button(page, opening(w.account.menu.history)).click();
      await inspect(page, 'history-empty', heading(page, w.activities.emptyHistory));
      await back(page);
      await button(page, opening(w.account.menu.downloads)).click();
      await inspect(page, 'downloads', shown(page, LAKE));
      await back(page);
      await button(page, w.account.signIn).click();
      await inspect(page, 'sign-in', field(page, w.account.fields.email));
      await button(page, w.account.toSignUp).click();
      await button(page, w.account.signUp).click();
      await inspect(page, 'sign-up-errors', shown(page, w.common.check.required));

      await page.goto(`/route/${(await listedRoute(server, RIDGE)).id}`);
      await inspect(page, 'detail-hazard', heading(page, RIDGE));
      await reveal(heading(page, w.detail.profile.title));
      await inspect(page, 'detail-ground', heading(page, w.detail.profile.title));
      await page.goto('/nowhere');
      await inspect(page, 'missing-page', heading(page, w.common.missingPage.title));
      await cutNetwork(page);
      await page.goto('/');
      await inspect(page, 'discover-offline', shown(page, w.common.offline));
    });

    test('a member links a loyalty account, walks and reviews', async ({ page, server }) => {
      const route = await routeNamed(server, LAKE);
      const other = await createAccount(server, { displayName: LONG_NAME });
      const review = { stars: 4, text: 'Sentier ombragé, un peu boueux après le pont.', walkedIt: true };
      await other.call('PUT', `/api/routes/${route.id}/review`, review);
      const walker = await createWalker(page, route.start);
      await signInAs(page, await createAccount(server, { displayName: LONG_NAME }));

      await openTab(page, w.common.tabs.profile);
      await button(page, opening(w.account.menu.loyalty)).click();
      await inspect(page, 'loyalty', button(page, w.loyalty.link));
      const opened = page.waitForEvent('popup');
      await button(page, w.loyalty.link).click();
      const provider = await opened;
      await provider.setViewportSize(viewport);
      await inspect(provider, 'loyalty-provider', provider.getByRole('textbox'));
      await provider.getByRole('textbox').fill('1234');
      await provider.getByRole('button').first().click();
      await inspect(page, 'loyalty-linked', button(page, w.loyalty.unlink));

      await page.goto(`/route/${route.id}`);
      await button(page, w.favorites.add).click();
      await reveal(heading(page, w.detail.profile.title));
      await inspect(page, 'detail-profile', heading(page, w.detail.profile.title));
      await button(page, w.detail.start).click();
      await button(page, w.walk.prestart.go).click();
      await walker.walk(route.geometry, { toM: 1500 });
      await inspect(page, 'guidance', button(page, w.walk.guidance.pause));
      const details = button(page, new RegExp(w.walk.sheet.details));
      await details.click();
      await inspect(page, 'guidance-ahead', shown(page, w.walk.sheet.nextTurns));
      await details.click();
      await button(page, /^SOS/).click();
      await inspect(page, 'emergency', shown(page, w.walk.emergency.decimal));
      await back(page);
      const astray = [300, 310].map((awayM) => travel(route.start, 200, awayM));
      await walker.wait(1800);
      await walker.walk(astray);
      await inspect(page, 'off-route', shown(page, w.walk.guidance.offRoute));
      await walker.wait(40);
      await inspect(page, 'weak-gps', shown(page, w.walk.guidance.weakGps));
      await button(page, w.walk.guidance.pause).click();
      await inspect(page, 'paused', button(page, w.walk.guidance.resume));
      await walker.stored();
      await page.goto('/favorites');
      await inspect(page, 'favorites', cardOf(page, LAKE).getByText(w.downloads.tag.none));
      await button(page, new RegExp(w.walk.bar.interrupted)).click();
      await button(page, w.walk.guidance.stop).click();
      await inspect(page, 'stop-question', dialog(page));
      await button(page, w.walk.stopping.save).click();
      await inspect(page, 'summary', button(page, w.activities.summary.review));

      await button(page, w.activities.summary.review).click();
      await choice(page, 'radio', /^5/).click();
      const chooser = page.waitForEvent('filechooser');
      await button(page, w.photos.add).click();
      const buffer = await picture(800, 600).jpeg().toBuffer();
      await (await chooser).setFiles({ name: 'view.jpg', mimeType: 'image/jpeg', buffer });
      await inspect(page, 'review-editor', button(page, opening(w.photos.remove)));
      await button(page, w.reviews.publish).click();
      await expect(button(page, w.activities.summary.done)).toBeVisible();
      await page.goto(`/route/${route.id}`);
      await expect(page.getByTestId('review')).toHaveCount(2);
      await reveal(heading(page, w.reviews.title));
      await inspect(page, 'reviews', button(page, opening(w.photos.open)));
      await button(page, opening(w.photos.open)).click();
      await inspect(page, 'photo', dialog(page));

      await page.goto('/history');
      await inspect(page, 'history', shown(page, LAKE));
      await page.goto('/password');
      await inspect(page, 'password', page.getByRole('textbox'));
      await page.goto('/profile');
      await inspect(page, 'profile', shown(page, w.activities.pointsEarned));
      await reveal(button(page, w.account.menu.delete));
      await inspect(page, 'profile-foot', button(page, w.account.menu.delete));
      await button(page, w.account.menu.delete).click();
      await inspect(page, 'delete-question', dialog(page));
    });

    test('a moderator creates routes and goes through the queues', async ({ page, server }) => {
      const moderator = await createAccount(server, { moderator: true });
      const author = await createAccount(server, { displayName: LONG_NAME });
      await submitAs(author, { title: LONG_TITLE });
      const published = await submitAs(moderator, { title: 'Chemin des vignes' });
      await approveAs(moderator, published);
      const spam = { stars: 1, text: 'https://example.org/'.padEnd(120, 'chaussures'), walkedIt: true };
      const review = await author.call('PUT', `/api/routes/${published.id}/review`, spam);
      await moderator.call('PUT', `/api/reviews/${review.id}/flag`);
      await standAt(page, JUNCTIONS[0]);
      await signInAs(page, moderator);
      await inspect(page, 'notice', page.getByRole('alert').filter({ hasText: published.title }));

      await page.goto('/create');
      await inspect(page, 'create', button(page, opening(w.create.start.draw)));
      await button(page, opening(w.create.start.record)).click();
      await inspect(page, 'record', button(page, w.walk.prestart.go));
      await page.goto('/create');
      await button(page, opening(w.create.start.draw)).click();
      await expect
        .poll(() => mapOf(page).evaluate(({ maplibre }) => maplibre?.getZoom()))
        .toBeGreaterThan(10);
      await tapMapAt(page, JUNCTIONS[0]);
      await expect(shown(page, w.create.draw.next)).toBeVisible();
      await tapMapAt(page, JUNCTIONS[1]);
      await expect(button(page, w.create.draw.done)).toBeEnabled();
      await inspect(page, 'draw', button(page, w.create.draw.done));
      await button(page, w.create.draw.done).click();
      await inspect(page, 'draft', field(page, w.create.fields.title));
      await field(page, w.create.fields.title).fill(LONG_TITLE);
      await reveal(button(page, w.photos.add));
      await inspect(page, 'draft-foot', button(page, w.photos.add));
      await button(page, w.create.form.save).click();
      await inspect(page, 'my-routes', cardOf(page, published.title));
      await cardOf(page, published.title).getByRole('link').click();
      await inspect(page, 'my-route', button(page, w.create.mine.edit));

      await page.goto('/moderation');
      await inspect(page, 'queue', cardOf(page, LONG_TITLE));
      await button(page, w.moderation.filter.title).click();
      await inspect(page, 'queue-filters', dialog(page));
      await button(page, w.common.close).last().click();
      await cardOf(page, LONG_TITLE).getByRole('link').click();
      await inspect(page, 'submission', button(page, w.moderation.approve));
      await button(page, w.moderation.correct).click();
      await inspect(page, 'correction', dialog(page));
      await button(page, w.common.cancel).click();
      await button(page, w.moderation.reject).click();
      await inspect(page, 'reject', field(page, w.moderation.fields.reason));
      await page.goto('/moderation');
      await choice(page, 'radio', w.moderation.reviewQueues.flagged).click();
      await inspect(page, 'flagged-reviews', button(page, w.moderation.review.keep));
      await choice(page, 'radio', opening(w.moderation.queues.hidden)).click();
      await inspect(page, 'queue-empty', heading(page, w.moderation.empty));
    });
  });
}
