import { stopwatchMs } from '../activity/clock';
import { totalsOf } from '../activity/odometer';
import { isPaused } from '../activity/pauses';
import type { Fix, Totals } from '../activity/track';
import { bearingDeg, metresBetween, type Position } from '../geo/sphere';
import { pointAt } from '../geo/trace';
import { durationMinFor } from '../route/figures';
import type { ActivityKind } from '../route/model';
import {
  gainAheadM,
  hazardAhead,
  landmarkAhead,
  turnsAhead,
  type HazardAhead,
  type LandmarkAhead,
  type TurnAhead,
} from './ahead';
import type { Course } from './course';
import type { GuidanceEvent } from './events';
import { isOnTrace } from './hypotheses';
import { finishAtM, remainingM, type Itinerary } from './itinerary';
import { distanceAlong, nearestProjection, queryPointAt } from './locate';
import { headingDegOf } from './motion';
import { FAR_CUE_M, NEAR_CUE_M } from './spec';
import type { GuidanceState } from './step';

export type NextTurn = Omit<TurnAhead, 'spacingM'>;

/** A straight line from the walker. */
interface WayBack {
  distanceM: number;
  bearingDeg: number;
  to: Position;
}

/** What lies between the walker and their finish. Null or empty until they are on the route. */
interface Outlook {
  /** The walk's own ends, from the start of the trace as drawn. */
  walk: { startM: number; finishM: number; finish: Position } | null;
  remainingM: number | null;
  /** Null for a route with no heights. */
  remainingGainM: number | null;
  /** On the move, at the walker's own pace. */
  remainingSec: number | null;
  next: NextTurn | null;
  /** `next` and those after it. */
  nextTurns: NextTurn[];
  /** The section that the walker is on, or else the next one. */
  hazard: HazardAhead | null;
  landmark: LandmarkAhead | null;
  water: LandmarkAhead | null;
}

/** The part of the view that costs nothing to read. */
interface Progress {
  /** From the start of the trace as drawn. Null until the walker is on the route; held while they are off it. */
  alongM: number | null;
  offRoute: boolean;
  /** They set off far from the route, and have yet to reach it. */
  approaching: boolean;
}

/** All that a screen shows of a state. Distances are whole metres. */
export interface GuidanceView extends Progress, Outlook {
  position: Fix | null;
  /** The route's profile while on it, else the receiver's. */
  altitudeM: number | null;
  /** The way that the walker is going: 0 is north, 90 is east. */
  headingDeg: number | null;
  paused: boolean;
  weakGps: boolean;
  /** Until they walk on along the route. */
  arrived: boolean;
  direction: 'forward' | 'reverse';
  /** To the start while approaching, and to the nearest point of the route while off it. */
  wayBack: WayBack | null;
  totals: Totals;
}

const NO_OUTLOOK: Outlook = {
  walk: null,
  remainingM: null,
  remainingGainM: null,
  remainingSec: null,
  next: null,
  nextTurns: [],
  hazard: null,
  landmark: null,
  water: null,
};

/** As many as the pulled-up sheet has room for. */
const TURNS_SHOWN = 5;
/** The walker's own pace outweighs the formula's once they have been on the move this long. */
const PACE_PRIOR_SEC = 600;
/** On the route, the heading is the route's own over this much of it, which is steadier than the fixes'. */
const HEADING_ARM_M = { behind: 5, ahead: 15 };
/** A far cue that has waited for its turn to play is stale once the turn is this much nearer. */
const FAR_CUE_PLAYABLE_M = FAR_CUE_M / 2;

export function progressOf({ matcher, alerts, approach }: GuidanceState): Progress {
  return {
    alongM: matcher && Math.round(matcher.alongM),
    offRoute: alerts.soundedMs !== null,
    approaching: approach?.isUnderWay ?? false,
  };
}

/** The formula's time for what is left, scaled by how the walker has compared with the formula so far. */
function secondsLeft(
  activity: ActivityKind,
  totals: Totals,
  distanceM: number,
  gainM: number | null,
): number {
  // The formula is linear, so sixty times the ground takes as many minutes as the ground takes seconds.
  const formulaSec = (groundM: number, climbM: number): number =>
    durationMinFor(activity, 60 * groundM, 60 * climbM);
  const expectedSec = formulaSec(totals.distanceM, gainM === null ? 0 : totals.gainM);
  const slowness = (totals.movingSec + PACE_PRIOR_SEC) / (expectedSec + PACE_PRIOR_SEC);
  return Math.round(slowness * formulaSec(distanceM, gainM ?? 0));
}

function positionAt({ trace, along }: Course, atM: number): Position {
  const { lat, lng } = pointAt(trace, along, atM);
  return { lat, lng };
}

