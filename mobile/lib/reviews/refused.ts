import { skipToken, useQuery } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { useUser } from '../session/store';
import { withDb } from '../storage/database';
import { parseStored } from '../storage/parseStored';
import { storedRefusedReview, type RefusedReview } from './storedTypes';

const refusedKey = (userId?: string): unknown[] => ['refusedReviews', userId];

export async function readRefused(userId: string): Promise<RefusedReview[]> {
  const rows = await withDb((db) =>
    db.getAllAsync<{ review: string }>('select review from refusedReviews where userId = ?', userId),
  );
  return rows.flatMap(({ review }) => parseStored(storedRefusedReview, review) ?? []);
}

export async function saveRefused(review: RefusedReview): Promise<void> {
  const { userId, routeId } = review;
  const sql = 'insert or replace into refusedReviews (userId, routeId, review) values (?, ?, ?)';
  await withDb((db) => db.runAsync(sql, userId, routeId, JSON.stringify(review)));
  await queryClient.invalidateQueries({ queryKey: refusedKey(userId) });
}

export async function removeRefused(userId: string, routeId: string): Promise<void> {
  await withDb((db) =>
    db.runAsync('delete from refusedReviews where userId = ? and routeId = ?', userId, routeId),
  );
  await queryClient.invalidateQueries({ queryKey: refusedKey(userId) });
}

export function useRefusedReviews(): RefusedReview[] {
  const userId = useUser()?.id;
  const { data } = useQuery({
    queryKey: refusedKey(userId),
    queryFn: userId ? () => readRefused(userId) : skipToken,
  });
  return data ?? [];
}
