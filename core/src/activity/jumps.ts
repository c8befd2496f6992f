// An outlier filter on position. A fix that the walker could hardly have reached, or the first after a silence, is a
// suspect. It is held while later fixes stay beside it, as those from a phone mast do. It is dropped if they come back,
// and believed once they move on from it.
import { lengthOf } from '../geo/segment';
import { M_PER_DEG_LAT, RAD_PER_DEG, type Position } from '../geo/sphere';
import type { ActivityKind } from '../route/model';

/** Where a fix lies on the route: the distance along it as drawn, and its height there if it has a profile. */
export interface RoutePosition {
  alongM: number;
  profileM: number | null;
}

/** A usable fix, on a clock that stands still during pauses. */
export interface Reading extends Position {
  sec: number;
  accuracyM: number;
  eleM: number | null;
  onRoute: RoutePosition | null;
}

/** The move between two readings, in metres east and north. */
interface Displacement {
  from: Reading;
  to: Reading;
  sec: number;
  x: number;
  y: number;
}

/** A move that the filter has settled. The walker did not make a jump under their own power, if at all. */
export interface SettledMove extends Displacement {
  isJump: boolean;
}

export interface JumpFilter {
  /** The last reading believed, and the last one given. */
  last: Reading;
  latest: Reading;
  suspect: Reading | null;
  /** Recent velocity, east and north, in metres a second. */
  vx: number;
  vy: number;
}

interface Filtered {
  filter: JumpFilter;
  moves: SettledMove[];
  /** How far away the suspect was, if this reading had it dropped. */
  droppedM: number;
}

/** Beyond `brisk` a move is suspect. Beyond `utmost`, or `lasting` across a gap, it is a jump unless it is kept up. */
const SPEED_MPS: Record<ActivityKind, { brisk: number; utmost: number; lasting: number }> = {
  hike: { brisk: 1.5, utmost: 4, lasting: 1.8 },
  cycle: { brisk: 10, utmost: 22, lasting: 11 },
};
/** Whoever is already going fast may speed up by this factor. */
const MAX_SPEED_UP = 1.5;
/** Added to the stated accuracies, which hold only two times in three. */
const SLACK_M = 8;
/** Long enough to average out noise, short enough to follow a turn. */
const VELOCITY_MEMORY_SEC = 8;
/** Receivers that save power give a fix every minute or two. Any longer is a gap. */
export const GAP_SEC = 120;
/** A fix may come from a mast or from Wi-Fi if satellites would do better anywhere, or have just done far better. */
const COARSE = { accuracyM: 25, suddenAccuracyM: 15, suddenFactor: 2 };
/** A move is kept up by one with this ratio of speeds, if the two together get this share of their length away. */
const KEPT_UP = { minRatio: 0.5, minRatioAfterGap: 0.75, maxRatio: 2, minStraightness: 0.7 };

function displacementBetween(from: Reading, to: Reading): Displacement {
  const mPerDegLng = M_PER_DEG_LAT * Math.cos(((from.lat + to.lat) / 2) * RAD_PER_DEG);
  const x = (to.lng - from.lng) * mPerDegLng;
  return { from, to, sec: to.sec - from.sec, x, y: (to.lat - from.lat) * M_PER_DEG_LAT };
}

/** How much of a move the error of its two fixes cannot explain. Negative where it explains all. */
export function beyondErrorM({ from, to, x, y }: Displacement): number {
  return lengthOf(x, y) - SLACK_M - from.accuracyM - to.accuracyM;
}

function isWithin({ vx, vy }: JumpFilter, move: Displacement, speedMps: number): boolean {
  return beyondErrorM(move) <= Math.max(speedMps, MAX_SPEED_UP * lengthOf(vx, vy)) * move.sec;
}

function isJump(filter: JumpFilter, activity: ActivityKind, move: Displacement): boolean {
  return !isWithin(filter, move, SPEED_MPS[activity][move.sec > GAP_SEC ? 'lasting' : 'utmost']);
}

function isCoarse({ accuracyM }: Reading, before: Reading): boolean {
  return (
    accuracyM >
    Math.min(COARSE.accuracyM, Math.max(COARSE.suddenAccuracyM, COARSE.suddenFactor * before.accuracyM))
  );
}

/** Whether a reading is coarse and the one before was not. */
const isCoarser = (reading: Reading, before: Reading): boolean =>
  isCoarse(reading, before) && !isCoarse(before, before);

