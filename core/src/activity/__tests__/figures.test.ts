import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { traceLengthM } from '../../geo/trace';
import { courseOf, figuresOf } from '../../guidance/__tests__/run';
import { CASES, dense, draw } from '../../guidance/__tests__/shapes';
import { offset, randomFrom, simulateWalk, START_MS } from '../../guidance/__tests__/walker';
import { pointsFor } from '../points';

const SEEDS = [1, 2, 3, 4, 5];
const LINE = draw('0,0 3000,0');
const count = (inputs, course = null, activity = 'hike') =>
  figuresOf({ activity, entries: inputs.map((input) => ({ type: 'fix', ...input })) }, course);
const expectWithin = (value, truth, share) => expect(Math.abs(value / truth - 1)).toBeLessThanOrEqual(share);
const moved = (fix, eastM, northM) => ({ ...fix, ...offset(eastM, northM, fix) });

describe.each([1, 10, 60])('with a fix every %i s', (everySec) => {
  test('a clean walk of 5,400 s earns 150 points', () => {
    const totals = count(simulateWalk(draw('0,0 6000,0'), { everySec }));
    expect(totals).toEqual({ movingSec: 5400, distanceM: 6000, gainM: 0 });
    expect(pointsFor('hike', totals).points).toBe(150);
  });

  test.each([20, 0.1])('an hour on a bench adds nothing, with noise correlated over %d s', (memorySec) => {
    const bench = draw('0,0 0,0').map((point) => ({ ...point, ele: 1000 }));
    for (const seed of SEEDS) {
      const options = { everySec, memorySec, seed, noiseM: 5, eleNoiseM: 5, rests: [{ atM: 0, sec: 3600 }] };
      expect(count(simulateWalk(bench, options))).toEqual({ movingSec: 0, distanceM: 0, gainM: 0 });
      const totals = count(simulateWalk(LINE, { ...options, rests: [{ atM: 1500, sec: 3600 }] }));
      expectWithin(totals.movingSec, 2700, 0.04);
      expectWithin(totals.distanceM, 3000, 0.05);
    }
  });

  test('a climb at 1.5 km/h counts', () => {
    for (const seed of SEEDS) {
      const totals = count(simulateWalk(LINE, { everySec, seed, noiseM: 5, speedKmh: 1.5 }));
      expectWithin(totals.movingSec, 7200, 0.02);
      expectWithin(totals.distanceM, 3000, 0.06);
    }
  });

  test.each([12, 15])('a hike at %i km/h keeps its speed, and is rejected for it', (speedKmh) => {
    const totals = count(simulateWalk(draw('0,0 10000,0'), { everySec, noiseM: 5, speedKmh }));
    expectWithin(totals.distanceM, 10_000, 0.02);
    expect(pointsFor('hike', totals).reason).toBe('implausible');
  });

  test.each([
    [500, 1],
    [8000, 1],
    [800, 4],
  ])('jumps of %i m that last %i fixes add nothing', (jumpM, lasting) => {
    const fixes = simulateWalk(LINE, { everySec }).map((fix, i) =>
      i % 15 < lasting ? moved(fix, 0, jumpM) : fix,
    );
    const totals = count(fixes);
    expectWithin(totals.distanceM, 3000, 0.025);
    expectWithin(totals.movingSec, 2700, 0.025);
  });
});

test('a steady clean walk loses no second, at any pace and on any shape', () => {
  const shape = fc.constantFrom(...Object.values(CASES).map(({ trace }) => trace));
  fc.assert(
    fc.property(
      shape,
      fc.integer({ min: 15, max: 80 }),
      fc.constantFrom(1, 2, 5, 15),
      (trace, pace, everySec) => {
        const fixes = simulateWalk(trace, { speedKmh: pace / 10, everySec });
        expect(count(fixes).movingSec).toBe((fixes.at(-1).timeMs - START_MS) / 1000);
      },
    ),
    { numRuns: 30 },
  );
});

test('filtering leaves switchbacks their length', () => {
  const { trace } = CASES['switchbacks 15 m apart'];
  expectWithin(count(simulateWalk(trace)).distanceM, traceLengthM(trace), 0.02);
  for (const seed of SEEDS)
    expectWithin(count(simulateWalk(trace, { noiseM: 5, seed })).distanceM, traceLengthM(trace), 0.06);
});

test('a slow climb keeps its length under a drift as smooth as a walk', () => {
  for (const seed of SEEDS) {
    const random = randomFrom(seed);
    const knots = Array.from({ length: 362 }, () => [random(), random()].map((share) => 17 * (share - 0.5)));
    const fixes = simulateWalk(LINE, { speedKmh: 1.5 }).map((fix, sec) => {
      const [from, to] = knots.slice(Math.floor(sec / 20));
      return moved(fix, ...from.map((errorM, axis) => errorM + ((to[axis] - errorM) * (sec % 20)) / 20));
    });
    expectWithin(count(fixes).distanceM, 3000, 0.08);
    expectWithin(count(fixes).movingSec, 7200, 0.02);
  }
});

