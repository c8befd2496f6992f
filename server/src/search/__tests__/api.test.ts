import { travel } from '@sentier/core/geo/sphere';
import { decodePins } from '@sentier/core/search/pins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { seedRoute } from '../../__tests__/seedRoute';
import { startTestServer } from '../../__tests__/testServer';

const HERE = { lat: 45.1, lng: 5.8 };
const AT = `lat=${HERE.lat}&lng=${HERE.lng}`;
let server;
const titles = async (query) =>
  (await server.guest.get(`/api/routes?${query}`)).body.items.map(({ title }) => title);

beforeAll(async () => {
  server = await startTestServer();
  const seed = (title, awayM, more) =>
    seedRoute(server.db, { title, start: travel(HERE, 70, awayM), ...more });
  await seed('On the radius', 30_000, {
    distanceM: 20_000,
    difficulty: 'hard',
    gainM: 900,
    shape: 'out_and_back',
    durationMin: 20,
    route: { ratingSum: 8, ratingCount: 2 },
  });
  await seed('Near “loop”', 1_000, { shape: 'loop', distanceM: 4_999 });
  await seed('Ride', 12_000, {
    activity: 'cycle',
    distanceM: 5_000,
    durationMin: 60,
    shape: 'loop',
    difficulty: 'medium',
    route: { ratingSum: 4, ratingCount: 1 },
  });
  await seed('Just outside', 30_000.01);
  await seed('Pending', 10, { status: 'pending' });
  await seed('Rejected', 10, { status: 'rejected' });
  await seed('Hidden', 10, { route: { hidden: 1 } });
  await seed('Sample', 10, { route: { origin: 'sample' } });
});
afterAll(() => server.close());

