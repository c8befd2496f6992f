import type { ActivityKind } from '../route/model';
import type { LeftOut } from './leftOut';
import { MAX_PLAUSIBLE_KMH, MIN_EARNING_SEC, POINTS_PER_HOUR } from './rules';
import type { Totals } from './track';

interface Earning {
  points: number;
  /** Why there are none. */
  reason: 'too_short' | 'implausible' | null;
}

export type Effort = Omit<Totals, 'gainM'> & { leftOut?: readonly LeftOut[] };

/** The moving time and distance that the speed limit judges. With too little else, a drive is the whole activity. */
export function judgedEffort({ movingSec, distanceM, leftOut }: Effort): Effort {
  const drive = movingSec < MIN_EARNING_SEC && leftOut?.find(({ reason }) => reason === 'vehicle');
  return drive
    ? { movingSec: movingSec + drive.sec, distanceM: distanceM + drive.distanceM }
    : { movingSec, distanceM };
}

/** What an activity is worth by itself, before the daily cap and the rules about its member. */
export function pointsFor(activity: ActivityKind, effort: Effort): Earning {
  const judged = judgedEffort(effort);
  // Both rules multiply before they divide: 1044 / 3600 * 100 is a hair under 29 in binary.
  const isTooFast = judged.distanceM * 3600 > MAX_PLAUSIBLE_KMH[activity] * 1000 * judged.movingSec;
  if (isTooFast && judged.movingSec >= MIN_EARNING_SEC) return { points: 0, reason: 'implausible' };
  if (effort.movingSec < MIN_EARNING_SEC) return { points: 0, reason: 'too_short' };
  return { points: Math.floor((effort.movingSec * POINTS_PER_HOUR) / 3600), reason: null };
}
