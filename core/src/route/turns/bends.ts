import { simplifiedIndexes } from '../../geo/simplify';
import { bearingDeg, metresBetween, turnDeg } from '../../geo/sphere';
import { nearestAlong, pointAt, type Trace } from '../../geo/trace';

/** A change of direction in the trace's outline, with the length of the straight on either side. */
export interface Bend {
  atM: number;
  /** Right is positive. */
  angleDeg: number;
  beforeM: number;
  afterM: number;
}

/** A corner this sharp stands by itself, unless the next one is so near that noise could have made them. */
const SQUARE_DEG = 65;
export const MIN_GAP_IN_TOLERANCES = 2;

/** Smaller wiggles are GPS noise or drawing error. The rougher the trace, the larger they can be. */
const WIGGLE = { leastM: 5, mostM: 13, timesRoughness: 6 };
const ROUGHNESS = { overM: 15, probes: 100 };
/** Bends the same way this close are one corner. Sharper than this, they are two, unless they are the tip of a spike. */
const TIGHT = { spanM: 12, angleDeg: 135, tipM: 8 };
/**
 * Bends are also one corner, rounded or cut between two points, where they are short beside their straights. Between
 * long straights, a wobble to the other side is part of it too.
 */
const ROUNDED = { spanM: 55, timesShorter: 1.5, straightM: 100 };
/** A bend under this does not end a straight. */
const SLIGHT_DEG = 20;

/** The size of this trace's noise, from how far it typically lies from its own chord. */
export function noiseToleranceM(trace: Trace, along: Float64Array): number {
  const { overM, probes } = ROUGHNESS;
  const chordAlong = new Float64Array(2);
  const asideM = Float64Array.from({ length: probes }, (_, i) => {
    const atM = (along[along.length - 1] * (i + 0.5)) / probes;
    const chord = [pointAt(trace, along, atM - overM), pointAt(trace, along, atM + overM)];
    chordAlong[1] = metresBetween(chord[0], chord[1]);
    return nearestAlong(chord, chordAlong, pointAt(trace, along, atM), 0, Infinity).awayM;
  });
  const roughnessM = asideM.sort()[probes >> 1];
  return Math.min(WIGGLE.mostM, Math.max(WIGGLE.leastM, WIGGLE.timesRoughness * roughnessM));
}

function outlineBends(trace: Trace, along: Float64Array, wiggleM: number): Bend[] {
  const kept = simplifiedIndexes(trace, wiggleM);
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
  return isOneSided(run) && (spanM < TIGHT.tipM || Math.abs(netDeg(run)) <= TIGHT.angleDeg);
}

/** The trace's bends, in order, with wiggles under `wiggleM` left out and each rounded corner as one. */
export function bendsOf(trace: Trace, along: Float64Array, wiggleM: number): Bend[] {
  function isRounded(run: Bend[], spanM: number): boolean {
    const straightM = Math.min(run[0].beforeM, run[run.length - 1].afterM);
    const areTwoCorners = run.filter(isSquare).length > 1 && spanM >= MIN_GAP_IN_TOLERANCES * wiggleM;
    return (
      !areTwoCorners && straightM >= (isOneSided(run) ? ROUNDED.timesShorter * spanM : ROUNDED.straightM)
    );
  }
  const tight = merged(outlineBends(trace, along, wiggleM), TIGHT.spanM, isTight);
  return merged(withoutSlight(tight), ROUNDED.spanM, isRounded);
}
