import type { Criteria } from './criteria';
import { FILTERS, perFilter, type Choices, type FilterName } from './filters';
import { bitOf, bitsIn, excludedBits, FILTER_MASK_BITS } from './filterMask';
import { RING_COUNT, ringOf } from './radius';

/**
 * How many routes of each filter mask start in each ring around a place, as the server sends it. A row is a mask, then
 * its counts from the innermost ring outwards, less the zeros at the end.
 */
export type FacetRows = number[][];

/** The same, read once for the many counts that follow. `within[ring]` includes the rings inside that one. */
export type FacetCounts = { bits: number[]; within: number[] }[];

export interface MatchCounts {
  total: number;
  /** For each value of each filter, in order: the routes that have it and that pass the other filters. */
  options: Record<FilterName, number[]>;
}

export function readFacetRows(rows: FacetRows): FacetCounts {
  return rows.map(([mask, ...counts]) => {
    const within = [counts[0]];
    for (let ring = 1; ring < RING_COUNT; ring++) within.push(within[ring - 1] + (counts[ring] ?? 0));
    return { bits: bitsIn(mask), within };
  });
}

/** Counts with no request. The radius must be a step of the slider. */
export function countMatches(facetCounts: FacetCounts, criteria: Criteria): MatchCounts {
  const excluded = excludedBits(criteria);
  const ring = ringOf(criteria.radiusKm);
  const byBit = new Int32Array(FILTER_MASK_BITS);
  let total = 0;
  for (const { bits, within } of facetCounts) {
    const count = within[ring];
    if (count === 0) continue;
    // A route that fails two filters counts nowhere. One that fails a single filter counts for its value there.
    const failed = bits.filter((bit) => excluded[bit]);
    if (failed.length === 1) byBit[failed[0]] += count;
    if (failed.length > 0) continue;
    total += count;
    for (const bit of bits) byBit[bit] += count;
  }
  return { total, options: perFilter((name) => FILTERS[name].values.map((_, i) => byBit[bitOf(name, i)])) };
}

/** The number of matches at each step of the radius slider. */
export function totalsByRadius(facetCounts: FacetCounts, choices: Choices): number[] {
  const excluded = excludedBits(choices);
  const totals = new Array<number>(RING_COUNT).fill(0);
  for (const { bits, within } of facetCounts) {
    if (bits.some((bit) => excluded[bit])) continue;
    for (let ring = 0; ring < RING_COUNT; ring++) totals[ring] += within[ring];
  }
  return totals;
}
