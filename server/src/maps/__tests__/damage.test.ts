import { cpSync, readFileSync, renameSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { tileAt } from '@sentier/core/map/tiles';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createSandbox } from '../../__tests__/sandbox';
import { seedRoute } from '../../__tests__/seedRoute';
import { packageFile } from '../../packageFile';
import { openBasemap } from '../basemap';
import { RegionError } from '../regionError';
import { drawRelief } from '../terrain/relief';
import { openTerrain } from '../terrain/terrain';
import {
  folderWith,
  readMbtiles,
  serverOn,
  terrainTile,
  tileUrl,
  VILLAGE,
  writeMbtiles,
  writePmtiles,
} from './fixtures';

const sampleFile = (name) => packageFile('sample', `${name}.mbtiles`);
const BASE_TILES = readMbtiles(sampleFile('basemap')).tiles;
const TILE = tileAt(VILLAGE, 14);
const halve = (file) => truncateSync(file, statSync(file).size >> 1);

describe('sentier serve stops with one plain line', () => {
  test.each([
    ['a missing folder', (inside) => inside('absent'), /^sentier: REGION_DIR: .*absent does not exist$/],
    ['a file in place of the folder', () => sampleFile('basemap'), /is not a folder$/],
    [
      'a PMTiles download cut short',
      (inside) => halve(writePmtiles(inside('basemap.pmtiles'), BASE_TILES)),
      /basemap\.pmtiles cannot be read \(it is cut short, at \d+ of \d+ bytes\)/,
    ],
    [
      'an MBTiles download cut short',
      (inside) => halve(writeMbtiles(inside('basemap.mbtiles'), BASE_TILES)),
      /basemap\.mbtiles cannot be read \(database disk image is malformed\)/,
    ],
    [
      'an error page saved as terrain',
      (inside) => writeFileSync(inside('terrain.pmtiles'), '<html>404</html>'),
      /terrain\.pmtiles cannot be read/,
    ],
    [
      'an empty file',
      (inside) => writeFileSync(inside('basemap.pmtiles'), ''),
      /basemap\.pmtiles cannot be read/,
    ],
    [
      'terrain saved as the base map',
      (inside) => cpSync(sampleFile('terrain'), inside('basemap.mbtiles')),
      /not a vector tile/,
    ],
    [
      'the base map saved as terrain',
      (inside) => cpSync(sampleFile('basemap'), inside('terrain.mbtiles')),
      /terrain\.mbtiles cannot be read/,
    ],
    [
      'a base map in another schema',
      (inside) =>
        void writePmtiles(inside('basemap.pmtiles'), BASE_TILES, {
          metadata: { vector_layers: [{ id: 'roads' }] },
        }),
      /not in the OpenMapTiles schema/,
    ],
    [
      'two base maps',
      (inside) => ['pmtiles', 'mbtiles'].forEach((kind) => writeFileSync(inside(`basemap.${kind}`), '')),
      /both basemap\.pmtiles and basemap\.mbtiles/,
    ],
    [
      'impossible heights',
      async (inside) =>
        void writeMbtiles(inside('terrain.mbtiles'), [
          await terrainTile(TILE, () => 900, { encoding: 'terrarium' }),
        ]),
      /impossible heights.*TERRAIN_ENCODING=terrarium/,
    ],
  ])('for %s', async (_, arrange, message) => {
    const folder = folderWith();
    const sandbox = await createSandbox({
      REGION_DIR: (await arrange((name) => path.join(folder, name))) ?? folder,
    });
    onTestFinished(sandbox.close);
    const { code, stderr } = await sandbox.sentier('serve');
    expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringMatching(message)]]);
  });
});

