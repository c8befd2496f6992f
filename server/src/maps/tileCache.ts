import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { TileId } from '@sentier/core/map/tiles';
import type { FolderCache } from './folderCache';

/** Large enough for most tiles to take one trip to the thread pool. */
const IN_ONE_GO = { chunkSize: 128 * 1024 };

export const gzipTile = (bytes: Uint8Array): Promise<Buffer> => promisify(gzip)(bytes, IN_ONE_GO);
export const gunzipTile = (bytes: Uint8Array): Promise<Buffer> => promisify(gunzip)(bytes, IN_ONE_GO);

export function tileName(edition: string, { z, x, y }: TileId): string {
  return `${edition}-${z}-${x}-${y}.pbf.gz`;
}

/** A gzipped tile. One that fails its checksum, as a power cut can leave it, counts as absent and is drawn again. */
export async function readCachedTile(cache: FolderCache, name: string): Promise<Buffer | null> {
  const bytes = await cache.read(name);
  const unzipped = bytes && (await gunzipTile(bytes).catch(() => null));
  return unzipped?.length ? bytes : null;
}
