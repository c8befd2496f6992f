import { EARTH_RADIUS_M, type Position } from '@sentier/core/geo/sphere';
import type { RouteSummary } from '@sentier/core/route/model';
import type { Criteria } from '@sentier/core/search/criteria';
import { bitsIn, excludedBits, filterMaskOf } from '@sentier/core/search/filterMask';
import type { Choices, RouteTraits } from '@sentier/core/search/filters';
import { MAX_RADIUS_KM, maxAwayM, RADIUS_STEP_KM, radiusKmOf, RING_COUNT } from '@sentier/core/search/radius';
import type { Sort } from '@sentier/core/search/sort';
import { TitleIndex } from '@sentier/core/search/text/titleIndex';
import { FacetTable } from './facetTable';
import { Grid, STRIDE, TAG } from './grid';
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

type Shown = 'id' | 'title' | 'activity' | 'distanceM' | 'durationMin' | 'ratingAvg' | 'ratingCount';

/** A listed route, at its start. */
export interface IndexedRoute extends Position, Pick<RouteSummary, Shown | 'isSample'> {
  revision: number;
}

/** A place in the order of results: by the sort's key, by distance, then by ID, since many routes share a start. */
export interface Rank {
  sortKey: number;
  squaredChord: number;
  id: string;
}

export interface Match extends Rank {
  route: IndexedRoute;
}

export type Search = Position & Criteria;
export type SortedSearch = Search & { sort: Sort };

/** More reviews than a route can have, so that their number only settles ties between equal ratings. */
const MAX_RATING_COUNT = 2 ** 32;

/** Lowest first. */
const SORT_KEYS: Record<Sort, (route: IndexedRoute) => number> = {
  nearest: () => 0,
  duration: (route) => route.durationMin,
  rating: (route) => 0 - Math.round(route.ratingAvg * 100) * MAX_RATING_COUNT - route.ratingCount,
};

/** Negative if the route ranks before `rank`. Its ID is read only for a tie. */
function compare(sortKey: number, squaredChord: number, route: IndexedRoute, rank: Rank): number {
  const gap = sortKey - rank.sortKey || squaredChord - rank.squaredChord;
  return gap || (route.id < rank.id ? -1 : route.id > rank.id ? 1 : 0);
}

function insertInOrder(matches: Match[], match: Match, limit: number): void {
  let at = Math.min(matches.length, limit - 1);
  for (; at > 0 && compare(match.sortKey, match.squaredChord, match.route, matches[at - 1]) < 0; at--) {
    matches[at] = matches[at - 1];
  }
  matches[at] = match;
}

/**
 * The listed routes, in a spatial grid and by title. A search scans the cells that its circle touches. Routes share a few
 * hundred filter masks, so it tests each mask once, and each route by looking its mask up.
 */
export class RouteIndex {
  readonly titles = new TitleIndex<IndexedRoute>();
  private readonly grid = new Grid<IndexedRoute>();
  private readonly routes = new Map<string, IndexedRoute>();
  /** The bits of each filter mask met so far. A point's tag in the grid is its index here, and its row in the table. */
  private readonly maskBits: number[][] = [];
  private readonly facetTable = new FacetTable();
  private readonly tagsByMask = new Map<number, number>();

  put(route: IndexedRoute, traits: RouteTraits): void {
    const before = this.routes.get(route.id);
    if (before) this.grid.remove(before);
    const mask = filterMaskOf(traits);
    if (!this.tagsByMask.has(mask)) {
      this.tagsByMask.set(mask, this.maskBits.push(bitsIn(mask)) - 1);
      this.facetTable.addRow(mask);
    }
    this.routes.set(route.id, route);
    this.grid.add(route, this.tagsByMask.get(mask)!);
    this.titles.put(route);
  }

  remove(id: string): void {
    const route = this.routes.get(id);
    if (!route) return;
    this.routes.delete(id);
    this.grid.remove(route);
    this.titles.remove(id);
  }

