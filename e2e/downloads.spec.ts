import { createAccount } from './support/account';
import { baseMapOrigin, expectDrawn, mapOf } from './support/map';
import { test } from './support/relay';
import { eastwards, listedRoute, publishRoute } from './support/routes';
import { button, expect, shown } from './support/test';
import { createWalker, tapGo } from './support/walk';

const PACK = /\/pack\?/;
const LANES = 'Ruelles de Saint-Exemple';
const firstHalf = (body) => body.subarray(0, body.length >> 1);

function filesOnDevice(page) {
  return page.evaluate(async () => {
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await answer(indexedDB.open('sentier-files'));
    return answer(database.transaction('files').objectStore('files').getAllKeys());
  });
}

async function download(page, { id }) {
  await page.goto(`/route/${id}`);
  await button(page, /^Download · /).click();
  await expect(shown(page, 'Available offline')).toBeVisible();
}

test('a download shows its size first and its progress, can be cancelled, and is deleted from Downloads', async ({
  page,
  server,
  relay,
}) => {
  const { id } = await listedRoute(server, LANES);
  const { sizeBytes } = await (await fetch(`${server.url}/api/routes/${id}/pack/info`)).json();
  const offer = button(page, new RegExp(`^Download · ${Math.round(sizeBytes / 1000)}.kB`));
  await page.goto(`/route/${id}`);
  relay.tamper(PACK, (body, response) => response.write(firstHalf(body)));
  await offer.click();
  await expect(page.getByRole('progressbar', { name: /^Downloading: (49|50)%/ })).toBeVisible();
  await button(page, 'Cancel download').click();
  await expect(offer).toBeVisible();
  expect(await filesOnDevice(page)).toEqual([]);

  relay.mend();
  await offer.click();
  await expect(shown(page, 'Available offline')).toBeVisible();
  await page.goto('/downloads');
  await expect(page.getByTestId('download-row')).toContainText(/Ruelles.*Available offline · \d+.kB/);
  await button(page, `Delete ${LANES}`).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No downloads yet')).toBeVisible();
  await expect.poll(() => filesOnDevice(page)).toEqual([]);
});

