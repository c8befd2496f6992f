import { metresBetween } from '@sentier/core/geo/sphere';
import { traceLengthM, withoutRepeats, type Trace, type TracePoint } from '@sentier/core/geo/trace';
import { climbOf } from '@sentier/core/route/climb';
import { HAZARDS, type Hazard } from '@sentier/core/route/ground';
import { withTerrainHeights } from '@sentier/core/route/heights';

/** What one tap adds, and what one Undo takes away. */
export interface Leg {
  /** True where no path was found for it. */
  straight: boolean;
  points: TracePoint[];
  /** Those of its path. For a straight leg, those of the only way, which it did not take. */
  hazards?: Hazard[];
}

export interface Line {
  trace: TracePoint[];
  distanceM: number;
}

const UNDO_STEP_M = 200;

export function joinLegs(legs: readonly Leg[]): Line {
  const trace = withoutRepeats(legs.flatMap((leg) => leg.points));
  return { trace, distanceM: traceLengthM(trace) };
}

/** The hazards of the paths that the line follows. */
export function hazardsOn(legs: readonly Leg[]): Hazard[] {
  return HAZARDS.filter((hazard) => legs.some((leg) => !leg.straight && leg.hazards?.includes(hazard)));
}

/** The hazards of the only way, where the last leg was left straight because of them. */
export function hazardsJustAvoided(legs: readonly Leg[]): Hazard[] {
  const last = legs.at(-1);
  return (last?.straight && last.hazards) || [];
}

/**
 * The line's climb, or null where a part of it has no heights. Each leg was smoothed alone, which leaves the
 * terrain's noise at every tap, so the whole is smoothed again as the server will do.
 */
export async function estimateGainM(trace: Trace): Promise<number | null> {
  if (trace.length < 2) return 0;
  if (trace.some(({ ele }) => ele === undefined)) return null;
  const smoothed = await withTerrainHeights(trace, async (points) =>
    points.map(({ ele = 0 }: TracePoint) => ele),
  );
  return smoothed && climbOf(smoothed).gainM;
}

/** Cuts a finished line into short legs, so that Undo trims its end instead of erasing it. */
export function cutIntoLegs(trace: Trace): Leg[] {
  const legs: Leg[] = [];
  let legM = Infinity;
  trace.forEach((point, i) => {
    if (legM >= UNDO_STEP_M) {
      legs.push({ straight: false, points: [] });
      legM = 0;
    }
    legs[legs.length - 1].points.push(point);
    if (i > 0) legM += metresBetween(trace[i - 1], point);
  });
  return legs;
}
