import type { ResponseOf } from '@sentier/core/api/endpoint';
import { flagReview, listReviews, type Review } from '@sentier/core/api/reviews';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { callApi } from '../session/callApi';
import { refreshReviews, reviewsKey } from './keys';

const FIRST_PAGE_ITEMS = 5;

export function useReviewPages(
  routeId: string,
): UseInfiniteQueryResult<InfiniteData<ResponseOf<typeof listReviews>>> {
  return useInfiniteQuery({
    queryKey: reviewsKey(routeId),
    queryFn: ({ pageParam: cursor }) =>
      callApi(listReviews, {
        params: { id: routeId },
        query: cursor ? { cursor } : { limit: FIRST_PAGE_ITEMS },
      }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}

export async function raiseFlag({ id, routeId }: Review): Promise<void> {
  await callApi(flagReview, { params: { id } });
  refreshReviews(routeId);
}
