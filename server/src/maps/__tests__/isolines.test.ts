import { projectOnSegment } from '@sentier/core/geo/segment';
import { polygonArea } from 'd3-polygon';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { IsolineTracer } from '../terrain/isolines';
import { fitSleeves } from '../terrain/tileLines';

const SIZE = 6;
const tracer = new IsolineTracer(SIZE);
const pairs = (flat) => Array.from({ length: flat.length / 2 }, (_, i) => [flat[2 * i], flat[2 * i + 1]]);
const gridOf = (value) => fc.array(value, { minLength: SIZE ** 2, maxLength: SIZE ** 2 });
const height = fc.integer({ min: -12, max: 12 }).map((quarters) => quarters / 4);

function linesOf(values) {
  const lines = [];
  tracer.trace(Float32Array.from(values), (level, points) => lines.push({ level, points: pairs(points) }));
  return lines;
}

test('lines cross each cell as often as its corners require, with holes and exact levels too', () => {
  fc.assert(
    fc.property(gridOf(fc.oneof({ weight: 9, arbitrary: height }, fc.constant(NaN))), (values) => {
      let segments = 0;
      for (let cell = 0; cell < SIZE * (SIZE - 1); cell++) {
        const corners = [0, 1, SIZE + 1, SIZE].map((step) => values[cell + step]);
        if (cell % SIZE === SIZE - 1 || corners.some(Number.isNaN)) continue;
        for (let level = -3; level <= 3; level++)
          segments += corners.filter((value, i) => value > level && corners[(i + 1) % 4] <= level).length;
      }
      expect(linesOf(values).reduce((sum, { points }) => sum + points.length - 1, 0)).toBe(segments);
    }),
  );
});

test('within a low rim every line is a ring, and together they enclose the higher ground clockwise', () => {
  const isRim = (at) => [at % SIZE, Math.floor(at / SIZE)].some((i) => i === 0 || i === SIZE - 1);
  fc.assert(
    fc.property(gridOf(height), (inner) => {
      const lines = linesOf(inner.map((value, at) => (isRim(at) ? -3.5 : value)));
      for (const { points } of lines)
        expect(points.at(-1)).toEqual(points[0].map((xy) => expect.closeTo(xy, 9)));
      const areaAbove = (level) =>
        lines
          .filter((line) => line.level === level)
          .reduce((sum, { points }) => sum - polygonArea(points), 0);
      for (let level = -3; level < 3; level++)
        expect(areaAbove(level) + 1e-9).toBeGreaterThan(areaAbove(level + 1));
    }),
  );
});

test('a fitted line keeps its ends, and no point strays past the tolerance', () => {
  const step = fc.tuple(fc.integer({ min: -4, max: 9 }), fc.integer({ min: -4, max: 4 }));
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 60, size: 'max' }), (steps) => {
      const line = steps.reduce(
        (sofar, [dx, dy]) => [...sofar, [sofar.at(-1)[0] + dx, sofar.at(-1)[1] + dy]],
        [[0, 0]],
      );
      const kept = [];
      fitSleeves(Float64Array.from(line.flat()), 3, (at) => kept.push(at / 2));
      expect([kept[0], kept.at(-1)]).toEqual([0, steps.length]);
      kept.slice(1).forEach((to, i) => {
        const [[ax, ay], [bx, by]] = [line[kept[i]], line[to]];
        for (const [x, y] of line.slice(kept[i], to))
          expect(projectOnSegment(x - ax, y - ay, bx - ax, by - ay).distance).toBeLessThan(3 + 1e-9);
      });
    }),
  );
});

test('a line that wavers within the tolerance becomes one segment', () => {
  const kept = [];
  fitSleeves(Float64Array.of(0, 0, 10, 1, 20, -1, 30, 1, 40, 0), 3, (at) => kept.push(at));
  expect(kept).toEqual([0, 8]);
});
