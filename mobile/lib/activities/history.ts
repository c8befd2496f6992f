import { getActivity, listActivities, type Activity } from '@sentier/core/api/activities';
import { useQuery } from '@tanstack/react-query';
import { ApiFailure } from '../api/failure';
import { usePages, type Pages } from '../api/usePages';
import { callApi } from '../session/callApi';
import { useEndedAccount } from '../session/endedSessions';
import { useUser } from '../session/store';
import { PHONE_ACTIVITIES } from '../walk/activities';
import type { AwardedActivity } from './awards';
import { useDeletedIds } from './upload';
import { usePhoneActivities } from './usePhoneActivities';

export type HistoryEntry = AwardedActivity & { isOnPhone: boolean };

/** The server knows neither the pauses' length nor the line. */
function fromServer(activity: Activity, userId: string | null): HistoryEntry {
  const { startedAt, endedAt } = activity;
  const elapsedSec = Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 1000);
  return {
    ...activity,
    userId,
    elapsedSec,
    outline: '',
    award: activity,
    isOnServer: true,
    isOnPhone: false,
  };
}

/** Latest first. While the server has more pages, the phone's older activities wait for their place. */
export function mergeHistory(
  server: HistoryEntry[],
  phone: AwardedActivity[],
  serverHasMore: boolean,
): HistoryEntry[] {
  const entries = new Map<string, HistoryEntry>(
    phone.map((activity) => [activity.id, { ...activity, isOnPhone: true }]),
  );
  for (const activity of server) {
    const own = entries.get(activity.id);
    // Points only ever leave `pending`, so the copy that has left it is the newer.
    const isOwnNewer = own?.isOnServer && own.award.pointsStatus !== 'pending';
    if (!isOwnNewer)
      entries.set(activity.id, { ...(own ?? activity), award: activity.award, isOnServer: true });
  }
  const oldest = serverHasMore ? server[server.length - 1] : undefined;
  return [...entries.values()]
    .filter(({ id, startedAt }) => !oldest || startedAt >= oldest.startedAt || id === oldest.id)
    .sort((a, b) => (a.startedAt < b.startedAt ? 1 : -1));
}

/** The signed-in user's activities, or else the guests'. */
export function useHistory(): { entries: HistoryEntry[] | undefined; server: Pages<Activity> } {
  const user = useUser();
  const userId = user?.id ?? null;
  const { activities } = usePhoneActivities(userId, user, true);
  const deletedIds = useDeletedIds();
  const server = usePages([PHONE_ACTIVITIES, 'onServer', userId], async (cursor) =>
    userId
      ? callApi(listActivities, { query: { cursor } }, { asUser: userId })
      : { items: [], nextCursor: null },
  );
  const { hasNextPage, isError } = server.query;
  const onServer = (server.items ?? []).map((activity) => fromServer(activity, userId));
  const entries = activities && mergeHistory(onServer, activities, hasNextPage && !isError);
  return { entries: entries?.filter(({ id }) => !deletedIds.includes(id)), server };
}

interface FoundEntry {
  /** Null where there is none, or it is another account's. */
  entry: HistoryEntry | null | undefined;
  query: { error: unknown; refetch(): unknown };
}

/** One activity of the signed-in user, of a guest, or of the account whose session has just ended. */
export function useHistoryEntry(id: string): FoundEntry {
  const user = useUser();
  const ended = useEndedAccount();
  const account = user ?? ended;
  const own = usePhoneActivities(account?.id ?? null, account, true);
  // A walk made while a session has ended will most likely go to that account.
  const guests = usePhoneActivities(null, user ? null : ended);
  const phone = own.activities && guests.activities && [...own.activities, ...guests.activities];
  const onPhone = phone?.find((activity) => activity.id === id);
  const isDeleted = useDeletedIds().includes(id);
  const isAsked = user !== null && phone !== undefined && !onPhone && !isDeleted;
  const server = useQuery({
    queryKey: [PHONE_ACTIVITIES, 'onServer', user?.id, id],
    queryFn: () =>
      callApi(getActivity, { params: { id } }).catch((error: unknown) => {
        if (error instanceof ApiFailure && error.problem && (error.status === 404 || error.status === 400))
          return null;
        throw error;
      }),
    enabled: isAsked,
  });
  if (onPhone) return { entry: { ...onPhone, isOnPhone: true }, query: own.query };
  const isReading = !server.data && (own.query.isFetching || guests.query.isFetching);
  if (!phone || isReading) return { entry: undefined, query: own.query };
  return { entry: isAsked ? server.data && fromServer(server.data, user.id) : null, query: server };
}
