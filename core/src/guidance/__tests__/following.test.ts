import { describe, expect, test } from 'vitest';
import { viewOf } from '../view';
import { courseOf, faultsOf, lostShare, run } from './run';
import { CASES, dense, draw, walkCase } from './shapes';
import { offset, seeds, simulateWalk } from './walker';

const within = (slackM, ofM) => (valueM) => Math.abs(valueM - ofM) <= slackM;

function check(name, trace, options, { skip = 100, withCues = true } = {}) {
  const course = courseOf(trace);
  const fixes = walkCase(CASES[name], options);
  const result = run(course, fixes, options.speedKmh === 25 ? 'cycle' : 'hike');
  const alongMs = result.lines.map(({ alongM }) => alongM);
  const seed = `seed ${options.seed}`;
  expect(lostShare(course, fixes, alongMs, skip), seed).toBeLessThan(0.01);
  if (withCues) expect(faultsOf(course, CASES[name], fixes, result), seed).toEqual([]);
}

describe.each(Object.keys(CASES))('%s', (name) => {
  const { trace } = CASES[name];

  test('on foot', () => {
    for (const seed of seeds(6)) check(name, trace, { noiseM: 5, seed });
  });

  test('at 25 km/h', () => {
    for (const seed of seeds(12)) check(name, trace, { noiseM: 5, speedKmh: 25, seed });
  });

  test('with clean fixes, on a trace with a point every 2 m', () => check(name, dense(trace, 2), {}));

  test('with a fix a minute', () => {
    for (const seed of seeds(1))
      check(name, trace, { noiseM: 5, everySec: 60, seed }, { skip: 2, withCues: false });
  });
});

test('a loop does not finish for someone who parks just before its end', () => {
  const course = courseOf(CASES.loop.trace);
  const { ofType, lines } = run(course, simulateWalk(draw('-150,0 0,0 300,0'), { noiseM: 5 }));
  expect(ofType('arrived')).toEqual([]);
  expect(lines.at(-1).alongM).toSatisfy(within(15, 300));
});

test('an out-and-back recorded as two lines 8 m apart is not taken for its own reverse', () => {
  const course = courseOf(draw('0,0 1500,0 1500,8 0,8'));
  for (const seed of seeds(5)) {
    const { ofType, lines } = run(course, simulateWalk(draw('0,8 1500,8 1500,0 0,0'), { noiseM: 5, seed }));
    expect(ofType('turned_around')).toEqual([]);
    expect(lines[900].alongM).toSatisfy(within(15, 1000));
  }
});

test('fixes that jitter from one second to the next do not hop a hairpin', () => {
  const { trace } = CASES['switchbacks 15 m apart'];
  for (const seed of seeds(4)) {
    check('switchbacks 15 m apart', trace, { noiseM: 5, memorySec: 0.1, seed }, { withCues: false });
  }
});

test('a cyclist who cuts across a switchback is hardly ever told that they turned back', () => {
  const shape = CASES['cutting a switchback'];
  const course = courseOf(shape.trace);
  const misled = seeds(100).filter(
    (seed) =>
      run(course, walkCase(shape, { noiseM: 5, speedKmh: 25, seed }), 'cycle').ofType('turned_around')
        .length > 0,
  );
  expect(misled.length).toBeLessThanOrEqual(2);
});

test('twenty passes over one path do not crowd out the true one', () => {
  const trace = Array.from({ length: 21 }, (_, i) => offset(i % 2 ? 300 : 0, (i * 7) % 5));
  const fixes = walkCase({ trace }, { noiseM: 5 });
  const course = courseOf(trace);
  const alongMs = run(course, fixes).lines.map(({ alongM }) => alongM);
  expect(lostShare(course, fixes, alongMs)).toBeLessThan(0.01);
});

test('a lone jump along the route moves nothing and says nothing', () => {
  const course = courseOf(CASES.line.trace);
  const fixes = simulateWalk(draw('0,0 300,0'));
  fixes[200] = { ...fixes[200], ...offset(490, 0) };
  const { events, lines } = run(course, fixes);
  expect(events).toEqual([]);
  expect(lines[200].alongM).toBe(lines[199].alongM);
});

test('the view points to the start from afar, to the route while off it, and to the next turn on it', () => {
  const course = courseOf(CASES.line.trace);
  const at = (path) => viewOf(course, run(course, simulateWalk(draw(path))).state);
  const before = at('0,-3000 0,-2990');
  expect(before).toMatchObject({ alongM: null, approaching: true, next: null, wayBack: { distanceM: 2990 } });
  expect(Math.cos((before.wayBack.bearingDeg * Math.PI) / 180)).toBeCloseTo(1);
  expect(at('0,0 200,0')).toMatchObject({
    alongM: 200,
    direction: 'forward',
    remainingM: 2400,
    next: { maneuver: 'left', inM: 300, atM: 500 },
    wayBack: null,
  });
  expect(at('0,0 200,0 200,70')).toMatchObject({ alongM: 200, offRoute: true, wayBack: { distanceM: 70 } });
  expect(at('500,300 500,200')).toMatchObject({
    direction: 'reverse',
    next: { maneuver: 'right', inM: 200, atM: 500 },
  });
});
