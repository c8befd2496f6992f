// Finds where on the route the walker is, by hidden Markov map matching: online Viterbi with a beam. Each fix gives
// candidates (locate.ts). The cheapest path to each, in each direction, is a hypothesis (hypotheses.ts). The cheapest
// of all leads, apart from ties on a shared path (overlaps.ts), and sets the direction of travel (travelDirection.ts).
import type { UsableFix } from '../activity/track';
import { lengthOf } from '../geo/segment';
import { M_PER_DEG_LAT, type Position } from '../geo/sphere';
import type { Course } from './course';
import { initialHypotheses, nextHypotheses, rank, type Hypothesis, type Move } from './hypotheses';
import { distanceAlong, projectOnTrace, type Candidate, type QueryPoint } from './locate';
import { continues } from './overlaps';
import { nextTravelState, withLeaderFirst, type TravelState } from './travelDirection';

/** Where the walker is on the route, from the first time that they reach it. */
export interface RouteMatcher {
  /** The leader first. */
  hypotheses: Hypothesis[];
  alongM: number;
  travel: TravelState;
  /** Where the hypotheses were made, and when the last fix was matched. */
  last: Position & { timeMs: number };
  /** The usual time between fixes, which one gap does not change much. */
  intervalSec: number;
  /** A point that follows the fixes once they leave a dead band around it, so that drift hardly moves it. */
  trailing: Position;
  /** Whether fixes have been left out since `last`. */
  isInterrupted: boolean;
}

/** A fix on the route, its candidates, and what the odometer knows. */
interface Observation {
  fix: UsableFix;
  point: QueryPoint;
  candidates: Candidate[];
  usualPaceMps: number;
  isAtRest: boolean;
  /** A receiver can be rougher than its accuracy admits. */
  roughM: number;
}

/** Accuracy is a radius of about two sigmas. The floor allows for the trace's own error. */
const NOISE = { minM: 5, perAccuracy: 0.5 };
/** Roughness is measured on means, which hide some noise, where fixes come within `averagedSec` of each other. */
const NOISE_PER_ROUGHNESS = { averaged: 1.7, single: 1.2, averagedSec: 2 };
/** The radius of the dead band, which holds most drift. */
const DEAD_BAND_SIGMAS = 1.5;
/** No drift goes this far: the rest is over, whatever the odometer says. */
const REST_SIGMAS = 7;
/** Between fixes within `sec`, a hop of up to `m` along the route is spread over them, `slackM` at a time. */
const HOP = { sec: 5, m: 45, slackM: 6 };
/** One gap lengthens the usual interval by no more than this factor. */
const MAX_INTERVAL_GROWTH = 2;

function metresTo({ lat, lng, mPerLng }: QueryPoint, to: Position): number {
  return lengthOf((lng - to.lng) * mPerLng, (lat - to.lat) * M_PER_DEG_LAT);
}

function moveSince(before: RouteMatcher | null, { fix, point, roughM }: Observation): Move {
  const { averaged, single, averagedSec } = NOISE_PER_ROUGHNESS;
  const perRoughM = before && before.intervalSec <= averagedSec ? averaged : single;
  const noiseM = Math.max(NOISE.minM, NOISE.perAccuracy * fix.accuracyM, perRoughM * roughM);
  if (!before) return { sec: 0, chordM: 0, groundM: 0, noiseM, isInterrupted: false };
  return {
    sec: (fix.timeMs - before.last.timeMs) / 1000,
    chordM: metresTo(point, before.last),
    groundM: Math.max(0, metresTo(point, before.trailing) - DEAD_BAND_SIGMAS * noiseM),
    noiseM,
    isInterrupted: before.isInterrupted,
  };
}

function nextTrailing(trailing: Position, to: Position, { groundM, noiseM }: Move): Position {
  const share = groundM / (groundM + DEAD_BAND_SIGMAS * noiseM);
  return {
    lat: trailing.lat + (to.lat - trailing.lat) * share,
    lng: trailing.lng + (to.lng - trailing.lng) * share,
  };
}

/** Noise on the inside of a corner would otherwise hop over a turn before its cue. */
function rateLimited(fromM: number, toM: number, { paceMps }: Hypothesis, move: Move): number {
  if (move.isInterrupted || move.sec > HOP.sec || Math.abs(toM - fromM) > HOP.m) return toM;
  const reachM = Math.max(move.chordM, paceMps * move.sec) + HOP.slackM;
  return Math.max(fromM - reachM, Math.min(fromM + reachM, toM));
}

export function matchFix(
  course: Course,
  before: RouteMatcher | null,
  observation: Observation,
): RouteMatcher {
  const { fix, point, candidates, usualPaceMps } = observation;
  const { lat, lng, timeMs } = fix;
  const move = moveSince(before, observation);
  const alongOf = ({ segment }: Hypothesis): number =>
    distanceAlong(course.along, projectOnTrace(course, segment, point));
  const extended = before
    ? nextHypotheses(course, before.hypotheses, candidates, move)
    : initialHypotheses(course, candidates, usualPaceMps, move.noiseM);
  let ranked = rank(extended, move);
  if (before) ranked = withLeaderFirst(course, ranked, before.hypotheses[0], before.travel, move);
  const trailing = nextTrailing(before?.trailing ?? fix, fix, move);

  // An hour of drift would in the end favour some rival, so the hypotheses stand still during a rest.
  if (before && observation.isAtRest && !move.isInterrupted && move.chordM < REST_SIGMAS * move.noiseM) {
    const held = before.hypotheses.find(({ direction }) => direction === before.travel.direction);
    const successor = held && ranked.find((each) => continues(each, held, move));
    const alongM = successor ? alongOf(successor) : before.alongM;
    return { ...before, alongM, last: { ...before.last, timeMs }, trailing };
  }

  const [leader] = ranked;
  const { travel, hypotheses } = nextTravelState(course, before?.travel ?? null, ranked, move);
  return {
    hypotheses,
    alongM: before ? rateLimited(before.alongM, alongOf(leader), leader, move) : alongOf(leader),
    travel,
    last: { lat, lng, timeMs },
    intervalSec: Math.min(
      move.sec,
      before?.intervalSec ? MAX_INTERVAL_GROWTH * before.intervalSec : Infinity,
    ),
    trailing,
    isInterrupted: false,
  };
}
