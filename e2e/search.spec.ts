import { travel } from '@sentier/core/geo/sphere';
import { seedRoute } from '../server/src/__tests__/seedRoute';
import {
  cardTitles,
  expectTotal,
  heading,
  inDatabase,
  openFilters,
  option,
  placeBar,
  searchPlace,
} from './support/search';
import { button, cutNetwork, expect, shown, standAt, test } from './support/test';

const CHAMONIX = { lat: 45.92375, lng: 6.86933 };
const ROUTES = [
  { title: 'Easy loop', awayKm: 1, shape: 'loop', distanceM: 4_000, durationMin: 55, gainM: 70 },
  { title: 'Easy line', awayKm: 2, distanceM: 5_000, durationMin: 70, gainM: 100 },
  {
    title: 'Hard loop',
    awayKm: 3,
    difficulty: 'hard',
    shape: 'loop',
    distanceM: 20_000,
    durationMin: 360,
    gainM: 1200,
  },
  {
    title: 'Easy ride',
    awayKm: 12,
    activity: 'cycle',
    shape: 'loop',
    distanceM: 7_000,
    durationMin: 30,
    gainM: 40,
  },
  {
    title: 'Long ride',
    awayKm: 62,
    activity: 'cycle',
    difficulty: 'hard',
    distanceM: 80_000,
    durationMin: 400,
    gainM: 1600,
  },
];
const WITHIN_30_KM = ['Easy loop', 'Easy line', 'Hard loop', 'Easy ride'];

test.beforeEach(({ server }) =>
  inDatabase(server, async (db) => {
    for (const { awayKm, ...route } of ROUTES)
      await seedRoute(db, { ...route, start: travel(CHAMONIX, 250, awayKm * 1000) });
  }),
);

async function openHome(page) {
  await standAt(page, CHAMONIX);
  await page.goto('/');
  await expect(cardTitles(page)).toHaveText(WITHIN_30_KM);
}

test('acceptance 2: easy and loop only leave the easy loops, and the count updates', async ({ page }) => {
  await openHome(page);
  await openFilters(page);
  await expect(button(page, 'Show 4 routes')).toBeVisible();
  await option(page, 'Easy').click();
  await expect(button(page, 'Show 3 routes')).toBeVisible();
  await expect(option(page, 'One way')).toHaveAccessibleName('One way, 1 route');
  await option(page, 'Loop').click();
  await button(page, 'Show 2 routes').click();
  await expect(cardTitles(page)).toHaveText(['Easy loop', 'Easy ride']);
  await expectTotal(page, 2);

  await test.step('Home’s pills remove one filter, or all', async () => {
    await button(page, 'Remove Easy').click();
    await expect(cardTitles(page)).toHaveText(['Easy loop', 'Hard loop', 'Easy ride']);
    await expectTotal(page, 3);
    await button(page, 'Reset').click();
    await expect(cardTitles(page)).toHaveText(WITHIN_30_KM);
  });

  await test.step('loop only is one tap, and the list takes another order', async () => {
    await button(page, 'Loop only').click();
    await button(page, 'Sort by: Nearest').click();
    await page.getByRole('radio', { name: 'Quickest' }).click();
    await expect(cardTitles(page)).toHaveText(['Easy ride', 'Easy loop', 'Hard loop']);
  });
});

test('counts change before the next frame, with no request', async ({ page }) => {
  await openHome(page);
  await expectTotal(page, 4);
  await openFilters(page);
  await expect(option(page, '50 km or more')).toHaveAccessibleName('50 km or more, 0 routes');
  const requests = [];
  page.on('request', (request) => request.url().includes('/api/routes') && requests.push(request.url()));

  const liveCount = await page
    .locator('[aria-live="polite"]', { has: button(page, /^Show/) })
    .elementHandle();
  const countInNextFrame = (control) =>
    control.evaluate((element, live) => {
      element.click();
      return new Promise((resolve) => requestAnimationFrame(() => resolve(live.textContent)));
    }, liveCount);
  expect(await countInNextFrame(option(page, 'Under 5 km'))).toBe('Show 1 route');
  expect(await countInNextFrame(option(page, '15–25 km'))).toBe('Show 2 routes');
  await expect(option(page, 'Cycling')).toHaveAccessibleName('Cycling, 0 routes');
  await expect(option(page, '5–10 km')).toHaveAccessibleName('5–10 km, 2 routes');

  await test.step('an option with no route is dimmed, and can still be chosen', async () => {
    await expect(option(page, '50 km or more')).toHaveCSS('border-style', 'dashed');
    await option(page, '50 km or more').click();
    await expect(option(page, '50 km or more')).toBeChecked();
  });

  await test.step('the count follows the slider before it is let go', async () => {
    const slider = page.getByRole('slider', { name: 'Radius' });
    await slider.hover();
    const { x, y, width, height } = await slider.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width, y + height / 2, { steps: 5 });
    await expect(button(page, 'Show 3 routes')).toBeVisible();
    await expect(slider).toHaveAttribute('aria-valuenow', '100');
    await page.mouse.move(x, y + height / 2, { steps: 5 });
    await page.mouse.up();
    await expect(shown(page, 'Within 5 km')).toBeVisible();
    expect(await countInNextFrame(button(page, 'Larger radius'))).toBe('Show 2 routes');
  });
  expect(requests).toEqual([]);
});

