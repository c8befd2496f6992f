import { queryClient } from '../api/queryClient';

export const reviewsKey = (routeId: string): unknown[] => ['reviews', routeId];
export const ownReviewKey = (userId: string | undefined, routeId: string): unknown[] => [
  'ownReview',
  userId,
  routeId,
];

/** Reloads all that shows this route's reviews or rating. */
export function refreshReviews(routeId: string): void {
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(routeId) });
}
