import type { Position } from '@sentier/core/geo/sphere';
import { coverageOf } from '@sentier/core/map/pack';
import { flipRow, tileAt, tileKey, type TileId } from '@sentier/core/map/tiles';
import { queryPack } from './queryPack';
import type { StoredPack } from './storedRoute';

export async function readPackTiles(path: string): Promise<TileId[]> {
  const rows = await queryPack<TileId>(path, 'select zoom_level z, tile_column x, tile_row y from tiles');
  return rows.map((row) => ({ ...row, y: flipRow(row) }));
}

/** The pack, with its coverage of a trace that it was not cut for. That is null where its file cannot be read. */
export async function withCoverageOf(pack: StoredPack, trace: readonly Position[]): Promise<StoredPack> {
  try {
    const held = new Set((await readPackTiles(pack.path)).map(tileKey));
    const coverage = await coverageOf(trace, (point) => held.has(tileKey(tileAt(point, pack.maxZoom))));
    return { ...pack, coverage };
  } catch {
    return { ...pack, coverage: null };
  }
}
