import type { Trace } from '../geo/trace';

/** Rises and drops smaller than this are noise. */
export const CLIMB_THRESHOLD_M = 3;

/** Height gained and lost so far. A slope counts whole once it reaches the threshold, however finely it is sampled. */
export interface Climb {
  gainM: number;
  lossM: number;
  trend: 'up' | 'down' | 'none';
  /** The extremes since the trend last changed, or null before the first height. */
  lowM: number | null;
  highM: number | null;
}

export const NO_CLIMB: Climb = { gainM: 0, lossM: 0, trend: 'none', lowM: null, highM: null };

/** Decimal heights such as 1.1 and 4.1 differ by a hair under 3 in binary. */
const ROUNDING_M = 1e-9;

export function climbTo(climb: Climb, eleM: number): Climb {
  const { gainM, lossM, trend } = climb;
  const lowM = climb.lowM ?? eleM;
  const highM = climb.highM ?? eleM;
  const leastM = CLIMB_THRESHOLD_M - ROUNDING_M;
  if (trend === 'up' ? eleM > highM : eleM - lowM >= leastM) {
    return {
      gainM: gainM + eleM - (trend === 'up' ? highM : lowM),
      lossM,
      trend: 'up',
      lowM: eleM,
      highM: eleM,
    };
  }
  if (trend === 'down' ? eleM < lowM : highM - eleM >= leastM) {
    return {
      gainM,
      lossM: lossM + (trend === 'down' ? lowM : highM) - eleM,
      trend: 'down',
      lowM: eleM,
      highM: eleM,
    };
  }
  return { gainM, lossM, trend, lowM: Math.min(lowM, eleM), highM: Math.max(highM, eleM) };
}

/** The climb over a whole trace. Points with no height are passed over. */
export function climbOf(trace: Trace): Climb {
  return trace.reduce((climb, { ele }) => (ele === undefined ? climb : climbTo(climb, ele)), NO_CLIMB);
}
