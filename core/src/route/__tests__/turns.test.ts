import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { hairpins, onPlan, planLine, spoken } from '../../__tests__/plan';
import { simplifiedIndexes } from '../../geo/simplify';
import { travel } from '../../geo/sphere';
import { cumulativeM, nearestAlong, pointAt, resample, traceLengthM, withoutRepeats } from '../../geo/trace';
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

  const told = (trace) =>
    turnListsOf(trace)
      .instructions.slice(0, -1)
      .map(({ maneuver }) => maneuver);
  /** A point every `stepM`, each up to `noiseM` aside. None is on a corner. */
  function sampled(corners, stepM, noiseM = 0) {
    const line = planLine(...corners);
    const along = cumulativeM(line);
    const count = Math.floor(along.at(-1) / stepM);
    const errors = fc.sample(fc.noBias(fc.tuple(fc.nat(359), fc.nat(100))), { numRuns: count, seed: 7 });
    return errors.map(([deg, percent], i) =>
      travel(pointAt(line, along, (i + 0.4) * stepM), deg, (noiseM * percent) / 100),
    );
  }
  const arc = (radiusM) => [
    [0, -300],
    ...Array.from({ length: 13 }, (_, i) => [
      radiusM * (1 - Math.cos((i * Math.PI) / 24)),
      radiusM * Math.sin((i * Math.PI) / 24),
    ]),
    [radiusM + 300, radiusM],
  ];

  test.each([
    ['cut by a point every 25 m', 25, 0],
    ['cut by a point every 50 m', 50, 0],
    ['recorded with 5 m of noise', 5, 5],
  ])('a corner and a tip are told, and a gentle curve is not, when %s', (_, stepM, noiseM) => {
    const outAndBack = [
      [0, 0],
      [0, 500],
      [-400, 500],
      [0, 500],
      [0, 0],
    ];
    expect(told(sampled(outAndBack, stepM, noiseM))).toEqual(['left', 'uturn', 'right']);
    expect(told(sampled(arc(300), stepM, noiseM))).toEqual([]);
  });

  test.each([
    ['a rounded corner', arc(20), ['right']],
    [
      'a corner 25 m from the start',
      [
        [0, 0],
        [0, 25],
        [600, 25],
      ],
      ['right'],
    ],
    [
      'three corners 15 m apart',
      [
        [0, 0],
        [0, 300],
        [-15, 300],
        [-15, 315],
        [-300, 315],
      ],
      ['left', 'right', 'left'],
    ],
    [
      'a 30 m spur',
      [
        [0, 0],
        [0, 300],
        [30, 300],
        [0, 300],
        [0, 600],
      ],
      ['right', 'uturn', 'right'],
    ],
    [
      'a wide zigzag',
      [
        [0, 0],
        [0, 300],
        [260, 150],
        [260, 450],
        [520, 300],
      ],
      ['right', 'left', 'right'],
    ],
    [
      'the drift of a rest',
      [
        [0, 0],
        [0, 300],
        [0, 288],
        [0, 300],
        [0, 288],
        [0, 600],
      ],
      [],
    ],
  ])('%s', (_, corners, maneuvers) => {
    expect(told(planLine(...corners))).toEqual(maneuvers);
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
        const shape = simplifiedIndexes(trace, 50).map((i) => trace[i]);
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

test('a scribble has a bounded list, which still ends with the arrival', () => {
  const corners = Array.from({ length: 30_000 }, (_, i) => ({
    atM: 20 + i,
    angleDeg: 180,
    isReversal: true,
  }));
  const { instructions } = turnListsOf(planLine([0, 0], [0, 40_000]), undefined, corners);
  expect([instructions.length, instructions.at(-1).maneuver]).toEqual([25_001, 'arrive']);
});
