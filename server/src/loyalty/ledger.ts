// What each loyalty member has earned lately, by which the daily cap and overlaps are judged. An earning outlives its
// activity and its account, so it names neither, and the member only by a hash.
import { hash } from 'node:crypto';
import {
  awardFor,
  memberAt,
  type Award,
  type Ledger,
  type MeasuredActivity,
} from '@sentier/core/activity/award';
import { MAX_EARNING_AGE_DAYS } from '@sentier/core/activity/rules';
import { DAY_MS } from '@sentier/core/activity/timeSpan';
import type { Db } from '../db/tables';
import { readLinks } from './links';

/** An earning still counts towards the cap of its day until no activity of that day can be sent. */
const KEPT_MS = (MAX_EARNING_AGE_DAYS + 2) * DAY_MS;

const hashOf = (memberId: string): string => hash('sha256', memberId);

async function readEarnings(db: Db, memberId: string): Promise<Ledger['earnings']> {
  const rows = await db
    .selectFrom('earnings')
    .select(['startedAt', 'endedAt', 'points'])
    .where('memberHash', '=', hashOf(memberId))
    .execute();
  return rows.map((row) => ({ ...row, memberId }));
}

/** What a member earned while linked to another account is not this one's to see. */
export async function readOwnLedger(db: Db, userId: string): Promise<Ledger> {
  const links = await readLinks(db, userId);
  const memberIds = [...new Set(links.map(({ memberId }) => memberId))];
  const earnings = (await Promise.all(memberIds.map((memberId) => readEarnings(db, memberId)))).flat();
  return { links, earnings: earnings.filter((each) => memberAt(links, each.startedAt) === each.memberId) };
}

/** Decides an activity's points, and records them against the member who is to get them. Call it after `lockUser`. */
export async function earn(
  trx: Db,
  links: Ledger['links'],
  activity: MeasuredActivity,
): Promise<{ award: Award; memberId: string | null }> {
  const now = Date.now();
  const { startedAt, endedAt } = activity;
  const memberId = memberAt(links, startedAt);
  if (memberId === null) return { award: awardFor(activity, { links, earnings: [] }, now), memberId };
  const memberHash = hashOf(memberId);
  await trx
    .insertInto('earningLocks')
    .values({ memberHash, lockedAt: now })
    .onConflict((conflict) => conflict.column('memberHash').doUpdateSet({ lockedAt: now }))
    .execute();
  const award = awardFor(activity, { links, earnings: await readEarnings(trx, memberId) }, now);
  const earning = { memberHash, startedAt, endedAt: Math.min(endedAt, now), points: award.points };
  if (award.points > 0) await trx.insertInto('earnings').values(earning).execute();
  return { award, memberId };
}

/** A member's earnings never overlap, so its start names one. */
export async function cancelEarning(trx: Db, memberId: string, startedAt: number): Promise<void> {
  await trx
    .deleteFrom('earnings')
    .where('memberHash', '=', hashOf(memberId))
    .where('startedAt', '=', startedAt)
    .execute();
}

export async function forgetOldEarnings(db: Db): Promise<void> {
  const oldestMs = Date.now() - KEPT_MS;
  await db.deleteFrom('earnings').where('endedAt', '<', oldestMs).execute();
  await db.deleteFrom('earningLocks').where('lockedAt', '<', oldestMs).execute();
  await db.deleteFrom('pastLoyaltyLinks').where('unlinkedAt', '<', oldestMs).execute();
}
