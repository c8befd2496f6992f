import { withDb } from '../storage/database';
import type { AwardedActivity } from './awards';
import { isCounted, updateServerRecord } from './serverRecord';
import { withActivity } from './stats';
import { activityWrites, refreshActivities } from './upload';

/** Deletes an activity here at once, and on the server when it can. Even an unanswered upload may have arrived. */
export async function removeActivity(activity: AwardedActivity, isOnPhone: boolean): Promise<void> {
  const { id, userId, isOnServer } = activity;
  await withDb((db) => db.runAsync('delete from activities where id = ?', id));
  if (userId !== null) {
    await updateServerRecord(userId, (record) =>
      !isOnPhone || isCounted(record, id, isOnServer)
        ? { ...record, ...withActivity(record, activity, -1) }
        : record,
    );
    await activityWrites.add(userId, id, { deletedId: id });
  }
  refreshActivities();
}
