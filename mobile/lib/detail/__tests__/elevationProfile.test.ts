import { travel } from '@sentier/core/geo/sphere';
import fc from 'fast-check';
import { elevationProfileOf } from '../elevationProfile';

const START = { lat: 45, lng: 6 };
const northwards = (heights, stepM = 10) =>
  heights.map((ele, i) => ({ ...travel(START, 0, i * stepM), ele }));

test('a trace with no heights, or no length, has no profile', () => {
  expect(elevationProfileOf([START, travel(START, 0, 900)])).toBeNull();
  expect(elevationProfileOf(northwards([800, 900], 0))).toBeNull();
  expect(elevationProfileOf([])).toBeNull();
});

test('a summit one point wide survives among 100,000 points', () => {
  const heights = Array.from({ length: 100_000 }, (_, i) => (i === 54_321 ? 2525 : 1000 + (i % 7)));
  const { points, highestM } = elevationProfileOf(northwards(heights, 1));
  expect(highestM).toBe(2525);
  expect(points.length).toBeLessThan(330);
});

test('a towpath is drawn flat', () => {
  expect(elevationProfileOf(northwards([100, 103, 101], 1_500))).toMatchObject({
    heightTicksM: [100, 150, 200],
    distanceTicksM: expect.arrayContaining([0, 1_000, 2_000]),
  });
});

test('any profile runs in order from end to end, inside a few round ticks', () => {
  const heights = fc.array(fc.integer({ min: -50, max: 4800 }), {
    minLength: 2,
    maxLength: 600,
    size: 'max',
  });
  fc.assert(
    fc.property(heights, fc.integer({ min: 1, max: 2000 }), (list, stepM) => {
      const { points, lengthM, lowestM, highestM, heightTicksM, distanceTicksM } = elevationProfileOf(
        northwards(list, stepM),
      );
      expect([lowestM, highestM]).toEqual([Math.min(...list), Math.max(...list)]);
      expect([points[0].atM, points.at(-1).atM]).toEqual([0, lengthM]);
      expect(points.every(({ atM }, i) => i === 0 || atM > points[i - 1].atM)).toBe(true);
      expect(heightTicksM[0]).toBeLessThanOrEqual(lowestM);
      expect(heightTicksM.at(-1)).toBeGreaterThanOrEqual(highestM);
      expect(Math.max(heightTicksM.length, distanceTicksM.length)).toBeLessThanOrEqual(6);
    }),
    { seed: 1, numRuns: 60 },
  );
});
