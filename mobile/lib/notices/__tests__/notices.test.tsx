import { randomUUID } from 'node:crypto';
import { acknowledgeNotice, listNotices } from '@sentier/core/api/notices';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, usePathname } from 'expo-router';
import { AppState } from 'react-native';
import { installFakeApi } from '../../../__tests__/fakeApi';
import { renderInApp } from '../../../__tests__/renderInApp';
import { setOnline } from '../../api/online';
import { setSession } from '../../session/store';
import { collectNotice } from '../collect';
import { localChannel } from '../pushChannel';
import { useNotices } from '../useNotices';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() }, usePathname: jest.fn() }));
jest.mock('../../files/fileStore', () => ({}));

const REJECTED = {
  id: 'n1',
  kind: 'route_rejected',
  routeId: 'r1',
  routeTitle: 'Ridge',
  reason: 'Too steep',
};
const APPROVED = { id: 'n2', kind: 'route_approved', routeId: 'r2', routeTitle: 'Lake', reason: null };

let server, userId, waiting;
beforeEach(async () => {
  AppState.currentState = 'active';
  usePathname.mockReturnValue('/');
  setOnline(true);
  userId = randomUUID();
  waiting = [REJECTED, APPROVED];
  server = installFakeApi();
  server.serve(listNotices, () => ({ items: waiting }));
  server.serve(
    acknowledgeNotice,
    ({ params }) => void (waiting = waiting.filter(({ id }) => id !== params.id)),
  );
  await setSession(server.sessionOf(userId));
});

function Notices() {
  useNotices();
  return null;
}

test('notices show one at a time, the next stays on the server meanwhile, and a tap opens the route', async () => {
  renderInApp(<Notices />);
  const first = await screen.findByText('“Ridge” was rejected: Too steep');
  await waitFor(() => expect(waiting).toEqual([APPROVED]));
  fireEvent.press(first);
  expect(router.navigate).toHaveBeenLastCalledWith('/my-routes/r1');
  fireEvent.press(await screen.findByText('“Lake” is now published.'));
  expect(router.navigate).toHaveBeenLastCalledWith('/route/r2');
  await waitFor(() => expect(waiting).toEqual([]));
});

test('a notice leaves the screen at sign-out', async () => {
  renderInApp(<Notices />);
  await screen.findByText(/Ridge/);
  await act(() => setSession(null));
  expect(screen.queryByText(/Ridge/)).toBeNull();
});

test('a notice waits until guidance has ended', async () => {
  usePathname.mockReturnValue('/guidance');
  renderInApp(<Notices />);
  await act(() => new Promise(setImmediate));
  expect(server.callsTo(listNotices)).toEqual([]);
  usePathname.mockReturnValue('/');
  renderInApp(<Notices />);
  await screen.findByText(/Ridge/);
});

test('each notice is delivered once, whatever becomes of the acknowledgements', async () => {
  const delivered = [];
  const unsubscribe = localChannel.onMessage((notice) => delivered.push(notice));
  await collectNotice(userId, () => false);
  expect(waiting).toHaveLength(2);
  server.failNext(acknowledgeNotice, 'timeout', 503, 'lost', 'timeout');
  for (let i = 0; i < 6; i++) await collectNotice(userId, () => true).catch(() => undefined);
  unsubscribe();
  expect(delivered).toEqual([REJECTED, APPROVED]);
  expect(waiting).toEqual([]);
});
