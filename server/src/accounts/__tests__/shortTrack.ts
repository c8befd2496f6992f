import { travel } from '@sentier/core/geo/sphere';

/** Two kilometres due north in half an hour, ending now. */
export function shortTrack() {
  const startMs = Date.now() - 1_800_000;
  const fixAt = (_, i) => ({
    type: 'fix',
    ...travel({ lat: 45.92, lng: 6.87 }, 0, i * 10),
    timeMs: startMs + i * 9000,
    accuracyM: 5,
  });
  return { activity: 'hike', entries: Array.from({ length: 201 }, fixAt) };
}
