// Where a route uses one path twice, two hypotheses fit the same fixes: going out along an out-and-back looks just like
// coming back along it in reverse, and one lap looks like the next. Noise must not decide which of them leads.
import { metresBetween } from '../geo/sphere';
import { pointAt } from '../geo/trace';
import type { Course } from './course';
import { costOf, noiseReachM, type Hypothesis, type Move } from './hypotheses';

/** A rival with this much headway is no fresh turn-back: it has pointed the other way all along. */
const LONG_RUN_M = 100;
/** Further apart along the route than noise or a cut corner can explain. */
const ELSEWHERE_M = 60;
/** Laps are longer than this, and a pair of switchback legs is shorter. */
const MIN_LAP_M = 300;
/** A gap that hides this much route may hide a change of lap. */
const LONG_GAP_M = 100;
/** Two recordings of one path can lie this far apart. The legs of a switchback lie further. */
const SAME_PATH_M = 12;
/** Headway that shows two hypotheses to move together: to prefer the drawn direction, and to hold a rival back. */
const OVERLAP_RUN_M = { atStart: 20, later: 50 };
/** An overlapping rival is kept this much dearer than the leader. */
const OVERLAP_HANDICAP_COST = 1;
/** Hysteresis: a rival must be this much cheaper to take the lead. */
const SWITCH_MARGIN_COST = 3;

/** `contraryM` is the ground covered since the hypothesis began to lead against the direction of travel. */
export function hasLongRun({ runM }: Hypothesis, contraryM: number, { chordM }: Move): boolean {
  return runM > LONG_RUN_M + contraryM + 2 * chordM;
}

export function isElsewhere(a: Hypothesis, b: Hypothesis, { chordM, sec }: Move): boolean {
  return Math.abs(a.simplifiedM - b.simplifiedM) > ELSEWHERE_M + Math.max(chordM, b.paceMps * sec);
}

export function continues(later: Hypothesis, earlier: Hypothesis, move: Move): boolean {
  return later.direction === earlier.direction && !isElsewhere(later, earlier, move);
}

function isAnotherLap(a: Hypothesis, b: Hypothesis): boolean {
  return a.direction === b.direction && Math.abs(a.simplifiedM - b.simplifiedM) > MIN_LAP_M;
}

export function overlap(course: Course, a: Hypothesis, b: Hypothesis, move: Move): boolean {
  if (a.direction === b.direction ? !isAnotherLap(a, b) : !isElsewhere(a, b, move)) return false;
  const { simplifiedTrace: trace, simplifiedAlong: along } = course;
  return (
    metresBetween(pointAt(trace, along, a.simplifiedM), pointAt(trace, along, b.simplifiedM)) < SAME_PATH_M
  );
}

/** Puts `preferred` first unless it is clearly beaten, or the fixes have left it for another path. */
export function withFirst(ranked: Hypothesis[], preferred: Hypothesis | undefined, move: Move): Hypothesis[] {
  const [best] = ranked;
  const hasForked = !preferred || preferred.awayM - best.awayM > SAME_PATH_M + move.noiseM;
  if (hasForked || costOf(preferred, move) > costOf(best, move) + SWITCH_MARGIN_COST) return ranked;
  return [preferred, ...ranked.filter((other) => other !== preferred)];
}

export function withSameLapFirst(ranked: Hypothesis[], previous: Hypothesis, move: Move): Hypothesis[] {
  if (previous.paceMps * move.sec > LONG_GAP_M || !isAnotherLap(ranked[0], previous)) return ranked;
  const successor = ranked.find((each) => continues(each, previous, move));
  return successor && successor.slipM < noiseReachM(move) ? withFirst(ranked, successor, move) : ranked;
}

/** A walker who has just set off is going in the drawn direction, if that fits too. Null if nothing changes. */
export function withForwardFirst(course: Course, ranked: Hypothesis[], move: Move): Hypothesis[] | null {
  const [best] = ranked;
  if (best.direction === 1 || best.runM < OVERLAP_RUN_M.atStart) return null;
  const forward = ranked.find(
    (each) => each.direction === 1 && each.runM > best.runM / 2 && overlap(course, each, best, move),
  );
  if (!forward) return null;
  const transitionCost = best.transitionCost - OVERLAP_HANDICAP_COST;
  const promoted = { ...forward, transitionCost, emissionCost: best.emissionCost };
  return [promoted, ...ranked.filter((other) => other !== forward)];
}

/** Takes from the rivals that overlap the leader whatever edge they have gained on the shared path. */
export function withOverlapsBehind(course: Course, ranked: Hypothesis[], move: Move): Hypothesis[] {
  const [leader] = ranked;
  const floorCost = leader.transitionCost + OVERLAP_HANDICAP_COST;
  return ranked.map((rival) => {
    const hasEdge = rival.transitionCost < floorCost || rival.emissionCost < leader.emissionCost;
    if (!hasEdge || rival.runM < OVERLAP_RUN_M.later || !overlap(course, rival, leader, move)) return rival;
    return {
      ...rival,
      transitionCost: Math.max(floorCost, rival.transitionCost),
      emissionCost: Math.max(leader.emissionCost, rival.emissionCost),
    };
  });
}
