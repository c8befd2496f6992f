import { workerData } from 'piscina';
import type { TileId } from '@sentier/core/map/tiles';
import { openRegionTiles, type RegionTiles } from './regionTiles';
import { RegionError } from './regionError';
import { FolderCache, type CacheSettings } from './folderCache';
import { providePack } from './packCache';
import type { NamedFeature, NamedFeatureKind } from './namedFeatures';
import { cachedOrMade, gunzipTile } from './tileCache';
import type { MapFiles } from './regionFiles';

export interface MapCaches {
  tiles: CacheSettings;
  packs: CacheSettings;
  names: CacheSettings;
}

const settings: MapCaches = workerData;
const tileCache = new FolderCache(settings.tiles);
const packCache = new FolderCache(settings.packs);
const nameCache = new FolderCache(settings.names);

/** The main thread parses this many in a millisecond or two. */
const FEATURES_PER_BATCH = 2_000;

/** A copy, because a small Buffer would take the whole block that it lies in to the main thread. */
const copyOf = (bytes: Buffer | null): Uint8Array => new Uint8Array(bytes ?? []);

async function creditOf(html: string | undefined): Promise<string | null> {
  if (!html) return null;
  const { convert } = await import('html-to-text');
  const text = convert(html, { selectors: [{ selector: 'a', options: { ignoreHref: true } }] });
  return text.replace(/\s+/g, ' ').trim() || null;
}

const JOBS = {
  describe: async ({ basemap, terrain }: RegionTiles) => ({
    range: basemap?.range ?? null,
    terrainCredit: await creditOf(terrain?.attribution),
  }),
  heights: async ({ terrain }: RegionTiles, latLngs: Float64Array) => terrain?.heightsAt(latLngs) ?? null,
  tile: async (regionTiles: RegionTiles, tile: TileId) => copyOf(await regionTiles.tile(tile)),
  pack: (regionTiles: RegionTiles, geometry: Uint8Array) => providePack(regionTiles, packCache, geometry),

  async thumbnail(regionTiles: RegionTiles, { name, outline }: { name: string; outline: string }) {
    const { drawThumbnail } = await import('./thumbnail');
    return copyOf(await cachedOrMade(tileCache, name, () => drawThumbnail(regionTiles, outline)));
  },

  /** As batches of JSON, since receiving a country's features as objects would stall the main thread. */
  async namedFeatures({ basemap, edition }: RegionTiles, kinds: NamedFeatureKind[]) {
    const gzipped = await cachedOrMade(nameCache, `${edition}.json.gz`, async () => {
      const { scanNamedFeatures } = await import('./namedFeatures');
      return basemap && Buffer.from(JSON.stringify(await scanNamedFeatures(basemap)));
    });
    const all: NamedFeature[] = gzipped ? JSON.parse(String(await gunzipTile(gzipped))) : [];
    const wanted = all.filter(({ kind }) => kinds.includes(kind));
    return Array.from({ length: Math.ceil(wanted.length / FEATURES_PER_BATCH) }, (_, i) =>
      JSON.stringify(wanted.slice(i * FEATURES_PER_BATCH, (i + 1) * FEATURES_PER_BATCH)),
    );
  },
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
