import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { TileId } from '@sentier/core/map/tiles';
import type { FolderCache } from './folderCache';

export const gunzipTile = promisify(gunzip);

export function tileName(edition: string, { z, x, y }: TileId): string {
  return `${edition}-${z}-${x}-${y}.pbf.gz`;
}

/** A gzipped tile. One that fails its checksum, as a power cut can leave it, counts as absent and is drawn again. */
export async function readCachedTile(cache: FolderCache, name: string): Promise<Buffer | null> {
  const bytes = await cache.read(name);
  const unzipped = bytes && (await gunzipTile(bytes, { chunkSize: 256 * 1024 }).catch(() => null));
  return unzipped?.length ? bytes : null;
}
