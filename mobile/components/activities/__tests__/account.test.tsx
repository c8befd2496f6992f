// What the app says of activities and points, as the network, the session and the people change.
import * as endpoints from '@sentier/core/api/activities';
import { getLedger } from '@sentier/core/api/loyalty';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeRefusal, installFakeApi } from '../../../__tests__/fakeApi';
import { renderInApp } from '../../../__tests__/renderInApp';
import History from '../../../app/history';
import Summary from '../../../app/summary/[id]';
import { offerGuestActivities } from '../../../lib/activities/guestActivities';
import { countPendingPoints } from '../../../lib/activities/pendingPoints';
import { useActivityUploads } from '../../../lib/activities/upload';
import { storeUploadResult } from '../../../lib/activities/uploadResults';
import { outbox } from '../../../lib/outbox/outbox';
import { setEndedAccount } from '../../../lib/session/endedSessions';
import { setSession } from '../../../lib/session/store';
import { withDb } from '../../../lib/storage/database';
import { saveActivity } from '../../../lib/walk/activities';
import { ProfileStats } from '../ProfileStats';

let mockId;
jest.mock('expo-router', () => ({
  router: { navigate: jest.fn(), back: jest.fn(), canGoBack: () => true },
  useLocalSearchParams: () => ({ id: mockId }),
  useFocusEffect: () => undefined,
}));
jest.mock('../../../lib/walk/journal', () => ({ readEntries: async () => [{ type: 'pause', timeMs: 1 }] }));

const HOUR_MS = 3_600_000;
const MORNING_MS = new Date(Date.now() - 24 * HOUR_MS).setUTCHours(6, 0, 0, 0);
const CREDITED = { pointsStatus: 'credited', points: 100, pointsReason: null };
let api, user, onServer, earnings;
let serial = 0;

const walkAt = (id, hour, more = {}) => ({
  ...{ id, routeId: null, title: `Walk ${id}`, activity: 'hike', leftOut: [] },
  ...{ movingSec: 3600, distanceM: 4000, gainM: 0 },
  startedAt: new Date(MORNING_MS + hour * HOUR_MS).toISOString(),
  endedAt: new Date(MORNING_MS + (hour + 1) * HOUR_MS).toISOString(),
  ...more,
});
const save = (id, hour, more = {}) =>
  saveActivity({ ...walkAt(id, hour), userId: user.id, elapsedSec: 3600, outline: '', ...more });
const goOffline = () => (api.fault = () => 'timeout');
function Uploads() {
  useActivityUploads();
  return null;
}
function showSummary(id) {
  mockId = id;
  renderInApp(<Summary />);
}
async function signIn(id) {
  const session = api.sessionOf(id, { loyaltyMemberId: 'card' });
  await act(() => setSession(session));
  return session.user;
}

beforeEach(async () => {
  [api, onServer, earnings] = [installFakeApi(), new Map(), []];
  const sum = (field) => [...onServer.values()].reduce((total, activity) => total + activity[field], 0);
  api.serve(endpoints.getStats, () => ({
    activityCount: onServer.size,
    ...Object.fromEntries(['movingSec', 'distanceM', 'gainM', 'points'].map((field) => [field, sum(field)])),
  }));
  api.serve(getLedger, () => ({ links: [{ memberId: 'card', linkedAt: 0, unlinkedAt: null }], earnings }));
  api.serve(endpoints.listActivities, () => ({ items: [...onServer.values()], nextCursor: null }));
  api.serve(
    endpoints.getActivity,
    ({ params }) => onServer.get(params.id) ?? Promise.reject(new FakeRefusal(404, 'not_found')),
  );
  api.serve(endpoints.putActivity, ({ params: { id } }) => onServer.set(id, walkAt(id, 0, CREDITED)).get(id));
  api.serve(endpoints.deleteActivity, ({ params }) => void onServer.delete(params.id));
  await withDb((db) => db.runAsync('delete from activities'));
  await setEndedAccount(null);
  user = await signIn(`walker-${++serial}`);
});
afterEach(() => outbox.sendFor(null));

test('a walk whose answer was lost counts once', async () => {
  await save('lost', 0);
  onServer.set('lost', walkAt('lost', 0, CREDITED));
  renderInApp(<ProfileStats />);
  await screen.findByLabelText('Points earned: 100');
  expect(screen.getByLabelText('Activities: 1')).toBeTruthy();
});

