import { DOGLEG, phone, resetPhone } from '../../../lib/walk/__tests__/phone';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { renderInApp } from '../../../__tests__/renderInApp';
import { storeTrace } from '../../../lib/downloads/store';
import { discardWalk } from '../../../lib/walk/controller';
import { useWalk } from '../../../lib/walk/store';
import { Prestart } from '../Prestart';

jest.mock('expo-router', () => ({ router: { replace: jest.fn() } }));
jest.mock('../../downloads/DownloadControl', () => ({ DownloadControl: () => null }));
jest.mock('../../../lib/downloads/store', () => ({
  useDownload: () => null,
  packOf: () => null,
  storeTrace: jest.fn(),
}));

const ROUTE = { ...DOGLEG, status: 'published', distanceM: 900, durationMin: 11, gainM: 0, hazards: [] };
const UNASKED = { status: 'undetermined', granted: false };
const DENIED = { status: 'denied', granted: false };
const go = () => screen.getByRole('button', { name: 'Go' });

beforeEach(() => {
  resetPhone();
  jest.clearAllMocks();
  storeTrace.mockResolvedValue(undefined);
  AppState.addEventListener.mockReturnValue({ remove() {} });
});
afterEach(() => act(discardWalk));

async function tapGo() {
  fireEvent.press(go());
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/guidance'));
  return useWalk.getState().walk;
}

test.each([
  ['Location is not allowed', { foreground: DENIED }],
  ['Location is switched off', { switchedOn: false }],
  ['Location is only approximate', { foreground: { status: 'granted', ios: { accuracy: 'reduced' } } }],
  ['Location is only approximate', { foreground: { status: 'granted', android: { accuracy: 'coarse' } } }],
])('"%s" disables Go until the settings are changed', async (reason, settings) => {
  Object.assign(phone, settings);
  renderInApp(<Prestart route={ROUTE} />);
  expect(await screen.findByText(reason)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(go()).toBeDisabled();

  Object.assign(phone, { foreground: { status: 'granted' }, switchedOn: true });
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(go()).toBeEnabled();
});

test('Go asks for both permissions, stores the trace and guides in the background', async () => {
  Object.assign(phone, { foreground: UNASKED, background: UNASKED });
  renderInApp(<Prestart route={ROUTE} />);
  await screen.findByText(/uses your position in the background/);
  expect((await tapGo()).feed).toBe('background');
  expect(storeTrace).toHaveBeenCalledWith(ROUTE);
});

test('refusing the prompt starts nothing, and says why', async () => {
  Object.assign(phone, { foreground: UNASKED, answers: { foreground: DENIED } });
  renderInApp(<Prestart route={ROUTE} />);
  fireEvent.press(go());
  expect(await screen.findByText('Location is not allowed')).toBeVisible();
  expect([useWalk.getState().walk, router.replace.mock.calls]).toEqual([null, []]);
});

test('with background location denied and a full disk, it warns and still starts', async () => {
  phone.background = DENIED;
  storeTrace.mockRejectedValue(new Error('database or disk is full'));
  renderInApp(<Prestart route={ROUTE} />);
  expect(await screen.findByText('Keep Sentier on screen')).toBeVisible();
  expect((await tapGo()).feed).toBe('screen');
});

test('a hazard is warned of, and Go stays one tap', async () => {
  renderInApp(<Prestart route={{ ...ROUTE, hazards: ['via_ferrata'] }} />);
  expect((await screen.findAllByText(/via ferrata/i))[0]).toBeVisible();
  expect((await tapGo()).feed).toBe('background');
});

test('a withdrawn route is warned about, and an open walk is never replaced', async () => {
  renderInApp(<Prestart route={{ ...ROUTE, status: 'hidden' }} />);
  expect(await screen.findByText('This route has been withdrawn')).toBeVisible();
  await tapGo();
  expect(await screen.findByRole('button', { name: 'Back to my outing' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Go' })).toBeNull();
});
