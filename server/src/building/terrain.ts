import { extentOf } from '@sentier/core/geo/trace';
import { flipRow, fromWorld, isOnEarth, type TileId } from '@sentier/core/map/tiles';
import Sqlite from 'better-sqlite3';
import pLimit from 'p-limit';
import { PMTiles } from 'pmtiles';
import sharp from 'sharp';
import type { Archive } from '../maps/archives/archive';
import { MBTILES_SCHEMA } from '../maps/archives/mbtiles';
import { openArchive } from '../maps/archives/open';
import { decodeHeights, ENCODINGS, type TerrainEncoding } from '../maps/terrain/heightImage';
import { COVERAGE_ZOOM } from './extracts';
import { throttled, type Report } from './progress';
import { readRange, type RemoteFile } from './remoteFile';
import { localFile, type Source } from './sources';
import type { Workspace } from './workspace';

type TileReader = Pick<Archive, 'minZoom' | 'maxZoom' | 'metadata' | 'read' | 'close'>;

/** The server reads nothing finer: zoom 12 of 512-pixel tiles, about 13 m a pixel. */
const FINEST_WORLD_PX = 2 ** 21;
/** Enough to hide the round trips, and few enough to be polite to a public server. */
const REQUESTS_AT_ONCE = 6;

/** Only PMTiles can be read in part from an address. */
export const isReadByRange = ({ remote, extension }: Source): boolean =>
  remote?.acceptsRanges === true && extension === '.pmtiles';

export function checkTerrainSource({ name, extension }: Source): void {
  if (!['.pmtiles', '.mbtiles'].includes(extension))
    throw new Error(`--terrain takes a .pmtiles or .mbtiles archive, not ${name}`);
}

async function openRemote(remote: RemoteFile): Promise<TileReader> {
  const archive = new PMTiles({
    getKey: () => remote.url,
    getBytes: async (offset, length) => ({ data: await readRange(remote, offset, length) }),
  });
  const { minZoom, maxZoom, jsonMetadataLength } = await archive.getHeader().catch(({ message }: Error) => {
    throw new Error(`${remote.url} cannot be read as a PMTiles archive (${message})`);
  });
  return {
    minZoom,
    maxZoom,
    metadata: jsonMetadataLength ? { ...((await archive.getMetadata()) as object) } : {},
    async read({ z, x, y }) {
      const found = await archive.getZxy(z, x, y);
      return found ? Buffer.from(found.data) : null;
    },
    close() {},
  };
}

/** The tiles of zoom `z` over these tiles of `COVERAGE_ZOOM`. */
function tilesAtZoom(covered: TileId[], z: number): TileId[] {
  const shift = COVERAGE_ZOOM - z;
  const parents = covered.map(({ x, y }) => ({ z, x: x >> shift, y: y >> shift }));
  return [...new Map(parents.map((tile) => [`${tile.x} ${tile.y}`, tile])).values()];
}

/** A pack reaches 2 km beyond its route, which one more tile on each side allows for. */
function withMargin(covered: TileId[]): TileId[] {
  const around = covered.flatMap(({ z, x, y }) =>
    [-1, 0, 1].flatMap((east) => [-1, 0, 1].map((south) => ({ z, x: x + east, y: y + south }))),
  );
  return tilesAtZoom(around.filter(isOnEarth), COVERAGE_ZOOM);
}

/** No archive states its encoding reliably, but the wrong one gives heights of -32 km or 830 km. */
async function detectFormat(reader: TileReader, covered: TileId[], name: string) {
  for (const tile of tilesAtZoom(covered, Math.min(reader.maxZoom, COVERAGE_ZOOM - 1))) {
    const bytes = await reader.read(tile);
    if (!bytes) continue;
    const encodings = Object.keys(ENCODINGS) as TerrainEncoding[];
    const images = await Promise.all(encodings.map((one) => decodeHeights(bytes, one).catch(() => null)));
    if (!images.some(Boolean))
      throw new Error(`${name} is not terrain: its tiles are not images in Mapbox or Terrarium encoding`);
    const found = images.findIndex((image) => image?.heights.some((heightM) => heightM > 0));
    if (found < 0) continue;
    const { width, format } = await sharp(bytes).metadata();
    return { encoding: encodings[found], sizePx: width, format };
  }
  throw new Error(`${name} has no heights where the extracts lie`);
}

