import { deliverEach, DOGLEG, launch, outingOn, phone, resetPhone } from './phone';
import { simulateWalk, START_MS } from '../../../../core/src/guidance/__tests__/walker';

jest.mock('expo-router', () => ({ router: {} }));

const fixes = simulateWalk(DOGLEG.geometry, { startMs: START_MS + 1000 });

let app;
async function become(id) {
  require('../../session/store').useSession.setState({ session: id && { user: { id } } });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  resetPhone();
  app = launch();
  await become('ada');
  await app.startWalk(outingOn(null, { userId: 'ada' }));
  await deliverEach(fixes.slice(0, 200));
});

async function signOutAnswering(...answers) {
  const isEnded = require('../stopPrompt').endOutingBeforeSignOut();
  for (const answer of answers) {
    await jest.advanceTimersByTimeAsync(0);
    require('../../prompts/ask').useQuestion.getState().reply(answer);
  }
  return isEnded;
}

test('sign-out waits for the outing to be finished, and the recording keeps its line', async () => {
  expect([await signOutAnswering(null), app.screen().feed]).toEqual([false, 'background']);
  expect([await signOutAnswering('finish'), app.screen(), phone.taskOptions]).toEqual([true, null, null]);
  const [{ id }] = await app.listActivities('ada');
  expect((await require('../journal').readBreadcrumbs(id)).length).toBeGreaterThan(30);
  expect(await signOutAnswering()).toBe(true);
});

test('sign-out can discard it, after a second question', async () => {
  expect([await signOutAnswering('discard', 'discard'), app.screen()]).toEqual([true, null]);
  expect(await app.listActivities('ada')).toEqual([]);
});

test('a session that expires on the trail ends nothing, until another account signs in', async () => {
  await become(null);
  await deliverEach(fixes.slice(200, 300));
  const { distanceM } = app.screen().view.totals;
  await become('bob');
  expect([app.screen(), phone.taskOptions, await app.listActivities('bob')]).toEqual([null, null, []]);
  expect(await app.listActivities('ada')).toMatchObject([{ distanceM }]);
});

test("a guest does not see an account's interrupted outing, and starting their own saves it", async () => {
  app = launch();
  await app.restoreWalk();
  expect(app.screen()).toBeNull();
  await app.startWalk(outingOn(DOGLEG));
  expect(app.screen().plan).toMatchObject({ userId: null, route: DOGLEG });
  expect(await app.listActivities('ada')).toHaveLength(1);
});

test('after a kill, it is still offered to the walker whose session expired', async () => {
  app = launch();
  await app.restoreWalk();
  await require('../../session/endedSessions').setEndedAccount({ id: 'ada' });
  expect(app.screen().plan.userId).toBe('ada');
});

test('its owner finds it again after signing in', async () => {
  app = launch();
  await app.restoreWalk();
  await become('ada');
  expect(app.screen()).toMatchObject({ feed: null, plan: { userId: 'ada' } });
});
