import type { Earning } from './points';
import { MAX_EARNING_AGE_DAYS, MAX_POINTS_PER_DAY } from './rules';

export const MAX_EARNING_AGE_MS = MAX_EARNING_AGE_DAYS * 24 * 3_600_000;
/** A phone's clock and the server's may disagree by this much. */
const CLOCK_SLACK_MS = 60_000;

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

export interface TimeSpan {
  startedAt: number;
  endedAt: number;
}

export interface Membership {
  linkedAt: number;
  /** What this loyalty member has earned already, through any account. */
  earned: (TimeSpan & { points: number })[];
}

let parisCalendar: Intl.DateTimeFormat | undefined;

function parisDay(timeMs: number): string {
  return (parisCalendar ??= new Intl.DateTimeFormat('fr', { timeZone: 'Europe/Paris' })).format(timeMs);
}

/** What an activity gets before the rules about its member apply. */
export function firstAward({ points, reason }: Earning, isLinked: boolean): Award {
  if (reason)
    return { pointsStatus: reason === 'implausible' ? 'rejected' : 'none', points: 0, pointsReason: reason };
  if (!isLinked) return { pointsStatus: 'none', points: 0, pointsReason: 'not_linked' };
  return { pointsStatus: 'pending', points, pointsReason: null };
}

/** Applies every points rule. `pending` points are then to be credited. */
export function awardFor(earning: Earning, span: TimeSpan, member: Membership | null, nowMs: number): Award {
  const award = firstAward(earning, member !== null);
  if (!member || award.pointsReason) return award;
  const nothing = (pointsReason: PointsReason): Award => ({ pointsStatus: 'none', points: 0, pointsReason });
  if (span.startedAt > nowMs + CLOCK_SLACK_MS) return nothing('in_future');
  if (span.startedAt < nowMs - MAX_EARNING_AGE_MS) return nothing('too_old');
  if (span.startedAt < member.linkedAt - CLOCK_SLACK_MS) return nothing('before_link');
  if (member.earned.some((other) => other.startedAt < span.endedAt && span.startedAt < other.endedAt))
    return nothing('overlap');
  const day = parisDay(span.startedAt);
  const sameDay = member.earned.filter((other) => parisDay(other.startedAt) === day);
  const left = sameDay.reduce((rest, other) => rest - other.points, MAX_POINTS_PER_DAY);
  if (left <= 0) return nothing('daily_cap');
  return award.points > left ? { ...award, points: left, pointsReason: 'daily_cap' } : award;
}
