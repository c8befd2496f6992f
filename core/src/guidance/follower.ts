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
  /** Ground covered since the leading guess began to disagree with `way`. */
  contraryM: number;
  /** Whether the walker has yet gone far enough either way for a change of way to be news. */
  isSettled: boolean;
  /** Whether the leading guess is sure enough to speak from. */
  isSure: boolean;
  /** Where the guesses were made, when the last fix was followed, and the usual time between fixes. */
  last: Position & { timeMs: number };
  intervalSec: number;
  /** A point dragged behind the fixes on a leash, which drift alone hardly moves. */
  trailing: Position;
  /** Whether fixes have been left out since `last`. */
  isBroken: boolean;
}

/** A fix on the route, with the places where the route passes it. */
export interface Sighting {
  fix: UsableFix;
  probe: Probe;
  passes: Pass[];
  usualPaceMps: number;
  isAtRest: boolean;
  /** How rough the receiver has been. It can be worse than its accuracy admits. */
  roughM: number;
}

const MIN_NOISE_M = 5;
const NOISE_PER_ACCURACY = 0.5;
const NOISE_PER_ROUGH_M = 1.5;
const LEASH_NOISES = 1.5;
const REST_NOISES = 5;
/** Headway that shows which way a walker is going. */
const SURE_RUN_M = 20;
const SURE_RUN_FROM_START_M = 8;
const START_M = 40;
/** Headway after which a change of way is news to the walker. */
const SETTLED_RUN_M = 50;
const LEAD = { slight: 0.5, clear: 2, decisive: 5 };
const MAX_LOYALTY = 3;
const LOYAL_NOISES = 4;
const ELSEWHERE_M = 60;

function metresTo(probe: Probe, { lat, lng }: Position): number {
  return lengthOf((probe.lng - lng) * probe.mPerLng, (probe.lat - lat) * probe.mPerLat);
}

const isElsewhere = (a: Guess, b: Guess): boolean => Math.abs(a.spineM - b.spineM) > ELSEWHERE_M;

/** Going out along an out-and-back looks just like coming back along it in reverse. The guess that led keeps the tie. */
function withLeaderFirst(ranked: Guess[], led: Guess, move: Move): Guess[] {
  const [best] = ranked;
  if (best.isHeir || best.way === led.way || !isElsewhere(best, led)) return ranked;
  const heir = ranked.find((guess) => guess.isHeir && guess.way === led.way);
  if (!heir || heir.awayM > LOYAL_NOISES * move.noiseM) return ranked;
  const loyalty = Math.min(MAX_LOYALTY, led.runM / 15);
  if (costOf(heir, move) > costOf(best, move) + loyalty) return ranked;
  return [heir, ...ranked.filter((guess) => guess !== heir)];
}

/** How much cheaper the leader is than the best guess that goes the other way. */
function leadOverOtherWay(guesses: Guess[], move: Move): number {
  const [leader] = guesses;
  const rival = guesses.find((guess) => guess.way !== leader.way);
  return rival ? costOf(rival, move) - costOf(leader, move) : Infinity;
}

function hasChangedWay(guesses: Guess[], { way, isSettled, contraryM }: Follower, move: Move): boolean {
  const [leader] = guesses;
  if (leader.way === way) return false;
  if (!isSettled) return true;
  if (leader.runM < SURE_RUN_M) return false;
  const isOldStory = leader.runM > 2 * SETTLED_RUN_M;
  // Where the leader fits poorly, the walker may only have cut across to the next leg of a switchback.
  const needed = isOldStory ? LEAD.decisive : leader.awayM > move.noiseM ? LEAD.clear : LEAD.slight;
  return contraryM >= SETTLED_RUN_M || leadOverOtherWay(guesses, move) >= needed;
}

