import { deleteReview, flagReview, getOwnReview, listReviews, putReview } from '@sentier/core/api/reviews';
import { requirePublished, toSummary } from '../catalog/read';
import { newestFirst } from '../db/newestFirst';
import type { Feature } from '../http/api';
import { raiseFlag } from './flags';
import { findOwnReview, hasActivityOn, selectReviews, toReview } from './read';
import { removeReview, writeReview } from './write';

export const reviewsApi: Feature = (api, { db }) => {
  api.serve(listReviews, async ({ params, query, viewer }) => {
    const { ratingAvg, ratingCount } = toSummary(await requirePublished(db, params.id));
    const visible = selectReviews(db)
      .leftJoin('reviewFlags', (join) =>
        join.onRef('reviewId', '=', 'reviews.id').on('reviewFlags.userId', '=', viewer?.id ?? ''),
      )
      .select('reviewFlags.userId as flaggedBy')
      .where('routeId', '=', params.id)
      .where('hidden', '=', 0);
    const { items, nextCursor } = await newestFirst(visible, ['reviews.createdAt', 'reviews.id'], query);
    return {
      ratingAvg,
      ratingCount,
      items: items.map((row) => ({ ...toReview(row), flaggedByMe: row.flaggedBy !== null })),
      nextCursor,
    };
  });

  api.serve(getOwnReview, async ({ params, viewer }) => {
    const row = await findOwnReview(db, viewer.id, params.id);
    return { review: row ? toReview(row) : null, hasActivity: await hasActivityOn(db, viewer.id, params.id) };
  });

  api.serve(putReview, ({ params, viewer, body }) => writeReview(db, viewer.id, params.id, body));
  api.serve(deleteReview, ({ params, viewer }) => removeReview(db, viewer.id, params.id));
  api.serve(flagReview, ({ params, viewer }) => raiseFlag(db, viewer.id, params.id));
};
