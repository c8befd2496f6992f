import type { ActivityKind } from '../route/model';
import { MAX_PLAUSIBLE_KMH, MIN_EARNING_SEC, POINTS_PER_HOUR } from './rules';
import type { Totals } from './track';

export interface Earning {
  points: number;
  /** Why there are none. */
  reason: 'too_short' | 'implausible' | null;
}

/** What an activity is worth by itself, before the daily cap and the rules about its member. */
export function pointsFor(activity: ActivityKind, { movingSec, distanceM }: Omit<Totals, 'gainM'>): Earning {
  if (movingSec < MIN_EARNING_SEC) return { points: 0, reason: 'too_short' };
  // Both rules multiply before they divide: 1044 / 3600 * 100 is a hair under 29 in binary.
  if (distanceM * 3600 > MAX_PLAUSIBLE_KMH[activity] * 1000 * movingSec)
    return { points: 0, reason: 'implausible' };
  return { points: Math.floor((movingSec * POINTS_PER_HOUR) / 3600), reason: null };
}
