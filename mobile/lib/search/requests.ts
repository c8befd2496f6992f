import { suggestPlaces } from '@sentier/core/api/places';
import {
  findRoutes,
  getFacetCounts,
  getNearestArea,
  getPins,
  MAX_PAGE_SIZE,
  toCriteriaQuery,
  type FoundRoute,
  type RouteArea,
} from '@sentier/core/api/search';
import type { ResponseOf } from '@sentier/core/api/endpoint';
import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import type { Criteria } from '@sentier/core/search/criteria';
import { decodePins, PIN_ROUNDING_M } from '@sentier/core/search/pins';
import { maxAwayM } from '@sentier/core/search/radius';
import { readFacetRows, type FacetCounts } from '@sentier/core/search/facetCounts';
import type { Sort } from '@sentier/core/search/sort';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callApi } from '../session/callApi';

// Each answer is kept under its whole question, so a slow one can never take the place of a newer one.

/** Begins the key of everything that changes with the catalog. */
export const SEARCH_KEY = 'search';

const FEW_ROUTES = 8;
/** Reading a longer list again, page after page, would cost more than a changed rating is worth. */
const MAX_PAGES_REFRESHED = 3;

type QueryState = { state: { status: string; data: unknown } };

export function isWorthRefreshing({ state }: QueryState): boolean {
  const pageCount = (state.data as Partial<InfiniteData<unknown>> | null)?.pages?.length ?? 0;
  return state.status === 'error' || pageCount <= MAX_PAGES_REFRESHED;
}

export type SuggestionQuery = UseQueryResult<ResponseOf<typeof suggestPlaces>>;
export type RoutePages = UseInfiniteQueryResult<InfiniteData<ResponseOf<typeof findRoutes>>>;

const at = ({ lat, lng }: Position): Position => ({ lat, lng });
const matchesQuery = (centre: Position, criteria: Criteria) => ({
  ...at(centre),
  ...toCriteriaQuery(criteria),
});

export function useFacetCounts(centre: Position | null): UseQueryResult<FacetCounts> {
  const query = centre && at(centre);
  return useQuery({
    queryKey: [SEARCH_KEY, 'counts', query],
    queryFn: query
      ? async ({ signal }) => readFacetRows((await callApi(getFacetCounts, { query }, { signal })).census)
      : skipToken,
    structuralSharing: false,
  });
}

export function useRoutePages(centre: Position | null, criteria: Criteria, sort: Sort): RoutePages {
  const query = centre && { ...matchesQuery(centre, criteria), sort };
  return useInfiniteQuery({
    queryKey: [SEARCH_KEY, 'pages', query],
    queryFn: query
      ? ({ pageParam: cursor, signal }) => callApi(findRoutes, { query: { ...query, cursor } }, { signal })
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    refetchOnReconnect: isWorthRefreshing,
    refetchOnWindowFocus: isWorthRefreshing,
  });
}

export function usePins(centre: Position | null, criteria: Criteria): UseQueryResult<Position[]> {
  const query = centre && matchesQuery(centre, criteria);
  return useQuery({
    queryKey: [SEARCH_KEY, 'pins', query],
    queryFn: query
      ? async ({ signal }) => decodePins((await callApi(getPins, { query }, { signal })).pins)
      : skipToken,
    structuralSharing: false,
  });
}

/** The matches that start at a pin: the nearest to it. Trailheads are shared, so there may be several. */
export function useRoutesAtPin(
  pin: Position | null,
  centre: Position | null,
  criteria: Criteria,
): UseQueryResult<FoundRoute[]> {
  async function load(from: Position, middle: Position, signal: AbortSignal): Promise<FoundRoute[]> {
    const routes: FoundRoute[] = [];
    const isAtPin = ({ start }: FoundRoute): boolean => metresBetween(from, start) <= PIN_ROUNDING_M;
    let cursor: string | undefined;
    for (let limit = FEW_ROUTES; ; limit = MAX_PAGE_SIZE) {
      const query = { ...matchesQuery(from, criteria), limit, cursor };
      const { items, nextCursor } = await callApi(findRoutes, { query }, { signal });
      routes.push(...items.filter(isAtPin));
      if (!nextCursor || !items.every(isAtPin)) break;
      cursor = nextCursor;
    }
    return routes
      .map((route) => ({ ...route, awayM: metresBetween(middle, route.start) }))
      .filter(({ awayM }) => awayM <= maxAwayM(criteria.radiusKm));
  }
  return useQuery({
    queryKey: [SEARCH_KEY, 'pin', pin, centre && matchesQuery(centre, criteria)],
    queryFn: pin && centre ? ({ signal }) => load(pin, centre, signal) : skipToken,
  });
}

export function useNearestArea(
  centre: Position | null,
  criteria: Criteria,
): UseQueryResult<RouteArea | null> {
  const query = { ...(centre && at(centre)), ...toCriteriaQuery(criteria) };
  return useQuery({
    queryKey: [SEARCH_KEY, 'nearest', query],
    queryFn: async ({ signal }) => (await callApi(getNearestArea, { query }, { signal })).area,
  });
}

export function useSuggestionQuery(text: string, near: Position | null): SuggestionQuery {
  const query = { q: text.trim(), ...(near && at(near)) };
  return useQuery({
    queryKey: ['suggestions', query],
    queryFn: query.q ? ({ signal }) => callApi(suggestPlaces, { query }, { signal }) : skipToken,
    // A route that has just been published or withdrawn shows so in the next answer.
    staleTime: 0,
    // The last suggestions stay while the next letter's are on their way.
    placeholderData: (previous) => (query.q ? previous : undefined),
  });
}
