import { metresBetween, travel } from '@sentier/core/geo/sphere';
import { DENSEST_PLACE, seedCatalog } from '../bench/lib/catalog';
import { seedRoute } from '../server/src/__tests__/seedRoute';
import { cameraOf, drawnIn, expectDrawn, mapOf, tapMapAt } from './support/map';
import { cardTitles, expectTotal, heading, inDatabase, overlayData, placeBar } from './support/search';
import { button, cutNetwork, expect, shown, standAt, test } from './support/test';

const HERE = { lat: 44.32, lng: 3.59 };
const SAMPLE_VILLAGE = { lat: 45.4559, lng: 1.9252 };

const seedAround = (server, routes) =>
  inDatabase(server, async (db) => {
    for (const [title, bearing, awayM] of routes)
      await seedRoute(db, { title, start: travel(HERE, bearing, awayM) });
  });

test('acceptance 1: Home lists the three routes within 30 km by distance', async ({ page, server }) => {
  await seedAround(server, [
    ['Second', 90, 12_000],
    ['Too far', 0, 30_500],
    ['Third', 200, 29_500],
    ['First', 10, 2_000],
  ]);
  await standAt(page, HERE);
  await page.goto('/');
  await expect(cardTitles(page)).toHaveText(['First', 'Second', 'Third']);
  await expect(shown(page, /km away/)).toHaveText([/^.?2\skm away/, /^.?12\skm away/, /^.?29.5\skm away/]);
  await expectTotal(page, 3);
  await expectDrawn(page, 'pins-dot', 'position-dot');
  await expect(shown(page, /OpenStreetMap/)).toBeVisible();
  const [circle] = (await overlayData(page, 'radius')).features[0].geometry.coordinates;
  for (const [lng, lat] of circle) expect(metresBetween(HERE, { lat, lng })).toBeCloseTo(30_000, 0);

  await test.step('a list that nobody is using follows the device far away', async () => {
    await standAt(page, travel(HERE, 0, 25_000));
    await expect(cardTitles(page)).toHaveText(['Too far', 'First', 'Second']);
  });
});

test('a pin leads to the cards that start there, and a card to its route', async ({ page, server }) => {
  await seedAround(server, [
    ['Near', 0, 1_000],
    ['Alone', 90, 15_000],
    ['Twin', 270, 15_000],
    ['Twin', 270, 15_000],
  ]);
  await standAt(page, HERE);
  await page.goto('/');
  await expectDrawn(page, 'pins-count');
  await tapMapAt(page, travel(HERE, 90, 15_000));
  await expect(heading(page, '1 route starts here')).toBeVisible();
  await expect(cardTitles(page)).toHaveText(['Alone']);
  await expect(cardTitles(page)).toBeInViewport();
  await expect(shown(page, /15\skm away/)).toBeVisible();
  await expectDrawn(page, 'picked-line');
  await button(page, 'Show all').click();
  await expect(cardTitles(page)).toHaveCount(4);
  await expectDrawn(page, 'pins-count');

  await tapMapAt(page, travel(HERE, 270, 15_000));
  await expect
    .poll(async () => (await drawnIn(page, 'pins-dot'))[0]?.properties)
    .toMatchObject({ sharing: 2 });
  await tapMapAt(page, travel(HERE, 270, 15_000));
  await expect(cardTitles(page)).toHaveText(['Twin', 'Twin']);
  await cardTitles(page).first().click();
  await expect(button(page, 'Start')).toBeVisible();
});

test('with location denied, the sample is one tap away and says that it is made up', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await expect(heading(page, 'Location is off')).toBeVisible();
  await button(page, 'Explore the sample valley').click();
  await expect(shown(page, 'Sample valley: these routes are made up.')).toBeVisible();
  await expectTotal(page, 13);
});

test('with nothing in range, Home offers a wider radius and the nearest route’s area', async ({
  page,
  server,
}) => {
  await seedAround(server, [['Causse', 0, 0]]);
  await standAt(page, travel(HERE, 180, 42_000));
  await page.goto('/');
  await expect(heading(page, 'No routes within 30 km')).toBeVisible();
  await button(page, 'Widen to 45 km, 1 route').click();
  await expect(cardTitles(page)).toHaveText(['Causse']);

  await standAt(page, { lat: 42.7, lng: 2.9 });
  await expect(shown(page, /The nearest route is 189\skm away/)).toBeVisible();
  await expect(button(page, /^See routes around Florac/)).toBeVisible();

  await test.step('the way out leads to routes that pass the filters, not to another empty search', async () => {
    await button(page, 'Cycling').click();
    await button(page, 'Explore the sample valley').click();
    await expectTotal(page, 4);
  });
});

