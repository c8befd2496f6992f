// A stand-in phone under the walk's real code: location, tasks and audio as their native sources behave.
import { traceLengthM } from '@sentier/core/geo/trace';
import { offset, START_MS } from '../../../../core/src/guidance/__tests__/walker';

const freshPhone = () => ({
  foreground: { status: 'granted' },
  background: { status: 'granted', granted: true },
  switchedOn: true,
  /** What the user answers to each prompt. */
  answers: { foreground: { status: 'granted' }, background: { status: 'granted', granted: true } },
  task: null,
  taskOptions: null,
  refusesTask: false,
  watchers: new Set(),
  awake: false,
  audioMode: null,
  audioFault: null,
  heard: [],
  vibrations: [],
  compass: null,
  lastKnown: null,
  playing: new Set(),
  mostAtOnce: 0,
  ducksOthers: false,
  clipsCutOff: 0,
  endSession() {
    this.ducksOthers = false;
    this.clipsCutOff += this.playing.size;
  },
});

globalThis.phone ??= freshPhone();
export const { phone } = globalThis;

jest.mock('expo-task-manager', () => ({ defineTask: (_name, task) => (globalThis.phone.task = task) }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => (globalThis.phone.awake = true),
  deactivateKeepAwake: async () => (globalThis.phone.awake = false),
}));
jest.mock('expo-asset', () => ({
  Asset: { loadAsync: async (clips) => clips.map((clip) => ({ localUri: `file:///${clip}` })) },
}));
jest.mock('../../../assets/voice', () => {
  const names = Object.keys(jest.requireActual('../../../assets/voice').CLIP_ASSETS.en);
  return { CLIP_ASSETS: { en: Object.fromEntries(names.map((name) => [name, name])) } };
});
jest.mock('expo-location', () => {
  const { phone } = globalThis;
  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: async () => phone.foreground,
    getBackgroundPermissionsAsync: async () => phone.background,
    requestForegroundPermissionsAsync: async () => (phone.foreground = phone.answers.foreground),
    requestBackgroundPermissionsAsync: async () => (phone.background = phone.answers.background),
    hasServicesEnabledAsync: async () => phone.switchedOn,
    async watchPositionAsync(_options, watcher) {
      phone.watchers.add(watcher);
      return { remove: () => phone.watchers.delete(watcher) };
    },
    getLastKnownPositionAsync: async () => phone.lastKnown,
    async watchHeadingAsync(listener) {
      phone.compass = listener;
      return { remove: () => (phone.compass = null) };
    },
    async startLocationUpdatesAsync(_name, options) {
      if (phone.refusesTask) throw new Error('Foreground service cannot be started');
      phone.taskOptions = options;
    },
    hasStartedLocationUpdatesAsync: async () => phone.taskOptions !== null,
    stopLocationUpdatesAsync: async () => (phone.taskOptions = null),
  };
});
jest.mock('expo-audio', () => {
  const { phone } = globalThis;
  return {
    setAudioModeAsync: async (mode) => (phone.audioMode = mode),
    setIsAudioActiveAsync: async (active) => active || phone.endSession(),
    createAudioPlayer(uri, { keepAudioSessionActive } = {}) {
      let listener, timer;
      const player = {
        addListener: (_event, onStatus) => ((listener = onStatus), { remove: () => (listener = null) }),
        play() {
          if (phone.audioFault === 'throws') throw new Error('Session activation failed');
          const status = phone.audioFault === 'errs' ? { error: 'Source error' } : { didJustFinish: true };
          if (phone.audioFault !== 'hangs') timer = setTimeout(() => listener?.(status), 2500);
          if (!phone.audioFault) phone.heard.push(/^file:\/\/\/(.*)/.exec(uri)[1]);
          phone.playing.add(player);
          phone.ducksOthers = true;
          phone.mostAtOnce = Math.max(phone.mostAtOnce, phone.playing.size);
        },
        pause() {
          clearTimeout(timer);
          phone.playing.delete(player);
          // As on iOS, where the next clip takes more than 100 ms to load.
          if (!keepAudioSessionActive) setTimeout(() => phone.endSession(), 100);
        },
        remove() {},
        release() {},
      };
      return player;
    },
  };
});

