import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasRealData, realData } from '../../__tests__/realData';
import { travel } from '../../geo/sphere';
import { shapeOf } from '../shape';

/** A line from legs of `[bearingDeg, lengthM]`. */
function lineOf(legs, start = { lat: 45, lng: 6 }) {
  const line = [start];
  for (const [bearing, lengthM] of legs) line.push(travel(line.at(-1), bearing, lengthM));
  return line;
}
const ring = (eastM, northM = eastM) => [
  [0, northM],
  [90, eastM],
  [180, northM],
  [270, eastM],
];
const lollipop = (stemM, sideM) => [[45, stemM], ...ring(sideM), [225, stemM]];
const switchbacks = Array.from({ length: 40 }, (_, i) => [
  [i % 2 ? 270 : 90, 100],
  [0, 15],
]).flat();

test.each([
  ['a ring', ring(1000), 'loop'],
  ['three laps', [...ring(300), ...ring(300), ...ring(300)], 'loop'],
  ['up one bank and down the other', ring(45, 3000), 'loop'],
  ['a short stem', lollipop(1000, 800), 'loop'],
  ['a long stem', lollipop(3000, 300), 'out_and_back'],
  ['switchbacks up, and a track down', [...switchbacks, [270, 150], [180, 600], [90, 150]], 'loop'],
  [
    'the shortest return',
    [
      [30, 250],
      [210, 250],
    ],
    'out_and_back',
  ],
  ['ends 190 m apart', [...ring(1000).slice(0, 3), [270, 810]], 'loop'],
  ['ends 210 m apart', [...ring(1000).slice(0, 3), [270, 790]], 'one_way'],
])('%s', (_, legs, shape) => expect(shapeOf(lineOf(legs))).toBe(shape));

test('any line walked there and back is an out-and-back, also when the way back is drawn 8 m aside', () => {
  const leg = fc.tuple(fc.integer({ min: 0, max: 170 }), fc.integer({ min: 100, max: 5000 }));
  fc.assert(
    fc.property(
      fc.array(leg, { minLength: 3, maxLength: 40 }),
      fc.integer({ min: -60, max: 60 }),
      (legs, lat) => {
        const out = lineOf(legs, { lat, lng: 6 });
        const back = out.map((point) => travel(point, 0, 8)).reverse();
        expect(shapeOf([...out, ...back])).toBe('out_and_back');
      },
    ),
  );
});

test("an author's word wins over the two ends, but does not make a return a loop", () => {
  expect(shapeOf(lineOf([[0, 900]]), true)).toBe('loop');
  expect(shapeOf(lineOf(ring(500)), false)).toBe('out_and_back');
  expect(shapeOf(lineOf(lollipop(3000, 100)), true)).toBe('out_and_back');
});

const chamonix = realData('chamonix/routes/day-routes.geojson');
test.skipIf(!hasRealData)("11 of Chamonix's 20 closed routes are out-and-backs", () => {
  const shapes = JSON.parse(readFileSync(chamonix, 'utf8')).features.map(({ geometry }) =>
    shapeOf(geometry.coordinates.map(([lng, lat]) => ({ lat, lng }))),
  );
  const count = (shape) => shapes.filter((each) => each === shape).length;
  expect([count('out_and_back'), count('loop'), count('one_way')]).toEqual([11, 9, 4]);
});
