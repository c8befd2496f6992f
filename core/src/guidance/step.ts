import { clockAfterFix, NO_CLOCK, steadyMs, stopwatchMs, type Clock } from '../activity/clock';
import {
  countFix,
  hasJumped,
  isResting,
  pauseOrResume,
  roughnessM,
  startOdometer,
  type Odometer,
} from '../activity/odometer';
import { fallsInPause, isPaused } from '../activity/pauses';
import { USUAL_PACE_MPS } from '../activity/gaps';
import { isUsable, type Fix, type TrackEntry, type UsableFix } from '../activity/track';
import { metresBetween, type Position } from '../geo/sphere';
import { pointAt } from '../geo/trace';
import type { ActivityKind } from '../route/model';
import { alertsAfterFix, alertsAtTime, noAlerts, type Alerts } from './alerts';
import { approachAfterFix, isAtEntry, type Approach } from './approach';
import { SIMPLIFY_TOLERANCE_M, type Course } from './course';
import { nextCues, NO_CUES, type CueMemory } from './cues';
import type { GuidanceEvent } from './events';
import { checkArrival, checkExit, nextItinerary, type Itinerary } from './itinerary';
import { candidatesNear, nearestProjection, queryPointAt, type Candidate, type QueryPoint } from './locate';
import { motionAfterFix, type Motion } from './motion';
import { matchFix, type RouteMatcher } from './routeMatcher';
import { BACK_ON_ROUTE_M, OFF_ROUTE } from './spec';

export type GuidanceInput = TrackEntry | { type: 'tick'; timeMs: number };

/** Plain JSON of a few kilobytes, however long the walk. Store it, and resume from it with the same course. */
export interface GuidanceState {
  /** The last usable fix, as it came. */
  position: Fix | null;
  /** The latest time that any input has told, by the fixes' own clock. All other times are the steady clock's. */
  nowMs: number;
  clock: Clock;
  /** Time not paused, up to `sinceMs`, when the walk began or was last paused or resumed. */
  elapsed: { ms: number; sinceMs: number };
  /** Where a pause began, until the walker has been told that they moved on from it. */
  pausedAt: Position | 'unknown' | null;
  alerts: Alerts;
  odometer: Odometer;
  motion: Motion | null;
  approach: Approach | null;
  matcher: RouteMatcher | null;
  itinerary: Itinerary | null;
  cues: CueMemory;
}

interface GuidanceResult {
  state: GuidanceState;
  /** Most urgent first. */
  events: GuidanceEvent[];
}

/** The off-route distance, and three sigmas more: no stretch of route beyond it is where the walker is. */
const CANDIDATE_RADIUS_M = 55;
/** Further than a paused walker strolls around a picnic, or a receiver drifts. */
const MOVED_ON_M = 60;

export function startGuidance(activity: ActivityKind, timeMs: number): GuidanceState {
  return {
    position: null,
    nowMs: timeMs,
    clock: NO_CLOCK,
    elapsed: { ms: 0, sinceMs: timeMs },
    pausedAt: null,
    alerts: noAlerts(timeMs),
    odometer: startOdometer(activity),
    motion: null,
    approach: null,
    matcher: null,
    itinerary: null,
    cues: NO_CUES,
  };
}

function afterPress(state: GuidanceState, press: 'pause' | 'resume', rawMs: number): GuidanceState {
  const timeMs = steadyMs(state.clock, rawMs);
  const odometer = pauseOrResume(state.odometer, press, timeMs);
  if (odometer.pauses === state.odometer.pauses) return state;
  const { ms, sinceMs } = state.elapsed;
  const pressMs = stopwatchMs(state.clock, rawMs);
  return {
    ...state,
    elapsed: { ms: press === 'pause' ? ms + Math.max(0, pressMs - sinceMs) : ms, sinceMs: pressMs },
    pausedAt: press === 'pause' ? 'unknown' : null,
    alerts: noAlerts(timeMs),
    odometer,
  };
}

function nextPausedAt(
  { pausedAt }: GuidanceState,
  fix: UsableFix,
  events: GuidanceEvent[],
): GuidanceState['pausedAt'] {
  if (!pausedAt || fix.accuracyM > OFF_ROUTE.accuracyM) return pausedAt;
  if (pausedAt === 'unknown') return { lat: fix.lat, lng: fix.lng };
  if (metresBetween(pausedAt, fix) <= MOVED_ON_M) return pausedAt;
  events.push({ type: 'moving_while_paused' });
  return null;
}

/** The distance to the whole trace, where it is near enough to matter. */
function distanceToTraceM(course: Course, point: QueryPoint, candidates: Candidate[]): number {
  if (candidates.length === 0) return Infinity;
  // The simplified trace is near enough, except where an alert hangs on the exact distance.
  const { awayM } = candidates[0];
  return awayM > BACK_ON_ROUTE_M - SIMPLIFY_TOLERANCE_M ? nearestProjection(course, point).awayM : awayM;
}

