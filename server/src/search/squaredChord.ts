import { EARTH_RADIUS_M, RAD_PER_DEG, type Position } from '@sentier/core/geo/sphere';

// A squared chord is the square of the straight line between two points of the unit sphere. It grows with their great-circle
// distance and takes three products, so a search compares squared chords and turns only those of its page into metres.

export type UnitVector = [number, number, number];

export function toUnitVector({ lat, lng }: Position): UnitVector {
  const cosLat = Math.cos(lat * RAD_PER_DEG);
  return [
    cosLat * Math.cos(lng * RAD_PER_DEG),
    cosLat * Math.sin(lng * RAD_PER_DEG),
    Math.sin(lat * RAD_PER_DEG),
  ];
}

/** To the vector at `offset` in `points`. */
export function squaredChordTo(from: UnitVector, points: readonly number[], offset: number): number {
  const x = points[offset] - from[0];
  const y = points[offset + 1] - from[1];
  const z = points[offset + 2] - from[2];
  return x * x + y * y + z * z;
}

export function toSquaredChord(distanceM: number): number {
  return (2 * Math.sin(distanceM / (2 * EARTH_RADIUS_M))) ** 2;
}

export function toMetres(squaredChord: number): number {
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(squaredChord) / 2));
}
