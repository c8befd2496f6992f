import type { FoundRoute } from '@sentier/core/api/search';
import type { Position } from '@sentier/core/geo/sphere';
import type { Criteria } from '@sentier/core/search/criteria';
import { countMatches, type FacetCounts } from '@sentier/core/search/facetCounts';
import { useQueryClient, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { SEARCH_KEY, useFacetCounts, usePins, useRoutePages, type RoutePages } from './requests';
import { useSearchStore, type SearchState } from './store';

/** Reading a longer list again, page after page, would cost more than a changed rating is worth. */
const MAX_PAGES_REFRESHED = 3;
const SLOW_AFTER_MS = 3_000;

function useLasting(isOn: boolean, delayMs: number): boolean {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    if (!isOn) return undefined;
    const timer = setTimeout(() => setLasted(true), delayMs);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [isOn, delayMs]);
  return hasLasted;
}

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
  /** The first page has been awaited for longer than a working network takes. */
  isSlow: boolean;
}

/** The list, the pins and the count of one search, read again when the screen comes back or when they disagree. */
export function useResults(centre: Position | null, criteria: Criteria): Results {
  const client = useQueryClient();
  const pages = useRoutePages(centre, criteria);
  const pins = usePins(centre, criteria);
  const facetCounts = useFacetCounts(centre);

  const counted = useMemo(
    () => facetCounts.data && countMatches(facetCounts.data, criteria).total,
    [facetCounts.data, criteria],
  );
  // A route that is edited while the list is being paged can come twice.
  const routes = useMemo(
    () => [
      ...new Map(pages.data?.pages.flatMap(({ items }) => items.map((route) => [route.id, route]))).values(),
    ],
    [pages.data],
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
      const isShort = (data: unknown): boolean =>
        ((data as Partial<InfiniteData<unknown>> | null)?.pages?.length ?? 0) <= MAX_PAGES_REFRESHED;
      void client.invalidateQueries(
        { queryKey: [SEARCH_KEY], predicate: ({ state }) => isShort(state.data) },
        { cancelRefetch: false },
      );
    }, [client]),
  );

  return {
    pages,
    routes,
    total: listed ?? counted,
    pins: pins.data,
    facetCounts,
    isSlow: useLasting(pages.isLoading, SLOW_AFTER_MS),
  };
}
