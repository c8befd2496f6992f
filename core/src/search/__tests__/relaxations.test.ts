import fc from 'fast-check';
import { expect, test } from 'vitest';
import { criteriaQuery, toCriteriaQuery } from '../../api/search';
import { activeFilters, ANY_ROUTE, chosenOptions, withToggled } from '../criteria';
import { readFacetRows } from '../facetCounts';
import { filterMaskOf } from '../filterMask';
import { ringOf } from '../radius';
import { relaxationsOf } from '../relaxations';
import { anyCriteria, anyRoute, plainScan } from './plainScan';

const facetRowsOf = (routes) =>
  routes
    .filter(({ awayM }) => awayM <= 100_000)
    .map((route) => [filterMaskOf(route), ...new Array(Math.max(0, ringOf(route.awayM / 1000))).fill(0), 1]);

test('every search with no result has a true way out, unless nothing lies within 100 km', () => {
  fc.assert(
    fc.property(fc.array(anyRoute, { maxLength: 12 }), anyCriteria, (routes, criteria) => {
      const count = (change) => plainScan(routes, { ...criteria, ...change }).length;
      fc.pre(count({}) === 0);
      const ways = relaxationsOf(readFacetRows(facetRowsOf(routes)), criteria);
      expect(ways.length > 0).toBe(routes.some(({ awayM }) => awayM <= 100_000));
      for (const way of ways) {
        expect(way.total).toBeGreaterThan(0);
        expect(way.total).toBe(count(way.criteria));
      }

      const wider = ways.find(({ dropped }) => dropped.length === 0);
      expect(wider !== undefined).toBe(count({ radiusKm: 100 }) > 0);
      if (wider) expect(count({ radiusKm: wider.criteria.radiusKm - 5 })).toBe(0);

      const most = Math.max(0, ...activeFilters(criteria).map((name) => count({ [name]: [] })));
      if (most > 0)
        expect(ways.at(-1)).toMatchObject({ total: most, isWider: false, dropped: [expect.any(String)] });
    }),
    { numRuns: 500 },
  );
});

test('criteria survive the trip through a query string', () => {
  fc.assert(
    fc.property(anyCriteria, (criteria) => {
      expect(criteriaQuery.parse(toCriteriaQuery(criteria))).toEqual(criteria);
    }),
  );
});

test('toggling keeps the values of a filter in their own order', () => {
  const [short, long] = [
    { name: 'length', value: '0-5' },
    { name: 'length', value: '50-' },
  ];
  const both = withToggled(withToggled(ANY_ROUTE, long), short);
  expect(chosenOptions(both)).toEqual([short, long]);
  expect(chosenOptions(withToggled(both, short))).toEqual([long]);
});
