import { M_PER_DEG_LAT, RAD_PER_DEG, type Position } from '../../geo/sphere';

/** About an hour's drive: how far people go for a day out. */
const HALF_NEARNESS_M = 60_000;

/** Scores a position from 1, at `near`, down to 0, far from it. With no `near`, every position scores 0. */
export function nearnessTo(near: Position | null): (lat: number, lng: number) => number {
  if (!near) return () => 0;
  const perDegLat = M_PER_DEG_LAT / HALF_NEARNESS_M;
  const perDegLng = perDegLat * Math.cos(near.lat * RAD_PER_DEG);
  return (lat, lng) => {
    const north = (lat - near.lat) * perDegLat;
    const east = (lng - near.lng) * perDegLng;
    return 1 / (1 + north * north + east * east);
  };
}
