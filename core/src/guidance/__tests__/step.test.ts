import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween } from '../../geo/sphere';
import { resample } from '../../geo/trace';
import { nearestProjection, queryPointAt } from '../locate';
import { guide, startGuidance } from '../step';
import { elapsedSec, viewOf } from '../view';
import { courseOf, run, figuresOf } from './run';
import { CASES, draw, walkCase } from './shapes';
import { offset, simulateWalk, START_MS } from './walker';

const metres = (max) => fc.integer({ min: -max, max });
const anyTrace = fc
  .array(fc.tuple(metres(150), metres(150), fc.nat(50)), { minLength: 2, maxLength: 40 })
  .map((points) => points.map(([x, y, ele]) => ({ ...offset(x, y), ele })));
const anyInputs = fc
  .array(
    fc.record({
      type: fc.constantFrom(...Array(12).fill('fix'), 'tick', 'pause', 'resume'),
      afterMs: fc.constantFrom(-5000, 0, 1, 1000, 1000, 1000, 5000, 60_000, 3_600_000),
      move: fc.oneof(fc.constant([0, 0]), fc.tuple(metres(3), metres(3)), fc.tuple(metres(60), metres(60))),
      accuracyM: fc.constantFrom(null, 0, 3, 10, 10, 10, 30, 80),
      ele: fc.option(fc.nat(3000), { nil: undefined }),
    }),
    { minLength: 1, maxLength: 150, size: 'max' },
  )
  .map((steps) => {
    let timeMs = START_MS;
    let position = offset(0, 0);
    return steps.map(({ afterMs, move, ...input }) => ({
      ...input,
      timeMs: (timeMs += afterMs),
      ...(position = offset(...move, position)),
    }));
  });

test('after any input, the stored state carries on exactly as the live one', () => {
  fc.assert(
    fc.property(anyTrace, anyInputs, (trace, inputs) => {
      const course = courseOf(trace);
      let live = startGuidance('hike', START_MS);
      for (const input of inputs) {
        const stored = JSON.stringify(live);
        const next = guide(course, live, input);
        expect(JSON.stringify(live)).toBe(stored);
        expect(JSON.stringify(guide(course, JSON.parse(stored), input))).toBe(JSON.stringify(next));
        live = next.state;
        const { totals, alongM } = viewOf(course, live);
        expect([...Object.values(totals), alongM ?? 0].every((value) => value >= 0)).toBe(true);
        expect(totals.movingSec).toBeLessThanOrEqual(
          (live.nowMs - inputs[0].timeMs) / 1000 + 5 * inputs.length,
        );
      }
    }),
    { numRuns: 60 },
  );
});

test('a stored track gives the figures of the walk', () => {
  fc.assert(
    fc.property(anyTrace, anyInputs, (trace, inputs) => {
      const course = courseOf(trace);
      const { totals } = viewOf(course, run(course, inputs).state);
      const track = { activity: 'hike', entries: inputs.filter(({ type }) => type !== 'tick') };
      expect(figuresOf(track, course)).toEqual(totals);
    }),
    { numRuns: 60 },
  );
});

test('repeated and late fixes change nothing', () => {
  const course = courseOf(CASES.lollipop.trace);
  const fixes = walkCase(CASES.lollipop, { noiseM: 5, speedKmh: 25 });
  const clean = run(course, fixes, 'cycle');
  fc.assert(
    fc.property(fc.array(fc.nat(80), { minLength: 1 }), (lags) => {
      const messy = fixes.flatMap((fix, i) => [fix, fixes[Math.max(0, i - lags[i % lags.length])]]);
      const { state, events } = run(course, messy, 'cycle');
      expect(state).toEqual(clean.state);
      expect(events.map(({ input }) => input)).toEqual(clean.events.map(({ input }) => input));
    }),
    { numRuns: 20 },
  );
});

test('the nearest point of the route is the nearest of all', () => {
  fc.assert(
    fc.property(anyTrace, metres(3000), metres(200), (trace, x, y) => {
      const position = offset(x, y);
      const course = courseOf(trace);
      const points = [...trace, ...resample(trace, 3000)];
      const leastM = Math.min(...points.map((point) => metresBetween(position, point)));
      const { awayM } = nearestProjection(course, queryPointAt(position));
      expect(Math.abs(awayM - leastM)).toBeLessThan(0.1 + course.lengthM / 5000);
    }),
  );
});

test('the state stays small over ten hours', () => {
  const trace = draw('0,0 40000,0');
  const { state } = run(courseOf(trace), simulateWalk(trace, { noiseM: 5 }));
  expect(JSON.stringify(state).length).toBeLessThan(8000);
});

test('the state stays small under endless presses of Pause', () => {
  const presses = Array.from({ length: 2000 }, (_, i) => ({
    type: i % 2 ? 'resume' : 'pause',
    timeMs: START_MS + i,
  }));
  expect(JSON.stringify(run(null, presses).state).length).toBeLessThan(2000);
});

test('a paused walker who strays is shown the way back, with no alert', () => {
  const course = courseOf(CASES.line.trace);
  const [first, ...rest] = simulateWalk(draw('100,0 100,80'));
  const { state } = run(course, [first, { type: 'pause', timeMs: START_MS }, ...rest]);
  expect(viewOf(course, state)).toMatchObject({ paused: true, offRoute: false, wayBack: { distanceM: 80 } });
});

test('elapsed time leaves out pauses, however often a button is pressed', () => {
  const presses = [
    ['resume', 5],
    ['pause', 10],
    ['pause', 15],
    ['resume', 40],
    ['pause', 50],
  ];
  const inputs = presses.map(([type, sec]) => ({ type, timeMs: sec * 1000 }));
  const after = (count) => run(null, inputs.slice(0, count), 'hike', startGuidance('hike', 0)).state;
  expect(elapsedSec(after(4), 45_000)).toBe(15);
  expect(elapsedSec(after(5), 99_000)).toBe(20);
});
