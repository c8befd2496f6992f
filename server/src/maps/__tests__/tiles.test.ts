import { cpSync, readdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { tileAt } from '@sentier/core/map/tiles';
import { describe, expect, test } from 'vitest';
import { packageFile } from '../../packageFile';
import {
  folderWith,
  layersOf,
  readMbtiles,
  serverOn,
  tileUrl,
  VILLAGE,
  wholeMap,
  terrainTile,
  writeMbtiles,
  writePmtiles,
} from './fixtures';

const TILE = tileAt(VILLAGE, 14);
const sampleTiles = (name) => readMbtiles(packageFile('sample', `${name}.mbtiles`)).tiles;

test('a tile holds the base map, contours and shading, gzipped for those who take it', async () => {
  const { guest } = await serverOn(wholeMap());
  const { tiles } = (await guest.get('/api/map')).body;
  expect(tiles).toMatchObject({ minZoom: 4, maxZoom: 14 });
  const url = tiles.path.replace(/\{(\w)\}/g, (_, axis) => TILE[axis]);

  const zipped = await guest.get(url, undefined, { 'accept-encoding': 'gzip' });
  expect(zipped.headers).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
  const layers = layersOf(zipped.raw);
  expect(Object.keys(layers)).toEqual(
    expect.arrayContaining(['transportation', 'building', 'contours', 'shade']),
  );
  expect(layers.place[0].properties['name:latin']).toBe('Saint-Exemple');

  const plain = await guest.get(tileUrl(TILE));
  expect(plain.raw.equals(gunzipSync(zipped.raw))).toBe(true);
  expect(plain.headers['cache-control']).toBe('no-cache');
});

test.each([
  ['14/100/100', 204],
  [`15/${TILE.x * 2}/${TILE.y * 2}`, 204],
  ['3/8/0', 404],
  ['40/0/0', 400],
  ['14/-1/0', 400],
  ['14/1.5/0', 400],
  ['14/..%2F..%2Fsentier.db/0', 400],
])('/api/tiles/%s answers %i', async (address, status) => {
  const { guest } = await serverOn(folderWith('basemap.mbtiles'));
  expect((await guest.get(`/api/tiles/${address}`)).status).toBe(status);
});

test('PMTiles files give the same tiles and heights, and one of 6 GB is read by range', async () => {
  const folder = folderWith();
  writePmtiles(path.join(folder, 'basemap.pmtiles'), sampleTiles('basemap'), { gapBytes: 6e9 });
  writePmtiles(path.join(folder, 'terrain.pmtiles'), sampleTiles('terrain'));
  const [pmtiles, mbtiles] = [await serverOn(folder), await serverOn(wholeMap())];
  for (const z of [8, 12, 14]) {
    const url = tileUrl(tileAt(VILLAGE, z));
    const [found, expected] = [await pmtiles.guest.get(url), await mbtiles.guest.get(url)];
    expect([found.status, found.raw.equals(expected.raw)]).toEqual([200, true]);
  }
  expect(await pmtiles.region.heightsAt([VILLAGE])).toEqual(await mbtiles.region.heightsAt([VILLAGE]));
});

test('without terrain there is a map with no contours, and no heights', async () => {
  const { guest, region, reports } = await serverOn(folderWith('basemap.mbtiles'));
  const layers = layersOf((await guest.get(tileUrl(TILE))).raw);
  expect([Boolean(layers.transportation), Boolean(layers.contours)]).toEqual([true, false]);
  expect(await region.heightsAt([VILLAGE])).toBeNull();
  expect(reports.join()).toContain('no terrain file');
});

test('without a base map there are heights, and no tiles', async () => {
  const { guest, region } = await serverOn(folderWith('terrain.mbtiles'));
  expect((await guest.get('/api/map')).body).toEqual({ isSample: false, tiles: null, terrainCredit: null });
  expect((await guest.get(tileUrl(TILE))).status).toBe(204);
  expect((await region.heightsAt([VILLAGE]))[0]).toSatisfy((heightM) => Math.abs(heightM - 790) <= 15);
});

describe('a terrain archive that states its encoding and credit', () => {
  async function regionStating(encoding) {
    const folder = folderWith();
    const tile = await terrainTile(tileAt(VILLAGE, 10), () => 1234, { encoding: 'terrarium' });
    const attribution = '<a href="https://example.org/credits">&copy; Relief &amp; Co</a>';
    writeMbtiles(path.join(folder, 'terrain.mbtiles'), [tile], { encoding, attribution });
    return serverOn(folder, { TERRAIN_ENCODING: 'mapbox' });
  }

  test('is read in that encoding, and credited in plain text', async () => {
    const { guest, region } = await regionStating('terrarium');
    expect(await region.heightsAt([VILLAGE])).toEqual([1234]);
    expect((await guest.get('/api/map')).body.terrainCredit).toBe('© Relief & Co');
  });

  test('is blamed, and no setting, where it states the wrong one', async () => {
    await expect(regionStating('mapbox')).rejects.toThrow('not in the mapbox encoding that it states');
  });
});

test('tiles follow the files while the server runs, under a new address', async () => {
  const folder = folderWith('basemap.mbtiles');
  const { guest } = await serverOn(folder);
  const hasContours = async () => 'contours' in layersOf((await guest.get(tileUrl(TILE))).raw);
  const before = (await guest.get('/api/map')).body.tiles.path;
  expect(await hasContours()).toBe(false);

  cpSync(packageFile('sample/terrain.mbtiles'), path.join(folder, 'new'));
  renameSync(path.join(folder, 'new'), path.join(folder, 'terrain.mbtiles'));
  await expect.poll(hasContours, { timeout: 60_000 }).toBe(true);
  expect((await guest.get('/api/map')).body.tiles.path).not.toBe(before);

  rmSync(path.join(folder, 'terrain.mbtiles'));
  await expect.poll(hasContours, { timeout: 60_000 }).toBe(false);
});

test('a tile is drawn once, and again if its cached copy is spoiled', async () => {
  const folder = wholeMap();
  const settings = { DATA_DIR: folderWith() };
  const fetchAfresh = async () => (await (await serverOn(folder, settings)).guest.get(tileUrl(TILE))).raw;
  const drawn = await fetchAfresh();
  const cache = path.join(settings.DATA_DIR, 'cache/tiles');
  const cached = path.join(cache, readdirSync(cache)[0]);
  const { ino, size } = statSync(cached);

  expect((await fetchAfresh()).equals(drawn)).toBe(true);
  expect(statSync(cached).ino).toBe(ino);
  for (const spoiled of [Buffer.alloc(size), Buffer.alloc(0)]) {
    writeFileSync(cached, spoiled);
    expect((await fetchAfresh()).equals(drawn)).toBe(true);
  }
});

test('tiles are served when the cache cannot be written', async () => {
  const settings = { DATA_DIR: folderWith() };
  writeFileSync(path.join(settings.DATA_DIR, 'cache'), '');
  const { guest } = await serverOn(wholeMap(), settings);
  expect((await guest.get(tileUrl(TILE))).status).toBe(200);
});
