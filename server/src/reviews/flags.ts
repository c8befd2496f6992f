import type { Page, PageQuery } from '@sentier/core/api/page';
import type { ReviewQueue } from '@sentier/core/api/moderation';
import { FLAGS_TO_HIDE, MAX_FLAGS_PER_HOUR, type FlaggedReview } from '@sentier/core/api/reviews';
import { lockUser } from '../users/users';
import { toFlag } from '../db/columns';
import { newestFirst } from '../db/newestFirst';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../http/refusal';
import { withRatingUpdate } from './rating';
import { selectReviews, toReview, type ReviewRow } from './read';

const HOUR_MS = 3_600_000;

function requireReview(db: Db, reviewId: string): Promise<ReviewRow> {
  return selectReviews(db)
    .where('reviews.id', '=', reviewId)
    .executeTakeFirstOrThrow(() => notFound('review'));
}

async function limitFlags(trx: Db, userId: string): Promise<void> {
  const recent = await trx
    .selectFrom('reviewFlags')
    .select('raisedAt')
    .where('userId', '=', userId)
    .where('raisedAt', '>', Date.now() - HOUR_MS)
    .orderBy('raisedAt')
    .execute();
  if (recent.length <= MAX_FLAGS_PER_HOUR) return;
  const waitSec = Math.ceil((recent[0].raisedAt + HOUR_MS - Date.now()) / 1000);
  throw new Refusal(429, 'too_many_flags', `At most ${MAX_FLAGS_PER_HOUR} flags an hour`).retryAfter(waitSec);
}

export function raiseFlag(db: Db, userId: string, reviewId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const { routeId, authorId } = await requireReview(trx, reviewId);
    if (authorId === userId) throw new Refusal(403, 'own_review', 'You cannot flag your own review');
    await withRatingUpdate(trx, routeId, async () => {
      // Read again, now that nobody else can change it.
      const { hidden, restored } = await requireReview(trx, reviewId);
      if (hidden) return;
      const raised = await trx
        .insertInto('reviewFlags')
        .values({ reviewId, userId, raisedAt: Date.now() })
        .onConflict((conflict) => conflict.doNothing())
        .returning('userId')
        .executeTakeFirst();
      if (!raised) return;
      await limitFlags(trx, userId);
      const open = await trx
        .selectFrom('reviewFlags')
        .select('userId')
        .where((eb) => eb.and({ reviewId, settled: 0 }))
        .execute();
      await trx
        .updateTable('reviews')
        .set({ flagged: 1, hidden: toFlag(!restored && open.length >= FLAGS_TO_HIDE) })
        .where('id', '=', reviewId)
        .execute();
    });
  });
}

const REVIEWS_IN = { flagged: { flagged: 1 }, hidden: { flagged: 0, 'reviews.hidden': 1 } } as const;

export async function countReviewQueues(db: Db): Promise<Record<ReviewQueue, number>> {
  async function count(queue: ReviewQueue): Promise<number> {
    const rows = db.selectFrom('reviews').where((eb) => eb.and(REVIEWS_IN[queue]));
    return Number((await rows.select((eb) => eb.fn.countAll().as('count')).executeTakeFirstOrThrow()).count);
  }
  return { flagged: await count('flagged'), hidden: await count('hidden') };
}

export async function reviewQueue(
  db: Db,
  { queue, ...page }: PageQuery & { queue: ReviewQueue },
): Promise<Page<FlaggedReview>> {
  const flagged = selectReviews(db)
    .innerJoin('routeVersions', (join) =>
      join.onRef('routeVersions.routeId', '=', 'reviews.routeId').on('slot', '=', 'live'),
    )
    .select((eb) => [
      'routeVersions.title as routeTitle',
      eb
        .selectFrom('reviewFlags')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('reviewId', '=', 'reviews.id')
        .where('settled', '=', 0)
        .as('flagCount'),
    ])
    .where((eb) => eb.and(REVIEWS_IN[queue]));
  const { items, nextCursor } = await newestFirst(flagged, ['reviews.createdAt', 'reviews.id'], page);
  return {
    items: items.map((row) => ({
      ...toReview(row),
      routeTitle: row.routeTitle,
      flagCount: Number(row.flagCount),
    })),
    nextCursor,
  };
}

/** A moderator's decision: hides or restores a review, and takes it off the queue. Safe to repeat. */
export function settleReview(
  db: Db,
  reviewId: string,
  { hidden, ifFlagged }: { hidden: boolean; ifFlagged?: boolean },
): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const { routeId } = await requireReview(trx, reviewId);
    await withRatingUpdate(trx, routeId, async () => {
      const review = await requireReview(trx, reviewId);
      if (ifFlagged && !review.flagged && review.hidden !== toFlag(hidden))
        throw new Refusal(409, 'review_settled', 'Another moderator has already decided otherwise');
      await trx.updateTable('reviewFlags').set({ settled: 1 }).where('reviewId', '=', reviewId).execute();
      await trx
        .updateTable('reviews')
        .set({ flagged: 0, hidden: toFlag(hidden), restored: toFlag(!hidden) })
        .where('id', '=', reviewId)
        .execute();
    });
  });
}
