import { randomUUID } from 'node:crypto';
import type { ParsedRequestOf } from '@sentier/core/api/endpoint';
import type { putReview, Review } from '@sentier/core/api/reviews';
import { lockUser } from '../users/users';
import { requirePublished } from '../catalog/read';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { claimPhotos } from '../photos/usage';
import { withRatingUpdate } from './rating';
import { findOwnReview, hasActivityOn, toReview } from './read';

export function writeReview(
  db: Db,
  authorId: string,
  routeId: string,
  body: ParsedRequestOf<typeof putReview>['body'],
): Promise<Review> {
  return db.transaction().execute(async (trx) => {
    const author = await lockUser(trx, authorId);
    await requirePublished(trx, routeId);
    if (!body.walkedIt && !(await hasActivityOn(trx, authorId, routeId))) {
      const message = 'walkedIt: Confirm that you walked this route, or finish an activity on it';
      throw new Refusal(400, 'not_walked', message, 'walkedIt');
    }
    const { stars, text } = body;
    const photoIds = JSON.stringify(await claimPhotos(trx, authorId, body.photoIds));
    const createdAt = Date.now();
    const writtenAt = Math.min(createdAt, body.writtenAt ? Date.parse(body.writtenAt) : Infinity);

    const earlier = await findOwnReview(trx, authorId, routeId);
    if (earlier?.stars === stars && earlier.text === text && earlier.photoIds === photoIds)
      return toReview(earlier);
    if (earlier && earlier.writtenAt > writtenAt)
      throw new Refusal(409, 'newer_review', 'You have written a newer review of this route');

    return withRatingUpdate(trx, routeId, async () => {
      const content = { stars, text, photoIds, writtenAt, createdAt };
      const row = await trx
        .insertInto('reviews')
        .values({ id: randomUUID(), routeId, authorId, ...content })
        .onConflict((conflict) =>
          // Rewriting does not lift a hiding: it asks a moderator to look again.
          conflict.columns(['authorId', 'routeId']).doUpdateSet((eb) => ({
            ...content,
            restored: 0,
            flagged: eb
              .case()
              .when('reviews.hidden', '=', 1)
              .then(1)
              .else(eb.ref('reviews.flagged'))
              .end()
              .$castTo<0 | 1>(),
          })),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
      // The moderator's decision was on other words, so those who flagged them may flag these.
      await trx.deleteFrom('reviewFlags').where('reviewId', '=', row.id).where('settled', '=', 1).execute();
      return toReview({ ...row, authorName: author.displayName });
    });
  });
}

export function removeReview(db: Db, authorId: string, routeId: string): Promise<void> {
  return db.transaction().execute((trx) =>
    withRatingUpdate(trx, routeId, async () => {
      const review = await findOwnReview(trx, authorId, routeId);
      // Deleting it and writing it again would undo the hiding.
      if (review?.hidden)
        throw new Refusal(409, 'review_hidden', 'A hidden review can be rewritten, not deleted');
      if (review) await trx.deleteFrom('reviews').where('id', '=', review.id).execute();
    }),
  );
}
