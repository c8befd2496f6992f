import { travel } from '@sentier/core/geo/sphere';
import { backdateLinks } from '../server/src/__tests__/loyaltySignIn';
import { readConfig } from '../server/src/config';
import { openDatabase } from '../server/src/db/open';
import { createAccount, signInAs } from './support/account';
import { button, cutNetwork, expect, openTab, shown, test } from './support/test';
import { createWalker, stopWalk, tapGo } from './support/walk';

/** The link is then dated a day back, since only time that has passed earns. */
async function linkLoyalty(page, server, card) {
  await openTab(page, 'Profile');
  await button(page, /Loyalty/).click();
  const opened = page.waitForEvent('popup');
  await button(page, 'Link loyalty account').click();
  const provider = await opened;
  await provider.getByLabel(/Card number/).fill(card);
  await provider.getByRole('button', { name: 'Sign in' }).click();
  await expect(shown(page, `Member ID DEMO-${card}`)).toBeVisible();
  const db = await openDatabase(readConfig(server.env));
  await backdateLinks(db).finally(() => db.destroy());
}

/** Starts the shortest sample hike, two hours ago. Gives the function that walks 6 km from its start and stops. */
async function setOff(page, server) {
  const { items } = await (
    await fetch(`${server.url}/api/routes?lat=45.4559&lng=1.9252&activity=hike&length=0-5`)
  ).json();
  const [{ id, start }] = items;
  const walker = await createWalker(page, start);
  await page.goto(`/route/${id}`);
  await walker.wait(-7200);
  await button(page, 'Start').click();
  await tapGo(page);
  return async (kmh) => {
    await walker.walk([start, travel(start, 90, 6000)], { kmh });
    await stopWalk(page);
  };
}

test('acceptance 6: an hour and a half at 4 km/h shows 150 points, credited after sync', async ({
  page,
  server,
}) => {
  await signInAs(page, await createAccount(server));
  await linkLoyalty(page, server, '1234');
  const walk = await setOff(page, server);
  const reconnect = await cutNetwork(page);
  await walk(4);
  await expect(shown(page, '150 points')).toBeVisible();
  await expect(shown(page, 'Waiting to sync')).toBeVisible();

  await page.reload();
  await expect(shown(page, 'Waiting to sync')).toBeVisible();
  await reconnect();
  await expect(shown(page, 'Credited')).toBeVisible();

  await page.goto('/profile');
  await expect(page.getByLabel('Points earned: 150')).toBeVisible();
  await expect(page.getByLabel('Activities: 1')).toBeVisible();
  await page.goto('/history');
  await expect(shown(page, '150 points · Credited')).toHaveCount(1);
  await page.goto('/loyalty');
  await expect(shown(page, /^150 points$/)).toBeVisible();
  await button(page, 'Unlink').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Unlink' }).click();
  await expect(button(page, 'Link loyalty account')).toBeVisible();
});

test('acceptance 7: a hike at 12 km/h earns nothing, and the summary says why', async ({ page, server }) => {
  const account = await createAccount(server);
  await signInAs(page, account);
  await linkLoyalty(page, server, '5678');
  await (
    await setOff(page, server)
  )(12);
  await expect(shown(page, /average speed of 12 km\/h is implausible/)).toBeVisible();
  await expect
    .poll(async () => (await account.call('GET', '/api/activities')).items)
    .toMatchObject([{ pointsStatus: 'rejected', points: 0 }]);
  expect((await account.call('GET', '/api/loyalty')).balance).toBe(0);
});

test('a guest’s activity stays on the phone until an account takes it, and can then be deleted', async ({
  page,
  server,
}) => {
  const writes = [];
  page.on('request', (request) => request.method() !== 'GET' && writes.push(request.url()));
  await (
    await setOff(page, server)
  )(4);
  await expect(button(page, 'Link loyalty account')).toBeVisible();
  await page.goto('/history');
  await expect(shown(page, 'On this phone only')).toBeVisible();
  expect(writes).toEqual([]);

  const account = await createAccount(server);
  const onServer = async () => (await account.call('GET', '/api/activities')).items.length;
  await signInAs(page, account);
  await button(page, 'Add to my account').click();
  await expect.poll(onServer).toBe(1);
  await page.goto('/history');
  await page.getByRole('link', { name: /6\skm/ }).dblclick();
  await button(page, 'Delete this activity').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, 'No activities yet')).toBeVisible();
  await expect.poll(onServer).toBe(0);
});
