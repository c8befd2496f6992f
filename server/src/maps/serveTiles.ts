import { getMapInfo, getTile, TILE_PATH_TEMPLATE } from '@sentier/core/api/maps';
import { isOnEarth, type TileId } from '@sentier/core/map/tiles';
import { LRUCache } from 'lru-cache';
import type { Feature } from '../http/api';
import { acceptsGzip } from '../http/compression';
import { notFound } from '../http/refusal';
import { FolderCache } from './folderCache';
import type { MapFiles } from './regionFiles';
import { gunzipTile, readCachedGzip, tileName } from './tileCache';

const MEMORY_CACHE_BYTES = 16_000_000;
const ENTRY_BYTES = 200;

export const serveTiles: Feature = (api, { region }) => {
  const onDisk = new FolderCache(region.caches.tiles);
  // Callers that ask for one tile at once share the work.
  const inMemory = new LRUCache<string, Uint8Array, { files: MapFiles; tile: TileId }>({
    maxSize: MEMORY_CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length + ENTRY_BYTES,
    ignoreFetchAbort: true,
    fetchMethod: async (name, _, { context: { files, tile } }) =>
      (await readCachedGzip(onDisk, name)) ?? (await region.workers.run('tile', files, tile)),
  });

  api.serve(getMapInfo, async ({ reply }) => {
    const { files, range, terrainCredit } = await region.map();
    const path = `${TILE_PATH_TEMPLATE}?v=${files.edition}`;
    reply.header('cache-control', 'no-cache');
    return { isSample: region.isSample, tiles: range && { path, ...range }, terrainCredit };
  });

  api.serve(getTile, async ({ params: tile, query, request, reply }) => {
    if (!isOnEarth(tile)) throw notFound('tile');
    const { files, range } = await region.map();
    const bytes =
      range && (await inMemory.fetch(tileName(files.edition, tile), { context: { files, tile } }));
    reply.header(
      'cache-control',
      query.v === files.edition ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
    if (!bytes?.length) return reply.status(204).send();
    reply.type('application/vnd.mapbox-vector-tile').header('vary', 'accept-encoding');
    return acceptsGzip(request)
      ? reply.header('content-encoding', 'gzip').send(bytes)
      : reply.send(await gunzipTile(bytes));
  });
};
