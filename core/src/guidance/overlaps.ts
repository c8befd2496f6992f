// Where a route uses one path twice, two guesses fit the same fixes: going out along an out-and-back looks just like
// coming back along it in reverse, and one lap looks like the next. Such twins must not trade the lead by chance.
import { metresBetween } from '../geo/sphere';
import { pointAt } from '../geo/trace';
import type { Course } from './course';
import { costOf, type Hypothesis, type Move } from './hypotheses';

/** A guess with this much headway is no turn-back: it has told another story all along. */
const OLD_STORY_M = 100;
const ELSEWHERE_M = 60;
const MIN_LAP_M = 300;
/** Two recordings of one path can lie this far apart. The legs of a switchback lie further. */
const SAME_PATH_M = 12;
const TWIN_RUN_M = 20;
const TWIN_HANDICAP = 1;
const LOYALTY = 3;

/** `contraryM` is the ground covered since the guess began to lead against the heading. */
export function isOldStory({ runM }: Hypothesis, contraryM: number, { chordM }: Move): boolean {
  return runM > OLD_STORY_M + contraryM + 2 * chordM;
}

export function isElsewhere(a: Hypothesis, b: Hypothesis, { chordM, sec }: Move): boolean {
  return Math.abs(a.simplifiedM - b.simplifiedM) > ELSEWHERE_M + Math.max(chordM, b.paceMps * sec);
}

export function carriesOn(guess: Hypothesis, earlier: Hypothesis, move: Move): boolean {
  return guess.direction === earlier.direction && !isElsewhere(guess, earlier, move);
}

function isAnotherLap(a: Hypothesis, b: Hypothesis): boolean {
  return a.direction === b.direction && Math.abs(a.simplifiedM - b.simplifiedM) > MIN_LAP_M;
}

export function areTwins(
  { simplifiedTrace: spine, simplifiedAlong: spineAlong }: Course,
  a: Hypothesis,
  b: Hypothesis,
  move: Move,
): boolean {
  if (a.direction === b.direction ? !isAnotherLap(a, b) : !isElsewhere(a, b, move)) return false;
  return (
    metresBetween(pointAt(spine, spineAlong, a.simplifiedM), pointAt(spine, spineAlong, b.simplifiedM)) <
    SAME_PATH_M
  );
}

/** Puts `heir` first unless it is clearly beaten, or the fixes have left it for another path. */
export function favouring(ranked: Hypothesis[], heir: Hypothesis | undefined, move: Move): Hypothesis[] {
  const [best] = ranked;
  const hasForked = !heir || heir.awayM - best.awayM > SAME_PATH_M + move.noiseM;
  if (hasForked || costOf(heir, move) > costOf(best, move) + LOYALTY) return ranked;
  return [heir, ...ranked.filter((guess) => guess !== heir)];
}

export function withSameLapFirst(ranked: Hypothesis[], led: Hypothesis, move: Move): Hypothesis[] {
  const [best] = ranked;
  const isLongGap = led.paceMps * move.sec > MIN_LAP_M / 3;
  if (isLongGap || !isAnotherLap(best, led)) return ranked;
  const heir = ranked.find((guess) => carriesOn(guess, led, move));
  return heir && heir.slipM < 2 * move.noiseM ? favouring(ranked, heir, move) : ranked;
}

/** A walker who has just set off is going the drawn way, if that fits too. Null where there is nothing to change. */
export function withForwardTwinFirst(course: Course, ranked: Hypothesis[], move: Move): Hypothesis[] | null {
  const [best] = ranked;
  if (best.direction === 1 || best.runM < TWIN_RUN_M) return null;
  const twin = ranked.find(
    (guess) => guess.direction === 1 && guess.runM > best.runM / 2 && areTwins(course, guess, best, move),
  );
  if (!twin) return null;
  const promoted = { ...twin, oddness: best.transitionCost - TWIN_HANDICAP, misfit: best.emissionCost };
  return [promoted, ...ranked.filter((guess) => guess !== twin)];
}

/** Takes from the leader's twins whatever edge they have gained on the shared path. */
export function withTwinsBehind(course: Course, guesses: Hypothesis[], move: Move): Hypothesis[] {
  const [leader] = guesses;
  const oddness = leader.transitionCost + TWIN_HANDICAP;
  return guesses.map((guess) => {
    const hasEdge = guess.transitionCost < oddness || guess.emissionCost < leader.emissionCost;
    if (!hasEdge || guess.runM < OLD_STORY_M / 2 || !areTwins(course, guess, leader, move)) return guess;
    return {
      ...guess,
      transitionCost: Math.max(oddness, guess.transitionCost),
      emissionCost: Math.max(leader.emissionCost, guess.emissionCost),
    };
  });
}
