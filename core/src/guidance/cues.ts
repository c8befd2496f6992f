import { progressInDirection, type Course, type CourseTurn, type TravelDirection } from './course';
import { FAR_CUE_M, NEAR_CUE_M, type Cue, type GuidanceEvent } from './events';
import type { RouteMatcher } from './routeMatcher';

/** A turn that is nearer than this when it becomes the next one gets no far cue. */
const FAR_CUE_FLOOR_M = 80;
/** A turn this close after another is announced with it. */
const CHAIN_M = 40;
const ARRIVAL_M = 20;
/** Nearer than this, "in 100 metres" would mislead, whatever kept it from being said in time. */
const FAR_CUE_STALE_M = 60;
/** Between sparse fixes a cue may come this much early, where the next fix would be too late for it. */
const MAX_EARLY_M = 30;
const NOISE_MARGIN_M = 12;
/** Backing this far out of a cue's range begins a new approach. */
const NEW_APPROACH_M = 60;
/** Headway needed before an end of the route counts as the finish. A loop also passes its end on the way out. */
const FINISH_AFTER_M = { line: 50, loop: 500 };

/** What has been said on the approach to a turn. */
interface Approach {
  way: TravelDirection;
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

export function turnsInDirection(course: Course, way: TravelDirection): CourseTurn[] {
  return way === 1 ? course.forwardTurns : course.reverseTurns;
}

/** The index of the first turn not yet reached. The last, `arrive`, is never left behind. */
export function nextTurnIndex(turns: readonly CourseTurn[], progressM: number): number {
  let low = 0;
  let high = turns.length - 1;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (turns[middle].progressM > progressM) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** A turn as cues and the screen name it. */
export function describeTurn(course: Course, way: TravelDirection, index: number): Omit<Cue, 'type' | 'inM'> {
  const turns = turnsInDirection(course, way);
  const { maneuver, progressM } = turns[index];
  const turn = { maneuver, atM: Math.max(0, Math.round(progressInDirection(course, way, progressM))) };
  const isChained = index + 1 < turns.length && turns[index + 1].progressM - progressM <= CHAIN_M;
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

/** Says what is due, if anything, now that the walker is where `follower` has them. */
export function cueAt(
  course: Course,
  memory: CueMemory,
  follower: RouteMatcher,
  events: GuidanceEvent[],
): CueMemory {
  const { intervalSec, hypotheses: guesses } = follower;
  const { direction: way, isSure, isSettled, headwayM } = follower.travel;
  if (guesses[0].direction !== way) return memory;
  const progressM = progressInDirection(course, way, follower.alongM);
  const turns = turnsInDirection(course, way);
  const index = nextTurnIndex(turns, progressM);
  const aheadM = turns[index].progressM - progressM;
  const stepM = guesses[0].paceMps * intervalSec;
  // Until the way has settled it can waver, which is no new approach.
  const kept = memory.approaches.filter((approach) =>
    approach.way === way ? stillApproaching(approach, turns, progressM) : !isSettled,
  );
  const known = kept.find((approach) => approach.way === way && approach.index === index);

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
  const mayFinish = headwayM >= Math.min(FINISH_AFTER_M[course.isLoop ? 'loop' : 'line'], course.lengthM / 3);
  const isFinish = index === turns.length - 1;
  const early = (lateM: number): number => Math.min(MAX_EARLY_M, Math.max(0, stepM - lateM));
  if (isSure && (mayFinish || !isFinish)) {
    const { maneuver, atM, then } = describeTurn(course, way, index);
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
    guesses[0].runM > sinceLastM &&
    sinceLastM < NEW_APPROACH_M + 2 * stepM &&
    progressM < (memory.progressM ?? 0);
  if (!arrived && mayFinish && (isAtEnd || hasLapped)) {
    events.push({ type: 'arrived' });
    arrived = true;
  }
  const approaches =
    known?.spentM === spentM
      ? kept
      : [...kept.filter((approach) => approach !== known), { way, index, spentM }];
  return { approaches, progressM, arrived };
}
