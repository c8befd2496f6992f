// Days on which the receiver, the clock or the walker does something that the totals must see through.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { traceLengthM } from '../../geo/trace';
import { courseOf, run } from '../../guidance/__tests__/run';
import { draw } from '../../guidance/__tests__/shapes';
import { offset, simulateWalk, START_MS } from '../../guidance/__tests__/walker';
import { leftOutOf, totalsOf } from '../odometer';
import { pointsFor } from '../points';

const HOUR_MS = 3_600_000;
const ROUTE = draw('0,0 1200,0 1200,900 2100,900');

function count(fixes, route = ROUTE, activity = 'hike') {
  const { odometer } = run(route && courseOf(route), fixes, activity).state;
  const leftOut = leftOutOf(odometer);
  return {
    ...totalsOf(odometer),
    leftOut,
    ...Object.fromEntries(leftOut.map((each) => [each.reason, each])),
  };
}
const expectWithin = (value, truth, share) => expect(Math.abs(value / truth - 1)).toBeLessThanOrEqual(share);
function expectWalked(totals, distanceM, movingSec, share = 0.015) {
  expectWithin(totals.distanceM, distanceM, share);
  expectWithin(totals.movingSec, movingSec, share);
}

describe.each([1, 2, 3])('with noise %i', (seed) => {
  const noise = { seed, noiseM: 3, eleNoiseM: 1 };
  const level = ROUTE.map((point) => ({ ...point, ele: 600 }));
  const walk = simulateWalk(level, noise);
  const edited = (edit) => walk.map((fix, sec) => ({ ...fix, ...edit(fix, sec) }));

  /** Legs end to end, each `[east, north, up, km/h, seconds of rest at its end]`, from the route's start. */
  function journey(legs, everySec = 1, eleNoiseM = noise.eleNoiseM) {
    let from = { ...offset(0, 0), ele: 600 };
    let startMs = START_MS;
    return legs.flatMap(([x, y, up, speedKmh, sec = 0], leg) => {
      const path = [from, { ...offset(x, y, from), ele: from.ele + up }];
      const rests = [{ atM: traceLengthM(path), sec }];
      const fixes = simulateWalk(path, {
        ...noise,
        seed: seed + leg,
        speedKmh,
        startMs,
        rests,
        everySec,
        eleNoiseM,
      });
      [from, startMs] = [path[1], fixes.at(-1).timeMs];
      return fixes.slice(leg > 0 ? 1 : 0);
    });
  }

  test.each([
    ['one fix is a year ahead', (sec) => (sec === 500 ? 8760 * HOUR_MS : 0)],
    ['one fix is 40 s ahead', (sec) => (sec === 500 ? 40_000 : 0)],
    ['one fix is in 1970', (sec) => (sec === 500 ? -START_MS : 0)],
    ['the first fix is a week ahead', (sec) => (sec === 0 ? 168 * HOUR_MS : 0)],
    ['five minutes are a day ahead', (sec) => (sec >= 500 && sec < 800 ? 24 * HOUR_MS : 0)],
    ['five minutes are a day behind', (sec) => (sec >= 500 && sec < 800 ? -24 * HOUR_MS : 0)],
    ['the clock goes back two hours', (sec) => (sec >= 900 ? -2 * HOUR_MS : 0)],
    ['the clock goes back 90 s', (sec) => (sec >= 900 ? -90_000 : 0)],
    ['the clock goes forward ten minutes', (sec) => (sec >= 900 ? 600_000 : 0)],
  ])('the totals stand when %s', (_, errorMs) => {
    expectWalked(count(edited((fix, sec) => ({ timeMs: fix.timeMs + errorMs(sec) }))), 3000, 2700);
  });

  test.each([
    [240, 700, 45, [1, 0, 1, 0, 1, 0]],
    [600, 350, 30, [1, 1, 0, 1, 1, 1]],
    [60, 150, 40, [0, 1, 0, 1, 1, 0]],
    [90, 160, 24, [1, 0, 1, 0, 1, 0]],
    [400, 500, 10, [1, 0, 0, 1, 1, 0]],
  ])('at rest with a fix each %i s, a mast %i m away adds nothing', (everySec, awayM, accuracyM, pattern) => {
    const stop = walk[800];
    const indoors = pattern.map((isMast, i) => ({
      ...stop,
      ...offset(i, isMast ? -awayM : 0, stop),
      accuracyM: isMast ? accuracyM : 10,
      timeMs: stop.timeMs + (i + 1) * everySec * 1000,
    }));
    const after = walk.slice(801).map((fix) => ({ ...fix, timeMs: fix.timeMs + 6 * everySec * 1000 }));
    const totals = count([...walk.slice(0, 801), ...indoors, ...after]);
    expectWalked(totals, 3000, 2700);
    expect(totals.leftOut.map(({ reason }) => reason)).toEqual(['gps_jump']);
  });

  test.each([70, 900])('a receiver frozen for %i s loses nothing', (frozenSec) => {
    const { lat, lng } = walk[100];
    expectWalked(count(edited((_, sec) => sec > 100 && sec < 100 + frozenSec && { lat, lng })), 3000, 2700);
  });

  test.each([
    ['stays low, then leaps', (sec) => (sec < 45 ? -120 : 0)],
    ['rises steadily', (sec) => Math.min(0, 2 * sec - 180)],
    ['converges', (sec) => -200 * Math.exp(-sec / 30)],
    ['changes datum midway', (sec) => (sec < 1500 ? -50 : 0)],
  ])('an altitude that %s is no climb', (_, errorM) => {
    expect(count(edited((fix, sec) => ({ ele: fix.ele + errorM(sec) }))).gainM).toBeLessThan(30);
  });

  describe.each([1, 10])('and a fix every %i s', (everySec) => {
    test.each([
      ['a cable car', [1800, 0, 1000, 25, 60]],
      ['a slow chairlift', [900, 0, 280, 8, 60]],
      ['a gondola going down', [1500, 0, -600, 14, 60]],
    ])('%s is left out, with its height', (_, lift) => {
      const totals = count(journey([[0, 1500, 100, 4, 200], lift, [0, 1500, 100, 4]], everySec), null);
      expectWalked(totals, 3000, 2700, 0.035);
      expectWithin(totals.gainM, 200, 0.1);
      expectWithin(totals.lift.distanceM, lift[0], 0.06);
    });

    test('a lift between two nearly level walks leaves no gain', () => {
      const legs = [[1500, 0, 2, 4, 240], [2000, 0, 1100, 18, 90], [1500, 0, 2, 4]]; // prettier-ignore
      expect(count(journey(legs, everySec, 0), null).gainM).toBe(0);
    });

    test('a lift that is boarded and left without a stop takes none of the walk with it', () => {
      const legs = [[1500, 0, 0, 4], [1500, 0, 700, 20], [1500, 0, 0, 4]]; // prettier-ignore
      expectWalked(count(journey(legs, everySec), null), 3000, 2700, 0.03);
    });

    test('a drive home through town is left out, red lights included', () => {
      const town = [30, 45, 25, 50].map((kmh, i) => [i % 2 ? 600 : 0, i % 2 ? 0 : 350, 0, kmh, 45]);
      const totals = count(journey([[3000, 0, 0, 4, 240], ...town, [9000, 0, 300, 80, 100]], everySec), null);
      expectWalked(totals, 3000, 2700, 0.04);
      expect(totals.gainM).toBeLessThan(15);
      expectWithin(totals.vehicle.distanceM, 10_900, 0.03);
    });

    test('a ride keeps a fast descent, and loses a lift and a drive', () => {
      const ride = [[3000, 0, 150, 14], [4000, 0, -320, 65], [2000, 0, 0, 25, 200]]; // prettier-ignore
      const legs = [...ride, [1500, 0, 600, 18, 100], [2000, 0, -100, 30, 300], [12_000, 0, 0, 85]];
      const totals = count(journey(legs, everySec), null, 'cycle');
      expectWithin(totals.distanceM, 11_000, 0.03);
      expect(totals.leftOut.map(({ reason }) => reason)).toEqual(['lift', 'vehicle']);
    });
  });

  test('a hike made wholly by car is rejected for its speed', () => {
    const totals = count(journey([[15_000, 0, 0, 50]]), null);
    expect(totals.distanceM).toBeLessThan(50);
    expect(pointsFor('hike', totals).reason).toBe('implausible');
  });

  test('twenty minutes with no fix count along the route', () => {
    const totals = count(walk.filter((_, sec) => sec < 600 || sec > 1800));
    expectWalked(totals, 3000, 2700);
    expect(totals.leftOut).toEqual([]);
  });

  test('a slow climb counts in full across a gap', () => {
    const fixes = simulateWalk(ROUTE, { ...noise, speedKmh: 1.5 });
    expectWalked(count(fixes.filter((_, sec) => sec < 900 || sec > 2400)), 3000, 7200);
  });

  test('hours with no fix count only for the time that their distance takes', () => {
    const last = walk.at(-1);
    const totals = count([...walk, { ...last, ...offset(0, 2200, last), timeMs: last.timeMs + 3 * HOUR_MS }]);
    expectWalked(totals, 5200, 4700);
    expectWithin(totals.no_signal.sec, 8800, 0.015);
  });

  test('a gap that only a car could cross is left out, with its height', () => {
    const fixes = journey([[1500, 0, 0, 4], [9000, 0, 500, 40], [1500, 0, 0, 4]]); // prettier-ignore
    const totals = count([...fixes.slice(0, 1351), ...fixes.slice(-1351)], null);
    expectWalked(totals, 3000, 2700, 0.025);
    expect(totals.gainM).toBeLessThan(20);
    expectWithin(totals.vehicle.distanceM, 9000, 0.01);
  });

  const hairpins = Array.from({ length: 60 }, (_, i) =>
    offset(i % 4 === 1 || i % 4 === 2 ? 40 : 0, 15 * (i >> 1)),
  );
  const zigzag = Array.from({ length: 40 }, (_, i) => offset(i % 2 ? 40 : 0, 12 * i));
  test.each([
    ['hairpins', 4, hairpins],
    ['hairpins', 1.5, hairpins],
    ['a zigzag', 4, zigzag],
    ['a zigzag', 1.5, zigzag],
    ['straight paths', 1.5, ROUTE],
  ])('on the route, distance on %s at %d km/h is within 3 in 100', (_, speedKmh, route) => {
    const lengthM = traceLengthM(route);
    const totals = count(simulateWalk(route, { seed, noiseM: 5, speedKmh }), route);
    expectWalked(totals, lengthM, (lengthM / speedKmh) * 3.6, 0.03);
  });

  test('a walker who cuts straight up the switchbacks is not given their length', () => {
    expectWithin(count(simulateWalk(draw('20,0 20,435'), noise), hairpins).distanceM, 435, 0.05);
  });
});

