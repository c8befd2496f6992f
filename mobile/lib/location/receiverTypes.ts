import type { Fix } from '@sentier/core/activity/track';

/** What the user lets the app know of their position. */
export interface LocationAccess {
  /** `approximate` is good for a search, not for guidance. `switchedOff` is the phone's own location switch. */
  foreground: 'unasked' | 'denied' | 'switchedOff' | 'approximate' | 'precise';
  /** `unsupported` in a browser. */
  background: 'unasked' | 'denied' | 'granted' | 'unsupported';
}

/** `browsing` spares the battery; `guiding` asks for the best fix there is, every second. `emergency` does too, after the last one known, however old. */
export type WatchPurpose = 'browsing' | 'guiding' | 'emergency';

/** What Android shows for as long as the app follows the walker from the background. */
export interface ServiceNotification {
  title: string;
  body: string;
}

/** The device's positioning, as the phone and the browser each provide it. */
export interface Receiver {
  readAccess(): Promise<LocationAccess>;
  askForeground(): Promise<void>;
  askBackground(): Promise<void>;
  /** From Android 13, the notification of a walk in progress shows only with the user's leave. */
  askNotifications(): Promise<void>;
  /** Gives degrees from north, or null while the compass is unreliable. Returns the function that stops it. */
  watchCompass(onBearing: (bearingDeg: number | null) => void): () => void;
  /** Gives fixes while the app is on screen. Returns the function that stops it. */
  watch(purpose: WatchPurpose, onFix: (fix: Fix) => void): () => void;
  /** Has fixes delivered to `BACKGROUND_TASK`, on screen or not, until `stopBackgroundFixes`. Outlives the process. */
  startBackgroundFixes(notification: ServiceNotification): Promise<void>;
  stopBackgroundFixes(): Promise<void>;
}

export const BACKGROUND_TASK = 'sentier-walk';
