import { createAccount, signInAs } from './support/account';
import { baseMapOrigin, cameraOf, expectDrawn, mapOf } from './support/map';
import { listedRoute, publishRoute } from './support/routes';
import { button, cutNetwork, expect, openTab, shown, standAt, test } from './support/test';

const LAKE = 'Tour du lac des Mirages';

test('a route shows its trace, figures, tags and profile, and opens a map that moves', async ({
  page,
  server,
}) => {
  const route = await listedRoute(server, LAKE);
  await standAt(page, route.start);
  await page.goto(`/route/${route.id}`);

  await expect(page.getByRole('heading', { name: LAKE })).toBeVisible();
  await expect(page.getByLabel(/^Distance: /)).toContainText((route.distanceM / 1000).toFixed(1));
  await expect(page.getByLabel(/^Elevation gain: /)).toContainText(String(route.gainM));
  await expect(page.getByLabel(/^Elevation loss: /)).toContainText(String(route.lossM));
  for (const text of ['Easy', 'Made-up sample', route.description, '© OpenStreetMap']) {
    await expect(shown(page, text).first()).toBeVisible();
  }
  await expect(page.getByRole('img', { name: /^Elevation profile over 7/ }).locator('svg path')).toHaveCount(
    2,
  );
  await expectDrawn(page, 'trace-line', 'trace-start', 'contours');
  expect(await baseMapOrigin(page)).toBe('server');

  await button(page, 'Open the map').click();
  await expect(button(page, 'Close the map')).toBeVisible();
  await expectDrawn(page, 'position-dot', 'path');
  const before = await cameraOf(page);
  await mapOf(page).dragTo(mapOf(page), {
    sourcePosition: { x: 300, y: 400 },
    targetPosition: { x: 100, y: 400 },
    steps: 5,
  });
  await expect.poll(async () => (await cameraOf(page)).lng).toBeGreaterThan(before.lng);
});

test('a control that the browser scrolls to is not hidden by the bar', async ({ page, server }) => {
  await page.goto(`/route/${(await listedRoute(server, LAKE)).id}`);
  const download = button(page, /^Download/);
  await download.evaluate((control) => control.scrollIntoView({ block: 'start' }));
  const [control, back] = [await download.boundingBox(), await button(page, 'Back').boundingBox()];
  expect(control.y).toBeGreaterThan(back.y + back.height);
  expect(control.y).toBeLessThan(100);
});

test('a downloaded route shows its hazard and its landmarks with no network', async ({ page, server }) => {
  const { id } = await listedRoute(server, 'Dent de la Licorne');
  await page.goto(`/route/${id}`);
  await button(page, /^Download/).click();
  await expect(shown(page, /Available offline/)).toBeVisible();
  await cutNetwork(page);
  await page.reload();
  for (const text of [
    'Hard',
    'Alpine terrain',
    /^For [\d.]+\skm, after/,
    /^Graded paths: \d+%/,
    'Along the way',
    'Nulle-Part',
  ])
    await expect(shown(page, text).first()).toBeVisible();
  await expect(page.getByRole('img', { name: /^Elevation profile/ }).locator('svg rect')).toHaveCount(2);

  await button(page, 'Open the map').dblclick();
  await button(page, 'Close the map').click();
  await expect(page).toHaveURL(`/route/${id}`);
});

test('acceptance 11: Go to start opens navigation with the start coordinates', async ({
  page,
  context,
  server,
}) => {
  const { id, start } = await listedRoute(server, LAKE);
  // What the app would open is noted instead, so that no request leaves this machine.
  await context.addInitScript(() => (window.open = (url) => void (window.opened = url)));
  await page.goto(`/route/${id}`);
  const to = `${start.lat.toFixed(6)},${start.lng.toFixed(6)}`;
  for (const [system, url] of [
    ['Linux', `https://www.openstreetmap.org/directions?to=${to}`],
    ['Android', `geo:${to}?q=${to}`],
    ['iPhone', `https://maps.apple.com/?daddr=${to}`],
  ]) {
    await page.evaluate(
      (value) => void Object.defineProperty(navigator, 'userAgent', { value, configurable: true }),
      system,
    );
    // A tap that follows the last one at once is a double tap.
    await page.waitForTimeout(500);
    await button(page, 'Go to start').click();
    await expect.poll(() => page.evaluate(() => window.opened)).toBe(url);
  }
});

