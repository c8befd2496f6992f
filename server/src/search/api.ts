import { suggestPlaces } from '@sentier/core/api/places';
import { positionIn } from '@sentier/core/api/query';
import { findRoutes, getFacetCounts, getNearestArea, getPins } from '@sentier/core/api/search';
import { metresBetween } from '@sentier/core/geo/sphere';
import { ANY_ROUTE } from '@sentier/core/search/criteria';
import type { Choices } from '@sentier/core/search/filters';
import { encodePins } from '@sentier/core/search/pins';
import { startChangePoller } from '../db/changePoller';
import type { Feature } from '../http/api';
import { CatalogReplica } from './catalogReplica';
import { readCursor } from './cursor';
import { createPageWriter } from './pages';

const JSON_TYPE = 'application/json; charset=utf-8';
const MAX_SUGGESTED_ROUTES = 10;

export const searchApi: Feature = async (api, { db, region, places, report }) => {
  const replica = new CatalogReplica(db, region.isSample);
  const { index } = replica;
  await replica.copyAll();
  const poller = await startChangePoller('Search', () => replica.catchUp(), report);
  const placePoller = await startChangePoller('Place search', () => places.catchUp(), report);
  const writePage = createPageWriter(db, replica, poller);
  // So that nobody's first letter waits for the tables to be built.
  api.app.addHook('onListen', async () => void (await places.suggest('', null)));
  api.app.addHook('onClose', async () => {
    places.close();
    await Promise.all([poller.stop(), placePoller.stop()]);
    await replica.settled();
  });

  api.serve(findRoutes, async ({ query, reply }) => {
    const after = query.cursor ? readCursor(query, query.cursor) : undefined;
    return reply.type(JSON_TYPE).send(await writePage(query, query.limit, after));
  });

  api.serve(getFacetCounts, async ({ query, reply }) => {
    await poller.fresh();
    return reply.type(JSON_TYPE).send(`{"census":${index.facetRowsJson(query)}}`);
  });

  api.serve(getPins, async ({ query }) => {
    await poller.fresh();
    const starts = index.starts(query);
    return { total: starts.length, pins: encodePins(starts) };
  });

  api.serve(getNearestArea, async ({ query }) => {
    await poller.fresh();
    const position = positionIn(query);
    const find = (choices: Choices) =>
      position ? index.nearest(position, choices) : index.inBusiestArea(choices);
    const match = find(query);
    const route = match ?? find(ANY_ROUTE);
    if (!route) return { area: null };
    const name = route.isSample ? null : (await places.nearestRealCommune(route)).name;
    const awayM = position && Math.round(metresBetween(position, route));
    return { area: { name, lat: route.lat, lng: route.lng, awayM, isMatch: route === match } };
  });

  api.serve(suggestPlaces, async ({ query }) => {
    await Promise.all([poller.fresh(), placePoller.fresh()]);
    const near = positionIn(query);
    const items = await places.suggest(query.q, near);
    const routes = index.titles
      .search(query.q, near, MAX_SUGGESTED_ROUTES)
      .map(({ id, title, activity, lat, lng, distanceM, durationMin }) => ({
        id,
        title,
        activity,
        start: { lat, lng },
        distanceM,
        durationMin,
      }));
    return { items, routes };
  });
};
