import { expect, test } from 'vitest';
import { courseOf, run } from './run';
import { draw } from './shapes';
import { offset, START_MS } from './walker';

const course = courseOf(draw('0,0 2000,0'));
const at = (sec) => START_MS + sec * 1000;
const fix = (sec, awayM, accuracyM = 10) => ({ timeMs: at(sec), ...offset(500 + sec, awayM), accuracyM });
const input = (type, sec) => ({ type, timeMs: at(sec) });
/** One fix a second, each `awayM` or `[awayM, accuracyM]`. */
const fixes = (list) => list.map((each, sec) => fix(sec, ...[each].flat()));
const told = (inputs, on = course) =>
  run(on, inputs).events.map(({ type, input }) => `${type}@${(input.timeMs - START_MS) / 1000}`);

test.each([
  ['the third fix beyond 40 m raises it', [0, 40.1, 40.1, 40.1, 60], ['off_route@3']],
  ['39.9 m is on route', [0, 39.9, 39.9, 39.9, 39.9], []],
  ['a near fix resets the count', [0, 60, 60, 39, 60, 60], []],
  ['25 m accuracy counts', [0, [60, 25], [60, 25], [60, 25]], ['off_route@3']],
  ['a poorer fix does not count', [0, 60, 60, [60, 26], [60, 50]], []],
  ['a poorer fix does not reset', [0, 60, 60, [0, 26], 60], ['off_route@4']],
  ['it clears within 25 m', [60, 60, 60, 39, 25.1, 24.9], ['off_route@2', 'back_on_route@5']],
  [
    'a poorer fix can clear it, and the count starts again',
    [60, 60, 60, [0, 50], 60, 60],
    ['off_route@2', 'back_on_route@3'],
  ],
  ['an unusable fix cannot', [60, 60, 60, [0, 51], [0, 0], [0, null]], ['off_route@2']],
])('off route: %s', (_, list, expected) => {
  expect(told(fixes(list))).toEqual(expected);
});

test('the distance is to the trace itself, however slight its bends', () => {
  const bent = courseOf(draw('0,0 480,0 500,2 520,0 2000,0'));
  const still = (awayM) => [0, 1, 2].map((sec) => ({ ...fix(sec, 0), ...offset(500, awayM) }));
  expect(told(still(41.9), bent)).toEqual([]);
  expect(told(still(42.1), bent)).toEqual(['off_route@2']);
});

test('the alert repeats every 60 s, by the fixes or by the clock', () => {
  expect(told(fixes(Array(125).fill(60)))).toEqual(['off_route@2', 'off_route@62', 'off_route@122']);
  expect(told([...fixes([60, 60, 60]), fix(50, 30), input('tick', 61), input('tick', 62)])).toEqual([
    'off_route@2',
    'off_route@62',
  ]);
});

test('weak signal comes once after 30 s of poor fixes, or of none', () => {
  expect(told(fixes([0, ...Array(70).fill([0, 80])]))).toEqual(['weak_gps@30']);
  const ticks = (...secs) => secs.map((sec) => input('tick', sec));
  expect(told([fix(0, 0), ...ticks(29, 30, 31), fix(40, 0), ...ticks(69, 70)])).toEqual([
    'weak_gps@30',
    'weak_gps@70',
  ]);
  expect(told(ticks(0, 30))).toEqual(['weak_gps@30']);
});

test('a late fix shows that the receiver works', () => {
  expect(told([fix(0, 0), input('tick', 29), fix(1, 0), input('tick', 45)])).toEqual([]);
});

test('a pause is silent, and the count starts again after it', () => {
  const paused = [
    fix(0, 0),
    input('pause', 1),
    ...[2, 3, 4, 5].map((sec) => fix(sec, 60)),
    input('tick', 99),
  ];
  const resumed = [input('resume', 100), ...[101, 102, 103].map((sec) => fix(sec, 60))];
  expect(told([...paused, ...resumed])).toEqual(['off_route@103']);
});