test('a search with no result offers ways out, with their true counts', async ({ page }) => {
  await openHome(page);
  await openFilters(page);
  await option(page, 'Cycling').click();
  await option(page, 'Hard').click();
  await option(page, '6 h or more').click();
  await expect(button(page, 'Widen to 65 km, 1 route')).toBeVisible();
  await button(page, 'No route matches').click();
  await expect(heading(page, 'No route matches these filters')).toBeVisible();
  await button(page, 'Remove “Activity”, 1 route').click();
  await expect(cardTitles(page)).toHaveText(['Hard loop']);

  await button(page, 'Cycling').click();
  await button(page, 'Widen to 65 km, 1 route').click();
  await expect(cardTitles(page)).toHaveText(['Long ride']);
  await button(page, 'Remove Within 65 km').click();
  await expect(heading(page, 'No route matches these filters')).toBeVisible();
});

test('with location denied, a place and filters apply, and survive Back and a restart', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await expect(heading(page, 'Location is off')).toBeVisible();
  await openFilters(page);
  await searchPlace(page, 'chamonx', 'Chamonix-Mont-Blanc, 74400 · Haute-Savoie');
  await option(page, 'Hard').click();
  await button(page, 'Back').click();
  await expect(cardTitles(page)).toHaveText(['Hard loop']);

  await cardTitles(page).click();
  await expect(button(page, 'Start')).toBeVisible();
  await page.goBack();
  await expect(cardTitles(page)).toHaveText(['Hard loop']);

  await page.reload();
  await expect(placeBar(page)).toContainText('Chamonix-Mont-Blanc');
  await expect(button(page, 'Remove Hard')).toBeVisible();
  await expect(cardTitles(page)).toHaveText(['Hard loop']);

  await placeBar(page).click();
  await button(page, 'Near me').click();
  await expect(shown(page, /Location is off. Allow it/)).toBeVisible();
});

test('homonyms show their department, Enter takes the best, and Near me comes back', async ({ page }) => {
  await openHome(page);
  await placeBar(page).click();
  const field = page.getByRole('textbox', { name: 'Place or postal code' });
  await field.fill('st denis');
  await expect(button(page, 'Saint-Denis, 97400 · La Réunion')).toBeVisible();
  await expect(button(page, 'Saint-Denis, 11310 · Aude, Approximate position')).toBeVisible();
  await field.fill('qqqqqq');
  await expect(heading(page, 'No place or route found')).toBeVisible();
  await field.fill('29200');
  await field.press('Enter');
  await expect(placeBar(page)).toContainText('Brest');
  await expect(heading(page, 'No routes within 30 km')).toBeVisible();

  await placeBar(page).click();
  await expect(button(page, 'Brest, 29200 · Finistère')).toBeVisible();
  await button(page, 'Near me').click();
  await expect(cardTitles(page)).toHaveText(WITHIN_30_KM);
});

test('the box finds a route by its title, and suggestions for older text are faded', async ({ page }) => {
  await openHome(page);
  await placeBar(page).click();
  const field = page.getByRole('textbox');
  const suggestions = page.getByTestId('suggestions');
  await field.fill('annecy');
  await expect(suggestions).toContainText('74000');
  await expect(suggestions).toHaveCSS('opacity', '1');

  const held = [];
  await page.route(/api\/places/, (route) => held.push(route));
  await field.fill('ride lonng');
  await expect(suggestions).toHaveCSS('opacity', '0.4');
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await button(page, /^Long ride, Cycling/).click();
  await expect(button(page, 'Start')).toBeVisible();
});

test('removing a pill moves neither its row nor the other pills', async ({ page }) => {
  await openHome(page);
  await openFilters(page);
  for (const label of ['Under 5 km', '5–10 km', '15–25 km', 'Under 1 h', '1–2 h'])
    await option(page, label).click();
  await button(page, /^Show \d/).click();
  const pill = button(page, 'Remove Under 1 h');
  await pill.scrollIntoViewIfNeeded();
  const { x } = await pill.boundingBox();
  expect(await page.getByTestId('filter-pills').evaluate(({ scrollLeft }) => scrollLeft)).toBeGreaterThan(0);
  await pill.click();
  await expect(cardTitles(page)).toHaveText(['Easy line']);
  expect((await button(page, 'Under 1 h').boundingBox()).x).toBe(x);
});

test('a slow answer never overwrites a newer one', async ({ page }) => {
  await openHome(page);
  const held = [];
  await page.route(/activity=cycle/, (route) => held.push(route));
  await button(page, 'Cycling').click();
  await expect.poll(() => held.length).toBe(2);
  await expect(cardTitles(page)).toHaveCount(0);
  await button(page, 'Remove Cycling').click();
  await button(page, 'Hike').click();
  await expectTotal(page, 3);

  await Promise.all(held.map((route) => route.continue()));
  await page.evaluate(() => fetch('/api/health'));
  await expect(cardTitles(page)).toHaveText(['Easy loop', 'Easy line', 'Hard loop']);
  await expectTotal(page, 3);
});

test('count, list and pins agree again when the catalog changes under them', async ({ page, server }) => {
  await openHome(page);
  await expectTotal(page, 4);
  // The count on the phone is now one short, and the pins are answered before a second new route arrives.
  await inDatabase(server, (db) => seedRoute(db, { title: 'New', start: CHAMONIX }));
  const pins = page.waitForResponse(/pins.*activity=hike/);
  await page.route(
    /routes\?.*activity=hike/,
    async (route) => {
      await pins;
      await inDatabase(server, (db) => seedRoute(db, { title: 'New', start: CHAMONIX }));
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, 'Hike').click();
  await expect(cardTitles(page)).toHaveCount(5);
  await expectTotal(page, 5);
});

test('offline, search says so and recovers by itself', async ({ page }) => {
  await openHome(page);
  await openFilters(page);
  await placeBar(page).click();
  const reconnect = await cutNetwork(page);
  await page.getByRole('textbox').fill('annecy');
  await expect(heading(page, "You're offline")).toBeVisible();
  await reconnect();
  await button(page, 'Annecy, 74000 · Haute-Savoie').click();
  await expect(button(page, 'Show 1 route')).toBeVisible();
});
