import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draw } from '../../guidance/__tests__/shapes';
import { simulateWalk, START_MS } from '../../guidance/__tests__/walker';
import { clockAfterFix, NO_CLOCK } from '../clock';
import { timeSpanOf } from '../timeSpan';

const HOUR_MS = 3_600_000;
const YEAR_MS = 8760 * HOUR_MS;
const WALK = simulateWalk(draw('0,0 2000,0'), { noiseM: 2 }).map((fix) => ({ type: 'fix', ...fix }));
const misdated = (errorMs) => WALK.map((fix, sec) => ({ ...fix, timeMs: fix.timeMs + errorMs(sec) }));

function steadyTimes(fixes) {
  let clock = NO_CLOCK;
  return fixes.flatMap((fix) => {
    const after = clockAfterFix(clock, fix);
    clock = after.clock;
    return after.timeMs ?? [];
  });
}

test('steady time only goes forward, whatever the clock does', () => {
  const stepMs = fc.constantFrom(1000, 1000, 0, 1, -1000, 6000, -6000, 60_000, -60_000, HOUR_MS, -HOUR_MS);
  fc.assert(
    fc.property(fc.array(stepMs, { maxLength: 60, size: 'max' }), (steps) => {
      let timeMs = START_MS;
      const times = steadyTimes(steps.map((ms, i) => ({ ...WALK[i >> 3], timeMs: (timeMs += ms) })));
      expect(times.filter((ms, i) => ms <= times[i - 1])).toEqual([]);
    }),
    { numRuns: 2000 },
  );
});

test('a batch that comes again, or late, is not taken for a clock set back', () => {
  const all = steadyTimes(WALK);
  expect(steadyTimes([...WALK.slice(0, 500), ...WALK.slice(380)])).toEqual(all);
  const swapped = [
    ...WALK.slice(0, 500),
    ...WALK.slice(560, 620),
    ...WALK.slice(500, 560),
    ...WALK.slice(620),
  ];
  expect(steadyTimes(swapped)).toEqual(all.toSpliced(500, 60));
});

test.each([
  ['is right', () => 0],
  ['dates the first fix next year', (sec) => (sec === 0 ? YEAR_MS : 0)],
  ['dates the first fix in 1970', (sec) => (sec === 0 ? -START_MS : 0)],
  ['dates one fix next year', (sec) => (sec === 900 ? YEAR_MS : 0)],
  ['dates the last fix five days on', (sec) => (sec === 1800 ? 120 * HOUR_MS : 0)],
  ['is years behind until it is set', (sec) => (sec < 1500 ? -9 * YEAR_MS : 0)],
  ['is an hour ahead until it is set', (sec) => (sec < 300 ? HOUR_MS : 0)],
  ['leaps a day ahead early on', (sec) => (sec >= 300 ? 24 * HOUR_MS : 0)],
])('a walk keeps its start and end where the clock %s', (_, errorMs) => {
  const { startedAt, endedAt } = timeSpanOf(misdated(errorMs), START_MS + 2 * HOUR_MS);
  expect(Math.abs(startedAt - START_MS)).toBeLessThanOrEqual(1000);
  expect(Math.abs(endedAt - START_MS - 1_800_000)).toBeLessThanOrEqual(1000);
});

test('a night in a hut is part of the activity', () => {
  const span = timeSpanOf(
    misdated((sec) => (sec > 900 ? 14 * HOUR_MS : 0)),
    START_MS + 20 * HOUR_MS,
  );
  expect(span).toEqual({ startedAt: START_MS, endedAt: START_MS + 14.5 * HOUR_MS });
});
