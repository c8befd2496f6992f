import { expect, test } from 'vitest';
import { viewOf } from '../view';
import { courseOf, run } from './run';
import { draw } from './shapes';
import { offset, seeds, simulateWalk } from './walker';

const RING = '0,0 1000,0 1000,600 0,600 0,0';
const LINE = '0,0 1500,0 1500,2500';
const THERE_AND_BACK = '0,0 600,0 600,700 600,0 0,0';
const lap = (asideM) => `0,${asideM} 400,${asideM} 400,${250 + asideM} 0,${250 + asideM}`;
const walk = (route, path, options) => {
  const course = courseOf(draw(route));
  const fixes = simulateWalk(draw(path), options);
  const result = run(course, fixes);
  return { ...result, course, lengthM: fixes.at(-1).walkedM, view: viewOf(course, result.state) };
};

// Each row: the route, the walk, what is told besides cues, and how far before the walk's end `arrived` is due.
test.each([
  ['a loop joined midway', RING, '1000,200 1000,600 0,600 0,0 1000,0 1000,200', 'arrived'],
  ['the same, the other way', RING, '500,600 1000,600 1000,0 0,0 0,600 500,600', 'arrived'],
  ['a loop joined on its last stretch', RING, `0,400 ${RING.slice(0, -4)} 0,400`, 'arrived'],
  ['a loop on which Go came late', RING, `150,0 ${RING.slice(4)}`, 'arrived'],
  [
    'a loop joined midway from afar, and left there',
    RING,
    '1600,200 1000,200 1000,600 0,600 0,0 1000,0 1000,200 1600,200',
    'arrived',
    600,
  ],
  [
    'a turn-back on a loop joined midway',
    RING,
    '1000,100 1000,600 500,600 1000,600 1000,100',
    'turned_around arrived',
  ],
  ['a false start the other way round', RING, `0,0 0,150 ${RING}`, 'turned_around arrived'],
  ['an out-and-back joined on the way out', THERE_AND_BACK, '400,0 600,0 600,700 600,0 400,0', 'arrived'],
  [
    'three laps, with the receiver on the last',
    `${lap(0)} ${lap(7)} ${lap(14)} 0,0`,
    `${lap(14)} ${lap(14)} ${lap(14)} 0,0`,
    'arrived',
  ],
  [
    'a return leg that lies nearer than the way out',
    '0,0 800,0 800,15 0,15',
    '0,11 800,11 800,15 0,15',
    'arrived',
  ],
  ['an approach', LINE, `-500,-800 ${LINE}`, 'arrived'],
  ['an approach along the last of a loop', RING, `500,1100 300,600 0,600 ${RING}`, 'arrived'],
  [
    'the same, left after one lap',
    RING,
    '500,1100 300,600 0,600 0,0 1000,0 1000,600 300,600 500,1100',
    'arrived',
    490,
  ],
  ['an approach back along the first of a loop', RING, `800,0 ${RING}`, 'arrived'],
  ['an approach back along the first of a line', LINE, `900,0 ${LINE}`, 'arrived'],
  ['the last of a line', LINE, '1500,1900 1500,2500', 'arrived'],
  ['a café after the finish', LINE, `${LINE} 1800,2500`, 'arrived', 300],
  ['a café back along the route', LINE, `${LINE} 1500,2300 1800,2300`, 'arrived', 500],
  ['a car park beside the finish', LINE, '0,0 1500,0 1500,2475 1700,2475', 'arrived', 160],
])('%s', (_, route, path, told, beforeEndM = 0) => {
  for (const seed of seeds(3)) {
    const { events, ofType, lengthM } = walk(route, path, { noiseM: 4, everySec: 2, seed });
    const types = events.map(({ type }) => type).filter((type) => type !== 'cue');
    expect(types.join(' '), `seed ${seed}`).toBe(told);
    expect(Math.abs(lengthM - ofType('arrived')[0].input.walkedM - beforeEndM), `seed ${seed}`).toBeLessThan(
      60,
    );
  }
});

test('a loop joined midway counts down to where it was joined, and cues the corner where it closes', () => {
  const { view, ofType } = walk(RING, '1000,200 1000,600 0,600 0,0 300,0');
  expect(view).toMatchObject({ remainingM: 900, walk: { startM: 1200, finishM: 1200 }, arrived: false });
  expect(view.nextTurns).toEqual([
    { maneuver: 'left', atM: 1000, inM: 700 },
    { maneuver: 'arrive', atM: 1200, inM: 900 },
  ]);
  const closing = ofType('cue').filter(({ atM }) => atM === 3200);
  expect(closing.map(({ maneuver, inM }) => `${maneuver} ${inM}`)).toEqual(['left 100', 'left 20']);
});

test('a line walked to its end and back is guided both ways', () => {
  const { ofType, view } = walk(LINE, `${LINE} 1500,0 0,0`);
  expect(
    ofType('cue')
      .filter(({ inM }) => inM === 20)
      .map(({ maneuver }) => maneuver),
  ).toEqual(['left', 'right']);
  expect(ofType('arrived')).toHaveLength(2);
  expect(view).toMatchObject({ arrived: true, remainingM: 0 });
});

test('from afar the way leads to the start, and the alert waits until the route is reached', () => {
  expect(walk(LINE, '800,-600 800,-590').view).toMatchObject({
    approaching: true,
    wayBack: { to: offset(0, 0) },
  });
  expect(walk(LINE, '0,-151 0,-300').events).toEqual([]);
  expect(walk(LINE, '-100,0 -100,-200').ofType('off_route')[0].index).toBe(2);
  const { ofType, view } = walk(LINE, '-400,0 200,0 200,-70');
  expect(ofType('off_route')).toHaveLength(1);
  expect(view).toMatchObject({ approaching: false, wayBack: { distanceM: 70 } });
});

test('a stale first fix does not say where the walker set off', () => {
  const course = courseOf(draw(LINE));
  const told = (staleAt, path) => {
    const [first, ...rest] = simulateWalk(draw(path));
    return run(course, [{ ...first, ...staleAt }, ...rest]).ofType('off_route').length;
  };
  expect(told(offset(0, 0), '0,-900 0,-700')).toBe(0);
  expect(told(offset(0, -6000), '0,0 100,0 100,60')).toBe(1);
});
