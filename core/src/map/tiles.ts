import { EARTH_RADIUS_M, RAD_PER_DEG, type Position } from '../geo/sphere';
import type { Extent } from '../geo/trace';

/** A Web Mercator tile, with rows counted from the north. */
export interface TileId {
  z: number;
  x: number;
  y: number;
}

/** A place on the Web Mercator square: both run from 0 to 1, eastwards and southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

const MERCATOR_MAX_LAT = 85.051128;

export function toWorld({ lat, lng }: Position): WorldPoint {
  const sinLat = Math.sin(Math.max(-MERCATOR_MAX_LAT, Math.min(MERCATOR_MAX_LAT, lat)) * RAD_PER_DEG);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sinLat) / (2 * Math.PI) };
}

export function fromWorld({ x, y }: WorldPoint): Position {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RAD_PER_DEG, lng: (x - 0.5) * 360 };
}

/** The ground that the whole width of the square stands for, at this height on it. */
export function worldWidthM(y: number): number {
  return (2 * Math.PI * EARTH_RADIUS_M) / Math.cosh((0.5 - y) * 2 * Math.PI);
}

export function tileAt(position: Position, z: number): TileId {
  const { x, y } = toWorld(position);
  const count = 2 ** z;
  return { z, x: Math.min(count - 1, Math.floor(x * count)), y: Math.floor(y * count) };
}

export function tileExtent({ z, x, y }: TileId): Extent {
  const count = 2 ** z;
  const northWest = fromWorld({ x: x / count, y: y / count });
  const southEast = fromWorld({ x: (x + 1) / count, y: (y + 1) / count });
  return [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

export function isOnEarth({ z, x, y }: TileId): boolean {
  return x >= 0 && y >= 0 && x < 2 ** z && y < 2 ** z;
}

/** MBTiles counts rows from the south. The same sum turns a row either way. */
export function flipRow({ z, y }: Pick<TileId, 'z' | 'y'>): number {
  return 2 ** z - 1 - y;
}
