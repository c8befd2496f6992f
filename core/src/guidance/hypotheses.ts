// The hidden Markov model of the route matcher. A hidden state is a candidate and a direction of travel. Costs are
// roughly negative log-likelihoods: one unit makes a hypothesis about e times less likely.
import { lengthOf, type Vector } from '../geo/segment';
import { simplifiedLengthM, type Course, type TravelDirection } from './course';
import type { Candidate } from './locate';

/** The likeliest path to one state. */
export interface Hypothesis {
  at: Candidate;
  direction: TravelDirection;
  /** The cost of the turn-backs and shortcuts that it needs. Never forgotten. */
  transitionCost: number;
  /** The cost of the fixes straying from it. Fades with distance. */
  emissionCost: number;
  /** The lasting offset of the fixes from it: a receiver's error, or a trace drawn beside its path. */
  bias: Vector;
  /** How far the latest fix lies from it, bias aside. */
  residualM: number;
  /** How far it has slipped back from the furthest point reached. */
  slipM: number;
  /** Headway since it last changed direction. */
  runM: number;
  paceMps: number;
  /** All its costs, at the latest fix. */
  cost: number;
}

/** What is known of the walker's move from one matched fix to the next. */
export interface Move {
  /** The time in which they may have gone anywhere along the route. None if they were seen off it, or at rest. */
  unseenSec: number;
  sec: number;
  /** As the crow flies. */
  chordM: number;
  /** Ground really covered, with drift left out. Standing still is no evidence, however long it lasts. */
  groundM: number;
  /** One sigma of the fix's error. */
  noiseM: number;
  /** How many independent samples of that error the move gives, and how many the biases rest on. */
  samples: number;
  biasSamples: number;
  /** The walker was off the route in between. */
  hasLeft: boolean;
  /** The leader, while its turn-back is in doubt. */
  doubted: Hypothesis | null;
}

const DIRECTIONS = [1, -1] as const;
/** Priors: most walkers set off within `nearEndM` of the start, in the drawn direction. */
const INITIAL_COST = { reverse: 1, midway: 2, atFinish: 3, nearEndM: 50 };
/** Turning back is rare, less so on returning to the route or from a wrong fork. A slip of `slipSigmas` costs as much. */
const TURN_BACK = { cost: 6, returningCost: 3, resumingCost: 3, slipSigmas: 5.5 };
/** Drift at rest pushes the furthest point ahead, so it creeps back. */
const SLIP_FADE_MPS = 0.1;
/** Few walkers go back to an earlier stretch and then on again: fewer still without leaving the route. */
const GO_BACK_COST = { rejoining: 1, cutting: 4 };
/** Most walks on a loop end where it closes. */
const LAP_COST = 3;
/** Skipped route costs in proportion, then by its square root: a cut of 130 m is as likely as turning back. */
const SKIP = { mPerCost: 10, costPerRootM: 0.53, maxCost: 10 };
/** The route covered in one move is between these multiples of the chord, since paths bend and fixes stray. */
const ROUTE_PER_CHORD = { min: 0.9, max: 1.2 };
/** A move is expected at the recent pace, within `sigmas` and a `share` of it. The cap allows for rests. */
const PACE = { memorySec: 60, sigmas: 2, share: 0.25, maxCost: 2, maxPerChord: 2 };
/** Over so short a time, nobody strays far from the chord. */
const STRAIGHT_SEC = 2;
/** Standing still on the route while the fixes move on by over `slackM` counts against a hypothesis. */
const STALL = { slackM: 1.5, maxCost: 1 };
/** Emission costs fade over this many samples. */
const REMEMBERED_SAMPLES = 10;
/** A bias is usually under `usualM`. The first fix gives `firstShare` of it, and a later one at most `maxStepSigmas`. */
const BIAS = { usualM: 4, firstShare: 0.5, maxStepSigmas: 1.5 };
/** A residual this small costs nothing, since the trace has an error too. */
const FREE_SIGMAS = 0.5;
/** Beyond this a cost grows in a straight line (Huber loss), so that outliers do not decide. */
const OUTLIER_SIGMAS = 3;