async function copyTiles(reader: TileReader, tiles: TileId[], db: Sqlite.Database, report: Report) {
  const where = 'zoom_level = ? and tile_column = ? and tile_row = ?';
  const select = db.prepare(`select 1 from tiles where ${where}`);
  const insert = db.prepare('insert into tiles values (?, ?, ?, ?)');
  const progress = throttled(report);
  const limit = pLimit(REQUESTS_AT_ONCE);
  await limit
    .map(tiles, async (tile, index) => {
      const key = [tile.z, tile.x, flipRow(tile)];
      const bytes = select.get(key) ? null : await reader.read(tile);
      if (bytes) insert.run(...key, bytes);
      progress(`Terrain: tile ${index + 1} of ${tiles.length}`);
    })
    .finally(() => limit.clearQueue());
  return (tile: TileId): boolean => Boolean(select.get(tile.z, tile.x, flipRow(tile)));
}

async function writeTerrain(
  reader: TileReader,
  covered: TileId[],
  file: string,
  name: string,
  report: Report,
) {
  const { encoding, sizePx, format } = await detectFormat(reader, covered, name);
  const finestZoom = Math.min(COVERAGE_ZOOM, Math.ceil(Math.log2(FINEST_WORLD_PX / sizePx)));
  const [minzoom, maxzoom] = [reader.minZoom, Math.min(reader.maxZoom, finestZoom)];
  const wanted = withMargin(covered);
  const zooms = Array.from({ length: maxzoom - minzoom + 1 }, (_, i) => minzoom + i);
  const corners = wanted.flatMap(({ z, x, y }) =>
    [0, 1].map((side) => fromWorld({ x: (x + side) / 2 ** z, y: (y + side) / 2 ** z })),
  );
  const { attribution } = reader.metadata;
  const credit = typeof attribution === 'string' ? attribution : '';
  const metadata = {
    name: 'Terrain',
    format,
    minzoom,
    maxzoom,
    bounds: extentOf(corners),
    encoding,
    attribution: credit,
  };

  const db = new Sqlite(file);
  try {
    db.pragma('synchronous = normal');
    db.transaction(() => {
      if (db.prepare('select 1 from sqlite_master').get()) return;
      const insert = db.exec(MBTILES_SCHEMA).prepare('insert into metadata values (?, ?)');
      for (const [key, value] of Object.entries(metadata)) insert.run(key, String(value));
    })();
    const tiles = zooms.flatMap((z) => tilesAtZoom(wanted, z));
    const isHeld = await copyTiles(reader, tiles, db, report);
    const needed = tilesAtZoom(covered, maxzoom);
    const lacking = needed.filter((tile) => !isHeld(tile)).length;
    report(
      `Terrain: ${encoding} encoding, zoom ${minzoom} to ${maxzoom}, with ${credit ? 'its' : 'no'} credit`,
    );
    if (lacking > 0)
      report(
        `Warning: the terrain lacks ${lacking} of the ${needed.length} tiles under the extracts. Routes there will have no heights.`,
      );
  } finally {
    db.close();
  }
}

/** Copies the tiles around `covered` out of a terrain archive, with its encoding and its credit. */
export async function buildTerrain(workspace: Workspace, source: Source, covered: TileId[]): Promise<string> {
  const file = isReadByRange(source) ? null : await localFile(workspace, source);
  return workspace.run({
    name: 'terrain',
    title: 'Terrain',
    inputs: [source.name, source.version, covered],
    output: 'terrain.mbtiles',
    isResumable: true,
    async make(output) {
      const reader = await (file
        ? openArchive(file, async (archive) => archive)
        : openRemote(source.remote as RemoteFile));
      await writeTerrain(reader, covered, output, source.name, workspace.report).finally(reader.close);
    },
  });
}
