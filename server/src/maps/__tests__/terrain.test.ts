import path from 'node:path';
import { fromWorld, tileAt } from '@sentier/core/map/tiles';
import { polygonArea, polygonContains } from 'd3-polygon';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { drawRelief } from '../terrain/relief';
import { openTerrain } from '../terrain/terrain';
import { folderWith, layersOf, terrainTile, VILLAGE, writeMbtiles } from './fixtures';

const HOME = tileAt(VILLAGE, 12);
const SIZE = 64;

/** Terrain over 3 × 3 tiles. `heightAt` takes pixels from the north-west corner of the middle one. */
async function terrainOf(heightAt, options = {}) {
  const size = options.size ?? SIZE;
  const tiles = [-1, 0, 1].flatMap((east) =>
    [-1, 0, 1].map((south) =>
      terrainTile(
        { z: 12, x: HOME.x + east, y: HOME.y + south },
        (column, row) => heightAt(east * size + column + 0.5, south * size + row + 0.5),
        options,
      ),
    ),
  );
  const file = writeMbtiles(path.join(folderWith(), 'terrain.mbtiles'), await Promise.all(tiles));
  const terrain = await openTerrain(file, options.readAs ?? options.encoding ?? 'mapbox');
  onTestFinished(terrain.close);
  const positionOf = ([x, y]) => fromWorld({ x: (HOME.x + x / size) / 4096, y: (HOME.y + y / size) / 4096 });
  return {
    at: (...pixels) =>
      terrain.heightsAt(Float64Array.from(pixels.map(positionOf).flatMap(({ lat, lng }) => [lat, lng]))),
    relief: async (tile, isTop = false) =>
      layersOf((await drawRelief(terrain, tile, isTop)) ?? new Uint8Array()),
  };
}

const slope = (x, y) => 1500 + 8 * x + 2 * y;

describe('heights', () => {
  test.each([
    { encoding: 'mapbox', format: 'png', size: 64 },
    { encoding: 'terrarium', format: 'webp', size: 32 },
  ])('follow a slope exactly, across tile edges, in $encoding $format', async (options) => {
    const terrain = await terrainOf(slope, options);
    const coordinate = fc.oneof(
      fc.double({ min: -30, max: 60, noNaN: true }),
      fc.constantFrom(-0.4, 0, 0.4, options.size - 0.2),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(coordinate, coordinate), { maxLength: 20 }), async (pixels) => {
        expect(await terrain.at(...pixels)).toEqual(pixels.map(([x, y]) => expect.closeTo(slope(x, y), 2)));
      }),
    );
  });

  test('are null unless every point is covered', async () => {
    const terrain = await terrainOf(slope);
    expect(await terrain.at([10, 10], [200, 10])).toBeNull();
  });

  test('0 m beside mountains is a gap, and drags down no height next to it', async () => {
    const terrain = await terrainOf((x) => (x < 32 ? 0 : 2000));
    expect(await terrain.at([31.9, 10])).toBeNull();
    expect(await terrain.at([32.1, 10])).toEqual([2000]);
    expect((await terrain.relief(HOME)).contours).toBeUndefined();
  });

  test('0 m beside low land is the sea, and so is the sea bed', async () => {
    const terrain = await terrainOf((x) => (x < 10 ? -40 : x < 32 ? 0 : 6));
    expect(await terrain.at([5, 10], [20, 10], [40, 10])).toEqual([0, 0, 6]);
  });

  test('a stray impossible pixel is a gap, not a fault', async () => {
    const terrain = await terrainOf((x, y) => (x === 10.5 && y === 10.5 ? 30_000 : 500));
    expect(await terrain.at([10.5, 10.5])).toBeNull();
    expect(await terrain.at([20, 20])).toEqual([500]);
  });

  test.each([
    ['mapbox', 'terrarium'],
    ['terrarium', 'mapbox'],
  ])('%s read as %s names the setting to change', async (encoding, readAs) => {
    await expect(terrainOf(slope, { encoding, readAs })).rejects.toThrow(`set TERRAIN_ENCODING=${encoding}`);
  });
});

describe('relief', () => {
  const levels = ({ contours }) => contours.map(({ properties }) => properties.ele);

  test('contours of zoom 14 come every 10 m, each at its own height', async () => {
    const terrain = await terrainOf(slope);
    const relief = await terrain.relief({ z: 14, x: HOME.x * 4, y: HOME.y * 4 });
    expect(levels(relief)).toEqual(Array.from({ length: 17 }, (_, i) => 1500 + 10 * i));
    for (const contour of relief.contours) {
      expect(contour.properties.major).toBe(contour.properties.ele % 50 === 0);
      for (const { x, y } of contour.loadGeometry().flat())
        expect(slope(x / 256, y / 256)).toBeCloseTo(contour.properties.ele, 1);
    }
  });

  test('lower zooms have fewer, unless the base map stops there', async () => {
    const terrain = await terrainOf(slope);
    expect(levels(await terrain.relief(HOME)).slice(0, 3)).toEqual([1500, 1550, 1600]);
    expect(levels(await terrain.relief(HOME, true)).slice(0, 2)).toEqual([1500, 1510]);
  });

  test('a cone is shaded most to the south-east, and its flat top and the plain not at all', async () => {
    const terrain = await terrainOf(
      (x, y) => 500 + 70 * Math.max(0, Math.min(16, 24 - Math.hypot(x - 32, y - 32))),
    );
    const polygons = (await terrain.relief(HOME)).shade.map((feature) =>
      feature.loadGeometry().map((ring) => ring.map(({ x, y }) => [x, y])),
    );
    // Clockwise rings add a layer of shade, and the others are holes.
    const depthAt = (x, y) =>
      polygons
        .flat()
        .reduce(
          (sum, ring) => sum - (polygonContains(ring, [x * 64, y * 64]) ? Math.sign(polygonArea(ring)) : 0),
          0,
        );
    expect([depthAt(32, 32), depthAt(2, 2)]).toEqual([0, 0]);
    expect(depthAt(21, 21)).toBeGreaterThan(0);
    expect(depthAt(43, 43)).toBeGreaterThan(depthAt(21, 21) + 3);
    expect(polygons.map(([outline]) => Math.sign(-polygonArea(outline)))).toEqual(polygons.map(() => 1));
  });
});
