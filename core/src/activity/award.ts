import type { ActivityKind } from '../route/model';
import { pointsFor, type Effort } from './points';
import { MAX_EARNING_AGE_DAYS, MAX_POINTS_PER_DAY } from './rules';
import { CLOCK_SLACK_MS, DAY_MS, type TimeSpan } from './timeSpan';

export const POINTS_STATUSES = ['none', 'pending', 'credited', 'rejected'] as const;
export const POINTS_REASONS = [
  'too_short',
  'implausible',
  'not_linked',
  'before_link',
  'in_future',
  'too_old',
  'overlap',
  'daily_cap',
  'provider_refused',
] as const;
export type PointsReason = (typeof POINTS_REASONS)[number];

export interface Award {
  pointsStatus: (typeof POINTS_STATUSES)[number];
  points: number;
  /** Why there are none, or fewer than the time is worth. */
  pointsReason: PointsReason | null;
}

/** A time during which an account was linked to a loyalty member. */
export interface LoyaltyLinkPeriod {
  memberId: string;
  linkedAt: number;
  unlinkedAt: number | null;
}

/** All that an award depends on, besides the activity: an account's links, and what their members have earned. */
export interface Ledger {
  links: LoyaltyLinkPeriod[];
  earnings: (TimeSpan & { memberId: string; points: number })[];
}

export type MeasuredActivity = TimeSpan & Effort & { activity: ActivityKind };

let parisCalendar: Intl.DateTimeFormat | undefined;

function parisDay(timeMs: number): string {
  return (parisCalendar ??= new Intl.DateTimeFormat('fr', { timeZone: 'Europe/Paris' })).format(timeMs);
}

/** The member who was linked at the start of an activity, and so earns for it. */
export function memberAt(links: readonly LoyaltyLinkPeriod[], startedAt: number): string | null {
  const linkedBy = (timeMs: number): LoyaltyLinkPeriod | undefined =>
    links.find(({ linkedAt, unlinkedAt }) => linkedAt <= timeMs && startedAt < (unlinkedAt ?? Infinity));
  return (linkedBy(startedAt) ?? linkedBy(startedAt + CLOCK_SLACK_MS))?.memberId ?? null;
}

/** The points of the moving time that has certainly passed. */
function passedPoints({ activity, startedAt, endedAt, movingSec }: MeasuredActivity, nowMs: number): number {
  const aheadMs = Math.max(0, endedAt - nowMs - CLOCK_SLACK_MS);
  const passedMs = Math.min(movingSec * 1000, endedAt - startedAt + CLOCK_SLACK_MS) - aheadMs;
  return pointsFor(activity, { movingSec: Math.floor(passedMs / 1000), distanceM: 0 }).points;
}

/** Applies every points rule. `pending` points are then to be credited. */
export function awardFor(measured: MeasuredActivity, { links, earnings }: Ledger, nowMs: number): Award {
  const { startedAt, endedAt } = measured;
  const nothing = (pointsReason: PointsReason): Award => ({
    pointsStatus: pointsReason === 'implausible' ? 'rejected' : 'none',
    points: 0,
    pointsReason,
  });
  const { points: fullPoints, reason } = pointsFor(measured.activity, measured);
  if (reason) return nothing(reason);
  const memberId = memberAt(links, startedAt);
  if (memberId === null && links.every(({ unlinkedAt }) => unlinkedAt !== null)) return nothing('not_linked');
  if (startedAt < nowMs - MAX_EARNING_AGE_DAYS * DAY_MS) return nothing('too_old');
  if (memberId === null) return nothing('before_link');
  const points = passedPoints(measured, nowMs);
  if (points === 0) return nothing('in_future');

  const earned = earnings.filter((other) => other.memberId === memberId);
  if (earned.some((other) => other.startedAt < endedAt && startedAt < other.endedAt))
    return nothing('overlap');
  const day = parisDay(startedAt);
  const sameDay = earned.filter(
    (other) => Math.abs(other.startedAt - startedAt) < 2 * DAY_MS && parisDay(other.startedAt) === day,
  );
  const left = sameDay.reduce((rest, other) => rest - other.points, MAX_POINTS_PER_DAY);
  if (left <= 0) return nothing('daily_cap');
  if (points > left) return { pointsStatus: 'pending', points: left, pointsReason: 'daily_cap' };
  return { pointsStatus: 'pending', points, pointsReason: points < fullPoints ? 'in_future' : null };
}
