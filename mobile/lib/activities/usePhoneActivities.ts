import type { Account } from '@sentier/core/api/accounts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { withAwards, type AwardedActivity } from './awards';
import { phoneListKey, useServerRecord, type ServerRecord } from './serverRecord';
import { listOnPhone, type ActivityWithResult } from './uploadResults';

/** The server tries a pending credit again after half a minute at the soonest. */
const PENDING_POLL_MS = 15_000;

interface PhoneActivities {
  /** Undefined until the phone's storage has answered. It never waits for the server. */
  activities: AwardedActivity[] | undefined;
  query: UseQueryResult<ActivityWithResult[]>;
  record: UseQueryResult<ServerRecord | null>;
}

/** The activities of `userId`, or with null the guests', with the points that they give `account`. */
export function usePhoneActivities(
  userId: string | null,
  account: Account | null,
  isWatched = false,
): PhoneActivities {
  const query = useQuery({ queryKey: phoneListKey(userId), queryFn: () => listOnPhone(userId) });
  const isPolled = isWatched && query.data?.some(({ award }) => award?.pointsStatus === 'pending');
  const record = useServerRecord(account?.id ?? null, isPolled ? PENDING_POLL_MS : undefined);
  const activities = useMemo(
    () => query.data && withAwards(query.data, record.data ?? null, account),
    [query.data, record.data, account],
  );
  return { activities, query, record };
}
