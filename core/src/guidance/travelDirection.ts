// The leading hypothesis can change at any fix, but a walker must not be told that they turned back, and then that
// they did not. So the direction that guidance speaks for follows the leader with hysteresis.
import { simplifiedLengthM, type Course, type TravelDirection } from './course';
import { costOf, noiseReachM, type Hypothesis, type Move } from './hypotheses';
import {
  hasLongRun,
  isElsewhere,
  overlap,
  withFirst,
  withForwardFirst,
  withOverlapsBehind,
  withSameLapFirst,
} from './overlaps';

export interface TravelState {
  direction: TravelDirection;
  /** The most headway seen in that direction. */
  headwayM: number;
  /** Ground covered since the leader began to disagree. */
  contraryM: number;
  /** Whether the walker has gone far enough for a change of direction to be a turn-back. */
  isSettled: boolean;
  /** Whether the leader is sure enough to give cues from. */
  isSure: boolean;
}

/** Headway that shows a walker's direction through noise. From the start of a line there is only one. */
const SURE_RUN_M = { anywhere: 20, loopStart: 8, lineStart: 0 };
/** A run that began this near the start began at the start. */
const START_M = 40;
/** Headway that settles the direction. Joined on a switchback, it can take a whole leg. */
const SETTLED_RUN_M = { usual: 50, inDoubt: 150 };
/** The longest that a turn-back waits for a clear lead. One error can last a cyclist as far as `mayHaveCut`. */
const MAX_WAIT_M = { usual: 50, mayHaveCut: 150 };
/** Leads over the other direction: odds of about 2, 20 and 150 to one. */
const LEAD_COST = { slight: 0.5, clear: 3, decisive: 5 };

/** Puts first the hypothesis that is to lead: the cheapest, unless it only overlaps the `previous` leader. */
export function withLeaderFirst(
  course: Course,
  ranked: Hypothesis[],
  previous: Hypothesis,
  travel: TravelState,
  move: Move,
): Hypothesis[] {
  const [best] = ranked;
  const forward = travel.isSettled ? null : withForwardFirst(course, ranked, move);
  if (forward) return forward;
  if (best.direction === travel.direction) return withSameLapFirst(ranked, previous, move);
  if (!travel.isSettled && travel.headwayM < SETTLED_RUN_M.usual) return ranked;
  if (!hasLongRun(best, travel.contraryM, move) && !isElsewhere(best, previous, move)) return ranked;
  const onward = ranked.find(({ direction }) => direction === travel.direction);
  return withFirst(ranked, onward, move);
}

/** How much cheaper the leader is than the best hypothesis in the other direction. */
function leadOverOpposite(ranked: Hypothesis[], move: Move): number {
  const rival = ranked.find(({ direction }) => direction !== ranked[0].direction);
  return rival ? costOf(rival, move) - costOf(ranked[0], move) : Infinity;
}

function hasReversed(course: Course, ranked: Hypothesis[], travel: TravelState, move: Move): boolean {
  const { direction, contraryM } = travel;
  const [leader] = ranked;
  if (leader.direction === direction) return false;
  if (!travel.isSettled) return true;
  if (leader.runM < SURE_RUN_M.anywhere || contraryM + move.groundM < noiseReachM(move)) return false;
  // The walker may only have cut across to the next leg of a switchback.
  const mayHaveCut = ranked.some(
    (rival) =>
      rival.direction === direction &&
      isElsewhere(rival, leader, move) &&
      !overlap(course, rival, leader, move),
  );
  const lead = hasLongRun(leader, contraryM, move) ? 'decisive' : mayHaveCut ? 'clear' : 'slight';
  return (
    contraryM >= MAX_WAIT_M[mayHaveCut ? 'mayHaveCut' : 'usual'] ||
    leadOverOpposite(ranked, move) >= LEAD_COST[lead]
  );
}

/** A walker who joins on a switchback may at first be taken for one going the other way on the next leg. */
function hasSettled(ranked: Hypothesis[], fromStart: boolean, headwayM: number, move: Move): boolean {
  if (headwayM < SETTLED_RUN_M.usual) return false;
  return (
    fromStart || headwayM >= SETTLED_RUN_M.inDoubt || leadOverOpposite(ranked, move) >= LEAD_COST.decisive
  );
}

/** The state that the ranked hypotheses call for, and those of them that still stand. */
export function nextTravelState(
  course: Course,
  before: TravelState | null,
  ranked: Hypothesis[],
  move: Move,
): { travel: TravelState; hypotheses: Hypothesis[] } {
  const [leader] = ranked;
  const changed = !before || hasReversed(course, ranked, before, move);
  const direction = changed ? leader.direction : before.direction;
  const agrees = leader.direction === direction;
  let hypotheses = ranked;
  // Once a turn-back is announced, taking it back costs as much as another.
  if (changed && before?.isSettled)
    hypotheses = ranked.filter((each) => each.direction === direction || isElsewhere(each, leader, move));
  else if (agrees && before?.isSettled) hypotheses = withOverlapsBehind(course, ranked, move);

  const headwayM = Math.max(changed ? 0 : before.headwayM, agrees ? leader.runM : 0);
  const progressM = direction === 1 ? leader.simplifiedM : simplifiedLengthM(course) - leader.simplifiedM;
  const fromStart = progressM - leader.runM < START_M;
  const sureRunM = SURE_RUN_M[!fromStart ? 'anywhere' : course.isLoop ? 'loopStart' : 'lineStart'];
  const travel = {
    direction,
    headwayM,
    contraryM: agrees ? 0 : (before?.contraryM ?? 0) + move.groundM,
    isSettled: before?.isSettled || hasSettled(hypotheses, fromStart, headwayM, move),
    isSure: agrees && leader.slipM <= noiseReachM(move) && headwayM >= sureRunM,
  };
  return { travel, hypotheses };
}
