import { totalsOf } from '../activity/odometer';
import { isPaused } from '../activity/pauses';
import type { Fix, Totals } from '../activity/track';
import { bearingDeg, metresBetween, type Position } from '../geo/sphere';
import { pointAt } from '../geo/trace';
import { progressInDirection, type Course } from './course';
import { describeTurn, nextTurnIndex, turnsInDirection } from './cues';
import type { Cue, GuidanceEvent } from './events';
import { distanceAlong, nearestProjection, queryPointAt } from './locate';
import { FAR_CUE_M, NEAR_CUE_M } from './spec';
import type { GuidanceState } from './step';

type NextTurn = Omit<Cue, 'type' | 'inM'> & { inM: number };

/** The straight line to the nearest point of the route. */
interface WayBack {
  distanceM: number;
  bearingDeg: number;
  to: Position;
}

/** All that a screen shows of a state. Distances are whole metres. */
export interface GuidanceView {
  position: Fix | null;
  paused: boolean;
  weakGps: boolean;
  offRoute: boolean;
  arrived: boolean;
  /** From the start of the trace as drawn. Null until the walker is on the route; held while they are off it. */
  alongM: number | null;
  direction: 'forward' | 'reverse';
  remainingM: number | null;
  next: NextTurn | null;
  /** Before the walker first reaches the route, and whenever they are off it. */
  wayBack: WayBack | null;
  totals: Totals;
}

/** A far cue that has waited for its turn to play is stale once the turn is this much nearer. */
const FAR_CUE_PLAYABLE_M = FAR_CUE_M / 2;

/** The part of the view that costs nothing to read. */
export function progressOf({ matcher, alerts }: GuidanceState): Pick<GuidanceView, 'alongM' | 'offRoute'> {
  return { alongM: matcher && Math.round(matcher.alongM), offRoute: alerts.soundedMs !== null };
}

function nextTurnOf(course: Course, { matcher }: GuidanceState): NextTurn | null {
  if (!matcher) return null;
  const progressM = progressInDirection(course, matcher.travel.direction, matcher.alongM);
  const turns = turnsInDirection(course, matcher.travel.direction);
  const index = nextTurnIndex(turns, progressM);
  return {
    ...describeTurn(course, matcher.travel.direction, index),
    inM: Math.round(turns[index].progressM - progressM),
  };
}

function wayBackFrom(course: Course, position: Position): WayBack {
  const atM = distanceAlong(course.along, nearestProjection(course, queryPointAt(position)));
  const { lat, lng } = pointAt(course.trace, course.along, atM);
  const to = { lat, lng };
  return { distanceM: Math.round(metresBetween(position, to)), bearingDeg: bearingDeg(position, to), to };
}

export function viewOf(course: Course | null, state: GuidanceState): GuidanceView {
  const { position, matcher, odometer } = state;
  const { alongM, offRoute } = progressOf(state);
  const paused = isPaused(odometer.pauses);
  // A pause raises no alert, however far the walker strays.
  const isAway = offRoute || !matcher || (paused && matcher.isInterrupted);
  return {
    position,
    paused,
    weakGps: state.alerts.weakGps,
    offRoute,
    arrived: state.cues.arrived,
    alongM,
    direction: matcher?.travel.direction === -1 ? 'reverse' : 'forward',
    remainingM:
      course &&
      matcher &&
      Math.round(course.lengthM - progressInDirection(course, matcher.travel.direction, matcher.alongM)),
    next: course && nextTurnOf(course, state),
    wayBack: course && position && isAway ? wayBackFrom(course, position) : null,
    totals: totalsOf(odometer),
  };
}

/** Whole seconds since the start, with pauses left out and rests left in. */
export function elapsedSec({ elapsed, odometer }: GuidanceState, nowMs: number): number {
  const runningMs = isPaused(odometer.pauses) ? 0 : Math.max(0, nowMs - elapsed.sinceMs);
  return Math.floor((elapsed.ms + runningMs) / 1000);
}

/** Whether an earlier event is still worth saying: fixes come in batches, and clips wait their turn. */
export function isStillTrue(course: Course | null, state: GuidanceState, event: GuidanceEvent): boolean {
  const { offRoute } = progressOf(state);
  if (isPaused(state.odometer.pauses)) return false;
  switch (event.type) {
    case 'cue': {
      const next = course && !offRoute ? nextTurnOf(course, state) : null;
      if (next?.atM !== event.atM || next.maneuver !== event.maneuver) return false;
      return event.inM === NEAR_CUE_M || next.inM >= FAR_CUE_PLAYABLE_M;
    }
    case 'off_route':
      return offRoute;
    case 'weak_gps':
      return state.alerts.weakGps;
    case 'back_on_route':
    case 'turned_around':
      return !offRoute;
    case 'arrived':
      return true;
  }
}
