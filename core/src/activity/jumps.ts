import { M_PER_DEG_LAT, RAD_PER_DEG, type Position } from '../geo/sphere';
import type { ActivityKind } from '../route/model';

/** A usable fix, on a clock that stands still during pauses. */
export interface Reading extends Position {
  sec: number;
  accuracyM: number;
  eleM?: number;
  profileM: number | null;
}

/** The move that ends at a reading, in metres east and north. */
export interface Displacement {
  to: Reading;
  sec: number;
  x: number;
  y: number;
}

export interface JumpFilter {
  last: Reading;
  /** A reading too far from `last` to believe until the next one bears it out. */
  suspect: Reading | null;
  /** Recent velocity, east and north, in metres a second. */
  vx: number;
  vy: number;
}

/**
 * Beyond `brisk` a sudden move needs a second fix to confirm it. Beyond `utmost`, or `lasting` across a long gap,
 * it must also keep going.
 */
const SPEED_MPS: Record<ActivityKind, { brisk: number; utmost: number; lasting: number }> = {
  hike: { brisk: 1.5, utmost: 4, lasting: 1.8 },
  cycle: { brisk: 10, utmost: 22, lasting: 11 },
};
const SLACK_M = 8;
const VELOCITY_MEMORY_SEC = 8;
/** A gap up to this long is bridged at the recent velocity when the fixes cannot tell the move. */
export const LONG_GAP_SEC = 120;

function strideBetween(from: Reading, to: Reading): Displacement {
  const mPerDegLng = M_PER_DEG_LAT * Math.cos(((from.lat + to.lat) / 2) * RAD_PER_DEG);
  return {
    to,
    sec: to.sec - from.sec,
    x: (to.lng - from.lng) * mPerDegLng,
    y: (to.lat - from.lat) * M_PER_DEG_LAT,
  };
}

export const lengthOf = (x: number, y: number): number => Math.sqrt(x * x + y * y);

function isWithin(filter: JumpFilter, from: Reading, stride: Displacement, speedMps: number): boolean {
  const reachM = Math.max(speedMps, 1.5 * lengthOf(filter.vx, filter.vy)) * stride.sec;
  return lengthOf(stride.x, stride.y) <= reachM + SLACK_M + from.accuracyM + stride.to.accuracyM;
}

/** Whether the latest reading is one that nobody could have reached. */
export function isJumping(filter: JumpFilter, activity: ActivityKind): boolean {
  const { last, suspect } = filter;
  if (!suspect) return false;
  const leap = strideBetween(last, suspect);
  return !isWithin(filter, last, leap, SPEED_MPS[activity][leap.sec > LONG_GAP_SEC ? 'lasting' : 'utmost']);
}

/** Two strides at a like speed, the second not undoing the first. */
function keepsGoing(first: Displacement, second: Displacement): boolean {
  const firstM = lengthOf(first.x, first.y);
  const secondM = lengthOf(second.x, second.y);
  const ratio = secondM / second.sec / (firstM / first.sec);
  const netM = lengthOf(first.x + second.x, first.y + second.y);
  const likeness = first.sec > LONG_GAP_SEC ? 0.75 : 0.5;
  return ratio > likeness && ratio < 2 && netM > 0.7 * (firstM + secondM);
}

/** What to count for a reading that is still in doubt. */
export function displacementToSuspect(filter: JumpFilter, activity: ActivityKind): Displacement | null {
  const { last, suspect } = filter;
  return (
    suspect && (isJumping(filter, activity) ? deadReckoned(filter, suspect) : strideBetween(last, suspect))
  );
}

/** The move to `to` had the walker carried on as before. */
export function deadReckoned(filter: JumpFilter, to: Reading): Displacement {
  const sec = to.sec - filter.last.sec;
  const movingSec = sec <= LONG_GAP_SEC ? sec : 0;
  return { to, sec, x: filter.vx * movingSec, y: filter.vy * movingSec };
}

function accept({ vx, vy }: JumpFilter, stride: Displacement): JumpFilter {
  const weight = 1 / (stride.sec + VELOCITY_MEMORY_SEC);
  return {
    last: stride.to,
    suspect: null,
    vx: (vx * VELOCITY_MEMORY_SEC + stride.x) * weight,
    vy: (vy * VELOCITY_MEMORY_SEC + stride.y) * weight,
  };
}

/**
 * The moves that a reading settles. A lone jump is dropped. Where the fixes leap and stay, the leap is left out
 * and the moves after it count. Speed that is kept up counts in full, however high.
 */
export function filterJumps(
  filter: JumpFilter,
  activity: ActivityKind,
  reading: Reading,
): { filter: JumpFilter; strides: Displacement[] } {
  const { last, suspect } = filter;
  const direct = strideBetween(last, reading);
  const isNear = isWithin(filter, last, direct, SPEED_MPS[activity].brisk);
  if (!suspect) {
    if (isNear) return { filter: accept(filter, direct), strides: [direct] };
    return { filter: { ...filter, suspect: reading }, strides: [] };
  }

  const leap = strideBetween(last, suspect);
  const onward = strideBetween(suspect, reading);
  if (keepsGoing(leap, onward))
    return { filter: accept(accept(filter, leap), onward), strides: [leap, onward] };
  const isJump = isJumping(filter, activity);
  if (isNear && (isJump || lengthOf(direct.x, direct.y) < lengthOf(onward.x, onward.y))) {
    return { filter: accept(filter, direct), strides: [direct] };
  }
  const first = isJump ? deadReckoned(filter, suspect) : leap;
  const next = filterJumps(accept(filter, first), activity, reading);
  return { filter: next.filter, strides: [first, ...next.strides] };
}
