/** A place on Earth, in WGS 84 degrees. */
export interface Position {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RAD_PER_DEG = Math.PI / 180;
export const M_PER_DEG_LAT = EARTH_RADIUS_M * RAD_PER_DEG;

/** Great-circle distance in metres. */
export function metresBetween(a: Position, b: Position): number {
  const sinLat = Math.sin(((b.lat - a.lat) * RAD_PER_DEG) / 2);
  const sinLng = Math.sin(((b.lng - a.lng) * RAD_PER_DEG) / 2);
  const h = sinLat * sinLat + Math.cos(a.lat * RAD_PER_DEG) * Math.cos(b.lat * RAD_PER_DEG) * sinLng * sinLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** The direction to set off in from `a` to reach `b`: 0 is north, 90 is east, always under 360. */
export function bearingDeg(a: Position, b: Position): number {
  const latA = a.lat * RAD_PER_DEG;
  const latB = b.lat * RAD_PER_DEG;
  const dLng = (b.lng - a.lng) * RAD_PER_DEG;
  const east = Math.sin(dLng) * Math.cos(latB);
  const north = Math.cos(latA) * Math.sin(latB) - Math.sin(latA) * Math.cos(latB) * Math.cos(dLng);
  return (Math.atan2(east, north) / RAD_PER_DEG + 360) % 360;
}

/** The turn from one bearing (0 to 360) to another, from -180 to 180. Right is positive. */
export function turnDeg(fromDeg: number, toDeg: number): number {
  return ((toDeg - fromDeg + 540) % 360) - 180;
}

/** Where a great circle leads after `distanceM`, setting off towards `towardsDeg`. */
export function travel(from: Position, towardsDeg: number, distanceM: number): Position {
  const arc = distanceM / EARTH_RADIUS_M;
  const lat = from.lat * RAD_PER_DEG;
  const towards = towardsDeg * RAD_PER_DEG;
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(towards);
  const dLng = Math.atan2(
    Math.sin(towards) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return { lat: Math.asin(sinLat) / RAD_PER_DEG, lng: from.lng + dLng / RAD_PER_DEG };
}
