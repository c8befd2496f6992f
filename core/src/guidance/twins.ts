// Where a route uses one path twice, two guesses fit the same fixes: going out along an out-and-back looks just like
// coming back along it in reverse, and one lap looks like the next. Such twins must not trade the lead by chance.
import { metresBetween } from '../geo/sphere';
import { pointAt } from '../geo/trace';
import type { Course } from './course';
import { costOf, type Guess, type Move } from './guesses';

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
export function isOldStory({ runM }: Guess, contraryM: number, { chordM }: Move): boolean {
  return runM > OLD_STORY_M + contraryM + 2 * chordM;
}

export function isElsewhere(a: Guess, b: Guess, { chordM, sec }: Move): boolean {
  return Math.abs(a.spineM - b.spineM) > ELSEWHERE_M + Math.max(chordM, b.paceMps * sec);
}

export function carriesOn(guess: Guess, earlier: Guess, move: Move): boolean {
  return guess.way === earlier.way && !isElsewhere(guess, earlier, move);
}

function isAnotherLap(a: Guess, b: Guess): boolean {
  return a.way === b.way && Math.abs(a.spineM - b.spineM) > MIN_LAP_M;
}

export function areTwins({ spine, spineAlong }: Course, a: Guess, b: Guess, move: Move): boolean {
  if (a.way === b.way ? !isAnotherLap(a, b) : !isElsewhere(a, b, move)) return false;
  return (
    metresBetween(pointAt(spine, spineAlong, a.spineM), pointAt(spine, spineAlong, b.spineM)) < SAME_PATH_M
  );
}

/** Puts `heir` first unless it is clearly beaten, or the fixes have left it for another path. */
export function favouring(ranked: Guess[], heir: Guess | undefined, move: Move): Guess[] {
  const [best] = ranked;
  const hasForked = !heir || heir.awayM - best.awayM > SAME_PATH_M + move.noiseM;
  if (hasForked || costOf(heir, move) > costOf(best, move) + LOYALTY) return ranked;
  return [heir, ...ranked.filter((guess) => guess !== heir)];
}

export function withSameLapFirst(ranked: Guess[], led: Guess, move: Move): Guess[] {
  const [best] = ranked;
  const isLongGap = led.paceMps * move.sec > MIN_LAP_M / 3;
  if (isLongGap || !isAnotherLap(best, led)) return ranked;
  const heir = ranked.find((guess) => carriesOn(guess, led, move));
  return heir && heir.slipM < 2 * move.noiseM ? favouring(ranked, heir, move) : ranked;
}

/** A walker who has just set off is going the drawn way, if that fits too. Null where there is nothing to change. */
export function withForwardTwinFirst(course: Course, ranked: Guess[], move: Move): Guess[] | null {
  const [best] = ranked;
  if (best.way === 1 || best.runM < TWIN_RUN_M) return null;
  const twin = ranked.find(
    (guess) => guess.way === 1 && guess.runM > best.runM / 2 && areTwins(course, guess, best, move),
  );
  if (!twin) return null;
  const promoted = { ...twin, oddness: best.oddness - TWIN_HANDICAP, misfit: best.misfit };
  return [promoted, ...ranked.filter((guess) => guess !== twin)];
}

/** Takes from the leader's twins whatever edge they have gained on the shared path. */
export function withTwinsBehind(course: Course, guesses: Guess[], move: Move): Guess[] {
  const [leader] = guesses;
  const oddness = leader.oddness + TWIN_HANDICAP;
  return guesses.map((guess) => {
    const hasEdge = guess.oddness < oddness || guess.misfit < leader.misfit;
    if (!hasEdge || guess.runM < OLD_STORY_M / 2 || !areTwins(course, guess, leader, move)) return guess;
    return {
      ...guess,
      oddness: Math.max(oddness, guess.oddness),
      misfit: Math.max(leader.misfit, guess.misfit),
    };
  });
}
