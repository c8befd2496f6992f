import type { Course, TravelDirection } from './course';
import type { Candidate } from './locate';

/**
 * One account of the walk so far: where on the route the walker is, and which way they are going.
 * Costs are roughly negative log-likelihoods, so the cheapest guess is the likeliest.
 */
export interface Hypothesis {
  segment: number;
  simplifiedM: number;
  awayM: number;
  direction: TravelDirection;
  /** The cost of the turn-backs and shortcuts that it needs. Never forgotten. */
  transitionCost: number;
  /** The cost of the fixes straying from it. Fades with distance, since a trace can be drawn beside its path. */
  emissionCost: number;
  /** How far it has slipped back from the furthest point reached. */
  slipM: number;
  /** Headway since it last changed its way. */
  runM: number;
  paceMps: number;
}

/** What is known of the walker's move from one fix to the next. */
export interface Move {
  sec: number;
  /** As the crow flies. */
  chordM: number;
  /** Ground really covered, with drift left out. Standing still is no evidence, however long it lasts. */
  freshM: number;
  /** The error to expect in a fix, along one axis. */
  noiseM: number;
  /** The walker left the route in between, or the fixes leapt. */
  isBroken: boolean;
}

const WAYS = [1, -1] as const;
const TURN_BACK_COST = 6;
/** A slip of this many times the noise costs as much as turning back. */
const TURN_BACK_NOISES = 5.5;
/** Drift at rest pushes the furthest point ahead, so it creeps back. */
const SLIP_FADE_MPS = 0.1;
const SKIP_M_PER_COST = 10;
const LONG_SKIP_WEIGHT = 0.6;
/** Standing still on the route while the fixes move on counts against a guess. */
const STALL_SLACK_M = 1.5;
const LAP_COST = 3;
const MISFIT_EVERY = { m: 15, sec: 8 };
const MISFIT_MEMORY = 10;
/** The latest fix counts at once, before the walker has covered any ground from it. */
const LATEST_FIX_WEIGHT = 0.3;
const PACE_MEMORY_SEC = 60;
/** Over so short a time, nobody strays far from the chord. */
const STRAIGHT_SEC = 2;
const NEAR_END_M = 50;
const BEAM = 18;
const MAX_GUESSES = 12;
const NEAREST_PASSES = 6;

function slipCost(slipM: number, { noiseM }: Move): number {
  return TURN_BACK_COST * (slipM / (TURN_BACK_NOISES * noiseM)) ** 2;
}

/** Grows gently past the cost of turning back, so that turning back explains an out-and-back cut short. */
function skipCost(skippedM: number): number {
  const cost = skippedM / SKIP_M_PER_COST;
  return cost <= TURN_BACK_COST
    ? cost
    : TURN_BACK_COST + LONG_SKIP_WEIGHT * Math.log(1 + cost - TURN_BACK_COST);
}

/** The cost of covering `coveredM` of route in this move. Between sparse fixes, pace says more than the chord. */
function strideCost(
  coveredM: number,
  from: Hypothesis,
  pass: Candidate,
  { sec, chordM, noiseM, isBroken }: Move,
): number {
  const pacedM = Math.min(from.paceMps * sec, chordM + from.paceMps * Math.max(0, sec - STRAIGHT_SEC));
  // On the inside of a corner, the nearest point leaps from one side of it to the other.
  const cornerM = Math.min(from.awayM + pass.awayM, 2 * noiseM);
  const skippedM = coveredM - 1.2 * Math.max(chordM, pacedM) - Math.max(noiseM, cornerM);
  const shortM = isBroken ? 0 : 0.9 * chordM - coveredM - 2 * noiseM;
  const offPace = Math.abs(coveredM - pacedM) / (4 * noiseM + 0.25 * pacedM);
  return skipCost(Math.max(0, skippedM, shortM)) + (pacedM > 2 * noiseM ? Math.min(2, offPace) : 0);
}

function misfitOf(awayM: number, noiseM: number): number {
  const excess = Math.max(0, awayM / noiseM - 1);
  return excess < 2 ? (excess * excess) / 2 : 2 * (excess - 1);
}

export function costOf(guess: Hypothesis, move: Move): number {
  return (
    guess.transitionCost +
    guess.emissionCost +
    slipCost(guess.slipM, move) +
    LATEST_FIX_WEIGHT * misfitOf(guess.awayM, move.noiseM)
  );
}

