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

/** The width of a tile on screen, at its own zoom. */
export const TILE_PT = 512;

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

export const tileKey = ({ z, x, y }: TileId): string => `${z}/${x}/${y}`;

/** Every tile of zoom `z` that an extent touches. */
export function* tilesIn([west, south, east, north]: Extent, z: number): Generator<TileId> {
  const first = tileAt({ lng: Math.max(-180, west), lat: north }, z);
  const last = tileAt({ lng: east, lat: south }, z);
  for (let y = first.y; y <= last.y; y++) for (let x = first.x; x <= last.x; x++) yield { z, x, y };
}

export function isInExtent({ lat, lng }: Position, [west, south, east, north]: Extent): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** The deepest zoom at which an extent fits a box. Infinite for a single point. */
export function zoomToFit([west, south, east, north]: Extent, widthPt: number, heightPt: number): number {
  const a = toWorld({ lng: west, lat: north });
  const b = toWorld({ lng: east, lat: south });
  return Math.log2(Math.min(widthPt / (b.x - a.x), heightPt / (b.y - a.y)) / TILE_PT);
}
