import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { canOpenURL, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { renderInApp } from '../../../__tests__/renderInApp';
import appConfig from '../../../app.config';
import { IOS_APPS } from '../../../lib/detail/navigationApps';
import { removeValues } from '../../../lib/storage/keyValueStore';
import { GoToStart } from '../GoToStart';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));

const install = (...schemes) =>
  canOpenURL.mockImplementation(async (url) => schemes.includes(url.replace('://', '')));
let nowMs = 0;
async function tap(name) {
  const button = await screen.findByRole('button', { name });
  jest.spyOn(performance, 'now').mockReturnValue((nowMs += 1000));
  await act(async () => void fireEvent.press(button));
}
async function expectOpened(url) {
  await waitFor(() => expect(openURL).toHaveBeenLastCalledWith(url));
  openURL.mockClear();
}

function open(system, start = { lat: 45.9237, lng: 6.8694 }) {
  jest.replaceProperty(Platform, 'OS', system);
  renderInApp(<GoToStart start={start} />);
}

beforeEach(async () => {
  openURL.mockReset().mockResolvedValue(true);
  await removeValues('');
});

test('acceptance 11: Android chooses the app itself', async () => {
  open('android', { lat: -21.1, lng: 0.0000004 });
  await tap('Go to start');
  await expectOpened('geo:-21.100000,0.000000?q=-21.100000,0.000000');
});

test('a double tap opens the navigation app once', async () => {
  open('android');
  await tap('Go to start');
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Go to start' })));
  expect(openURL).toHaveBeenCalledTimes(1);
});

test('acceptance 11: iOS asks once, among the apps that are installed', async () => {
  install('maps', 'waze');
  open('ios');
  await tap('Go to start');
  await screen.findByRole('button', { name: 'Apple Maps' });
  expect(screen.queryByText('Google Maps')).toBeNull();
  await tap('Waze');
  await expectOpened('waze://?ll=45.923700,6.869400&navigate=yes');

  await tap('Go to start');
  await expectOpened('waze://?ll=45.923700,6.869400&navigate=yes');

  await tap('Use another navigation app');
  await tap('Apple Maps');
  await expectOpened('maps://?daddr=45.923700,6.869400');

  install('waze', 'comgooglemaps');
  await tap('Go to start');
  await tap('Google Maps');
  await expectOpened('comgooglemaps://?daddr=45.923700,6.869400');
});

test('iOS does not ask where there is one app', async () => {
  install('maps');
  open('ios');
  await tap('Go to start');
  await expectOpened('maps://?daddr=45.923700,6.869400');
});

test('with no map app the browser opens, and with no browser the coordinates are shown', async () => {
  openURL.mockRejectedValue(new Error('No activity found'));
  open('android');
  await tap('Go to start');
  await screen.findByText(/The start is at 45.923700,6.869400/);
  await expectOpened('https://www.openstreetmap.org/directions?to=45.923700,6.869400');
});

test('iOS is allowed to look for every app that is offered', () => {
  expect(appConfig.ios.infoPlist.LSApplicationQueriesSchemes).toEqual(IOS_APPS.map(({ scheme }) => scheme));
});
