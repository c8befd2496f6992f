import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { Viewer } from '../accounts/sessions';
import type { Db, Tables } from '../db/tables';
import { Refusal } from '../http/refusal';

/** How long an upload waits for a route or a review to use it. */
export const UNATTACHED_LIFETIME_MS = 24 * 3_600_000;

type Photos = ExpressionBuilder<Tables, 'photos'>;
type Test = Expression<SqlBool>;

// Only its owner can attach a photo, so its uses are found through the indexes on authors.
const listsThePhoto = sql<SqlBool>`"photoIds" like '%"' || "photos"."id" || '"%'`;

function routesUsing(photos: Photos) {
  return photos
    .selectFrom('routes')
    .innerJoin('routeVersions', 'routeVersions.routeId', 'routes.id')
    .select('routes.id')
    .whereRef('routes.authorId', '=', 'photos.ownerId')
    .where(listsThePhoto);
}

function reviewsUsing(photos: Photos) {
  return photos
    .selectFrom('reviews')
    .innerJoin('routes', 'routes.id', 'reviews.routeId')
    .select('reviews.id')
    .whereRef('reviews.authorId', '=', 'photos.ownerId')
    .where(listsThePhoto);
}

export function isUnattached(photos: Photos): Test {
  return photos.not(photos.or([photos.exists(routesUsing(photos)), photos.exists(reviewsUsing(photos))]));
}

export function isVisibleTo(photos: Photos, viewer: Viewer | null): Test {
  const isOwn = viewer ? [photos('ownerId', '=', viewer.id)] : [];
  if (viewer?.role === 'moderator') return photos.or([...isOwn, photos.not(isUnattached(photos))]);
  return photos.or([
    ...isOwn,
    photos.exists(routesUsing(photos).where((eb) => eb.and({ slot: 'live', hidden: 0 }))),
    photos.exists(reviewsUsing(photos).where((eb) => eb.and({ 'reviews.hidden': 0, 'routes.hidden': 0 }))),
  ]);
}

/**
 * Call it in the transaction that attaches photos to a route or a review. It refuses those that are not this
 * user's, keeps the clean-up away from the rest, and gives their IDs without repeats.
 */
export async function claimPhotos(trx: Db, ownerId: string, photoIds: string[]): Promise<string[]> {
  const ids = [...new Set(photoIds)];
  if (ids.length === 0) return ids;
  const { numUpdatedRows } = await trx
    .updateTable('photos')
    .set({ keptUntil: Date.now() + UNATTACHED_LIFETIME_MS })
    .where('ownerId', '=', ownerId)
    .where('id', 'in', ids)
    .executeTakeFirst();
  if (Number(numUpdatedRows) === ids.length) return ids;
  const message = 'photoIds: Not a photo of yours, or one that has expired';
  throw new Refusal(400, 'photo_unknown', message, 'photoIds');
}
