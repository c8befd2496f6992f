import fc from 'fast-check';
import { expect, test } from 'vitest';
import { onPlan, planLine } from '../../__tests__/plan';
import { metresBetween } from '../../geo/sphere';
import { resample } from '../../geo/trace';
import { climbOf } from '../climb';
import { withOwnHeights, withTerrainHeights } from '../heights';

const northM = (point) => metresBetween(onPlan([0, 0]), point);
const terrain = (heightAt) => async (points) => points.map((point) => heightAt(northM(point)));
const withHeights = (...heights) => heights.map((ele, i) => onPlan([0, i * 50, ele]));
const heightsOf = (line) => line?.map(({ ele }) => Math.round(ele));

test('a hill between two distant points counts, whatever the spacing', async () => {
  const hill = terrain((atM) => 1000 - Math.abs(atM - 2000) / 5);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 2, max: 2000 }), async (points) => {
      const { gainM } = climbOf(
        await withTerrainHeights(resample(planLine([0, 0], [0, 4000]), points), hill),
      );
      expect(gainM).toBeGreaterThan(380);
      expect(gainM).toBeLessThanOrEqual(400);
    }),
    { numRuns: 20 },
  );
});

test('smoothing takes out the ripple of the terrain, and keeps a steady climb whole', async () => {
  const line = resample(planLine([0, 0], [0, 3000]), 300);
  const ripple = await withTerrainHeights(
    line,
    terrain((atM) => 900 + 6 * Math.sin(atM / 16)),
  );
  expect(climbOf(ripple).gainM).toBeLessThan(10);
  expect(
    climbOf(
      await withTerrainHeights(
        line,
        terrain((atM) => atM / 10),
      ),
    ).gainM,
  ).toBeCloseTo(300, 0);
});

test('terrain that misses the middle of a line gives no heights', async () => {
  const holed = async (points) =>
    points.some((point) => Math.abs(northM(point) - 500) < 30) ? null : points.map(() => 5);
  expect(await withTerrainHeights(planLine([0, 0], [0, 1000]), holed)).toBeNull();
});

test('missing and no-data heights are filled in, but a beach keeps its zeros', () => {
  expect(heightsOf(withOwnHeights(withHeights(undefined, 900, 0, 0, 930, -9999, 950)))).toEqual([
    900, 900, 910, 920, 930, 940, 950,
  ]);
  expect(heightsOf(withOwnHeights(withHeights(0, 0, 4, 0)))).toEqual([0, 0, 4, 0]);
});

test('heights on the two ends alone are no profile', () => {
  expect(withOwnHeights(withHeights(900, ...Array(20).fill(undefined), 900))).toBeNull();
});
