import type { RouteDetail } from '@sentier/core/route/model';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ApiFailure } from '../api/failure';
import { queryClient } from '../api/queryClient';
import { fetchRoute, isGone } from '../downloads/fetchRoute';
import { readStoredDetail, useStoredRoutes, withStatus } from '../downloads/store';

const routeQueryKey = (routeId: string): string[] => ['route', routeId];

export interface RouteLookup {
  /** The server's route, else the phone's copy. A withdrawn one has the status `hidden`. */
  route: RouteDetail | undefined;
  /** Why there is no route, for `<Pending>`. Null while one may still come. */
  error: unknown;
  refetch(): unknown;
}

/** "Gone" is an answer and not a failure, so that it replaces the route that an earlier call gave. */
interface Answer {
  route?: RouteDetail;
  gone?: ApiFailure;
}

/** The route as a screen last had it from the server. */
export function cachedRoute(routeId: string): RouteDetail | undefined {
  return queryClient.getQueryData<Answer>(routeQueryKey(routeId))?.route;
}

async function askServer(routeId: string, signal: AbortSignal): Promise<Answer> {
  try {
    return { route: await fetchRoute(routeId, signal) };
  } catch (error) {
    if (isGone(error)) return { gone: error };
    throw error;
  }
}

/** The phone's copy shows at once, without waiting for a network that may never answer. */
export function useRouteDetail(routeId: string): RouteLookup {
  const isLoaded = useStoredRoutes((state) => state.isLoaded);
  const stored = useStoredRoutes(({ byId }) => byId[routeId]);
  const fresh = useQuery({
    queryKey: routeQueryKey(routeId),
    queryFn: ({ signal }) => askServer(routeId, signal),
  });
  const copy = useQuery({
    queryKey: ['stored-route', routeId, stored?.summary.updatedAt],
    queryFn: () => readStoredDetail(routeId),
    enabled: Boolean(stored),
    staleTime: Infinity,
  });

  const isWithdrawn = stored?.isWithdrawn ?? false;
  const known = fresh.data?.route ?? copy.data;
  const route = useMemo(() => (known ? withStatus(known, isWithdrawn) : undefined), [known, isWithdrawn]);
  const error = !isLoaded || copy.isLoading ? null : (fresh.data?.gone ?? fresh.error);
  return { route, error, refetch: fresh.refetch };
}
