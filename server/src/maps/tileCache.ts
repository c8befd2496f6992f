import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { TileId } from '@sentier/core/map/tiles';
import type { FolderCache } from './folderCache';

/** Large enough for most tiles to take one trip to the thread pool. */
const IN_ONE_GO = { chunkSize: 128 * 1024 };

export const gunzipTile = (bytes: Uint8Array): Promise<Buffer> => promisify(gunzip)(bytes, IN_ONE_GO);

export function tileName(edition: string, { z, x, y }: TileId): string {
  return `${edition}-${z}-${x}-${y}.pbf.gz`;
}

/** A gzipped file. One that fails its checksum, as a power cut can leave it, counts as absent and is made again. */
export async function readCachedGzip(cache: FolderCache, name: string): Promise<Buffer | null> {
  const bytes = await cache.read(name);
  const unzipped = bytes && (await gunzipTile(bytes).catch(() => null));
  return unzipped?.length ? bytes : null;
}

/** What `make` gives, gzipped, from the cache or into it. For worker threads. */
export async function cachedOrMade(
  cache: FolderCache,
  name: string,
  make: () => Promise<Uint8Array | null>,
): Promise<Buffer | null> {
  const cached = await readCachedGzip(cache, name);
  if (cached) return cached;
  const made = await make();
  if (!made?.length) return null;
  const gzipped = await promisify(gzip)(made, IN_ONE_GO);
  try {
    cache.write(name, gzipped);
  } catch {
    // A full disk costs speed, not the map.
  }
  return gzipped;
}