/** Changes `next`, a fresh copy of the state, by a fix whose time is steady. */
function takeFix(course: Course | null, next: GuidanceState, fix: UsableFix, events: GuidanceEvent[]): void {
  const { odometer, matcher } = next;
  const isSilent = isPaused(odometer.pauses) || fallsInPause(odometer.pauses, fix.timeMs);

  const point = queryPointAt(fix);
  const candidates = course ? candidatesNear(course, point, CANDIDATE_RADIUS_M) : [];
  const awayM = course ? distanceToTraceM(course, point, candidates) : 0;

  if (course) next.approach = approachAfterFix(course, next.approach, point, fix.timeMs, awayM, matcher);
  const isApproaching = next.approach?.isUnderWay ?? false;
  if (!isSilent) {
    if (course && next.itinerary && awayM > OFF_ROUTE.awayM && fix.accuracyM <= OFF_ROUTE.accuracyM)
      next.itinerary = checkExit(course, next.itinerary, isAtEntry(next.approach, fix), events);
    const mayStray = isApproaching || next.itinerary?.hasArrived;
    const alerts = alertsAfterFix(next.alerts, fix, mayStray ? 0 : awayM, events);
    // A late fix shows that the receiver works now.
    alerts.signalMs = Math.max(alerts.signalMs, steadyMs(next.clock, next.nowMs));
    next.alerts = alertsAtTime(alerts, fix.timeMs, events);
  }

  const motion = motionAfterFix(next.motion, fix, point, roughnessM(odometer));
  const isOnRoute = course !== null && awayM <= OFF_ROUTE.awayM && next.alerts.soundedMs === null;
  const usualPaceMps = USUAL_PACE_MPS[odometer.activity];
  const matched = isOnRoute
    ? matchFix(course, matcher, { point, candidates, motion, usualPaceMps, isAtRest: isResting(odometer) })
    : null;
  const place = course && matched && pointAt(course.trace, course.along, matched.alongM);
  next.odometer = countFix(
    odometer,
    fix,
    matched && { alongM: matched.hypotheses[0].at.simplifiedM, profileM: place?.ele ?? null },
  );
  if (!isSilent && hasJumped(next.odometer)) return;
  next.motion = motion;
  next.pausedAt = nextPausedAt(next, fix, events);

  if (course && matched) {
    const history = {
      wasSettled: matcher?.travel.isSettled ?? false,
      cameFromAfar: isApproaching || !!next.approach?.entry,
    };
    next.matcher = matched;
    next.itinerary = nextItinerary(course, next.itinerary, matched, history, isSilent ? [] : events);
    if (isSilent) return;
    next.cues = nextCues(course, next.cues, next.itinerary, matched, motion, events);
    next.itinerary = checkArrival(course, next.itinerary, matched, events);
  } else if (isApproaching) {
    // Passing near the route on the way to it is not joining it.
    next.matcher = next.itinerary = null;
  } else if (matcher && !matcher.hasLeft) {
    next.matcher = { ...matcher, hasLeft: true };
  }
}

function afterFix(
  course: Course | null,
  state: GuidanceState,
  fix: UsableFix,
  events: GuidanceEvent[],
): GuidanceState {
  const { clock, timeMs } = clockAfterFix(state.clock, fix);
  if (timeMs === null) return clock === state.clock ? state : { ...state, clock };
  const { lat, lng, accuracyM, ele } = fix;
  const position = { timeMs: fix.timeMs, lat, lng, accuracyM, ...(Number.isFinite(ele) && { ele }) };
  const lateMs = Math.max(0, steadyMs(state.clock, state.nowMs) - timeMs);
  const next = { ...state, position, nowMs: fix.timeMs + lateMs, clock };
  takeFix(course, next, timeMs === fix.timeMs ? fix : { ...fix, timeMs }, events);
  return next;
}

/**
 * The whole of guidance: one input gives the next state and what to tell the walker. With no course it only records.
 * A late or repeated fix is ignored. Ticks raise alerts while no fixes come, and never change the figures.
 */
export function guide(course: Course | null, state: GuidanceState, input: GuidanceInput): GuidanceResult {
  const events: GuidanceEvent[] = [];
  const { timeMs } = input;
  if (!Number.isFinite(timeMs)) return { state, events };
  if (input.type === 'pause' || input.type === 'resume')
    return { state: afterPress(state, input.type, timeMs), events };
  if (input.type === 'fix' && isUsable(input))
    return { state: afterFix(course, state, input, events), events };
  const alerts = isPaused(state.odometer.pauses)
    ? state.alerts
    : alertsAtTime(state.alerts, steadyMs(state.clock, timeMs), events);
  return { state: { ...state, nowMs: Math.max(state.nowMs, timeMs), alerts }, events };
}
