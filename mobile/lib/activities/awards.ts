import { awardFor, memberAt, type Award, type Ledger } from '@sentier/core/activity/award';
import type { Account } from '@sentier/core/api/accounts';
import { isCounted, type ServerRecord } from './serverRecord';
import { isUnsent, type ActivityWithResult } from './uploadResults';

/** An activity with its points: the server's word once it has spoken, and until then what its rules give here. */
export type AwardedActivity = Omit<ActivityWithResult, 'award'> & { award: Award; isOnServer: boolean };

const NO_AWARD: Award = { pointsStatus: 'none', points: 0, pointsReason: null };

/** With no ledger from the server yet, the account's member ID is all that is known. */
function ledgerOf(record: ServerRecord | null, account: Account | null): Ledger {
  const memberId = account?.loyaltyMemberId;
  return (
    record?.ledger ?? { links: memberId ? [{ memberId, linkedAt: 0, unlinkedAt: null }] : [], earnings: [] }
  );
}

/** `activities` are oldest first, as they are sent. Each counts towards the cap of those after it. */
export function withAwards(
  activities: ActivityWithResult[],
  record: ServerRecord | null,
  account: Account | null,
  nowMs = Date.now(),
): AwardedActivity[] {
  const { links, earnings: known } = ledgerOf(record, account);
  const earnings = [...known];
  const spanOf = ({ startedAt, endedAt }: ActivityWithResult) => ({
    startedAt: Date.parse(startedAt),
    endedAt: Date.parse(endedAt),
  });
  function note(activity: ActivityWithResult, { points }: Award): void {
    const span = spanOf(activity);
    const memberId = memberAt(links, span.startedAt);
    if (memberId !== null && points > 0) earnings.push({ ...span, memberId, points });
  }
  for (const activity of activities) {
    if (activity.award && !(record?.ledger && isCounted(record, activity.id, true)))
      note(activity, activity.award);
  }
  return activities.map((activity) => {
    if (!isUnsent(activity))
      return { ...activity, award: activity.award ?? NO_AWARD, isOnServer: !activity.refusal };
    const award = awardFor({ ...activity, ...spanOf(activity) }, { links, earnings }, nowMs);
    note(activity, award);
    return { ...activity, award, isOnServer: false };
  });
}
