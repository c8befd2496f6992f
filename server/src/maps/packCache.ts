import { createHash } from 'node:crypto';
import { createReadStream, rmSync, statSync, utimesSync } from 'node:fs';
import type { Pack } from '@sentier/core/api/maps';
import { PACK_CAP_BYTES } from '@sentier/core/map/pack';
import { traceFromBytes } from '../catalog/traceBytes';
import type { RegionTiles } from './regionTiles';
import { cutPack, measureCoverage } from './cutPack';
import type { FolderCache } from './folderCache';

export interface CachedPack {
  file: string;
  pack: Pack;
}

async function md5Of(file: string): Promise<string> {
  const hash = createHash('md5');
  for await (const chunk of createReadStream(file, { highWaterMark: 1 << 20 })) hash.update(chunk);
  return hash.digest('hex');
}

/** The details that were stored with a pack, if its file is still there and still matches them. */
async function readDetails(cache: FolderCache, name: string): Promise<Pack | null> {
  try {
    const pack: Pack = JSON.parse(String(await cache.read(`${name}.json`)));
    const file = cache.pathOf(`${name}.mbtiles`);
    utimesSync(file, new Date(), new Date());
    return pack.md5 === (await md5Of(file)) ? pack : null;
  } catch {
    return null;
  }
}

/** The pack of a stored geometry, from the cache or into it. Null where the region has no map of it. */
export async function providePack(
  regionTiles: RegionTiles,
  cache: FolderCache,
  geometry: Uint8Array,
): Promise<CachedPack | null> {
  const name = `${regionTiles.edition}-${createHash('sha256').update(geometry).digest('hex').slice(0, 32)}`;
  const file = cache.pathOf(`${name}.mbtiles`);
  const cached = await readDetails(cache, name);
  if (cached) return { file, pack: cached };

  const trace = traceFromBytes(geometry);
  if (!regionTiles.basemap) return null;
  const coverage = await measureCoverage(regionTiles.basemap, trace);
  if (coverage === 0) return null;
  const tempFile = cache.tempPath();
  try {
    const zooms = await cutPack(tempFile, regionTiles, regionTiles.basemap.range, trace, PACK_CAP_BYTES);
    if (zooms.maxZoom < zooms.minZoom) return null;
    const pack = { sizeBytes: statSync(tempFile).size, md5: await md5Of(tempFile), ...zooms, coverage };
    cache.write(`${name}.json`, Buffer.from(JSON.stringify(pack)));
    cache.commit(tempFile, `${name}.mbtiles`);
    return { file, pack };
  } finally {
    rmSync(tempFile, { force: true });
  }
}