test('a change of pace is not taken for noise', () => {
  const speedsMps = [0.5, 1.6, 1, 1.8];
  let eastM = 0;
  const fixes = Array.from({ length: 1800 }, (_, sec) => ({
    ...offset((eastM += speedsMps[Math.floor(sec / 25) % 4]), 0),
    timeMs: START_MS + sec * 1000,
    accuracyM: 10,
  }));
  expectWithin(count(fixes).distanceM, eastM, 0.005);
});

test.each([60, 120])('stops of %i s on a noisy walk are left out of moving time', (sec) => {
  const rests = Array.from({ length: 9 }, (_, i) => ({ atM: 300 * (i + 1), sec }));
  for (const seed of SEEDS)
    expectWithin(count(simulateWalk(LINE, { noiseM: 5, seed, rests })).movingSec, 2700, 0.07);
});

test.each([
  [4, null],
  [7, null],
  [7.6, null],
  [12, 'implausible'],
])('noise does not change the verdict on a hike at %d km/h', (speedKmh, reason) => {
  const hairpins = Array.from({ length: 120 }, (_, i) =>
    offset(i % 4 === 1 || i % 4 === 2 ? 40 : 0, 15 * (i >> 1)),
  );
  for (const path of [LINE, hairpins])
    for (const memorySec of [0.1, 20])
      for (const everySec of [1, 5]) {
        const totals = count(simulateWalk(path, { speedKmh, noiseM: 8, memorySec, everySec }));
        expect(pointsFor('hike', totals).reason).toBe(reason);
      }
});

test('going back and forth along one line counts in full', () => {
  const path = draw('0,0 200,0 120,0 300,0 220,0 600,0');
  expectWithin(count(simulateWalk(path)).distanceM, 920, 0.02);
  expectWithin(count(simulateWalk(path, { noiseM: 5 })).distanceM, 920, 0.08);
});

test('a gap counts when the walker moved across it, and not when they rested or were carried off', () => {
  expect(count(simulateWalk(LINE).filter((_, sec) => sec < 600 || sec > 1800))).toMatchObject({
    movingSec: 2700,
    distanceM: 3000,
  });
  const walk = simulateWalk(LINE);
  const later = (eastM) =>
    walk.map((fix, sec) => (sec <= 1000 ? fix : { ...moved(fix, eastM, 0), timeMs: fix.timeMs + 3_600_000 }));
  expectWithin(count(later(10)).movingSec, 2700, 0.01);
  expectWithin(count(later(100)).movingSec, 2790, 0.01);
  expectWithin(count(later(7800)).distanceM, 3000, 0.01);
});

test('what happens in a pause counts for nothing, even when its fixes arrive late', () => {
  const fixes = simulateWalk(LINE.map((point, i) => ({ ...point, ele: 300 * i })));
  const [pause, resume] = [
    ['pause', 900],
    ['resume', 1800],
  ].map(([type, sec]) => ({ type, timeMs: START_MS + sec * 1000 }));
  const onTime = count([
    ...fixes.slice(0, 901),
    pause,
    ...fixes.slice(901, 1800),
    resume,
    ...fixes.slice(1800),
  ]);
  expect(onTime).toEqual({ movingSec: 1800, distanceM: 2000, gainM: 200 });
  expect(count([...fixes.slice(0, 850), pause, resume, ...fixes.slice(850)])).toEqual(onTime);
});

describe.each([2, 20])('gain at %i m spacing', (spacingM) => {
  const shaped = (heightAt) =>
    dense(LINE, spacingM).map((point, i) => ({ ...point, ele: 1000 + heightAt(i * spacingM) }));
  const climb = shaped((atM) => atM / 10);
  const hills = shaped((atM) => 30 * (1 - Math.cos((2 * Math.PI * atM) / 600)));

  test.each([
    ['one climb', climb],
    ['five hills', hills],
  ])('on %s of 300 m in all', (_, trace) => {
    const everySec = spacingM * 0.9;
    expectWithin(count(simulateWalk(trace, { everySec })).gainM, 300, 0.01);
    for (const seed of SEEDS) {
      expectWithin(count(simulateWalk(trace, { everySec, seed, noiseM: 5, eleNoiseM: 3 })).gainM, 300, 0.1);
      const wild = simulateWalk(trace, { everySec, seed, noiseM: 5, eleNoiseM: 40 });
      expectWithin(count(wild, courseOf(trace)).gainM, 300, 0.02);
    }
  });
});

test("leaving and rejoining a route never mixes the receiver's datum with the profile's", () => {
  const course = courseOf(LINE.map((point) => ({ ...point, ele: 1000 })));
  const path = draw('0,-200 0,0 500,0 500,200 900,200 900,0 1500,0').map((point) => ({
    ...point,
    ele: 1050,
  }));
  expect(count(simulateWalk(path), course).gainM).toBe(0);
});
