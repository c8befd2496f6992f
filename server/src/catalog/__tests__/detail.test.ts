import { afterAll, expect, test } from 'vitest';
import { seedRoute } from '../../__tests__/seedRoute';
import { startTestServer } from '../../__tests__/testServer';

const server = await startTestServer();
afterAll(() => server.close());

test('a published route comes with its geometry and both lists of instructions', async () => {
  const id = await seedRoute(server.db, { start: { lat: -21.1234567, lng: 55.5 } });
  const { body } = await server.guest.get(`/api/routes/${id}`);
  expect(body.geometry[0]).toEqual({ lat: -21.1234567, lng: 55.5, ele: 1000 });
  expect(body.instructions).toMatchObject([
    { routeId: id, index: 0, maneuver: 'arrive', distanceFromStartM: 2000 },
  ]);
  expect(body.reverseInstructions).toMatchObject([{ lat: -21.1234567, maneuver: 'arrive' }]);
});

test.each([20_000, 100_000])(
  'a route of %i points is written in a worker, and comes whole',
  async (count) => {
    const geometry = Array.from({ length: count }, (_, i) => ({
      lat: (45e5 + i) / 1e5,
      lng: 6,
      ele: i % 900,
    }));
    const id = await seedRoute(server.db, { geometry });
    const [first, cached] = [
      await server.guest.get(`/api/routes/${id}`),
      await server.guest.get(`/api/routes/${id}`),
    ];
    expect(JSON.stringify(first.body.geometry) === JSON.stringify(geometry)).toBe(true);
    expect(cached.raw.equals(first.raw)).toBe(true);
  },
);

test('a pending route is not found, and a hidden one is withdrawn', async () => {
  const pending = await seedRoute(server.db, { status: 'pending' });
  const hidden = await seedRoute(server.db, { route: { hidden: 1 } });
  expect(await server.guest.get(`/api/routes/${pending}`)).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
  expect(await server.guest.get(`/api/routes/${hidden}`)).toMatchObject({
    status: 410,
    body: { code: 'withdrawn' },
  });
});

test('a malformed ID is refused by name', async () => {
  expect(await server.guest.get('/api/routes/a%00b')).toMatchObject({ status: 400, body: { field: 'id' } });
});
