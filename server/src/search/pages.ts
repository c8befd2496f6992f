import { LRUCache } from 'lru-cache';
import { selectLive, toSummary } from '../catalog/read';
import type { ChangePoller } from '../db/changePoller';
import type { Db } from '../db/tables';
import { toCursor } from './cursor';
import type { CatalogReplica } from './catalogReplica';
import type { IndexedRoute, Rank, SortedSearch } from './routeIndex';
import { toMetres } from './squaredChord';

/** Enough for a national catalog of 45,000 routes. */
const CACHE_BYTES = 72 * 2 ** 20;
const MAX_ATTEMPTS = 3;

/** Gives the JSON of a page of results. */
export type PageWriter = (search: SortedSearch, limit: number, after?: Rank) => Promise<Buffer>;

function joinPage(
  total: number,
  items: { json: Buffer; awayM: number }[],
  nextCursor: string | null,
): Buffer {
  return Buffer.concat([
    Buffer.from(`{"total":${total},"items":[`),
    ...items.flatMap(({ json, awayM }, i) => [
      json,
      Buffer.from(`,"awayM":${awayM}}${i < items.length - 1 ? ',' : ''}`),
    ]),
    Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`),
  ]);
}

/** Descriptions are too large for the index: they are read on first use, and kept as JSON. */
export function createPageWriter(db: Db, replica: CatalogReplica, poller: ChangePoller): PageWriter {
  // Each value lacks its closing brace, for `awayM` to follow. A changed route is a new key.
  const summaries = new LRUCache<IndexedRoute, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (json) => json.length,
  });

  /** Leaves out the routes that the database no longer has, and says whether it is ahead of the index. */
  async function read(
    routes: IndexedRoute[],
  ): Promise<{ found: Map<IndexedRoute, Buffer>; isAhead: boolean }> {
    const found = new Map<IndexedRoute, Buffer>();
    const wanted = new Map<string, IndexedRoute>();
    for (const route of routes) {
      const json = summaries.get(route);
      if (json) found.set(route, json);
      else wanted.set(route.id, route);
    }
    if (wanted.size === 0) return { found, isAhead: false };

    const rows = await selectLive(db)
      .where('routes.id', 'in', [...wanted.keys()])
      .where('hidden', '=', 0)
      .execute();
    let isAhead = rows.length < wanted.size;
    for (const row of rows) {
      const route = wanted.get(row.routeId)!;
      const json = Buffer.from(JSON.stringify(toSummary(row)).slice(0, -1));
      found.set(route, json);
      if (row.revision === route.revision) summaries.set(route, json);
      else isAhead = true;
    }
    return { found, isAhead };
  }

  return async (search, limit, after) => {
    for (let attempt = 1; ; attempt++) {
      await poller.fresh();
      const { total, matches, hasMore } = replica.index.page(search, limit, after);
      const { found, isAhead } = await read(matches.map(({ route }) => route));
      if (isAhead && attempt < MAX_ATTEMPTS) {
        replica.suspectDeletions();
        continue;
      }

      const last = matches.at(-1);
      const nextCursor = hasMore && last ? toCursor(search, last) : null;
      const items = matches.flatMap(({ route, squaredChord }) => {
        const json = found.get(route);
        return json ? { json, awayM: Math.round(toMetres(squaredChord)) } : [];
      });
      return joinPage(total, items, nextCursor);
    }
  };
}
