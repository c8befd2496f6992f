import type { RouteSummary } from '@sentier/core/route/model';

export interface FavoriteChange {
  route: RouteSummary;
  favorite: boolean;
}

/** A list, newest first, as it is after a change. */
export function applyChange(routes: RouteSummary[], { route, favorite }: FavoriteChange): RouteSummary[] {
  if (!favorite) return routes.filter(({ id }) => id !== route.id);
  return routes.some(({ id }) => id === route.id) ? routes : [route, ...routes];
}
