// Snapping. Valhalla knows only the SAC grade, so each way that it finds is surveyed, and asked for again with its
// hazards closed off, until one is clear.
import type { Position } from '@sentier/core/geo/sphere';
import { pointAt, withoutRepeats } from '@sentier/core/geo/trace';
import { hazardsOf, type Hazard, type HazardSection } from '@sentier/core/route/ground';
import type { ActivityKind } from '@sentier/core/route/model';
import { groundIndexAt } from './groundIndex';
import { DEMANDING_GRADE } from './groundTags';
import { mappedHazards } from './hazards';
import { planMatch } from './matchPlan';
import { readMatch, SAME_PLACE_M } from './matchTrace';
import { toLocation } from './pathGraph';
import type { PathData } from './paths';
import { SampledTrace } from './sampledTrace';
import { MAX_EXCLUDED_PLACES } from './valhallaConfig';

export interface SnappedWay {
  /** Null where no path joins the two places, or only a hazardous one. */
  line: Position[] | null;
  /** Those of the line. With no line, those of the way that was not taken. */
  hazards: Hazard[];
}

interface SurveyedWay {
  line: Position[];
  sections: (HazardSection & { middle: Position })[];
}

const HARDEST_GRADE = 6;
/** Each takes a few milliseconds, and a cliff seldom has more ways up. */
const MAX_DETOURS = 5;

const onFoot = (maxGrade: number): object => ({
  costing: 'pedestrian',
  costing_options: { pedestrian: { max_hiking_difficulty: maxGrade, use_tracks: 1 } },
});
const COSTINGS: Record<ActivityKind, object> = {
  hike: onFoot(DEMANDING_GRADE),
  cycle: { costing: 'bicycle', costing_options: { bicycle: { bicycle_type: 'hybrid' } } },
};

async function findWay(
  { graph, indexFile }: PathData,
  ends: [Position, Position],
  options: object,
): Promise<SurveyedWay | null> {
  const line = await graph.route(ends, options);
  if (!line) return null;
  const trace = withoutRepeats(line);
  if (trace.length < 2) return { line, sections: [] };
  const [sampled, index] = [new SampledTrace(trace), groundIndexAt(indexFile)];
  const { pieces, untilM } = planMatch(sampled, [], index);
  const plan = { pieces: pieces.filter(({ isNearHazard }) => isNearHazard), untilM };
  // The line is the graph's own, so even a few metres of a hazard are real.
  const match = readMatch(sampled, plan, await graph.match(plan.pieces), SAME_PLACE_M);
  const sections = mappedHazards(sampled, match, index).map((section) => ({
    ...section,
    middle: pointAt(trace, sampled.along, (section.fromM + section.toM) / 2),
  }));
  return { line, sections };
}

/** A way that takes no hazard but demanding paths. Failing that, a hazardous one if the caller allows it. */
export async function safeWay(
  data: PathData,
  ends: [Position, Position],
  activity: ActivityKind,
  allowsHazards: boolean,
): Promise<SnappedWay> {
  const closed: object[] = [];
  let hazardous: SurveyedWay | null = null;
  for (let detour = 0; detour <= MAX_DETOURS && closed.length <= MAX_EXCLUDED_PLACES; detour++) {
    const way = await findWay(data, ends, { ...COSTINGS[activity], exclude_locations: closed });
    if (!way) break;
    const avoided = way.sections.filter(({ hazard }) => hazard !== 'demanding');
    if (avoided.length === 0) return { line: way.line, hazards: hazardsOf(way.sections) };
    hazardous ??= way;
    closed.push(...avoided.map(({ middle }) => toLocation(middle)));
  }
  hazardous ??= await findWay(data, ends, onFoot(HARDEST_GRADE));
  const hazards = hazardsOf(hazardous?.sections ?? []);
  // A way on foot that has nothing to avoid is closed to this bike for another reason.
  if (!hazardous || hazards.every((hazard) => hazard === 'demanding')) return { line: null, hazards: [] };
  return { line: allowsHazards ? hazardous.line : null, hazards };
}
