import { deliverEach, DOGLEG, launch, outingOn, phone, phoneDb, resetPhone } from './phone';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { simulateWalk, START_MS } from '../../../../core/src/guidance/__tests__/walker';

const RELEASES = path.join(__dirname, '../../storage/__tests__/releases');
const fixes = simulateWalk(DOGLEG.geometry, { startMs: START_MS + 1000, noiseM: 2 });

let app;
beforeEach(() => {
  resetPhone();
  app = launch();
});

test.each(readdirSync(RELEASES))('the walk left open in %s goes on to its finish', async (name) => {
  const dump = readFileSync(path.join(RELEASES, name), 'utf8');
  globalThis.phoneDatabases['sentier.db'] = new Sqlite(':memory:').exec(dump);
  const id = phoneDb().prepare('select userId from openWalks').pluck().get();
  require('../../session/store').useSession.setState({ session: { user: { id } } });
  await app.restoreWalk();
  const { plan, course, view, elapsedSec } = app.screen();
  expect(view).toMatchObject({ paused: true, next: { maneuver: 'right' } });
  expect(Math.abs(view.alongM - 300)).toBeLessThan(6);
  expect(Math.abs(view.totals.distanceM - 300)).toBeLessThan(10);

  jest.setSystemTime(plan.startedAtMs + (elapsedSec + 600) * 1000);
  await app.resumeInterruptedWalk();
  app.pressPause('resume');
  const ahead = simulateWalk(plan.route.geometry).filter(({ walkedM }) => walkedM >= view.alongM);
  const shiftMs = Date.now() + 1000 - ahead[0].timeMs;
  await deliverEach(ahead.map((fix) => ({ ...fix, timeMs: fix.timeMs + shiftMs })));
  expect([phone.heard[0], phone.heard.at(-1)]).toEqual(['right_100', 'arrived']);
  const { distanceM } = await app.finishWalk();
  expect(Math.abs(distanceM / course.lengthM - 1)).toBeLessThan(0.03);
});

async function walkHalfwayThen(damage) {
  await app.startWalk(outingOn(DOGLEG));
  await deliverEach(fixes.slice(0, 400));
  const before = app.screen();
  phoneDb().exec(damage);
  app = launch();
  await app.restoreWalk();
  return before;
}

const withCheckpoint = (value) => `update walkCheckpoints set checkpoint = ${value}`;

test.each([
  ['cut short', withCheckpoint('substr(checkpoint, 1, 99)')],
  ['missing', 'delete from walkCheckpoints'],
  ['short of a field', withCheckpoint("json_remove(checkpoint, '$.state.odometer')")],
  ['with no state', withCheckpoint("json_set(checkpoint, '$.state', null)")],
  ["another release's", withCheckpoint("json_set(checkpoint, '$.version', '0', '$.state.elapsed.ms', 9e6)")],
])('a checkpoint that is %s is rebuilt from the track', async (_fault, damage) => {
  const { view, elapsedSec } = await walkHalfwayThen(damage);
  expect(app.screen()).toMatchObject({ view, elapsedSec });
  await app.resumeInterruptedWalk();
  await deliverEach(fixes.slice(400));
  expect(phone.heard.slice(-4)).toEqual(['left_100', 'left_20', 'arrive_100', 'arrived']);
  expect(Math.abs((await app.finishWalk()).distanceM - 900)).toBeLessThan(27);
});

test('a walk whose plan is unreadable keeps its track, and does not block the next walk', async () => {
  const { view } = await walkHalfwayThen("update openWalks set plan = '{'");
  expect(Math.abs((await app.finishWalk()).distanceM / view.totals.distanceM - 1)).toBeLessThan(0.03);
  await app.startWalk(outingOn(DOGLEG));
  expect(app.screen().plan.route).toBe(DOGLEG);
});
