// Mounts every screen on React Native's own components, which the browser tests never run, as iOS and as Android.
import { deliver, DOGLEG, phone } from '../lib/walk/__tests__/phone';
import './nativeMap';
// As in the entry file, so that modules load in the order that they do on a phone.
import '../lib/walk/backgroundTask';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { format } from 'node:util';
import { AppState } from 'react-native';
import { queryClient } from '../lib/api/queryClient';
import { draftOfVersion } from '../lib/drafts/draft';
import { changeDraft, openDraft } from '../lib/drafts/store';
import { choosePlace } from '../lib/search/store';
import { setSession } from '../lib/session/store';
import { installSeededApi } from './seededApi';

/** Each file of `app/`, an address that opens it, and words that it shows a moderator once it has loaded. */
const SCREENS = [
  ['(tabs)/index', '/', 'Lake'],
  ['(tabs)/favorites', '/favorites', 'Lake'],
  ['(tabs)/profile', '/profile', '6 km'],
  ['+not-found', '/nowhere', 'Discover'],
  ['advice/[id]', '/advice/water', 'Two litres'],
  ['create/index', '/create', 'Draw'],
  ['create/[id]', '/create/lake', 'Title'],
  ['create/draw/[id]', '/create/draw/lake', 'Undo'],
  ['create/recorded', '/create/recorded?activityId=gone', 'draft'],
  ['downloads', '/downloads', 'Downloads'],
  ['emergency', '/emergency', 'Call 112'],
  ['guidance/index', '/guidance', 'No outing in progress'],
  ['history', '/history', '150'],
  ['loyalty', '/loyalty', 'M-1'],
  ['map/[id]', '/map/lake', 'OpenStreetMap'],
  ['moderation/index', '/moderation', 'Lake'],
  ['moderation/[id]', '/moderation/lake', 'Approve'],
  ['my-routes/index', '/my-routes', 'Lake'],
  ['my-routes/[id]', '/my-routes/lake', 'By the water'],
  ['password', '/password', 'Current password'],
  ['prestart/[id]', '/prestart/lake', 'With the screen off'],
  ['record', '/record', 'With the screen off'],
  ['review/[routeId]', '/review/lake', 'I walked it'],
  ['route/[id]', '/route/lake', 'By the water'],
  ['search', '/search', 'Difficulty'],
  ['sign-in', '/sign-in', 'Lake'],
  ['summary/[id]', '/summary/gone', 'Your outing'],
];

// Compiled here, where no test's time limit runs.
const app = getMockContext('./app');
app.keys().forEach(app);

const api = installSeededApi(DOGLEG);
// The system does not wait for the location task, which stays pending on Android.
const { task } = phone;
phone.task = (batch) => void task(batch);

const complaints = [];
for (const level of ['error', 'warn'])
  jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));

/** Lets calls, storage and timers run, and lays out the maps, which mount their native views only then. */
async function settle() {
  for (let round = 0; round < 6; round++) {
    await act(() => jest.advanceTimersByTimeAsync(100));
    const layout = { x: 0, y: 0, width: 360, height: 200 };
    for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout))
      await act(async () => view.props.onLayout({ nativeEvent: { layout }, persist() {} }));
  }
}

/** A phone cannot draw a string that is in no `<Text>`, where a browser can. */
const looseText = () =>
  screen.root
    .findAll(({ type }) => typeof type === 'string' && !type.includes('Text'))
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));

function expectToShow(words = '') {
  expect(complaints).toEqual([]);
  expect(looseText()).toEqual([]);
  expect(screen.queryByText('Something went wrong', { exact: false })).toBeNull();
  expect(screen.getAllByText(words, { exact: false })).not.toHaveLength(0);
}

async function open(address) {
  renderRouter('./app');
  await settle();
  act(() => router.navigate(address));
  await settle();
}

async function press(name) {
  fireEvent.press(screen.getAllByRole(/button|link/, { name }).at(-1));
  await settle();
}

async function signIn() {
  await setSession(api.sessionOf('ada', { role: 'moderator' }));
  api.favoritesOf('ada').add('lake');
  await openDraft('ada', 'lake', draftOfVersion(api.version, 'ada'));
  await changeDraft('lake');
}

beforeEach(async () => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  queryClient.clear();
  complaints.length = 0;
  await setSession(null);
  choosePlace({ name: 'Here', ...DOGLEG.geometry[0] });
});

test('every screen is listed', () => {
  const files = app.keys().map((file) => file.replace(/^\.\/|\.tsx?$/g, ''));
  expect(SCREENS.map(([file]) => file).sort()).toEqual(
    files.filter((file) => !/_layout|\+native-intent/.test(file)).sort(),
  );
});

test.each(SCREENS)('%s mounts for a moderator', async (_file, address, words) => {
  await signIn();
  await open(address);
  expectToShow(words);
});

test.each([
  ['/favorites', 'Sign in'],
  ['/profile', 'Sign in'],
  ['/sign-in', 'Password'],
  ['/search?only=place', 'Here'],
])('%s mounts for a guest', async (address, words) => {
  await open(address);
  expectToShow(words);
});

test('three taps start a walk, which is drawn, spoken and saved', async () => {
  await open('/');
  for (const name of [/Lake/, 'Start', 'Go']) await press(name);
  expect(phone.taskOptions).not.toBeNull();

  const [start, corner] = DOGLEG.geometry;
  for (let step = 0; step <= 44; step++) {
    const lat = start.lat + ((corner.lat - start.lat) * step) / 60;
    await act(() => deliver([{ lat, lng: start.lng, accuracyM: 5, timeMs: Date.now() + 3000 }]));
  }
  expectToShow('Turn right');
  expect(phone.heard.join()).toMatch(/right/);
  const drawn = screen.root.findAll(({ type }) => typeof type === 'string' && type.includes('GeoJSONSource'));
  expect(drawn.map(({ props }) => props.id)).toEqual(expect.arrayContaining(['position', 'near', 'far']));

  for (const name of ['Stop', 'Finish and save']) await press(name);
  expectToShow('Saved on this phone');
  expect(phone.taskOptions).toBeNull();
});
