import type { Course, Way } from './course';
import { costOf, type Guess, type Move } from './guesses';

/** The way that guidance speaks for. It changes only once the walker has clearly changed theirs. */
export interface Heading {
  way: Way;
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
/** A guess with this much headway is no turn-back: it has told another story all along. */
const OLD_STORY_M = 100;
const LEAD = { slight: 0.5, mirror: 1, clear: 2, loyal: 3, decisive: 5 };

const ELSEWHERE_M = 60;
const MIN_LAP_M = 300;

function isOldStory({ runM }: Guess, { contraryM }: Heading, { chordM }: Move): boolean {
  return runM > OLD_STORY_M + contraryM + 2 * chordM;
}

function isElsewhere(a: Guess, b: Guess, { chordM, sec }: Move): boolean {
  return Math.abs(a.spineM - b.spineM) > ELSEWHERE_M + Math.max(chordM, b.paceMps * sec);
}

/** Two guesses on stretches of route that share one path. */
function overlap(a: Guess, b: Guess, move: Move): boolean {
  return Math.abs(a.awayM - b.awayM) < move.noiseM / 2 && isElsewhere(a, b, move);
}

/** Whatever drift did while the walker stood at the start, they set off forward if that fits just as well. */
function withForwardTwinFirst(ranked: Guess[], move: Move): Guess[] {
  const [best] = ranked;
  if (best.way === 1 || best.runM < SURE_RUN_M.anywhere) return ranked;
  const twin = ranked.find(
    (guess) => guess.way === 1 && guess.runM > best.runM / 2 && overlap(guess, best, move),
  );
  if (!twin) return ranked;
  const promoted = { ...twin, oddness: best.oddness - LEAD.mirror, misfit: best.misfit };
  return [promoted, ...ranked.filter((guess) => guess !== twin)];
}

export function carriesOn(guess: Guess, earlier: Guess, move: Move): boolean {
  return guess.way === earlier.way && !isElsewhere(guess, earlier, move);
}

function favouring(ranked: Guess[], heir: Guess | undefined, move: Move): Guess[] {
  if (!heir || costOf(heir, move) > costOf(ranked[0], move) + LEAD.loyal) return ranked;
  return [heir, ...ranked.filter((guess) => guess !== heir)];
}

const isAnotherLap = (a: Guess, b: Guess): boolean =>
  a.way === b.way && Math.abs(a.spineM - b.spineM) > MIN_LAP_M;

function withSameLapFirst(ranked: Guess[], led: Guess, move: Move): Guess[] {
  if (!isAnotherLap(ranked[0], led) || led.paceMps * move.sec > MIN_LAP_M / 3) return ranked;
  const heir = ranked.find((guess) => carriesOn(guess, led, move));
  return heir && heir.awayM < ranked[0].awayM + 2 * move.noiseM && heir.slipM < 2 * move.noiseM
    ? favouring(ranked, heir, move)
    : ranked;
}

/** Going out along an out-and-back looks just like coming back along it in reverse. The heading keeps the tie. */
export function withLeaderFirst(ranked: Guess[], led: Guess, heading: Heading, move: Move): Guess[] {
  const [best] = ranked;
  if (best.way === heading.way) return withSameLapFirst(ranked, led, move);
  const promoted = heading.isSettled ? ranked : withForwardTwinFirst(ranked, move);
  if (promoted !== ranked || (!heading.isSettled && heading.headwayM < SETTLED_RUN_M)) return promoted;
  const isTurningBack = !isOldStory(best, heading, move) && !isElsewhere(best, led, move);
  return isTurningBack
    ? ranked
    : favouring(
        ranked,
        ranked.find(({ way }) => way === heading.way),
        move,
      );
}

/** Over kilometres of shared path, chance alone would hand a mirror image or another lap the lead. */
function withMirrorsBehind(guesses: Guess[], move: Move): Guess[] {
  const [leader] = guesses;
  const oddness = leader.oddness + LEAD.mirror;
  return guesses.map((guess) =>
    guess.oddness < oddness &&
    (guess.way !== leader.way || isAnotherLap(guess, leader)) &&
    guess.runM > OLD_STORY_M &&
    overlap(guess, leader, move)
      ? { ...guess, oddness }
      : guess,
  );
}

/** How much cheaper the leader is than the best guess that goes the other way. */
function leadOverOtherWay(guesses: Guess[], move: Move): number {
  const [leader] = guesses;
  const rival = guesses.find((guess) => guess.way !== leader.way);
  return rival ? costOf(rival, move) - costOf(leader, move) : Infinity;
}

function hasChangedWay(guesses: Guess[], heading: Heading, move: Move): boolean {
  const { way, isSettled, contraryM } = heading;
  const [leader] = guesses;
  if (leader.way === way) return false;
  if (!isSettled) return true;
  if (leader.runM < SURE_RUN_M.anywhere || contraryM + move.freshM < 2 * move.noiseM) return false;
  // The walker may only have cut across to the next leg of a switchback.
  const mayHaveCut = guesses.some(
    (guess) => guess.way === way && guess.awayM < leader.awayM - move.noiseM / 2,
  );
  const needed = isOldStory(leader, heading, move) ? LEAD.decisive : mayHaveCut ? LEAD.clear : LEAD.slight;
  return contraryM >= SETTLED_RUN_M || leadOverOtherWay(guesses, move) >= needed;
}

/** A walker who joins on a switchback may at first be taken for one going the other way on the next leg. */
function hasSettled(guesses: Guess[], fromStart: boolean, headwayM: number, move: Move): boolean {
  if (headwayM < SETTLED_RUN_M) return false;
  return fromStart || headwayM >= 3 * SETTLED_RUN_M || leadOverOtherWay(guesses, move) >= LEAD.decisive;
}

/** The heading that the ranked guesses call for, and those of them that still stand. */
export function nextHeading(
  { spineAlong, isLoop }: Course,
  before: Heading | null,
  ranked: Guess[],
  move: Move,
): { heading: Heading; guesses: Guess[] } {
  const [leader] = ranked;
  const changed = !before || hasChangedWay(ranked, before, move);
  const way = changed ? leader.way : before.way;
  const agrees = leader.way === way;
  let guesses = ranked;
  // Once a turn-back is announced, taking it back costs as much as another.
  if (changed && before?.isSettled)
    guesses = ranked.filter((guess) => guess.way === way || isElsewhere(guess, leader, move));
  else if (agrees && before?.isSettled) guesses = withMirrorsBehind(ranked, move);

  const headwayM = Math.max(changed ? 0 : before.headwayM, agrees ? leader.runM : 0);
  const progressM = way === 1 ? leader.spineM : spineAlong[spineAlong.length - 1] - leader.spineM;
  const fromStart = progressM - leader.runM < START_M;
  const sureRunM = SURE_RUN_M[!fromStart ? 'anywhere' : isLoop ? 'loopStart' : 'lineStart'];
  const heading = {
    way,
    headwayM,
    contraryM: agrees ? 0 : (before?.contraryM ?? 0) + move.freshM,
    isSettled: before?.isSettled || hasSettled(guesses, fromStart, headwayM, move),
    isSure: agrees && leader.slipM <= 2 * move.noiseM && headwayM >= sureRunM,
  };
  return { heading, guesses };
}
