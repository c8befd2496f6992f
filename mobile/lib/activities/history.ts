import type { Award } from '@sentier/core/activity/award';
import { listActivities, type Activity } from '@sentier/core/api/activities';
import { useQuery } from '@tanstack/react-query';
import { callApi } from '../session/callApi';
import { usePages, type Pages } from '../api/usePages';
import { useUser } from '../session/store';
import { PHONE_ACTIVITIES } from '../walk/activities';
import { listOnPhone, type ActivityWithResult } from './uploadResults';

export interface HistoryEntry extends Omit<Activity, keyof Award> {
  /** Absent where the server does not hold the activity. */
  award?: Award;
  /** Only these have a summary to open. */
  isOnPhone: boolean;
}

/** Latest first. While the server has more pages, the phone's older activities wait for their place. */
export function mergeHistory(
  server: Activity[],
  phone: ActivityWithResult[],
  serverHasMore: boolean,
): HistoryEntry[] {
  const entries = new Map<string, HistoryEntry>(
    phone.map((activity) => [activity.id, { ...activity, isOnPhone: true }]),
  );
  for (const activity of server) {
    entries.set(activity.id, {
      ...(entries.get(activity.id) ?? { ...activity, isOnPhone: false }),
      award: activity,
    });
  }
  const oldest = serverHasMore ? server[server.length - 1].startedAt : '';
  return [...entries.values()]
    .filter(({ id, startedAt }) => startedAt >= oldest || id === server[server.length - 1].id)
    .sort((a, b) => (a.startedAt < b.startedAt ? 1 : -1));
}

export function useHistory(): { entries: HistoryEntry[] | undefined; server: Pages<Activity> } {
  const userId = useUser()?.id ?? null;
  const phone = useQuery({
    queryKey: [PHONE_ACTIVITIES, 'onPhone', userId],
    queryFn: () => listOnPhone(userId),
  });
  const server = usePages([PHONE_ACTIVITIES, 'onServer', userId], async (cursor) =>
    userId ? callApi(listActivities, { query: { cursor } }) : { items: [], nextCursor: null },
  );
  const { hasNextPage, isError } = server.query;
  return {
    entries: phone.data && mergeHistory(server.items ?? [], phone.data, hasNextPage && !isError),
    server,
  };
}
