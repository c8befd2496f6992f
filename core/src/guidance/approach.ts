// A walker who sets off far from the trace is on the way to it, and has not strayed from it.
import type { Course } from './course';
import { nearestProjection, type QueryPoint } from './locate';
import type { RouteMatcher } from './routeMatcher';
import { APPROACH_M, BACK_ON_ROUTE_M } from './spec';

export interface Approach {
  firstFixMs: number;
  cameFromAfar: boolean;
  /** False once they have reached the route. */
  isUnderWay: boolean;
}

/** A receiver's first fixes can be stale or rough, so any within this time can say where they set off. */
const FIRST_FIXES_MS = 10_000;

/** The route is reached by coming near it, or by following it from a little further off. */
export function approachAfterFix(
  course: Course,
  before: Approach | null,
  point: QueryPoint,
  timeMs: number,
  awayM: number,
  matcher: RouteMatcher | null,
): Approach {
  const firstFixMs = before?.firstFixMs ?? timeMs;
  if (!before || timeMs - firstFixMs <= FIRST_FIXES_MS) {
    const isFar = nearestProjection(course, point).awayM > APPROACH_M;
    // Coming nearer by ordinary steps is still the approach.
    if (isFar || !before?.isUnderWay || awayM <= BACK_ON_ROUTE_M)
      return { firstFixMs, cameFromAfar: isFar, isUnderWay: isFar };
  }
  const hasReached = before.isUnderWay && (awayM <= BACK_ON_ROUTE_M || matcher?.travel.isSettled);
  return hasReached ? { ...before, isUnderWay: false } : before;
}
