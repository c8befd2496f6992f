import {
  deliver,
  deliverEach,
  DOGLEG,
  launch,
  outingOn,
  phone,
  readingOf,
  resetPhone,
  routeThrough,
} from './phone';
import { offset, simulateWalk, START_MS } from '../../../../core/src/guidance/__tests__/walker';

const through = (...corners) =>
  simulateWalk(
    corners.map(([x, y]) => offset(x, y)),
    { startMs: Date.now() + 1000, noiseM: 1 },
  );

let app;
beforeEach(() => {
  resetPhone();
  app = launch();
});

test('the way to the start is spoken once, with no alert, and so is reaching it', async () => {
  await app.startWalk(outingOn(DOGLEG));
  await app.goTo('background');
  await deliverEach(through([-420, -420], [0, 0], [0, 220]));
  expect(phone.heard).toEqual(['started', 'approach_ne', 'route_reached', 'right_100']);
  expect(phone.vibrations).toEqual([]);
});

test('muted, turns are silent, and the off-route alert and a hazard are not', async () => {
  const route = { ...DOGLEG, hazardSections: [{ hazard: 'ladder', fromM: 450, toM: 470 }] };
  await app.startWalk(outingOn(route));
  require('../voice').useMuted.setState(true, true);
  await deliverEach(through([0, 0], [0, 100], [-55, 100], [0, 100], [0, 300], [300, 300], [300, 400]));
  expect(phone.heard).toEqual(['started', 'off_route', 'back_on_route', 'hazard_ladder']);
  expect(phone.vibrations).toEqual(['alert']);

  await app.finishWalk();
  await app.startWalk(outingOn(route));
  await deliverEach(through([0, 0], [0, 220]));
  expect(phone.heard.slice(4)).toEqual(['started', 'right_100']);
});

test.each([370, 378, 381, 400])('a hazard from %i m delays no cue, and is heard', async (fromM) => {
  async function cueTimes(hazardSections) {
    resetPhone();
    app = launch();
    await app.startWalk(outingOn({ ...DOGLEG, hazardSections }));
    const times = [];
    for (const fix of simulateWalk(DOGLEG.geometry, { startMs: START_MS + 1000 }).slice(0, 400)) {
      const count = phone.heard.length;
      await deliver([fix]);
      if (phone.heard.slice(count).some((clip) => clip.startsWith('right'))) times.push(fix.timeMs);
    }
    return times;
  }
  const without = await cueTimes([]);
  expect(without).toHaveLength(2);
  expect(await cueTimes([{ hazard: 'alpine', fromM, toM: 480 }])).toEqual(without);
  expect(phone.heard).toContain('hazard_alpine');
});

test('a wrong branch that skips part of the route is spoken, and shown for a while', async () => {
  const eight = routeThrough([
    [0, 0],
    [0, 700],
    [400, 700],
    [400, 300],
    [-900, 300],
  ]);
  await app.startWalk(outingOn(eight));
  await deliverEach(through([0, 0], [0, 300], [-150, 300]));
  expect(phone.heard).toContain('skipped');
  expect(Math.abs(app.screen().skippedM - 1600)).toBeLessThan(60);
  await deliverEach(through([-150, 300], [-500, 300]));
  expect(app.screen().skippedM).toBeNull();
});

test('a clip that fails vibrates, and the audio that a call gives back is released', async () => {
  phone.audioFault = 'hangs';
  await app.startWalk(outingOn(DOGLEG));
  await jest.advanceTimersByTimeAsync(10_000);
  expect([phone.vibrations, phone.ducksOthers]).toEqual([['pulse'], false]);
  // expo-audio activates the session when the interruption ends.
  phone.ducksOthers = true;
  await jest.advanceTimersByTimeAsync(6000);
  expect(phone.ducksOthers).toBe(false);
});

test.each([
  ['one fix is dated a day ahead', (i) => (i === 150 ? 86_400_000 : 0)],
  ['the clock is set back an hour', (i) => (i >= 150 ? -3_600_000 : 0)],
])('every cue is heard and the figures hold when %s', async (_fault, shiftMs) => {
  const fixes = simulateWalk(DOGLEG.geometry, { startMs: START_MS + 1000, noiseM: 1 });
  await app.startWalk(outingOn(DOGLEG));
  for (const [i, fix] of fixes.entries()) {
    await jest.advanceTimersByTimeAsync(1000);
    await phone.task({ data: { locations: [readingOf({ ...fix, timeMs: fix.timeMs + shiftMs(i) })] } });
  }
  expect(phone.heard).toEqual([
    'started',
    'right_100',
    'right_20',
    'left_100',
    'left_20',
    'arrive_100',
    'arrived',
  ]);
  const { startedAt, endedAt, elapsedSec, movingSec, distanceM } = await app.finishWalk();
  for (const sec of [(new Date(endedAt) - new Date(startedAt)) / 1000, elapsedSec, movingSec])
    expect(Math.abs(sec - fixes.length)).toBeLessThan(10);
  expect(Math.abs(distanceM - 900)).toBeLessThan(27);
});
