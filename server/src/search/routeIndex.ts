import { EARTH_RADIUS_M, type Position } from '@sentier/core/geo/sphere';
import type { Criteria } from '@sentier/core/search/criteria';
import type { RouteTraits } from '@sentier/core/search/filters';
import { filterMaskOf, exclusionMaskOf } from '@sentier/core/search/filterMask';
import { MAX_RADIUS_KM, RADIUS_STEP_KM, radiusKmOf, maxAwayM, RING_COUNT } from '@sentier/core/search/radius';
import type { FacetCounts } from '@sentier/core/search/facetCounts';
import { Grid, STRIDE } from './grid';
import { squaredChordTo, toSquaredChord, toUnitVector } from './squaredChord';

const RING_SQUARED_CHORDS = Float64Array.from({ length: RING_COUNT }, (_, ring) =>
  toSquaredChord(maxAwayM(radiusKmOf(ring))),
);
const RINGS_PER_CHORD = EARTH_RADIUS_M / (RADIUS_STEP_KM * 1000);

/** The first ring that reaches this far, which must be within the last. */
function ringAt(squaredChord: number): number {
  // A chord is a few metres shorter than its arc at most, so it names this ring or the one before.
  const ring = Math.floor(Math.sqrt(squaredChord) * RINGS_PER_CHORD);
  return squaredChord > RING_SQUARED_CHORDS[ring] ? ring + 1 : ring;
}

/** A listed route, at its start. */
export interface IndexedRoute extends Position {
  id: string;
  revision: number;
  isSample: boolean;
}

export interface Match {
  route: IndexedRoute;
  squaredChord: number;
}

/** A place in the order of results: by distance, then by ID, since many routes share a start. */
export interface Rank {
  squaredChord: number;
  id: string;
}

export type Search = Position & Criteria;

const BEFORE_ALL: Rank = { squaredChord: -1, id: '' };

function insertInOrder(matches: Match[], match: Match, limit: number): void {
  let at = matches.length;
  for (; at > 0; at--) {
    const other = matches[at - 1];
    if (
      other.squaredChord < match.squaredChord ||
      (other.squaredChord === match.squaredChord && other.route.id < match.route.id)
    )
      break;
    if (at < limit) matches[at] = other;
  }
  if (at < limit) matches[at] = match;
}

/** The listed routes in a spatial grid. A search scans the cells that its circle touches, and tests each route's filter mask. */
export class RouteIndex {
  private readonly grid = new Grid<IndexedRoute>();
  private readonly routes = new Map<string, IndexedRoute>();
  /** The filter masks met so far. A point's tag in the grid is an index into this list. */
  private readonly filterMasks: number[] = [];
  private readonly tags = new Map<number, number>();

  put(route: IndexedRoute, traits: RouteTraits): void {
    this.remove(route.id);
    const filterMask = filterMaskOf(traits);
    if (!this.tags.has(filterMask)) this.tags.set(filterMask, this.filterMasks.push(filterMask) - 1);
    this.routes.set(route.id, route);
    this.grid.add(route, this.tags.get(filterMask)!);
  }

  remove(id: string): void {
    const route = this.routes.get(id);
    if (!route) return;
    this.routes.delete(id);
    this.grid.remove(route);
  }

  /** The first `limit` matches that rank behind `after`. */
  page(
    search: Search,
    limit: number,
    after: Rank = BEFORE_ALL,
  ): { total: number; matches: Match[]; hasMore: boolean } {
    const { filterMasks } = this;
    const from = toUnitVector(search);
    const excluded = exclusionMaskOf(search);
    const maxSquaredChord = toSquaredChord(maxAwayM(search.radiusKm));
    const matches: Match[] = [];
    let worstSquaredChord = Infinity;
    let total = 0;
    let remaining = 0;
    for (const { items, points } of this.grid.cellsAround(search, search.radiusKm * 1000)) {
      for (let i = 0; i < items.length; i++) {
        const squaredChord = squaredChordTo(from, points, i * STRIDE);
        if (squaredChord > maxSquaredChord || filterMasks[points[i * STRIDE + 3]] & excluded) continue;
        total++;
        if (
          squaredChord < after.squaredChord ||
          (squaredChord === after.squaredChord && items[i].id <= after.id)
        )
          continue;
        remaining++;
        if (squaredChord > worstSquaredChord) continue;
        insertInOrder(matches, { route: items[i], squaredChord }, limit);
        if (matches.length === limit) worstSquaredChord = matches[limit - 1].squaredChord;
      }
    }
    return { total, matches, hasMore: remaining > limit };
  }

  starts(search: Search): Position[] {
    const from = toUnitVector(search);
    const excluded = exclusionMaskOf(search);
    const maxSquaredChord = toSquaredChord(maxAwayM(search.radiusKm));
    return this.grid
      .cellsAround(search, search.radiusKm * 1000)
      .flatMap(({ items, points }) =>
        items.filter(
          (_, i) =>
            squaredChordTo(from, points, i * STRIDE) <= maxSquaredChord &&
            !(this.filterMasks[points[i * STRIDE + 3]] & excluded),
        ),
      );
  }

  facetCounts(centre: Position): FacetCounts {
    const from = toUnitVector(centre);
    const counts = new Int32Array(this.filterMasks.length * RING_COUNT);
    const ringsUsed = new Uint8Array(this.filterMasks.length);
    for (const { points } of this.grid.cellsAround(centre, MAX_RADIUS_KM * 1000)) {
      for (let offset = 0; offset < points.length; offset += STRIDE) {
        const squaredChord = squaredChordTo(from, points, offset);
        if (squaredChord > RING_SQUARED_CHORDS[RING_COUNT - 1]) continue;
        const ring = ringAt(squaredChord);
        const tag = points[offset + 3];
        counts[tag * RING_COUNT + ring]++;
        if (ring >= ringsUsed[tag]) ringsUsed[tag] = ring + 1;
      }
    }
    const facetCounts: FacetCounts = [];
    this.filterMasks.forEach((filterMask, tag) => {
      if (ringsUsed[tag] === 0) return;
      const row = [filterMask];
      for (let ring = 0; ring < ringsUsed[tag]; ring++) row.push(counts[tag * RING_COUNT + ring]);
      facetCounts.push(row);
    });
    return facetCounts;
  }

  nearest(position: Position): Match | undefined {
    const from = toUnitVector(position);
    let best: Match | undefined;
    for (const { items, points } of this.grid.allCells()) {
      items.forEach((route, i) => {
        const squaredChord = squaredChordTo(from, points, i * STRIDE);
        if (!best || squaredChord < best.squaredChord) best = { route, squaredChord };
      });
    }
    return best;
  }

  /** A route of the area that has the most. */
  inBusiestArea(): IndexedRoute | undefined {
    return this.grid.allCells().sort((a, b) => b.items.length - a.items.length)[0]?.items[0];
  }
}
