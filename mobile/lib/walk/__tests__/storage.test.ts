import {
  deliver,
  deliverEach,
  DOGLEG,
  launch,
  phone,
  phoneDb,
  resetPhone,
  routeThrough,
  outingOn,
} from './phone';
import { metresBetween } from '@sentier/core/geo/sphere';
import { traceLengthM } from '@sentier/core/geo/trace';
import { offset, simulateWalk, START_MS } from '../../../../core/src/guidance/__tests__/walker';

jest.mock('../../files/fileStore', () => jest.requireActual('../../../__tests__/fileStoreStandIn'));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: async () => true } }));

const OUT_AND_BACK = routeThrough(
  [
    [0, 0],
    [0, 400],
    [0, 0],
  ],
  [[400, 'uturn']],
);
const walkOf = (route, options = {}) =>
  simulateWalk(route.geometry, { startMs: START_MS + 1000, noiseM: 3, ...options });
const rowsIn = (table) => phoneDb().prepare(`select count(*) from ${table}`).pluck().get();

let app;
beforeEach(() => {
  resetPhone();
  app = launch();
});

async function killAndReopen() {
  await jest.advanceTimersByTimeAsync(0);
  app = launch();
  await app.restoreWalk();
}

test('killed after any fix, paused or not, the walk is found on the same leg with the same totals', async () => {
  await app.startWalk(outingOn(OUT_AND_BACK));
  const { LiveWalk } = require('../LiveWalk');
  const { snapshotOf } = require('../store');
  for (const [i, fix] of walkOf(OUT_AND_BACK).entries()) {
    await deliver([fix]);
    if (i % 200 === 150) app.pressPause('pause');
    if (i % 200 === 160) app.pressPause('resume');
    await jest.advanceTimersByTimeAsync(0);
    const { view, elapsedSec } = snapshotOf(await LiveWalk.restore(), null);
    expect({ view, elapsedSec }).toEqual({ view: app.screen().view, elapsedSec: app.screen().elapsedSec });
  }
  expect(app.screen().view.arrived).toBe(true);
});

test('a walk resumed after a kill ends as if nothing had happened, and repeats no cue', async () => {
  const fixes = walkOf(OUT_AND_BACK);
  await app.startWalk(outingOn(OUT_AND_BACK));
  await deliverEach(fixes);
  const { movingSec, distanceM } = await app.finishWalk();
  const heard = phone.heard;

  resetPhone();
  app = launch();
  await app.startWalk(outingOn(OUT_AND_BACK));
  await deliverEach(fixes.slice(0, 290));
  await killAndReopen();
  expect(app.screen().feed).toBeNull();
  await app.resumeInterruptedWalk();
  await deliverEach(fixes.slice(285, 500));
  // This time the system restarts the process for the task alone.
  app = launch();
  await app.goTo('background');
  await deliverEach(fixes.slice(495));
  expect(await app.finishWalk()).toMatchObject({ movingSec, distanceM });
  expect(phone.heard).toEqual(heard);
});

test('a walk found the next day waits to be resumed, and the drive home is not counted', async () => {
  await app.startWalk(outingOn(DOGLEG));
  await deliverEach(walkOf(DOGLEG).slice(0, 150));
  const { view, elapsedSec } = app.screen();
  app = launch();
  jest.setSystemTime(Date.now() + 24 * 3600_000);
  const atHome = () => [{ ...offset(30_000, 0), accuracyM: 5, timeMs: Date.now() + 1000 }];
  await deliver(atHome());
  expect([phone.taskOptions, app.screen().feed, phone.heard]).toEqual([null, null, ['started']]);
  expect(app.screen().interruption.isCounted).toBe(false);

  await app.resumeInterruptedWalk();
  await deliver(atHome());
  expect(app.screen().view.totals.distanceM - view.totals.distanceM).toBeLessThan(15);
  expect(app.screen().elapsedSec - elapsedSec).toBeLessThan(5);
});

test('twenty minutes with the app dead are counted along the route, as the walker is told', async () => {
  const bend = routeThrough([
    [0, 0],
    [0, 1000],
    [1200, 1000],
  ]);
  const fixes = walkOf(bend);
  await app.startWalk(outingOn(bend));
  await deliverEach(fixes.slice(0, 300));
  jest.setSystemTime(fixes[1499].timeMs);
  await killAndReopen();
  expect(app.screen().interruption).toEqual({ sinceMs: fixes[299].timeMs, isCounted: true, isBrief: false });
  await app.resumeInterruptedWalk();
  await deliverEach(fixes.slice(1500));
  const { distanceM, movingSec } = await app.finishWalk();
  expect(Math.abs(distanceM / 2200 - 1)).toBeLessThan(0.03);
  expect(Math.abs(movingSec / fixes.length - 1)).toBeLessThan(0.03);
});

test('the map is redrawn for few of the fixes, and its dot is never far from the walker', async () => {
  await app.startWalk(outingOn(DOGLEG));
  const states = new Set();
  const fixes = walkOf(DOGLEG);
  for (const fix of fixes) {
    await deliver([fix]);
    states.add(app.screen().map);
    expect(metresBetween(app.screen().map.position, fix)).toBeLessThan(7.3);
  }
  expect(states.size).toBeLessThan(fixes.length / 3);
});

test('an interrupted walk that is finished later ends when it was interrupted', async () => {
  await app.startWalk(outingOn(DOGLEG));
  await deliverEach(walkOf(DOGLEG).slice(0, 150));
  const endedAt = new Date().toISOString();
  await killAndReopen();
  jest.setSystemTime(Date.now() + 24 * 3600_000);
  expect(await app.finishWalk()).toMatchObject({ endedAt, elapsedSec: 150 });
});

