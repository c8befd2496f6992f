import path from 'node:path';
import type { TileSet } from '@sentier/core/api/maps';
import { MAP_MAX_ZOOM } from '@sentier/core/map/pack';
import type { TileId } from '@sentier/core/map/tiles';
import type { Archive } from './archives/archive';
import { openArchive } from './archives/open';
import { unreadableFileError, RegionError } from './regionError';

export type TileRange = Omit<TileSet, 'path'>;

export interface Basemap {
  range: TileRange;
  /** An uncompressed vector tile, or null where the map has none. */
  read(tile: TileId): Promise<Buffer | null>;
  tilesAt: Archive['tilesAt'];
  close(): void;
}

/** A vector tile is a list of layers, each of which starts with this byte. */
const LAYER_TAG = 0x1a;
/** The layer of roads and paths. A map in another schema would be drawn blank. */
const SCHEMA_LAYER = 'transportation';

function checkSchema(file: string, { metadata }: Archive): void {
  const { vector_layers: layers } = typeof metadata.json === 'string' ? JSON.parse(metadata.json) : metadata;
  if (!Array.isArray(layers) || layers.some((layer) => layer.id === SCHEMA_LAYER)) return;
  throw new RegionError(
    `The region's ${path.basename(file)} is not in the OpenMapTiles schema: it has no "${SCHEMA_LAYER}" layer.`,
  );
}

export function openBasemap(file: string): Promise<Basemap> {
  return openArchive(file, async (archive) => {
    async function read(tile: TileId): Promise<Buffer | null> {
      try {
        const bytes = await archive.read(tile);
        if (!bytes?.length) return null;
        if (bytes[0] !== LAYER_TAG) throw new Error('a tile is not a vector tile');
        return bytes;
      } catch (error) {
        throw unreadableFileError(file, error);
      }
    }

    checkSchema(file, archive);
    for (const tile of archive.samples) await read(tile);
    const { minZoom, maxZoom, bounds, close } = archive;
    const tilesAt = (z: number): Promise<TileId[]> =>
      archive.tilesAt(z).catch((error) => Promise.reject(unreadableFileError(file, error)));
    return { range: { minZoom, maxZoom: Math.min(maxZoom, MAP_MAX_ZOOM), bounds }, read, tilesAt, close };
  });
}
