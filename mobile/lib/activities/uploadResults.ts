import { POINTS_REASONS, POINTS_STATUSES, type Award } from '@sentier/core/activity/award';
import type { Problem } from '@sentier/core/api/problem';
import { z } from 'zod';
import { withDb } from '../storage/database';
import { parseStored } from '../storage/parseStored';
import { storedProblem } from '../storage/storedProblem';
import { activityFromRow, type ActivityRow, type PhoneActivity } from '../walk/activities';

/** What the server said to an upload. */
export interface UploadResult {
  award?: Award;
  refusal?: Problem;
}

const storedAward = z.object({
  pointsStatus: z.enum(POINTS_STATUSES),
  points: z.number(),
  pointsReason: z.enum(POINTS_REASONS).nullable(),
});
const storedResult: z.ZodType<UploadResult> = z
  .object({ award: storedAward, refusal: storedProblem })
  .partial();

export type ActivityWithResult = PhoneActivity & UploadResult;

export async function storeUploadResult(activityId: string, result: UploadResult): Promise<void> {
  // The activity may have gone meanwhile, with its account.
  const sql = 'insert or replace into activityAnswers select id, ? from activities where id = ?';
  await withDb((db) => db.runAsync(sql, JSON.stringify(result), activityId));
}

/** One user's activities on the phone, or with null the guests'. */
export async function listOnPhone(userId: string | null): Promise<ActivityWithResult[]> {
  const sql = `select activities.*, answer from activities left join activityAnswers on activityId = id
    where userId is ? order by startedAt`;
  const rows = await withDb((db) => db.getAllAsync<ActivityRow & { answer: string | null }>(sql, userId));
  return rows.map(({ answer, ...row }) => ({
    ...activityFromRow(row),
    ...parseStored(storedResult, answer),
  }));
}

export const isUnsent = ({ award, refusal }: UploadResult): boolean => !award && !refusal;
