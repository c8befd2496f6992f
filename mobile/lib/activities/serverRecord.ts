// What the server last said of a user's activities, stored so that totals and points stay true offline.
import type { Ledger } from '@sentier/core/activity/award';
import {
  getActivity,
  getStats,
  listActivities,
  type Activity,
  type Stats,
} from '@sentier/core/api/activities';
import { getLedger } from '@sentier/core/api/loyalty';
import type { Page } from '@sentier/core/api/page';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { ApiFailure } from '../api/failure';
import { queryClient } from '../api/queryClient';
import { staleWhileRevalidate } from '../api/staleWhileRevalidate';
import { callApi } from '../session/callApi';
import { ownKey } from '../session/ownData';
import { useUser } from '../session/store';
import { readValue, storeValue } from '../storage/keyValueStore';
import { PHONE_ACTIVITIES } from '../walk/activities';
import { listOnPhone, storeUploadResult, type ActivityWithResult, type UploadResult } from './uploadResults';

export interface ServerRecord extends Stats {
  /** The phone's activities that these totals include. Null stands for all that the server has answered. */
  countedIds: string[] | null;
  ledger: Ledger | null;
  /** Points still to be credited for activities from other phones. */
  pendingElsewhere: number;
}

const [text, number] = [z.string(), z.number()];
const storedRecord: z.ZodType<ServerRecord> = z.object({
  activityCount: number,
  movingSec: number,
  distanceM: number,
  gainM: number,
  points: number,
  countedIds: z.array(text).nullable().default(null),
  ledger: z
    .object({
      links: z.array(z.object({ memberId: text, linkedAt: number, unlinkedAt: number.nullable() })),
      earnings: z.array(z.object({ memberId: text, startedAt: number, endedAt: number, points: number })),
    })
    .nullable()
    .default(null),
  pendingElsewhere: number.default(0),
});

const storageKey = (userId: string): string => ownKey(userId, 'stats');
const queryKeyOf = (userId: string | null) => [PHONE_ACTIVITIES, 'serverRecord', userId];
export const phoneListKey = (userId: string | null): QueryKey => [PHONE_ACTIVITIES, 'onPhone', userId];

export const readServerRecord = (userId: string): Promise<ServerRecord | null> =>
  readValue(storageKey(userId), storedRecord);

export function isCounted(record: ServerRecord | null, id: string, isAnswered: boolean): boolean {
  return record !== null && (record.countedIds?.includes(id) ?? isAnswered);
}

/** The server's word on an activity of the phone, where it may have changed. `latest` is its first page. */
async function askAbout(
  activity: ActivityWithResult,
  latest: Page<Activity>,
  asUser: string,
): Promise<UploadResult | null> {
  const { id, award, refusal, startedAt } = activity;
  const listed = latest.items.find((item) => item.id === id);
  if (listed) return listed.pointsStatus === award?.pointsStatus ? null : { award: listed };
  const isBeyondPage =
    latest.nextCursor !== null && startedAt <= latest.items[latest.items.length - 1].startedAt;
  const isSettled = award !== undefined && award.pointsStatus !== 'pending';
  if (refusal || (isBeyondPage ? isSettled : !award)) return null;
  try {
    return { award: await callApi(getActivity, { params: { id } }, { asUser }) };
  } catch (error) {
    if (!(error instanceof ApiFailure) || error.problem?.code !== 'not_found') throw error;
    // Deleted from another phone, or lost by the server: this phone keeps its copy either way.
    return award ? { refusal: error.problem } : null;
  }
}

async function fetchServerRecord(userId: string): Promise<ServerRecord> {
  const as = { asUser: userId };
  const onPhone = await listOnPhone(userId);
  const [stats, ledger] = await Promise.all([callApi(getStats, {}, as), callApi(getLedger, {}, as)]);
  // Asked last, so that it shows any upload which the totals count and whose answer was lost.
  const latest = await callApi(listActivities, { query: {} }, as);
  const countedIds: string[] = [];
  for (const activity of onPhone) {
    const result = await askAbout(activity, latest, userId);
    if (result) await storeUploadResult(activity.id, result);
    if ((result ?? activity).award) countedIds.push(activity.id);
  }
  await queryClient.invalidateQueries({ queryKey: phoneListKey(userId) });
  const pendingElsewhere = latest.items
    .filter(({ id, pointsStatus }) => pointsStatus === 'pending' && !countedIds.includes(id))
    .reduce((sum, { points }) => sum + points, 0);
  return { ...stats, countedIds, ledger, pendingElsewhere };
}

/** Null for a guest. For a user who is not signed in, it is only read from the phone. */
export function useServerRecord(userId: string | null, pollMs?: number): UseQueryResult<ServerRecord | null> {
  const isSignedIn = useUser()?.id === userId;
  return useQuery<ServerRecord | null>({
    queryKey: queryKeyOf(userId),
    queryFn:
      userId && isSignedIn
        ? staleWhileRevalidate(storageKey(userId), () => fetchServerRecord(userId), storedRecord)
        : () => (userId ? readServerRecord(userId) : null),
    ...(pollMs && { refetchInterval: pollMs }),
  });
}

/** Changes the stored record ahead of the server, as for a write that is still queued. */
export async function updateServerRecord(
  userId: string,
  change: (record: ServerRecord) => ServerRecord,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeyOf(userId) });
  const record = await readServerRecord(userId);
  if (!record) return;
  const changed = change(record);
  await storeValue(storageKey(userId), changed);
  queryClient.setQueryData(queryKeyOf(userId), changed);
}
