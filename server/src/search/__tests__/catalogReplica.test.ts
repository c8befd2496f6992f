import { ANY_ROUTE } from '@sentier/core/search/criteria';
import { countMatches, readFacetRows } from '@sentier/core/search/facetCounts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { seedCatalog } from '../../../../bench/lib/catalog';
import { seedRoute } from '../../__tests__/seedRoute';
import { startTestServer } from '../../__tests__/testServer';
import { touchRoute, touchRoutes } from '../../catalog/write';
import { CatalogReplica } from '../catalogReplica';

const HERE = { lat: 45.92, lng: 6.87 };
const AT = `lat=${HERE.lat}&lng=${HERE.lng}`;
let server;
beforeEach(async () => (server = await startTestServer()));
afterEach(() => server.close());

const found = async () => (await server.guest.get(`/api/routes?${AT}`)).body;
const counted = async () =>
  countMatches(readFacetRows((await server.guest.get(`/api/routes/counts?${AT}`)).body.census), ANY_ROUTE)
    .total;
const change = (id, columns) =>
  server.db.transaction().execute(async (trx) => {
    await trx.updateTable('routes').set(columns).where('id', '=', id).execute();
    await touchRoute(trx, id);
  });
const remove = (id) => server.db.deleteFrom('routes').where('id', '=', id).execute();

test('a new route, a rating and a withdrawal each show in the very next search', async () => {
  expect((await found()).total).toBe(0);
  const id = await seedRoute(server.db);
  expect((await found()).items).toMatchObject([{ id, ratingCount: 0 }]);
  await change(id, { ratingSum: 9, ratingCount: 2 });
  expect((await found()).items).toMatchObject([{ id, ratingAvg: 4.5 }]);
  await change(id, { hidden: 1 });
  expect([await counted(), (await found()).total]).toEqual([0, 0]);
  await change(id, { hidden: 0 });
  expect([await counted(), (await found()).total]).toEqual([1, 1]);
});

test('a new title, and the loss of the published version, each show in the very next suggestion', async () => {
  const suggested = async (text) =>
    (await server.guest.get(`/api/places?q=${text}`)).body.routes.map(({ id }) => id);
  const id = await seedRoute(server.db, { title: 'Cascade du Dard' });
  expect(await suggested('dard')).toEqual([id]);
  await server.db.updateTable('routeVersions').set({ title: 'Chalet du Cerro' }).execute();
  await touchRoute(server.db, id);
  expect([await suggested('dard'), await suggested('cerro')]).toEqual([[], [id]]);
  await server.db.updateTable('routeVersions').set({ slot: 'work', status: 'pending' }).execute();
  await touchRoute(server.db, id);
  expect([await suggested('cerro'), await counted()]).toEqual([[], 0]);
});

test('routes that share a revision are all copied, across batches', async () => {
  const ids = await seedCatalog(server.db, 1_200, { pointsPerTrace: 9 });
  await touchRoutes(server.db, (eb) => eb('revision', '>', 0));
  const replica = new CatalogReplica(server.db, false);
  const put = vi.spyOn(replica.index, 'put');
  await replica.copyAll();
  expect(put.mock.calls.map(([{ id }]) => id).sort()).toEqual(ids.sort());
});

test('another process sees a write in its very next search', async () => {
  const { url } = await server.sandbox.serve();
  const id = await seedRoute(server.db);
  expect(await (await fetch(`${url}/api/routes?${AT}`)).json()).toMatchObject({ total: 1, items: [{ id }] });
});

test('a route that is hidden and deleted between two catch-ups goes, even as another arrives', async () => {
  const replica = new CatalogReplica(server.db, false);
  const gone = await seedRoute(server.db);
  await replica.catchUp();
  await change(gone, { hidden: 1 });
  await remove(gone);
  const added = await seedRoute(server.db);
  await replica.catchUp();
  expect(replica.index.starts({ ...HERE, ...ANY_ROUTE })).toMatchObject([{ id: added }]);
});

test('a route deleted with no revision goes once a page needs it', async () => {
  const id = await seedRoute(server.db);
  expect(await counted()).toBe(1);
  await remove(id);
  expect(await found()).toEqual({ total: 0, items: [], nextCursor: null });
});

test('a database restored to an earlier state is read again', async () => {
  const kept = await seedRoute(server.db);
  const lost = await seedRoute(server.db);
  expect((await found()).total).toBe(2);
  await remove(lost);
  await server.db.updateTable('catalogClock').set({ revision: 1 }).execute();
  expect((await found()).items).toMatchObject([{ id: kept }]);
});

test('a catch-up waits for one batch of a large change, and the rest is copied behind it', async () => {
  const first = await seedRoute(server.db);
  for (let batch = 0; batch < 3; batch++) {
    const drafts = Array.from({ length: 3000 }, (_, i) => ({
      id: `${batch}-${i}`,
      origin: 'user',
      createdAt: 0,
    }));
    await server.db.insertInto('routes').values(drafts).execute();
    await touchRoutes(server.db, (eb) => eb('revision', '=', 0));
  }
  const last = await seedRoute(server.db);
  const replica = new CatalogReplica(server.db, false);
  await replica.catchUp();
  await replica.catchUp();
  expect(replica.index.starts({ ...HERE, ...ANY_ROUTE })).toMatchObject([{ id: first }]);
  await replica.settled();
  expect(replica.index.starts({ ...HERE, ...ANY_ROUTE })).toMatchObject([{ id: first }, { id: last }]);
});

test('search answers from memory while the database fails, says so once, and catches up afterwards', async () => {
  await seedRoute(server.db);
  expect((await found()).total).toBe(1);
  await server.db.schema.alterTable('catalogClock').renameTo('away').execute();
  expect([(await found()).total, await counted()]).toEqual([1, 1]);
  await server.db.schema.alterTable('away').renameTo('catalogClock').execute();
  await seedRoute(server.db);
  expect([(await found()).total, await counted()]).toEqual([2, 2]);
  expect(server.reports.filter((line) => line.startsWith('Search'))).toEqual([
    expect.stringContaining('cannot read the database'),
    'Search follows the database again.',
  ]);
});

test('the nearest area is named after its commune, and the busiest serves when there is no position', async () => {
  const area = async (query) => (await server.guest.get(`/api/routes/nearest?${query}`)).body.area;
  expect(await area(AT)).toBeNull();
  const cilaos = { lat: -21.135, lng: 55.47 };
  for (const start of [HERE, cilaos, cilaos]) await seedRoute(server.db, { start });
  expect(await area('lat=48.85&lng=2.35')).toEqual({
    ...HERE,
    name: 'Chamonix-Mont-Blanc',
    awayM: expect.closeTo(471_000, -4),
    isMatch: true,
  });
  expect(await area('')).toEqual({ ...cilaos, name: 'Cilaos', awayM: null, isMatch: true });
});

test('the sample’s routes are listed only while it is the region in use', async () => {
  await seedRoute(server.db, { route: { origin: 'sample' } });
  for (const listsSample of [true, false]) {
    const replica = new CatalogReplica(server.db, listsSample);
    await replica.catchUp();
    expect(replica.index.starts({ ...HERE, ...ANY_ROUTE })).toHaveLength(listsSample ? 1 : 0);
  }
});
