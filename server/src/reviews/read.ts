import type { Review } from '@sentier/core/api/reviews';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { toIso } from '../db/columns';
import type { Db, Tables } from '../db/tables';

export type ReviewRow = Selectable<Tables['reviews']> & { authorName: string };

export function selectReviews(db: Db): SelectQueryBuilder<Tables, 'reviews' | 'users', ReviewRow> {
  return db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .selectAll('reviews')
    .select('users.displayName as authorName');
}

export function toReview(row: ReviewRow): Review {
  const { id, routeId, authorId, authorName, stars, text } = row;
  return {
    id,
    routeId,
    authorId,
    authorName,
    stars,
    text,
    photoIds: JSON.parse(row.photoIds),
    hidden: row.hidden === 1,
    createdAt: toIso(row.createdAt),
  };
}

export function findOwnReview(db: Db, authorId: string, routeId: string): Promise<ReviewRow | undefined> {
  return selectReviews(db)
    .where((eb) => eb.and({ authorId, routeId }))
    .executeTakeFirst();
}

export async function hasActivityOn(db: Db, userId: string, routeId: string): Promise<boolean> {
  const activity = await db
    .selectFrom('activities')
    .select('routeId')
    .where('userId', '=', userId)
    .where('routeId', '=', routeId)
    .limit(1)
    .executeTakeFirst();
  return activity !== undefined;
}
