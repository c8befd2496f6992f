import { MAX_TRACK_FIXES, type Totals, type Track } from '@sentier/core/activity/track';
import type { ActivityKind } from '@sentier/core/route/model';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { inTransaction, withDb } from '../storage/database';
import { readEntries } from './journal';

/** A finished walk or ride, as the phone keeps it. */
export interface PhoneActivity extends Totals {
  id: string;
  /** Null for a guest's. */
  userId: string | null;
  /** Null, like the title, for a recording with no route. */
  routeId: string | null;
  title: string | null;
  activity: ActivityKind;
  startedAt: string;
  endedAt: string;
  /** Pauses left out, rests left in. */
  elapsedSec: number;
  /** The line that was walked, encoded like a route's outline. Empty if the walker never moved. */
  outline: string;
}

/** Every query on the phone's activities starts with this key. */
export const PHONE_ACTIVITIES = 'phoneActivities';

/** Turns the walk in progress, which has the same ID, into an activity. */
export async function saveActivity(activity: PhoneActivity): Promise<void> {
  const columns = Object.keys(activity);
  await inTransaction(async (db) => {
    await db.runAsync(
      `insert into activities (${columns.join()}) values (${columns.map(() => '?').join()})`,
      Object.values(activity),
    );
    await db.runAsync('delete from openWalks where id = ?', activity.id);
  });
  void queryClient.invalidateQueries({ queryKey: [PHONE_ACTIVITIES] });
}

export function readActivity(id: string): Promise<PhoneActivity | null> {
  return withDb((db) => db.getFirstAsync<PhoneActivity>('select * from activities where id = ?', id));
}

export function useActivity(id: string): UseQueryResult<PhoneActivity | null> {
  return useQuery({ queryKey: [PHONE_ACTIVITIES, id], queryFn: () => readActivity(id) });
}

/** One user's activities, or with null the guests', newest first. */
export function listActivities(userId: string | null): Promise<PhoneActivity[]> {
  return withDb((db) =>
    db.getAllAsync<PhoneActivity>(
      'select * from activities where userId is ? order by startedAt desc',
      userId,
    ),
  );
}

/** A walk left running for days is cut to what the server accepts. */
export async function readActivityTrack({ id, activity }: PhoneActivity): Promise<Track> {
  return { activity, entries: (await readEntries(id)).slice(0, MAX_TRACK_FIXES) };
}
