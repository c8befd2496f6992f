import { positionIn } from '@sentier/core/api/query';
import { findRoutes, getCensus, getNearestArea, getPins } from '@sentier/core/api/search';
import { encodePins } from '@sentier/core/search/pins';
import { followDatabase } from '../db/follower';
import type { Feature } from '../http/api';
import { nearestCommuneName } from '../places/nearestCommune';
import { readCursor } from './cursor';
import { CatalogMirror } from './mirror';
import { createPageWriter } from './pages';
import { toMetres } from './span';

const JSON_TYPE = 'application/json; charset=utf-8';
const URGENT = { urgent: true };

export const searchApi: Feature = async (api, { db, region, report }) => {
  const mirror = new CatalogMirror(db, region.isSample);
  const { index } = mirror;
  const follower = await followDatabase('Search', () => mirror.catchUp(), report);
  api.app.addHook('onClose', () => follower.stop());
  const writePage = createPageWriter(db, mirror, follower);

  api.serve(
    findRoutes,
    async ({ query, reply }) => {
      const after = query.cursor ? readCursor(query, query.cursor) : undefined;
      return reply.type(JSON_TYPE).send(await writePage(query, query.limit, after));
    },
    URGENT,
  );

  api.serve(
    getCensus,
    async ({ query, reply }) => {
      await follower.fresh();
      // Checking thousands of numbers against the schema would take longer than counting them.
      return reply.type(JSON_TYPE).send(JSON.stringify({ census: index.census(query) }));
    },
    URGENT,
  );

  api.serve(
    getPins,
    async ({ query }) => {
      await follower.fresh();
      const starts = index.starts(query);
      return { total: starts.length, pins: encodePins(starts) };
    },
    URGENT,
  );

  api.serve(getNearestArea, async ({ query }) => {
    await follower.fresh();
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
        awayM: nearest ? Math.round(toMetres(nearest.span)) : null,
      },
    };
  });
};
