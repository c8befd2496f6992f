import {
  deliver,
  deliverEach,
  DOGLEG,
  launch,
  phone,
  resetPhone,
  routeThrough,
  stopTimers,
  outingOn,
} from './phone';
import { figuresOf } from '../../../../core/src/guidance/__tests__/run';
import { offset, simulateWalk, START_MS } from '../../../../core/src/guidance/__tests__/walker';

const ALL_CLIPS = ['started', 'right_100', 'right_20', 'left_100', 'left_20', 'arrive_100', 'arrived'];
const fixes = simulateWalk(DOGLEG.geometry, { startMs: START_MS + 1000, noiseM: 2 });
const upTo = (metres) => fixes.filter(({ walkedM }) => walkedM <= metres);
const from = (metres) => fixes.filter(({ walkedM }) => walkedM > metres);
const fixAt = (x, y, afterSec = 1) => ({
  ...offset(x, y),
  accuracyM: 5,
  timeMs: Date.now() + afterSec * 1000,
});

let app;
beforeEach(() => {
  resetPhone();
  app = launch();
});

test('a walk is spoken, recorded and saved with no screen', async () => {
  await app.startWalk(outingOn(DOGLEG, { userId: 'ada' }));
  expect(phone.taskOptions).toMatchObject({
    accuracy: 6,
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Test route' },
  });
  expect(phone.audioMode).toEqual({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  expect(phone.awake).toBe(true);

  await app.goTo('background');
  const lastDrawn = app.screen();
  await deliverEach(fixes);
  expect(phone.heard).toEqual(ALL_CLIPS);
  expect(app.screen()).toBe(lastDrawn);
  await app.goTo('active');
  expect(app.screen().view.arrived).toBe(true);

  const activity = await app.finishWalk();
  expect(await app.listActivities('ada')).toEqual([activity]);
  expect(await app.listActivities(null)).toEqual([]);
  expect(Math.abs(activity.distanceM - 900)).toBeLessThan(30);
  expect(activity).toMatchObject(figuresOf(await app.readActivityTrack(activity), lastDrawn.course));
  expect([phone.taskOptions, phone.awake, app.screen()]).toEqual([null, false, null]);
});

test('late, batched, shuffled and repeated fixes give the same cues and the same track', async () => {
  await app.startWalk(outingOn(DOGLEG));
  await deliver(fixes.slice(0, 1));
  for (let i = 1; i < fixes.length; i += 6) {
    const batch = fixes.slice(Math.max(0, i - 2), i + 6).reverse();
    await deliver([...batch, batch[0]], { lateMs: 40_000 });
  }
  expect(phone.heard.filter((clip) => clip !== 'weak_gps')).toEqual(ALL_CLIPS);
  // The first 40 s really had no fix.
  expect(phone.heard.filter((clip) => clip === 'weak_gps')).toHaveLength(1);
  const { entries } = await app.readActivityTrack(await app.finishWalk());
  expect(entries.filter(({ type }) => type === 'fix').map(({ timeMs }) => timeMs)).toEqual(
    fixes.map(({ timeMs }) => timeMs),
  );
});

test('a batch that reaches past a turn speaks only of the next one', async () => {
  await app.startWalk(outingOn(DOGLEG));
  await deliverEach(upTo(150));
  await deliver(from(150).filter(({ walkedM }) => walkedM < 515));
  expect(phone.heard.filter((clip) => clip !== 'weak_gps')).toEqual(['started', 'left_100']);
});

test('turns close together are chained, one clip at a time', async () => {
  const zigzag = routeThrough(
    [
      [0, 0],
      [0, 200],
      [15, 200],
      [15, 400],
    ],
    [
      [200, 'right'],
      [215, 'left'],
    ],
  );
  await app.startWalk(outingOn(zigzag));
  await deliverEach(simulateWalk(zigzag.geometry, { startMs: START_MS + 1000 }).slice(0, 175));
  expect(phone.heard).toEqual(['started', 'right_100', 'right_20', 'then_left']);
  expect(phone.mostAtOnce).toBe(1);
});

test('the off-route alert repeats by fix times while timers are stopped', async () => {
  await app.startWalk(outingOn(DOGLEG));
  await deliverEach(upTo(50));
  stopTimers();
  const newTimers = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);
  for (let sec = 0; sec < 130; sec++) await deliver([fixAt(-60, 50)]);
  newTimers.mockRestore();
  expect(phone.heard).toEqual(['started', 'off_route', 'off_route', 'off_route']);
  expect(phone.mostAtOnce).toBe(1);
});

test('"Weak GPS signal" is said once when fixes stop, and clears with the next', async () => {
  await app.startWalk(outingOn(DOGLEG));
  await deliverEach(upTo(20));
  await phone.task({ data: null, error: { code: 0 } });
  await jest.advanceTimersByTimeAsync(29_000);
  expect(app.screen().view.weakGps).toBe(false);
  await jest.advanceTimersByTimeAsync(120_000);
  expect([app.screen().view.weakGps, phone.heard]).toEqual([true, ['started', 'weak_gps']]);
  await deliver([fixAt(0, 25)]);
  expect(app.screen().view.weakGps).toBe(false);
});

test.each([-10, 10])('a phone whose clock is %i minutes out still guides', async (minutes) => {
  await app.startWalk(outingOn(DOGLEG));
  for (const fix of fixes) {
    await jest.advanceTimersByTimeAsync(1000);
    const { lat, lng, timeMs } = fix;
    const coords = { latitude: lat, longitude: lng, accuracy: 5, altitude: null, altitudeAccuracy: null };
    await phone.task({ data: { locations: [{ timestamp: timeMs - minutes * 60_000, coords }] } });
  }
  expect(phone.heard).toEqual(ALL_CLIPS);
  const { movingSec } = await app.finishWalk();
  expect(Math.abs(movingSec - fixes.length)).toBeLessThan(10);
});

test("the receiver's remembered position from an hour ago is not part of the walk", async () => {
  await app.startWalk(outingOn(DOGLEG));
  await deliver([fixAt(4000, 0, -3600)]);
  await deliverEach(upTo(100));
  expect((await app.finishWalk()).distanceM).toBeLessThan(120);
});

test.each(['throws', 'errs', 'hangs'])('a clip that %s silences nothing after it', async (fault) => {
  phone.audioFault = fault;
  await app.startWalk(outingOn(DOGLEG));
  await deliverEach(upTo(250));
  phone.audioFault = null;
  await deliverEach(from(250));
  expect(phone.heard).toEqual(ALL_CLIPS.slice(2));
});

test('a pause adds nothing and gives no cue, but a walker who moves on is told of it', async () => {
  await app.startWalk(outingOn(DOGLEG));
  await deliverEach(upTo(150));
  app.pressPause('pause');
  const { elapsedSec, view } = app.screen();
  await deliverEach(from(150).filter(({ walkedM }) => walkedM < 400));
  expect(app.screen()).toMatchObject({ elapsedSec, view: { totals: view.totals, paused: true } });
  app.pressPause('resume');
  await deliverEach(from(400));
  expect(phone.heard).toEqual(['started', 'moving_while_paused', ...ALL_CLIPS.slice(3)]);
});

describe('without the background task', () => {
  test.each([
    ['denied', { background: { status: 'denied', granted: false } }],
    ['refused by the system', { refusesTask: true }],
  ])('%s, guidance goes on in the foreground', async (_cause, settings) => {
    Object.assign(phone, settings);
    await app.startWalk(outingOn(DOGLEG));
    expect([app.screen().feed, phone.taskOptions]).toEqual(['screen', null]);
    await deliverEach(fixes);
    expect(phone.heard).toEqual(ALL_CLIPS);
    await app.finishWalk();
    expect(phone.watchers.size).toBe(0);
  });

  test('allowing it midway moves to the background, and the other height datum is no climb', async () => {
    phone.background = { status: 'denied', granted: false };
    await app.startWalk(outingOn(null));
    await deliverEach(upTo(300).map((fix) => ({ ...fix, ele: 1000 })));
    phone.background = { status: 'granted', granted: true };
    await app.goTo('active');
    expect([app.screen().feed, phone.watchers.size]).toEqual(['background', 0]);
    await deliverEach(from(300).map((fix) => ({ ...fix, ele: 1050 })));
    const { gainM, distanceM } = await app.finishWalk();
    expect(gainM).toBe(0);
    expect(Math.abs(distanceM - 900)).toBeLessThan(30);
  });
});

test('on Android a task stays pending until silence has been noticed, and is renewed before the system ends it', async () => {
  const { holdTimers } = require('../timerHold');
  let pending = 0;
  const pendingAfter = [];
  for (let sec = 0; sec < 900; sec++) {
    pending++;
    void holdTimers().then(() => pending--);
    await jest.advanceTimersByTimeAsync(1000);
    pendingAfter.push(pending);
  }
  expect(pendingAfter.filter((count) => count !== 1)).toEqual([0]);
  expect(pendingAfter.indexOf(0)).toBeLessThan(600);
  await jest.advanceTimersByTimeAsync(35_000);
  expect(pending).toBe(1);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(pending).toBe(0);
});

test('a simulated walk is spoken, can stray, and stores nothing', async () => {
  const { useSimulation } = require('../../location/simulation');
  await app.startWalk(outingOn(DOGLEG, { simulated: true }));
  expect([phone.taskOptions, phone.watchers.size]).toEqual([null, 0]);
  await jest.advanceTimersByTimeAsync(10_000);
  useSimulation.setState({ straying: true });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(app.screen().view.offRoute).toBe(true);
  useSimulation.setState({ straying: false });
  await jest.advanceTimersByTimeAsync(160_000);
  expect(phone.heard).toEqual(['started', 'off_route', 'back_on_route', ...ALL_CLIPS.slice(1)]);
  await app.finishWalk();
  expect(await app.listActivities(null)).toEqual([]);
  app = launch();
  await app.restoreWalk();
  expect(app.screen()).toBeNull();
});

test('the sentence that follows a clip is not cut off, and music comes back after both', async () => {
  const { createAnnouncer } = require('../../audio/announcer');
  const { speaker } = require('../../audio/speaker');
  await speaker.prepare(['left_20', 'then_right']);
  createAnnouncer(speaker, () => {}).announce([
    { topic: 'cue', assets: ['left_20', 'then_right'], priority: 'normal', stillTrue: () => true },
  ]);
  await jest.advanceTimersByTimeAsync(4000);
  expect(phone).toMatchObject({ clipsCutOff: 0, ducksOthers: true });
  await jest.advanceTimersByTimeAsync(2000);
  expect(phone.heard).toEqual(['left_20', 'then_right']);
  expect(phone).toMatchObject({ clipsCutOff: 0, ducksOthers: false });
});

test('Android 13 is asked for notifications, and location switched on from the shade restarts the fixes', async () => {
  const { PermissionsAndroid, Platform } = require('react-native');
  Object.defineProperties(Platform, { OS: { value: 'android' }, Version: { value: 33 } });
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  expect(await require('../../location/access').askForGuidanceAccess()).toBe(true);
  expect(request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');

  await app.startWalk(outingOn(DOGLEG));
  phone.taskOptions = null;
  await app.closeShade();
  expect(phone.taskOptions).not.toBeNull();
});

test('a lapsed "Only this time" on Android is asked for again, and a refusal is then believed', async () => {
  const lapsed = { status: 'denied', canAskAgain: true };
  Object.assign(phone, { foreground: lapsed });
  expect(await require('../../location/access').askForGuidanceAccess()).toBe(true);

  launch();
  Object.assign(phone, { foreground: lapsed, answers: { foreground: lapsed } });
  expect(await require('../../location/access').askIfUnanswered()).toMatchObject({ foreground: 'denied' });
});