test.each([
  { riseM: 7, noiseM: 5, speedKmh: 4, seed: 503 },
  { riseM: 7, noiseM: 5, speedKmh: 2, seed: 505 },
  { riseM: 10, noiseM: 8, accuracyM: 16, speedKmh: 3, seed: 501 },
])('a zigzag that the error nearly hides keeps its length: %o', ({ riseM, ...options }) => {
  const route = Array.from({ length: 60 }, (_, i) => offset(i % 2 ? 40 : 0, riseM * i));
  expectWithin(count(simulateWalk(route, options), route).distanceM, traceLengthM(route), 0.03);
});

test('whatever the fixes, the totals are whole and never negative', () => {
  const step = fc.record({
    ms: fc.constantFrom(1000, 1000, 1000, 1, 0, -3000, 130_000, HOUR_MS, -HOUR_MS),
    x: fc.constantFrom(0, 1, 2, -1, 30, 400, -9000),
    y: fc.constantFrom(0, 1, 15),
    accuracyM: fc.constantFrom(5, 40),
    ele: fc.constantFrom(undefined, 0, 4, 900),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 300, size: 'max' }), (steps) => {
      let last = { ...offset(0, 0), timeMs: START_MS };
      const fixes = steps.map(
        ({ ms, x, y, ...rest }) => (last = { ...offset(x, y, last), timeMs: last.timeMs + ms, ...rest }),
      );
      const { movingSec, distanceM, gainM, leftOut } = count(fixes);
      const values = [
        movingSec,
        distanceM,
        gainM,
        ...leftOut.flatMap(({ sec, distanceM }) => [sec, distanceM]),
      ];
      expect(values.filter((value) => !Number.isInteger(value) || value < 0)).toEqual([]);
    }),
    { numRuns: 150 },
  );
});