  /** The first `limit` matches that rank behind `after`. */
  page(
    search: SortedSearch,
    limit: number,
    after?: Rank,
  ): { total: number; matches: Match[]; hasMore: boolean } {
    const sortKeyOf = SORT_KEYS[search.sort];
    const from = toUnitVector(search);
    const isRuledOut = this.tagsRuledOutBy(search);
    const maxSquaredChord = toSquaredChord(maxAwayM(search.radiusKm));
    const matches: Match[] = [];
    let total = 0;
    let remaining = 0;
    for (const { items, points } of this.grid.cellsAround(search, search.radiusKm * 1000)) {
      for (let i = 0; i < items.length; i++) {
        const squaredChord = squaredChordTo(from, points, i * STRIDE);
        if (squaredChord > maxSquaredChord || isRuledOut[points[i * STRIDE + TAG]]) continue;
        total++;
        const route = items[i];
        const sortKey = sortKeyOf(route);
        if (after && compare(sortKey, squaredChord, route, after) <= 0) continue;
        if (++remaining > limit && compare(sortKey, squaredChord, route, matches[limit - 1]) > 0) continue;
        insertInOrder(matches, { sortKey, squaredChord, id: route.id, route }, limit);
      }
    }
    return { total, matches, hasMore: remaining > limit };
  }

  starts(search: Search): Position[] {
    const from = toUnitVector(search);
    const isRuledOut = this.tagsRuledOutBy(search);
    const maxSquaredChord = toSquaredChord(maxAwayM(search.radiusKm));
    return this.grid
      .cellsAround(search, search.radiusKm * 1000)
      .flatMap(({ items, points }) =>
        items.filter(
          (_, i) =>
            squaredChordTo(from, points, i * STRIDE) <= maxSquaredChord &&
            !isRuledOut[points[i * STRIDE + TAG]],
        ),
      );
  }

  /** The JSON of the `FacetRows` around a place. */
  facetRowsJson(centre: Position): string {
    const { facetTable } = this;
    const from = toUnitVector(centre);
    const maxSquaredChord = RING_SQUARED_CHORDS[RING_COUNT - 1];
    for (const { points } of this.grid.cellsAround(centre, MAX_RADIUS_KM * 1000)) {
      for (let offset = 0; offset < points.length; offset += STRIDE) {
        const squaredChord = squaredChordTo(from, points, offset);
        if (squaredChord <= maxSquaredChord) facetTable.count(points[offset + TAG], ringAt(squaredChord));
      }
    }
    return facetTable.takeJson();
  }

  /** The nearest match, however far. */
  nearest(position: Position, choices: Choices): IndexedRoute | undefined {
    const from = toUnitVector(position);
    const isRuledOut = this.tagsRuledOutBy(choices);
    let best = { route: undefined as IndexedRoute | undefined, squaredChord: Infinity };
    for (const { items, points } of this.grid.allCells()) {
      for (let i = 0; i < items.length; i++) {
        const squaredChord = squaredChordTo(from, points, i * STRIDE);
        if (squaredChord >= best.squaredChord || isRuledOut[points[i * STRIDE + TAG]]) continue;
        best = { route: items[i], squaredChord };
      }
    }
    return best.route;
  }

  /** A match in the area that has the most. */
  inBusiestArea(choices: Choices): IndexedRoute | undefined {
    const isRuledOut = this.tagsRuledOutBy(choices);
    let most: IndexedRoute[] = [];
    for (const { items, points } of this.grid.allCells()) {
      if (items.length <= most.length) continue;
      const matches = items.filter((_, i) => !isRuledOut[points[i * STRIDE + TAG]]);
      if (matches.length > most.length) most = matches;
    }
    return most[0];
  }

  private tagsRuledOutBy(choices: Choices): Uint8Array {
    const excluded = excludedBits(choices);
    const isRuledOut = new Uint8Array(this.maskBits.length);
    if (!excluded.includes(true)) return isRuledOut;
    this.maskBits.forEach((bits, tag) => (isRuledOut[tag] = Number(bits.some((bit) => excluded[bit]))));
    return isRuledOut;
  }
}
