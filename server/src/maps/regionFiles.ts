import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import path from 'node:path';
import type { Config } from '../config';
import { packageFile } from '../packageFile';
import { RegionError } from './regionError';

export const MAPS_WORKER = packageFile('dist/server/maps.worker.js');

/** The region's two archives as they are now. */
export interface MapFiles {
  basemap: string | null;
  terrain: string | null;
  encoding: Config['TERRAIN_ENCODING'];
  /** Changes with either file, and with the code that draws tiles. Everything cached is named after it. */
  edition: string;
}

export function checkFolder(folder: string): void {
  const stats = statSync(folder, { throwIfNoEntry: false });
  if (stats?.isDirectory()) return;
  throw new RegionError(`REGION_DIR: ${folder} ${stats ? 'is not a folder' : 'does not exist'}`);
}

export function entryIn(folder: string, name: string): string | null {
  const entry = path.join(folder, name);
  return statSync(entry, { throwIfNoEntry: false }) ? entry : null;
}

function archiveIn(folder: string, name: string): string | null {
  const pmtiles = entryIn(folder, `${name}.pmtiles`);
  const mbtiles = entryIn(folder, `${name}.mbtiles`);
  if (pmtiles && mbtiles)
    throw new RegionError(`The region holds both ${name}.pmtiles and ${name}.mbtiles. Remove one.`);
  return pmtiles ?? mbtiles;
}

export function findMapFiles(folder: string, encoding: MapFiles['encoding']): MapFiles {
  const basemap = archiveIn(folder, 'basemap');
  const terrain = archiveIn(folder, 'terrain');
  const states = [basemap, terrain, MAPS_WORKER].map((file) => {
    const stats = file ? statSync(file, { throwIfNoEntry: false }) : undefined;
    return [file, stats?.size, stats?.mtimeMs, stats?.ino];
  });
  const edition = createHash('sha1')
    .update(JSON.stringify([states, encoding]))
    .digest('hex')
    .slice(0, 12);
  return { basemap, terrain, encoding, edition };
}
