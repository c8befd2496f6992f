import type { Fix } from '@sentier/core/activity/track';

/** The part of a reading that phones and browsers have in common. */
interface Coordinates {
  latitude: number;
  longitude: number;
  accuracy: number | null;
  altitude: number | null;
  altitudeAccuracy: number | null;
}

/** Digits beyond a centimetre would only make a stored track larger. */
const rounded = (value: number, decimals: number): number => Number(value.toFixed(decimals));

/** The fix in a receiver's reading, or null where the receiver marks it as invalid. */
export function toFix(coords: Coordinates, timeMs: number): Fix | null {
  const { latitude, longitude, accuracy, altitude, altitudeAccuracy } = coords;
  if (accuracy === null || !(accuracy > 0)) return null;
  const fix: Fix = {
    timeMs: Math.round(timeMs),
    lat: rounded(latitude, 7),
    lng: rounded(longitude, 7),
    accuracyM: rounded(accuracy, 2),
  };
  // With no height, iOS gives a negative accuracy and Android a height of 0.
  if (altitude && (altitudeAccuracy ?? 0) >= 0) fix.ele = rounded(altitude, 2);
  return fix;
}
