import type { FoundRoute } from '@sentier/core/api/search';
import type { Position } from '@sentier/core/geo/sphere';
import { countMatches, type FacetCounts } from '@sentier/core/search/facetCounts';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { keepOrder } from './keepOrder';
import {
  isWorthRefreshing,
  SEARCH_KEY,
  useFacetCounts,
  usePins,
  useRoutePages,
  type RoutePages,
} from './requests';
import { useSearchStore, type SearchState } from './store';

/** The search as it stood when the screen was last in front, so that each tap on a filter costs Home no request. */
export function useSearchWhileFocused(): SearchState {
  const [search, setSearch] = useState(useSearchStore.getState);
  useFocusEffect(
    useCallback(() => {
      setSearch(useSearchStore.getState());
      return useSearchStore.subscribe(setSearch);
    }, []),
  );
  return search;
}

export interface Results {
  pages: RoutePages;
  routes: FoundRoute[];
  /** Undefined until it is known. */
  total?: number;
  pins?: Position[];
  facetCounts: UseQueryResult<FacetCounts>;
  /** The server now gives other routes, or another order, than `routes`. */
  isOutdated: boolean;
  showLatest(): void;
  loadMore(): void;
}

/** The routes of the pages. While the list is being read, a refresh moves none of them until `showLatest`. */
function useListedRoutes(pages: RoutePages, listKey: string, isBeingRead: boolean) {
  // A route that is edited while the list is being paged can come twice.
  const latest = useMemo(
    () => [
      ...new Map(pages.data?.pages.flatMap(({ items }) => items.map((route) => [route.id, route]))).values(),
    ],
    [pages.data],
  );
  const [shown, setShown] = useState({ listKey, latest, routes: latest, isOutdated: false });
  const showLatest = (): void => setShown({ listKey, latest, routes: latest, isOutdated: false });
  if (latest === shown.latest && listKey === shown.listKey) return { ...shown, showLatest };

  const isHeld = (isBeingRead || shown.isOutdated) && listKey === shown.listKey;
  const routes = isHeld ? keepOrder(shown.routes, latest) : latest;
  const isOutdated = routes.length !== latest.length || routes.some(({ id }, i) => id !== latest[i].id);
  setShown({ listKey, latest, routes, isOutdated });
  return { routes, isOutdated, showLatest };
}

/** Gives the function that asks for the next page. The wish outlasts a refresh or a failure that is in its way. */
function useLoadMore(pages: RoutePages): () => void {
  const [wantedCursor, setWantedCursor] = useState<string | null>();
  const cursor = pages.data?.pages.at(-1)?.nextCursor;
  const { fetchNextPage } = pages;
  const isDue = Boolean(cursor) && cursor === wantedCursor && !pages.isFetching && !pages.isError;
  useEffect(() => {
    if (isDue) void fetchNextPage();
  }, [isDue, cursor, fetchNextPage]);
  return () => setWantedCursor(cursor);
}

/** The list, the pins and the count of one search, read again when the screen comes back or when they disagree. */
export function useResults(
  centre: Position | null,
  { criteria, sort }: Pick<SearchState, 'criteria' | 'sort'>,
  isBeingRead: boolean,
): Results {
  const client = useQueryClient();
  const pages = useRoutePages(centre, criteria, sort);
  const pins = usePins(centre, criteria);
  const facetCounts = useFacetCounts(centre);
  const { routes, isOutdated, showLatest } = useListedRoutes(
    pages,
    JSON.stringify([centre, criteria, sort]),
    isBeingRead,
  );

  const counted = useMemo(
    () => facetCounts.data && countMatches(facetCounts.data, criteria).total,
    [facetCounts.data, criteria],
  );
  const listed = pages.data?.pages.at(-1)?.total;

  // The three are separate requests, and the catalog may change between them.
  const totals = [listed, pins.data?.length, counted].filter((total) => total !== undefined);
  const isSettled = !pages.isFetching && !pins.isFetching && !facetCounts.isFetching;
  const disagreement = isSettled && new Set(totals).size > 1 ? totals.join() : null;
  const lastDisagreement = useRef<string | null>(null);
  useEffect(() => {
    if (!disagreement || disagreement === lastDisagreement.current) return;
    lastDisagreement.current = disagreement;
    void client.invalidateQueries({ queryKey: [SEARCH_KEY] });
  }, [client, disagreement]);

  // What was done on another screen, such as a review or an approval, shows on the way back.
  useFocusEffect(
    useCallback(() => {
      void client.invalidateQueries(
        { queryKey: [SEARCH_KEY], predicate: isWorthRefreshing },
        { cancelRefetch: false },
      );
    }, [client]),
  );

  return {
    routes,
    isOutdated,
    showLatest,
    pages,
    total: listed ?? counted,
    pins: pins.data,
    facetCounts,
    loadMore: useLoadMore(pages),
  };
}
