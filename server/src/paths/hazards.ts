// A route's hazards: from the tags of the ways that it takes, the ladders on them, the glaciers under it, and the
// stretches that follow no path although the map covers them.
import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import { nearestAlong, pointAt } from '@sentier/core/geo/trace';
import { HAZARDS, type Ground, type HazardSection } from '@sentier/core/route/ground';
import { isCovered } from '@sentier/core/route/turns/turnLists';
import type { GroundFeature, GroundIndex } from './groundIndex';
import { ON_TRACE_M, SAME_PLACE_M, tunnelsAndBridges, type TraceMatch } from './matchTrace';
import { extentAround, type SampledTrace } from './sampledTrace';
import { gapsBetween, mergeSpans, spanLengthM, totalLengthM, type Span } from './spans';

const MIN_OFF_PATH_M = 200; // Less is a short cut, or a path drawn askew.
const SAME_SECTION_M = 20; // A shorter break is a flaw in the match, and no respite.
const LADDER_HALF_LENGTH_M = 5; // For a ladder mapped as a node, which has none.
const GLACIER_EDGE_M = 15; // A trace that gets no deeper runs beside the ice, and is drawn a little off.
const NEAR_DATA_M = 500; // The map covers a place that has some of its data this near,
const AMID_DATA_M = { least: 1000, most: 6000 }; // or on all four sides: a massif has few paths, a border has one side.
const COVERAGE_PROBE_M = 500;
const SHARE_DECIMALS = 2;

function laddersOn({ trace, along }: SampledTrace, { ways }: TraceMatch, ladders: Position[]): Span[] {
  return ladders.flatMap((ladder) =>
    ways.flatMap(({ fromM, toM, edges }) => {
      const isNode = (node: Position): boolean => metresBetween(node, ladder) < SAME_PLACE_M;
      const { atM, awayM } = nearestAlong(trace, along, ladder, fromM, toM);
      if (awayM > ON_TRACE_M || !edges.some(({ line }) => line.some(isNode))) return [];
      return { fromM: atM - LADDER_HALF_LENGTH_M, toM: atM + LADDER_HALF_LENGTH_M };
    }),
  );
}

function overGlacier(sampled: SampledTrace, { lines }: GroundFeature, offGround: Span[]): Span[] {
  const onIce = [...sampled.inside(lines)].filter((i) => !isCovered(offGround, i * sampled.stepM));
  if (onIce.length === 0) return [];
  const atEdge = sampled.distancesTo(lines, GLACIER_EDGE_M);
  return sampled.stretchesOf(onIce).filter(({ samples }) => samples.some((i) => !atEdge.has(i)));
}

function isMapped(index: GroundIndex, place: Position): boolean {
  if (index.hasDataIn(extentAround([place], NEAR_DATA_M))) return true;
  const inner = extentAround([place], AMID_DATA_M.least);
  const [west, south, east, north] = extentAround([place], AMID_DATA_M.most);
  return (
    index.hasDataIn([west, south, inner[0], inner[1]]) &&
    index.hasDataIn([inner[2], south, east, inner[1]]) &&
    index.hasDataIn([west, inner[3], inner[0], north]) &&
    index.hasDataIn([inner[2], inner[3], east, north])
  );
}

/** Sorts the long stretches that follow no path. One that leaves the map anywhere may well have a path. */
function pathlessSpans(
  { trace, along, lengthM }: SampledTrace,
  { nearPaths, untilM }: TraceMatch,
  index: GroundIndex,
): { offPath: Span[]; unchecked: Span[] } {
  const sorted = { offPath: [] as Span[], unchecked: [] as Span[] };
  for (const gap of gapsBetween(nearPaths, lengthM).filter((span) => spanLengthM(span) >= MIN_OFF_PATH_M)) {
    const probes = Math.ceil(spanLengthM(gap) / COVERAGE_PROBE_M);
    const probesM = Array.from({ length: probes + 1 }, (_, i) => gap.fromM + (spanLengthM(gap) * i) / probes);
    const isKnown = gap.toM <= untilM && probesM.every((atM) => isMapped(index, pointAt(trace, along, atM)));
    sorted[isKnown ? 'offPath' : 'unchecked'].push(gap);
  }
  return sorted;
}

/** The hazards of the ways and the ground that a trace takes, unmerged. */
export function mappedHazards(sampled: SampledTrace, match: TraceMatch, index: GroundIndex): HazardSection[] {
  const features = index.featuresIn(sampled.extents(ON_TRACE_M));
  const ladders = features.flatMap(({ kind, lines }) => (kind === 'ladder' ? lines[0] : []));
  const glaciers = features.filter(({ kind }) => kind === 'glacier');
  const offGround = tunnelsAndBridges(match);
  return [
    ...match.ways.flatMap(({ fromM, toM, edges }) =>
      index.hazardsOf(edges[0].wayId).map((hazard) => ({ hazard, fromM, toM })),
    ),
    ...laddersOn(sampled, match, ladders).map((span) => ({ ...span, hazard: 'ladder' as const })),
    ...glaciers
      .flatMap((glacier) => overGlacier(sampled, glacier, offGround))
      .map(({ fromM, toM }) => ({ fromM, toM, hazard: 'glacier' as const })),
  ];
}

export function surveyHazards(
  sampled: SampledTrace,
  match: TraceMatch,
  index: GroundIndex,
): Pick<Ground, 'hazardSections' | 'groundCoverage'> {
  const { lengthM } = sampled;
  const { offPath, unchecked } = pathlessSpans(sampled, match, index);
  const mapped = mappedHazards(sampled, match, index);
  const hazardSections = HAZARDS.flatMap((hazard) => {
    const spans = hazard === 'off_path' ? offPath : mapped.filter((section) => section.hazard === hazard);
    return mergeSpans(spans, SAME_SECTION_M).map((span) => {
      const toM = Math.min(Math.round(lengthM), Math.round(span.toM));
      return { hazard, fromM: Math.max(0, Math.min(toM - 1, Math.round(span.fromM))), toM };
    });
  });

  const shareOf = (spanM: number): number => Number((spanM / lengthM).toFixed(SHARE_DECIMALS));
  const graded = new Set(match.ways.filter(({ edges }) => index.isGraded(edges[0].wayId)));
  const roads = match.ways.filter((way) => !graded.has(way) && way.edges[0].isRoadOrTrack);
  return {
    hazardSections: hazardSections.sort((a, b) => a.fromM - b.fromM),
    groundCoverage: {
      checkedShare: index.hasGrades ? shareOf(lengthM - totalLengthM(unchecked)) : 0,
      gradedShare: shareOf(totalLengthM(mergeSpans([...graded], 0))),
      roadShare: shareOf(totalLengthM(mergeSpans(roads, 0))),
    },
  };
}
