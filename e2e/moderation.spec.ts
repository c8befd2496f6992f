import { travel } from '@sentier/core/geo/sphere';
import { seedRoute } from '../server/src/__tests__/seedRoute';
import { createAccount, signInAs, signOut } from './support/account';
import {
  approveAs,
  backToTabs,
  cardOf,
  field,
  JUNCTIONS,
  openFromProfile,
  signInNew,
  startDrawing,
  submitAs,
  tapAlong,
} from './support/contribute';
import { expectDrawn } from './support/map';
import { inDatabase } from './support/search';
import { button, expect, openTab, shown, test } from './support/test';

const TITLE = 'Up the valley';
const REASON = 'It crosses private land';

const searchTitles = async (server) => {
  const { lat, lng } = JUNCTIONS[0];
  const { items } = await (await fetch(`${server.url}/api/routes?lat=${lat}&lng=${lng}&limit=100`)).json();
  return items.map(({ title }) => title);
};

async function openInQueue(page, title) {
  await openFromProfile(page, /^Moderation/);
  await cardOf(page, title).getByRole('link').click();
}

test('acceptance 8: a submitted route is pending and out of search until a moderator approves it', async ({
  page,
  server,
}) => {
  const author = await signInNew(page, server);
  await startDrawing(page);
  await tapAlong(page, JUNCTIONS);
  await button(page, 'Continue').click();
  await field(page, 'Title').fill(TITLE);
  await button(page, 'Submit for review').click();
  await expect(cardOf(page, TITLE)).toContainText('Pending');

  await page.goto('/');
  await expect(cardOf(page, 'Ruelles de Saint-Exemple')).toBeVisible();
  await expect(cardOf(page, TITLE)).toHaveCount(0);
  expect(await searchTitles(server)).not.toContain(TITLE);

  await signOut(page);
  await signInAs(page, await createAccount(server, { moderator: true }));
  await openInQueue(page, TITLE);
  await expectDrawn(page, 'trace-line');
  await expect(shown(page, author.displayName)).toBeVisible();
  await page.getByRole('switch', { name: 'Professional badge' }).click();
  await expect(page.getByRole('switch', { name: 'Professional badge' })).toBeChecked();
  await button(page, 'Approve').click();
  await expect(shown(page, 'Nothing in this queue')).toBeVisible();
  await backToTabs(page);
  await openTab(page, 'Discover');
  await expect(cardOf(page, TITLE)).toContainText('Professional');

  await signOut(page);
  await signInAs(page, author);
  await button(page, `“${TITLE}” is now published.`).click();
  await expect(button(page, 'Start')).toBeVisible();
  await expect(page.getByRole('heading', { name: TITLE, level: 1 })).toBeVisible();
});

test('acceptance 9: a rejection reaches its author once, with the reason, though their app was closed', async ({
  page,
  server,
}) => {
  const author = await createAccount(server);
  await submitAs(author);
  await signInNew(page, server, { moderator: true });
  await openInQueue(page, TITLE);
  await button(page, 'Reject').click();
  await button(page, 'Send rejection').click();
  await expect(shown(page, 'This field is required.')).toBeVisible();
  await field(page, 'Reason').fill(REASON);
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Reject').click();
  await button(page, 'Send rejection').click();
  await expect(shown(page, 'Nothing in this queue')).toBeVisible();
  await backToTabs(page);
  await signOut(page);

  await signInAs(page, author);
  const notice = button(page, `“${TITLE}” was rejected: ${REASON}`);
  await notice.click();
  await expect(button(page, 'Edit and resubmit')).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: REASON })).toBeVisible();

  const collected = page.waitForResponse('**/api/notices');
  await page.goto('/my-routes');
  expect((await (await collected).json()).items).toEqual([]);
  await expect(cardOf(page, TITLE)).toContainText('Rejected');
  await expect(cardOf(page, TITLE)).toContainText(REASON);
  await expect(notice).toHaveCount(0);

  await cardOf(page, TITLE).getByRole('link').click();
  await button(page, 'Edit and resubmit').click();
  await field(page, 'Description').fill('Stays on the public track.');
  await button(page, 'Submit for review').click();
  await expect(cardOf(page, TITLE)).toContainText('Pending');
});

