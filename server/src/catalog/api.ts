import { getRoute } from '@sentier/core/api/catalog';
import { LRUCache } from 'lru-cache';
import type { Feature } from '../http/api';
import { MAX_SMALL_BYTES } from '../http/rawBody';
import { requirePublished } from './read';
import { keepSurveyed } from './resurvey';
import { createDetailSender } from './sendDetail';

/** About 2,000 day routes, gzipped. */
const CACHED_DETAIL_BYTES = 24_000_000;

export const catalogApi: Feature = (api, services) => {
  const sendDetail = createDetailSender(api, services);
  const details = new LRUCache<string, Uint8Array>({
    maxSize: CACHED_DETAIL_BYTES,
    sizeCalculation: ({ buffer }) => buffer.byteLength,
  });

  api.serve(getRoute, async (call) => {
    const row = await requirePublished(services.db, call.params.id);
    const key = [row.id, row.revision, row.authorId].join(' ');
    const cached = details.get(key);
    // zlib's result is a view of a larger buffer, which a copy lets go.
    if (!cached)
      return sendDetail(call, row, { onBuilt: (gzipped) => details.set(key, new Uint8Array(gzipped)) });
    return api.sendGzippedJson(call.reply, { isLarge: cached.length > MAX_SMALL_BYTES, load: () => cached });
  });

  const stopping = new AbortController();
  api.app.addHook('onListen', async () => void keepSurveyed(services, stopping.signal));
  api.app.addHook('preClose', async () => stopping.abort());
};
