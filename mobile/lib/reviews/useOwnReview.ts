import { deleteReview, getOwnReview, type Review } from '@sentier/core/api/reviews';
import { skipToken, useQuery } from '@tanstack/react-query';
import { callApi } from '../session/callApi';
import { ownKey } from '../session/ownData';
import { useUser } from '../session/store';
import { staleWhileRevalidate } from '../api/staleWhileRevalidate';
import { listActivities, PHONE_ACTIVITIES } from '../walk/activities';
import type { ReviewValues } from './form';
import { ownReviewKey, refreshReviews } from './keys';
import { queuedReviews } from './publish';
import { useRefusedReviews } from './refused';
import { storedOwnReview, type RefusedReview } from './storedTypes';

/** The forms that the user's review of a route can be in, latest first. */
interface OwnReview {
  queued?: ReviewValues & { writtenAt: string };
  refused?: RefusedReview;
  published?: Review;
  hasActivity: boolean;
}

export function useOwnReview(routeId: string): OwnReview {
  const userId = useUser()?.id;
  const { data } = useQuery({
    queryKey: ownReviewKey(userId, routeId),
    queryFn: userId
      ? staleWhileRevalidate(
          ownKey(userId, `review/${routeId}`),
          () => callApi(getOwnReview, { params: { id: routeId } }, { asUser: userId }),
          storedOwnReview,
        )
      : skipToken,
  });
  // The server may not have heard of it yet.
  const { data: walkedOnPhone = false } = useQuery({
    queryKey: [PHONE_ACTIVITIES, 'onRoute', userId, routeId],
    queryFn: userId
      ? async () => (await listActivities(userId)).some((activity) => activity.routeId === routeId)
      : skipToken,
  });
  return {
    queued: queuedReviews.useWaiting(routeId).at(-1)?.payload,
    refused: useRefusedReviews().find((review) => review.routeId === routeId),
    published: data?.review ?? undefined,
    hasActivity: walkedOnPhone || (data?.hasActivity ?? false),
  };
}

export async function deleteOwnReview(routeId: string): Promise<void> {
  await callApi(deleteReview, { params: { id: routeId } });
  refreshReviews(routeId);
}