test('a moderator cannot approve what changed after they opened it', async ({ page, server }) => {
  const author = await createAccount(server);
  const { id } = await submitAs(author);
  await signInNew(page, server, { moderator: true });
  await openInQueue(page, TITLE);
  await expect(button(page, 'Approve')).toBeVisible();
  await submitAs(author, { title: 'Something else' }, id);
  await button(page, 'Approve').click();
  await expect(shown(page, 'the author changed the route')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Something else' })).toBeVisible();
  expect((await author.call('GET', `/api/my-routes/${id}`)).status).toBe('pending');
});

test('a moderator hides and restores a route, and hides a flagged review', async ({ page, server }) => {
  const moderator = await signInNew(page, server, { moderator: true });
  const author = await createAccount(server);
  const route = await submitAs(author);
  await approveAs(moderator, route);
  const body = { stars: 1, text: 'Buy my shoes', walkedIt: true };
  const review = await author.call('PUT', `/api/routes/${route.id}/review`, body);
  await moderator.call('PUT', `/api/reviews/${review.id}/flag`);

  await page.goto(`/route/${route.id}`);
  await button(page, 'Moderate this route').click();
  await button(page, 'Hide the published route').click();
  await expect.poll(() => searchTitles(server)).not.toContain(TITLE);
  await page.getByRole('radio', { name: /^Hidden,/ }).click();
  await expect(cardOf(page, TITLE)).toContainText('Withdrawn');
  await cardOf(page, TITLE).getByRole('link').click();
  await button(page, 'Restore the published route').click();
  await expect(shown(page, 'Nothing in this queue')).toBeVisible();
  await expect.poll(() => searchTitles(server)).toContain(TITLE);

  await page.getByRole('radio', { name: 'Flagged reviews' }).click();
  await expect(shown(page, 'Buy my shoes')).toBeVisible();
  await button(page, 'Hide').click();
  await expect(shown(page, 'Nothing in this queue')).toBeVisible();
  expect((await moderator.call('GET', `/api/routes/${route.id}/reviews`)).items).toEqual([]);

  await page.getByRole('radio', { name: 'Hidden reviews' }).click();
  await button(page, 'Restore').click();
  await expect(shown(page, 'Nothing in this queue')).toBeVisible();
  expect((await moderator.call('GET', `/api/routes/${route.id}/reviews`)).items).toHaveLength(1);

  await button(page, 'Show a test notice').click();
  await expect(shown(page, '“Test route” was rejected')).toBeVisible();
});

test('a moderator goes from route to route, undoes, corrects, and approves the rest at once', async ({
  page,
  server,
}) => {
  const warnings = [{ code: 'length_mismatch', message: 'The source states 9 km' }];
  await inDatabase(server, async (db) => {
    for (const [i, title] of ['Doubtful', 'Fourth', 'Third', 'Second', 'First'].entries()) {
      const start = travel(JUNCTIONS[0], 90, 500 * i);
      await seedRoute(db, { status: 'pending', title, start, warnings: i === 0 ? warnings : [] });
    }
  });
  const onRoute = (title) => expect(page.getByRole('heading', { name: title })).toBeVisible();
  await signInNew(page, server, { moderator: true });
  await openFromProfile(page, /^Moderation/);
  await page.getByRole('radio', { name: 'Imported, 5' }).click();
  await expect(cardOf(page, 'Doubtful')).toContainText('The source states 9 km');

  await cardOf(page, 'First').getByRole('link').click();
  await button(page, 'Approve').dblclick({ delay: 120 });
  await onRoute('Second');
  expect(await searchTitles(server)).not.toContain('Second');
  await button(page, 'Undo').click();
  await onRoute('First');
  expect(await searchTitles(server)).not.toContain('First');
  await button(page, 'Correct this route').click();
  await field(page, 'Title').fill('Premier');
  await button(page, 'Save the correction').click();
  await onRoute('Premier');
  await button(page, 'Back').click();

  await page.getByRole('checkbox', { name: 'Select Third' }).click();
  await button(page, 'Reject 1').click();
  await field(page, 'Reason').fill(REASON);
  await button(page, 'Send rejection').click();
  await button(page, 'Approve all (3)').click();
  await expect(shown(page, '1 route with a warning is left out.')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(page.getByRole('radio', { name: 'Imported, 1' })).toBeVisible();
  expect(await searchTitles(server)).toEqual(expect.arrayContaining(['Premier', 'Second', 'Fourth']));
  await page.getByRole('radio', { name: 'Rejected, 1' }).click();
  await expect(cardOf(page, 'Third')).toContainText(REASON);
});
