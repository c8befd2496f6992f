import type { Fix } from '@sentier/core/activity/track';

/** The part of a reading that phones and browsers have in common. */
interface Coordinates {
  latitude: number;
  longitude: number;
  accuracy: number | null;
  altitude: number | null;
  altitudeAccuracy: number | null;
}

/** The fix in a receiver's reading, or null where the receiver marks it as invalid. */
export function toFix(coords: Coordinates, timeMs: number): Fix | null {
  const { latitude, longitude, accuracy, altitude, altitudeAccuracy } = coords;
  if (accuracy === null || !(accuracy > 0)) return null;
  const fix: Fix = { timeMs: Math.round(timeMs), lat: latitude, lng: longitude, accuracyM: accuracy };
  // With no height, iOS gives a negative accuracy and Android a height of 0.
  if (altitude && (altitudeAccuracy ?? 0) >= 0) fix.ele = altitude;
  return fix;
}
