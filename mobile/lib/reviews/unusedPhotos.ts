import { removeUnusedPhotos } from '../photos/attachments';
import { queuedReviews } from './publish';
import { readRefused } from './refused';

/** Deletes the photo files of reviews that have been sent or given up. */
export async function removeUnusedReviewPhotos(userId: string): Promise<void> {
  // In this order: a review is kept as refused before it leaves the queue, so one of the two reads sees it.
  const queued = await queuedReviews.read(userId);
  const refused = (await readRefused(userId)).map(({ values }) => values);
  await removeUnusedPhotos(
    userId,
    'review',
    [...queued, ...refused].flatMap(({ photos }) => photos),
  );
}