/** The beam holds three turn-backs. The counts bound the work where a route laps itself many times. */
const BEAM = { cost: 18, hypotheses: 12, nearestCandidates: 6 };

/** What noise alone can add to a move: two sigmas. */
export const noiseReachM = ({ noiseM }: Move): number => 2 * noiseM;

/** Whether the latest fix lies where a hypothesis expects it, within two sigmas. */
export const isOnTrace = ({ residualM }: Hypothesis, noiseM: number): boolean => residualM <= 2 * noiseM;

/** How far along the route the walker is expected to have gone. Between sparse fixes, pace says more than the chord. */
export function expectedStrideM({ paceMps }: Hypothesis, { chordM, unseenSec }: Move): number {
  return Math.max(chordM, paceMps * unseenSec);
}

function skipCost(skippedM: number): number {
  return Math.min(skippedM / SKIP.mPerCost, SKIP.costPerRootM * Math.sqrt(skippedM), SKIP.maxCost);
}

/** The cost of covering `coveredM` of route in this move. */
function strideCost(coveredM: number, from: Hypothesis, to: Candidate, move: Move): number {
  const { unseenSec, chordM, noiseM } = move;
  const pacedM = Math.min(
    from.paceMps * unseenSec,
    chordM + from.paceMps * Math.max(0, unseenSec - STRAIGHT_SEC),
  );
  // On the inside of a corner, the nearest point leaps from one side of it to the other.
  const cornerM = Math.min(from.at.awayM + to.awayM, noiseReachM(move));
  const skippedM = coveredM - ROUTE_PER_CHORD.max * Math.max(chordM, pacedM) - Math.max(noiseM, cornerM);
  const shortM = move.hasLeft ? 0 : ROUTE_PER_CHORD.min * chordM - coveredM - noiseReachM(move);
  const offPace = Math.abs(coveredM - pacedM) / (PACE.sigmas * noiseM + PACE.share * pacedM);
  const paceCost = pacedM > noiseReachM(move) ? Math.min(PACE.maxCost, offPace) : 0;
  return skipCost(Math.max(0, skippedM, shortM)) + paceCost;
}

function huberLoss(sigmas: number): number {
  return sigmas < OUTLIER_SIGMAS ? (sigmas * sigmas) / 2 : OUTLIER_SIGMAS * (sigmas - OUTLIER_SIGMAS / 2);
}

/** The emission cost of one sample. */
const residualCost = (residualM: number, noiseM: number): number =>
  huberLoss(Math.max(0, residualM / noiseM - FREE_SIGMAS));

/** The hypothesis, with `cost` worked out from its parts. */
export function costed(hypothesis: Hypothesis, { noiseM, samples }: Move): Hypothesis {
  const { transitionCost, emissionCost, bias, residualM, slipM } = hypothesis;
  hypothesis.cost =
    transitionCost +
    emissionCost +
    TURN_BACK.cost * (slipM / (TURN_BACK.slipSigmas * noiseM)) ** 2 +
    huberLoss(lengthOf(bias.x, bias.y) / BIAS.usualM) +
    // The latest fix counts as a whole sample at once, before the walker has covered any ground from it.
    Math.max(0, 1 - samples) * residualCost(residualM, noiseM);
  return hypothesis;
}

function turnBackCost(from: Hypothesis, { doubted, hasLeft }: Move): number {
  if (from === doubted) return TURN_BACK.resumingCost;
  return hasLeft ? TURN_BACK.returningCost : TURN_BACK.cost;
}

