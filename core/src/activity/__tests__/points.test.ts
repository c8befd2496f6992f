import { expect, test } from 'vitest';
import { pointsFor } from '../points';

test.each([
  ['hike', 5400, 6000, 150, null],
  ['hike', 1044, 1000, 29, null],
  ['hike', 600, 600, 16, null],
  ['hike', 599, 600, 0, 'too_short'],
  ['hike', 3600, 8000, 100, null],
  ['hike', 3600, 8001, 0, 'implausible'],
  ['cycle', 3600, 40_000, 100, null],
  ['cycle', 3600, 40_001, 0, 'implausible'],
])('%s of %i s and %i m earns %i', (activity, movingSec, distanceM, points, reason) => {
  expect(pointsFor(activity, { movingSec, distanceM })).toEqual({ points, reason });
});
