import path from 'node:path';
import { setImmediate as nextTick } from 'node:timers/promises';
import type { Position } from '@sentier/core/geo/sphere';
import pLimit from 'p-limit';
import type { Config } from '../config';
import { Refusal } from '../http/refusal';
import { packageFile } from '../packageFile';
import type { TileRange } from './basemap';
import type { MapCaches } from './maps.worker';
import type { NamedFeature, NamedFeatureKind } from './namedFeatures';
import { checkFolder, entryIn, findMapFiles, type MapFiles } from './regionFiles';
import { createMapWorkers, type MapWorkers } from './workers';

/** The archives as they are now, checked. `range` is null without a base map. */
export interface RegionMap {
  files: MapFiles;
  range: TileRange | null;
  terrainCredit: string | null;
}

export interface Region {
  isSample: boolean;
  pathsFile: string | null;
  routesDir: string | null;
  /** Raw terrain heights in metres, one for each point, or null unless the terrain covers them all. */
  heightsAt(points: readonly Position[]): Promise<number[] | null>;
  /** Follows the archives when they are replaced. Refuses with `map_damaged` while one cannot be read. */
  map(): Promise<RegionMap>;
  /** The first call reads the whole base map, which takes minutes for a country. Later ones read a cached list. */
  namedFeatures(kinds: NamedFeatureKind[]): Promise<NamedFeature[]>;
  caches: MapCaches;
  workers: MapWorkers;
  close(): Promise<void>;
}

const RECHECK_MS = 1_000;
const NAME_CACHE_MB = 100;
const BYTES_PER_MB = 1_000_000;

/** Opens the region folder, and fails with a plain message if it is missing or one of its archives is unusable. */
export async function openRegion(config: Config, report: (line: string) => void): Promise<Region> {
  const folder = config.REGION_DIR ?? packageFile('sample');
  const isSample = folder === packageFile('sample');
  const encoding = isSample ? 'mapbox' : config.TERRAIN_ENCODING;
  checkFolder(folder);
  const cacheIn = (name: string, capMb: number) => ({
    folder: path.join(config.DATA_DIR, 'cache', name),
    capBytes: capMb * BYTES_PER_MB,
  });
  const caches = {
    tiles: cacheIn('tiles', config.TILE_CACHE_MB),
    packs: cacheIn('packs', config.PACK_CACHE_MB),
    names: cacheIn('names', NAME_CACHE_MB),
  };
  const workers = createMapWorkers(caches);

  let known: RegionMap | undefined;
  async function check(): Promise<RegionMap> {
    let files: MapFiles;
    try {
      files = findMapFiles(folder, encoding);
    } catch (error) {
      throw new Refusal(503, 'map_damaged', (error as Error).message);
    }
    if (files.edition === known?.files.edition) return known;
    const isEmpty = !files.basemap && !files.terrain;
    const content = isEmpty
      ? { range: null, terrainCredit: null }
      : await workers.run('describe', files, undefined);
    if (known) report("The region's map files have changed: tiles and packs will be made again.");
    return (known = { files, ...content });
  }

  let checked: Promise<RegionMap>;
  let recheckAtMs = 0;
  function map(): Promise<RegionMap> {
    if (performance.now() >= recheckAtMs) {
      recheckAtMs = Infinity;
      checked = check().finally(() => (recheckAtMs = performance.now() + RECHECK_MS));
    }
    return checked;
  }

  // A second caller waits for the first one's scan, and then finds it cached.
  const oneScanAtATime = pLimit(1);
  async function namedFeatures(kinds: NamedFeatureKind[]): Promise<NamedFeature[]> {
    const { files } = await map();
    if (!files.basemap) return [];
    const features: NamedFeature[] = [];
    for (const batch of await oneScanAtATime(() => workers.run('namedFeatures', files, kinds))) {
      features.push(...JSON.parse(batch));
      await nextTick();
    }
    return features;
  }

  await map().catch(async (error) => {
    await workers.close();
    throw error;
  });

  return {
    isSample,
    pathsFile: entryIn(folder, 'paths.osm.pbf'),
    routesDir: entryIn(folder, 'routes'),
    async heightsAt(points) {
      const { files } = await map();
      if (!files.terrain) return null;
      const latLngs = new Float64Array(2 * points.length);
      points.forEach(({ lat, lng }, i) => {
        latLngs[2 * i] = lat;
        latLngs[2 * i + 1] = lng;
      });
      return workers.run('heights', files, latLngs);
    },
    map,
    namedFeatures,
    caches,
    workers,
    close: workers.close,
  };
}
