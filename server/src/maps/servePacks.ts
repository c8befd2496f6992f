import { open, stat } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { getPack, getPackInfo, type PackState } from '@sentier/core/api/maps';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { requirePublished } from '../catalog/read';
import type { Feature } from '../http/api';
import { Refusal } from '../http/refusal';
import type { CachedPack } from './packCache';
import type { MapFiles } from './regionFiles';

/** Well within the app's 15 s timeout. */
const INFO_WAIT_MS = 8_000;
/** How long a pack's file is trusted before it is checked against its checksum again. */
const TRUSTED_MS = 60_000;
/** Each read waits for an iteration of the event loop, which is long under load. A slow client holds one in memory. */
const READ_BYTES = 512 * 1024;
const REMEMBERED_PACKS = 5_000;
/** The pack of a day's route takes well under a second. */
const DAY_ROUTE_M = 30_000;

interface PackRequest {
  files: MapFiles;
  versionId: string;
  distanceM: number;
}

export const servePacks: Feature = (api, { db, region }) => {
  // The thread that draws tiles is running already, and has just read the terrain around the route on screen. It takes
  // one short pack at a time, so that most servers never start the other.
  const besideTiles = pLimit(1);
  function cut({ files, distanceM }: PackRequest, geometry: Uint8Array): Promise<CachedPack | null> {
    return distanceM <= DAY_ROUTE_M && besideTiles.activeCount === 0
      ? besideTiles(() => region.workers.run('pack', files, geometry))
      : region.workers.run('pack', files, geometry, 'bulk');
  }

  // Callers that ask for one pack at once share the work.
  const recent = new LRUCache<string, { stored: CachedPack | null }, PackRequest>({
    max: REMEMBERED_PACKS,
    ttl: TRUSTED_MS,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context }) {
      const trace = await db
        .selectFrom('routeTraces')
        .select('geometry')
        .where('versionId', '=', context.versionId)
        .executeTakeFirst();
      if (!trace) throw new Refusal(503, 'unavailable', 'This route has just changed: ask again');
      return { stored: await cut(context, trace.geometry) };
    },
  });

  async function packOf(routeId: string): Promise<CachedPack | null> {
    const { id: versionId, distanceM } = await requirePublished(db, routeId);
    const { files, range } = await region.map();
    if (!range) return null;
    const fetch = (forceRefresh: boolean) =>
      recent.forceFetch(`${files.edition} ${versionId}`, {
        context: { files, versionId, distanceM },
        forceRefresh,
      });
    const { stored } = await fetch(false);
    if (!stored) return null;
    // The cache may have dropped the file since.
    const found = await stat(stored.file).catch(() => null);
    return found?.size === stored.pack.sizeBytes ? stored : (await fetch(true)).stored;
  }

  api.serve(getPackInfo, async ({ params, reply }) => {
    const waiting = new AbortController();
    reply.header('cache-control', 'no-store');
    return Promise.race<PackState>([
      packOf(params.id).then((stored) =>
        stored ? { state: 'ready', ...stored.pack } : { state: 'no_map', coverage: 0 },
      ),
      sleep(INFO_WAIT_MS, { state: 'cutting' }, { signal: waiting.signal }),
    ]).finally(() => waiting.abort());
  });

  api.serve(getPack, async ({ params, query, reply }) => {
    const stored = await packOf(params.id);
    if (!stored) throw new Refusal(404, 'no_map', 'The region has no map of this route');
    const { md5, sizeBytes } = stored.pack;
    if (query.md5 && query.md5 !== md5)
      throw new Refusal(409, 'pack_changed', 'The pack has changed: ask for its details again');
    const file = await open(stored.file).catch(() => {
      throw new Refusal(503, 'unavailable', 'The pack has just left the cache: ask again');
    });
    return reply
      .type('application/vnd.sqlite3')
      .header('content-length', sizeBytes)
      .header('content-disposition', `attachment; filename="${params.id}.mbtiles"`)
      .header('etag', `"${md5}"`)
      .header('cache-control', 'no-store')
      .send(file.createReadStream({ highWaterMark: READ_BYTES }));
  });
};