function outlookOf(course: Course, itinerary: Itinerary, activity: ActivityKind, totals: Totals): Outlook {
  const leftM = remainingM(itinerary);
  const gainM = gainAheadM(course, itinerary);
  const finishM = finishAtM(itinerary);
  const nextTurns = turnsAhead(course, itinerary, TURNS_SHOWN).map(({ maneuver, atM, inM, then }) =>
    then ? { maneuver, atM, inM: Math.round(inM), then } : { maneuver, atM, inM: Math.round(inM) },
  );
  return {
    walk: {
      startM: Math.round(itinerary.startM),
      finishM: Math.round(finishM),
      finish: positionAt(course, finishM),
    },
    remainingM: Math.round(leftM),
    remainingGainM: gainM === null ? null : Math.round(gainM),
    remainingSec: secondsLeft(activity, totals, leftM, gainM),
    next: nextTurns[0],
    nextTurns,
    hazard: hazardAhead(course, itinerary),
    landmark: landmarkAhead(course, itinerary, 'landmarks'),
    water: landmarkAhead(course, itinerary, 'water'),
  };
}

function wayBackOf(course: Course, state: GuidanceState): WayBack | null {
  const { position, matcher, itinerary, odometer } = state;
  const { offRoute, approaching } = progressOf(state);
  // No alert is raised during a pause or after an arrival, however far the walker strays.
  const isUnalerted = isPaused(odometer.pauses) || itinerary?.hasArrived;
  const isAway = offRoute || !matcher || (isUnalerted && matcher.hasLeft);
  if (!position || !isAway || itinerary?.isFinished) return null;
  const atM = approaching
    ? 0
    : distanceAlong(course.along, nearestProjection(course, queryPointAt(position)));
  const to = positionAt(course, atM);
  return { distanceM: Math.round(metresBetween(position, to)), bearingDeg: bearingDeg(position, to), to };
}

function headingOf(course: Course | null, { matcher, motion }: GuidanceState): number | null {
  if (
    !course ||
    !matcher?.travel.isSure ||
    matcher.hasLeft ||
    !isOnTrace(matcher.hypotheses[0], motion?.noiseM ?? 0)
  )
    return motion && headingDegOf(motion);
  const { alongM, direction } = matcher.travel;
  const { behind, ahead } = HEADING_ARM_M;
  return bearingDeg(
    positionAt(course, alongM - direction * behind),
    positionAt(course, alongM + direction * ahead),
  );
}

function altitudeOf(course: Course | null, { matcher, position }: GuidanceState): number | null {
  const place =
    course && matcher && !matcher.hasLeft ? pointAt(course.trace, course.along, matcher.alongM) : null;
  const eleM = place?.ele ?? position?.ele;
  return eleM === undefined ? null : Math.round(eleM);
}

export function viewOf(course: Course | null, state: GuidanceState): GuidanceView {
  const { position, itinerary, odometer } = state;
  const { alongM, offRoute, approaching } = progressOf(state);
  const totals = totalsOf(odometer);
  return {
    alongM,
    offRoute,
    approaching,
    position,
    altitudeM: altitudeOf(course, state),
    headingDeg: headingOf(course, state),
    paused: isPaused(odometer.pauses),
    weakGps: state.alerts.weakGps,
    arrived: itinerary?.isFinished ?? false,
    direction: itinerary?.direction === -1 ? 'reverse' : 'forward',
    wayBack: course && wayBackOf(course, state),
    totals,
    ...(course && itinerary ? outlookOf(course, itinerary, odometer.activity, totals) : NO_OUTLOOK),
  };
}

/** Whole seconds since the start, with pauses left out and rests left in. `nowMs` is by the fixes' clock. */
export function elapsedSec({ elapsed, odometer, clock }: GuidanceState, nowMs: number): number {
  const runningMs = isPaused(odometer.pauses) ? 0 : Math.max(0, stopwatchMs(clock, nowMs) - elapsed.sinceMs);
  return Math.floor((elapsed.ms + runningMs) / 1000);
}

/** Whether an earlier event is still worth saying: fixes come in batches, and clips wait their turn. */
export function isStillTrue(course: Course | null, state: GuidanceState, event: GuidanceEvent): boolean {
  const { offRoute } = progressOf(state);
  const { itinerary } = state;
  if (isPaused(state.odometer.pauses)) return event.type === 'moving_while_paused';
  switch (event.type) {
    case 'cue': {
      const next = course && itinerary && !offRoute ? turnsAhead(course, itinerary, 1)[0] : null;
      if (next?.atM !== event.atM || next.maneuver !== event.maneuver) return false;
      return event.inM === NEAR_CUE_M || next.inM >= FAR_CUE_PLAYABLE_M;
    }
    case 'hazard':
      return course !== null && itinerary !== null && hazardAhead(course, itinerary)?.atM === event.atM;
    case 'off_route':
      return offRoute;
    case 'weak_gps':
      return state.alerts.weakGps;
    case 'back_on_route':
    case 'turned_around':
    case 'skipped':
      return !offRoute;
    case 'arrived':
      return true;
    case 'moving_while_paused':
      return false;
  }
}
