import { deleteAccount, getAccount, getDeletion, refreshSession, signOut } from '@sentier/core/api/accounts';
import { addFavorite } from '@sentier/core/api/favorites';
import { listReviews } from '@sentier/core/api/reviews';
import { getItemAsync } from 'expo-secure-store';
import { z } from 'zod';
import { FakeRefusal, fakeRoute, installFakeApi } from '../../../__tests__/fakeApi';
import { callApi } from '../callApi';
import { queryClient } from '../../api/queryClient';
import { setFavorite } from '../../favorites/changes';
import { confirmChange, readStoredFavorites } from '../../favorites/storedFavorites';
import { fileStore } from '../../files/fileStore';
import { outbox } from '../../outbox/outbox';
import { phoneStore } from '../../outbox/phoneStore';
import { showToast, useToasts } from '../../prompts/toast';
import { storePhoto } from '../../photos/attachments';
import { removeValues, storeValue, readValue } from '../../storage/keyValueStore';
import { closeAccount, completeSignOut } from '../actions';
import { eraseDeletedAccounts } from '../deletedAccounts';
import { useEndedAccount } from '../endedSessions';
import { ownFolder, ownKey } from '../ownData';
import { restoreSession } from '../restore';
import { currentUser, setSession, useSession } from '../store';

jest.mock('../../files/fileStore', () => jest.requireActual('../../../__tests__/fileStoreStandIn'));

let server;
beforeEach(async () => {
  server = installFakeApi();
  await setSession(server.sessionOf('lea'));
});
afterEach(() => queryClient.clear());

const readReviews = () => callApi(listReviews, { params: { id: 'r' }, query: {} });
const whoAmI = async () => (await callApi(getAccount, {})).id;
async function restart() {
  useSession.setState({ session: null });
  await restoreSession();
}

describe('an expired token', () => {
  beforeEach(() => server.expireAccessTokens());

  test('causes one refresh, however many calls meet it, and the new one outlives a restart', async () => {
    let delayMs = 0;
    server.fault = ({ endpoint }) =>
      new Promise((done) => setTimeout(done, endpoint === getAccount ? (delayMs += 2) : 5));
    expect(await Promise.all(Array.from({ length: 10 }, whoAmI))).toEqual(Array(10).fill('lea'));
    await restart();
    expect(await whoAmI()).toBe('lea');
    expect(server.callsTo(refreshSession)).toHaveLength(1);
  });

  test.each([
    ['timeout', 'timeout'],
    ['lost answer', 'lost'],
    ['503', 503],
    ['429', 429],
    ["401 that is a proxy's", new FakeRefusal(401, 'proxy')],
  ])('signs nobody out when its refresh meets a %s', async (_, fault) => {
    server.failNext(refreshSession, fault);
    await expect(whoAmI()).rejects.toThrow();
    await restart();
    expect(await whoAmI()).toBe('lea');
  });

  test('does not keep a member from what guests can read while refreshes fail', async () => {
    server.failNext(refreshSession, 503);
    expect((await readReviews()).items).toEqual([]);
    expect(currentUser().id).toBe('lea');
  });

  test('never lets a call go on as whoever signed in meanwhile', async () => {
    server.fault = ({ endpoint }) =>
      endpoint === refreshSession ? setSession(server.sessionOf('tom')) : undefined;
    await expect(callApi(addFavorite, { params: { id: 'r' } })).rejects.toMatchObject({ status: 401 });
    expect([currentUser().id, server.favoritesOf('tom').size]).toEqual(['tom', 0]);
  });
});

test('an ended session returns to guest mode, where only reads reach the server', async () => {
  server.endSessions();
  const [member, guest] = await Promise.allSettled([whoAmI(), readReviews()]);
  expect([member.reason.status, guest.value.items, currentUser()]).toEqual([401, [], null]);
  expect(server.callsTo(refreshSession)).toHaveLength(1);
  await expect(callApi(addFavorite, { params: { id: 'r' } })).rejects.toMatchObject({ status: 401 });
  expect(server.callsTo(addFavorite)).toEqual([]);
});

