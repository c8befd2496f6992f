import { hairpins, onPlan, planLine } from '@sentier/core/__tests__/plan';
import { metresBetween } from '@sentier/core/geo/sphere';
import { resample, traceLengthM } from '@sentier/core/geo/trace';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinParts } from '../joinParts';
import { InvalidRouteError } from '../sourceRoute';

const join = (...parts) => joinParts(parts.map((corners) => planLine(...corners)));
const SQUARE = [
  [0, 0],
  [0, 500],
  [500, 500],
  [500, 0],
  [0, 0],
];
const dense = (from, to) => resample(planLine(from, to), 50);

test('a line cut up, shuffled and partly reversed comes back whole, gaps or not', () => {
  const zigzag = Array.from({ length: 25 }, (_, i) => [i * 200, (i % 2) * 150]);
  const order = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 8 });
  fc.assert(
    fc.property(
      order,
      fc.array(fc.boolean(), { minLength: 8, maxLength: 8 }),
      fc.nat(30),
      (indexes, flips, gapM) => {
        const parts = indexes.map((i) => {
          const [[east, north], ...rest] = zigzag.slice(3 * i, 3 * i + 4);
          const part = [[east + (i && gapM), north], ...rest];
          return flips[i] ? part.reverse() : part;
        });
        const eastwards = join(...parts).map(({ lng }) => lng);
        if (eastwards[0] > eastwards[1]) eastwards.reverse();
        expect(eastwards).toEqual(eastwards.toSorted((a, b) => a - b));
        expect(eastwards).toHaveLength(gapM ? 32 : 25);
      },
    ),
  );
});

test('any parts on a grid give a line over all of them that never leaves them, or a refusal', () => {
  const step = fc.tuple(fc.nat(3), fc.nat(3), fc.boolean()).map(([x, y, east]) => [
    [x * 300, y * 300],
    [(x + +east) * 300, (y + +!east) * 300],
  ]);
  fc.assert(
    fc.property(fc.array(step, { minLength: 2, maxLength: 14 }), (parts) => {
      let line;
      try {
        line = join(...parts);
      } catch (error) {
        return void expect(error).toBeInstanceOf(InvalidRouteError);
      }
      const keyOf = (ends) =>
        ends
          .map((end) => JSON.stringify(end))
          .sort()
          .join();
      const walked = line.slice(1).map((point, i) => keyOf([line[i], point]));
      expect(new Set(walked)).toEqual(new Set(parts.map((part) => keyOf(part.map(onPlan)))));
    }),
    { numRuns: 1000 },
  );
});

test('the direction that most of the line was drawn in is kept', () => {
  expect(
    join(
      [
        [0, 900],
        [0, 800],
      ],
      [
        [0, 0],
        [0, 800],
      ],
    ),
  ).toEqual(planLine([0, 0], [0, 800], [0, 900]));
});

test.each([
  [
    'first',
    [
      [
        [0, -400],
        [0, 0],
      ],
      SQUARE,
    ],
  ],
  [
    'last',
    [
      SQUARE,
      [
        [0, -400],
        [0, 0],
      ],
    ],
  ],
])("a loop's stem, drawn once and %s, is walked out and back", (_, parts) => {
  expect(join(...parts)).toEqual(planLine([0, -400], ...SQUARE, [0, -400]));
});

test('a spur that ends near the middle of a line is walked there and back', () => {
  const line = join(
    [
      [0, 0],
      [0, 500],
      [0, 1000],
    ],
    [
      [200, 500],
      [5, 500],
    ],
  );
  expect(traceLengthM(line)).toBeCloseTo(1400, 0);
  expect(metresBetween(line[0], line.at(-1))).toBeCloseTo(1000, 0);
});

test('a GPS spike is dropped, a cable car is kept, and a jump across the country is refused', () => {
  const [first, second] = [dense([0, 0], [0, 500]), dense([0, 510], [0, 1000])];
  expect(traceLengthM(joinParts([[...first, onPlan([7000, 0]), ...second]]))).toBeCloseTo(1000, 0);
  expect(traceLengthM(joinParts([[...first, ...dense([0, 3000], [0, 3500])]]))).toBeCloseTo(3500, 0);
  expect(() => joinParts([[...first, ...dense([0, 30_500], [0, 31_000])]])).toThrow('jumps 30.0 km');
});

/** Cuts a line at the given points, and shuffles and reverses the pieces. */
const inPieces = (line) =>
  fc
    .uniqueArray(fc.integer({ min: 1, max: line.length - 2 }), { minLength: 1, maxLength: 12 })
    .map((cuts) => [0, ...cuts.toSorted((a, b) => a - b), line.length - 1])
    .map((cuts) => cuts.slice(1).map((end, i) => line.slice(cuts[i], end + 1)))
    .chain((pieces) =>
      fc.tuple(fc.shuffledSubarray(pieces, { minLength: pieces.length }), fc.infiniteStream(fc.boolean())),
    )
    .map(([pieces, flips]) => pieces.map((piece) => (flips.next().value ? piece.toReversed() : piece)));

test.each([
  ['hairpins up to its tip', resample(planLine(...hairpins(14)), 120)],
  [
    'a tip that curls back beside it',
    resample(planLine([0, 0], [0, 1200], [300, 1200], [300, 900], [20, 900]), 150),
  ],
])('a one-way line with %s is never doubled, however it is cut', (_, line) => {
  fc.assert(
    fc.property(inPieces(line), (pieces) => {
      expect(traceLengthM(joinParts(pieces))).toBeCloseTo(traceLengthM(line), 3);
    }),
  );
});

const ring = (northM) => [
  [0, northM],
  [-20, northM + 20],
  [0, northM + 40],
  [20, northM + 20],
  [0, northM],
];

test('small cycles at the ends or along a long line leave it one-way', () => {
  const atEnd = join(ring(4000), [
    [0, 0],
    [0, 2000],
    [0, 4000],
  ]);
  const along = join(
    ring(500),
    ring(3500),
    [
      [0, 3540],
      [0, 4000],
    ],
    [
      [0, 540],
      [0, 3500],
    ],
    [
      [0, 0],
      [0, 500],
    ],
  );
  expect(traceLengthM(atEnd)).toBeCloseTo(4113, 0);
  expect(traceLengthM(along)).toBeLessThan(4300);
  expect(metresBetween(along[0], along.at(-1))).toBeCloseTo(4000, 0);
});

test('a loop on a long stem is a round trip from the tip of the stem, even with a stub', () => {
  const line = join(
    [
      [500, 500],
      [508, 508],
    ],
    SQUARE,
    [
      [0, 0],
      [0, -1500],
      [0, -3000],
    ],
  );
  expect([line[0], line.at(-1)]).toEqual(planLine([0, -3000], [0, -3000]));
  expect(traceLengthM(line)).toBeCloseTo(8023, 0);
});
