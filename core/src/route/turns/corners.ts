import { metresBetween } from '../../geo/sphere';
import { nearestAlong, pointAt, type Trace } from '../../geo/trace';
import { MIN_GAP_IN_TOLERANCES, bendsOf, isSquare, noiseToleranceM, type Bend } from './bends';

/** A change of direction that shows in the trace's shape. */
export interface Corner {
  atM: number;
  /** Right is positive. */
  angleDeg: number;
  /** The trace goes back the way it came. */
  isReversal: boolean;
}

const CLEAR = { angleDeg: 55, legM: 35 }; // A walker sees this as a corner, and not as the path winding.
const CLEAR_BETWEEN_STRAIGHTS = { angleDeg: 40, legM: 100 }; // Long straights make a gentler one stand out.
const MIN_LEG_IN_TOLERANCES = 5; // Noise alone can draw a shorter straight.
const MAX_STAGGERED_CORNERS = 4; // More in quick succession are a scribble, such as a receiver draws at rest.
const HAIRPIN = { angleDeg: 115, widthM: 30, legM: 150 }; // Street corners are squarer, or farther apart.
const TIGHT_HAIRPIN = { angleDeg: 140, legM: 400 }; // A mountain road's hairpins are sharper, with longer legs.
const MIN_SWITCHBACK_HAIRPINS = 3; // Two may be a Z between two junctions.
const REVERSAL_DEG = 150; // Noise opens a true turn-back by up to 30°.
const RETRACE_SLACK_SHARE = 0.5; // Noise lengthens the way out and the way back unequally, by up to this.
/** The way back is the way out if it is `withinM` of it at each of `overM`. A rest's drift never gets `awayM` away. */
const RETRACED = [
  { withinM: 1, overM: [10, 20], awayM: 18 },
  { withinM: 2, overM: [15, 30], awayM: 20 },
  { withinM: 7, overM: [20, 40, 80], awayM: 40 },
  { withinM: 12, overM: [40, 80, 160], awayM: 40 },
];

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
    const { legM } = Math.abs(hairpin.angleDeg) < TIGHT_HAIRPIN.angleDeg ? HAIRPIN : TIGHT_HAIRPIN;
    if (next?.angleDeg * hairpin.angleDeg < 0 && next.bends[0].atM - hairpin.bends[0].atM <= legM) return;
    const series = hairpins.slice(first, i + 1);
    if (series.length >= MIN_SWITCHBACK_HAIRPINS)
      for (const one of series) one.bends.forEach((bend) => silent.add(bend));
    first = i + 1;
  });
  return silent;
}

function isClear({ angleDeg, beforeM, afterM }: Bend, toleranceM: number): boolean {
  const legM = Math.min(beforeM, afterM);
  return (
    legM >= MIN_LEG_IN_TOLERANCES * toleranceM &&
    [CLEAR, CLEAR_BETWEEN_STRAIGHTS].some(
      (least) => Math.abs(angleDeg) >= least.angleDeg && legM >= least.legM,
    )
  );
}

/** Square corners in quick succession, such as a dog-leg: the short legs between them do not make them unclear. */
function staggeredIn(bends: Bend[], toleranceM: number): Set<Bend> {
  const staggered = new Set<Bend>();
  let run: Bend[] = [];
  bends.forEach((bend, i) => {
    run.push(bend);
    if (bend.afterM < CLEAR.legM && i < bends.length - 1) return;
    const shortestM = run.reduce((least, one) => Math.min(least, one.beforeM, one.afterM), Infinity);
    const isStaggered = shortestM < CLEAR.legM && shortestM >= MIN_GAP_IN_TOLERANCES * toleranceM;
    if (isStaggered && run.length <= MAX_STAGGERED_CORNERS && run.every(isSquare))
      for (const one of run) staggered.add(one);
    run = [];
  });
  return staggered;
}

/** The trace's clear corners and its reversals, in order. Curves, noise and switchbacks are left out. */
export function cornersOf(trace: Trace, along: Float64Array): Corner[] {
  const apartM = (aM: number, bM: number): number =>
    metresBetween(pointAt(trace, along, aM), pointAt(trace, along, bM));

  function retraces(atM: number, overM: number, withinM: number): boolean {
    if (atM < overM || atM + overM > along[along.length - 1]) return false;
    const onWayBack = pointAt(trace, along, atM + overM);
    const slackM = RETRACE_SLACK_SHARE * overM;
    return nearestAlong(trace, along, onWayBack, atM - overM - slackM, atM - overM + slackM).awayM <= withinM;
  }

  const toleranceM = noiseToleranceM(trace, along);
  const bends = bendsOf(trace, along, toleranceM);
  const switchbacks = switchbacksIn(bends);
  const staggered = staggeredIn(bends, toleranceM);
  return bends.flatMap((bend) => {
    const { atM, angleDeg } = bend;
    const isSwitchback = switchbacks.has(bend);
    const isReversal =
      Math.abs(angleDeg) >= REVERSAL_DEG &&
      (isSwitchback
        ? retraces(atM, Math.min(bend.beforeM, bend.afterM), RETRACED[0].withinM)
        : RETRACED.some(
            ({ withinM, overM, awayM }) =>
              overM.every((oneM) => retraces(atM, oneM, withinM)) &&
              overM.some((oneM) => apartM(atM, atM + oneM) >= awayM),
          ));
    const isAnnounced = isReversal || (!isSwitchback && (isClear(bend, toleranceM) || staggered.has(bend)));
    return isAnnounced ? [{ atM, angleDeg, isReversal }] : [];
  });
}
