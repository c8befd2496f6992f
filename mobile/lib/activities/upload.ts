import { putActivity } from '@sentier/core/api/activities';
import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { callApi } from '../session/callApi';
import { queryClient } from '../api/queryClient';
import { i18n } from '../i18n';
import { problemText } from '../api/explain';
import { defineWrite, outbox } from '../outbox/outbox';
import { showToast } from '../prompts/toast';
import { useUser } from '../session/store';
import { PHONE_ACTIVITIES, readActivity, readActivityTrack } from '../walk/activities';
import { listNotUploaded, storeUploadResult, type UploadResult } from './uploadResults';
import { loadServerStats } from './stats';

/** A day's track is a few megabytes, and may leave over a weak connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

async function settle(id: string, result: UploadResult): Promise<void> {
  await storeUploadResult(id, result);
  void queryClient.invalidateQueries({ queryKey: [PHONE_ACTIVITIES] });
}

const uploads = defineWrite<string>('activity', {
  stored: z.string(),
  async send(id, asUser) {
    const activity = await readActivity(id);
    if (!activity) return;
    const body = { routeId: activity.routeId, track: await readActivityTrack(activity) };
    const options = { asUser, timeout: UPLOAD_TIMEOUT_MS };
    const award = await callApi(putActivity, { params: { id }, body }, options);
    // From now on the server's totals count this activity, so the copy kept for offline use must too.
    await loadServerStats(asUser);
    await settle(id, { award });
  },
  async refused(id, refusal) {
    await settle(id, { refusal });
    showToast({ text: i18n.t('activities.refused', { reason: problemText(refusal) }), danger: true });
  },
});

/** Queues whatever the server has not answered, so that a kill just after a walk loses no upload. */
async function queueUnsent(userId: string): Promise<null> {
  for (const activity of await listNotUploaded(userId)) {
    if (outbox.writes.getState().some(({ lane }) => lane === activity.id)) continue;
    // With no fix there is nothing to measure: it stays on the phone.
    if ((await readActivityTrack(activity)).entries.length > 0)
      await uploads.add(userId, activity.id, activity.id);
  }
  return null;
}

/** Looks again whenever an activity is saved. */
export function useActivityUploads(): void {
  const userId = useUser()?.id;
  useQuery({
    queryKey: [PHONE_ACTIVITIES, 'unsent', userId],
    queryFn: () => (userId ? queueUnsent(userId) : null),
  });
}
