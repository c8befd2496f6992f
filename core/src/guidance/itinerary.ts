// A walk has its own start and finish. It starts where the route was joined. It finishes at the end of a line, after a
// whole lap of a loop, or back at its start once the walker has turned back.
import { metresBetween } from '../geo/sphere';
import { pointAt } from '../geo/trace';
import { progressInDirection, shorterWayM, type Course, type TravelDirection } from './course';
import type { GuidanceEvent } from './events';
import { alongTraceM, candidatesNear, queryPointAt } from './locate';
import type { RouteMatcher } from './routeMatcher';

/** Places count from the start of the trace as drawn. */
export interface Itinerary {
  startM: number;
  /** The finish of a walker who does not turn back, the direction that leads there, and its distance. */
  finishM: number;
  outbound: TravelDirection;
  lengthM: number;
  /** Whether the walk leads first along the route to its start, and then over all of it. */
  hasLeadIn: boolean;
  /** Where the walker is, which way they go, and how far outbound that is from their start. */
  alongM: number;
  direction: TravelDirection;
  doneM: number;
  /** Whether they are at the finish, or have left the route there. */
  isFinished: boolean;
  /** Whether they have arrived at any time, and so need no more alerts. */
  hasArrived: boolean;
  /** Whether the finish is announced. A short way on from an earlier finish is no walk of its own. */
  isFinishTold: boolean;
}

/** As near to the finish as a receiver can be relied on to show. */
const ARRIVAL_M = 20;
/** Headway without which reaching the finish is only setting off beside it. */
const MIN_HEADWAY_M = 50;
/** Joined this soon after its start, a route was begun at its start: Go was late, or the first fix. */
const AT_START_M = 200;
/** Turning back within `mostM`, and within a `share` of the route, is a false start and no walk home. */
const FALSE_START = { mostM: 500, share: 1 / 3 };
/** This much of a route, walked towards its start, is the way there. */
const LEAD_IN = { mostM: 1200, share: 1 / 3 };
/** Two passes of a route this near each other share a path. */
const SAME_PLACE_M = 25;
/** A walker who goes this far along the route from the finish is walking on. */
const WALKING_ON_M = 100;
/** Leaving the route this near the finish, for a car park or a hut, ends the walk. */
const EXIT_M = 40;

const limitM = (course: Course, { mostM, share }: typeof LEAD_IN): number =>
  Math.min(mostM, share * course.lengthM);

/** The progress at which the route last passes the place that it passes at `progressM`. */
function lastPassM(course: Course, direction: TravelDirection, progressM: number): number {
  const point = queryPointAt(
    pointAt(course.trace, course.along, progressInDirection(course, direction, progressM)),
  );
  const passes = candidatesNear(course, point, SAME_PLACE_M).map((candidate) =>
    progressInDirection(course, direction, alongTraceM(course, candidate, point)),
  );
  return Math.max(progressM, ...passes);
}

/** The progress at which a loop joined at `progressM` is done: a lap on, or on its way back along the same path. */
function lapEndM(course: Course, direction: TravelDirection, progressM: number): number {
  const backM = lastPassM(course, direction, progressM);
  const isOnStem = backM > progressM + AT_START_M && lastPassM(course, direction, progressM / 2) > backM;
  return isOnStem ? backM : progressM + course.lengthM;
}

/** Whether the rest of the route from here is more likely the way to its start than the walk itself. */
function isLeadIn(
  course: Course,
  startM: number,
  direction: TravelDirection,
  cameFromAfar: boolean,
): boolean {
  const { trace, along, lengthM } = course;
  if (lengthM - progressInDirection(course, direction, startM) > limitM(course, LEAD_IN)) return false;
  if (course.isLoop) return cameFromAfar && direction === 1;
  const end = trace[direction === 1 ? trace.length - 1 : 0];
  return metresBetween(end, trace[0]) < metresBetween(pointAt(trace, along, startM), trace[0]) / 2;
}

interface History {
  cameFromAfar: boolean;
  hasArrived: boolean;
}

/** The itinerary of a walker who set off from `startM`, and is now where `place` has them. */
function plan(
  course: Course,
  startM: number,
  { alongM, direction }: Pick<Itinerary, 'alongM' | 'direction'>,
  { cameFromAfar, hasArrived }: History,
): Itinerary {
  const progressM = progressInDirection(course, direction, startM);
  const hasLeadIn = !hasArrived && isLeadIn(course, startM, direction, cameFromAfar);
  const isWalkingOn = hasArrived && progressM < course.lengthM - AT_START_M;
  let endM = hasLeadIn ? 2 * course.lengthM : course.lengthM;
  if (course.isLoop && !hasLeadIn && !isWalkingOn && progressM > AT_START_M)
    endM = lapEndM(course, direction, progressM);
  const finishM = progressInDirection(
    course,
    direction,
    endM > course.lengthM ? endM - course.lengthM : endM,
  );
  return {
    startM,
    finishM: hasLeadIn ? course.lengthM : finishM,
    outbound: direction,
    lengthM: endM - progressM,
    hasLeadIn,
    alongM,
    direction,
    doneM: shorterWayM(course, alongM - startM) * direction,
    isFinished: false,
    hasArrived,
    isFinishTold: !hasArrived || endM - progressM > limitM(course, LEAD_IN),
  };
}

