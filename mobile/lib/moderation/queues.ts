import {
  getRouteToModerate,
  listFlaggedReviews,
  listRoutesToModerate,
  type RouteQueue,
} from '@sentier/core/api/moderation';
import type { FlaggedReview } from '@sentier/core/api/reviews';
import type { VersionDetail, VersionSummary } from '@sentier/core/api/submissions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../session/callApi';
import { usePages, type Pages } from '../api/usePages';
import { useUser } from '../session/store';

const KEY = 'moderation';

/** Decides only what is shown: the server checks every call. */
export const useIsModerator = (): boolean => useUser()?.role === 'moderator';

export function useRouteQueue(queue: RouteQueue): Pages<VersionSummary> {
  return usePages([KEY, queue], (cursor) => callApi(listRoutesToModerate, { query: { queue, cursor } }));
}

export function useFlaggedReviews(): Pages<FlaggedReview> {
  return usePages([KEY, 'reviews'], (cursor) => callApi(listFlaggedReviews, { query: { cursor } }));
}

/** Read once, and never behind the moderator's back: what they approve is what they have been looking at. */
export function useRouteToModerate(id: string): UseQueryResult<VersionDetail> {
  return useQuery({
    queryKey: [KEY, 'route', id],
    queryFn: () => callApi(getRouteToModerate, { params: { id } }),
    staleTime: 'static',
    gcTime: 0,
  });
}