describe('GET /api/routes', () => {
  test('lists the published routes within 30 km, nearest first, with no geometry', async () => {
    const { body } = await server.guest.get(`/api/routes?${AT}`);
    expect(body).toMatchObject({ total: 3, nextCursor: null });
    expect(body.items.map(({ title, awayM }) => [title, awayM])).toEqual([
      ['Near “loop”', 1_000],
      ['Ride', 12_000],
      ['On the radius', 30_000],
    ]);
    const { awayM, ...summary } = body.items[0];
    expect((await server.guest.get(`/api/routes/${summary.id}`)).body).toMatchObject(summary);
    expect(Object.keys({ awayM, ...summary })).not.toContain('geometry');
  });

  test.each([
    ['difficulty=easy&loop=true', ['Near “loop”']],
    ['loop=false', ['Near “loop”', 'Ride', 'On the radius']],
    ['length=0-5,15-25', ['Near “loop”', 'On the radius']],
    ['length=0-5&length=15-25', ['Near “loop”', 'On the radius']],
    ['length=5-10&duration=60-120&activity=cycle', ['Ride']],
    ['loop=true', ['Near “loop”', 'Ride']],
    ['shape=loop', ['Near “loop”', 'Ride']],
    ['shape=out_and_back,one_way&radiusKm=35', ['On the radius', 'Just outside']],
    ['shape=out_and_back&loop=true', []],
    ['gain=900-', ['On the radius']],
    ['gain=600-900', []],
    ['length=&radiusKm=11.5', ['Near “loop”']],
    ['radiusKm=100&length=0-5', ['Near “loop”', 'Just outside']],
  ])('%s', async (query, expected) => {
    expect(await titles(`${AT}&${query}`)).toEqual(expected);
    const { body } = await server.guest.get(`/api/routes/pins?${AT}&${query}`);
    expect([body.total, decodePins(body.pins).length]).toEqual([expected.length, expected.length]);
  });

  test.each([
    [`${AT}&length=3-7`, 'length'],
    [`${AT}&duration=60`, 'duration'],
    [`${AT}&gain=0-100,high`, 'gain'],
    [`${AT}&activity=ski`, 'activity'],
    [`${AT}&difficulty=constructor`, 'difficulty'],
    [`${AT}&loop=yes`, 'loop'],
    [`${AT}&shape=round`, 'shape'],
    [`${AT}&sort=price`, 'sort'],
    [`${AT}&radiusKm=4.9`, 'radiusKm'],
    [`${AT}&radiusKm=101`, 'radiusKm'],
    [`${AT}&radiusKm=far`, 'radiusKm'],
    [`${AT}&limit=0`, 'limit'],
    [`${AT}&limit=101`, 'limit'],
    [`${AT}&limit=1.5`, 'limit'],
    [`${AT}&cursor=abc`, 'cursor'],
    [`${AT}&lat=46`, 'lat'],
    ['lng=5', 'lat'],
    ['lat=45', 'lng'],
    ['lat=&lng=5', 'lat'],
    ['lat=91&lng=5', 'lat'],
    ['lat=45&lng=NaN', 'lng'],
    ['lat=45,1&lng=5', 'lat'],
  ])('refuses %s and names %s', async (query, field) => {
    const { status, body } = await server.guest.get(`/api/routes?${query}`);
    expect([status, body.field]).toEqual([400, field]);
    expect(body.message).toContain(field);
  });

  test.each([
    ['nearest', ['Near “loop”', 'Ride', 'On the radius']],
    ['duration', ['On the radius', 'Near “loop”', 'Ride']],
    ['rating', ['On the radius', 'Ride', 'Near “loop”']],
  ])('pages in the order of %s', async (sort, expected) => {
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await server.guest.get(`/api/routes?${AT}&sort=${sort}&limit=1&cursor=${cursor}`);
      seen.push(body.items[0].title);
      cursor = body.nextCursor;
    }
    expect(seen).toEqual(expected);
  });

  test('refuses a misspelt filter by name', async () => {
    const { status, body } = await server.guest.get(`/api/routes?${AT}&dificulty=easy`);
    expect([status, body.message]).toEqual([400, expect.stringContaining('dificulty')]);
  });

  test('takes a cursor only unchanged, and for its own search', async () => {
    const { nextCursor } = (await server.guest.get(`/api/routes?${AT}&limit=1`)).body;
    expect(await titles(`${AT}&limit=5&cursor=${nextCursor}`)).toEqual(['Ride', 'On the radius']);
    const forged = Buffer.from(`2${Buffer.from(nextCursor, 'base64url')}`).toString('base64url');
    for (const query of [
      `${AT}&cursor=${forged}`,
      `${AT}&loop=true&cursor=${nextCursor}`,
      `${AT}&sort=rating&cursor=${nextCursor}`,
      `lat=45&lng=5.8&cursor=${nextCursor}`,
    ]) {
      expect((await server.guest.get(`/api/routes?${query}`)).body).toMatchObject({
        code: 'invalid',
        field: 'cursor',
      });
    }
  });

  test('pages through routes that share a start, neither repeating nor skipping while routes are added', async () => {
    const start = { lat: -21.1, lng: 55.5 };
    const ids = [];
    for (let i = 0; i < 7; i++) ids.push(await seedRoute(server.db, { start }));
    const seen = [];
    let cursor = '';
    do {
      const { body } = await server.guest.get(`/api/routes?lat=-21&lng=55.5&limit=2&cursor=${cursor}`);
      seen.push(...body.items.map(({ id }) => id));
      cursor = body.nextCursor;
      await seedRoute(server.db, { start: { lat: -21.01, lng: 55.5 } });
    } while (cursor);
    expect(seen).toEqual(ids.sort());
  });
});

test('only published routes are found by title, however far away', async () => {
  const suggest = async (text) =>
    (await server.guest.get(`/api/places?q=${text}&lat=-21&lng=55`)).body.routes;
  expect(await suggest('ride')).toMatchObject([{ title: 'Ride', activity: 'cycle', distanceM: 5_000 }]);
  for (const text of ['pending', 'rejected', 'hidden', 'sample']) expect(await suggest(text)).toEqual([]);
});

test('the nearest area holds a match of the filters, or says that none does', async () => {
  const area = async (query) => (await server.guest.get(`/api/routes/nearest?${query}`)).body.area;
  expect(await area(`${AT}&activity=cycle`)).toMatchObject({ awayM: 12_000, isMatch: true });
  expect(await area('activity=cycle')).toMatchObject({ ...travel(HERE, 70, 12_000), isMatch: true });
  expect(await area(`${AT}&activity=cycle&difficulty=hard`)).toMatchObject({ awayM: 1_000, isMatch: false });
});

test('the OpenAPI page describes the search parameters', async () => {
  const { body } = await server.guest.get('/api/openapi.json');
  const parameters = Object.fromEntries(
    body.paths['/api/routes'].get.parameters.map((one) => [one.name, one]),
  );
  expect(parameters.lat).toMatchObject({ required: true, schema: { type: 'number', maximum: 90 } });
  expect(parameters.length.description).toContain('25-50, 50-');
});
