import { shapeIndexes } from '../../geo/simplify';
import { bearingDeg, metresBetween, turnDeg } from '../../geo/sphere';
import { pointAt, type Trace } from '../../geo/trace';

/** A change of direction that shows in the trace's shape. */
export interface Corner {
  atM: number;
  /** Right is positive. */
  angleDeg: number;
  /** The trace goes back the way it came. */
  isReversal: boolean;
}

/** Smaller wiggles are GPS noise or drawing error. */
const WIGGLE_M = 5;
/** Bends the same way within this distance are one rounded corner. */
const ROUNDED_M = 12;
const CLEAR = { angleDeg: 60, legM: 35 };
const CLEAR_BETWEEN_STRAIGHTS = { angleDeg: 40, legM: 100 };
/** Two square corners this close are a dog-leg: the short leg between them does not make them unclear. */
const DOG_LEG = { angleDeg: 70, leastM: 10 };
const HAIRPIN = { angleDeg: 115, widthM: 30, legM: 400, inSeries: 3 };
const REVERSAL = { angleDeg: 150, leastM: 15, exactM: 2, recordedM: 12, recordedOverM: [40, 80, 160] };

interface Bend {
  atM: number;
  angleDeg: number;
  beforeM: number;
  afterM: number;
}

function bendsOf(trace: Trace, along: Float64Array): Bend[] {
  const kept = shapeIndexes(trace, WIGGLE_M);
  const bends: Bend[] = [];
  let inDeg = bearingDeg(trace[0], trace[kept[1]]);
  let bendFromM = 0;
  for (let k = 1; k < kept.length - 1; k++) {
    const outDeg = bearingDeg(trace[kept[k]], trace[kept[k + 1]]);
    const angleDeg = turnDeg(inDeg, outDeg);
    inDeg = outDeg;
    const atM = along[kept[k]];
    const afterM = along[kept[k + 1]] - atM;
    const last = bends[bends.length - 1];
    if (last && atM - bendFromM < ROUNDED_M && last.angleDeg * angleDeg > 0) {
      if (Math.abs(angleDeg) > Math.abs(last.angleDeg)) last.atM = atM;
      last.angleDeg += angleDeg;
      last.afterM = afterM;
    } else {
      bends.push({ atM, angleDeg, beforeM: atM - along[kept[k - 1]], afterM });
      bendFromM = atM;
    }
  }
  return bends;
}

/** The bends that make up switchbacks: hairpins that follow one another, to alternate sides. */
function switchbacksIn(bends: Bend[]): Set<Bend> {
  const hairpins: { bends: Bend[]; angleDeg: number }[] = [];
  for (let i = 0; i < bends.length; i++) {
    let { angleDeg } = bends[i];
    let end = i + 1;
    while (bends[end]?.angleDeg * angleDeg > 0 && bends[end].atM - bends[i].atM <= HAIRPIN.widthM) {
      angleDeg += bends[end++].angleDeg;
    }
    if (Math.abs(angleDeg) < HAIRPIN.angleDeg) continue;
    hairpins.push({ bends: bends.slice(i, end), angleDeg });
    i = end - 1;
  }
  const silent = new Set<Bend>();
  let first = 0;
  hairpins.forEach((hairpin, i) => {
    const next = hairpins[i + 1];
    if (next?.angleDeg * hairpin.angleDeg < 0 && next.bends[0].atM - hairpin.bends[0].atM <= HAIRPIN.legM)
      return;
    const series = hairpins.slice(first, i + 1);
    if (series.length >= HAIRPIN.inSeries)
      for (const one of series) one.bends.forEach((bend) => silent.add(bend));
    first = i + 1;
  });
  return silent;
}

function isClear({ angleDeg, beforeM, afterM }: Bend, previous?: Bend, next?: Bend): boolean {
  const sizeDeg = Math.abs(angleDeg);
  const legM = Math.min(beforeM, afterM);
  if ([CLEAR, CLEAR_BETWEEN_STRAIGHTS].some((least) => sizeDeg >= least.angleDeg && legM >= least.legM))
    return true;
  const [other, otherLegM] = beforeM < afterM ? [previous, previous?.beforeM] : [next, next?.afterM];
  return (
    legM >= DOG_LEG.leastM &&
    Math.min(sizeDeg, Math.abs(other?.angleDeg ?? 0)) >= DOG_LEG.angleDeg &&
    Math.min(Math.max(beforeM, afterM), otherLegM ?? 0) >= CLEAR.legM
  );
}

/** The trace's clear turns and its reversals, in order. Curves, wiggles and switchbacks are left out. */
export function cornersOf(trace: Trace, along: Float64Array): Corner[] {
  const lengthM = along[along.length - 1];
  const apartM = (atM: number, overM: number): number =>
    metresBetween(pointAt(trace, along, atM - overM), pointAt(trace, along, atM + overM));
  const retraces = (atM: number, overM: number, withinM: number): boolean =>
    atM >= overM && atM + overM <= lengthM && apartM(atM, overM) <= withinM;

  const bends = bendsOf(trace, along);
  const switchbacks = switchbacksIn(bends);
  const corners: Corner[] = [];
  bends.forEach((bend, i) => {
    const { atM, angleDeg } = bend;
    const isSharp = Math.abs(angleDeg) >= REVERSAL.angleDeg;
    const isSwitchback = switchbacks.has(bend);
    const isReversal =
      isSharp &&
      (isSwitchback
        ? retraces(atM, Math.min(bend.beforeM, bend.afterM), REVERSAL.exactM / 2)
        : [1, 2].every((times) => retraces(atM, times * REVERSAL.leastM, REVERSAL.exactM)) ||
          REVERSAL.recordedOverM.every((overM) => retraces(atM, overM, REVERSAL.recordedM)));
    if (isReversal || (!isSwitchback && isClear(bend, bends[i - 1], bends[i + 1]))) {
      corners.push({ atM, angleDeg, isReversal });
    }
  });
  return corners;
}
