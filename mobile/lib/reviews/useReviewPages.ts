import { flagReview, listReviews, type ListedReview, type Review } from '@sentier/core/api/reviews';
import type { RouteSummary } from '@sentier/core/route/model';
import { usePages, type Pages } from '../api/usePages';
import { callApi } from '../session/callApi';
import { refreshReviews, reviewsKey } from './keys';

const FIRST_PAGE_ITEMS = 5;

export function useReviewPages(
  id: string,
): Pages<ListedReview, Pick<RouteSummary, 'ratingAvg' | 'ratingCount'>> {
  return usePages(reviewsKey(id), (cursor) =>
    callApi(listReviews, { params: { id }, query: cursor ? { cursor } : { limit: FIRST_PAGE_ITEMS } }),
  );
}

export async function raiseFlag({ id, routeId }: Review): Promise<void> {
  await callApi(flagReview, { params: { id } });
  refreshReviews(routeId);
}
