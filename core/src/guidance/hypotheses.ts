// The hidden Markov model of the route matcher. A hidden state is a candidate and a direction of travel. Costs are
// roughly negative log-likelihoods: one unit makes a hypothesis about e times less likely.
import { simplifiedLengthM, type Course, type TravelDirection } from './course';
import type { Candidate } from './locate';

/** The likeliest path to one state. */
export interface Hypothesis extends Candidate {
  direction: TravelDirection;
  /** The cost of the turn-backs and shortcuts that it needs. Never forgotten. */
  transitionCost: number;
  /** The cost of the fixes straying from it. Fades with distance, since a trace can be drawn beside its path. */
  emissionCost: number;
  /** How far it has slipped back from the furthest point reached. */
  slipM: number;
  /** Headway since it last changed direction. */
  runM: number;
  paceMps: number;
}

/** What is known of the walker's move from one fix to the next. */
export interface Move {
  sec: number;
  /** As the crow flies. */
  chordM: number;
  /** Ground really covered, with drift left out. Standing still is no evidence, however long it lasts. */
  groundM: number;
  /** The error to expect in a fix: its standard deviation along one axis, or one sigma. */
  noiseM: number;
  /** The walker left the route in between, or the fixes leapt. */
  isInterrupted: boolean;
}

const DIRECTIONS = [1, -1] as const;
/** Priors: most walkers set off within `nearEndM` of the start, in the drawn direction. */
const INITIAL_COST = { reverse: 1, midway: 1.5, atFinish: 3, nearEndM: 50 };
/** Turning back is rare, though less so on returning to the route. A slip of `slipSigmas` costs as much. */
const TURN_BACK = { cost: 6, interruptedCost: 3, slipSigmas: 5.5 };
/** Drift at rest pushes the furthest point ahead, so it creeps back. */
const SLIP_FADE_MPS = 0.1;
/** Few walkers rejoin the route behind where they left it. */
const REJOIN_BEHIND_COST = 1;
/** Few walkers go round a loop twice. */
const LAP_COST = 3;
/** Route that the walker had no time to cover costs in proportion, then by its logarithm times `longWeight`. */
const SKIP = { mPerCost: 10, longWeight: 0.6 };
/** The route covered in one move is between these multiples of the chord, since paths bend and fixes stray. */
const ROUTE_PER_CHORD = { min: 0.9, max: 1.2 };
/** A move is expected at the recent pace, within `sigmas` and a `share` of it. The cap allows for rests. */
const PACE = { memorySec: 60, sigmas: 4, share: 0.25, maxCost: 2, maxPerChord: 2 };
/** Over so short a time, nobody strays far from the chord. */
const STRAIGHT_SEC = 2;
/** Standing still on the route while the fixes move on by over `slackM` counts against a hypothesis. */
const STALL = { slackM: 1.5, maxCost: 1 };
/** An error lasts a while, so one independent sample takes both this distance and this time. */
const SAMPLE = { everyM: 15, everySec: 8, maxPerFix: 2, remembered: 10 };
/** Beyond this excess the emission cost grows in a straight line (Huber loss), so that outliers do not decide. */
const OUTLIER_SIGMAS = 2;
/** The latest fix counts at once, as this share of a sample, before the walker has covered any ground from it. */
const LATEST_FIX_WEIGHT = 0.3;
/** The beam holds three turn-backs. The counts bound the work where a route laps itself many times. */
const BEAM = { cost: 18, hypotheses: 12, nearestCandidates: 6 };

/** What noise alone can add to a move: two sigmas. */
export const noiseReachM = ({ noiseM }: Move): number => 2 * noiseM;

/** Grows gently past the cost of turning back, so that turning back explains an out-and-back cut short. */
function skipCost(skippedM: number): number {
  const cost = skippedM / SKIP.mPerCost;
  return cost <= TURN_BACK.cost
    ? cost
    : TURN_BACK.cost + SKIP.longWeight * Math.log(1 + cost - TURN_BACK.cost);
}

/** The cost of covering `coveredM` of route in this move. Between sparse fixes, pace says more than the chord. */
function strideCost(coveredM: number, from: Hypothesis, to: Candidate, move: Move): number {
  const { sec, chordM, noiseM } = move;
  const pacedM = Math.min(from.paceMps * sec, chordM + from.paceMps * Math.max(0, sec - STRAIGHT_SEC));
  // On the inside of a corner, the nearest point leaps from one side of it to the other.
  const cornerM = Math.min(from.awayM + to.awayM, noiseReachM(move));
  const skippedM = coveredM - ROUTE_PER_CHORD.max * Math.max(chordM, pacedM) - Math.max(noiseM, cornerM);
  const shortM = move.isInterrupted ? 0 : ROUTE_PER_CHORD.min * chordM - coveredM - noiseReachM(move);
  const offPace = Math.abs(coveredM - pacedM) / (PACE.sigmas * noiseM + PACE.share * pacedM);
  const paceCost = pacedM > noiseReachM(move) ? Math.min(PACE.maxCost, offPace) : 0;
  return skipCost(Math.max(0, skippedM, shortM)) + paceCost;
}

/** The emission cost of one sample. The first sigma is free. */
function distanceCost(awayM: number, noiseM: number): number {
  const excess = Math.max(0, awayM / noiseM - 1);
  return excess < OUTLIER_SIGMAS ? (excess * excess) / 2 : OUTLIER_SIGMAS * (excess - OUTLIER_SIGMAS / 2);
}

export function costOf({ transitionCost, emissionCost, slipM, awayM }: Hypothesis, { noiseM }: Move): number {
  const slipCost = TURN_BACK.cost * (slipM / (TURN_BACK.slipSigmas * noiseM)) ** 2;
  return transitionCost + emissionCost + slipCost + LATEST_FIX_WEIGHT * distanceCost(awayM, noiseM);
}

