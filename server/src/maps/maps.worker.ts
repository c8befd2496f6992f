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
  coverage: async (atlas: RegionTiles) => atlas.basemap?.range ?? null,
  heights: async (atlas: RegionTiles, latLngs: Float64Array) => atlas.terrain?.heightsAt(latLngs) ?? null,
  // A copy, because a small Buffer would take the whole block that it lies in to the main thread.
  tile: async (atlas: RegionTiles, tile: TileId) => new Uint8Array((await atlas.tile(tile)) ?? []),
  pack: (atlas: RegionTiles, geometry: Uint8Array) => providePack(atlas, packCache, geometry),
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
export type Outcome<T> = { result: T } | { fault: string } | { failure: string; code: string };

/** An edition stays open until a newer one is in use and its own jobs have ended. */
const editions = new Map<string, { atlas: Promise<RegionTiles>; jobs: number }>();
let latest = '';

async function withAtlas<T>(files: MapFiles, work: (atlas: RegionTiles) => Promise<T>): Promise<T> {
  latest = files.edition;
  const open = editions.get(latest) ?? { atlas: openRegionTiles(files, tileCache), jobs: 0 };
  editions.set(latest, open);
  open.jobs++;
  try {
    const atlas = await open.atlas.catch((error) => {
      editions.delete(files.edition);
      throw error;
    });
    return await work(atlas);
  } finally {
    open.jobs--;
    for (const [edition, { atlas, jobs }] of editions) {
      if (edition === latest || jobs > 0) continue;
      editions.delete(edition);
      (await atlas).close();
    }
  }
}

export default async function runJob({ name, files, input }: Job): Promise<Outcome<unknown>> {
  try {
    return { result: await withAtlas<unknown>(files, (atlas) => JOBS[name](atlas, input)) };
  } catch (error) {
    if (error instanceof RegionError) return { fault: error.message };
    const { message, code } = error as NodeJS.ErrnoException;
    if (code) return { failure: message, code };
    throw error;
  }
}
