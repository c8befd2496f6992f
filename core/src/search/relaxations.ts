import { activeFilters, withoutFilters, type Criteria } from './criteria';
import type { FilterName } from './filters';
import { radiusKmOf, ringOf } from './radius';
import { totalsByRadius, type FacetCounts } from './facetCounts';

/** One tap that turns a search with no result into one with `total` routes. */
export interface Relaxation {
  criteria: Criteria;
  total: number;
  dropped: FilterName[];
  isWider: boolean;
}

function subsetsOf<T>(items: readonly T[]): T[][] {
  return items.reduce<T[][]>((sets, item) => [...sets, ...sets.map((set) => [...set, item])], [[]]);
}

/** Drops these filters, then widens the radius no further than it takes to find a route. */
function relax(facetCounts: FacetCounts, criteria: Criteria, dropped: FilterName[]): Relaxation[] {
  const relaxed = withoutFilters(criteria, dropped);
  const now = ringOf(criteria.radiusKm);
  const totals = totalsByRadius(facetCounts, relaxed);
  const ring = totals.findIndex((total, at) => at >= now && total > 0);
  if (ring < 0) return [];
  return [
    {
      criteria: { ...relaxed, radiusKm: radiusKmOf(ring) },
      total: totals[ring],
      dropped,
      isWider: ring > now,
    },
  ];
}

/**
 * For a search with no result: the smallest radius that has routes, and the filter whose removal gives the most.
 * Where neither helps alone, the fewest filters to drop, with a wider radius if that is needed too.
 * Empty only when no route at all starts within the largest radius.
 */
export function relaxationsOf(facetCounts: FacetCounts, criteria: Criteria): Relaxation[] {
  const subsets = subsetsOf(activeFilters(criteria));
  const dropping = (count: number): Relaxation[] =>
    subsets
      .filter((names) => names.length === count)
      .flatMap((names) => relax(facetCounts, criteria, names))
      .sort((a, b) => a.criteria.radiusKm - b.criteria.radiusKm || b.total - a.total)
      .slice(0, 1);

  const wider = dropping(0);
  for (let count = 1; count <= activeFilters(criteria).length; count++) {
    const [best] = dropping(count);
    if (best && (!best.isWider || wider.length === 0)) return [...wider, best];
  }
  return wider;
}
