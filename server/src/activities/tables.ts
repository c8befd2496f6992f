import type { Award, TimeSpan } from '@sentier/core/activity/award';
import type { Totals } from '@sentier/core/activity/track';
import type { ActivityKind } from '@sentier/core/route/model';
import type { JsonText, TimeMs } from '../db/columns';

export interface ActivityRow extends TimeSpan, Totals, Award {
  id: string;
  userId: string;
  routeId: string | null;
  title: string | null;
  activity: ActivityKind;
  /** While the points are pending: whom to credit, and when to try next. */
  creditMemberId: string | null;
  creditDueAt: TimeMs | null;
}

export interface ActivityTables {
  activities: ActivityRow;
  activityTracks: { activityId: string; gzippedJson: Uint8Array };
  /** Recent points by loyalty member. They name no account, so deleting one does not reset the daily cap. */
  earnings: TimeSpan & { memberHash: string; points: number };
  /** The demo provider's own data: sign-ins under way, and points. */
  demoLoyaltyRecords: { id: string; payload: JsonText; expiresAt: TimeMs };
  demoLoyaltyCredits: { memberId: string; reference: string; points: number };
}
