import { tileExtent, type TileId } from '@sentier/core/map/tiles';
import { openBasemap, type Basemap, type TileRange } from './basemap';
import type { FolderCache } from './folderCache';
import type { MapFiles } from './regionFiles';
import type { Terrain } from './terrain/terrain';
import { cachedOrMade, tileName } from './tileCache';

/** One edition of the region's archives, open in a worker thread. */
export interface RegionTiles {
  edition: string;
  basemap: Basemap | null;
  terrain: Terrain | null;
  /** A gzipped tile of the base map with its relief, from the cache or into it. Null where there is nothing to draw. */
  tile(tile: TileId): Promise<Buffer | null>;
  close(): void;
}

function covers({ minZoom, maxZoom, bounds }: TileRange, tile: TileId): boolean {
  const [west, south, east, north] = tileExtent(tile);
  const overlaps = west < bounds[2] && east > bounds[0] && south < bounds[3] && north > bounds[1];
  return overlaps && tile.z >= minZoom && tile.z <= maxZoom;
}

export async function openRegionTiles(files: MapFiles, cache: FolderCache): Promise<RegionTiles> {
  const basemap = files.basemap ? await openBasemap(files.basemap) : null;
  let terrain: Terrain | null = null;
  try {
    if (files.terrain)
      terrain = await (await import('./terrain/terrain')).openTerrain(files.terrain, files.encoding);
  } catch (error) {
    basemap?.close();
    throw error;
  }

  async function draw({ read, range }: Basemap, tile: TileId): Promise<Buffer> {
    const { drawRelief } = await import('./terrain/relief');
    const base = await read(tile);
    const relief = terrain && (await drawRelief(terrain, tile, tile.z === range.maxZoom));
    // Two vector tiles end to end are one vector tile.
    return Buffer.concat([base, relief].filter((part) => part !== null));
  }

  return {
    edition: files.edition,
    basemap,
    terrain,
    async tile(tile) {
      if (!basemap || !covers(basemap.range, tile)) return null;
      return cachedOrMade(cache, tileName(files.edition, tile), () => draw(basemap, tile));
    },
    close() {
      basemap?.close();
      terrain?.close();
    },
  };
}
