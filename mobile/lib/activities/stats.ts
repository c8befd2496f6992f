import type { Stats } from '@sentier/core/api/activities';
import type { UseQueryResult } from '@tanstack/react-query';
import { useUser } from '../session/store';
import type { AwardedActivity } from './awards';
import { isCounted, type ServerRecord } from './serverRecord';
import { usePhoneActivities } from './usePhoneActivities';

const NO_STATS: Stats = { activityCount: 0, movingSec: 0, distanceM: 0, gainM: 0, points: 0 };

type Counted = Pick<AwardedActivity, 'id' | 'movingSec' | 'distanceM' | 'gainM' | 'award' | 'isOnServer'>;

/** The totals with an activity, or with a `sign` of -1 without it. */
export function withActivity(stats: Stats, { movingSec, distanceM, gainM, award }: Counted, sign = 1): Stats {
  return {
    activityCount: stats.activityCount + sign,
    movingSec: stats.movingSec + sign * movingSec,
    distanceM: stats.distanceM + sign * distanceM,
    gainM: stats.gainM + sign * gainM,
    points: stats.points + (award.pointsStatus === 'credited' ? sign * award.points : 0),
  };
}

/** The server's totals, plus the phone's activities that they do not count. */
export function statsOf(record: ServerRecord | null, activities: Counted[]): Stats {
  return activities
    .filter(({ id, isOnServer }) => !isCounted(record, id, isOnServer))
    .reduce((stats, activity) => withActivity(stats, activity), record ?? NO_STATS);
}

export function useStats(): { stats: Stats | undefined; query: UseQueryResult } {
  const user = useUser();
  const { activities, query, record } = usePhoneActivities(user?.id ?? null, user);
  // With nothing from the server yet, an empty phone does not mean that there are no activities.
  const isKnown = activities && (record.data !== undefined || (record.isError && activities.length > 0));
  return {
    stats: isKnown ? statsOf(record.data ?? null, activities) : undefined,
    query: query.isError ? query : record,
  };
}
