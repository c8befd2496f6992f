import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedRoute } from '../../__tests__/seedRoute';
import { startTestServer } from '../../__tests__/testServer';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const idsOf = async (member) => (await member.get('/api/favorites')).body.items.map(({ id }) => id);

test("adding and removing can be repeated, and touch nobody else's list", async () => {
  const [walker, other, id] = [await server.member(), await server.member(), await seedRoute(server.db)];
  const added = await Promise.all(
    [walker, walker, other].map((member) => member.put(`/api/favorites/${id}`)),
  );
  expect(added.map(({ status }) => status)).toEqual([204, 204, 204]);
  expect(await idsOf(walker)).toEqual([id]);
  await walker.delete(`/api/favorites/${id}`);
  expect((await walker.delete(`/api/favorites/${id}`)).status).toBe(204);
  expect([await idsOf(walker), await idsOf(other)]).toEqual([[], [id]]);
});

test('only a published route can be added', async () => {
  const walker = await server.member();
  const ids = [
    'unknown',
    await seedRoute(server.db, { status: 'pending' }),
    await seedRoute(server.db, { route: { hidden: 1 } }),
  ];
  const answers = await Promise.all(ids.map((id) => walker.put(`/api/favorites/${id}`)));
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 410]);
});

test('a favorite that is withdrawn stays listed, marked', async () => {
  const [walker, id] = [await server.member(), await seedRoute(server.db)];
  await walker.put(`/api/favorites/${id}`);
  await server.db.updateTable('routes').set({ hidden: 1 }).where('id', '=', id).execute();
  expect((await walker.get('/api/favorites')).body.items).toMatchObject([{ id, status: 'hidden' }]);
});

test('pages run from the last added to the first', async () => {
  const walker = await server.member();
  const ids = [];
  for (const createdAt of [900, 1000, 1100]) {
    ids.unshift(await seedRoute(server.db));
    await server.db
      .insertInto('favorites')
      .values({ userId: walker.id, routeId: ids[0], createdAt })
      .execute();
  }
  const first = (await walker.get('/api/favorites?limit=2')).body;
  const second = (await walker.get(`/api/favorites?limit=2&cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeNull();
  expect((await walker.get('/api/favorites?cursor=nonsense')).body.field).toBe('cursor');
});
