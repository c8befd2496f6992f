import type { Extent } from '@sentier/core/geo/trace';
import { flipRow, tileExtent, type TileId } from '@sentier/core/map/tiles';
import Sqlite from 'better-sqlite3';
import { gunzipPart, SAMPLE_COUNT, type Archive } from './archive';

export const MBTILES_SCHEMA = `
  create table metadata (name text, value text);
  create table tiles (zoom_level integer, tile_column integer, tile_row integer, tile_data blob);
  create unique index tile_index on tiles (zoom_level, tile_column, tile_row);`;

const GZIP_START = Buffer.from([0x1f, 0x8b]);

function readArchive(db: Sqlite.Database): Omit<Archive, 'close'> {
  const metadata = Object.fromEntries(
    db.prepare<[], [string, unknown]>('select name, value from metadata').raw().all(),
  );
  // `tiles` is often a view, where min() and max() would read every row.
  const firstTiles = (order: 'asc' | 'desc'): TileId[] =>
    db
      .prepare<[number], TileId>(
        `select zoom_level z, tile_column x, tile_row y from tiles order by zoom_level ${order} limit ?`,
      )
      .all(SAMPLE_COUNT / 2)
      .map((row) => ({ ...row, y: flipRow(row) }));
  const [lowest, highest] = [firstTiles('asc'), firstTiles('desc')];
  if (lowest.length === 0) throw new Error('it holds no tiles');
  const select = db
    .prepare<number[], Buffer | null>(
      'select tile_data from tiles where zoom_level = ? and tile_column = ? and tile_row = ?',
    )
    .pluck();
  return {
    minZoom: lowest[0].z,
    maxZoom: highest[0].z,
    bounds: metadata.bounds
      ? (String(metadata.bounds).split(',').map(Number) as Extent)
      : tileExtent({ z: 0, x: 0, y: 0 }),
    metadata,
    samples: [...lowest, ...highest],
    tilesAt: async (z) =>
      db
        .prepare<[number], TileId>(
          'select zoom_level z, tile_column x, tile_row y from tiles where zoom_level = ?',
        )
        .all(z)
        .map((row) => ({ ...row, y: flipRow(row) })),
    async read(tile) {
      const bytes = select.get(tile.z, tile.x, flipRow(tile));
      if (!bytes) return null;
      return GZIP_START.equals(bytes.subarray(0, 2)) ? gunzipPart(bytes) : bytes;
    },
  };
}

export async function openMbtiles(file: string): Promise<Archive> {
  const db = new Sqlite(file, { readonly: true, fileMustExist: true });
  try {
    db.pragma('cache_size = -2000');
    return { ...readArchive(db), close: () => db.close() };
  } catch (error) {
    db.close();
    throw error;
  }
}
