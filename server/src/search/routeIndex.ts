import { EARTH_RADIUS_M, type Position } from '@sentier/core/geo/sphere';
import type { Criteria } from '@sentier/core/search/criteria';
import type { RouteTraits } from '@sentier/core/search/filters';
import { filterMaskOf, exclusionMaskOf } from '@sentier/core/search/filterMask';
import { MAX_RADIUS_KM, RADIUS_STEP_KM, radiusKmOf, maxAwayM, RING_COUNT } from '@sentier/core/search/radius';
import type { FacetCounts } from '@sentier/core/search/facetCounts';
import { Grid, STRIDE } from './grid';
import { squaredChordTo, toSquaredChord, toUnitVector } from './squaredChord';

const RING_SPANS = Float64Array.from({ length: RING_COUNT }, (_, ring) =>
  toSquaredChord(maxAwayM(radiusKmOf(ring))),
);
const RINGS_PER_CHORD = EARTH_RADIUS_M / (RADIUS_STEP_KM * 1000);

/** The first ring that reaches this far, which must be within the last. */
function ringAt(span: number): number {
  // A chord is a few metres shorter than its arc at most, so it names this ring or the one before.
  const ring = Math.floor(Math.sqrt(span) * RINGS_PER_CHORD);
  return span > RING_SPANS[ring] ? ring + 1 : ring;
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

/** The listed routes, with just what it takes to filter, count and sort them. */
export class RouteIndex {
  private readonly grid = new Grid<IndexedRoute>();
  private readonly routes = new Map<string, IndexedRoute>();
  /** The profiles met so far. A point's tag in the grid is an index into this list. */
  private readonly profiles: number[] = [];
  private readonly tags = new Map<number, number>();

  put(route: IndexedRoute, traits: RouteTraits): void {
    this.remove(route.id);
    const profile = filterMaskOf(traits);
    if (!this.tags.has(profile)) this.tags.set(profile, this.profiles.push(profile) - 1);
    this.routes.set(route.id, route);
    this.grid.add(route, this.tags.get(profile)!);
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
    const { profiles } = this;
    const from = toUnitVector(search);
    const ruledOut = exclusionMaskOf(search);
    const maxSpan = toSquaredChord(maxAwayM(search.radiusKm));
    const matches: Match[] = [];
    let worstSpan = Infinity;
    let total = 0;
    let remaining = 0;
    for (const { items, points } of this.grid.cellsAround(search, search.radiusKm * 1000)) {
      for (let i = 0; i < items.length; i++) {
        const span = squaredChordTo(from, points, i * STRIDE);
        if (span > maxSpan || profiles[points[i * STRIDE + 3]] & ruledOut) continue;
        total++;
        if (span < after.squaredChord || (span === after.squaredChord && items[i].id <= after.id)) continue;
        remaining++;
        if (span > worstSpan) continue;
        insertInOrder(matches, { route: items[i], squaredChord: span }, limit);
        if (matches.length === limit) worstSpan = matches[limit - 1].squaredChord;
      }
    }
    return { total, matches, hasMore: remaining > limit };
  }

  starts(search: Search): Position[] {
    const from = toUnitVector(search);
    const ruledOut = exclusionMaskOf(search);
    const maxSpan = toSquaredChord(maxAwayM(search.radiusKm));
    return this.grid
      .cellsAround(search, search.radiusKm * 1000)
      .flatMap(({ items, points }) =>
        items.filter(
          (_, i) =>
            squaredChordTo(from, points, i * STRIDE) <= maxSpan &&
            !(this.profiles[points[i * STRIDE + 3]] & ruledOut),
        ),
      );
  }

  facetCounts(centre: Position): FacetCounts {
    const from = toUnitVector(centre);
    const counts = new Int32Array(this.profiles.length * RING_COUNT);
    const ringsUsed = new Uint8Array(this.profiles.length);
    for (const { points } of this.grid.cellsAround(centre, MAX_RADIUS_KM * 1000)) {
      for (let offset = 0; offset < points.length; offset += STRIDE) {
        const span = squaredChordTo(from, points, offset);
        if (span > RING_SPANS[RING_COUNT - 1]) continue;
        const ring = ringAt(span);
        const tag = points[offset + 3];
        counts[tag * RING_COUNT + ring]++;
        if (ring >= ringsUsed[tag]) ringsUsed[tag] = ring + 1;
      }
    }
    const census: FacetCounts = [];
    this.profiles.forEach((profile, tag) => {
      if (ringsUsed[tag] === 0) return;
      const row = [profile];
      for (let ring = 0; ring < ringsUsed[tag]; ring++) row.push(counts[tag * RING_COUNT + ring]);
      census.push(row);
    });
    return census;
  }

  nearest(position: Position): Match | undefined {
    const from = toUnitVector(position);
    let best: Match | undefined;
    for (const { items, points } of this.grid.allCells()) {
      items.forEach((route, i) => {
        const span = squaredChordTo(from, points, i * STRIDE);
        if (!best || span < best.squaredChord) best = { route, squaredChord: span };
      });
    }
    return best;
  }

  /** A route of the area that has the most. */
  inBusiestArea(): IndexedRoute | undefined {
    return this.grid.allCells().sort((a, b) => b.items.length - a.items.length)[0]?.items[0];
  }
}
