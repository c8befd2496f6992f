import { listFavorites } from '@sentier/core/api/favorites';
import { MAX_PAGE_ITEMS } from '@sentier/core/api/page';
import type { RouteSummary } from '@sentier/core/route/model';
import { replaceEqualDeep } from '@tanstack/react-query';
import { callApi } from '../session/callApi';
import { queryClient } from '../api/queryClient';
import { inTransaction, withDb, type PhoneDb } from '../storage/database';
import { parseStored } from '../storage/parseStored';
import { storedRouteSummary } from '../storage/storedRouteSummary';
import { applyChange, type FavoriteChange } from './applyChange';

export const storedFavoritesKey = (userId?: string): unknown[] => ['favorites', userId, 'stored'];

let confirmedChanges = 0;

function insert(db: PhoneDb, userId: string, route: RouteSummary): Promise<unknown> {
  const sql = 'insert or ignore into favorites (userId, routeId, route) values (?, ?, ?)';
  return db.runAsync(sql, userId, route.id, JSON.stringify(route));
}

export async function readStoredFavorites(userId: string): Promise<RouteSummary[]> {
  const rows = await withDb((db) =>
    db.getAllAsync<{ route: string }>(
      'select route from favorites where userId = ? order by position desc',
      userId,
    ),
  );
  return rows.flatMap(({ route }) => parseStored(storedRouteSummary, route) ?? []);
}

/** Records a change that the server has taken. */
export async function confirmChange(userId: string, change: FavoriteChange): Promise<void> {
  confirmedChanges++;
  await withDb((db) =>
    change.favorite
      ? insert(db, userId, change.route)
      : db.runAsync('delete from favorites where userId = ? and routeId = ?', userId, change.route.id),
  );
  queryClient.setQueryData<RouteSummary[]>(
    storedFavoritesKey(userId),
    (routes) => routes && applyChange(routes, change),
  );
}

async function fetchAll(asUser: string): Promise<RouteSummary[]> {
  const routes = [];
  let cursor: string | undefined;
  do {
    const page = await callApi(listFavorites, { query: { limit: MAX_PAGE_ITEMS, cursor } }, { asUser });
    routes.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return routes;
}

/** Replaces the stored list with the server's. */
export async function syncFavorites(userId: string): Promise<null> {
  const confirmedBefore = confirmedChanges;
  const routes = await fetchAll(userId);
  // The list may be from before a change that has been confirmed since, and would undo it.
  if (confirmedChanges !== confirmedBefore) return syncFavorites(userId);
  const stored = queryClient.getQueryData(storedFavoritesKey(userId));
  if (replaceEqualDeep(stored, routes) === stored) return null;
  await inTransaction(async (db) => {
    await db.runAsync('delete from favorites where userId = ?', userId);
    for (const route of [...routes].reverse()) await insert(db, userId, route);
  });
  await queryClient.invalidateQueries({ queryKey: storedFavoritesKey(userId) });
  return null;
}
