import { workerData } from 'piscina';
import type { TileId } from '@sentier/core/map/tiles';
import { openRegionTiles, type RegionTiles } from './regionTiles';
import { RegionError } from './regionError';
import { FolderCache, type CacheSettings } from './folderCache';
import { providePack } from './packCache';
import type { MapFiles } from './regionFiles';

export interface MapCaches {
  tiles: CacheSettings;
  packs: CacheSettings;
}

const settings: MapCaches = workerData;
const tileCache = new FolderCache(settings.tiles);
const packCache = new FolderCache(settings.packs);

const JOBS = {
  range: async (regionTiles: RegionTiles) => regionTiles.basemap?.range ?? null,
  heights: async (regionTiles: RegionTiles, latLngs: Float64Array) =>
    regionTiles.terrain?.heightsAt(latLngs) ?? null,
  // A copy, because a small Buffer would take the whole block that it lies in to the main thread.
  tile: async (regionTiles: RegionTiles, tile: TileId) =>
    new Uint8Array((await regionTiles.tile(tile)) ?? []),
  pack: (regionTiles: RegionTiles, geometry: Uint8Array) => providePack(regionTiles, packCache, geometry),
};

export type JobName = keyof typeof JOBS;
export type JobInput<N extends JobName> = Parameters<(typeof JOBS)[N]>[1];
export type JobResult<N extends JobName> = Awaited<ReturnType<(typeof JOBS)[N]>>;

interface Job {
  name: JobName;
  files: MapFiles;
  input: never;
}

/** An error loses its class and its code on the way out of a thread, so those that matter travel as values. */
export type Outcome<T> = { result: T } | { regionError: string } | { failure: string; code: string };

/** An edition stays open until a newer one is in use and its own jobs have ended. */
const editions = new Map<string, { regionTiles: Promise<RegionTiles>; jobs: number }>();
let latest = '';

async function withRegionTiles<T>(
  files: MapFiles,
  work: (regionTiles: RegionTiles) => Promise<T>,
): Promise<T> {
  latest = files.edition;
  const open = editions.get(latest) ?? { regionTiles: openRegionTiles(files, tileCache), jobs: 0 };
  editions.set(latest, open);
  open.jobs++;
  try {
    const regionTiles = await open.regionTiles.catch((error) => {
      editions.delete(files.edition);
      throw error;
    });
    return await work(regionTiles);
  } finally {
    open.jobs--;
    for (const [edition, { regionTiles, jobs }] of editions) {
      if (edition === latest || jobs > 0) continue;
      editions.delete(edition);
      (await regionTiles).close();
    }
  }
}

export default async function runJob({ name, files, input }: Job): Promise<Outcome<unknown>> {
  try {
    return { result: await withRegionTiles<unknown>(files, (regionTiles) => JOBS[name](regionTiles, input)) };
  } catch (error) {
    if (error instanceof RegionError) return { regionError: error.message };
    const { message, code } = error as NodeJS.ErrnoException;
    if (code) return { failure: message, code };
    throw error;
  }
}