test('an update that is cut or corrupted never replaces the good copy', async ({ page, server, relay }) => {
  await download(page, await publishRoute(server, { name: 'First edition' }));
  const goodFiles = await filesOnDevice(page);
  await publishRoute(server, { name: 'Second edition', coordinates: eastwards(0.06) });
  await page.reload();
  const update = button(page, 'Update offline copy');

  relay.tamper(PACK, (body, response) => response.write(firstHalf(body), () => response.destroy()));
  await update.click();
  await expect(shown(page, 'It stopped before the end')).toBeVisible();

  relay.tamper(PACK, (body, response) =>
    response.end(body.map((byte, i) => (i === body.length >> 1 ? ~byte : byte))),
  );
  await update.click();
  await expect(shown(page, 'The map arrived damaged')).toBeVisible();
  expect(await filesOnDevice(page)).toEqual(goodFiles);

  relay.tamper(/^\/api\//, (_, response) => response.destroy());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'First edition' })).toBeVisible();
  await expectDrawn(page, 'path', 'contours', 'trace-line');
  expect(await baseMapOrigin(page)).toBe('pack');

  relay.mend();
  await update.click();
  await expect(shown(page, 'Available offline')).toBeVisible();
  await expect(update).toHaveCount(0);
  await expect.poll(() => filesOnDevice(page)).not.toContain(goodFiles[0]);
  expect(await filesOnDevice(page)).toHaveLength(1);
  relay.tamper(/^\/api\//, (_, response) => response.destroy());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Second edition' })).toBeVisible();
});

test('a double tap starts one download, which outlasts an outage unaided, as the tiles do', async ({
  page,
  server,
  relay,
}) => {
  const { id } = await listedRoute(server, LANES);
  relay.tamper(/^\/api\/tiles\//, (_, response) => response.destroy());
  await page.goto(`/route/${id}`);
  await expectDrawn(page, 'trace-line');
  relay.tamper(PACK, (body, response) => response.write(firstHalf(body)));
  await expectDrawn(page, 'contours');

  // Cancel appears at the button's right end.
  const offer = button(page, /^Download · /);
  const { width, height } = await offer.boundingBox();
  await offer.dblclick({ position: { x: width - 22, y: height / 2 }, delay: 40 });
  await expect(page.getByRole('progressbar', { name: /^Downloading/ })).toBeVisible();
  await button(page, 'Cancel download').click();

  relay.cut();
  await offer.click();
  await expect(shown(page, 'It will start again by itself')).toBeVisible();
  relay.mend();
  await expect(shown(page, 'Available offline')).toBeVisible();
  await expect(shown(page, 'The download failed')).toHaveCount(0);
});

test('Go on a route that has left its old map draws online tiles there, and says so with no network', async ({
  page,
  server,
  relay,
}) => {
  await download(page, await publishRoute(server, { name: 'Moved', coordinates: eastwards(0.01) }));
  const coordinates = eastwards(0.11).toReversed();
  const { id } = await publishRoute(server, { name: 'Moved', coordinates });
  await createWalker(page, { lng: coordinates[0][0], lat: coordinates[0][1] });
  await page.goto(`/route/${id}`);
  await expect(shown(page, 'Older version saved')).toBeVisible();
  await button(page, 'Start').click();
  await tapGo(page);
  await expect.poll(() => mapOf(page).evaluate(({ maplibre }) => maplibre?.getZoom())).toBeGreaterThan(15);
  await expectDrawn(page, 'fallback-contours', 'position-dot');

  relay.tamper(/^\/api\//, (_, response) => response.destroy());
  await page.goto('/downloads');
  await expect(page.getByTestId('download-row')).toContainText(/part of its map.*Only \d\d% of it has a map/);
  await page.goto(`/map/${id}`);
  await expectDrawn(page, 'contours');
  await mapOf(page).evaluate(
    ({ maplibre }, center) => void maplibre.jumpTo({ center, zoom: 15 }),
    coordinates[0],
  );
  await expect(shown(page, 'This part of the map needs a network')).toBeVisible();
});

test('a download is refused with less than twice its size free', async ({ page, server }) => {
  const { id } = await listedRoute(server, LANES);
  const { sizeBytes } = await (await fetch(`${server.url}/api/routes/${id}/pack/info`)).json();
  await page.addInitScript(
    (quota) => (navigator.storage.estimate = async () => ({ quota, usage: 1 })),
    sizeBytes * 2,
  );
  await page.goto(`/route/${id}`);
  await button(page, /^Download · /).click();
  await expect(shown(page, 'Not enough space')).toBeVisible();
  expect(await filesOnDevice(page)).toEqual([]);
});

test('a download that a moderator hides is marked once online, and stays marked offline', async ({
  page,
  server,
  relay,
}) => {
  const route = await listedRoute(server, LANES);
  await download(page, route);
  const moderator = await createAccount(server, { moderator: true });
  const hide = (hidden) => moderator.call('PUT', `/api/moderation/routes/${route.id}/hidden`, { hidden });
  const warning = shown(page, 'This route has been withdrawn');
  await hide(true);
  await page.goto('/downloads');
  await expect(warning).toBeVisible();

  relay.tamper(/^\/api\//, (_, response) => response.destroy());
  await page.goto(`/route/${route.id}`);
  await expect(page.getByRole('heading', { name: LANES })).toBeVisible();
  await expect(warning).toBeVisible();

  await hide(false);
  relay.mend();
  await expect(warning).toHaveCount(0);
});

test.describe('the web app', () => {
  test.use({ serviceWorkers: 'allow' });
  const isInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

  test('opens and guides with the network really gone', async ({ page, context, server, relay }) => {
    const { id } = await listedRoute(server, LANES);
    const { geometry } = await (await fetch(`${server.url}/api/routes/${id}`)).json();
    const walker = await createWalker(page, geometry[0]);
    await download(page, { id });
    await isInstalled(page);
    relay.cut();
    await context.setOffline(true);
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');

    await page.goto('/');
    await shown(page, LANES).click();
    await button(page, 'Start').click();
    await tapGo(page);
    await expectDrawn(page, 'path', 'contours', 'village-label', 'position-dot');
    await expect.poll(walker.heard).toContain('en/started');
    const fonts = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
    expect(fonts).toContain('loaded');
    expect(fonts).not.toContain('error');
  });

  test('shows an update at the next load, and stores no answer of the API', async ({ page, relay }) => {
    await page.goto('/downloads');
    await isInstalled(page);
    relay.tamper(/^\/(index\.html)?$/, (body, response) =>
      response.end(String(body).replace('<title>Sentier', '<title>Updated')),
    );
    const answer = await page.goto('/');
    expect(answer.fromServiceWorker()).toBe(true);
    expect(await answer.text()).toContain('<title>Updated');

    expect(await page.evaluate(async () => (await fetch('/api/health')).ok)).toBe(true);
    const stored = await page.evaluate(async () => {
      const names = await caches.keys();
      const requests = await Promise.all(names.map(async (name) => (await caches.open(name)).keys()));
      return requests.flat().map(({ url }) => url);
    });
    expect(stored.filter((url) => url.includes('/assets/')).length).toBeGreaterThan(0);
    expect(stored.filter((url) => url.includes('/api/'))).toEqual([]);
  });
});
