import { hasRealData, realData } from '../core/src/__tests__/realData';
import { picture } from '../server/src/photos/__tests__/upload';
import { createAccount, signInAs, signOut } from './support/account';
import {
  approveAs,
  backToTabs,
  cardOf,
  field,
  figure,
  JUNCTIONS,
  openFromProfile,
  signInNew,
  startDrawing,
  submitAs,
  tapAlong,
} from './support/contribute';
import { baseMapOrigin, expectDrawn } from './support/map';
import { button, cutNetwork, expect, shown, test } from './support/test';
import { createWalker, stopWalk, tapGo } from './support/walk';

const draftRow = (page, title) => page.getByRole('link', { name: title });

async function latestOf(author) {
  const [{ id }] = (await author.call('GET', '/api/my-routes')).items;
  return author.call('GET', `/api/my-routes/${id}`);
}

test('a draft made offline outlives a restart and a sign-out, and is submitted whole', async ({
  page,
  server,
}) => {
  const author = await signInNew(page, server);
  await startDrawing(page);
  await tapAlong(page, JUNCTIONS.slice(0, 2));
  await expect(figure(page, 'Elevation gain')).toHaveAttribute('aria-label', /\d+\sm/);
  const twoTaps = await figure(page, 'Distance').getAttribute('aria-label');
  await tapAlong(page, JUNCTIONS.slice(2));
  await expect(shown(page, 'straight line')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(figure(page, 'Distance')).toHaveAttribute('aria-label', twoTaps);

  await button(page, 'Continue').click();
  await field(page, 'Title').fill('Ab');
  await button(page, 'Submit for review').click();
  await expect(shown(page, 'At least 3 characters.')).toBeVisible();
  await field(page, 'Title').fill('Above the village');
  await button(page, 'Submit for review').click();
  await expect(shown(page, 'at least 500 m')).toBeVisible();

  const reconnect = await cutNetwork(page);
  await button(page, 'Edit the line').click();
  await tapAlong(page, JUNCTIONS.slice(2));
  await expect(shown(page, '1 segment is a straight line')).toBeVisible();
  await button(page, 'Continue').click();
  await field(page, 'Description').fill('Mind the <dog> & gate');
  await page.getByRole('radio', { name: 'Hard' }).click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^Add (a )?photo/).click();
  const buffer = await picture().jpeg().toBuffer();
  await (await choosing).setFiles({ name: 'view.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, /^Remove photo/)).toBeVisible();
  await button(page, 'Submit for review').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Your draft is kept' })).toContainText(
    "You're offline",
  );
  await button(page, 'Save draft').click();
  await expect(draftRow(page, 'Above the village')).toBeVisible();
  await page.reload();
  await draftRow(page, 'Above the village').click();
  await expect(field(page, 'Description')).toHaveValue('Mind the <dog> & gate');
  const draftUrl = page.url();

  await reconnect();
  await page.goto('/');
  await signOut(page);
  await page.goto(draftUrl);
  await expect(shown(page, 'Sign in to create routes')).toBeVisible();
  await signInAs(page, await createAccount(server));
  await openFromProfile(page, 'My routes');
  await expect(shown(page, 'No routes yet')).toBeVisible();
  await page.goto(draftUrl);
  await expect(shown(page, 'This draft is no longer here')).toBeVisible();
  await page.goto('/');
  await signOut(page);

  await signInAs(page, author);
  await openFromProfile(page, 'My routes');
  await draftRow(page, 'Above the village').click();
  await button(page, 'Submit for review').click();
  await expect(cardOf(page, 'Above the village')).toContainText('Pending');
  await expect(shown(page, 'Drafts')).toHaveCount(0);
  const stored = await latestOf(author);
  expect(stored).toMatchObject({ description: 'Mind the <dog> & gate', difficulty: 'hard', isLoop: false });
  expect(stored.photoIds).toHaveLength(1);
  expect(stored.geometry.at(-1).lat).toBeCloseTo(JUNCTIONS[2].lat, 3);
});

test('a route recorded offline, through a restart, is submitted', async ({ page, server }) => {
  const author = await signInNew(page, server);
  const walker = await createWalker(page, JUNCTIONS[0]);
  const reconnect = await cutNetwork(page);
  await openFromProfile(page, /^Create/);
  await button(page, /^Record as you go/).click();
  await tapGo(page);
  await walker.walk(JUNCTIONS, { toM: 600 });
  await expect(shown(page, /^(5[89]|60)\d\sm$/)).toBeVisible();
  await button(page, 'Pause').click();
  await button(page, 'Leave this screen').click();
  await backToTabs(page);
  await expect(button(page, /^Outing paused/)).toBeVisible();
  await page.reload();
  await button(page, /Outing interrupted.*Resume/).click();
  await button(page, 'Resume').click();
  await walker.walk(JUNCTIONS, { fromM: 600, toM: 1200 });
  await stopWalk(page);

  await button(page, 'Make it a route').click();
  await field(page, 'Title').fill('Morning stroll');
  await reconnect();
  await button(page, 'Submit for review').click();
  await expect(cardOf(page, 'Morning stroll')).toContainText('Pending');
  expect(Math.abs((await latestOf(author)).distanceM - 1200)).toBeLessThan(40);
});

test('an edit leaves the published route alone, and once approved updates the offline copy', async ({
  page,
  server,
}) => {
  const moderator = await createAccount(server, { moderator: true });
  const author = await signInNew(page, server);
  const route = await submitAs(author);
  await approveAs(moderator, route);
  await button(page, '“Up the valley” is now published.').click();
  await button(page, /^Download/).click();
  await expect(shown(page, /Available offline/)).toBeVisible();

  await backToTabs(page);
  await openFromProfile(page, 'My routes');
  await cardOf(page, 'Up the valley').getByRole('link').click();
  await button(page, 'Edit').click();
  await button(page, 'Submit for review').click();
  await expect(shown(page, 'Nothing has changed')).toBeVisible();
  await cardOf(page, 'Up the valley').getByRole('link').click();
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Along the stream');
  await button(page, 'Submit for review').click();
  await cardOf(page, 'Along the stream').getByRole('link').click();
  await button(page, 'Withdraw this version').click();
  await button(page, 'Withdraw').click();
  await expect(cardOf(page, 'Along the stream')).toHaveCount(0);
  await draftRow(page, 'Along the stream').click();
  await button(page, 'Submit for review').click();
  await expect(cardOf(page, 'Along the stream')).toContainText('Pending');
  await expect(cardOf(page, 'Up the valley')).toContainText('Published');

  await approveAs(moderator, await latestOf(author));
  await button(page, '“Along the stream” is now published.').click();
  await button(page, /^Update offline copy/).click();
  await expect(button(page, /^Update offline copy/)).toHaveCount(0);
  await expect(shown(page, /Available offline/)).toBeVisible();
});

test.describe('in Chamonix', () => {
  test.skip(!hasRealData, 'needs the real test data');
  test.use({ settings: { REGION_DIR: realData('chamonix') } });
  const TAPS = [
    { lat: 45.9237, lng: 6.8694 },
    { lat: 45.9325, lng: 6.8772 },
    { lat: 45.9415, lng: 6.8868 },
  ];
  const TITLE = 'Vers les Praz';

  test('a drawn route is approved, found by the filters, downloaded and walked offline', async ({
    page,
    server,
  }) => {
    const moderator = await createAccount(server, { moderator: true });
    const author = await signInNew(page, server, { place: TAPS[0] });
    const count = async (filters) =>
      (await author.call('GET', `/api/routes?lat=${TAPS[0].lat}&lng=${TAPS[0].lng}&${filters}`)).total;
    const filters = ['difficulty=easy&length=0-5', 'loop=true', 'activity=cycle', 'difficulty=hard'];
    const before = await Promise.all(filters.map(count));

    await startDrawing(page);
    await tapAlong(page, TAPS);
    await expect(shown(page, 'straight line')).toHaveCount(0);
    await button(page, 'Continue').click();
    await field(page, 'Title').fill(TITLE);
    await button(page, 'Submit for review').click();
    await expect(cardOf(page, TITLE)).toContainText('Pending');
    const route = await latestOf(author);
    await approveAs(moderator, route);
    await expect.poll(() => Promise.all(filters.map(count))).toEqual([before[0] + 1, ...before.slice(1)]);

    await page.goto('/');
    await expect(shown(page, 'is now published')).toBeVisible();
    await button(page, 'Close').click();
    await button(page, /^Filters/).click();
    await page.getByRole('checkbox', { name: /^Easy/ }).click();
    await page.getByRole('checkbox', { name: /^Under 5/ }).click();
    await button(page, new RegExp(`^Show ${before[0] + 1} routes?`)).click();
    await cardOf(page, TITLE).getByRole('link').click();
    await button(page, /^Download/).click();
    await expect(shown(page, /Available offline/)).toBeVisible();

    await cutNetwork(page);
    const walker = await createWalker(page, route.geometry[0]);
    await button(page, 'Start').click();
    await tapGo(page);
    await expectDrawn(page, 'path', 'near-ahead', 'position-dot');
    expect(await baseMapOrigin(page)).toBe('pack');
    await walker.walk(route.geometry);
    await expect(shown(page, 'You have arrived')).toBeVisible();
    await stopWalk(page);
    await expect(figure(page, 'Distance')).toBeVisible();
    const walkedKm = Number(/[\d.]+/.exec(await figure(page, 'Distance').getAttribute('aria-label')));
    expect(Math.abs(walkedKm * 1000 - route.distanceM)).toBeLessThan(route.distanceM * 0.05);
  });
});