test('offline, a walk that was seen credited stays credited, and the totals stay', async () => {
  await save('a', 0);
  await storeUploadResult('a', { award: { ...CREDITED, pointsStatus: 'pending' } });
  onServer.set('a', walkAt('a', 0, CREDITED)).set('b', walkAt('b', 2, CREDITED));
  renderInApp(<ProfileStats />);
  await screen.findByLabelText('Activities: 2');
  goOffline();
  renderInApp(<History />);
  await screen.findByText('100 points · Credited');
  await save('c', 4);
  renderInApp(<ProfileStats />);
  await screen.findByLabelText('Activities: 3');
});

test('no more points are promised than the day’s cap leaves, counting other phones and the queue', async () => {
  earnings = [{ memberId: 'card', startedAt: MORNING_MS - HOUR_MS, endedAt: MORNING_MS, points: 870 }];
  renderInApp(<ProfileStats />);
  await screen.findByText(/Your stats start/);
  goOffline();
  for (const hour of [1, 3, 5]) await save(`at-${hour}`, hour);
  renderInApp(<History />);
  await screen.findByText('30 points · Waiting to sync');
  expect(screen.getAllByText(/limit of 1,000 points a day/)).toHaveLength(2);
  expect(await countPendingPoints(user.id)).toBe(130);
});

test('once a session has ended, a walk’s points wait for a sign-in', async () => {
  await save('a', 0);
  await setSession(null);
  await setEndedAccount(user);
  showSummary('a');
  await screen.findByText('100 points');
  expect(screen.getByText('Waiting for you to sign in')).toBeTruthy();
});

test('another account’s activity is missing, even by its address', async () => {
  await save('theirs', 0);
  await signIn('someone-else');
  showSummary('theirs');
  await screen.findByText('This outing was not found');
  await act(() => setSession(null));
  showSummary('theirs');
  await screen.findByText('This outing was not found');
});

test('a guest’s walks count only for the account that takes them, and each account is asked once', async () => {
  await save('guest', 0, { userId: null });
  renderInApp(
    <>
      <ProfileStats />
      <Uploads />
    </>,
  );
  await screen.findByText(/Your stats start/);
  void offerGuestActivities(user.id);
  fireEvent.press(await screen.findByText('Not mine'));
  await waitFor(() => expect(screen.queryByText('Not mine')).toBeNull());
  await offerGuestActivities(user.id);
  expect(screen.getByText(/Your stats start/)).toBeTruthy();

  const owner = await signIn('owner');
  await outbox.sendFor(owner.id);
  void offerGuestActivities(owner.id);
  fireEvent.press(await screen.findByText('Add to my account'));
  await screen.findByLabelText('Points earned: 100');
  expect(api.callsTo(endpoints.putActivity).map(({ userId }) => userId)).toEqual(['owner']);
});

test('an activity from another phone gives its time, its reason and what was left out', async () => {
  const leftOut = [{ reason: 'lift', sec: 480, distanceM: 2500 }];
  onServer.set(
    'far',
    walkAt('far', 0, { pointsStatus: 'none', points: 0, pointsReason: 'overlap', leftOut }),
  );
  renderInApp(<History />);
  await screen.findByText(/Another activity at the same time/);
  expect(screen.getByText(/\d{4}, \d\d:\d\d$/)).toBeTruthy();
  showSummary('far');
  await screen.findByText(/^2\.5\skm in 8\smin, as steep/);
});

test('a deletion warns of pending points, holds offline, and reaches the server once', async () => {
  await save('a', 0);
  onServer.set('a', walkAt('a', 0, { ...CREDITED, pointsStatus: 'pending' }));
  showSummary('a');
  await screen.findByText('Being credited');
  goOffline();
  fireEvent.press(screen.getByLabelText('Delete this activity'));
  await screen.findByText(/you lose the 100 points/);
  const confirm = screen.getByLabelText('Delete');
  fireEvent.press(confirm);
  fireEvent.press(confirm);
  await screen.findByText('Activity deleted');
  renderInApp(<ProfileStats />);
  await screen.findByText(/Your stats start/);

  api.fault = () => undefined;
  await act(() => outbox.sendFor(user.id));
  await waitFor(() => expect(outbox.writes.getState()).toEqual([]));
  expect([onServer.size, api.callsTo(endpoints.deleteActivity).length]).toEqual([0, 1]);
});

test('an activity that the server no longer has stays on the phone, and says so', async () => {
  await save('gone', 0);
  await storeUploadResult('gone', { award: CREDITED });
  showSummary('gone');
  await screen.findByText(/no longer in your account/);
});
