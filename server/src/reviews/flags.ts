import type { Page, PageQuery } from '@sentier/core/api/page';
import { FLAGS_TO_HIDE, type FlaggedReview } from '@sentier/core/api/reviews';
import { lockUser } from '../users/users';
import { toFlag } from '../db/columns';
import { newestFirst } from '../db/newestFirst';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../http/refusal';
import { withRatingUpdate } from './rating';
import { selectReviews, toReview, type ReviewRow } from './read';

function requireReview(db: Db, reviewId: string): Promise<ReviewRow> {
  return selectReviews(db)
    .where('reviews.id', '=', reviewId)
    .executeTakeFirstOrThrow(() => notFound('review'));
}

export function raiseFlag(db: Db, userId: string, reviewId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const { routeId, authorId } = await requireReview(trx, reviewId);
    if (authorId === userId) throw new Refusal(403, 'own_review', 'You cannot flag your own review');
    await withRatingUpdate(trx, routeId, async () => {
      // Read again, now that nobody else can change it.
      if ((await requireReview(trx, reviewId)).hidden) return;
      const raised = await trx
        .insertInto('reviewFlags')
        .values({ reviewId, userId })
        .onConflict((conflict) => conflict.doNothing())
        .returning('userId')
        .executeTakeFirst();
      if (!raised) return;
      const open = await trx
        .selectFrom('reviewFlags')
        .select('userId')
        .where((eb) => eb.and({ reviewId, settled: 0 }))
        .execute();
      await trx
        .updateTable('reviews')
        .set({ flagged: 1, hidden: toFlag(open.length >= FLAGS_TO_HIDE) })
        .where('id', '=', reviewId)
        .execute();
    });
  });
}

/** The reviews that wait for a moderator, newest first. */
export async function flaggedReviews(db: Db, page: PageQuery): Promise<Page<FlaggedReview>> {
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
    .where('flagged', '=', 1);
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

/** A moderator's decision: hides or restores a flagged review, and takes it off the queue. Safe to repeat. */
export function settleReview(db: Db, reviewId: string, { hidden }: { hidden: boolean }): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const { routeId } = await requireReview(trx, reviewId);
    await withRatingUpdate(trx, routeId, async () => {
      const review = await requireReview(trx, reviewId);
      if (!review.flagged && review.hidden !== toFlag(hidden))
        throw new Refusal(409, 'review_settled', 'Another moderator has already decided otherwise');
      await trx.updateTable('reviewFlags').set({ settled: 1 }).where('reviewId', '=', reviewId).execute();
      await trx
        .updateTable('reviews')
        .set({ flagged: 0, hidden: toFlag(hidden) })
        .where('id', '=', reviewId)
        .execute();
    });
  });
}
