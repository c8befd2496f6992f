import fc from 'fast-check';
import { expect, test } from 'vitest';
import { climbOf } from '../climb';
import { difficultyFor, durationMinFor } from '../figures';

const climb = (heights) => climbOf(heights.map((ele) => ({ lat: 0, lng: 0, ele })));

test.each([
  [7_999, 299, 'easy'],
  [8_000, 0, 'medium'],
  [1_000, 300, 'medium'],
  [18_000, 900, 'medium'],
  [18_001, 0, 'hard'],
  [1_000, 901, 'hard'],
])('%i m with %i m of gain is %s', (distanceM, gainM, difficulty) => {
  expect(difficultyFor(distanceM, gainM)).toBe(difficulty);
});

test('duration follows the formula of each activity', () => {
  expect(durationMinFor('hike', 10_000, 500)).toBe(170);
  expect(durationMinFor('cycle', 10_000, 500)).toBe(65);
});

test('only rises of 3 m or more count, and then whole', () => {
  expect(climb([0, 2.9, 0, 2.9, 0])).toMatchObject({ gainM: 0, lossM: 0 });
  expect(climb([1.1, 4.1]).gainM).toBeCloseTo(3);
  expect(climb([0, 1, 2, 3, 4, 2, 5, 1, 0])).toMatchObject({ gainM: 5, lossM: 5 });
});

test('gain depends neither on point spacing nor on direction', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 20 }), { minLength: 2 }), (heights) => {
      const dense = heights.flatMap((ele, i) =>
        [0, 1, 2, 3].map((k) => ele + (((heights[i + 1] ?? ele) - ele) * k) / 4),
      );
      expect(climb(dense).gainM).toBe(climb(heights).gainM);
      expect(climb(heights.toReversed()).lossM).toBe(climb(heights).gainM);
    }),
  );
});
