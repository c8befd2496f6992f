import { LEFT_OUT_REASONS, type LeftOut } from '@sentier/core/activity/leftOut';
import { MAX_TRACK_FIXES, type Totals, type Track } from '@sentier/core/activity/track';
import type { ActivityKind } from '@sentier/core/route/model';
import { z } from 'zod';
import { queryClient } from '../api/queryClient';
import { inTransaction, withDb } from '../storage/database';
import { parseStored } from '../storage/parseStored';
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
  leftOut: LeftOut[];
  /** The line that was walked, encoded like a route's outline. Empty if the walker never moved. */
  outline: string;
}

export type ActivityRow = Omit<PhoneActivity, 'leftOut'> & { leftOut: string | null };

const storedLeftOut: z.ZodType<LeftOut[]> = z.array(
  z.object({ reason: z.enum(LEFT_OUT_REASONS), sec: z.number(), distanceM: z.number() }),
);

export const activityFromRow = (row: ActivityRow): PhoneActivity => ({
  ...row,
  leftOut: parseStored(storedLeftOut, row.leftOut) ?? [],
});

/** Every query on the phone's activities starts with this key. */
export const PHONE_ACTIVITIES = 'phoneActivities';

/** Turns the walk in progress, which has the same ID, into an activity. */
export async function saveActivity(activity: PhoneActivity): Promise<void> {
  const row: ActivityRow = { ...activity, leftOut: JSON.stringify(activity.leftOut) };
  const columns = Object.keys(row);
  await inTransaction(async (db) => {
    await db.runAsync(
      `insert into activities (${columns.join()}) values (${columns.map(() => '?').join()})`,
      Object.values(row),
    );
    await db.runAsync('delete from openWalks where id = ?', activity.id);
  });
  void queryClient.invalidateQueries({ queryKey: [PHONE_ACTIVITIES] });
}

export async function readActivity(id: string): Promise<PhoneActivity | null> {
  const row = await withDb((db) =>
    db.getFirstAsync<ActivityRow>('select * from activities where id = ?', id),
  );
  return row && activityFromRow(row);
}

/** One user's activities, or with null the guests', newest first. */
export async function listActivities(userId: string | null): Promise<PhoneActivity[]> {
  const sql = 'select * from activities where userId is ? order by startedAt desc';
  return (await withDb((db) => db.getAllAsync<ActivityRow>(sql, userId))).map(activityFromRow);
}

/** A walk left running for days is cut to what the server accepts. */
export async function readActivityTrack({ id, activity }: PhoneActivity): Promise<Track> {
  return { activity, entries: (await readEntries(id)).slice(0, MAX_TRACK_FIXES) };
}
