import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import { BACKGROUND_TASK, type LocationAccess, type Receiver, type WatchPurpose } from './receiverTypes';
import { toFix } from './toFix';

const SPARING = { accuracy: Location.Accuracy.High, timeInterval: 3000, distanceInterval: 10 };
const BEST = { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 };
const LAST_KNOWN: Record<WatchPurpose, Location.LocationLastKnownOptions | null> = {
  browsing: { maxAge: 10 * 60_000 },
  guiding: null,
  emergency: {},
};
/** Of expo-location's four grades, the one from which the error is under 35°. */
const USABLE_COMPASS_ACCURACY = 2;
const ANDROID_13 = 33;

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

  // Android stops showing the prompt once it has been refused twice.
  async askNotifications() {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_13)
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  },

  watchCompass(onBearing) {
    const subscription = Location.watchHeadingAsync(({ trueHeading, magHeading, accuracy }) => {
      // True north is negative until the phone knows where it is.
      const bearingDeg = trueHeading < 0 ? magHeading : trueHeading;
      onBearing(accuracy >= USABLE_COMPASS_ACCURACY ? bearingDeg : null);
    }).catch(() => null);
    return () => void subscription.then((active) => active?.remove());
  },

  watch(purpose, onFix) {
    let watching = true;
    let hasFix = false;
    const deliver = (reading: Location.LocationObject | null): void => {
      const fix = reading && toFix(reading.coords, reading.timestamp);
      if (!watching || !fix) return;
      hasFix = true;
      onFix(fix);
    };
    // These fail only when access has been withdrawn, which the screens learn from `readAccess`.
    const lastKnown = LAST_KNOWN[purpose];
    if (lastKnown)
      Location.getLastKnownPositionAsync(lastKnown).then(
        (old) => hasFix || deliver(old),
        () => {},
      );
    const subscription = Location.watchPositionAsync(
      // Android's dialog asks for network positioning, and declining it would cancel the watch. GPS alone will do.
      { ...(purpose === 'browsing' ? SPARING : BEST), mayShowUserSettingsDialog: false },
      deliver,
    ).catch(() => null);
    return () => {
      watching = false;
      void subscription.then((active) => active?.remove());
    };
  },

  startBackgroundFixes: ({ title, body }) =>
    Location.startLocationUpdatesAsync(BACKGROUND_TASK, {
      ...BEST,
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
