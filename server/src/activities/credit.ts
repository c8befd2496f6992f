import type { Db } from '../db/tables';
import type { LoyaltyProvider } from '../loyalty/provider';

/** Longer than a call to the provider can take, so that two processes never try at once. */
const RETRY_AFTER_MS = 30_000;
const SWEEP_BATCH = 200;

/**
 * Credits an activity's points if they are due. The provider knows each credit by the activity's ID,
 * so trying again after a lost answer adds nothing.
 */
export async function creditIfDue(db: Db, provider: LoyaltyProvider, id: string): Promise<void> {
  const now = Date.now();
  const update = db.updateTable('activities').where('id', '=', id);
  const due = await update
    .set({ creditDueAt: now + RETRY_AFTER_MS })
    .where('creditDueAt', '<=', now)
    .returning(['creditMemberId', 'points'])
    .executeTakeFirst();
  if (!due?.creditMemberId) return;
  const outcome = await provider.credit(due.creditMemberId, id, due.points);
  if (outcome === 'unknown') return;
  await update
    .set({ creditMemberId: null, creditDueAt: null })
    .set(
      outcome === 'credited'
        ? { pointsStatus: 'credited' }
        : { pointsStatus: 'rejected', points: 0, pointsReason: 'provider_refused' },
    )
    .execute();
}

export async function creditAllDue(db: Db, provider: LoyaltyProvider): Promise<void> {
  const due = await db
    .selectFrom('activities')
    .select('id')
    .where('creditDueAt', '<=', Date.now())
    .orderBy('creditDueAt')
    .limit(SWEEP_BATCH)
    .execute();
  for (const { id } of due) await creditIfDue(db, provider, id);
}
