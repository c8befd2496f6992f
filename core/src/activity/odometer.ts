// Moving time, distance and gain, from fixes in time order. Each fix goes through these stages:
//   jumps      drops false positions, and gives the moves between true ones
//   gaps       decides what counts of a move that no fix followed
//   altimeter  gives its height
//   sampler    averages moves into samples, in which rests and transport are recognised, and adds up the others
import { lengthOf } from '../geo/segment';
import type { Position } from '../geo/sphere';
import { climbTo } from '../route/climb';
import type { ActivityKind } from '../route/model';
import { latestHeightM, NO_HEIGHT, readHeight, restartHeight, type Altimeter } from './altimeter';
import { acrossGap, deadReckoned, USUAL_PACE_MPS, type CountedMove } from './gaps';
import {
  filterJumps,
  GAP_SEC,
  isJumping,
  movesInDoubt,
  type JumpFilter,
  type Reading,
  type RoutePosition,
  type SettledMove,
} from './jumps';
import { withLeftOut, type LeftOut } from './leftOut';
import { afterPress, fallsInPause, pausedMsBetween, type Pause } from './pauses';
import { correctionM } from './routeDistance';
import { transportOf } from './sample';
import { addMove, isAtRest, NO_SAMPLES, runningTotalsOf, type Sampler } from './sampler';
import type { Totals, UsableFix } from './track';

/** Plain JSON, of bounded size. */
export interface Odometer {
  activity: ActivityKind;
  /** The pauses that a fix still to come may fall in or follow. Fixes arrive late, presses do not. */
  pauses: Pause[];
  /** When the filter's latest reading was taken. Null, like `filter`, before the first. */
  lastMs: number | null;
  filter: JumpFilter | null;
  altimeter: Altimeter;
  sampler: Sampler;
  /** What never reached the sampler. */
  leftOut: LeftOut[];
}

/** Of the time between a press of Pause or Resume and the nearest fix, this much is taken to be on the move. */
const AROUND_PAUSE_SEC = 10;
/** A walker's own pace shows after this long on the move. */
const KNOWN_PACE_SEC = 120;
/** A shorter jump is ordinary noise, not worth a word in the summary. */
const NOTABLE_JUMP_M = 100;

export function startOdometer(activity: ActivityKind): Odometer {
  return {
    activity,
    pauses: [],
    lastMs: null,
    filter: null,
    altimeter: NO_HEIGHT,
    sampler: NO_SAMPLES,
    leftOut: [],
  };
}

export function pauseOrResume(odometer: Odometer, press: 'pause' | 'resume', timeMs: number): Odometer {
  return { ...odometer, pauses: afterPress(odometer.pauses, press, timeMs) };
}

/** The walker's mean speed on the move, or a usual one at first. */
export function paceMps({ activity, sampler }: Odometer): number {
  const { movingSec, distanceM } = runningTotalsOf(sampler);
  return movingSec >= KNOWN_PACE_SEC && distanceM > 0 ? distanceM / movingSec : USUAL_PACE_MPS[activity];
}

/** Whether the walker is in a vehicle or a lift. */
export const isCarried = ({ sampler: { samples } }: Odometer): boolean =>
  transportOf(samples[samples.length - 1]) !== null;
export const isResting = ({ sampler }: Odometer): boolean => isAtRest(sampler);
/** Whether the latest fix is one that nobody could have reached. */
export const hasJumped = ({ filter, activity }: Odometer): boolean =>
  filter !== null && isJumping(filter, activity);
/** How far the fixes typically stray from the walker's line, whatever accuracy they state. */
export const roughnessM = ({ sampler }: Odometer): number => sampler.roughM;

const heightsAt = ({ eleM, onRoute }: Reading) => ({ eleM, profileM: onRoute?.profileM ?? null });

function withJump(leftOut: LeftOut[], distanceM: number): LeftOut[] {
  return distanceM < NOTABLE_JUMP_M
    ? leftOut
    : withLeftOut(leftOut, { reason: 'gps_jump', sec: 0, distanceM });
}

function withMove(odometer: Odometer, filter: JumpFilter, move: SettledMove): Odometer {
  const { activity, pauses, lastMs } = odometer;
  const { sec, x, y, to } = move;
  let { altimeter, sampler, leftOut } = odometer;
  let counted: CountedMove = { sec, x, y, leftOut: null };
  if (sec > GAP_SEC) counted = acrossGap(move, activity, paceMps(odometer));
  else if (move.isJump) [counted, leftOut] = [deadReckoned(filter, sec), withJump(leftOut, lengthOf(x, y))];
  if (counted.leftOut) leftOut = withLeftOut(leftOut, counted.leftOut);
  if (counted.sec === 0) return { ...odometer, altimeter: restartHeight(altimeter, heightsAt(to)), leftOut };

  const speedMps = lengthOf(filter.vx, filter.vy);
  const { eleM, profileM } = heightsAt(to);
  const wasCarried = isCarried(odometer);
  // Rejoining the route after a lift must not bring back the height that it gained.
  if (wasCarried) altimeter = { ...altimeter, profile: null };
  altimeter = readHeight(altimeter, { sec, coveredM: speedMps * sec, eleM, profileM });
  sampler = addMove(sampler, activity, counted, to, altimeter.heightM, speedMps);
  const after = { activity, pauses, lastMs, filter, altimeter, sampler, leftOut };
  return wasCarried && !isCarried(after)
    ? { ...after, altimeter: restartHeight(altimeter, heightsAt(to)) }
    : after;
}