function extend(
  course: Course,
  from: Hypothesis,
  to: Candidate,
  direction: TravelDirection,
  move: Move,
): Hypothesis {
  const { sec, chordM, groundM, isInterrupted } = move;
  let aheadM = (to.simplifiedM - from.simplifiedM) * direction;
  let { transitionCost } = from;
  if (course.isLoop && aheadM < -simplifiedLengthM(course) / 2) {
    aheadM += simplifiedLengthM(course);
    transitionCost += LAP_COST;
  }
  transitionCost += strideCost(Math.abs(aheadM), from, to, move);

  const reachM = chordM + noiseReachM(move);
  let slipM = Math.max(0, from.slipM - Math.max(aheadM, -reachM) - SLIP_FADE_MPS * sec);
  let runM = Math.max(0, from.runM + Math.max(-reachM, Math.min(reachM, aheadM)));
  if (direction !== from.direction) {
    transitionCost += isInterrupted ? TURN_BACK.interruptedCost : TURN_BACK.cost;
    slipM = Math.max(0, -aheadM);
    runM = isInterrupted ? 0 : Math.max(0, from.slipM + Math.min(reachM, aheadM));
  } else if (isInterrupted) {
    if (aheadM < -reachM) transitionCost += REJOIN_BEHIND_COST;
    slipM = 0;
  }

  const samples = Math.min(SAMPLE.maxPerFix, groundM / SAMPLE.everyM, sec / SAMPLE.everySec);
  const stalledM = ROUTE_PER_CHORD.min * Math.min(groundM, chordM) - Math.abs(aheadM) - STALL.slackM;
  const stallCost = isInterrupted ? 0 : Math.max(0, Math.min(STALL.maxCost, stalledM / SKIP.mPerCost));
  const fadedCost = from.emissionCost / (1 + samples / SAMPLE.remembered);
  const pacedM =
    Math.min(Math.abs(aheadM), PACE.maxPerChord * chordM + from.paceMps * sec) * Math.sign(aheadM);
  return {
    segment: to.segment,
    simplifiedM: to.simplifiedM,
    awayM: to.awayM,
    direction,
    transitionCost,
    emissionCost: fadedCost + samples * distanceCost(to.awayM, move.noiseM) + stallCost,
    slipM,
    runM,
    paceMps: Math.max(0, (from.paceMps * PACE.memorySec + pacedM) / (PACE.memorySec + sec)),
  };
}

export function initialHypotheses(
  course: Course,
  candidates: Candidate[],
  paceMps: number,
  noiseM: number,
): Hypothesis[] {
  const { reverse, midway, atFinish, nearEndM } = INITIAL_COST;
  return candidates.flatMap(({ segment, simplifiedM, awayM }) =>
    DIRECTIONS.map((direction) => {
      const ends = [simplifiedM, simplifiedLengthM(course) - simplifiedM];
      const [doneM, leftM] = direction === 1 ? ends : ends.reverse();
      const placeCost = doneM < nearEndM ? 0 : leftM < nearEndM ? atFinish : midway;
      const transitionCost = (direction === 1 ? 0 : reverse) + placeCost;
      const emissionCost = distanceCost(awayM, noiseM);
      return {
        segment,
        simplifiedM,
        awayM,
        direction,
        transitionCost,
        emissionCost,
        slipM: 0,
        runM: 0,
        paceMps,
      };
    }),
  );
}

/** Where the route laps itself many times: the nearest candidates, and those that the hypotheses are heading for. */
function shortlist(candidates: Candidate[], hypotheses: Hypothesis[], move: Move): Candidate[] {
  if (candidates.length <= BEAM.nearestCandidates) return candidates;
  const chosen = new Set(candidates.slice(0, BEAM.nearestCandidates));
  for (const { simplifiedM, direction, paceMps } of hypotheses) {
    const expectedM = simplifiedM + direction * Math.max(move.chordM, paceMps * move.sec);
    const gapM = (candidate: Candidate): number =>
      Math.abs(candidate.simplifiedM - expectedM) + candidate.awayM;
    chosen.add(candidates.reduce((best, candidate) => (gapM(candidate) < gapM(best) ? candidate : best)));
  }
  return [...chosen];
}

/** The Viterbi step: the cheapest path to each candidate, in each direction. */
export function nextHypotheses(
  course: Course,
  hypotheses: Hypothesis[],
  candidates: Candidate[],
  move: Move,
): Hypothesis[] {
  const next: Hypothesis[] = [];
  for (const candidate of shortlist(candidates, hypotheses, move)) {
    for (const direction of DIRECTIONS) {
      let best = extend(course, hypotheses[0], candidate, direction, move);
      let least = costOf(best, move);
      for (let i = 1; i < hypotheses.length; i++) {
        if (hypotheses[i].transitionCost >= least) continue;
        const extended = extend(course, hypotheses[i], candidate, direction, move);
        const cost = costOf(extended, move);
        if (cost < least) [best, least] = [extended, cost];
      }
      next.push(best);
    }
  }
  return next;
}

/** The hypotheses within the beam, likeliest first. */
export function rank(hypotheses: Hypothesis[], move: Move): Hypothesis[] {
  const ranked = hypotheses.sort(
    (a, b) => costOf(a, move) - costOf(b, move) || b.direction - a.direction || a.simplifiedM - b.simplifiedM,
  );
  const limit = costOf(ranked[0], move) + BEAM.cost;
  return ranked.filter((hypothesis, i) => i < BEAM.hypotheses && costOf(hypothesis, move) <= limit);
}
