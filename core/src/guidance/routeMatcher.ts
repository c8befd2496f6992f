import { lengthOf } from '../activity/jumps';
import type { UsableFix } from '../activity/track';
import type { Position } from '../geo/sphere';
import type { Probe } from './boxTree';
import type { Course } from './course';
import { initialHypotheses, nextHypotheses, rank, type Hypothesis, type Move } from './hypotheses';
import { nextTravelState, withLeaderFirst, type TravelState } from './travelDirection';
import { distanceAlong, footOnTrace, type Candidate } from './locate';
import { carriesOn } from './overlaps';

/** Where the walker is on the route, from the first time that they reach it. */
export interface RouteMatcher {
  /** The leading guess first. */
  hypotheses: Hypothesis[];
  alongM: number;
  travel: TravelState;
  /** Where the guesses were made, and when the last fix was followed. */
  last: Position & { timeMs: number };
  /** The usual time between fixes, which one gap does not change much. */
  intervalSec: number;
  /** A point dragged behind the fixes on a leash, which drift alone hardly moves. */
  trailing: Position;
  /** Whether fixes have been left out since `last`. */
  isBroken: boolean;
}

/** A fix on the route, the places where the route passes it, and what the odometer knows. */
interface Sighting {
  fix: UsableFix;
  probe: Probe;
  passes: Candidate[];
  usualPaceMps: number;
  isAtRest: boolean;
  /** A receiver can be rougher than its accuracy admits. */
  roughM: number;
}

const MIN_NOISE_M = 5;
const NOISE_PER_ACCURACY = 0.5;
/** Roughness is measured on means of several fixes, where they come fast enough. */
const NOISE_PER_ROUGH_M = { averaged: 1.7, single: 1.2 };
const AVERAGED_SEC = 2;
const LEASH_NOISES = 1.5;
const REST_NOISES = 7;
/** Between fixes this close in time, a hop this short along the route is spread over a few of them. */
const HOP = { sec: 5, m: 45, slackM: 6 };

function metresTo(probe: Probe, { lat, lng }: Position): number {
  return lengthOf((probe.lng - lng) * probe.mPerLng, (probe.lat - lat) * probe.mPerLat);
}

function moveSince(before: RouteMatcher | null, { fix, probe, roughM }: Sighting): Move {
  const perRoughM = NOISE_PER_ROUGH_M[before && before.intervalSec <= AVERAGED_SEC ? 'averaged' : 'single'];
  const noiseM = Math.max(MIN_NOISE_M, NOISE_PER_ACCURACY * fix.accuracyM, perRoughM * roughM);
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

/** Noise on the inside of a corner would otherwise hop over a turn before its cue. */
function eased(fromM: number, toM: number, { paceMps }: Hypothesis, { sec, chordM, isBroken }: Move): number {
  if (isBroken || sec > HOP.sec || Math.abs(toM - fromM) > HOP.m) return toM;
  const reachM = Math.max(chordM, paceMps * sec) + HOP.slackM;
  return Math.max(fromM - reachM, Math.min(fromM + reachM, toM));
}

export function matchFix(course: Course, before: RouteMatcher | null, sighting: Sighting): RouteMatcher {
  const { fix, probe, passes } = sighting;
  const { lat, lng, timeMs } = fix;
  const move = moveSince(before, sighting);
  const alongOf = ({ segment }: Hypothesis): number =>
    distanceAlong(course.along, footOnTrace(course, segment, probe));
  const ranked = before
    ? withLeaderFirst(
        course,
        rank(nextHypotheses(course, before.hypotheses, passes, move), move),
        before.hypotheses[0],
        before.travel,
        move,
      )
    : rank(initialHypotheses(course, passes, sighting.usualPaceMps, move.noiseM), move);

  const trailing = dragged(before?.trailing ?? fix, fix, move);

  // An hour of drift would in the end fit some other story, so a rest teaches the guesses nothing.
  if (before && sighting.isAtRest && !move.isBroken && move.chordM < REST_NOISES * move.noiseM) {
    const held = before.hypotheses.find(({ direction: way }) => way === before.travel.direction);
    const heir = held && ranked.find((guess) => carriesOn(guess, held, move));
    return {
      ...before,
      alongM: heir ? alongOf(heir) : before.alongM,
      last: { ...before.last, timeMs },
      trailing,
    };
  }

  const [leader] = ranked;
  const { heading, guesses } = nextTravelState(course, before?.travel ?? null, ranked, move);
  return {
    hypotheses: guesses,
    alongM: before ? eased(before.alongM, alongOf(leader), leader, move) : alongOf(leader),
    travel: heading,
    last: { lat, lng, timeMs },
    intervalSec: Math.min(move.sec, before?.intervalSec ? 2 * before.intervalSec : Infinity),
    trailing,
    isBroken: false,
  };
}
