import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, statSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { hasRealData, realData } from '@sentier/core/__tests__/realData';
import { travel } from '@sentier/core/geo/sphere';
import { corridorTiles } from '@sentier/core/map/pack';
import { tileAt, tileExtent } from '@sentier/core/map/tiles';
import { describe, expect, test } from 'vitest';
import { seedRoute } from '../../__tests__/seedRoute';
import { cutPack } from '../cutPack';
import { folderWith, layersOf, readMbtiles, serverOn, VILLAGE, wholeMap, writeMbtiles } from './fixtures';

const LINE = [VILLAGE, travel(VILLAGE, 0, 2000)];
const md5Of = (bytes) => createHash('md5').update(bytes).digest('hex');
const names = (tiles) => tiles.map(({ z, x, y }) => `${z}/${x}/${y}`).sort();

async function routeOn(folder, settings = {}, route = {}) {
  const server = await serverOn(folder, settings);
  const id = await seedRoute(server.db, { start: VILLAGE, ...route });
  const cache = path.join(server.config.DATA_DIR, 'cache/packs');
  async function info() {
    const answer = await server.guest.get(`/api/routes/${id}/pack/info`);
    return answer.body.state === 'cutting' ? info() : answer;
  }
  return {
    server,
    info,
    download: (query = '') =>
      server.guest.get(`/api/routes/${id}/pack${query}`, undefined, { 'accept-encoding': 'gzip' }),
    cached: () =>
      readdirSync(cache)
        .filter((name) => name.endsWith('.mbtiles'))
        .map((name) => path.join(cache, name)),
  };
}

test('a pack is what its details announced: every tile of the corridor, with contours', async () => {
  const route = await routeOn(wholeMap());
  const { body } = await route.info();
  const { raw, headers } = await route.download(`?md5=${body.md5}`);
  expect(body).toEqual({
    state: 'ready',
    sizeBytes: raw.length,
    md5: md5Of(raw),
    minZoom: 8,
    maxZoom: 14,
    reduced: false,
    coverage: 1,
  });
  expect(Number(headers['content-length'])).toBe(raw.length);

  const { tiles, metadata } = readMbtiles(raw);
  expect(metadata).toMatchObject({ format: 'pbf', minzoom: '8', maxzoom: '14' });
  expect(names(tiles)).toEqual(names([8, 9, 10, 11, 12, 13, 14].flatMap((z) => [...corridorTiles(LINE, z)])));
  const start = tiles.find((tile) => names([tile])[0] === names([tileAt(VILLAGE, 14)])[0]);
  expect(Object.keys(layersOf(start.data))).toEqual(
    expect.arrayContaining(['transportation', 'place', 'contours']),
  );
  expect((await route.download(`?md5=${'0'.repeat(32)}`)).body.code).toBe('pack_changed');
});

test('a pack is cut once, however many ask, and outlives the server', async () => {
  const [folder, DATA_DIR] = [wholeMap(), folderWith()];
  const first = await routeOn(folder, { DATA_DIR });
  const answers = await Promise.all(Array.from({ length: 5 }, () => first.download()));
  expect(new Set(answers.map(({ status, raw }) => `${status} ${md5Of(raw)}`)).size).toBe(1);
  const { ino } = statSync(first.cached()[0]);

  const second = await routeOn(folder, { DATA_DIR });
  expect((await second.info()).body.md5).toBe(md5Of(answers[0].raw));
  expect(second.cached().map((file) => statSync(file).ino)).toEqual([ino]);
});

test('servers that share nothing cut the same bytes', async () => {
  const [one, other] = [await routeOn(wholeMap()), await routeOn(wholeMap())];
  expect(md5Of((await other.download()).raw)).toBe((await one.info()).body.md5);
});

test('a cached pack that is gone or spoiled is cut again', async () => {
  const [folder, DATA_DIR] = [wholeMap(), folderWith()];
  const route = await routeOn(folder, { DATA_DIR });
  const { md5, sizeBytes } = (await route.info()).body;
  rmSync(path.join(DATA_DIR, 'cache'), { recursive: true });
  expect(md5Of((await route.download()).raw)).toBe(md5);
  writeFileSync(route.cached()[0], Buffer.alloc(sizeBytes));
  expect(md5Of((await (await routeOn(folder, { DATA_DIR })).download()).raw)).toBe(md5);
});

test('the pack cache keeps to PACK_CACHE_MB, and every pack is still served', async () => {
  const route = await routeOn(wholeMap(), { PACK_CACHE_MB: '1' });
  let servedBytes = 0;
  for (let i = 0; i < 6; i++) {
    const id = await seedRoute(route.server.db, { start: travel(VILLAGE, 90, 10 * i) });
    servedBytes += (await route.server.guest.get(`/api/routes/${id}/pack`)).raw.length;
  }
  expect(servedBytes).toBeGreaterThan(1_500_000);
  expect(route.cached().reduce((sum, file) => sum + statSync(file).size, 0)).toBeLessThanOrEqual(1_000_000);
});

test.each([
  ['a region with no base map', [], {}],
  ['a route outside the base map', ['basemap.mbtiles'], { start: { lat: 48.85, lng: 2.35 } }],
])('%s has no pack, and says so', async (_, files, content) => {
  const route = await routeOn(folderWith(...files), {}, content);
  expect((await route.info()).body).toEqual({ state: 'no_map', coverage: 0 });
  expect(await route.download()).toMatchObject({ status: 404, body: { code: 'no_map' } });
});

