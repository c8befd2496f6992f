import { travel } from '@sentier/core/geo/sphere';

/** A clean straight walk to the north, with a fix every 10 s, that ends now. */
export function steadyTrack({
  minutes = 90,
  kmh = 4,
  startMs = Date.now() - minutes * 60_000,
  activity = 'hike',
  everySec = 10,
} = {}) {
  const entries = Array.from({ length: Math.floor((minutes * 60) / everySec) + 1 }, (_, i) => ({
    type: 'fix',
    timeMs: startMs + i * everySec * 1000,
    ...travel({ lat: 45.92, lng: 6.87 }, 0, (i * everySec * kmh) / 3.6),
    accuracyM: 5,
  }));
  return { activity, entries };
}
