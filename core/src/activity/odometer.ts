// Each fix goes through the jump filter, the altimeter and the sampler, which finds rests and adds up all else.
import { lengthOf } from '../geo/segment';
import type { Position } from '../geo/sphere';
import { climbTo } from '../route/climb';
import type { ActivityKind } from '../route/model';
import { latestHeightM, NO_HEIGHT, readHeight, type Altimeter } from './altimeter';
import {
  deadReckoned,
  filterJumps,
  displacementToSuspect,
  type JumpFilter,
  type Reading,
  type Displacement,
} from './jumps';
import { afterPress, fallsInPause, pausedMsBetween, type Pause } from './pauses';
import { addDisplacement, isAtRest, NO_SAMPLES, runningTotalsOf, type Sampler } from './sampler';
import type { Totals, UsableFix } from './track';

/** Counts moving time, distance and gain from fixes in time order. Plain JSON, of bounded size. */
export interface Odometer {
  activity: ActivityKind;
  /** The pauses that a fix still to come may fall in or follow. Fixes arrive late, presses do not. */
  pauses: Pause[];
  /** When the last counted fix was taken. Null, like `filter`, before the first. */
  lastMs: number | null;
  filter: JumpFilter | null;
  altimeter: Altimeter;
  sampler: Sampler;
}

/** Of the time between a press of Pause or Resume and the nearest fix, this much is taken to be on the move. */
const AROUND_PAUSE_SEC = 10;

export function startOdometer(activity: ActivityKind): Odometer {
  return { activity, pauses: [], lastMs: null, filter: null, altimeter: NO_HEIGHT, sampler: NO_SAMPLES };
}

export function pauseOrResume(odometer: Odometer, press: 'pause' | 'resume', timeMs: number): Odometer {
  return { ...odometer, pauses: afterPress(odometer.pauses, press, timeMs) };
}

const speedOf = ({ vx, vy }: JumpFilter): number => lengthOf(vx, vy);

function withMoves(odometer: Odometer, lastMs: number, filter: JumpFilter, moves: Displacement[]): Odometer {
  const { activity, pauses } = odometer;
  const speedMps = speedOf(filter);
  let { altimeter, sampler } = odometer;
  for (const move of moves) {
    const { eleM, profileM } = move.to;
    altimeter = readHeight(altimeter, { sec: move.sec, coveredM: speedMps * move.sec, eleM, profileM });
    sampler = addDisplacement(sampler, activity, move, altimeter.heightM, speedMps);
  }
  return { activity, pauses, lastMs, filter, altimeter, sampler };
}

/** Starts from a fix that is the first, or the first after a pause: the way to it was not part of the activity. */
function startFrom(odometer: Odometer, timeMs: number, reading: Reading): Odometer {
  const { activity, filter } = odometer;
  let sampler = filter ? odometer.sampler : { ...odometer.sampler, accuracyM: reading.accuracyM };
  if (filter && reading.sec > filter.last.sec) {
    const move = deadReckoned(filter, reading);
    sampler = addDisplacement(sampler, activity, move, sampler.point.z, speedOf(filter));
  }
  const { eleM, profileM } = reading;
  return {
    activity,
    pauses: odometer.pauses.filter(({ toMs }) => toMs === null || toMs > timeMs),
    lastMs: timeMs,
    filter: { last: reading, suspect: null, vx: filter?.vx ?? 0, vy: filter?.vy ?? 0 },
    altimeter: readHeight(odometer.altimeter, { sec: 0, coveredM: 0, eleM, profileM }),
    sampler,
  };
}

/** `profileM` is the route's height where the walker is on a route that has one. */
export function countFix(odometer: Odometer, fix: UsableFix, profileM: number | null): Odometer {
  const { activity, pauses, lastMs, filter } = odometer;
  const { timeMs, lat, lng, accuracyM } = fix;
  if (fallsInPause(pauses, timeMs)) return odometer;
  const reading: Reading = { lat, lng, sec: 0, accuracyM, profileM };
  if (Number.isFinite(fix.ele)) reading.eleM = fix.ele;
  if (lastMs === null || !filter) return startFrom(odometer, timeMs, reading);

  const lastSec = (filter.suspect ?? filter.last).sec;
  const activeSec = (timeMs - lastMs - pausedMsBetween(pauses, lastMs, timeMs)) / 1000;
  if (pauses.some(({ toMs }) => toMs !== null && toMs <= timeMs)) {
    return startFrom(odometer, timeMs, { ...reading, sec: lastSec + Math.min(activeSec, AROUND_PAUSE_SEC) });
  }
  reading.sec = lastSec + activeSec;
  const filtered = filterJumps(filter, activity, reading);
  return withMoves(odometer, timeMs, filtered.filter, filtered.moves);
}

export function totalsOf(odometer: Odometer): Totals {
  const { activity, filter, altimeter } = odometer;
  let { sampler } = odometer;
  const doubtful = filter && displacementToSuspect(filter, activity);
  if (doubtful) sampler = addDisplacement(sampler, activity, doubtful, sampler.point.z, speedOf(filter));
  const { movingSec, distanceM, climb } = runningTotalsOf(sampler, activity);
  const { gainM } = movingSec > 0 ? climbTo(climb, latestHeightM(altimeter)) : climb;
  return { movingSec: Math.round(movingSec), distanceM: Math.round(distanceM), gainM: Math.round(gainM) };
}

/** The last position that was not a jump, or null while the walker rests. */
export function countedPosition({ filter, sampler }: Odometer): Position | null {
  return filter && !isAtRest(sampler) ? { lat: filter.last.lat, lng: filter.last.lng } : null;
}
