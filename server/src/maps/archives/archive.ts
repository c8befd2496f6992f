import { gunzipSync } from 'node:zlib';
import type { Extent } from '@sentier/core/geo/trace';
import type { TileId } from '@sentier/core/map/tiles';

/** A file of tiles, read a tile at a time. */
export interface Archive {
  minZoom: number;
  maxZoom: number;
  bounds: Extent;
  metadata: Record<string, unknown>;
  /** A few tiles that the file holds, to check it by. */
  samples: TileId[];
  /** The tile, decompressed, or null where the file has none. */
  read(tile: TileId): Promise<Buffer | null>;
  /** Every tile of one zoom that the file holds. */
  tilesAt(z: number): Promise<TileId[]>;
  close(): void;
}

export const SAMPLE_COUNT = 4;

/** No real tile or index comes near this, so a larger one is damage. */
export const MAX_PART_BYTES = 32_000_000;

export function gunzipPart(bytes: Uint8Array): Buffer {
  return gunzipSync(bytes, { maxOutputLength: MAX_PART_BYTES });
}
