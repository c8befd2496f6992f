// What counts of a move that the fixes did not follow: across a jump, or a gap in the signal.
import { lengthOf } from '../geo/segment';
import type { ActivityKind } from '../route/model';
import { beyondErrorM, GAP_SEC, type SettledMove } from './jumps';
import type { LeftOut } from './leftOut';
import { needsLift, needsVehicle } from './transport';

/** 4 km/h and 16 km/h. */
export const USUAL_PACE_MPS: Record<ActivityKind, number> = { hike: 1.1, cycle: 4.5 };
/** As in a route's estimated duration. */
const CLIMB_SEC_PER_M: Record<ActivityKind, number> = { hike: 6, cycle: 3 };
/** Paths wind and paces vary: a gap counts in full if it took no more than this beyond the time that it calls for. */
const SLOWER = { times: 2, sec: 300 };
/** Slower than this, a move within the error of its fixes is drift at rest. */
const MIN_MOVING_MPS = 0.2;
/** The route is the way across a gap only if following it takes at most this multiple of the walker's pace. */
const MAX_ROUTE_PACES = 1.6;
/** All that counts of a gap that ends where it began: the step that the walker was making as the clock leapt. */
const STEP_SEC = 1;

/** Time on the move, metres east and north, and what was left out to get them. */
export interface CountedMove {
  sec: number;
  x: number;
  y: number;
  leftOut: LeftOut | null;
}

/** The move had the walker carried on as before: dead reckoning. */
export function deadReckoned({ vx, vy }: { vx: number; vy: number }, sec: number): CountedMove {
  return { sec, x: vx * sec, y: vy * sec, leftOut: null };
}

function riseOf({ from, to }: SettledMove): number {
  if (from.onRoute?.profileM != null && to.onRoute?.profileM != null)
    return to.onRoute.profileM - from.onRoute.profileM;
  return from.eleM !== null && to.eleM !== null ? to.eleM - from.eleM : 0;
}

/** The gap rule. `paceMps` is the walker's own. */
export function acrossGap(move: SettledMove, activity: ActivityKind, paceMps: number): CountedMove {
  const { from, to, sec, x, y } = move;
  const chordM = lengthOf(x, y);
  const chord = { sec, lengthM: chordM, riseM: riseOf(move) };
  const isLift = needsLift(activity, chord);
  if (isLift || move.isJump || needsVehicle(activity, chord))
    return { sec: 0, x: 0, y: 0, leftOut: { reason: isLift ? 'lift' : 'vehicle', sec, distanceM: chordM } };

  const stretched = (lengthM: number): Pick<CountedMove, 'x' | 'y'> =>
    chordM > 0 ? { x: (x * lengthM) / chordM, y: (y * lengthM) / chordM } : { x, y };
  if (beyondErrorM(move) <= 0 && chordM < MIN_MOVING_MPS * sec)
    return { sec: STEP_SEC, ...stretched(Math.min(chordM, paceMps * STEP_SEC)), leftOut: null };

  const routeM = from.onRoute && to.onRoute ? Math.abs(to.onRoute.alongM - from.onRoute.alongM) : 0;
  const lengthM = routeM > chordM && routeM <= MAX_ROUTE_PACES * paceMps * sec ? routeM : chordM;
  const climbSec = Math.max(0, chord.riseM) * CLIMB_SEC_PER_M[activity];
  const neededSec = lengthM / Math.min(paceMps, USUAL_PACE_MPS[activity]) + climbSec;
  if (sec <= neededSec + Math.min(SLOWER.times * neededSec, SLOWER.sec))
    return { sec, ...stretched(lengthM), leftOut: null };
  const countedSec = Math.min(sec, lengthM / USUAL_PACE_MPS[activity] + climbSec);
  const leftOut: LeftOut = { reason: 'no_signal', sec: sec - countedSec, distanceM: 0 };
  return { sec: countedSec, ...stretched(lengthM), leftOut: leftOut.sec > GAP_SEC ? leftOut : null };
}
