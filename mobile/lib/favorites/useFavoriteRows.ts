import type { RouteSummary } from '@sentier/core/route/model';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useUser } from '../session/store';

export interface FavoriteRow {
  route: RouteSummary;
  isRemoved: boolean;
}

function withChanges(rows: FavoriteRow[], routes: RouteSummary[]): FavoriteRow[] {
  const latest = new Map(routes.map((route) => [route.id, route]));
  const shownIds = new Set(rows.map(({ route }) => route.id));
  return [
    ...routes.filter(({ id }) => !shownIds.has(id)).map((route) => ({ route, isRemoved: false })),
    ...rows.map(({ route }) => ({ route: latest.get(route.id) ?? route, isRemoved: !latest.has(route.id) })),
  ];
}

/** The favorites as their tab lists them. One that is removed keeps its row, for Undo, until the tab is left. */
export function useFavoriteRows(routes: RouteSummary[]): FavoriteRow[] {
  const userId = useUser()?.id;
  const isFocused = useIsFocused();
  const [shown, setShown] = useState(() => ({ routes, userId, isFocused, rows: withChanges([], routes) }));
  const isSameVisit = userId === shown.userId && isFocused === shown.isFocused;
  if (isSameVisit && routes === shown.routes) return shown.rows;
  const rows = withChanges(isSameVisit && isFocused ? shown.rows : [], routes);
  setShown({ routes, userId, isFocused, rows });
  return rows;
}