test('offline, Home says so, reaches a download from anywhere, and recovers by itself', async ({ page }) => {
  await standAt(page, SAMPLE_VILLAGE);
  await page.goto('/');
  await shown(page, 'Ruelles de Saint-Exemple').click();
  await button(page, /^Download/).click();
  await expect(shown(page, /Available offline/)).toBeVisible();
  await page.goBack();
  await button(page, 'Cycling').click();
  await expectTotal(page, 4);

  const reconnect = await cutNetwork(page);
  await page.reload();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(cardTitles(page)).toHaveText(['Ruelles de Saint-Exemple']);
  await cardTitles(page).click();
  await expect(button(page, 'Start')).toBeEnabled();
  await page.goBack();

  await test.step('the box finds it too', async () => {
    await placeBar(page).click();
    await page.getByRole('textbox').fill('ruelle st');
    await expect(button(page, /^Ruelles de Saint-Exemple/)).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('the results come in below it, and it does not move', async () => {
    const before = await cardTitles(page).boundingBox();
    await reconnect();
    await expectTotal(page, 4);
    await expect(shown(page, "You're offline")).toHaveCount(0);
    await expectDrawn(page, 'water');
    await expect(cardTitles(page).first()).toHaveText('Ruelles de Saint-Exemple');
    expect(await cardTitles(page).first().boundingBox()).toEqual(before);
    await button(page, 'Show').click();
    await expect(heading(page, 'On this phone')).toHaveCount(0);
  });

  await test.step('a signal that carries nothing does not hold the downloads back', async () => {
    await page.route('**/api/**', () => undefined);
    await page.reload();
    await expect(heading(page, 'On this phone')).toBeVisible({ timeout: 10_000 });
    await expect(shown(page, "You're offline")).toHaveCount(0);
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('a route’s title is in the first view, under the sample’s notice too', async ({ page }) => {
    await standAt(page, SAMPLE_VILLAGE);
    await page.goto('/');
    await expect(shown(page, /these routes are made up/)).toBeVisible();
    await expect(cardTitles(page).first()).toBeInViewport({ ratio: 1 });
  });
});

test('a list that is being read keeps its place through a move, an outage and a change', async ({
  page,
  server,
}) => {
  await seedAround(
    server,
    Array.from({ length: 30 }, (_, i) => [`Route ${i + 1}`, 0, 1_000 + i * 100]),
  );
  await standAt(page, HERE);
  await page.goto('/');
  await expectTotal(page, 30);
  const list = page.getByTestId('home-list');
  const card = shown(page, /^Route 12$/);
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop += 600));
    await expect(card).toBeInViewport({ timeout: 300 });
  }).toPass();
  const { y } = await card.boundingBox();
  const expectInPlace = async () => expect((await card.boundingBox()).y).toBeCloseTo(y, 0);
  // Coming back to the app reads the results again, once they are ten seconds old.
  await page.clock.install();
  const comeBack = async () => {
    await page.clock.fastForward(11_000);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  };

  for (const [answer, notice] of [
    [(route) => route.abort('internetdisconnected'), "You're offline"],
    [
      (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Log in</h1>' }),
      /Wi-Fi asks you to log in/,
    ],
    [
      (route) => route.fulfill({ status: 502, contentType: 'text/html', body: 'Bad gateway' }),
      /server is not answering/,
    ],
  ]) {
    await page.route('**/api/**', answer);
    await comeBack();
    await expect(shown(page, notice)).toBeVisible();
    await expect(shown(page, 'These results may be out of date.')).toBeVisible();
    await expectInPlace();
    await page.unroute('**/api/**');
    await expect(shown(page, 'These results may be out of date.')).toHaveCount(0);
    await expectInPlace();
  }

  await seedAround(server, [['New', 0, 500]]);
  await comeBack();
  await expect(shown(page, 'The results have changed')).toBeVisible();
  await expectInPlace();

  await test.step('the new order waits for its tap, even at the top of the list', async () => {
    const scrollTop = await list.evaluate((element) => element.scrollTop);
    await list.evaluate((element) => (element.scrollTop = 0));
    await expect(cardTitles(page).first()).toHaveText('Route 1');
    await button(page, 'Refresh').click();
    await expect(cardTitles(page).first()).toHaveText('New');
    await list.evaluate((element, top) => (element.scrollTop = top), scrollTop);
    await expect(shown(page, /^Route 11$/)).toBeInViewport();
  });

  await standAt(page, travel(HERE, 0, 300));
  await expect(shown(page, /You have moved 300\sm/)).toBeVisible();
  await expect(shown(page, /^Route 11$/)).toBeInViewport();
  await button(page, 'Refresh').click();
  await expect(cardTitles(page).first()).toBeInViewport();
  await expect(shown(page, /^.?200\sm away/)).toBeVisible();
});

test('the camera is the walker’s once they move it, and the area that it shows can be searched', async ({
  page,
  server,
}) => {
  await seedAround(server, [
    ['Here', 0, 0],
    ['Next to it', 0, 30],
    ['West', 270, 12_000],
    ['East', 90, 12_000],
    ['Further east', 90, 34_000],
  ]);
  await standAt(page, HERE);
  await page.goto('/');
  await expectDrawn(page, 'pins-count', 'position-dot');
  const layers = await mapOf(page).evaluate(({ maplibre }) => maplibre.getLayersOrder());
  expect(layers.indexOf('pins-count'), 'the dot hides no number').toBeGreaterThan(
    layers.indexOf('position-dot'),
  );

  const { x, y, width, height } = await mapOf(page).boundingBox();
  await page.mouse.move(x + width * 0.6, y + height / 3);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.3, y + height / 3, { steps: 5 });
  await page.waitForTimeout(300);
  await page.mouse.up();
  await expect(button(page, 'Search this area')).toBeVisible();
  const camera = await cameraOf(page);
  async function expectSameCamera() {
    // As long as a move of the camera would take to show.
    await page.waitForTimeout(400);
    const now = await cameraOf(page);
    expect(now.zoom).toBeCloseTo(camera.zoom, 6);
    expect(metresBetween(now, camera)).toBeLessThan(1);
  }

  await tapMapAt(page, travel(HERE, 90, 12_000));
  await expect(cardTitles(page)).toHaveText(['East']);
  await expectSameCamera();
  await button(page, 'Show all').click();
  await button(page, 'Enlarge the map').click();
  await standAt(page, travel(HERE, 0, 6_000));
  await expect(shown(page, /You have moved 6\skm/)).toBeVisible();
  await expectSameCamera();

  await button(page, 'Search this area').click();
  await expect(placeBar(page)).toContainText('Area on the map');
  await expectTotal(page, 5);
  await expect(button(page, 'Search this area')).toHaveCount(0);
  await expectSameCamera();
});

