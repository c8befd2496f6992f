import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { metresBetween, travel } from '../../geo/sphere';
import { resample, traceLengthM } from '../../geo/trace';
import { corridorTiles, PACK_BUFFER_M } from '../pack';
import { flipRow, fromWorld, tileAt, tileExtent, toWorld } from '../tiles';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const position = fc.record({ lat: between(-22, 52), lng: between(-62, 56) });
const trace = fc
  .tuple(position, fc.array(fc.tuple(between(0, 360), between(0, 9000)), { minLength: 1, maxLength: 4 }))
  .map(([start, legs]) => legs.reduce((line, [deg, m]) => [...line, travel(line.at(-1), deg, m)], [start]));
const zoom = fc.integer({ min: 8, max: 16 });
const key = ({ x, y }) => `${x}/${y}`;

describe('tile maths', () => {
  test('finds the tile of Notre-Dame de Paris', () => {
    expect(tileAt({ lat: 48.853, lng: 2.3499 }, 14)).toEqual({ z: 14, x: 8298, y: 5636 });
    expect(flipRow({ z: 14, y: 5636 })).toBe(10747);
  });

  test('a position survives the projection, and lies in its tile', () => {
    fc.assert(
      fc.property(position, zoom, (place, z) => {
        expect(metresBetween(fromWorld(toWorld(place)), place)).toBeLessThan(0.001);
        const [west, south, east, north] = tileExtent(tileAt(place, z));
        const outsideDeg = Math.max(west - place.lng, place.lng - east, south - place.lat, place.lat - north);
        expect(outsideDeg).toBeLessThan(1e-9);
      }),
    );
  });
});

describe('the corridor of a pack', () => {
  test('holds every place within the buffer, and no tile twice', () => {
    fc.assert(
      fc.property(trace, zoom, (line, z) => {
        const tiles = [...corridorTiles(line, z)].map(key);
        const held = new Set(tiles);
        expect(held.size).toBe(tiles.length);
        const rim = resample(line, 60).flatMap((point) =>
          Array.from({ length: 24 }, (_, i) => travel(point, i * 15, PACK_BUFFER_M - 3)),
        );
        expect([...line, ...rim].filter((place) => !held.has(key(tileAt(place, z))))).toEqual([]);
      }),
    );
  });

  test('holds no tile that the buffer misses', () => {
    fc.assert(
      fc.property(trace, fc.integer({ min: 8, max: 15 }), (line, z) => {
        const points = resample(line, Math.ceil(traceLengthM(line) / 40) + 2);
        for (const tile of corridorTiles(line, z)) {
          const [west, south, east, north] = tileExtent(tile);
          const nearest = ({ lat, lng }) => ({
            lat: Math.min(north, Math.max(south, lat)),
            lng: Math.min(east, Math.max(west, lng)),
          });
          const awayM = Math.min(...points.map((point) => metresBetween(point, nearest(point))));
          expect(awayM).toBeLessThan(PACK_BUFFER_M + 30);
        }
      }),
      { numRuns: 40 },
    );
  });

  test('stops at the edge of the world', () => {
    const line = [
      { lat: 89, lng: 179.99 },
      { lat: 90, lng: 180 },
    ];
    expect([...corridorTiles(line, 8)]).toEqual([{ z: 8, x: 255, y: 0 }]);
  });
});
