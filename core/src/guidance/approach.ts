// A walker who sets off far from the trace is on the way to it, and has not strayed from it.
import { metresBetween, type Position } from '../geo/sphere';
import type { Course } from './course';
import { nearestProjection, type QueryPoint } from './locate';
import type { RouteMatcher } from './routeMatcher';
import { APPROACH_M, BACK_ON_ROUTE_M } from './spec';

export interface Approach {
  firstFixMs: number;
  isUnderWay: boolean;
  /** Where an approach reached the route. */
  entry: Position | null;
}

/** A receiver's first fixes can be stale or rough, so any within this time can say where the walker set off. */
const FIRST_FIXES_MS = 10_000;
/** The path that a walker came by can leave the route at a slant, and take this long to get clear of it. */
const AT_ENTRY_M = 120;

/** The route is reached by coming near it, or by following it from a little further off. */
export function approachAfterFix(
  course: Course,
  before: Approach | null,
  point: QueryPoint,
  timeMs: number,
  awayM: number,
  matcher: RouteMatcher | null,
): Approach {
  const approach = before ?? { firstFixMs: timeMs, isUnderWay: false, entry: null };
  const isSettingOff = timeMs - approach.firstFixMs <= FIRST_FIXES_MS;
  if (!approach.isUnderWay) {
    const isFar = isSettingOff && awayM > APPROACH_M && nearestProjection(course, point).awayM > APPROACH_M;
    return isFar ? { ...approach, isUnderWay: true } : approach;
  }
  if (awayM > BACK_ON_ROUTE_M && !matcher?.travel.isSettled) return approach;
  return { ...approach, isUnderWay: false, entry: isSettingOff ? null : { lat: point.lat, lng: point.lng } };
}

export function isAtEntry(approach: Approach | null, position: Position): boolean {
  return !!approach?.entry && metresBetween(approach.entry, position) <= AT_ENTRY_M;
}
