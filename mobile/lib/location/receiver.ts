import * as Location from 'expo-location';
import { BACKGROUND_TASK, type LocationAccess, type Receiver, type WatchPurpose } from './receiverTypes';
import { toFix } from './toFix';

const WATCH_OPTIONS: Record<WatchPurpose, Location.LocationOptions> = {
  browsing: { accuracy: Location.Accuracy.High, timeInterval: 3000, distanceInterval: 10 },
  guiding: { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 },
};
const RECENT_MS = 10 * 60_000;

let hasAskedThisRun = false;

function foregroundAccess(
  { status, canAskAgain, ios, android }: Location.LocationPermissionResponse,
  switchedOn: boolean,
): LocationAccess['foreground'] {
  if (!switchedOn) return 'switchedOff';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  // Android also says "denied" once "Only this time" has lapsed, and after months without use.
  if (status === Location.PermissionStatus.DENIED)
    return canAskAgain && !hasAskedThisRun ? 'unasked' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

export const receiver: Receiver = {
  async readAccess() {
    const [foreground, background, switchedOn] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    const unasked = background.status === Location.PermissionStatus.UNDETERMINED;
    return {
      foreground: foregroundAccess(foreground, switchedOn),
      background: background.granted ? 'granted' : unasked ? 'unasked' : 'denied',
    };
  },

  async askForeground() {
    await Location.requestForegroundPermissionsAsync();
    hasAskedThisRun = true;
  },

  async askBackground() {
    await Location.requestBackgroundPermissionsAsync();
  },

  watch(purpose, onFix) {
    let watching = true;
    let newestMs = -Infinity;
    const deliver = (reading: Location.LocationObject | null): void => {
      const fix = reading && toFix(reading.coords, reading.timestamp);
      if (!watching || !fix || fix.timeMs <= newestMs) return;
      newestMs = fix.timeMs;
      onFix(fix);
    };
    // These fail only when access has been withdrawn, which the screens learn from `readAccess`.
    if (purpose === 'browsing')
      Location.getLastKnownPositionAsync({ maxAge: RECENT_MS }).then(deliver, () => {});
    const subscription = Location.watchPositionAsync(
      // Android's dialog asks for network positioning, and declining it would cancel the watch. GPS alone will do.
      { ...WATCH_OPTIONS[purpose], mayShowUserSettingsDialog: false },
      deliver,
    ).catch(() => null);
    return () => {
      watching = false;
      void subscription.then((active) => active?.remove());
    };
  },

  startBackgroundFixes: ({ title, body }) =>
    Location.startLocationUpdatesAsync(BACKGROUND_TASK, {
      ...WATCH_OPTIONS.guiding,
      activityType: Location.ActivityType.Fitness,
      // True by default on iOS, where a rest would end the updates for good.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: false },
    }),

  async stopBackgroundFixes() {
    if (await Location.hasStartedLocationUpdatesAsync(BACKGROUND_TASK))
      await Location.stopLocationUpdatesAsync(BACKGROUND_TASK);
  },
};