function isKeptUp(first: Displacement, second: Displacement): boolean {
  const firstM = lengthOf(first.x, first.y);
  const secondM = lengthOf(second.x, second.y);
  const ratio = secondM / second.sec / (firstM / first.sec);
  const netM = lengthOf(first.x + second.x, first.y + second.y);
  const minRatio = first.sec > GAP_SEC ? KEPT_UP.minRatioAfterGap : KEPT_UP.minRatio;
  return ratio > minRatio && ratio < KEPT_UP.maxRatio && netM > KEPT_UP.minStraightness * (firstM + secondM);
}

function believe(filter: JumpFilter, move: Displacement, isJump = false): Filtered {
  const { from, to, sec, x, y } = move;
  const weight = 1 / (sec + VELOCITY_MEMORY_SEC);
  const vx = isJump ? filter.vx : (filter.vx * VELOCITY_MEMORY_SEC + x) * weight;
  const vy = isJump ? filter.vy : (filter.vy * VELOCITY_MEMORY_SEC + y) * weight;
  return {
    filter: { last: to, latest: to, suspect: null, vx, vy },
    moves: [{ from, to, sec, x, y, isJump }],
    droppedM: 0,
  };
}

function judgeNext(
  filter: JumpFilter,
  activity: ActivityKind,
  reading: Reading,
  isAfterGap: boolean,
): Filtered {
  const direct = displacementBetween(filter.last, reading);
  const isDoubtful = isAfterGap || isCoarser(reading, filter.last);
  const briskMps = isCoarse(reading, filter.last) ? 0 : SPEED_MPS[activity].brisk;
  if (isDoubtful ? beyondErrorM(direct) <= 0 : isWithin(filter, direct, briskMps))
    return believe(filter, direct);
  return { filter: { ...filter, latest: reading, suspect: reading }, moves: [], droppedM: 0 };
}

/** The moves that a reading settles. Speed that is kept up counts in full, however high. */
export function filterJumps(filter: JumpFilter, activity: ActivityKind, reading: Reading): Filtered {
  const { last, latest, suspect } = filter;
  // A receiver that has lost the sky repeats its last position, which says nothing of where the walker is.
  if (reading.lat === latest.lat && reading.lng === latest.lng) return { filter, moves: [], droppedM: 0 };
  const isAfterGap = reading.sec - latest.sec > GAP_SEC;
  if (!suspect) return judgeNext(filter, activity, reading, isAfterGap);

  const leap = displacementBetween(last, suspect);
  const onward = displacementBetween(suspect, reading);
  const direct = displacementBetween(last, reading);
  const isBack = lengthOf(direct.x, direct.y) < lengthOf(onward.x, onward.y);
  const isLeapJump = isJump(filter, activity, leap);
  const needsProof = isLeapJump || leap.sec > GAP_SEC || isCoarse(suspect, last);
  if (needsProof && !isBack && beyondErrorM(onward) <= 0)
    return { filter: { ...filter, latest: reading }, moves: [], droppedM: 0 };

  const isKept = isKeptUp(leap, onward);
  const isOnwardJump = isJump(filter, activity, onward);
  const { brisk } = SPEED_MPS[activity];
  // At an ordinary pace, a sharp turn between sparse fixes is a turn, unless it leads right back.
  const isOrdinary = isWithin(filter, leap, brisk) && !isOnwardJump;
  const isSpike = isOrdinary ? beyondErrorM(direct) <= 0 : isWithin(filter, direct, brisk);
  const isFalse = isCoarse(suspect, last) ? isBack || isAfterGap || isOnwardJump : isBack && isSpike;
  if (!isKept && isFalse) {
    const next = judgeNext({ ...filter, suspect: null }, activity, reading, isAfterGap);
    return { ...next, droppedM: lengthOf(leap.x, leap.y) };
  }
  const first = believe(filter, leap, !isKept && isLeapJump);
  const next = isKept
    ? believe(first.filter, onward)
    : judgeNext(first.filter, activity, reading, isAfterGap);
  return { ...next, moves: [...first.moves, ...next.moves] };
}

/** Whether the latest reading is one that nobody could have reached. */
export function isJumping(filter: JumpFilter, activity: ActivityKind): boolean {
  const { last, latest, suspect } = filter;
  return suspect?.sec === latest.sec && isJump(filter, activity, displacementBetween(last, suspect));
}

/** What to count if no other fix comes. */
export function movesInDoubt(filter: JumpFilter, activity: ActivityKind): SettledMove[] {
  const { last, latest, suspect } = filter;
  if (!suspect || isCoarser(suspect, last)) return [];
  const leap = displacementBetween(last, suspect);
  const first = { ...leap, isJump: isJump(filter, activity, leap) };
  return latest.sec > suspect.sec
    ? [first, { ...displacementBetween(suspect, latest), isJump: false }]
    : [first];
}
