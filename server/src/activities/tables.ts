import type { Award } from '@sentier/core/activity/award';
import type { TimeSpan } from '@sentier/core/activity/timeSpan';
import type { Totals } from '@sentier/core/activity/track';
import type { ActivityKind } from '@sentier/core/route/model';
import type { JsonText, TimeMs } from '../db/columns';

export interface ActivityRow extends TimeSpan, Totals, Award {
  id: string;
  userId: string;
  routeId: string | null;
  title: string | null;
  activity: ActivityKind;
  leftOut: JsonText | null;
  /** While the points are pending: whom to credit, when to try next, and how many tries have been made. */
  creditMemberId: string | null;
  creditDueAt: TimeMs | null;
  creditAttempts: number | null;
}

export interface ActivityTables {
  activities: ActivityRow;
  activityTracks: { activityId: string; gzippedJson: Uint8Array };
  /** Recent points by loyalty member. They name no account, so deleting one does not reset the daily cap. */
  earnings: TimeSpan & { memberHash: string; points: number };
  /** A row to lock, since a member may have been linked to several accounts. */
  earningLocks: { memberHash: string; lockedAt: TimeMs };
  /** The current link is in `users`. */
  pastLoyaltyLinks: { userId: string; memberId: string; linkedAt: TimeMs; unlinkedAt: TimeMs };
  /** The demo provider's own data: sign-ins under way, and points. */
  demoLoyaltyRecords: { id: string; payload: JsonText; expiresAt: TimeMs };
  demoLoyaltyCredits: { memberId: string; reference: string; points: number };
}
