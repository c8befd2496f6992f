// Where a route uses one path twice, two hypotheses fit the same fixes: going out along an out-and-back looks just like
// coming back along it in reverse, and one lap looks like the next. Noise must not decide which of them leads, so a
// preference does: outright on one path, and as a switch margin on paths side by side.
import { lengthOf } from '../geo/segment';
import { costed, likeliestFirst, type Hypothesis, type Move } from './hypotheses';

/** Two passes over one path mostly lie this near each other. */
export const SAME_PATH_M = 10;
/** They can lie this far apart, but so can the legs of a switchback. */
const SIDE_BY_SIDE_M = 18;
/** Where the preference is by less than this, the costs decide: the walker may have cut a corner. */
const PREFERENCE_MARGIN_M = 250;
/** A rival on the same path is kept this much dearer than the leader, ready for where the paths part. */
const HANDICAP_COST = 1.5;
/** A rival on a path alongside must be this much cheaper to lead, since one error can favour it for long. */
const SWITCH_MARGIN_COST = 6;

export interface Preference {
  /** Less is preferred. */
  remotenessM(hypothesis: Hypothesis): number;
  /** Whether there is ground to prefer it to a cheaper one on another path. */
  isFirm(hypothesis: Hypothesis): boolean;
}

/** Whether both have the walker going the same way over the ground, within `widthM` of each other. */
export function overlap(a: Hypothesis, b: Hypothesis, widthM: number): boolean {
  const cosine = a.at.tangent.x * b.at.tangent.x + a.at.tangent.y * b.at.tangent.y;
  if (cosine * a.direction * b.direction <= 0) return false;
  return lengthOf(a.at.offset.x - b.at.offset.x, a.at.offset.y - b.at.offset.y) < widthM;
}

/** Those that are not clearly more remote than the least. */
function preferredOf(hypotheses: Hypothesis[], { remotenessM }: Preference): Hypothesis[] {
  const limitM = Math.min(...hypotheses.map(remotenessM)) + PREFERENCE_MARGIN_M;
  return hypotheses.filter((each) => remotenessM(each) <= limitM);
}

function setCost(hypothesis: Hypothesis, cost: number): void {
  hypothesis.transitionCost += cost - hypothesis.cost;
  hypothesis.cost = cost;
}

/** Gives the preferred one on the cheapest's path its cost, and puts the others behind. Changes them in place. */
function settleSamePath(ranked: Hypothesis[], preference: Preference, move: Move): Hypothesis[] {
  const [cheapest] = ranked;
  const samePath = ranked.filter((other) => other === cheapest || overlap(cheapest, other, SAME_PATH_M));
  if (samePath.length === 1) return ranked;
  const preferred = preferredOf(samePath, preference);
  const { cost } = cheapest;
  if (preferred[0] !== cheapest) {
    const { emissionCost, slipM } = cheapest;
    const leader = costed(Object.assign(preferred[0], { emissionCost, slipM }), move);
    setCost(leader, cost);
  }
  for (const rival of samePath) {
    if (!preferred.includes(rival)) setCost(rival, Math.max(rival.cost, cost + HANDICAP_COST));
  }
  return likeliestFirst(ranked);
}

/** Ranks fresh hypotheses, leader first. Among those that overlap, the least remote is preferred. */
export function rankWithOverlaps(hypotheses: Hypothesis[], preference: Preference, move: Move): Hypothesis[] {
  const ranked = settleSamePath(likeliestFirst(hypotheses), preference, move);
  const [best] = ranked;
  const alongside = ranked.filter(
    (other) =>
      other === best || (other.cost < best.cost + SWITCH_MARGIN_COST && overlap(best, other, SIDE_BY_SIDE_M)),
  );
  const leader = alongside.length > 1 ? preferredOf(alongside, preference)[0] : best;
  return leader === best || !preference.isFirm(leader)
    ? ranked
    : [leader, ...ranked.filter((other) => other !== leader)];
}