test('a permission that has lapsed is asked for again when a walk is resumed', async () => {
  await app.startWalk(outingOn(DOGLEG));
  await killAndReopen();
  phone.foreground = { status: 'undetermined' };
  await app.resumeInterruptedWalk();
  expect(phone.foreground.status).toBe('granted');
});

test('a task left registered with no walk is stopped', async () => {
  phone.taskOptions = {};
  await deliver(walkOf(DOGLEG).slice(0, 1));
  expect(phone.taskOptions).toBeNull();
});

test.each([0, 50])(
  'a disk that is full from fix %i stops nothing and loses nothing',
  async (firstRefused) => {
    const fixes = walkOf(DOGLEG);
    await app.restoreWalk();
    const fillDisk = () => phoneDb().pragma('query_only = on');
    if (firstRefused === 0) fillDisk();
    await app.startWalk(outingOn(DOGLEG));
    await deliverEach(fixes.slice(0, firstRefused));
    fillDisk();
    await deliverEach(fixes.slice(firstRefused));
    expect(app.screen().isSaved).toBe(false);
    expect(phone.heard).toHaveLength(7);
    await expect(app.finishWalk()).rejects.toThrow('could not be stored');
    expect(app.screen().view).toMatchObject({ arrived: true, paused: true });

    phoneDb().pragma('query_only = off');
    const { entries } = await app.readActivityTrack(await app.finishWalk());
    expect(entries.filter(({ type }) => type === 'fix')).toHaveLength(fixes.length);
  },
);

test('a recording keeps its line across a kill, without the jump or the rest', async () => {
  const fixes = walkOf(DOGLEG, { noiseM: 1, rests: [{ atM: 200, sec: 300 }] });
  fixes[100] = { ...fixes[100], ...offset(900, 0) };
  await app.startWalk(outingOn(null));
  await deliverEach(fixes.slice(0, 700));
  await killAndReopen();
  await app.resumeInterruptedWalk();
  await deliverEach(fixes.slice(700));
  const { settled, recent } = app.screen().map.breadcrumbs;
  const trace = await require('../journal').readBreadcrumbs((await app.finishWalk()).id);
  const drawn = [...settled.slice(0, -1), ...recent];
  // The map is redrawn every 7 m, and a point is added every 5.
  expect(trace.slice(0, drawn.length)).toEqual(drawn);
  expect(trace.length - drawn.length).toBeLessThanOrEqual(2);
  expect(Math.abs(traceLengthM(trace) - 900)).toBeLessThan(30);
  expect(phone.heard).toEqual([]);
});

test('a second start, or a double tap on Stop, changes nothing', async () => {
  await Promise.all([app.startWalk(outingOn(DOGLEG)), app.startWalk(outingOn(OUT_AND_BACK))]);
  expect(app.screen().plan.route).toBe(DOGLEG);
  const [first, second] = await Promise.all([app.finishWalk(), app.finishWalk()]);
  expect([await app.listActivities(null), second]).toEqual([[first], null]);
});

test('a discarded walk leaves nothing behind', async () => {
  await app.startWalk(outingOn(DOGLEG));
  await deliverEach(walkOf(DOGLEG).slice(0, 100));
  await app.discardWalk();
  expect(['openWalks', 'walkCheckpoints', 'trackEntries', 'activities'].map(rowsIn)).toEqual([0, 0, 0, 0]);
  expect(phone.taskOptions).toBeNull();
});

test("deleting an account erases its tracks and ends its walk, and leaves a guest's", async () => {
  const { useSession } = require('../../session/store');
  const fixes = walkOf(DOGLEG);
  await app.startWalk(outingOn(DOGLEG));
  await deliverEach(fixes.slice(0, 10));
  await app.finishWalk();
  const guestRows = rowsIn('trackEntries');
  useSession.setState({ session: { user: { id: 'ada' } } });
  await app.startWalk(outingOn(DOGLEG, { userId: 'ada' }));
  await deliverEach(fixes.slice(10, 20));
  await app.finishWalk();
  await app.startWalk(outingOn(DOGLEG, { userId: 'ada' }));
  await deliverEach(fixes.slice(20, 30));

  const erasure = require('../../session/ownData').eraseOwnData('ada');
  await deliverEach(fixes.slice(30, 31));
  await erasure;
  await jest.advanceTimersByTimeAsync(0);
  expect([app.screen(), phone.taskOptions, rowsIn('trackEntries')]).toEqual([null, null, guestRows]);
});

test('what is written for a fix, and read for a resume, does not grow with the walk', async () => {
  const long = routeThrough([
    [0, 0],
    [0, 9000],
  ]);
  const fixes = walkOf(long).slice(0, 7200);
  await app.startWalk(outingOn(long));
  let bytes = 0;
  const prepare = phoneDb().prepare.bind(phoneDb());
  const sizeOf = (value) => (bytes += JSON.stringify(value ?? '').length) && value;
  phoneDb().prepare = (sql) => ({
    run: (params) => prepare(sql).run(sizeOf(params)),
    all: (params) => sizeOf(prepare(sql).all(params)),
    get: (params) => sizeOf(prepare(sql).get(params)),
  });
  const bytesOf = async (work) => ((bytes = 0), await work(), bytes);

  await deliverEach(fixes.slice(0, 600));
  const early = await bytesOf(() => deliverEach(fixes.slice(600, 1200)));
  await deliver(fixes.slice(1200, -600));
  const late = await bytesOf(() => deliverEach(fixes.slice(-600)));
  expect(late / early).toBeLessThan(1.2);
  expect(await bytesOf(killAndReopen)).toBeLessThan(30_000);
});
