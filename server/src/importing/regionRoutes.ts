import { createHash } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { ACTIVITY_KINDS } from '@sentier/core/route/model';
import { version } from '../../../package.json';
import { isValhallaInstalled } from '../paths/pathGraph';
import type { Services } from '../services';
import { describeImportCounts } from './importLog';

const ROUTE_FILE = /^[^.].*\.(gpx|geojson|json)$/i;
const MAP_FILE = /^(terrain|paths)\./;

async function filesIn(folder: string, names: RegExp, recursive: boolean): Promise<string[]> {
  const entries = await readdir(folder, { recursive });
  return entries
    .filter((entry) => names.test(path.basename(entry)))
    .map((entry) => path.join(folder, entry))
    .sort();
}

/** Changes whenever something changes that the routes' figures and turns come from. */
async function stampOf(files: string[], { config }: Services): Promise<string> {
  const hash = createHash('sha256').update(`${version} ${config.TERRAIN_ENCODING} ${isValhallaInstalled()}`);
  for (const file of files) {
    const stats = await stat(file).catch(() => null);
    hash.update(`\n${file} ${stats?.size} ${stats?.mtimeMs}`);
  }
  return hash.digest('base64');
}

/** Publishes the routes of the region folder, unless they are loaded already and nothing has changed since. */
export async function loadRegionRoutes(services: Services): Promise<void> {
  const { db, region, report } = services;
  if (!region.routesDir) return;
  const files = await filesIn(region.routesDir, ROUTE_FILE, true);
  const stamp = await stampOf(
    [...files, ...(await filesIn(path.dirname(region.routesDir), MAP_FILE, false))],
    services,
  );
  const { regionStamp } = await db.selectFrom('importState').select('regionStamp').executeTakeFirstOrThrow();
  if (files.length === 0 || stamp === regionStamp) return;

  const { importFiles } = await import('./importFiles');
  const counts = await importFiles(services, files, {
    origin: region.isSample ? 'sample' : 'region',
    publish: true,
    professional: false,
    activityFor: (file) => ACTIVITY_KINDS.find((kind) => kind === path.basename(path.dirname(file))),
  });
  report(describeImportCounts(counts));
  // A file that could not be read may become readable with no change to its size or date.
  if (counts.unreadFiles === 0) await db.updateTable('importState').set({ regionStamp: stamp }).execute();
}
