import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import { LANDMARK_KINDS, type Landmark, type LandmarkKind } from '@sentier/core/route/ground';
import type { GroundFeature } from './groundIndex';
import type { FeatureKind } from './groundTags';
import type { SampledTrace } from './sampledTrace';

/** A route passes what lies this near. Walkers step aside for a hut, and a summit's path may stop below it. */
const PASSES_WITHIN_M: Record<LandmarkKind, number> = {
  hut: 150,
  water: 50,
  summit: 60,
  pass: 75,
  lake: 75,
  parking: 60,
};
export const LANDMARK_REACH_M = Math.max(...Object.values(PASSES_WITHIN_M));

/** How near a feature must be to name a route's start. The one that is nearest for its reach wins. */
const NAMES_START_WITHIN_M: Partial<Record<FeatureKind, number>> = {
  settlement: 2500,
  hut: 400,
  pass: 400,
  summit: 200,
  lake: 300,
  locality: 400,
};
export const START_PLACE_REACH_M = Math.max(...Object.values(NAMES_START_WITHIN_M));

const SAME_VISIT_M = 500; // Switchbacks below a hut, and a town's row of taps, are one visit.
const SAME_PARKING_M = 2000; // A town has dozens, and one will do.
const MAX_VISITS = 20; // Bounds the list of a route that goes round and round.

const isLandmark = (kind: FeatureKind): kind is LandmarkKind => LANDMARK_KINDS.some((one) => one === kind);

function visitsTo(sampled: SampledTrace, { kind, name, drinkable, lines }: GroundFeature): Landmark[] {
  if (!isLandmark(kind)) return [];
  const distancesM = sampled.distancesTo(lines, PASSES_WITHIN_M[kind]);
  const awayM = (sample: number): number => distancesM.get(sample) ?? Infinity;
  return sampled
    .stretchesOf(distancesM.keys(), SAME_VISIT_M)
    .slice(0, MAX_VISITS)
    .map(({ samples }) => {
      const nearest = samples.reduce((best, sample) => (awayM(sample) < awayM(best) ? sample : best));
      return { kind, name, atM: Math.round(nearest * sampled.stepM), drinkable };
    });
}

/** Whether a landmark adds nothing to the last one of its kind, such as a hut's building beside its node. */
function repeats(last: Landmark, next: Landmark): boolean {
  if (next.kind === 'parking') return next.atM - last.atM < SAME_PARKING_M;
  return next.atM - last.atM < SAME_VISIT_M && (!last.name || !next.name || last.name === next.name);
}

/** Of two that repeat each other, drinking water is kept, then the one with a name. */
const priorityOf = ({ drinkable, name }: Landmark): number => (drinkable ? 2 : 0) + (name ? 1 : 0);

export function landmarksAlong(sampled: SampledTrace, features: GroundFeature[]): Landmark[] {
  const byPlace = (a: Landmark, b: Landmark): number =>
    a.atM - b.atM || (a.name ?? '').localeCompare(b.name ?? '', 'fr');
  const visits = features.flatMap((feature) => visitsTo(sampled, feature)).sort(byPlace);
  return LANDMARK_KINDS.flatMap((kind) => {
    const listed: Landmark[] = [];
    for (const visit of visits.filter((one) => one.kind === kind)) {
      const last = listed.at(-1);
      if (!last || !repeats(last, visit)) listed.push(visit);
      else if (priorityOf(visit) > priorityOf(last)) listed[listed.length - 1] = visit;
    }
    return listed;
  }).sort(byPlace);
}

export function startPlaceOf(start: Position, features: GroundFeature[]): string | null {
  let nearest = { name: null as string | null, shareOfReach: 1 };
  for (const { kind, name, lines } of features) {
    const shareOfReach = metresBetween(start, lines[0][0]) / (NAMES_START_WITHIN_M[kind] ?? NaN);
    if (name && shareOfReach < nearest.shareOfReach) nearest = { name, shareOfReach };
  }
  return nearest.name;
}