function extend(
  course: Course,
  from: Hypothesis,
  to: Candidate,
  direction: TravelDirection,
  move: Move,
): Hypothesis {
  const { sec, chordM, groundM, noiseM, samples, hasLeft } = move;
  let aheadM = (to.simplifiedM - from.at.simplifiedM) * direction;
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
    transitionCost += turnBackCost(from, move);
    slipM = Math.max(0, -aheadM);
    runM = hasLeft ? 0 : Math.max(0, from.slipM + Math.min(reachM, aheadM));
  } else {
    if (aheadM < -reachM - noiseReachM(move))
      transitionCost += GO_BACK_COST[hasLeft ? 'rejoining' : 'cutting'];
    if (hasLeft) slipM = 0;
  }

  // Only the part of the bias that lies across the trace shows, and only that part is learnt.
  const { offset, tangent } = to;
  const acrossM = (offset.y - from.bias.y) * tangent.x - (offset.x - from.bias.x) * tangent.y;
  // A bias can end at once, where the trace comes back to its path.
  const residualM = Math.min(to.awayM, lengthOf(acrossM, offset.x * tangent.x + offset.y * tangent.y));
  const maxStepM = BIAS.maxStepSigmas * noiseM;
  const learntM = (Math.max(-maxStepM, Math.min(maxStepM, acrossM)) * samples) / (move.biasSamples + samples);

  const stalledM = ROUTE_PER_CHORD.min * Math.min(groundM, chordM) - Math.abs(aheadM) - STALL.slackM;
  const stallCost = hasLeft ? 0 : Math.max(0, Math.min(STALL.maxCost, stalledM / SKIP.mPerCost));
  const fadedCost = from.emissionCost / (1 + samples / REMEMBERED_SAMPLES);
  const pacedM =
    Math.min(Math.abs(aheadM), PACE.maxPerChord * chordM + from.paceMps * sec) * Math.sign(aheadM);
  const hypothesis = {
    at: to,
    direction,
    transitionCost,
    emissionCost: fadedCost + samples * residualCost(residualM, noiseM) + stallCost,
    bias: { x: from.bias.x - learntM * tangent.y, y: from.bias.y + learntM * tangent.x },
    residualM,
    slipM,
    runM,
    paceMps: Math.max(0, (from.paceMps * PACE.memorySec + pacedM) / (PACE.memorySec + sec)),
    cost: 0,
  };
  return costed(hypothesis, move);
}

export function initialHypotheses(
  course: Course,
  candidates: Candidate[],
  paceMps: number,
  move: Move,
): Hypothesis[] {
  const { reverse, midway, atFinish, nearEndM } = INITIAL_COST;
  return candidates.flatMap((at) =>
    DIRECTIONS.map((direction) => {
      const ends = [at.simplifiedM, simplifiedLengthM(course) - at.simplifiedM];
      const [doneM, leftM] = direction === 1 ? ends : ends.reverse();
      const placeCost = doneM < nearEndM ? 0 : leftM < nearEndM ? atFinish : midway;
      const hypothesis = {
        at,
        direction,
        transitionCost: (direction === 1 ? 0 : reverse) + placeCost,
        emissionCost: 0,
        bias: { x: BIAS.firstShare * at.offset.x, y: BIAS.firstShare * at.offset.y },
        residualM: (1 - BIAS.firstShare) * at.awayM,
        slipM: 0,
        runM: 0,
        paceMps,
        cost: 0,
      };
      return costed(hypothesis, move);
    }),
  );
}

/** Where the route laps itself many times: the nearest candidates, and those that the hypotheses are heading for. */
function shortlist(candidates: Candidate[], hypotheses: Hypothesis[], move: Move): Candidate[] {
  if (candidates.length <= BEAM.nearestCandidates) return candidates;
  const chosen = new Set(candidates.slice(0, BEAM.nearestCandidates));
  for (const hypothesis of hypotheses) {
    const expectedM = hypothesis.at.simplifiedM + hypothesis.direction * expectedStrideM(hypothesis, move);
    const gapM = ({ simplifiedM, awayM }: Candidate): number => Math.abs(simplifiedM - expectedM) + awayM;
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
      for (let i = 1; i < hypotheses.length; i++) {
        if (hypotheses[i].transitionCost >= best.cost) continue;
        const extended = extend(course, hypotheses[i], candidate, direction, move);
        if (extended.cost < best.cost) best = extended;
      }
      next.push(best);
    }
  }
  return next;
}

/** Sorts in place. */
export function likeliestFirst(hypotheses: Hypothesis[]): Hypothesis[] {
  return hypotheses.sort(
    (a, b) => a.cost - b.cost || b.direction - a.direction || a.at.simplifiedM - b.at.simplifiedM,
  );
}

export function withinBeam(ranked: Hypothesis[]): Hypothesis[] {
  return ranked.filter(({ cost }, i) => i < BEAM.hypotheses && cost <= ranked[0].cost + BEAM.cost);
}
