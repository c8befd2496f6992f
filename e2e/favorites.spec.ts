import { createAccount, nearestSampleRoute, signInAs, signOut, submitSignIn } from './support/account';
import { button, cutNetwork, expect, openTab, shown, standAt, test } from './support/test';

const EMPTY = 'No favorites yet — tap the heart on a route.';
const cards = (page) => page.getByRole('link').getByTestId('route-title');
const onServer = async (account) => (await account.call('GET', '/api/favorites')).items.map(({ id }) => id);

test('acceptance 10: a favorite appears in its tab, and stays after a restart offline', async ({
  page,
  server,
}) => {
  const [account, route] = [await createAccount(server), await nearestSampleRoute(server)];
  await standAt(page, route.start);
  await signInAs(page, account);
  await openTab(page, 'Favorites');
  await expect(shown(page, EMPTY)).toBeVisible();

  await openTab(page, 'Discover');
  await cards(page).filter({ hasText: route.title }).click();
  await expect(button(page, 'Start')).toBeVisible();
  await button(page, 'Add to favorites').click();
  await button(page, 'Back').click();
  await openTab(page, 'Favorites');
  await expect(cards(page)).toHaveText([route.title]);
  await expect.poll(() => onServer(account)).toEqual([route.id]);

  await cutNetwork(page);
  await page.reload();
  await expect(cards(page)).toHaveText([route.title]);
});

test("a guest's heart goes through sign-in, and the download shows as a badge", async ({ page, server }) => {
  const [account, route] = [await createAccount(server), await nearestSampleRoute(server)];
  await page.goto(`/route/${route.id}`);
  await button(page, 'Add to favorites').click();
  await submitSignIn(page, account);
  await expect(button(page, 'Remove from favorites')).toBeVisible();
  await expect.poll(() => onServer(account)).toEqual([route.id]);

  await button(page, /^Download/).click();
  await button(page, 'Back').click();
  await openTab(page, 'Favorites');
  await expect(page.getByRole('link').getByText('Downloaded', { exact: true })).toBeVisible();
});

test('a double tap on a heart removes one favorite, and Undo brings it back', async ({
  page,
  server,
  request,
}) => {
  const [account, { start }] = [await createAccount(server), await nearestSampleRoute(server)];
  const { items } = await (await request.get(`/api/routes?lat=${start.lat}&lng=${start.lng}&limit=3`)).json();
  for (const { id } of items) await account.call('PUT', `/api/favorites/${id}`);
  await signInAs(page, account);
  await openTab(page, 'Favorites');
  await expect(cards(page)).toHaveCount(3);
  const titles = await cards(page).allTextContents();

  const { x, y, width, height } = await button(page, 'Remove from favorites').first().boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  await tap();
  await expect(button(page, 'Undo')).toBeVisible();
  await tap();
  await expect.poll(async () => (await onServer(account)).length).toBe(2);
  await expect(cards(page)).toHaveText(titles.slice(1));

  await button(page, 'Undo').click();
  await expect(cards(page)).toHaveText(titles);
  await expect.poll(async () => (await onServer(account)).length).toBe(3);
});

test('a change made offline survives a restart, and is sent only for the user who made it', async ({
  page,
  server,
}) => {
  const [first, second] = [await createAccount(server), await createAccount(server)];
  const route = await nearestSampleRoute(server);
  for (const account of [first, second]) await account.call('PUT', `/api/favorites/${route.id}`);
  await signInAs(page, first);
  await openTab(page, 'Favorites');
  await expect(cards(page)).toHaveText([route.title]);

  const reconnect = await cutNetwork(page);
  await button(page, 'Remove from favorites').click();
  await expect(shown(page, EMPTY)).toBeVisible();
  await page.reload();
  await openTab(page, 'Profile');
  await expect(shown(page, '1 change is waiting to be sent.')).toBeVisible();
  await signOut(page);

  await reconnect();
  await signInAs(page, second);
  await openTab(page, 'Favorites');
  await expect(cards(page)).toHaveText([route.title]);
  await signOut(page);
  await openTab(page, 'Favorites');
  await expect(shown(page, EMPTY)).toBeVisible();
  expect([await onServer(first), await onServer(second)]).toEqual([[route.id], [route.id]]);

  await signInAs(page, first);
  await expect.poll(() => onServer(first)).toEqual([]);
  expect(await onServer(second)).toEqual([route.id]);
});
