import type { Award } from '@sentier/core/activity/award';
import type { Problem } from '@sentier/core/api/problem';
import { withDb } from '../storage/database';
import type { PhoneActivity } from '../walk/activities';

/** What the server said to an upload. */
export interface UploadResult {
  award?: Award;
  refusal?: Problem;
}

export type ActivityWithResult = PhoneActivity & UploadResult;

export async function storeUploadResult(activityId: string, answer: UploadResult): Promise<void> {
  // The activity may have gone meanwhile, with its account.
  const sql = 'insert or replace into activityAnswers select id, ? from activities where id = ?';
  await withDb((db) => db.runAsync(sql, JSON.stringify(answer), activityId));
}

async function select(where: string, value: string | null): Promise<ActivityWithResult[]> {
  const sql = `select activities.*, answer from activities left join activityAnswers on activityId = id where ${where}`;
  const rows = await withDb((db) => db.getAllAsync<PhoneActivity & { answer: string | null }>(sql, value));
  return rows.map(({ answer, ...activity }) => ({ ...activity, ...JSON.parse(answer ?? '{}') }));
}

export const readWithResult = async (id: string): Promise<ActivityWithResult | null> =>
  (await select('id = ?', id))[0] ?? null;

/** This user's activities on the phone, and those that were done on it as a guest. */
export const listOnPhone = (userId: string | null): Promise<ActivityWithResult[]> =>
  select('userId is null or userId = ?', userId);

export const listNotUploaded = (userId: string): Promise<ActivityWithResult[]> =>
  select('userId = ? and answer is null', userId);
