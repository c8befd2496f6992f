import {
  getMyRoute,
  listMyRoutes,
  type VersionDetail,
  type VersionSummary,
} from '@sentier/core/api/submissions';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from '../session/callApi';
import { queryClient } from '../api/queryClient';
import { usePages, type Pages } from '../api/usePages';

const KEY = 'myRoutes';

export const refreshMyRoutes = (): void => void queryClient.invalidateQueries({ queryKey: [KEY] });

export function useMyRoutes(userId: string): Pages<VersionSummary> {
  return usePages([KEY, userId], (cursor) => callApi(listMyRoutes, { query: { cursor } }));
}

export function useMyRoute(userId: string, id: string): UseQueryResult<VersionDetail> {
  return useQuery({
    queryKey: [KEY, userId, id],
    queryFn: () => callApi(getMyRoute, { params: { id } }),
    // An edit must start from the latest version.
    gcTime: 0,
  });
}
