import { deliverEach, DOGLEG, launch, outingOn, resetPhone } from '../../walk/__tests__/phone';
import { simulateWalk, START_MS } from '../../../../core/src/guidance/__tests__/walker';

let app, flows, store, questions;

/** Answers each question that is asked, by the value of a button. Null backs out. */
function answerWith(...answers) {
  const { useQuestion } = require('../../prompts/ask');
  useQuestion.subscribe((asked) => {
    if (!asked) return;
    questions.push(asked.question);
    asked.reply(answers.shift() ?? null);
  });
}

async function walkAs(userId) {
  await app.startWalk(outingOn(DOGLEG, { userId }));
  await deliverEach(simulateWalk(DOGLEG.geometry, { startMs: START_MS + 1000 }));
}

beforeEach(async () => {
  resetPhone();
  app = launch();
  questions = [];
  flows = require('../accountFlows');
  store = require('../../session/store');
  const server = require('../../../__tests__/fakeApi').installFakeApi();
  await store.setSession(server.sessionOf('lea', { loyaltyMemberId: 'M-1' }));
});

test('with an outing open, backing out of its question keeps the user signed in', async () => {
  await walkAs('lea');
  answerWith(null);
  await flows.offerSignOut('lea');
  expect([questions.length, store.currentUser().id, app.screen().plan.userId]).toEqual([1, 'lea', 'lea']);
});

test('signing out finishes the outing for its walker first', async () => {
  await walkAs('lea');
  answerWith('finish', 'signOut');
  await flows.offerSignOut('lea');
  expect([store.currentUser(), app.screen()]).toEqual([null, null]);
  expect(await app.listActivities('lea')).toHaveLength(1);
});

test('a deletion warns of the points that would be lost, and only then', async () => {
  answerWith(null, 'finish', null);
  await flows.confirmDeletion('lea');
  await walkAs('lea');
  expect(await flows.confirmDeletion('lea')).toBe(false);
  expect(questions[0].hint).not.toContain('points');
  expect(questions[2].hint).toMatch(/^2\d points have not reached your loyalty card/);
});

test("a sign-in offers a guest's walks, then does what the guest had asked for", async () => {
  const session = store.currentSession();
  await store.setSession(null);
  await walkAs(null);
  await app.finishWalk();
  jest.spyOn(require('expo-router').router, 'navigate').mockImplementation(() => undefined);
  const action = jest.fn();
  require('../../session/withAccount').withAccount(action);
  await store.setSession(session);
  answerWith('adopt');
  await flows.finishSignIn();
  expect([(await app.listActivities('lea')).length, action.mock.calls.length]).toEqual([1, 1]);
});
