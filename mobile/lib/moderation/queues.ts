import {
  countModerationQueues,
  getRouteToModerate,
  listFlaggedReviews,
  listRoutesToModerate,
  type QueueCounts,
  type QueueFilter,
  type QueueItem,
  type QueuePage,
  type ReviewQueue,
  type RouteQueue,
  type RouteToModerate,
} from '@sentier/core/api/moderation';
import type { FlaggedReview } from '@sentier/core/api/reviews';
import { keepPreviousData, useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { queryClient } from '../api/queryClient';
import { usePages, type Pages } from '../api/usePages';
import { callApi } from '../session/callApi';
import { useUser } from '../session/store';

const KEY = 'moderation';

export type OpenFilter = QueueFilter & { queue: RouteQueue };

/** The routes that the moderator is going through. */
export const useQueueFilter = create<OpenFilter>(() => ({ queue: 'submitted' }));

/** Decides only what is shown: the server checks every call. */
export const useIsModerator = (): boolean => useUser()?.role === 'moderator';

export function useRouteQueue(filter: OpenFilter): Pages<QueueItem, { total: number }> {
  return usePages([KEY, 'routes', filter], (cursor) =>
    callApi(listRoutesToModerate, { query: { ...filter, cursor } }),
  );
}

/** While `isPlaceholderData`, the counts are those of the filter before. */
export function useQueueCounts(filter: OpenFilter): UseQueryResult<QueueCounts> {
  return useQuery({
    queryKey: [KEY, 'counts', filter],
    queryFn: () => callApi(countModerationQueues, { query: filter }),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function useReviewQueue(queue: ReviewQueue): Pages<FlaggedReview> {
  return usePages([KEY, 'reviews', queue], (cursor) =>
    callApi(listFlaggedReviews, { query: { queue, cursor } }),
  );
}

/** Read once, and never behind the moderator's back: what they approve is what they have been looking at. */
export function useRouteToModerate(id: string): UseQueryResult<RouteToModerate> {
  return useQuery({
    queryKey: [KEY, 'route', id],
    queryFn: () => callApi(getRouteToModerate, { params: { id } }),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** The route after this one in the open queue; past the end of what is loaded, the first that is left. */
export async function routeIdAfter(routeId: string): Promise<string | undefined> {
  const filter = useQueueFilter.getState();
  const loaded = queryClient.getQueryData<InfiniteData<QueuePage>>([KEY, 'routes', filter]);
  const ids = loaded?.pages.flatMap(({ items }) => items.map(({ id }) => id)) ?? [];
  if (!ids.includes(routeId)) return undefined;
  if (ids.at(-1) !== routeId) return ids[ids.indexOf(routeId) + 1];
  return (await callApi(listRoutesToModerate, { query: { ...filter, limit: 1 } })).items[0]?.id;
}