describe('a running server', () => {
  test('refuses a damaged tile and the packs that need it, and serves the rest', async () => {
    const folder = folderWith('terrain.mbtiles');
    const file = writePmtiles(path.join(folder, 'basemap.pmtiles'), BASE_TILES);
    const bytes = readFileSync(file);
    const { data } = BASE_TILES.find(({ z, x, y }) => z === 14 && x === TILE.x && y === TILE.y);
    writeFileSync(file, bytes.fill(7, bytes.indexOf(data) + 200, bytes.indexOf(data) + 210));

    const { guest, db } = await serverOn(folder);
    const id = await seedRoute(db, { start: VILLAGE });
    const refusal = {
      status: 503,
      body: { code: 'map_damaged', message: expect.stringContaining('basemap.pmtiles') },
    };
    expect(await guest.get(tileUrl(TILE))).toMatchObject(refusal);
    expect(await guest.get(`/api/routes/${id}/pack`)).toMatchObject(refusal);
    expect((await guest.get(tileUrl({ ...TILE, x: TILE.x + 1 }))).status).toBe(200);
    expect((await guest.get(`/api/routes/${id}`)).status).toBe(200);
  });

  test('outlives a file that is cut short under it, and recovers with the file', async () => {
    const folder = folderWith('basemap.mbtiles');
    const { guest } = await serverOn(folder);
    const tileStatus = async () => (await guest.get(tileUrl(TILE))).status;
    halve(path.join(folder, 'basemap.mbtiles'));
    await expect.poll(tileStatus, { timeout: 60_000 }).toBe(503);
    expect((await guest.get('/api/health')).status).toBe(200);
    cpSync(sampleFile('basemap'), path.join(folder, 'new'));
    renameSync(path.join(folder, 'new'), path.join(folder, 'basemap.mbtiles'));
    await expect.poll(tileStatus, { timeout: 60_000 }).toBe(200);
  });
});

describe('random damage ends in an error that names the file, or goes unseen', () => {
  const HOME = tileAt(VILLAGE, 12);
  const baseTiles = BASE_TILES.filter(({ z }) => z <= 12);
  const READERS = {
    async basemap(file) {
      const basemap = await openBasemap(file);
      try {
        for (const tile of baseTiles) await basemap.read(tile);
      } finally {
        basemap.close();
      }
    },
    async terrain(file) {
      const terrain = await openTerrain(file, 'mapbox');
      try {
        const heights = await terrain.heightsAt(Float64Array.of(VILLAGE.lat, VILLAGE.lng));
        if (heights) expect(heights[0]).toBeCloseTo(800);
        await drawRelief(terrain, HOME, false);
      } finally {
        terrain.close();
      }
    },
  };
  const place = fc.oneof(fc.nat(300), fc.nat(1_000_000));
  const damage = fc.record({
    scribbles: fc.array(fc.tuple(place, fc.uint8Array({ minLength: 1, maxLength: 40 })), {
      minLength: 1,
      maxLength: 4,
    }),
    keepBytes: fc.option(place, { freq: 2, nil: undefined }),
  });

  test.each([
    ['basemap', 'pmtiles', writePmtiles],
    ['basemap', 'mbtiles', writeMbtiles],
    ['terrain', 'pmtiles', writePmtiles],
    ['terrain', 'mbtiles', writeMbtiles],
  ])('in %s.%s', async (name, kind, write) => {
    const tiles = name === 'basemap' ? baseTiles : [await terrainTile(HOME, () => 800)];
    const file = write(path.join(folderWith(), `${name}.${kind}`), tiles);
    const sound = readFileSync(file);
    await READERS[name](file);
    let faults = 0;
    await fc.assert(
      fc.asyncProperty(damage, async ({ scribbles, keepBytes }) => {
        const bytes = Buffer.from(sound);
        for (const [at, scribble] of scribbles) Buffer.from(scribble).copy(bytes, at % bytes.length);
        writeFileSync(file, bytes.subarray(0, keepBytes));
        await READERS[name](file).catch((error) => {
          if (!(error instanceof RegionError)) throw error;
          expect(error.message).toContain(name);
          faults++;
        });
      }),
      { numRuns: 300 },
    );
    expect(faults).toBeGreaterThan(50);
  });
});