/** A walker who joins on a switchback may at first be taken for one going the other way on the next leg. */
function hasSettled(guesses: Guess[], fromStart: boolean, headwayM: number, move: Move): boolean {
  if (headwayM < SETTLED_RUN_M) return false;
  return fromStart || headwayM >= 3 * SETTLED_RUN_M || leadOverOtherWay(guesses, move) >= LEAD.decisive;
}

function isSureOf(
  course: Course,
  leader: Guess,
  fromStart: boolean,
  headwayM: number,
  noiseM: number,
): boolean {
  if (leader.slipM > 2 * noiseM) return false;
  return headwayM >= (!fromStart ? SURE_RUN_M : course.isLoop ? SURE_RUN_FROM_START_M : 0);
}

function moveSince(before: Follower | null, { fix, probe, roughM }: Sighting): Move {
  const noiseM = Math.max(MIN_NOISE_M, NOISE_PER_ACCURACY * fix.accuracyM, NOISE_PER_ROUGH_M * roughM);
  if (!before) return { sec: 0, chordM: 0, freshM: 0, noiseM, isBroken: false };
  return {
    sec: (fix.timeMs - before.last.timeMs) / 1000,
    chordM: metresTo(probe, before.last),
    freshM: Math.max(0, metresTo(probe, before.trailing) - LEASH_NOISES * noiseM),
    noiseM,
    isBroken: before.isBroken,
  };
}

function dragged(trailing: Position, to: Position, { freshM, noiseM }: Move): Position {
  const share = freshM / (freshM + LEASH_NOISES * noiseM);
  return {
    lat: trailing.lat + (to.lat - trailing.lat) * share,
    lng: trailing.lng + (to.lng - trailing.lng) * share,
  };
}

export function follow(course: Course, before: Follower | null, sighting: Sighting): Follower {
  const { fix, probe, passes } = sighting;
  const { lat, lng, timeMs } = fix;
  const move = moveSince(before, sighting);
  let guesses = before
    ? withLeaderFirst(rank(nextGuesses(course, before.guesses, passes, move), move), before.guesses[0], move)
    : rank(firstGuesses(course, passes, sighting.usualPaceMps, move.noiseM), move);
  const alongOf = ({ segment }: Guess): number =>
    distanceAlong(course.along, footOnTrace(course, segment, probe));

  // An hour of drift would in the end fit some other story, so a rest teaches the guesses nothing.
  if (before && sighting.isAtRest && !move.isBroken && move.chordM < REST_NOISES * move.noiseM) {
    const steady = guesses.find(({ way }) => way === before.way);
    const isSteady = steady && (steady.isHeir || before.guesses[0].way !== before.way);
    return {
      ...before,
      alongM: isSteady ? alongOf(steady) : before.alongM,
      last: { ...before.last, timeMs },
    };
  }

  const [leader] = guesses;
  const alongM = alongOf(leader);

  const changed = !before || hasChangedWay(guesses, before, move);
  if (changed && before?.isSettled) {
    guesses = guesses.filter((guess) => guess.way === leader.way || isElsewhere(guess, leader));
  }
  const way = changed ? leader.way : before.way;
  const headwayM = Math.max(changed ? 0 : before.headwayM, leader.way === way ? leader.runM : 0);
  const fromStart = seenGoing(course, leader.way, alongM) - leader.runM < START_M;
  return {
    guesses,
    alongM,
    way,
    joinedAtM: changed ? Math.max(0, Math.min(course.lengthM, alongM - way * leader.runM)) : before.joinedAtM,
    headwayM,
    contraryM: leader.way === way ? 0 : (before?.contraryM ?? 0) + move.freshM,
    isSettled: before?.isSettled || hasSettled(guesses, fromStart, headwayM, move),
    isSure: leader.way === way && isSureOf(course, leader, fromStart, headwayM, move.noiseM),
    last: { lat, lng, timeMs },
    intervalSec: Math.min(move.sec, before?.intervalSec ? 2 * before.intervalSec : Infinity),
    trailing: dragged(before?.trailing ?? fix, fix, move),
    isBroken: false,
  };
}
