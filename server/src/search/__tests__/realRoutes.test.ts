import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { hasRealData, realData } from '@sentier/core/__tests__/realData';
import { toCriteriaQuery } from '@sentier/core/api/search';
import { metresBetween } from '@sentier/core/geo/sphere';
import {
  anyCriteria,
  anySort,
  PLAIN_ORDERS,
  plainScan,
  plainCounts,
} from '@sentier/core/search/__tests__/plainScan';
import { countMatches, readFacetRows } from '@sentier/core/search/facetCounts';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';
import { selectLive, toSummary } from '../../catalog/read';

describe.skipIf(!hasRealData)('the published routes of the Cévennes and of Grenoble', () => {
  let server;
  let catalog;
  beforeAll(async () => {
    server = await startTestServer();
    const folder = path.join(server.sandbox.dir, 'grenoble');
    mkdirSync(folder);
    execFileSync('tar', ['-xzf', realData('routes/grenoble-club-gpx.tar.gz'), '-C', folder]);
    const tracks = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.gpx'));
    await server.sandbox.sentier('import', '--publish', realData('routes/cevennes-2021.geojson'));
    await server.sandbox.sentier(
      'import',
      '--publish',
      '--activity',
      'hike',
      ...tracks.map((name) => path.join(folder, name)),
    );
    catalog = (await selectLive(server.db).execute()).map(toSummary);
  });
  afterAll(() => server.close());

  test.each(['florac', 'grenoble'])(
    'are counted and listed around %s as a plain scan gives',
    async (name) => {
      const [{ lat, lng }] = (await server.guest.get(`/api/places?q=${name}`)).body.items;
      const routes = catalog.map((route) => ({ ...route, awayM: metresBetween({ lat, lng }, route.start) }));
      expect(routes.filter(({ awayM }) => awayM < 100_000).length).toBeGreaterThan(150);
      const { census } = (await server.guest.get(`/api/routes/counts?lat=${lat}&lng=${lng}`)).body;

      await fc.assert(
        fc.asyncProperty(anyCriteria, anySort, async (criteria, sort) => {
          expect(countMatches(readFacetRows(census), criteria)).toEqual(plainCounts(routes, criteria));
          const query = new URLSearchParams({ lat, lng, sort, limit: 100, ...toCriteriaQuery(criteria) });
          const expected = plainScan(routes, criteria).sort(
            (a, b) => PLAIN_ORDERS[sort](a, b) || (a.id < b.id ? -1 : 1),
          );
          const { total, items } = (await server.guest.get(`/api/routes?${query}`)).body;
          expect(total).toBe(expected.length);
          expect(items.map(({ id }) => id)).toEqual(expected.slice(0, 100).map(({ id }) => id));
        }),
      );
    },
  );
});
