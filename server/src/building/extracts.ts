import { readFile, rm, writeFile } from 'node:fs/promises';
import type { Extent } from '@sentier/core/geo/trace';
import { tileAt, type TileId } from '@sentier/core/map/tiles';
import { parsePosition, pbfInput, readOpl } from '../osm/opl';
import { runProgram } from '../osm/programs';
import { localFile, type Source } from './sources';
import { shortHash, type Workspace } from './workspace';

export interface Extract {
  file: string;
  /** The box that its header states, else the one around its nodes. */
  extent: Extent;
  /** The tiles of `COVERAGE_ZOOM` that hold one of its nodes. */
  tiles: TileId[];
  hasCoast: boolean;
}

/** A tile is 3 km wide or more at this zoom, anywhere in France. */
export const COVERAGE_ZOOM = 13;

async function scan(file: string): Promise<Omit<Extract, 'file'>> {
  const tiles = new Map<number, TileId>();
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for await (const lines of readOpl(['cat', '--object-type=node', ...pbfInput(file)])) {
    for (const line of lines) {
      const position = parsePosition(line);
      if (Number.isNaN(position.lat)) continue;
      west = Math.min(west, position.lng);
      south = Math.min(south, position.lat);
      east = Math.max(east, position.lng);
      north = Math.max(north, position.lat);
      const tile = tileAt(position, COVERAGE_ZOOM);
      const key = (tile.x << COVERAGE_ZOOM) + tile.y;
      if (!tiles.has(key)) tiles.set(key, tile);
    }
  }
  if (tiles.size === 0) throw new Error('it holds no nodes');

  const headerBox = await runProgram('osmium', ['fileinfo', '--get=header.boxes', ...pbfInput(file)]);
  const stated = headerBox
    .match(/-?[\d.]+/g)
    ?.slice(0, 4)
    .map(Number) as Extent | undefined;
  let hasCoast = false;
  const coastline = ['tags-filter', '--omit-referenced', ...pbfInput(file), 'w/natural=coastline'];
  for await (const lines of readOpl(coastline)) hasCoast ||= lines.length > 0;
  return { extent: stated ?? [west, south, east, north], tiles: [...tiles.values()], hasCoast };
}

/** Fetches an OpenStreetMap extract, and reads it through once to learn what it covers. */
export async function readExtract(workspace: Workspace, source: Source): Promise<Extract> {
  const file = await localFile(workspace, source);
  const summary = await workspace.run({
    name: `scan-${shortHash(source.name)}`,
    title: `Scan of ${source.name}`,
    inputs: source.version,
    output: 'extract.json',
    async make(output) {
      const found = await scan(file).catch(async ({ message }: Error) => {
        // A download that is damaged would otherwise count as done.
        if (source.remote) await rm(file);
        throw new Error(`${source.name} cannot be read as an .osm.pbf extract (${message})`);
      });
      await writeFile(output, JSON.stringify(found));
    },
  });
  return { file, ...JSON.parse(await readFile(summary, 'utf8')) };
}
