import { positionIn } from '@sentier/core/api/query';
import { findRoutes, getFacetCounts, getNearestArea, getPins } from '@sentier/core/api/search';
import { encodePins } from '@sentier/core/search/pins';
import { startChangePoller } from '../db/changePoller';
import type { Feature } from '../http/api';
import { nearestCommuneName } from '../places/nearestCommune';
import { readCursor } from './cursor';
import { CatalogReplica } from './catalogReplica';
import { createPageWriter } from './pages';
import { toMetres } from './squaredChord';

const JSON_TYPE = 'application/json; charset=utf-8';

export const searchApi: Feature = async (api, { db, region, report }) => {
  const replica = new CatalogReplica(db, region.isSample);
  const { index } = replica;
  const poller = await startChangePoller('Search', () => replica.catchUp(), report);
  api.app.addHook('onClose', () => poller.stop());
  const writePage = createPageWriter(db, replica, poller);

  api.serve(findRoutes, async ({ query, reply }) => {
    const after = query.cursor ? readCursor(query, query.cursor) : undefined;
    return reply.type(JSON_TYPE).send(await writePage(query, query.limit, after));
  });

  api.serve(getFacetCounts, async ({ query, reply }) => {
    await poller.fresh();
    // Checking thousands of numbers against the schema would take longer than counting them.
    return reply.type(JSON_TYPE).send(JSON.stringify({ census: index.facetCounts(query) }));
  });

  api.serve(getPins, async ({ query }) => {
    await poller.fresh();
    const starts = index.starts(query);
    return { total: starts.length, pins: encodePins(starts) };
  });

  api.serve(getNearestArea, async ({ query }) => {
    await poller.fresh();
    const position = positionIn(query);
    const nearest = position && index.nearest(position);
    const route = nearest?.route ?? index.inBusiestArea();
    if (!route) return { area: null };
    const name = route.isSample ? null : nearestCommuneName(route);
    return {
      area: {
        name,
        lat: route.lat,
        lng: route.lng,
        awayM: nearest ? Math.round(toMetres(nearest.squaredChord)) : null,
      },
    };
  });
};