test('a 401 that follows a refresh returns to guest mode, with no second refresh', async () => {
  server.failNext(getAccount, 401, 401);
  await expect(whoAmI()).rejects.toMatchObject({ status: 401 });
  expect([currentUser(), server.callsTo(refreshSession).length]).toEqual([null, 1]);
});

test('a call for one user is not made while another is signed in', async () => {
  await expect(callApi(getAccount, {}, { asUser: 'tom' })).rejects.toMatchObject({ status: 401 });
  expect([server.calls, currentUser().id]).toEqual([[], 'lea']);
});

test('signing out works offline, and drops the tokens and what was cached', async () => {
  queryClient.setQueryData(['history'], ['a walk']);
  expect(await getItemAsync('sentier.tokens')).toContain('refreshToken');
  server.failNext(signOut, 'timeout');
  await completeSignOut();
  await restart();
  expect([
    currentUser(),
    await getItemAsync('sentier.tokens'),
    queryClient.getQueryData(['history']),
  ]).toEqual([null, null, undefined]);
});

test('what was about to be said to one user is not said to the next', async () => {
  showToast({ text: 'Your route “Secret spot” was rejected' });
  await completeSignOut();
  expect([useToasts.getState().waiting, useEndedAccount.getState()]).toEqual([[], null]);
});

test('tokens left in the keychain by an earlier install sign nobody in', async () => {
  await removeValues('');
  await restart();
  expect(currentUser()).toBeNull();
});

describe('deleting the account', () => {
  async function holdings(userId) {
    return [
      (await readStoredFavorites(userId)).length,
      (await phoneStore.all()).filter((write) => write.userId === userId).length,
      (await fileStore.list(ownFolder(userId))).length,
      (await readValue(ownKey(userId, 'stats'), z.number())) ?? 0,
    ].map(Boolean);
  }
  beforeEach(async () => {
    for (const userId of ['lea', 'tom']) {
      await confirmChange(userId, { route: fakeRoute('a'), favorite: true });
      await setFavorite(userId, fakeRoute('b'), true);
      await storePhoto('file:///picked.jpg', userId, 'review');
      await storeValue(ownKey(userId, 'stats'), 1);
    }
  });
  const ALL = [true, true, true, true];
  const NONE = [false, false, false, false];

  test("erases the phone's copies of that user alone", async () => {
    await closeAccount();
    expect([currentUser(), await holdings('lea'), await holdings('tom')]).toEqual([null, NONE, ALL]);
  });

  test('erases nothing while the server has not done it', async () => {
    server.failNext(deleteAccount, 'timeout');
    await expect(closeAccount()).rejects.toThrow();
    expect([currentUser().id, await holdings('lea')]).toEqual(['lea', ALL]);
  });

  test('on another device reaches a phone that has lost its session, and only once it is on record', async () => {
    const deleted = new Set();
    server.serve(getDeletion, ({ params }) => ({ isDeleted: deleted.has(params.id) }));
    server.endSessions();
    await readReviews();
    await restart();
    await eraseDeletedAccounts();
    expect([useEndedAccount.getState().id, await holdings('lea')]).toEqual(['lea', ALL]);

    deleted.add('lea');
    await eraseDeletedAccounts();
    expect([useEndedAccount.getState(), await holdings('lea'), await holdings('tom')]).toEqual([
      null,
      NONE,
      ALL,
    ]);
    deleted.add('tom');
    await eraseDeletedAccounts();
    expect([await holdings('tom'), outbox.writes.getState()]).toEqual([NONE, []]);
  });

  test('is finished by the next call when its answer was lost', async () => {
    server.failNext(deleteAccount, 'lost');
    await expect(closeAccount()).rejects.toThrow();
    await readReviews();
    expect([currentUser(), await holdings('lea')]).toEqual([null, NONE]);
  });
});
