import { metresBetween, travel } from '@sentier/core/geo/sphere';
import {
  anyCriteria,
  anyRoute,
  anySort,
  PLAIN_ORDERS,
  plainScan,
  plainCounts,
} from '@sentier/core/search/__tests__/plainScan';
import { countMatches, readFacetRows } from '@sentier/core/search/facetCounts';
import { filterMaskOf } from '@sentier/core/search/filterMask';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RouteIndex } from '../routeIndex';
import { toMetres } from '../squaredChord';

// The Alps, the edge of a cell, Greenwich, Réunion, French Guiana, the date line and the far north.
const anyCentre = fc.constantFrom(
  ...[
    [45.92, 6.87],
    [45, 6],
    [43.2, -0.01],
    [-21.1, 55.5],
    [4.9, -52.3],
    [0.1, 179.9],
    [88.9, 10],
    [89.5, 10],
  ].map(([lat, lng]) => ({ lat, lng })),
);
const anyBearing = fc.oneof(fc.constantFrom(0, 90, 180, 270), fc.nat(359));
/** IDs repeat, so that routes are replaced. A change with no route removes one. */
const anyChanges = fc.array(fc.tuple(fc.nat(80), anyBearing, fc.option(anyRoute, { freq: 8 })), {
  maxLength: 150,
  size: 'max',
});

function indexed(centre, changes) {
  const index = new RouteIndex();
  const routes = new Map();
  for (const [number, bearing, route] of changes) {
    const id = `route-${number}`;
    if (route) {
      const listed = {
        ...route,
        id,
        title: id,
        revision: 1,
        isSample: false,
        ...travel(centre, bearing, route.awayM),
      };
      index.put(listed, route);
      routes.set(id, { ...route, ...listed });
    } else {
      index.remove(id);
      routes.delete(id);
    }
  }
  return { index, routes: [...routes.values()] };
}

test('the live count and every option count equal a plain scan, at band and radius edges too', () => {
  fc.assert(
    fc.property(anyCentre, anyChanges, anyCriteria, (centre, changes, criteria) => {
      const { index, routes } = indexed(centre, changes);
      // One count must leave nothing behind for the next.
      index.facetRowsJson(travel(centre, 0, 20_000));
      expect(countMatches(readFacetRows(JSON.parse(index.facetRowsJson(centre))), criteria)).toEqual(
        plainCounts(routes, criteria),
      );
    }),
    { numRuns: 400 },
  );
});

test('pages and pins hold the routes of a plain scan, once each, in each order', () => {
  fc.assert(
    fc.property(
      anyCentre,
      anyChanges,
      anyCriteria,
      anySort,
      fc.integer({ min: 1, max: 9 }),
      (centre, changes, criteria, sort, limit) => {
        const { index, routes } = indexed(centre, changes);
        const search = { ...centre, ...criteria, sort };
        const expected = plainScan(routes, criteria);
        const paged = [];
        for (let more = true; more;) {
          const { total, matches, hasMore } = index.page(search, limit, paged.at(-1));
          expect(total).toBe(expected.length);
          expect(matches.length).toBe(Math.min(limit, total - paged.length));
          paged.push(...matches);
          more = hasMore;
        }
        const ids = (some) => some.map(({ id }) => id).sort();
        expect(ids(paged.map(({ route }) => route))).toEqual(ids(expected));
        expect(ids(index.starts(search))).toEqual(ids(expected));
        paged.forEach(({ route, squaredChord }, i) => {
          expect(toMetres(squaredChord)).toBeCloseTo(metresBetween(centre, route), 5);
          expect(PLAIN_ORDERS[sort](paged[i - 1]?.route ?? route, route)).toBeLessThanOrEqual(0);
        });
      },
    ),
    { numRuns: 400 },
  );
});

test('the nearest match is that of a plain scan, however far, and the busiest area holds a match', () => {
  fc.assert(
    fc.property(anyCentre, anyChanges, anyCriteria, (centre, changes, criteria) => {
      const { index, routes } = indexed(centre, changes);
      const matches = plainScan(routes, { ...criteria, radiusKm: Infinity });
      expect(index.nearest(centre, criteria)?.awayM ?? Infinity).toBe(
        Math.min(...matches.map(({ awayM }) => awayM)),
      );
      const busiest = index.inBusiestArea(criteria);
      expect(matches.some(({ id }) => id === busiest?.id)).toBe(matches.length > 0);
    }),
  );
});

test('counts of any number of digits are written whole, and an empty index has no row', () => {
  const centre = { lat: 45, lng: 6 };
  expect(new RouteIndex().facetRowsJson(centre)).toBe('[]');
  const [route] = fc.sample(anyRoute, 1);
  const perRing = [1009, 0, 10, 9];
  const changes = perRing.flatMap((count, ring) =>
    Array.from({ length: count }, (_, i) => [`${ring}-${i}`, 0, { ...route, awayM: ring * 5000 + 100 }]),
  );
  expect(JSON.parse(indexed(centre, changes).index.facetRowsJson(centre))).toEqual([
    [filterMaskOf(route), ...perRing],
  ]);
});
