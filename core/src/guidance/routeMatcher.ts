// Finds where on the route the walker is, by hidden Markov map matching: online Viterbi with a beam. Each fix gives
// candidates (locate.ts). The cheapest path to each, in each direction, is a hypothesis (hypotheses.ts). The cheapest
// of all leads, apart from ties on a shared path (overlaps.ts). Guidance follows it with hysteresis (travel.ts).
import { lengthOf } from '../geo/segment';
import type { Position } from '../geo/sphere';
import type { Course } from './course';
import {
  expectedStrideM,
  initialHypotheses,
  nextHypotheses,
  withinBeam,
  type Hypothesis,
  type Move,
} from './hypotheses';
import { alongTraceM, type Candidate, type QueryPoint } from './locate';
import { vectorTo, type Motion } from './motion';
import { rankWithOverlaps } from './overlaps';
import { isElsewhere, nextTravel, preferenceOf, type TravelState } from './travel';

/** Where the walker is on the route, from the first time that they reach it. */
export interface RouteMatcher {
  /** The leader first. */
  hypotheses: Hypothesis[];
  /** The likeliest place on the trace as drawn. */
  alongM: number;
  travel: TravelState;
  /** Where the hypotheses were made, and when the last fix was matched. */
  last: Position & { timeMs: number };
  biasSamples: number;
  /** Whether the walker has been off the route since `last`. */
  hasLeft: boolean;
}

/** A fix on the route, and what is known of it. */
interface Observation {
  point: QueryPoint;
  candidates: Candidate[];
  motion: Motion;
  usualPaceMps: number;
  isAtRest: boolean;
}

/** An error lasts a while, so one independent sample of it takes both this distance and this time. */
const SAMPLE = { everyM: 9, everySec: 8, maxPerFix: 1.5 };
/** A bias is the mean of this many samples: few at first, so that it is soon learnt. */
const BIAS_SAMPLES = { first: 1.5, most: 10 };
/** No drift goes this far: the rest is over, whatever the odometer says. */
const REST_SIGMAS = 7;
/** A gap this long that ends where it began was a rest, and no lap. */
const SILENT_REST_SEC = 120;
/** Between fixes within `sec`, a hop of up to `m` along the route is spread over them, `slackM` at a time. */
const HOP = { sec: 5, m: 45, slackM: 6 };

function moveSince(before: RouteMatcher | null, { point, motion }: Observation): Move {
  const { noiseM, groundM, timeMs } = motion;
  const sec = before ? (timeMs - before.last.timeMs) / 1000 : 0;
  const { x, y } = vectorTo(point, before?.last ?? point);
  const chordM = lengthOf(x, y);
  const hasLeft = before?.hasLeft ?? false;
  const wasResting = sec > SILENT_REST_SEC && chordM < REST_SIGMAS * noiseM;
  return {
    unseenSec: hasLeft || wasResting ? 0 : sec,
    sec,
    chordM,
    groundM,
    noiseM,
    samples: Math.min(SAMPLE.maxPerFix, groundM / SAMPLE.everyM, sec / SAMPLE.everySec),
    biasSamples: before?.biasSamples ?? BIAS_SAMPLES.first,
    hasLeft,
    doubted:
      before?.travel.isSettled && before.hypotheses[0].direction !== before.travel.direction
        ? before.hypotheses[0]
        : null,
  };
}

/** Noise on the inside of a corner would otherwise hop over a turn before its cue. */
function rateLimited(fromM: number, toM: number, leader: Hypothesis, move: Move): number {
  if (move.hasLeft || move.sec > HOP.sec || Math.abs(toM - fromM) > HOP.m) return toM;
  const reachM = expectedStrideM(leader, move) + HOP.slackM;
  return Math.max(fromM - reachM, Math.min(fromM + reachM, toM));
}

/** An hour of drift would in the end favour some rival, so the hypotheses stand still during a rest. */
function resting(course: Course, before: RouteMatcher, observation: Observation, move: Move): RouteMatcher {
  const { candidates, point, motion } = observation;
  const [leader] = before.hypotheses;
  const gapM = ({ simplifiedM, awayM }: Candidate): number =>
    Math.abs(simplifiedM - leader.at.simplifiedM) + awayM;
  const at = candidates.reduce((best, candidate) => (gapM(candidate) < gapM(best) ? candidate : best));
  const isNear = !isElsewhere(course, at.simplifiedM, leader, move);
  const alongM = isNear ? alongTraceM(course, at, point) : before.alongM;
  const travel = { ...before.travel, skippedM: 0 };
  if (travel.alongM === before.alongM) travel.alongM = alongM;
  return { ...before, alongM, travel, last: { ...before.last, timeMs: motion.timeMs } };
}

export function matchFix(
  course: Course,
  before: RouteMatcher | null,
  observation: Observation,
): RouteMatcher {
  const { point, candidates, motion, usualPaceMps } = observation;
  const move = moveSince(before, observation);
  // A frozen receiver repeats one position, which tells no more than a gap in the fixes.
  if (before && move.chordM === 0 && before.travel.skippedM === 0) return before;
  if (before && observation.isAtRest && !move.hasLeft && move.chordM < REST_SIGMAS * move.noiseM)
    return resting(course, before, observation, move);

  const was = before?.travel ?? null;
  const previous = before?.hypotheses[0] ?? null;
  const extended = before
    ? nextHypotheses(course, before.hypotheses, candidates, move)
    : initialHypotheses(course, candidates, usualPaceMps, move);
  let hypotheses = withinBeam(rankWithOverlaps(extended, preferenceOf(course, was, previous, move), move));
  const [leader] = hypotheses;
  const nearestM = alongTraceM(course, leader.at, point);
  const alongM = before ? rateLimited(before.alongM, nearestM, leader, move) : nearestM;
  const travel = nextTravel(course, was, previous, hypotheses, alongM, move);
  // Once a turn-back is announced, taking it back costs as much as another.
  if (was?.isSettled && travel.direction !== was.direction) {
    hypotheses = hypotheses.filter(
      (each) => each.direction === travel.direction || isElsewhere(course, travel.simplifiedM, each, move),
    );
  }
  return {
    hypotheses,
    // A leader elsewhere shows once it makes headway there, as one long step already has.
    alongM: travel.contraryM > 0 || move.chordM > HOP.m ? alongM : travel.alongM,
    travel,
    last: { lat: point.lat, lng: point.lng, timeMs: motion.timeMs },
    biasSamples: Math.min(BIAS_SAMPLES.most, move.biasSamples + move.samples),
    hasLeft: false,
  };
}
