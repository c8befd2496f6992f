import path from 'node:path';
import type { Position } from '@sentier/core/geo/sphere';
import type { Config } from '../config';
import { Refusal } from '../http/refusal';
import { packageFile } from '../packageFile';
import type { TileRange } from './basemap';
import type { MapCaches } from './maps.worker';
import { checkFolder, entryIn, findMapFiles, type MapFiles } from './regionFiles';
import { createMapWorkers, type MapWorkers } from './workers';

/** The archives as they are now, checked. `range` is null without a base map. */
export interface RegionMap {
  files: MapFiles;
  range: TileRange | null;
}

export interface Region {
  isSample: boolean;
  pathsFile: string | null;
  routesDir: string | null;
  /** Raw terrain heights in metres, one for each point, or null unless the terrain covers them all. */
  heightsAt(points: readonly Position[]): Promise<number[] | null>;
  /** Follows the archives when they are replaced. Refuses with `map_damaged` while one cannot be read. */
  map(): Promise<RegionMap>;
  caches: MapCaches;
  workers: MapWorkers;
  close(): Promise<void>;
}

const RECHECK_MS = 1_000;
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
    const range = files.basemap || files.terrain ? await workers.run('range', files, undefined) : null;
    if (known) report("The region's map files have changed: tiles and packs will be made again.");
    return (known = { files, range });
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
    caches,
    workers,
    close: workers.close,
  };
}
