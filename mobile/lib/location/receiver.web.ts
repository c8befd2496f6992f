// expo-location's web build mixes up its own watch IDs with the browser's and loses fixes, so this uses the browser directly.
import type { Receiver } from './receiverTypes';
import { toFix } from './toFix';

/** Safari and Firefox keep reporting `prompt` after a one-time answer. */
let answer: PermissionState = 'prompt';

const ACCESS = { prompt: 'unasked', denied: 'denied', granted: 'precise' } as const;

export const receiver: Receiver = {
  async readAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return { foreground: ACCESS[state === 'prompt' ? answer : state], background: 'unsupported' };
  },

  async askForeground() {
    answer = await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        // The timeout starts once the user has answered. Only the answer matters here.
        { maximumAge: Infinity, timeout: 1 },
      ),
    );
  },

  askBackground: async () => {},

  askNotifications: async () => {},

  watchCompass: () => () => {},

  watch(purpose, onFix) {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => {
        // A browser may stamp a new watch's first reading with the time of an old one.
        const fix = toFix(coords, Date.now());
        if (fix) onFix(fix);
      },
      null,
      { enableHighAccuracy: purpose !== 'browsing' },
    );
    return () => navigator.geolocation.clearWatch(id);
  },

  startBackgroundFixes: () => Promise.reject(new Error('A browser gives no position in the background.')),

  stopBackgroundFixes: async () => {},
};
