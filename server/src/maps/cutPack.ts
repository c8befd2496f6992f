import type { Position } from '@sentier/core/geo/sphere';
import { extentOf } from '@sentier/core/geo/trace';
import { corridorTiles, coverageOf, overviewZoom } from '@sentier/core/map/pack';
import { MAP_CREDIT } from '@sentier/core/map/style/outdoor';
import { flipRow, isInExtent, tileAt, tileExtent, tileKey, type TileId } from '@sentier/core/map/tiles';
import Sqlite from 'better-sqlite3';
import { MBTILES_SCHEMA } from './archives/mbtiles';
import type { RegionTiles } from './regionTiles';
import type { Basemap, TileRange } from './basemap';

export interface PackZooms {
  minZoom: number;
  maxZoom: number;
  reduced: boolean;
}

/** Tiles made at once, so that one is drawn while the terrain of the next is decoded. */
const TILES_AT_ONCE = 4;

/** Tiles of this zoom are under 2.5 km wide, so one that holds anything is a map of the path through it. */
const COVERAGE_ZOOM = 14;

/** The share of a trace that the base map covers. Contours alone, as beyond a border, are no map. */
export function measureCoverage({ range, read }: Basemap, trace: readonly Position[]): Promise<number> {
  const z = Math.min(range.maxZoom, COVERAGE_ZOOM);
  const hasContent = new Map<string, boolean>();
  return coverageOf(trace, async (position) => {
    if (!isInExtent(position, range.bounds)) return false;
    const tile = tileAt(position, z);
    const found = hasContent.get(tileKey(tile)) ?? (await read(tile)) !== null;
    hasContent.set(tileKey(tile), found);
    return found;
  });
}

/**
 * Writes the MBTiles file of a trace, a whole zoom at a time, and stops at the first zoom that would pass the cap.
 * The same trace and archives give the same bytes, so every server process agrees on the checksum.
 */
export async function cutPack(
  file: string,
  regionTiles: Pick<RegionTiles, 'tile'>,
  range: TileRange,
  trace: readonly Position[],
  capBytes: number,
): Promise<PackZooms> {
  const db = new Sqlite(file);
  try {
    db.exec(
      `pragma journal_mode = memory; pragma synchronous = off; pragma cache_size = -1000; ${MBTILES_SCHEMA}`,
    );
    const insert = db.prepare('insert into tiles values (?, ?, ?, ?)');
    const size = db
      .prepare<[], number>('select page_count * page_size from pragma_page_count, pragma_page_size')
      .pluck();

    async function addZoom(tiles: TileId[]): Promise<boolean> {
      db.exec('begin');
      for (let from = 0; from < tiles.length; from += TILES_AT_ONCE) {
        const batch = tiles.slice(from, from + TILES_AT_ONCE);
        const drawn = await Promise.all(batch.map(regionTiles.tile));
        batch.forEach((tile, i) => drawn[i] && insert.run(tile.z, tile.x, flipRow(tile), drawn[i]));
        if ((size.get() ?? 0) > capBytes) {
          db.exec('rollback');
          return false;
        }
      }
      db.exec('commit');
      return true;
    }

    const minZoom = Math.max(range.minZoom, Math.min(range.maxZoom, overviewZoom(trace)));
    let maxZoom = minZoom - 1;
    while (maxZoom < range.maxZoom && (await addZoom([...corridorTiles(trace, maxZoom + 1)]))) maxZoom++;

    const corners = [...corridorTiles(trace, minZoom)]
      .map(tileExtent)
      .flatMap(([west, south, east, north]) => [
        { lng: west, lat: south },
        { lng: east, lat: north },
      ]);
    // These fit in the page that the empty table already has, so the file does not grow.
    const metadata = {
      name: 'Sentier',
      format: 'pbf',
      minzoom: minZoom,
      maxzoom: maxZoom,
      bounds: extentOf(corners),
      attribution: MAP_CREDIT,
    };
    const describe = db.prepare('insert into metadata values (?, ?)');
    for (const [name, value] of Object.entries(metadata)) describe.run(name, String(value));
    return { minZoom, maxZoom, reduced: maxZoom < range.maxZoom };
  } finally {
    db.close();
  }
}
