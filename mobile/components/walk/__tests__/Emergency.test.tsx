import { phone, readingOf, resetPhone } from '../../../lib/walk/__tests__/phone';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { renderInApp } from '../../../__tests__/renderInApp';
import EmergencyScreen from '../../../app/emergency';

jest.mock('expo-router', () => ({ router: {} }));

const HUT = { lat: 44.92111, lng: 6.38222, accuracyM: 7.2, ele: 2542.4 };
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const give = (fix) => act(async () => phone.watchers.forEach((watcher) => watcher(readingOf(fix))));
const lastOpened = () => decodeURIComponent(Linking.openURL.mock.lastCall[0]);

beforeEach(() => {
  resetPhone();
  AppState.addEventListener.mockReturnValue({ remove() {} });
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
});

test('an old fix is shown and sent as old, until a new one comes', async () => {
  phone.lastKnown = readingOf({ ...HUT, timeMs: Date.now() - 3 * 3600_000 });
  renderInApp(<EmergencyScreen />);
  expect(await screen.findByText('Old position, taken 3 hours ago')).toBeVisible();
  press('Send my position by text');
  expect(lastOpened()).toMatch(/^sms:&body=My last known position, OLD, .*: 44.92111, 6.38222\./);

  await give({ ...HUT, lat: 44.93, timeMs: Date.now() });
  expect(screen.queryByText(/Old position/)).toBeNull();
  press('Send my position by text');
  expect(lastOpened()).toMatch(/My position .*: 44.93000, 6.38222\. Within 8 m\. GPS altitude 2542 m\.$/);

  await act(() => jest.advanceTimersByTimeAsync(62_000));
  expect(screen.getByText('Old position, taken 1 minute ago')).toBeVisible();
});

test("a mast's guess does not replace a good fix of the last minute", async () => {
  renderInApp(<EmergencyScreen />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  await give({ ...HUT, timeMs: Date.now() });
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await give({ lat: 44.9, lng: 6.4, accuracyM: 1800, timeMs: Date.now() });
  expect(screen.getByText(/44\.92111° N/)).toBeVisible();
});

test('with location refused, it says so and still calls', async () => {
  phone.foreground = { status: 'denied' };
  renderInApp(<EmergencyScreen />);
  expect(await screen.findByText(/You can still call/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send my position by text' })).toBeDisabled();
  press('Call 112');
  expect(lastOpened()).toBe('tel:112');
});
