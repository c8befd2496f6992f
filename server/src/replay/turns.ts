import type { Trace } from '@sentier/core/geo/trace';
import type { TurnLists } from '@sentier/core/route/model';
import { turnListsOf } from '@sentier/core/route/turns/turnLists';
import type { Config } from '../config';
import { openBasemap } from '../maps/basemap';
import { checkFolder, entryIn } from '../maps/regionFiles';
import { packageFile } from '../packageFile';

async function entersSample(trace: Trace): Promise<boolean> {
  const basemap = await openBasemap(packageFile('sample/basemap.mbtiles'));
  basemap.close();
  const [west, south, east, north] = basemap.range.bounds;
  return trace.some(({ lat, lng }) => lng >= west && lng <= east && lat >= south && lat <= north);
}

/** The turns that an import would give. The sample's path graph is not built for a route that it cannot help. */
export async function turnsOf(
  trace: Trace,
  config: Config,
  report: (line: string) => void,
): Promise<TurnLists> {
  if (!config.REGION_DIR && !(await entersSample(trace))) return turnListsOf(trace);
  const folder = config.REGION_DIR ?? packageFile('sample');
  checkFolder(folder);
  const { openPaths } = await import('../paths/paths');
  const paths = openPaths(entryIn(folder, 'paths.osm.pbf'), config, report);
  return paths.turnsAlong(trace).finally(() => paths.close());
}