test('a route outside the region says that it has no profile and no map, and still downloads', async ({
  page,
  server,
}) => {
  const { id } = await publishRoute(server, {
    name: 'Sentier des douaniers',
    ascent: 120,
    coordinates: [
      [-3.05, 48.8],
      [-3.035, 48.795],
      [-3.02, 48.79],
    ],
    flags: ['--professional'],
  });
  await page.goto(`/route/${id}`);
  await expect(shown(page, 'Professional')).toBeVisible();
  await expect(shown(page, 'There is no elevation profile')).toBeVisible();
  await expect(shown(page, 'There is no map of this area')).toBeVisible();
  await button(page, 'Download').click();
  await expect(shown(page, 'Saved without a map')).toBeVisible();

  await cutNetwork(page);
  await page.reload();
  await expect(shown(page, 'There is no map of this area')).toBeVisible();
  await expectDrawn(page, 'trace-line');
});

test('with location denied, Start is disabled and says why, and the walk can be simulated', async ({
  page,
  context,
  server,
}) => {
  const { id } = await listedRoute(server, LAKE);
  await context.grantPermissions([]);
  await page.goto(`/route/${id}`);
  await expect(shown(page, 'Start needs your location')).toBeVisible();
  await expect(button(page, 'Start')).toBeDisabled();
  await button(page, 'Simulate this walk').click();
  await expect(button(page, 'Pause')).toBeVisible();
});

test('a favorite that was never opened on this device opens offline', async ({ page, server }) => {
  const { id } = await listedRoute(server, LAKE);
  const account = await createAccount(server);
  await account.call('PUT', `/api/favorites/${id}`);
  const fetched = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith(`/api/routes/${id}`),
  );
  await signInAs(page, account);
  await fetched;
  const reconnect = await cutNetwork(page);
  await openTab(page, 'Favorites');
  await shown(page, LAKE).last().click();
  await expect(button(page, 'Go to start')).toBeVisible();

  // A start with the network tidies the phone's copies, and must keep this one.
  await reconnect();
  await page.goto('/favorites');
  await expect(shown(page, LAKE)).toBeVisible();
  await cutNetwork(page);
  await page.goto(`/route/${id}`);
  await expect(page.getByRole('heading', { name: LAKE })).toBeVisible();
  await expectDrawn(page, 'trace-line');
});

test('a route that is not on the device waits for the network, and an unknown one leads home', async ({
  page,
  server,
}) => {
  const { id } = await listedRoute(server, LAKE);
  const reconnect = await cutNetwork(page);
  await page.goto(`/route/${id}`);
  await expect(shown(page, "You're offline")).toBeVisible();
  await reconnect();
  await expect(page.getByRole('heading', { name: LAKE })).toBeVisible();

  await page.goto('/route/nothing');
  await button(page, 'Find another route').click();
  await expect(page).toHaveURL('/');
});

test('tiles that failed are drawn once the network is back', async ({ page, context, server }) => {
  const { id } = await listedRoute(server, LAKE);
  await context.route('**/api/tiles/**', (route) => route.abort());
  const tileFailed = page.context().waitForEvent('requestfailed');
  await page.goto(`/route/${id}`);
  await tileFailed;
  await expectDrawn(page, 'trace-line');
  await context.setOffline(true);
  await expect(shown(page, "You're offline").first()).toBeVisible();

  await context.unrouteAll();
  await context.setOffline(false);
  await expectDrawn(page, 'contours');
});

test('a browser that cannot draw the map still shows the route', async ({ page, server }) => {
  const { id } = await listedRoute(server, LAKE);
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await page.goto(`/route/${id}`);
  await expect(shown(page, 'The map cannot be drawn')).toBeVisible();
  await expect(button(page, 'Go to start')).toBeVisible();
});