describe('coverage', () => {
  /** A base map of four tiles in a row, each with a layer, under wider bounds and the sample's terrain. */
  function stripOfMap(metadata) {
    const folder = folderWith('terrain.mbtiles');
    const first = tileAt(VILLAGE, 14);
    const { data } = readMbtiles(path.join(wholeMap(), 'basemap.mbtiles')).tiles.at(-1);
    const tiles = [0, 1, 2, 3].map((i) => ({ ...first, x: first.x + i, data }));
    const [west, south, east, north] = tileExtent(first);
    const lngAfter = (tileCount) => west + tileCount * (east - west);
    writeMbtiles(path.join(folder, 'basemap.mbtiles'), tiles, metadata(lngAfter));
    const geometry = [0, 10].map((tileCount) => ({
      lat: (south + north) / 2,
      lng: lngAfter(tileCount) + 1e-6,
    }));
    return routeOn(folder, {}, { geometry });
  }

  test('leaves out where the base map holds nothing, even with contours there', async () => {
    const route = await stripOfMap(() => ({ bounds: '1,45,3,46' }));
    expect((await route.info()).body.coverage).toBeOneOf([0.39, 0.4]);
  });

  test("ends at the base map's bounds, within a tile", async () => {
    const route = await stripOfMap((lngAfter) => ({ bounds: `1,45,${lngAfter(2.5)},46` }));
    expect((await route.info()).body.coverage).toBeOneOf([0.24, 0.25]);
  });
});

test('the pack of a wide route starts at a zoom that shows it whole', async () => {
  const geometry = [travel(VILLAGE, 270, 75_000), travel(VILLAGE, 90, 75_000)];
  const folder = folderWith();
  const { data } = readMbtiles(path.join(wholeMap(), 'basemap.mbtiles')).tiles.at(-1);
  writeMbtiles(
    path.join(folder, 'basemap.mbtiles'),
    [4, 5, 6, 14].map((z) => ({ ...tileAt(VILLAGE, z), data })),
  );
  const route = await routeOn(folder, {}, { geometry });
  // 150 km are 175 points wide at zoom 6, and 87 at zoom 5.
  expect((await route.info()).body.minZoom).toBe(5);
  expect(readMbtiles((await route.download()).raw).tiles.map(({ z }) => z)).toEqual([5, 6, 14]);
});

test.each(['pending', 'rejected'])('a %s route has no pack', async (status) => {
  const route = await routeOn(folderWith('basemap.mbtiles'), {}, { status });
  expect([(await route.info()).status, (await route.download()).status]).toEqual([404, 404]);
});

test('the pack of a hidden route is refused, cached or not', async () => {
  const route = await routeOn(folderWith('basemap.mbtiles'));
  expect((await route.download()).status).toBe(200);
  await route.server.db.updateTable('routes').set({ hidden: 1 }).execute();
  expect([(await route.info()).status, (await route.download()).status]).toEqual([410, 410]);
});

describe('the size cap', () => {
  const regionTiles = { tile: async () => Buffer.alloc(10_000, 1) };
  async function cut(capBytes, maxZoom = 16) {
    const file = path.join(folderWith(), 'pack.mbtiles');
    const zooms = await cutPack(file, regionTiles, { minZoom: 0, maxZoom }, LINE, capBytes);
    return { ...zooms, sizeBytes: statSync(file).size, ...readMbtiles(file) };
  }

  test('drops whole top zooms, and only when it must', async () => {
    const whole = await cut(Infinity);
    expect(await cut(whole.sizeBytes)).toMatchObject({
      maxZoom: 16,
      reduced: false,
      sizeBytes: whole.sizeBytes,
    });

    const toZoom15 = await cut(Infinity, 15);
    const reduced = await cut(whole.sizeBytes - 1);
    expect(reduced).toMatchObject({
      maxZoom: 15,
      reduced: true,
      sizeBytes: toZoom15.sizeBytes,
      metadata: { maxzoom: '15' },
    });
    expect(names(reduced.tiles)).toEqual(names(toZoom15.tiles));
    expect((await cut(toZoom15.sizeBytes - 1)).maxZoom).toBe(14);
  });
});

test.skipIf(!hasRealData)(
  'Grand Balcon Sud packs into 2.5 MB, and the terrain knows Mont Blanc',
  async () => {
    const folder = folderWith();
    for (const name of ['basemap.pmtiles', 'terrain.pmtiles'])
      symlinkSync(realData('chamonix', name), path.join(folder, name));
    const { features } = JSON.parse(readFileSync(realData('chamonix/routes/day-routes.geojson'), 'utf8'));
    const { coordinates } = features.find(({ properties }) =>
      properties.name.startsWith('Grand Balcon Sud'),
    ).geometry;
    const route = await routeOn(folder, {}, { geometry: coordinates.map(([lng, lat]) => ({ lat, lng })) });
    const { body } = await route.info();
    expect(body).toMatchObject({ maxZoom: 14, reduced: false, coverage: 1 });
    expect(body.sizeBytes).toBeLessThanOrEqual(2_500_000);
    expect(await route.server.region.heightsAt([{ lat: 45.8326, lng: 6.8652 }])).toEqual([
      expect.closeTo(4783, -1),
    ]);
  },
);
