import fc from 'fast-check';
import { expect, test } from 'vitest';
import { partitionPoint } from '../../binarySearch';
import { simplifiedIndexes } from '../simplify';
import { bearingDeg, metresBetween, travel, turnDeg } from '../sphere';
import { cumulativeM, extentOf, nearestAlong, pointAt, resample, traceLengthM } from '../trace';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const position = fc.record({ lat: between(-60, 60), lng: between(-170, 170) });
const trace = fc
  .tuple(position, fc.array(fc.tuple(between(0, 359), between(0, 300)), { minLength: 1 }))
  .map(([start, legs]) => {
    const points = [start];
    for (const [towards, metres] of legs) points.push(travel(points.at(-1), towards, metres));
    return points;
  });

test('Paris is 392 km from Lyon, to the south-east', () => {
  const paris = { lat: 48.8567, lng: 2.3508 };
  const lyon = { lat: 45.7597, lng: 4.8422 };
  expect(metresBetween(paris, lyon) / 1000).toBeCloseTo(392.217, 2);
  expect(bearingDeg(paris, lyon)).toBeCloseTo(150.5, 0);
});

test('travelling gives back its distance and bearing', () => {
  fc.assert(
    fc.property(position, between(0, 359), between(1, 100_000), (from, towards, metres) => {
      const to = travel(from, towards, metres);
      expect(metresBetween(from, to)).toBeCloseTo(metres, 3);
      expect(turnDeg(towards, bearingDeg(from, to))).toBeCloseTo(0, 3);
    }),
  );
});

test('turns are signed and cross north', () => {
  expect([turnDeg(350, 10), turnDeg(10, 350), turnDeg(90, 0)]).toEqual([20, -20, -90]);
});

test('a point along a trace is no farther from its ends than the way there', () => {
  fc.assert(
    fc.property(trace, between(0, 1), (points, share) => {
      const lengthM = traceLengthM(points);
      const point = pointAt(points, cumulativeM(points), share * lengthM);
      expect(metresBetween(points[0], point)).toBeLessThanOrEqual(share * lengthM + 0.1);
      expect(metresBetween(points.at(-1), point)).toBeLessThanOrEqual((1 - share) * lengthM + 0.1);
    }),
  );
});

test('resampling keeps the ends and interpolates heights', () => {
  const points = resample(
    [
      { lat: 45, lng: 6, ele: 100 },
      { lat: 45.01, lng: 6, ele: 200 },
    ],
    5,
  );
  expect(points.map(({ ele }) => Math.round(ele))).toEqual([100, 125, 150, 175, 200]);
  expect(extentOf(points)).toEqual([6, 45, 6, 45.01]);
});

test('simplifying leaves no point beyond the tolerance', () => {
  fc.assert(
    fc.property(trace, between(1, 100), (points, toleranceM) => {
      const kept = simplifiedIndexes(points, toleranceM).map((index) => points[index]);
      fc.pre(traceLengthM(kept) > 0);
      for (const point of points) {
        const { awayM } = nearestAlong(kept, cumulativeM(kept), point, 0, Infinity);
        expect(awayM).toBeLessThan(toleranceM + 1);
      }
    }),
  );
});

test('simplifying keeps a doubling back along the line only when asked', () => {
  const line = [0, 100, 60, 200].map((metres) => travel({ lat: 45, lng: 6 }, 0, metres));
  expect(simplifiedIndexes(line, 2)).toEqual([0, 3]);
  expect(simplifiedIndexes(line, 2, { reversalM: 5 })).toEqual([0, 1, 2, 3]);
});

test('binary search finds what a scan finds', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20)), fc.nat(21), (values, wanted) => {
      values.sort((a, b) => a - b);
      const before = values.filter((value) => value < wanted);
      expect(partitionPoint(values.length, (i) => values[i] < wanted)).toBe(before.length);
    }),
  );
});
