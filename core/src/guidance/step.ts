import { isJumping } from '../activity/jumps';
import { countFix, pauseOrResume, startOdometer, type Odometer } from '../activity/odometer';
import { fallsInPause, isPaused } from '../activity/pauses';
import { isAtRest } from '../activity/sampler';
import { USUAL_PACE_MPS } from '../activity/runningTotals';
import { isUsable, type Fix, type TrackEntry, type UsableFix } from '../activity/track';
import { pointAt } from '../geo/trace';
import type { ActivityKind } from '../route/model';
import { alertsAfterFix, alertsAtTime, noAlerts, type Alerts } from './alerts';
import { SIMPLIFY_TOLERANCE_M, type Course } from './course';
import { cueAt, NO_CUES, type CueMemory } from './cues';
import type { GuidanceEvent } from './events';
import { matchFix, type RouteMatcher } from './routeMatcher';
import { nearestProjection, candidatesNear, queryPointAt } from './locate';
import { BACK_ON_ROUTE_M, OFF_ROUTE } from './spec';

export type GuidanceInput = TrackEntry | { type: 'tick'; timeMs: number };

/** Plain JSON of a few kilobytes, however long the walk. Store it, and resume from it with the same course. */
export interface GuidanceState {
  /** The last usable fix. */
  position: Fix | null;
  /** The latest time that any input has told. */
  nowMs: number;
  /** Time not paused, up to `sinceMs`, when the walk began or was last paused or resumed. */
  elapsed: { ms: number; sinceMs: number };
  alerts: Alerts;
  odometer: Odometer;
  matcher: RouteMatcher | null;
  cues: CueMemory;
}

interface GuidanceResult {
  state: GuidanceState;
  /** Most urgent first. */
  events: GuidanceEvent[];
}

/** The off-route distance, and three sigmas more: no stretch of route beyond it is where the walker is. */
const CANDIDATE_RADIUS_M = 55;

export function startGuidance(activity: ActivityKind, timeMs: number): GuidanceState {
  return {
    position: null,
    nowMs: timeMs,
    elapsed: { ms: 0, sinceMs: timeMs },
    alerts: noAlerts(timeMs),
    odometer: startOdometer(activity),
    matcher: null,
    cues: NO_CUES,
  };
}

function afterPress(state: GuidanceState, press: 'pause' | 'resume', timeMs: number): GuidanceState {
  const odometer = pauseOrResume(state.odometer, press, timeMs);
  if (odometer.pauses === state.odometer.pauses) return state;
  const { ms, sinceMs } = state.elapsed;
  return {
    ...state,
    elapsed: { ms: press === 'pause' ? ms + Math.max(0, timeMs - sinceMs) : ms, sinceMs: timeMs },
    alerts: noAlerts(timeMs),
    odometer,
  };
}

function afterFix(
  course: Course | null,
  state: GuidanceState,
  fix: UsableFix,
  events: GuidanceEvent[],
): GuidanceState {
  const { timeMs, lat, lng, accuracyM } = fix;
  const { activity, pauses } = state.odometer;
  const isSilent = isPaused(pauses) || fallsInPause(pauses, timeMs);
  const point = queryPointAt(fix);
  const candidates = course ? candidatesNear(course, point, CANDIDATE_RADIUS_M) : [];
  let awayM = course ? (candidates[0]?.awayM ?? Infinity) : 0;
  // The simplified trace is near enough, except where an alert hangs on the exact distance.
  if (course && candidates.length > 0 && awayM > BACK_ON_ROUTE_M - SIMPLIFY_TOLERANCE_M)
    awayM = nearestProjection(course, point).awayM;

  let { alerts, matcher, cues } = state;
  if (!isSilent) {
    alerts = alertsAfterFix(alerts, fix, awayM, events);
    // A late fix shows that the receiver works now.
    alerts = alertsAtTime({ ...alerts, signalMs: Math.max(alerts.signalMs, state.nowMs) }, timeMs, events);
  }

  const isOnRoute =
    course !== null && candidates.length > 0 && awayM <= OFF_ROUTE.awayM && alerts.soundedMs === null;
  const matched = isOnRoute
    ? matchFix(course, matcher, {
        fix,
        point,
        candidates,
        usualPaceMps: USUAL_PACE_MPS[activity],
        isAtRest: isAtRest(state.odometer.sampler),
        roughM: state.odometer.sampler.roughM,
      })
    : null;
  const profileM = course && matched ? pointAt(course.trace, course.along, matched.alongM).ele : null;
  const odometer = countFix(state.odometer, fix, profileM ?? null);
  const hasJumped = !isSilent && odometer.filter !== null && isJumping(odometer.filter, activity);
  if (course && matched && !hasJumped) {
    if (!isSilent) {
      if (matcher?.travel.isSettled && matched.travel.direction !== matcher.travel.direction)
        events.push({ type: 'turned_around' });
      cues = cueAt(course, cues, matched, events);
    }
    matcher = matched;
  } else if (matcher && !matcher.isInterrupted) {
    matcher = { ...matcher, isInterrupted: true };
  }
  const position = { timeMs, lat, lng, accuracyM };
  return {
    position,
    nowMs: Math.max(state.nowMs, timeMs),
    elapsed: state.elapsed,
    alerts,
    odometer,
    matcher,
    cues,
  };
}

/**
 * The whole of guidance: one input gives the next state and what to tell the walker. With no course it only records.
 * A fix no newer than the last is ignored. Ticks raise alerts while no fixes come, and never change the figures.
 */
export function guide(course: Course | null, state: GuidanceState, input: GuidanceInput): GuidanceResult {
  const events: GuidanceEvent[] = [];
  const { timeMs } = input;
  if (!Number.isFinite(timeMs)) return { state, events };
  if (input.type === 'pause' || input.type === 'resume')
    return { state: afterPress(state, input.type, timeMs), events };
  if (input.type === 'fix') {
    if (state.position && timeMs <= state.position.timeMs) return { state, events };
    if (isUsable(input)) return { state: afterFix(course, state, input, events), events };
  }
  const alerts = isPaused(state.odometer.pauses) ? state.alerts : alertsAtTime(state.alerts, timeMs, events);
  return { state: { ...state, nowMs: Math.max(state.nowMs, timeMs), alerts }, events };
}
