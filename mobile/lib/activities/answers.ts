import type { Award } from '@sentier/core/activity/award';
import type { Problem } from '@sentier/core/api/problem';
import { withDb } from '../storage/database';
import type { PhoneActivity } from '../walk/activities';

/** What the server said to an upload. */
export interface Answer {
  award?: Award;
  refusal?: Problem;
}

export type AnsweredActivity = PhoneActivity & Answer;

export async function storeAnswer(activityId: string, answer: Answer): Promise<void> {
  // The activity may have gone meanwhile, with its account.
  const sql = 'insert or replace into activityAnswers select id, ? from activities where id = ?';
  await withDb((db) => db.runAsync(sql, JSON.stringify(answer), activityId));
}

async function select(where: string, value: string | null): Promise<AnsweredActivity[]> {
  const sql = `select activities.*, answer from activities left join activityAnswers on activityId = id where ${where}`;
  const rows = await withDb((db) => db.getAllAsync<PhoneActivity & { answer: string | null }>(sql, value));
  return rows.map(({ answer, ...activity }) => ({ ...activity, ...JSON.parse(answer ?? '{}') }));
}

export const readAnswered = async (id: string): Promise<AnsweredActivity | null> =>
  (await select('id = ?', id))[0] ?? null;

/** This user's activities on the phone, and those that were done on it as a guest. */
export const listOnPhone = (userId: string | null): Promise<AnsweredActivity[]> =>
  select('userId is null or userId = ?', userId);

export const listUnanswered = (userId: string): Promise<AnsweredActivity[]> =>
  select('userId = ? and answer is null', userId);