export function remainingM({ direction, outbound, lengthM, doneM, isFinished }: Itinerary): number {
  return isFinished ? 0 : Math.max(0, direction === outbound ? lengthM - doneM : doneM);
}

/** Where the walk ends if the walker keeps to their direction. */
export function finishAtM({ direction, outbound, startM, finishM }: Itinerary): number {
  return direction === outbound ? finishM : startM;
}

/** On a loop a move can be read either way round: it is the shorter, unless that leads well out of the walk. */
function doneAtM(course: Course, before: Itinerary, alongM: number): number {
  const doneM = before.doneM + shorterWayM(course, alongM - before.alongM) * before.outbound;
  if (!course.isLoop || Math.abs(doneM - before.doneM) <= AT_START_M) return doneM;
  if (doneM < -AT_START_M) return doneM + course.lengthM;
  return doneM > before.lengthM + AT_START_M ? doneM - course.lengthM : doneM;
}

function advance(course: Course, before: Itinerary, matcher: RouteMatcher, history: History): Itinerary {
  const { travel } = matcher;
  const { alongM, direction } = travel;
  if (before.isFinished) {
    const finishM = finishAtM(before);
    const isWalkingOn = travel.isSure && Math.abs(shorterWayM(course, alongM - finishM)) >= WALKING_ON_M;
    return isWalkingOn ? plan(course, finishM, travel, history) : before;
  }
  const doneM = doneAtM(course, before, alongM);
  const hasTurned = direction !== before.direction;
  const isAtDrawnStart =
    direction === 1 && alongM < AT_START_M && Math.abs(before.doneM) <= limitM(course, LEAD_IN);
  if (isAtDrawnStart && (hasTurned || (before.hasLeadIn && !course.isLoop)))
    return plan(course, 0, travel, history);
  if (hasTurned && doneM < limitM(course, FALSE_START)) return plan(course, before.startM, travel, history);
  return { ...before, alongM, direction, doneM };
}

/** The itinerary after a matched fix. `wasSettled` is whether the direction of travel had settled before it. */
export function nextItinerary(
  course: Course,
  before: Itinerary | null,
  matcher: RouteMatcher,
  { wasSettled, cameFromAfar }: { wasSettled: boolean; cameFromAfar: boolean },
  events: GuidanceEvent[],
): Itinerary {
  const { travel, hypotheses } = matcher;
  const { alongM, direction } = travel;
  const history = { cameFromAfar, hasArrived: before?.hasArrived ?? false };
  // Until the direction has settled, the leader may have been wrong about it, or about the pass that was joined.
  const isMisplaced =
    !wasSettled &&
    before &&
    Math.abs(shorterWayM(course, alongM - before.startM)) > limitM(course, FALSE_START);
  if (!before || isMisplaced) {
    const startM = alongM - direction * hypotheses[0].runM;
    return plan(course, Math.min(course.lengthM, Math.max(0, startM)), travel, history);
  }
  if (!wasSettled && direction !== before.direction) return plan(course, before.startM, travel, history);
  const itinerary = advance(course, before, matcher, history);
  if (!before.isFinished) {
    // Setting off from the start, having walked to it, is no turn-back.
    const hasBegun = itinerary.startM < before.startM - AT_START_M;
    if (direction !== before.direction && !hasBegun) events.push({ type: 'turned_around' });
    if (travel.skippedM > 0) events.push({ type: 'skipped', skippedM: Math.round(travel.skippedM) });
  }
  return itinerary;
}

function finished(itinerary: Itinerary, events: GuidanceEvent[]): Itinerary {
  if (itinerary.isFinishTold) events.push({ type: 'arrived' });
  return { ...itinerary, isFinished: true, hasArrived: true };
}

export function checkArrival(
  course: Course,
  itinerary: Itinerary,
  { travel }: RouteMatcher,
  events: GuidanceEvent[],
): Itinerary {
  const hasSetOff = travel.headwayM >= Math.min(MIN_HEADWAY_M, limitM(course, FALSE_START));
  const isArriving = hasSetOff && !itinerary.isFinished && remainingM(itinerary) <= ARRIVAL_M;
  return isArriving ? finished(itinerary, events) : itinerary;
}

/**
 * For a walker off the route, who may be done: near the finish, or round again at the place where they came to the
 * route, though it was taken for a crossing or for the way to the start.
 */
export function checkExit(
  course: Course,
  itinerary: Itinerary,
  isAtEntry: boolean,
  events: GuidanceEvent[],
): Itinerary {
  const { isFinished, lengthM, direction, outbound, alongM } = itinerary;
  const mayLeave = isAtEntry && (course.isLoop || direction !== outbound);
  const isDone = remainingM(itinerary) <= (mayLeave ? limitM(course, LEAD_IN) : EXIT_M);
  if (isFinished || lengthM < AT_START_M || !isDone) return itinerary;
  return finished({ ...itinerary, finishM: alongM }, events);
}
