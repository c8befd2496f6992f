import { metresBetween } from '@sentier/core/geo/sphere';
import { traceLengthM, withoutRepeats, type Trace, type TracePoint } from '@sentier/core/geo/trace';
import { climbOf } from '@sentier/core/route/climb';

/** What one tap adds, and what one Undo takes away. */
export interface Leg {
  kind: 'path' | 'straight' | 'recorded';
  points: TracePoint[];
}

export interface Line {
  trace: TracePoint[];
  distanceM: number;
  /** Null until the server has the line: a part has no heights, or only a receiver's. */
  gainM: number | null;
}

const UNDO_STEP_M = 200;

export function joinLegs(legs: readonly Leg[]): Line {
  const trace = withoutRepeats(legs.flatMap((leg) => leg.points));
  const hasHeights = legs.every(
    ({ kind, points }) => kind !== 'recorded' && points.every(({ ele }) => ele !== undefined),
  );
  return { trace, distanceM: traceLengthM(trace), gainM: hasHeights ? climbOf(trace).gainM : null };
}

/** Cuts a finished line into short legs, so that Undo trims its end instead of erasing it. */
export function cutIntoLegs(trace: Trace, kind: Leg['kind']): Leg[] {
  const legs: Leg[] = [];
  let legM = Infinity;
  trace.forEach((point, i) => {
    if (legM >= UNDO_STEP_M) {
      legs.push({ kind, points: [] });
      legM = 0;
    }
    legs[legs.length - 1].points.push(point);
    if (i > 0) legM += metresBetween(trace[i - 1], point);
  });
  return legs;
}
