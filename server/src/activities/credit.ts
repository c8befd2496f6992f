import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { cancelEarning } from '../loyalty/ledger';
import type { PointsApi } from '../loyalty/pointsApi';

/** The first wait is longer than a call to the provider can take, so that two processes never try at once. */
const RETRY_MS = { first: 30_000, max: 3_600_000 };
const SWEEP_BATCH = 200;

/**
 * Credits an activity's points if they are due, and gives false if the provider failed. It knows each credit by the
 * activity's ID, so trying again after a lost answer adds nothing.
 */
export async function creditIfDue(db: Db, provider: PointsApi, id: string): Promise<boolean> {
  const now = Date.now();
  if (now < provider.pausedUntil()) return false;
  const activity = (on: Db) => on.updateTable('activities').where('id', '=', id);
  const due = await activity(db)
    .set({ creditDueAt: now + RETRY_MS.first, creditAttempts: sql`coalesce("creditAttempts", 0) + 1` })
    .where('creditDueAt', '<=', now)
    .returning(['creditMemberId as memberId', 'creditAttempts', 'points', 'startedAt'])
    .executeTakeFirst();
  const memberId = due?.memberId;
  if (!memberId) return true;
  const outcome = await provider.credit(memberId, id, due.points);
  if (outcome === 'unknown') {
    const waitMs = Math.min(RETRY_MS.max, RETRY_MS.first * 2 ** ((due.creditAttempts ?? 1) - 1));
    const creditDueAt = Math.max(now + waitMs, provider.pausedUntil());
    await activity(db).set({ creditDueAt }).where('pointsStatus', '=', 'pending').execute();
    return false;
  }
  await db.transaction().execute(async (trx) => {
    const settled = activity(trx).set({ creditMemberId: null, creditDueAt: null, creditAttempts: null });
    if (outcome === 'credited') return void (await settled.set({ pointsStatus: 'credited' }).execute());
    await settled.set({ pointsStatus: 'rejected', points: 0, pointsReason: 'provider_refused' }).execute();
    await cancelEarning(trx, memberId, due.startedAt);
  });
  return true;
}

/** Stops at the first failure: a provider in trouble gets one call a sweep, however many credits wait. */
export async function creditAllDue(db: Db, provider: PointsApi): Promise<void> {
  const due = await db
    .selectFrom('activities')
    .select('id')
    .where('creditDueAt', '<=', Date.now())
    .orderBy('creditDueAt')
    .limit(SWEEP_BATCH)
    .execute();
  for (const { id } of due) if (!(await creditIfDue(db, provider, id))) return;
}
