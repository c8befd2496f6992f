import { describe, expect, test } from 'vitest';
import { viewOf } from '../view';
import { branchingWalk, missEachTurn } from './forks';
import { courseOf, run } from './run';
import { CASES, draw } from './shapes';
import { seeds, simulateWalk } from './walker';

const thereAndBack = (text, asideM = 0) => {
  const way = text.split(' ').map((pair) => pair.split(',').map(Number));
  return draw([...way, ...way.toReversed().map(([x, y]) => [x, y + asideM])].join(' '));
};
const FORKED = '0,0 500,0 900,150 900,600 1300,700';
const SHAPES = {
  'a line': draw(FORKED),
  'an out-and-back': thereAndBack(FORKED),
  'an out-and-back recorded as two lines': thereAndBack(FORKED, 9),
  'a lollipop': CASES.lollipop.trace,
  'two laps': CASES['two laps'].trace,
};

describe.each(Object.keys(SHAPES))('on %s', (name) => {
  const course = courseOf(SHAPES[name]);

  test.each([30, 60])(
    'going straight on for %i m at any turn, and coming back, changes nothing',
    (wrongM) => {
      for (const seed of seeds(3)) {
        for (const { progressM, types, errorM } of missEachTurn(course, 1, {
          wrongM,
          noiseM: 5,
          everySec: 2,
          seed,
        })) {
          const where = `seed ${seed} at ${progressM} m`;
          expect(types, where).not.toContain('turned_around');
          expect(types, where).not.toContain('arrived');
          expect(errorM, where).toBeLessThan(30);
        }
      }
    },
  );
});

test.each([100, 200])('a wrong fork at a slight angle, followed for %i m, is no turn-back', (wrongM) => {
  const course = courseOf(SHAPES['an out-and-back']);
  for (const seed of seeds(6)) {
    const fixes = simulateWalk(draw(`0,0 ${500 + wrongM},0 500,0 900,150`), { noiseM: 5, everySec: 2, seed });
    const { ofType, state } = run(course, fixes);
    expect(ofType('turned_around'), `seed ${seed}`).toEqual([]);
    expect(Math.abs(viewOf(course, state).remainingM - (course.lengthM - 927))).toBeLessThan(30);
  }
});

test('a real turn-back is found within 60 m, or soon after the turn that may have been missed', () => {
  const course = courseOf(SHAPES['an out-and-back']);
  for (const seed of seeds(4)) {
    const { between, branch } = branchingWalk(course, 1, { noiseM: 5, everySec: 2, seed });
    for (const [atM, withinM] of [
      [750, 60],
      [1200, 60],
      [987, 120],
    ]) {
      const { told, view } = branch(atM, between(atM, atM - 200));
      expect(told).toEqual([{ type: 'turned_around', afterM: expect.toSatisfy((m) => m < withinM) }]);
      expect(Math.abs(view.remainingM - (atM - 200))).toBeLessThan(30);
    }
  }
});

describe('a wrong branch at the crossing of a figure of eight', () => {
  const course = courseOf(CASES['figure of eight'].trace);
  const walk = (path, seed) =>
    run(course, simulateWalk(draw(`0,0 400,0 400,400 ${path}`), { noiseM: 5, seed }));

  test('is told once, soon, with the distance left out', () => {
    for (const seed of seeds(6)) {
      const { ofType } = walk('-200,400 -200,0 0,0', seed);
      expect(ofType('skipped')).toHaveLength(1);
      const [{ skippedM, input }] = ofType('skipped');
      expect(Math.abs(skippedM - 1600)).toBeLessThan(60);
      expect(input.walkedM - 800).toBeLessThan(70);
      expect(ofType('arrived')).toHaveLength(1);
    }
  });

  test('can be undone by going back to the crossing', () => {
    for (const seed of seeds(6)) {
      const { events, state } = walk('250,400 400,400 400,700', seed);
      expect(events.map(({ type }) => type).filter((type) => type !== 'cue')).toEqual(['skipped']);
      expect(Math.abs(viewOf(course, state).remainingM - (course.lengthM - 1100))).toBeLessThan(30);
    }
  });
});

test('a frozen receiver and a tunnel skip nothing', () => {
  const course = courseOf(CASES.line.trace);
  const fixes = simulateWalk(CASES.line.trace, { noiseM: 3 });
  const isInside = (i) => i > 300 && i < 1100;
  const frozen = fixes.map((fix, i) => (isInside(i) ? { ...fixes[300], timeMs: fix.timeMs } : fix));
  for (const walk of [frozen, fixes.filter((_, i) => !isInside(i))]) {
    const types = run(course, walk).events.map(({ type }) => type);
    expect(types.filter((type) => type !== 'cue' && type !== 'weak_gps')).toEqual(['arrived']);
  }
});
