import type { RouteSummary } from '@sentier/core/route/model';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useUser } from '../session/store';
import { applyChange } from './applyChange';
import { favoriteChanges } from './changes';
import { storedFavoritesKey, readStoredFavorites, syncFavorites } from './storedFavorites';

const NONE: RouteSummary[] = [];

interface FavoriteRoutes {
  /** Newest first, with the changes that are still queued. The stored list serves at once, online or not. */
  routes: RouteSummary[];
  /** The fetch that keeps the stored list up to date. */
  sync: UseQueryResult<null>;
}

/** With `routeId`, only that route's queued changes are applied: enough for its heart. */
export function useFavoriteRoutes(routeId?: string): FavoriteRoutes {
  const userId = useUser()?.id;
  const { data: stored = NONE } = useQuery({
    queryKey: storedFavoritesKey(userId),
    queryFn: userId ? () => readStoredFavorites(userId) : skipToken,
    staleTime: Infinity,
  });
  const sync = useQuery({
    queryKey: ['favorites', userId, 'sync'],
    queryFn: userId ? () => syncFavorites(userId) : skipToken,
  });
  const waiting = favoriteChanges.useWaiting(routeId);
  const routes = useMemo(
    () => waiting.map(({ payload }) => payload).reduce(applyChange, stored),
    [stored, waiting],
  );
  return { routes, sync };
}
