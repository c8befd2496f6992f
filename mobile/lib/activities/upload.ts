import { deleteActivity, putActivity } from '@sentier/core/api/activities';
import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { problemText } from '../api/explain';
import { queryClient } from '../api/queryClient';
import { i18n } from '../i18n';
import { defineWrite } from '../outbox/outbox';
import { showToast } from '../prompts/toast';
import { callApi } from '../session/callApi';
import { useUser } from '../session/store';
import { PHONE_ACTIVITIES, readActivity, readActivityTrack } from '../walk/activities';
import { useServerRecord } from './serverRecord';
import { isUnsent, listOnPhone, storeUploadResult } from './uploadResults';

/** A day's track is a few megabytes, and may leave over a weak connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

/** The ID of an activity to upload, or of one to delete. They share a lane, so that a deletion never overtakes. */
type ActivityWrite = string | { deletedId: string };

export const refreshActivities = (): void =>
  void queryClient.invalidateQueries({ queryKey: [PHONE_ACTIVITIES] });

async function upload(id: string, asUser: string): Promise<void> {
  const activity = await readActivity(id);
  if (!activity) return;
  const body = { routeId: activity.routeId, track: await readActivityTrack(activity) };
  const award = await callApi(putActivity, { params: { id }, body }, { asUser, timeout: UPLOAD_TIMEOUT_MS });
  await storeUploadResult(id, { award });
}

export const activityWrites = defineWrite<ActivityWrite>('activity', {
  stored: z.union([z.string(), z.object({ deletedId: z.string() })]),
  async send(write, asUser) {
    if (typeof write === 'string') await upload(write, asUser);
    else {
      await callApi(deleteActivity, { params: { id: write.deletedId } }, { asUser });
      // Pages read before the deletion would show it again once it leaves the queue.
      await queryClient.resetQueries({ queryKey: [PHONE_ACTIVITIES, 'onServer'] });
    }
    refreshActivities();
  },
  async refused(write, refusal) {
    const isUpload = typeof write === 'string';
    if (isUpload) await storeUploadResult(write, { refusal });
    refreshActivities();
    const reason = problemText(refusal);
    showToast({ text: isUpload ? i18n.t('activities.refused', { reason }) : reason, danger: true });
  },
});

/** The signed-in user's activities that are deleted, though the server has yet to hear of it. */
export function useDeletedIds(): string[] {
  return activityWrites
    .useWaiting()
    .flatMap(({ payload }) => (typeof payload === 'string' ? [] : payload.deletedId));
}

/** Queues whatever the server has not answered, so that a kill just after a walk loses no upload. */
async function queueUnsent(userId: string): Promise<null> {
  for (const activity of (await listOnPhone(userId)).filter(isUnsent)) {
    const { id } = activity;
    if ((await activityWrites.read(userId)).includes(id)) continue;
    // With no fix there is nothing to measure: it stays on the phone.
    if ((await readActivityTrack(activity)).entries.length > 0) await activityWrites.add(userId, id, id);
  }
  return null;
}

/** Looks again whenever an activity is saved, and keeps the server's record fresh for the next time offline. */
export function useActivityUploads(): void {
  const userId = useUser()?.id ?? null;
  useServerRecord(userId);
  useQuery({
    queryKey: [PHONE_ACTIVITIES, 'unsent', userId],
    queryFn: () => (userId ? queueUnsent(userId) : null),
  });
}
