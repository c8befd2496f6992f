import { getStats, type Stats } from '@sentier/core/api/activities';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { callApi } from '../session/callApi';
import { isUnanswered } from '../api/failure';
import { ownKey } from '../session/ownData';
import { useUser } from '../session/store';
import { networkFirst } from '../api/networkFirst';
import { PHONE_ACTIVITIES } from '../walk/activities';
import { listOnPhone } from './uploadResults';

const storedStats: z.ZodType<Stats> = z.record(
  z.enum(['activityCount', 'movingSec', 'distanceM', 'gainM', 'points']),
  z.number(),
);
const NO_STATS: Stats = { activityCount: 0, movingSec: 0, distanceM: 0, gainM: 0, points: 0 };

/** Null offline, until the server's totals have been seen once. */
export function loadServerStats(userId: string): Promise<Stats | null> {
  const fetchStats = (): Promise<Stats> => callApi(getStats, {}, { asUser: userId });
  return networkFirst(ownKey(userId, 'stats'), fetchStats, storedStats).catch((error) =>
    isUnanswered(error) ? null : Promise.reject(error),
  );
}

/** The server's totals, plus the activities that only this phone holds. */
async function loadStats(userId: string | null): Promise<Stats> {
  const server = userId ? await loadServerStats(userId) : null;
  const phoneOnly = (await listOnPhone(userId)).filter(({ award }) => !award || !server);
  return phoneOnly.reduce(
    (sum, activity) => ({
      ...sum,
      activityCount: sum.activityCount + 1,
      movingSec: sum.movingSec + activity.movingSec,
      distanceM: sum.distanceM + activity.distanceM,
      gainM: sum.gainM + activity.gainM,
    }),
    server ?? NO_STATS,
  );
}

export function useStats(): UseQueryResult<Stats> {
  const userId = useUser()?.id ?? null;
  return useQuery({ queryKey: [PHONE_ACTIVITIES, 'stats', userId], queryFn: () => loadStats(userId) });
}
