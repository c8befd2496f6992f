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

const profile = (count, stepM, heightAt) =>
  Array.from({ length: count + 1 }, (_, i) => onPlan([0, i * stepM, heightAt(i)]));
const gainOf = (line) => climbOf(withOwnHeights(line)).gainM;

test('a spike of up to four points, anywhere and either way, adds no gain', () => {
  const size = fc.integer({ min: 120, max: 900 });
  fc.assert(
    fc.property(fc.nat(150), fc.integer({ min: 1, max: 4 }), size, fc.boolean(), (at, width, sizeM, isUp) => {
      const spikeM = (i) => (i >= at && i < at + (at < 3 || at > 144 ? 1 : width) ? sizeM : 0);
      const line = profile(150, 15, (i) => 1200 + 2 * i + (isUp ? 1 : -1) * spikeM(i));
      expect(Math.abs(gainOf(line) - 300)).toBeLessThanOrEqual(2.01);
    }),
  );
});

test.each([3, 10, 25])(
  'jitter on a point every %d m is smoothed, and the climb under it is kept',
  (stepM) => {
    const count = 5000 / stepM;
    const noise = fc.sample(fc.noBias(fc.integer({ min: -700, max: 700 })), {
      numRuns: count + 1,
      seed: stepM,
    });
    const line = profile(count, stepM, (i) => 500 + (200 * i) / count + noise[i] / 100);
    expect(climbOf(line).gainM).toBeGreaterThan(450);
    expect(gainOf(line)).toBeGreaterThan(185);
    expect(gainOf(line)).toBeLessThan(250);
  },
);

test.each([
  ['a ladder up a cliff', profile(60, 10, (i) => (i < 30 ? 900 : 960))],
  ['a sharp summit', profile(40, 25, (i) => 2500 - 22 * Math.abs(i - 20))],
  ['a hill on one point', profile(8, 400, (i) => (i === 4 ? 450 : 300))],
  ['rolling ground', profile(60, 100, (i) => 100 + 8 * (i % 2))],
])('%s keeps its heights', (_, line) => {
  expect(withOwnHeights(line)).toEqual(line);
});

test('a tunnel and the bridge after it take the heights of their ends', async () => {
  const ground = terrain(
    (atM) => 700 + atM / 50 + (atM > 1010 && atM < 1500 ? 250 : atM >= 1500 && atM < 1790 ? -90 : 0),
  );
  const spans = [
    { fromM: 1005, toM: 1500 },
    { fromM: 1500, toM: 1795 },
  ];
  const { gainM, lossM } = climbOf(await withTerrainHeights(planLine([0, 0], [0, 3000]), ground, spans));
  expect([Math.round(gainM), lossM]).toEqual([60, 0]);
});