function withMoves(odometer: Odometer, filter: JumpFilter, moves: SettledMove[]): Odometer {
  return moves.reduce((before, move) => withMove(before, filter, move), odometer);
}

/** The odometer as it would stand if no other fix came. */
function concluded(odometer: Odometer): Odometer {
  const { filter, activity } = odometer;
  return filter?.suspect ? withMoves(odometer, filter, movesInDoubt(filter, activity)) : odometer;
}

/** Starts from a fix that is the first, or the first after a pause: the way to it was not part of the activity. */
function startFrom(before: Odometer, timeMs: number, reading: Reading): Odometer {
  const { activity, filter, pauses, altimeter, sampler, leftOut } = concluded(before);
  const { vx, vy } = filter ?? { vx: 0, vy: 0 };
  const bridge = deadReckoned({ vx, vy }, reading.sec - (filter?.latest.sec ?? 0));
  const bridged =
    bridge.sec > 0 ? addMove(sampler, activity, bridge, reading, sampler.point.z, lengthOf(vx, vy)) : sampler;
  return {
    activity,
    pauses: pauses.filter(({ toMs }) => toMs === null || toMs > timeMs),
    lastMs: timeMs,
    filter: { last: reading, latest: reading, suspect: null, vx, vy },
    altimeter: restartHeight(altimeter, heightsAt(reading)),
    sampler: filter ? bridged : { ...sampler, accuracyM: reading.accuracyM },
    leftOut,
  };
}

/** Takes a fix whose time is later than the last one's. `onRoute` is null off the route. */
export function countFix(odometer: Odometer, fix: UsableFix, onRoute: RoutePosition | null): Odometer {
  const { activity, pauses, lastMs, filter: before } = odometer;
  const { timeMs, lat, lng, accuracyM, ele } = fix;
  if (fallsInPause(pauses, timeMs)) return odometer;
  const eleM = ele !== undefined && Number.isFinite(ele) ? ele : null;
  const reading: Reading = { lat, lng, sec: 0, accuracyM, eleM, onRoute };
  if (lastMs === null || !before) return startFrom(odometer, timeMs, reading);

  const activeSec = (timeMs - lastMs - pausedMsBetween(pauses, lastMs, timeMs)) / 1000;
  const isAfterPause = pauses.some(({ toMs }) => toMs !== null && toMs <= timeMs);
  reading.sec = before.latest.sec + (isAfterPause ? Math.min(activeSec, AROUND_PAUSE_SEC) : activeSec);
  if (isAfterPause) return startFrom(odometer, timeMs, reading);

  const { filter, moves, droppedM } = filterJumps(before, activity, reading);
  if (filter === before) return odometer;
  const { altimeter, sampler } = odometer;
  const leftOut = withJump(odometer.leftOut, droppedM);
  return withMoves({ activity, pauses, lastMs: timeMs, filter, altimeter, sampler, leftOut }, filter, moves);
}

export function totalsOf(odometer: Odometer): Totals {
  const { sampler, altimeter } = concluded(odometer);
  const { movingSec, distanceM, stretch, climb, underWay } = runningTotalsOf(sampler);
  const { point, samples } = sampler;
  const from = underWay ? samples[samples.length - 1] : point;
  const { gainM } = underWay ? climbTo(climb, latestHeightM(altimeter)) : climb;
  return {
    movingSec: Math.round(movingSec + point.sec - from.sec),
    distanceM: Math.round(distanceM + correctionM(stretch) + lengthOf(point.x - from.x, point.y - from.y)),
    gainM: Math.round(gainM),
  };
}

/** What the totals leave out, in whole numbers. */
export function leftOutOf(odometer: Odometer): LeftOut[] {
  const { sampler, leftOut } = concluded(odometer);
  return leftOut.reduce(withLeftOut, runningTotalsOf(sampler).leftOut).map(({ reason, sec, distanceM }) => ({
    reason,
    sec: Math.round(sec),
    distanceM: Math.round(distanceM),
  }));
}

/** The last position that was not a jump, or null while the walker rests or is carried. */
export function countedPosition(odometer: Odometer): Position | null {
  const { filter } = odometer;
  if (!filter || isResting(odometer) || isCarried(odometer)) return null;
  return { lat: filter.last.lat, lng: filter.last.lng };
}
