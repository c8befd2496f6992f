import path from 'node:path';
import { requirePrograms } from '../osm/programs';
import { buildBasemap } from './basemap';
import { readExtract, type Extract } from './extracts';
import { buildPathGraph, buildPaths } from './paths';
import type { Report } from './progress';
import { availableResources, checkResources } from './resources';
import { checkSeaSource, seaShapefile } from './sea';
import { findSource, type Source } from './sources';
import { buildTerrain, checkTerrainSource, isReadByRange } from './terrain';
import { Workspace } from './workspace';

export interface RegionSources<T = string> {
  osm: T[];
  terrain: T;
  sea?: T;
}

const OUTPUT_NAME = /^(paths\.osm\.pbf|terrain\.mbtiles)$/;
/** A shapefile is up to this many times the size of its zip. */
const ZIP_RATIO = 2;
const NO_SEA_WARNING =
  'Warning: this region has a coast, and its map will show the sea as land. Run the command again with ' +
  '--sea https://osmdata.openstreetmap.de/download/water-polygons-split-4326.zip';

async function findSources(regionDir: string, given: RegionSources): Promise<RegionSources<Source>> {
  const found = await Promise.all(given.osm.map(findSource));
  const osm = [...new Map(found.map((source) => [source.name, source])).values()];
  const terrain = await findSource(given.terrain);
  const sea = given.sea === undefined ? undefined : await findSource(given.sea);
  checkTerrainSource(terrain);
  if (sea) checkSeaSource(sea);
  for (const { name } of [...osm, terrain]) {
    if (OUTPUT_NAME.test(path.relative(regionDir, name)))
      throw new Error(`The build would replace its own source, ${name}. Move that out of the region first`);
  }
  return { osm, terrain, sea };
}

async function runSteps(
  workspace: Workspace,
  { osm, terrain, sea }: RegionSources<Source>,
): Promise<string[]> {
  const downloads = [...osm, terrain, sea].filter((one) => one?.remote && !isReadByRange(one));
  const unpackedBytes = sea?.extension === '.zip' ? ZIP_RATIO * sea.sizeBytes : 0;
  const { isLowOnMemory } = checkResources(
    {
      extractBytes: osm.map(({ sizeBytes }) => sizeBytes),
      downloadBytes: downloads.reduce((sum, one) => sum + (one?.sizeBytes ?? 0), unpackedBytes),
    },
    availableResources(workspace.folder),
  );

  const extracts: Extract[] = [];
  for (const source of osm) extracts.push(await readExtract(workspace, source));
  if (!sea && extracts.some(({ hasCoast }) => hasCoast)) workspace.report(NO_SEA_WARNING);
  // What needs the network goes first, since it is the likeliest to fail.
  const shapefile = sea && (await seaShapefile(workspace, sea));
  const heights = await buildTerrain(
    workspace,
    terrain,
    extracts.flatMap(({ tiles }) => tiles),
  );
  const paths = await buildPaths(workspace, extracts);
  const graph = await buildPathGraph(workspace, paths);
  const basemap = await buildBasemap(workspace, extracts, { shapefile, isLowOnMemory });
  // A running server looks for the graph as soon as it sees the new paths.
  return [heights, basemap, graph, paths];
}

/** Builds or updates a region folder. A failure leaves the region as it was, and the next call goes on from there. */
export async function buildRegion(folder: string, given: RegionSources, report: Report): Promise<void> {
  requirePrograms('osmium', 'tilemaker');
  const regionDir = path.resolve(folder);
  const sources = await findSources(regionDir, given);
  const workspace = new Workspace(regionDir, report);
  try {
    const outputs = await runSteps(workspace, sources).catch(({ message }: Error) => {
      throw new Error(`${message}\nThe region is unchanged. Run again, and finished steps will be skipped.`);
    });
    workspace.install(outputs);
  } finally {
    workspace.close();
  }
}
