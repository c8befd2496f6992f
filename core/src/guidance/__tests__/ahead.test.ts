import { expect, test } from 'vitest';
import { turnDeg } from '../../geo/sphere';
import { turnListsOf } from '../../route/turns/turnLists';
import { isStillTrue, viewOf } from '../view';
import { courseOf, run } from './run';
import { draw } from './shapes';
import { offset, seeds, simulateWalk, START_MS } from './walker';

const HILL = [
  [0, 0, 1000],
  [1000, 0, 1300],
  [1000, 1000, 1200],
  [2000, 1000, 1250],
].map(([x, y, ele]) => ({ ...offset(x, y), ele }));
const landmark = (kind, atM, name = null) => ({ kind, name, atM, drinkable: false });
const section = (hazard, fromM, toM) => ({ hazard, fromM, toM });
const hill = (ground) => courseOf(HILL, { ...turnListsOf(HILL), ...ground });
const viewAfter = (course, path, options) =>
  viewOf(course, run(course, simulateWalk(draw(path), options)).state);

test('the view gives the climb left, the altitude and the turns, in either direction', () => {
  expect(viewAfter(hill(), '0,0 500,0')).toMatchObject({
    remainingM: 2500,
    remainingGainM: 200,
    altitudeM: 1150,
    nextTurns: [
      { maneuver: 'left', inM: 500 },
      { maneuver: 'right', inM: 1500 },
      { maneuver: 'arrive', inM: 2500 },
    ],
  });
  expect(viewAfter(hill(), '2000,1000 1500,1000')).toMatchObject({ remainingM: 2500, remainingGainM: 100 });
  expect(viewAfter(courseOf(draw('0,0 900,0')), '0,0 500,0')).toMatchObject({
    remainingGainM: null,
    altitudeM: null,
  });
});

test('the time left goes from the formula to the pace of the walker', () => {
  const flat = courseOf(draw('0,0 10000,0'));
  const hours = (toM, speedKmh) =>
    viewAfter(flat, `0,0 ${toM},0`, { speedKmh, everySec: 5 }).remainingSec / 3600;
  expect(Math.abs(hours(5, 2.5) - 2)).toBeLessThan(0.05);
  expect(Math.abs(hours(5000, 2.5) - 2)).toBeLessThan(0.2);
  expect(Math.abs(hours(4000, 6) - 1)).toBeLessThan(0.05);
});

test('the heading is the way that the walker goes: on the route, off it, with none, and at rest', () => {
  const errorDeg = (course, path, towardsDeg, options) =>
    Math.abs(turnDeg(towardsDeg, viewAfter(course, path, options).headingDeg));
  expect(errorDeg(hill(), '800,0 400,0', 270, { noiseM: 5 })).toBeLessThan(1);
  expect(errorDeg(hill(), '0,0 400,0 400,-100', 180)).toBeLessThan(5);
  expect(errorDeg(null, '0,0 100,100', 45, { noiseM: 2, rests: [{ atM: 140, sec: 600 }] })).toBeLessThan(30);
  expect(viewAfter(null, '0,0 1,0').headingDeg).toBeNull();
});

test('the next landmark and the next water are those ahead', () => {
  const course = hill({
    landmarks: [landmark('water', 200), landmark('hut', 900, 'Le Repos'), landmark('water', 2400)],
  });
  expect(viewAfter(course, '0,0 500,0')).toMatchObject({
    landmark: { name: 'Le Repos', inM: 400 },
    water: { inM: 1900 },
  });
  expect(viewAfter(course, '800,0 500,0')).toMatchObject({ landmark: { atM: 200 }, water: { inM: 300 } });
  expect(viewAfter(course, '1500,1000 1800,1000')).toMatchObject({ landmark: null, water: null });
});

const RIDGE = [section('demanding', 400, 500), section('alpine', 600, 700), section('ladder', 1500, 1510)];

test.each([
  [
    'as drawn',
    HILL,
    [
      ['alpine', 400, 300],
      ['ladder', 1500, 10],
    ],
  ],
  [
    'the other way',
    HILL.toReversed(),
    [
      ['ladder', 1510, 10],
      ['alpine', 700, 300],
    ],
  ],
])('each hazard is told once, about 100 m before, with close sections as one: %s', (_, path, expected) => {
  for (const seed of seeds(5)) {
    const rests = [300, 400, 700, 1400, 2200].map((atM) => ({ atM, sec: 200 }));
    const warnings = run(
      hill({ hazardSections: RIDGE }),
      simulateWalk(path, { noiseM: 5, rests, seed }),
    ).ofType('hazard');
    expect(warnings.map(({ hazard, atM, lengthM }) => [hazard, atM, lengthM])).toEqual(expected);
    for (const { inM } of warnings) expect(Math.abs(inM - 95)).toBeLessThan(12);
  }
});

test('a walker who starts on a hazard is told at once, and not again on turning back', () => {
  const course = hill({ hazardSections: [section('glacier', 0, 800)] });
  const { ofType, state } = run(course, simulateWalk(draw('0,0 500,0 300,0')));
  expect(ofType('hazard')).toMatchObject([{ inM: 0, index: 0 }]);
  expect(viewOf(course, state).hazard).toMatchObject({ hazard: 'glacier', inM: 0, lengthM: 300 });
});

test.each([4, 25])('a warning neither moves a turn cue nor comes just before it, at %i km/h', (speedKmh) => {
  const fixes = simulateWalk(HILL, { speedKmh });
  const cuesOn = (result) => result.ofType('cue').map(({ index }) => index);
  const plain = cuesOn(run(hill(), fixes, 'cycle'));
  for (const fromM of [970, 996, 1000, 1050, 1076]) {
    const result = run(hill({ hazardSections: [section('alpine', fromM, 1200)] }), fixes, 'cycle');
    expect(cuesOn(result)).toEqual(plain);
    expect(result.ofType('hazard')).toHaveLength(1);
    const [{ index, inM }] = result.ofType('hazard');
    expect(plain.filter((cued) => cued >= index && cued < index + 5)).toEqual([]);
    expect(inM).toBeGreaterThan(40);
  }
});

test('a warning is stale once its section is behind', () => {
  const course = hill({ hazardSections: RIDGE });
  const isTrueAt = (toM) => {
    const { state, ofType } = run(course, simulateWalk(draw(`0,0 ${toM},0`)));
    return isStillTrue(course, state, ofType('hazard')[0]);
  };
  expect([350, 650, 750].map(isTrueAt)).toEqual([true, true, false]);
});

test('a walker who moves on while paused is told once, and one who stays is not', () => {
  const told = (path, options) => {
    const fixes = simulateWalk(draw(path), { noiseM: 5, ...options });
    return run(hill(), [{ type: 'pause', timeMs: START_MS - 1 }, ...fixes]).events;
  };
  expect(told('0,0 1200,0')).toMatchObject([
    { type: 'moving_while_paused', input: { walkedM: expect.toSatisfy((m) => m > 40 && m < 80) } },
  ]);
  expect(told('0,0 20,0', { rests: [{ atM: 10, sec: 3600 }] })).toEqual([]);
});