/** `from`, carried on to `pass` going `way`. */
function extend(
  course: Course,
  from: Hypothesis,
  pass: Candidate,
  way: TravelDirection,
  move: Move,
): Hypothesis {
  let aheadM = (pass.simplifiedM - from.simplifiedM) * way;
  let oddness = from.transitionCost;
  const lapM = course.simplifiedAlong[course.simplifiedAlong.length - 1];
  if (course.isLoop && aheadM < -lapM / 2) {
    aheadM += lapM;
    oddness += LAP_COST;
  }
  oddness += strideCost(Math.abs(aheadM), from, pass, move);

  const reachM = move.chordM + 2 * move.noiseM;
  let slipM = Math.max(0, from.slipM - Math.max(aheadM, -reachM) - SLIP_FADE_MPS * move.sec);
  let runM = Math.max(0, from.runM + Math.max(-reachM, Math.min(reachM, aheadM)));
  if (way !== from.direction) {
    oddness += move.isBroken ? TURN_BACK_COST / 2 : TURN_BACK_COST;
    slipM = Math.max(0, -aheadM);
    runM = move.isBroken ? 0 : Math.max(0, from.slipM + Math.min(reachM, aheadM));
  } else if (move.isBroken) {
    if (aheadM < -reachM) oddness += 1;
    slipM = 0;
  }

  // An error lasts a while, so a cyclist's 20 m say less than a walker's.
  const weight = Math.min(2, move.freshM / MISFIT_EVERY.m, move.sec / MISFIT_EVERY.sec);
  const stalledM = 0.9 * Math.min(move.freshM, move.chordM) - Math.abs(aheadM) - STALL_SLACK_M;
  const stallCost = move.isBroken ? 0 : Math.max(0, Math.min(1, stalledM / SKIP_M_PER_COST));
  const paceMps = Math.min(Math.abs(aheadM), 2 * move.chordM + from.paceMps * move.sec) * Math.sign(aheadM);
  return {
    segment: pass.segment,
    simplifiedM: pass.simplifiedM,
    awayM: pass.awayM,
    direction: way,
    transitionCost: oddness,
    emissionCost:
      from.emissionCost / (1 + weight / MISFIT_MEMORY) +
      weight * misfitOf(pass.awayM, move.noiseM) +
      stallCost,
    slipM,
    runM,
    paceMps: Math.max(0, (from.paceMps * PACE_MEMORY_SEC + paceMps) / (PACE_MEMORY_SEC + move.sec)),
  };
}

/** Most walkers begin at the start and go the way that the route is drawn. */
export function initialHypotheses(
  course: Course,
  passes: Candidate[],
  paceMps: number,
  noiseM: number,
): Hypothesis[] {
  const lapM = course.simplifiedAlong[course.simplifiedAlong.length - 1];
  return passes.flatMap(({ segment, simplifiedM: spineM, awayM }) =>
    WAYS.map((way) => {
      const isAtItsStart = (way === 1 ? spineM : lapM - spineM) < NEAR_END_M;
      const isAtItsEnd = (way === 1 ? lapM - spineM : spineM) < NEAR_END_M;
      const oddness = (way === 1 ? 0 : 1) + (isAtItsStart ? 0 : isAtItsEnd ? 3 : 1.5);
      const misfit = misfitOf(awayM, noiseM);
      return {
        segment,
        simplifiedM: spineM,
        awayM,
        direction: way,
        transitionCost: oddness,
        emissionCost: misfit,
        slipM: 0,
        runM: 0,
        paceMps,
      };
    }),
  );
}

/** Where the route laps itself many times: the nearest passes, and those that the guesses are heading for. */
function worthWeighing(passes: Candidate[], guesses: Hypothesis[], move: Move): Candidate[] {
  if (passes.length <= NEAREST_PASSES) return passes;
  const chosen = new Set(passes.slice(0, NEAREST_PASSES));
  for (const { simplifiedM: spineM, direction: way, paceMps } of guesses) {
    const expectedM = spineM + way * Math.max(move.chordM, paceMps * move.sec);
    const gapM = (pass: Candidate): number => Math.abs(pass.simplifiedM - expectedM) + pass.awayM;
    chosen.add(passes.reduce((best, pass) => (gapM(pass) < gapM(best) ? pass : best)));
  }
  return [...chosen];
}

/** The best account of the walker reaching each pass, going each way. */
export function nextHypotheses(
  course: Course,
  guesses: Hypothesis[],
  passes: Candidate[],
  move: Move,
): Hypothesis[] {
  const next: Hypothesis[] = [];
  for (const pass of worthWeighing(passes, guesses, move)) {
    for (const way of WAYS) {
      let best = extend(course, guesses[0], pass, way, move);
      let least = costOf(best, move);

      for (let i = 1; i < guesses.length; i++) {
        if (guesses[i].transitionCost >= least) continue;
        const guess = extend(course, guesses[i], pass, way, move);
        const cost = costOf(guess, move);
        if (cost < least) [best, least] = [guess, cost];
      }
      next.push(best);
    }
  }
  return next;
}

/** The guesses worth keeping, likeliest first. */
export function rank(guesses: Hypothesis[], move: Move): Hypothesis[] {
  const ranked = guesses.sort(
    (a, b) => costOf(a, move) - costOf(b, move) || b.direction - a.direction || a.simplifiedM - b.simplifiedM,
  );
  const limit = costOf(ranked[0], move) + BEAM;
  return ranked.filter((guess, i) => i < MAX_GUESSES && costOf(guess, move) <= limit);
}
