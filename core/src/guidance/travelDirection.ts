import type { Course, TravelDirection } from './course';
import { costOf, type Hypothesis, type Move } from './hypotheses';
import {
  areTwins,
  favouring,
  isElsewhere,
  isOldStory,
  withForwardTwinFirst,
  withSameLapFirst,
  withTwinsBehind,
} from './overlaps';

/** The way that guidance speaks for. It changes only once the walker has clearly changed theirs. */
export interface TravelState {
  direction: TravelDirection;
  /** The most headway seen that way. */
  headwayM: number;
  /** Ground covered since the leading guess began to disagree. */
  contraryM: number;
  /** Whether the walker has yet gone far enough either way for a change of way to be news. */
  isSettled: boolean;
  /** Whether the leading guess is sure enough to speak from. */
  isSure: boolean;
}

/** Headway that shows which way a walker is going. From the start of a line there is only one. */
const SURE_RUN_M = { anywhere: 20, loopStart: 8, lineStart: 0 };
const START_M = 40;
const SETTLED_RUN_M = 50;
/** The longest that a turn-back waits while a cut fits as well. One error can last a cyclist this far. */
const MAY_HAVE_CUT_M = 150;
const LEAD = { slight: 0.5, clear: 3, decisive: 5 };

/** Puts first the guess that is to lead: the cheapest, unless it is only a twin of the one that `led`. */
export function withLeaderFirst(
  course: Course,
  ranked: Hypothesis[],
  led: Hypothesis,
  heading: TravelState,
  move: Move,
): Hypothesis[] {
  const [best] = ranked;
  const forward = heading.isSettled ? null : withForwardTwinFirst(course, ranked, move);
  if (forward) return forward;
  if (best.direction === heading.direction) return withSameLapFirst(ranked, led, move);
  if (!heading.isSettled && heading.headwayM < SETTLED_RUN_M) return ranked;
  const isTurningBack = !isOldStory(best, heading.contraryM, move) && !isElsewhere(best, led, move);
  return isTurningBack
    ? ranked
    : favouring(
        ranked,
        ranked.find(({ direction: way }) => way === heading.direction),
        move,
      );
}

/** How much cheaper the leader is than the best guess that goes the other way. */
function leadOverOtherWay(guesses: Hypothesis[], move: Move): number {
  const [leader] = guesses;
  const rival = guesses.find((guess) => guess.direction !== leader.direction);
  return rival ? costOf(rival, move) - costOf(leader, move) : Infinity;
}

function hasChangedWay(
  course: Course,
  guesses: Hypothesis[],
  { direction: way, isSettled, contraryM }: TravelState,
  move: Move,
): boolean {
  const [leader] = guesses;
  if (leader.direction === way) return false;
  if (!isSettled) return true;
  if (leader.runM < SURE_RUN_M.anywhere || contraryM + move.freshM < 2 * move.noiseM) return false;
  // The walker may only have cut across to the next leg of a switchback.
  const mayHaveCut = guesses.some(
    (guess) =>
      guess.direction === way && isElsewhere(guess, leader, move) && !areTwins(course, guess, leader, move),
  );
  const needed = isOldStory(leader, contraryM, move) ? LEAD.decisive : mayHaveCut ? LEAD.clear : LEAD.slight;
  const patienceM = mayHaveCut ? MAY_HAVE_CUT_M : SETTLED_RUN_M;
  return contraryM >= patienceM || leadOverOtherWay(guesses, move) >= needed;
}

/** A walker who joins on a switchback may at first be taken for one going the other way on the next leg. */
function hasSettled(guesses: Hypothesis[], fromStart: boolean, headwayM: number, move: Move): boolean {
  if (headwayM < SETTLED_RUN_M) return false;
  return fromStart || headwayM >= 3 * SETTLED_RUN_M || leadOverOtherWay(guesses, move) >= LEAD.decisive;
}

/** The heading that the ranked guesses call for, and those of them that still stand. */
export function nextTravelState(
  course: Course,
  before: TravelState | null,
  ranked: Hypothesis[],
  move: Move,
): { heading: TravelState; guesses: Hypothesis[] } {
  const { simplifiedAlong: spineAlong, isLoop } = course;
  const [leader] = ranked;
  const changed = !before || hasChangedWay(course, ranked, before, move);
  const way = changed ? leader.direction : before.direction;
  const agrees = leader.direction === way;
  let guesses = ranked;
  // Once a turn-back is announced, taking it back costs as much as another.
  if (changed && before?.isSettled)
    guesses = ranked.filter((guess) => guess.direction === way || isElsewhere(guess, leader, move));
  else if (agrees && before?.isSettled) guesses = withTwinsBehind(course, ranked, move);

  const headwayM = Math.max(changed ? 0 : before.headwayM, agrees ? leader.runM : 0);
  const progressM = way === 1 ? leader.simplifiedM : spineAlong[spineAlong.length - 1] - leader.simplifiedM;
  const fromStart = progressM - leader.runM < START_M;
  const sureRunM = SURE_RUN_M[!fromStart ? 'anywhere' : isLoop ? 'loopStart' : 'lineStart'];
  const heading = {
    direction: way,
    headwayM,
    contraryM: agrees ? 0 : (before?.contraryM ?? 0) + move.freshM,
    isSettled: before?.isSettled || hasSettled(guesses, fromStart, headwayM, move),
    isSure: agrees && leader.slipM <= 2 * move.noiseM && headwayM >= sureRunM,
  };
  return { heading, guesses };
}
