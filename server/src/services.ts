import { createSessions, type Sessions } from './accounts/sessions';
import type { Config } from './config';
import { watchFolders, type Folders } from './db/folders';
import { openDatabase } from './db/open';
import { guardRegion } from './db/regionGuard';
import type { Db } from './db/tables';
import { openRegion, type Region } from './maps/region';
import { openPaths, type Paths } from './paths/paths';
import { PlaceDirectory } from './places/directory';
import { createWorkers, type WorkerOptions, type Workers } from './workers/pool';

/** What features and commands share. */
export interface Services {
  config: Config;
  db: Db;
  sessions: Sessions;
  region: Region;
  paths: Paths;
  places: PlaceDirectory;
  folders: Folders;
  workers: Workers;
  /** Shows the operator one line of progress or warning. */
  report(line: string): void;
  close(): Promise<void>;
}

export async function openServices(
  config: Config,
  report: Services['report'],
  workerOptions?: WorkerOptions,
): Promise<Services> {
  const region = await openRegion(config, report);
  const db = await openDatabase(config);
  await guardRegion(db, config);
  const folders = await watchFolders(config);
  const workers = createWorkers(workerOptions);
  const paths = openPaths(region.pathsFile, config, report);
  return {
    config,
    db,
    sessions: await createSessions(db),
    region,
    paths,
    places: new PlaceDirectory(db, region, report),
    folders,
    workers,
    report,
    async close() {
      await workers.close();
      await paths.close();
      await region.close();
      await db.destroy();
      await folders.close();
    },
  };
}
