import { lengthOf } from '../activity/jumps';
import type { UsableFix } from '../activity/track';
import type { Position } from '../geo/sphere';
import type { Probe } from './boxTree';
import { seenGoing, type Course, type Way } from './course';
import { costOf, firstGuesses, nextGuesses, rank, type Guess, type Move } from './guesses';
import { distanceAlong, footOnTrace, type Pass } from './locate';

/** Where the walker is on the route, from the first time that they reach it. */
export interface Follower {
  /** The leading guess first. */
  guesses: Guess[];
  alongM: number;
  /** The way that guidance speaks for. It changes only once the walker has clearly changed theirs. */
  way: Way;
  /** Where the walker joined the route, or took to going that way. */
  joinedAtM: number;
  /** The most headway seen that way. */
  headwayM: number;
  /** Whether the leading guess is sure enough to speak from. */
  isSure: boolean;
  /** The last fix followed, and the usual time between fixes. */
  last: Position & { timeMs: number };
  intervalSec: number;
  /** A point dragged behind the fixes on a leash, which drift alone hardly moves. */
  trailing: Position;
  /** Whether fixes have been left out since `last`. */
  isBroken: boolean;
}

const MIN_NOISE_M = 5;
const NOISE_PER_ACCURACY = 0.5;
const LEASH_NOISES = 2;
/** Headway that shows which way a walker is going. */
const SURE_RUN_M = 20;
const SURE_RUN_FROM_START_M = 8;
const START_M = 40;
/** Headway after which a change of way is news to the walker, and after which it is beyond doubt. */
const SETTLED_RUN_M = 50;
const CLEAR_LEAD = 0.5;
const MAX_LOYALTY = 4;
const ELSEWHERE_M = 60;

function metresTo(probe: Probe, { lat, lng }: Position): number {
  return lengthOf((probe.lng - lng) * probe.mPerLng, (probe.lat - lat) * probe.mPerLat);
}

/** Where two stretches of route overlap, a rival from the other one must be clearly better to take the lead. */
function withLeaderFirst(ranked: Guess[], led: Guess, move: Move): Guess[] {
  const [best] = ranked;
  if (best.isHeir || Math.abs(best.spineM - led.spineM) < ELSEWHERE_M) return ranked;
  const heir = ranked.find((guess) => guess.isHeir);
  const loyalty = Math.min(MAX_LOYALTY, led.runM / 15);
  if (!heir || costOf(heir, move) > costOf(best, move) + loyalty) return ranked;
  return [heir, ...ranked.filter((guess) => guess !== heir)];
}

function hasChangedWay(guesses: Guess[], way: Way, move: Move): boolean {
  const [leader] = guesses;
  if (leader.way === way || leader.runM < SURE_RUN_M) return false;
  const rival = guesses.find((guess) => guess.way === way);
  return !rival || leader.runM >= SETTLED_RUN_M || costOf(rival, move) - costOf(leader, move) >= CLEAR_LEAD;
}

function isSureOf(course: Course, leader: Guess, alongM: number, headwayM: number, noiseM: number): boolean {
  if (leader.slipM > 2 * noiseM) return false;
  const setOffFromStart = seenGoing(course, leader.way, alongM) - leader.runM < START_M;
  return headwayM >= (!setOffFromStart ? SURE_RUN_M : course.isLoop ? SURE_RUN_FROM_START_M : 0);
}

/** Follows a fix that lies on the route. `turned` says that the walker has just been found to go the other way. */
export function follow(
  course: Course,
  before: Follower | null,
  fix: UsableFix,
  probe: Probe,
  passes: Pass[],
  usualPaceMps: number,
): { follower: Follower; turned: boolean } {
  const { lat, lng, timeMs } = fix;
  const noiseM = Math.max(MIN_NOISE_M, NOISE_PER_ACCURACY * fix.accuracyM);
  const trailed = before?.trailing ?? fix;
  const behindM = metresTo(probe, trailed);
  const move: Move = {
    sec: before ? (timeMs - before.last.timeMs) / 1000 : 0,
    chordM: before ? metresTo(probe, before.last) : 0,
    freshM: Math.max(0, behindM - LEASH_NOISES * noiseM),
    noiseM,
    isBroken: before?.isBroken ?? false,
  };
  const guesses = before
    ? withLeaderFirst(rank(nextGuesses(course, before.guesses, passes, move), move), before.guesses[0], move)
    : rank(firstGuesses(course, passes, usualPaceMps, noiseM), move);
  const [leader] = guesses;
  const alongM = distanceAlong(course.along, footOnTrace(course, leader.segment, probe));

  const wasSettled = before !== null && before.headwayM >= SETTLED_RUN_M;
  const changed =
    !before || (wasSettled ? hasChangedWay(guesses, before.way, move) : leader.way !== before.way);
  const way = changed ? leader.way : before.way;
  const headwayM = Math.max(changed ? 0 : before.headwayM, leader.way === way ? leader.runM : 0);
  const dragged = move.freshM > 0 ? move.freshM / behindM : 0;
  return {
    turned: changed && wasSettled,
    follower: {
      guesses,
      alongM,
      way,
      joinedAtM: changed
        ? Math.max(0, Math.min(course.lengthM, alongM - way * leader.runM))
        : before.joinedAtM,
      headwayM,
      isSure: leader.way === way && isSureOf(course, leader, alongM, headwayM, noiseM),
      last: { lat, lng, timeMs },
      intervalSec: Math.min(move.sec, before?.intervalSec ? 2 * before.intervalSec : Infinity),
      trailing: {
        lat: trailed.lat + (lat - trailed.lat) * dragged,
        lng: trailed.lng + (lng - trailed.lng) * dragged,
      },
      isBroken: false,
    },
  };
}
