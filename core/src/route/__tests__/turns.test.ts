import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hairpins, onPlan, planLine, spoken } from '../../__tests__/plan';
import { shapeIndexes } from '../../geo/simplify';
import { cumulativeM, nearestAlong, resample, traceLengthM, withoutRepeats } from '../../geo/trace';
import { maneuverAt } from '../turns/junction';
import { turnListsOf } from '../turns/turnLists';

const anyTrace = fc
  .array(fc.tuple(fc.integer({ min: -300, max: 300 }), fc.integer({ min: -300, max: 300 })), {
    minLength: 2,
    maxLength: 30,
  })
  .map((corners) => withoutRepeats(corners.map(onPlan)))
  .filter((trace) => trace.length > 1);

describe('turns from the trace alone', () => {
  test.each([4, 400])('square corners are told in both directions, drawn with %i points', (points) => {
    const corners = planLine([0, 0], [0, 500], [-300, 500], [-300, 695]);
    const { instructions, reverseInstructions } = turnListsOf(
      points > 4 ? resample(corners, points) : corners,
    );
    expect(spoken(instructions)).toEqual(['left 500', 'right 800', 'arrive 995']);
    expect(spoken(reverseInstructions)).toEqual(['left 195', 'right 495', 'arrive 995']);
  });

  test('turns 15 m apart are both kept', () => {
    const { instructions } = turnListsOf(planLine([0, 0], [0, 300], [-15, 300], [-15, 600]));
    expect(spoken(instructions)).toEqual(['left 300', 'right 315', 'arrive 615']);
  });

  test('hairpins, pointed or square, and a wide curve are silent', () => {
    const square = hairpins().flatMap(([east], i) => [
      [east, i * 15],
      [120 - east, i * 15],
    ]);
    const curve = Array.from({ length: 60 }, (_, i) => [200 * Math.cos(i / 20), 200 * Math.sin(i / 20)]);
    for (const corners of [hairpins(7), hairpins(40), square, curve]) {
      expect(turnListsOf(planLine(...corners)).instructions.map(({ maneuver }) => maneuver)).toEqual([
        'arrive',
      ]);
    }
  });

  test('an out-and-back turns around at its far end, also when the way back was recorded a little aside', () => {
    expect(spoken(turnListsOf(planLine([0, 0], [0, 400], [0, 0])).instructions)).toEqual([
      'uturn 400',
      'arrive 800',
    ]);
    const recorded = planLine([0, 0], [0, 400], [6, 398], [8, 0]);
    expect(turnListsOf(recorded).instructions.map(({ maneuver }) => maneuver)).toEqual(['uturn', 'arrive']);
  });

  test('any trace gets ordered lists that end with the arrival, and mirror each other', () => {
    const mirror = {
      left: 'right',
      right: 'left',
      slight_left: 'slight_right',
      slight_right: 'slight_left',
      uturn: 'uturn',
    };
    fc.assert(
      fc.property(anyTrace, (trace) => {
        const { instructions, reverseInstructions } = turnListsOf(trace);
        const distancesM = instructions.map(({ distanceFromStartM }) => distanceFromStartM);
        expect(distancesM).toEqual(distancesM.toSorted((a, b) => a - b));
        expect(instructions.at(-1)).toMatchObject({
          maneuver: 'arrive',
          distanceFromStartM: Math.round(traceLengthM(trace)),
        });
        expect(
          reverseInstructions
            .slice(0, -1)
            .map(({ maneuver }) => mirror[maneuver])
            .reverse(),
        ).toEqual(instructions.slice(0, -1).map(({ maneuver }) => maneuver));
      }),
    );
  });

  test('a simplified trace stays within its tolerance of every point', () => {
    fc.assert(
      fc.property(anyTrace, (trace) => {
        const shape = shapeIndexes(trace, 50).map((i) => trace[i]);
        const along = cumulativeM(shape);
        fc.pre(along.at(-1) > 0);
        for (const point of trace)
          expect(nearestAlong(shape, along, point, 0, Infinity).awayM).toBeLessThan(50.1);
      }),
    );
  });
});

describe('what is said at a junction, arriving from the south', () => {
  const path = (deg) => ({ headingDeg: (deg + 360) % 360, isRoad: false });
  const road = (deg) => ({ ...path(deg), isRoad: true });

  test.each([
    ['a ±20° fork, left', path(180), path(-20), [path(20)], 'slight_left'],
    ['a ±20° fork, right', path(180), path(20), [path(-20)], 'slight_right'],
    ['the middle of three', path(180), path(0), [path(-20), path(20)], 'straight'],
    ['a T', path(180), path(90), [path(-90)], 'right'],
    ['straight over a crossing', path(180), path(5), [path(-90), path(90)], null],
    ['a merge', path(180), path(20), [path(-140)], null],
    ['the straighter of two ways left', path(180), path(-40), [path(-85)], null],
    ['a road, past a side path', road(180), road(5), [path(20)], null],
    ['a path that goes on where the road bends away', road(180), path(0), [road(70)], 'straight'],
  ])('%s', (_, from, to, others, maneuver) => {
    expect(maneuverAt(from, to, others)).toBe(maneuver);
  });
});
