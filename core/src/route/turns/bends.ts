import { simplifiedIndexes } from '../../geo/simplify';
import { bearingDeg, metresBetween, turnDeg } from '../../geo/sphere';
import { cumulativeM, nearestAlong, pointAt, type Trace } from '../../geo/trace';

/** A change of direction in the simplified trace, with the length of the straight on either side. */
export interface Bend {
  atM: number;
  /** Right is positive. */
  angleDeg: number;
  beforeM: number;
  afterM: number;
}

const SQUARE_DEG = 65; // A bend this sharp is a corner by itself, never part of a rounded one.
export const MIN_GAP_IN_TOLERANCES = 2; // Noise alone can make two bends that are nearer than this.
const MIN_TOLERANCE_M = 5; // Even a drawn trace strays this far from its path.
const MAX_TOLERANCE_M = 13; // Any more would erase a real dog-leg.
const TOLERANCE_IN_ROUGHNESS = 6; // Noise peaks at about this many times its median.
const HALF_CHORD_M = 15; // A path is nearly straight over twice this, so the rest is noise.
const ROUGHNESS_PROBES = 100; // Enough for a steady median, at a fixed cost.
const TIGHT_SPAN_M = 12; // Bends to one side within this are one corner,
const TIGHT_MAX_DEG = 135; // unless together they turn more, as a square hairpin does,
const SPIKE_TIP_M = 8; // and are too far apart to be the tip of a spike.
const ROUNDED_SPAN_M = 55; // The longest corner that is rounded, or cut between two points.
const ROUNDED_STRAIGHT_IN_SPANS = 1.5; // With shorter straights on either side, it is a curve.
const LONG_STRAIGHT_M = 100; // Between straights this long, a wobble to the other side is part of the corner.
const SLIGHT_DEG = 20; // A bend under this does not end a straight.

/** The size of this trace's noise, from how far it typically lies from its own chord. */
export function noiseToleranceM(trace: Trace, along: Float64Array): number {
  const asideM = Float64Array.from({ length: ROUGHNESS_PROBES }, (_, i) => {
    const atM = (along[along.length - 1] * (i + 0.5)) / ROUGHNESS_PROBES;
    const chord = [pointAt(trace, along, atM - HALF_CHORD_M), pointAt(trace, along, atM + HALF_CHORD_M)];
    return nearestAlong(chord, cumulativeM(chord), pointAt(trace, along, atM), 0, Infinity).awayM;
  });
  const roughnessM = asideM.sort()[ROUGHNESS_PROBES >> 1];
  return Math.min(MAX_TOLERANCE_M, Math.max(MIN_TOLERANCE_M, TOLERANCE_IN_ROUGHNESS * roughnessM));
}

function simplifiedBends(trace: Trace, along: Float64Array, toleranceM: number): Bend[] {
  const kept = simplifiedIndexes(trace, toleranceM);
  return kept.slice(1, -1).map((index, k) => {
    const [from, at, to] = [trace[kept[k]], trace[index], trace[kept[k + 2]]];
    return {
      atM: along[index],
      angleDeg: turnDeg(bearingDeg(from, at), bearingDeg(at, to)),
      beforeM: metresBetween(from, at),
      afterM: metresBetween(at, to),
    };
  });
}

function withoutSlight(bends: Bend[]): Bend[] {
  const kept: Bend[] = [];
  let straightM = bends[0]?.beforeM ?? 0;
  let strayDeg = 0;
  for (const bend of bends) {
    strayDeg += bend.angleDeg;
    const last = kept[kept.length - 1];
    if (Math.abs(bend.angleDeg) < SLIGHT_DEG && Math.abs(strayDeg) < SLIGHT_DEG) {
      straightM += bend.afterM;
      if (last) last.afterM = straightM;
    } else {
      kept.push({ ...bend, beforeM: straightM });
      [straightM, strayDeg] = [bend.afterM, 0];
    }
  }
  return kept;
}

export const isSquare = ({ angleDeg }: Bend): boolean => Math.abs(angleDeg) >= SQUARE_DEG;

const sumOf = (run: Bend[], valueOf: (bend: Bend) => number): number =>
  run.reduce((sum, bend) => sum + valueOf(bend), 0);
const netDeg = (run: Bend[]): number => sumOf(run, ({ angleDeg }) => angleDeg);
const isOneSided = (run: Bend[]): boolean => run.every(({ angleDeg }) => angleDeg * run[0].angleDeg > 0);

function asOne(run: Bend[]): Bend {
  if (run.length === 1) return run[0];
  const [first, last] = [run[0], run[run.length - 1]];
  const weightOf = ({ angleDeg }: Bend): number => Math.abs(angleDeg);
  const atM =
    run.find(isSquare)?.atM ?? sumOf(run, (bend) => bend.atM * weightOf(bend)) / sumOf(run, weightOf);
  return {
    atM,
    angleDeg: netDeg(run),
    beforeM: first.beforeM + atM - first.atM,
    afterM: last.afterM + last.atM - atM,
  };
}

/** Makes one bend of each longest run that spans at most `mostM` and passes `isOne`. */
function merged(bends: Bend[], mostM: number, isOne: (run: Bend[], spanM: number) => boolean): Bend[] {
  const result: Bend[] = [];
  for (let first = 0, last = 0; first < bends.length; first = ++last) {
    let spanM = 0;
    for (let i = first + 1; i < bends.length && (spanM += bends[i].beforeM) <= mostM; i++) {
      if (isOne(bends.slice(first, i + 1), spanM)) last = i;
    }
    result.push(asOne(bends.slice(first, last + 1)));
  }
  return result;
}

function isTight(run: Bend[], spanM: number): boolean {
  return isOneSided(run) && (spanM < SPIKE_TIP_M || Math.abs(netDeg(run)) <= TIGHT_MAX_DEG);
}

/** The trace's bends, in order, with noise under `toleranceM` left out and each rounded corner as one. */
export function bendsOf(trace: Trace, along: Float64Array, toleranceM: number): Bend[] {
  function isRounded(run: Bend[], spanM: number): boolean {
    const straightM = Math.min(run[0].beforeM, run[run.length - 1].afterM);
    const areTwoCorners = run.filter(isSquare).length > 1 && spanM >= MIN_GAP_IN_TOLERANCES * toleranceM;
    const minStraightM = isOneSided(run) ? ROUNDED_STRAIGHT_IN_SPANS * spanM : LONG_STRAIGHT_M;
    return !areTwoCorners && straightM >= minStraightM;
  }
  const tight = merged(simplifiedBends(trace, along, toleranceM), TIGHT_SPAN_M, isTight);
  return merged(withoutSlight(tight), ROUNDED_SPAN_M, isRounded);
}
