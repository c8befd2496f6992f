import { partitionPoint } from '../binarySearch';
import { progressInDirection, type Course, type CourseTurn, type TravelDirection } from './course';
import type { Cue, GuidanceEvent } from './events';
import type { RouteMatcher } from './routeMatcher';
import { CHAINED_TURN_M, FAR_CUE_FLOOR_M, FAR_CUE_M, NEAR_CUE_M } from './spec';

/** As near to the finish as a receiver can be relied on to show. */
const ARRIVAL_M = 20;
/** Nearer than this, "in 100 metres" would mislead, whatever kept it from being said in time. */
const FAR_CUE_STALE_M = 60;
/** Between sparse fixes a cue may come this much early, where the next fix would be too late for it. */
const MAX_EARLY_M = 30;
/** What noise can add to the next step. */
const NOISE_MARGIN_M = 12;
/** Backing this far out of a cue's range begins a new approach. */
const NEW_APPROACH_M = 60;
/** Headway needed before an end of the route counts as the finish. A loop also passes its end on the way out. */
const FINISH_AFTER_M = { line: 50, loop: 500 };
/** On a short route, this share of it is enough. */
const FINISH_AFTER_SHARE = 1 / 3;

/** What has been said on the approach to a turn. */
interface Approach {
  direction: TravelDirection;
  index: number;
  /** The nearest cue that is spent, by being said or by being too late. */
  spentM: number | null;
}

export interface CueMemory {
  /** The turns close ahead and close behind, since noise carries a walker back and forth across them. */
  approaches: Approach[];
  progressM: number | null;
  arrived: boolean;
}

export const NO_CUES: CueMemory = { approaches: [], progressM: null, arrived: false };

export function turnsInDirection(course: Course, direction: TravelDirection): CourseTurn[] {
  return direction === 1 ? course.forwardTurns : course.reverseTurns;
}

/** The index of the first turn not yet reached. The last, `arrive`, is never left behind. */
export function nextTurnIndex(turns: readonly CourseTurn[], progressM: number): number {
  return partitionPoint(turns.length - 1, (i) => turns[i].progressM <= progressM);
}

/** A turn as cues and the screen name it. */
export function describeTurn(
  course: Course,
  direction: TravelDirection,
  index: number,
): Omit<Cue, 'type' | 'inM'> {
  const turns = turnsInDirection(course, direction);
  const { maneuver, progressM } = turns[index];
  const turn = { maneuver, atM: Math.max(0, Math.round(progressInDirection(course, direction, progressM))) };
  const isChained = index + 1 < turns.length && turns[index + 1].progressM - progressM <= CHAINED_TURN_M;
  return isChained ? { ...turn, then: turns[index + 1].maneuver } : turn;
}

function stillApproaching(
  { index, spentM }: Approach,
  turns: readonly CourseTurn[],
  progressM: number,
): boolean {
  const aheadM = turns[index].progressM - progressM;
  return aheadM > -FAR_CUE_M && aheadM < (spentM ?? FAR_CUE_M) + NEW_APPROACH_M;
}

/** Says what is due, if anything, now that the walker is where `matcher` has them. */
export function cueAt(
  course: Course,
  memory: CueMemory,
  matcher: RouteMatcher,
  events: GuidanceEvent[],
): CueMemory {
  const { intervalSec, hypotheses } = matcher;
  const { direction, isSure, isSettled, headwayM } = matcher.travel;
  if (hypotheses[0].direction !== direction) return memory;
  const progressM = progressInDirection(course, direction, matcher.alongM);
  const turns = turnsInDirection(course, direction);
  const index = nextTurnIndex(turns, progressM);
  const aheadM = turns[index].progressM - progressM;
  const stepM = hypotheses[0].paceMps * intervalSec;
  // Until the direction has settled it can waver, which is no new approach.
  const current = memory.approaches.filter((approach) =>
    approach.direction === direction ? stillApproaching(approach, turns, progressM) : !isSettled,
  );
  const known = current.find((approach) => approach.direction === direction && approach.index === index);

  let spentM = known?.spentM ?? null;
  if (!known) {
    // The turn became the next one as the last was passed, which was a moment before this fix.
    const sinceM = Math.max(
      index > 0 ? turns[index - 1].progressM : 0,
      progressM - 2 * stepM,
      memory.progressM ?? progressM,
    );
    if (turns[index].progressM - Math.min(sinceM, progressM) < FAR_CUE_FLOOR_M) spentM = FAR_CUE_M;
  }

  const leftM = course.lengthM - progressM;
  const mayFinish =
    headwayM >=
    Math.min(FINISH_AFTER_M[course.isLoop ? 'loop' : 'line'], course.lengthM * FINISH_AFTER_SHARE);
  const isFinish = index === turns.length - 1;
  const early = (lateM: number): number => Math.min(MAX_EARLY_M, Math.max(0, stepM - lateM));
  if (isSure && (mayFinish || !isFinish)) {
    const { maneuver, atM, then } = describeTurn(course, direction, index);
    if (aheadM <= NEAR_CUE_M + early(NEAR_CUE_M - NOISE_MARGIN_M)) {
      if (spentM !== NEAR_CUE_M && !isFinish) {
        events.push({ type: 'cue', maneuver, inM: NEAR_CUE_M, atM, ...(then && { then }) });
      }
      spentM = NEAR_CUE_M;
    } else if (spentM === null && aheadM <= FAR_CUE_M + early(FAR_CUE_M - FAR_CUE_STALE_M - NOISE_MARGIN_M)) {
      if (aheadM >= FAR_CUE_STALE_M) events.push({ type: 'cue', maneuver, inM: FAR_CUE_M, atM });
      spentM = FAR_CUE_M;
    }
  }

  let arrived = memory.arrived && Math.min(leftM, progressM) < FAR_CUE_M + NEW_APPROACH_M;
  const isAtEnd = leftM <= ARRIVAL_M && (isFinish || spentM === NEAR_CUE_M);
  const sinceLastM = course.lengthM - (memory.progressM ?? 0) + progressM;
  const hasLapped =
    course.isLoop &&
    hypotheses[0].runM > sinceLastM &&
    sinceLastM < NEW_APPROACH_M + 2 * stepM &&
    progressM < (memory.progressM ?? 0);
  if (!arrived && mayFinish && (isAtEnd || hasLapped)) {
    events.push({ type: 'arrived' });
    arrived = true;
  }
  const approaches =
    known?.spentM === spentM
      ? current
      : [...current.filter((approach) => approach !== known), { direction, index, spentM }];
  return { approaches, progressM, arrived };
}