/** A new phone, with nothing stored and the clock at the start of the test walks. */
export function resetPhone() {
  jest.useFakeTimers({ now: START_MS });
  Object.assign(phone, freshPhone());
  globalThis.phoneDatabases = {};
}

export const phoneDb = () => globalThis.phoneDatabases['sentier.db'];

export function stopTimers() {
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
}

/** Starts a process, as after a kill: storage and the system's task registration are all that is left. */
export function launch() {
  stopTimers();
  jest.resetModules();
  phone.watchers.clear();
  phone.playing.clear();
  const { AppState, Vibration } = require('react-native');
  Vibration.vibrate = (pattern) => phone.vibrations.push(Array.isArray(pattern) ? 'alert' : 'pulse');
  const listeners = { change: new Set(), focus: new Set() };
  AppState.currentState = 'active';
  AppState.addEventListener = (event, listener) => (
    listeners[event].add(listener),
    { remove: () => listeners[event].delete(listener) }
  );
  async function emit(event, state) {
    [...listeners[event]].forEach((listener) => listener(state));
    await jest.advanceTimersByTimeAsync(0);
  }
  require('../backgroundTask');
  const { useWalk } = require('../store');
  return {
    ...require('../controller'),
    ...require('../activities'),
    screen: () => useWalk.getState().walk,
    goTo: (state) => emit('change', (AppState.currentState = state)),
    closeShade: () => emit('focus'),
  };
}

export const readingOf = ({ lat, lng, accuracyM, ele, timeMs }) => ({
  timestamp: timeMs,
  coords: { latitude: lat, longitude: lng, accuracy: accuracyM, altitude: ele ?? 0, altitudeAccuracy: 4 },
});

/** Lets the clock reach the newest fix, then hands the batch to whichever feed the app has open. */
export async function deliver(batch, { lateMs = 0 } = {}) {
  const dueMs = Math.max(...batch.map(({ timeMs }) => timeMs)) + lateMs;
  await jest.advanceTimersByTimeAsync(Math.max(0, dueMs - Date.now()));
  if (phone.taskOptions) await phone.task({ data: { locations: batch.map(readingOf) } });
  for (const watcher of phone.watchers) batch.forEach((fix) => watcher(readingOf(fix)));
}

export async function deliverEach(fixes) {
  for (const fix of fixes) await deliver([fix]);
}

/** A route through corners given in metres east and north, with turns as `[atM, maneuver]`. */
export function routeThrough(corners, turns = []) {
  const geometry = corners.map(([x, y]) => offset(x, y));
  const lengthM = Math.round(traceLengthM(geometry));
  const mirror = { left: 'right', right: 'left', uturn: 'uturn' };
  const listOf = (list) =>
    [...list, [lengthM, 'arrive']].map(([distanceFromStartM, maneuver]) => ({
      ...geometry[0],
      distanceFromStartM,
      maneuver,
    }));
  return {
    id: 'route-1',
    title: 'Test route',
    activity: 'hike',
    geometry,
    hazardSections: [],
    landmarks: [],
    instructions: listOf(turns),
    reverseInstructions: listOf(turns.map(([atM, maneuver]) => [lengthM - atM, mirror[maneuver]]).reverse()),
  };
}

/** North 300 m, right, east 300 m, left, north 300 m. */
export const DOGLEG = routeThrough(
  [
    [0, 0],
    [0, 300],
    [300, 300],
    [300, 600],
  ],
  [
    [300, 'right'],
    [600, 'left'],
  ],
);

export const outingOn = (route, more = {}) => ({
  activity: 'hike',
  route,
  userId: null,
  simulated: false,
  ...more,
});
