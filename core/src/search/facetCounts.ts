import type { Criteria } from './criteria';
import { FILTERS, perFilter, type Choices, type FilterName } from './filters';
import { bitOf, FILTER_MASK_BITS, exclusionMaskOf } from './filterMask';
import { RING_COUNT, ringOf } from './radius';

/**
 * How many routes of each filter mask start in each ring around a place. A row is a mask, then its counts from the
 * innermost ring outwards, less the zeros at the end.
 */
export type FacetCounts = number[][];

export interface MatchCounts {
  total: number;
  /** For each value of each filter, in order: the routes that have it and that pass the other filters. */
  options: Record<FilterName, number[]>;
}

/** Counts with no request. The radius must be a step of the slider. */
export function countMatches(facetCounts: FacetCounts, criteria: Criteria): MatchCounts {
  const excluded = exclusionMaskOf(criteria);
  const lastColumn = ringOf(criteria.radiusKm) + 1;
  const byBit = new Int32Array(FILTER_MASK_BITS);
  let total = 0;
  for (const row of facetCounts) {
    const failed = row[0] & excluded;
    // A route that fails two filters counts nowhere. One that fails a single filter counts for its value there.
    if (failed & (failed - 1)) continue;
    let count = 0;
    for (let column = Math.min(lastColumn, row.length - 1); column > 0; column--) count += row[column];
    if (!failed) total += count;
    for (let bits = failed || row[0]; bits; bits &= bits - 1) byBit[31 - Math.clz32(bits & -bits)] += count;
  }
  return { total, options: perFilter((name) => FILTERS[name].values.map((_, i) => byBit[bitOf(name, i)])) };
}

/** The number of matches at each step of the radius slider. */
export function totalsByRadius(facetCounts: FacetCounts, choices: Choices): number[] {
  const excluded = exclusionMaskOf(choices);
  const totals = new Array<number>(RING_COUNT).fill(0);
  for (const row of facetCounts) {
    if (row[0] & excluded) continue;
    for (let column = 1; column < row.length; column++) totals[column - 1] += row[column];
  }
  for (let ring = 1; ring < RING_COUNT; ring++) totals[ring] += totals[ring - 1];
  return totals;
}
