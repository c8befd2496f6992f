// An outlier filter on position: a fix that the walker could hardly have reached is a suspect, until the next one
// bears it out or comes back.
import { lengthOf } from '../geo/segment';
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
const MAX_SPEED_UP = 1.5; // Whoever is already going fast may speed up by this factor.
const SLACK_M = 8; // Added to the stated accuracies, which hold only two times in three.
const VELOCITY_MEMORY_SEC = 8; // Long enough to average out noise, short enough to follow a turn.
/** A move is kept up by one with this ratio of speeds, if the two together get this share of their length away. */
const KEPT_UP = { minRatio: 0.5, minRatioAfterGap: 0.75, maxRatio: 2, minStraightness: 0.7 };
/** A gap up to this long is bridged at the recent velocity when the fixes cannot tell the move. */
export const LONG_GAP_SEC = 120;

function moveBetween(from: Reading, to: Reading): Displacement {
  const mPerDegLng = M_PER_DEG_LAT * Math.cos(((from.lat + to.lat) / 2) * RAD_PER_DEG);
  const x = (to.lng - from.lng) * mPerDegLng;
  return { to, sec: to.sec - from.sec, x, y: (to.lat - from.lat) * M_PER_DEG_LAT };
}

function isWithin(filter: JumpFilter, from: Reading, move: Displacement, speedMps: number): boolean {
  const reachM = Math.max(speedMps, MAX_SPEED_UP * lengthOf(filter.vx, filter.vy)) * move.sec;
  return lengthOf(move.x, move.y) <= reachM + SLACK_M + from.accuracyM + move.to.accuracyM;
}

/** Whether the latest reading is one that nobody could have reached. */
export function isJumping(filter: JumpFilter, activity: ActivityKind): boolean {
  const { last, suspect } = filter;
  if (!suspect) return false;
  const leap = moveBetween(last, suspect);
  return !isWithin(filter, last, leap, SPEED_MPS[activity][leap.sec > LONG_GAP_SEC ? 'lasting' : 'utmost']);
}

function isKeptUp(first: Displacement, second: Displacement): boolean {
  const firstM = lengthOf(first.x, first.y);
  const secondM = lengthOf(second.x, second.y);
  const ratio = secondM / second.sec / (firstM / first.sec);
  const netM = lengthOf(first.x + second.x, first.y + second.y);
  const minRatio = first.sec > LONG_GAP_SEC ? KEPT_UP.minRatioAfterGap : KEPT_UP.minRatio;
  return ratio > minRatio && ratio < KEPT_UP.maxRatio && netM > KEPT_UP.minStraightness * (firstM + secondM);
}

/** What to count for a reading that is still in doubt. */
export function displacementToSuspect(filter: JumpFilter, activity: ActivityKind): Displacement | null {
  const { last, suspect } = filter;
  return (
    suspect && (isJumping(filter, activity) ? deadReckoned(filter, suspect) : moveBetween(last, suspect))
  );
}

/** The move to `to` had the walker carried on as before. */
export function deadReckoned(filter: JumpFilter, to: Reading): Displacement {
  const sec = to.sec - filter.last.sec;
  const movingSec = sec <= LONG_GAP_SEC ? sec : 0;
  return { to, sec, x: filter.vx * movingSec, y: filter.vy * movingSec };
}

function accept({ vx, vy }: JumpFilter, move: Displacement): JumpFilter {
  const weight = 1 / (move.sec + VELOCITY_MEMORY_SEC);
  const blend = (mps: number, movedM: number): number => (mps * VELOCITY_MEMORY_SEC + movedM) * weight;
  return { last: move.to, suspect: null, vx: blend(vx, move.x), vy: blend(vy, move.y) };
}

/**
 * The moves that a reading settles. A lone jump is dropped. Where the fixes leap and stay, the leap is left out
 * and the moves after it count. Speed that is kept up counts in full, however high.
 */
export function filterJumps(
  filter: JumpFilter,
  activity: ActivityKind,
  reading: Reading,
): { filter: JumpFilter; moves: Displacement[] } {
  const { last, suspect } = filter;
  const direct = moveBetween(last, reading);
  const isNear = isWithin(filter, last, direct, SPEED_MPS[activity].brisk);
  if (!suspect) {
    if (isNear) return { filter: accept(filter, direct), moves: [direct] };
    return { filter: { ...filter, suspect: reading }, moves: [] };
  }

  const leap = moveBetween(last, suspect);
  const onward = moveBetween(suspect, reading);
  if (isKeptUp(leap, onward)) return { filter: accept(accept(filter, leap), onward), moves: [leap, onward] };
  const isJump = isJumping(filter, activity);
  if (isNear && (isJump || lengthOf(direct.x, direct.y) < lengthOf(onward.x, onward.y))) {
    return { filter: accept(filter, direct), moves: [direct] };
  }
  const first = isJump ? deadReckoned(filter, suspect) : leap;
  const next = filterJumps(accept(filter, first), activity, reading);
  return { filter: next.filter, moves: [first, ...next.moves] };
}
export { lengthOf };
