import type { LoyaltyLinkPeriod } from '@sentier/core/activity/award';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { lockUser } from '../users/users';

const UNIQUE_VIOLATIONS = ['SQLITE_CONSTRAINT_UNIQUE', '23505'];

/** Links a member ID, or with null unlinks. The link that ends is remembered, for activities that are still to be sent. */
export function changeLink(db: Db, userId: string, memberId: string | null): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const { loyaltyMemberId: before, loyaltyLinkedAt: linkedAt } = await lockUser(trx, userId);
    if (before === memberId) return;
    const now = Date.now();
    if (before !== null && linkedAt !== null)
      await trx
        .insertInto('pastLoyaltyLinks')
        .values({ userId, memberId: before, linkedAt, unlinkedAt: now })
        .execute();
    await trx
      .updateTable('users')
      .set({ loyaltyMemberId: memberId, loyaltyLinkedAt: memberId === null ? null : now })
      .where('id', '=', userId)
      .execute()
      .catch((error: { code?: string }) => {
        if (!UNIQUE_VIOLATIONS.includes(error.code ?? '')) throw error;
        throw new Refusal(409, 'member_taken', 'This member ID is linked to another account');
      });
  });
}

/** An account's current link, and its recent ones. */
export async function readLinks(db: Db, userId: string): Promise<LoyaltyLinkPeriod[]> {
  const { memberId, linkedAt } =
    (await db
      .selectFrom('users')
      .select(['loyaltyMemberId as memberId', 'loyaltyLinkedAt as linkedAt'])
      .where('id', '=', userId)
      .executeTakeFirst()) ?? {};
  const past = await db
    .selectFrom('pastLoyaltyLinks')
    .select(['memberId', 'linkedAt', 'unlinkedAt'])
    .where('userId', '=', userId)
    .execute();
  return memberId && typeof linkedAt === 'number'
    ? [...past, { memberId, linkedAt, unlinkedAt: null }]
    : past;
}
