import type { Trace } from '@sentier/core/geo/trace';
import type { Ground } from '@sentier/core/route/ground';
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

/** The turns and hazards that an import would give. The sample's path data is not built for a route outside it. */
export async function surveyOf(
  trace: Trace,
  config: Config,
  report: (line: string) => void,
): Promise<TurnLists & Partial<Ground>> {
  if (!config.REGION_DIR && !(await entersSample(trace))) return turnListsOf(trace);
  const folder = config.REGION_DIR ?? packageFile('sample');
  checkFolder(folder);
  const [{ openPaths }, { finishSurvey, planSurvey }] = await Promise.all([
    import('../paths/paths'),
    import('../paths/survey'),
  ]);
  const paths = openPaths(entryIn(folder, 'paths.osm.pbf'), config, report);
  try {
    const plan = planSurvey(trace, (await paths.data())?.indexFile ?? null);
    const { turnLists, ground } = finishSurvey(trace, {
      plan,
      match: await paths.match(plan.match),
      features: [],
    });
    return { ...turnLists, ...ground };
  } finally {
    await paths.close();
  }
}