test('thousands of routes: every one is a pin, and the list pages on in order', async ({
  page,
  server,
  request,
}) => {
  await inDatabase(server, (db) => seedCatalog(db, 12_000, { pointsPerTrace: 9 }));
  const { lat, lng } = DENSEST_PLACE;
  await expect
    .poll(async () => (await (await request.get('/api/places?q=11999')).json()).routes.length)
    .toBe(1);
  const { total, items } = await (
    await request.get(`/api/routes?lat=${lat}&lng=${lng}&radiusKm=100&limit=100`)
  ).json();
  expect(total).toBeGreaterThan(2_000);

  await standAt(page, DENSEST_PLACE);
  await page.goto('/search');
  for (let km = 30; km < 100; km += 5) await button(page, 'Larger radius').click();
  await button(page, `Show ${total.toLocaleString('en')} routes`).click();
  await expectTotal(page, total);
  await expectDrawn(page, 'pins-count', 'radius-line');

  const titles = items.map(({ title }) => title);
  await cardTitles(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    expect(await cardTitles(page).allTextContents()).toContain(titles.at(-1));
  }).toPass({ intervals: [200], timeout: 120_000 });
  const ranks = (await cardTitles(page).allTextContents())
    .map((title) => titles.indexOf(title))
    .filter((rank) => rank >= 0);
  expect(ranks).toEqual([...new Set(ranks)].sort((a, b) => a - b));
  // Cards that have scrolled far away are let go.
  expect(ranks.length).toBeLessThan(titles.length);
});
