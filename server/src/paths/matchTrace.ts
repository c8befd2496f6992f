// Places Valhalla's answers along a trace: its junctions, and the ways that it takes.
import { metresBetween, turnDeg, type Position } from '@sentier/core/geo/sphere';
import { nearestAlong } from '@sentier/core/geo/trace';
import type { Branch, Junction } from '@sentier/core/route/turns/junction';
import { isCovered, type NetworkMatch } from '@sentier/core/route/turns/turnLists';
import { SAMPLE_STEP_M, type MatchPiece, type MatchPlan } from './matchPlan';
import { stepsOf, type MatchedEdge, type MatchedJunction } from './matchSteps';
import type { SampledTrace } from './sampledTrace';
import { mergeSpans, spanLengthM, type Span } from './spans';

/** A stretch of the trace that follows one way. */
export interface WaySpan extends Span {
  edges: MatchedEdge[];
}

export interface TraceMatch extends NetworkMatch {
  ways: WaySpan[];
  /** Wider than `covered`: also where the trace is beside paths that do not join. */
  nearPaths: Span[];
  /** Nothing is known past this, where the budget ran out. */
  untilM: number;
}

export interface MatchAnswer {
  query: keyof MatchPiece['queries'];
  /** Null where Valhalla found no path. */
  json: string | null;
}

/** One for each piece. It ends early where time ran out. */
export type MatchAnswers = MatchAnswer[];

export const ON_TRACE_M = 25; // A path farther than this from the trace is not the one that it follows.
const CROSSROADS_M = 9; // Junctions this close are one crossroads to someone who stands in it.
const ROUNDABOUT_M = 150; // The longest way round that is still one turn.
const SPUR_M = 70; // A match that is back at a junction within this only entered a side path, after a stray sample.
export const SAME_PLACE_M = 1; // Valhalla rounds positions to about a tenth of this.
const MIN_COVERED_M = 100; // A trace that is near paths for no longer than this only crosses them.
const REVERSAL_M = 12; // This near where the route turns back, "turn around" says it all.
const OVERSHOOT_M = 15; // A drawn or recorded trace that ends at a junction may go this far into the next way.

interface PlacedJunction extends MatchedJunction, Junction {
  isOwn: boolean;
}

/** A way's span, with the nodes by which the match enters and leaves it. It has none where the match breaks. */
interface OpenWaySpan extends WaySpan {
  entry?: Position;
  exit?: Position;
}

const apartDeg = (a: Branch, b: Branch): number => Math.abs(turnDeg(a.headingDeg, b.headingDeg));

/** Makes one junction of each crossroads and roundabout, and of each that the match left only to come back. */
function mergeJunctions(placed: PlacedJunction[]): PlacedJunction[] {
  const merged: PlacedJunction[] = [];
  for (const junction of placed) {
    const { matchM, exitM, place, ahead, entersRoundabout } = junction;
    const earlier = merged.findLastIndex(
      (one) => matchM - one.matchM < SPUR_M && metresBetween(one.place, place) < SAME_PLACE_M,
    );
    const last = merged.at(-1);
    if (earlier >= 0) {
      const [first] = merged.splice(earlier);
      const [, ...others] = [first.ahead, ...first.others].sort(
        (a, b) => apartDeg(a, ahead) - apartDeg(b, ahead),
      );
      merged.push({ ...first, matchM, exitM, ahead, entersRoundabout, others });
    } else if (last && matchM - last.matchM < (last.entersRoundabout ? ROUNDABOUT_M : CROSSROADS_M)) {
      merged[merged.length - 1] = {
        ...last,
        exitM,
        ahead,
        entersRoundabout,
        others: [...last.others, ...junction.others],
      };
    } else {
      merged.push(junction);
    }
  }
  return merged;
}

/** A way counts if the match goes through it, however short it is, or else follows it for a while. */
function isTaken(span: OpenWaySpan, overshootM: number): boolean {
  const { entry, exit } = span;
  return (entry && exit && metresBetween(entry, exit) >= SAME_PLACE_M) || spanLengthM(span) >= overshootM;
}

function addPiece(
  match: TraceMatch,
  { trace, along }: SampledTrace,
  piece: MatchPiece,
  { query, json }: MatchAnswer,
  overshootM: number,
): void {
  const { leg } = piece;
  const { samplesM } = piece.queries[query];
  const placed: PlacedJunction[] = [];
  const ways: OpenWaySpan[] = [];
  for (const { sample, ends, edges } of json ? stepsOf(json) : []) {
    const step = { fromM: samplesM[sample], toM: samplesM[sample + 1] };
    const isOwn = step.fromM >= piece.fromM && step.fromM < piece.toM;
    const nearFromM = Math.max(leg.fromM, step.fromM - SAMPLE_STEP_M);
    const nearToM = Math.min(leg.toM, step.toM + SAMPLE_STEP_M);
    const locate = (place: Position): { place: Position; atM: number; awayM: number } => {
      const { atM, awayM } = nearestAlong(trace, along, place, nearFromM, nearToM);
      return { place, atM, awayM };
    };
    if (ends.some((place) => locate(place).awayM > ON_TRACE_M)) continue;
    if (isOwn) match.nearPaths.push(step);
    const nodes = edges.slice(0, -1).map(({ line }) => locate(line[line.length - 1]));
    if (edges.length === 0 || nodes.some(({ awayM }) => awayM > ON_TRACE_M)) continue;
    if (isOwn) match.covered.push(step);

    edges.forEach((edge, i) => {
      const [entry, exit] = [nodes[i - 1], nodes[i]];
      const last = ways.at(-1);
      const goesOn = entry ? last?.edges[0].wayId === edge.wayId : last?.toM === step.fromM;
      if (!goesOn) ways.push({ fromM: entry?.atM ?? step.fromM, toM: 0, edges: [], entry: entry?.place });
      const way = ways[ways.length - 1];
      way.toM = exit?.atM ?? step.toM;
      way.exit = exit?.place;
      if (way.edges.at(-1) !== edge) way.edges.push(edge);
      if (exit && edge.junction) placed.push({ isOwn, atM: exit.atM, exitM: exit.atM, ...edge.junction });
    });
  }

  for (const way of ways.filter((one) => isTaken(one, overshootM))) {
    const [fromM, toM] = [
      Math.max(way.fromM, piece.fromM),
      Math.min(Math.max(way.fromM, way.toM), piece.toM),
    ];
    if (fromM <= toM) match.ways.push({ fromM, toM, edges: way.edges });
  }
  for (const { isOwn, atM, exitM, back, ahead, others } of mergeJunctions(placed)) {
    if (!isOwn || exitM - leg.fromM < REVERSAL_M || leg.toM - atM < REVERSAL_M) continue;
    // The network's order holds, also where the trace passes two junctions at one point.
    const afterM = Math.max(atM, (match.junctions.at(-1)?.exitM ?? 0) + SAME_PLACE_M);
    match.junctions.push({ atM: afterM, exitM: Math.max(exitM, afterM), back, ahead, others });
  }
}

export function readMatch(
  sampled: SampledTrace,
  { pieces, untilM }: MatchPlan,
  answers: MatchAnswers,
  overshootM = OVERSHOOT_M,
): TraceMatch {
  const all: TraceMatch = { junctions: [], covered: [], nearPaths: [], ways: [], untilM };
  answers.forEach((answer, i) => addPiece(all, sampled, pieces[i], answer, overshootM));
  const followed = (spans: Span[], gapM: number): Span[] =>
    mergeSpans(spans, gapM).filter(
      (span) => spanLengthM(span) > Math.min(MIN_COVERED_M, sampled.lengthM / 2),
    );
  const covered = followed(all.covered, SAME_PLACE_M);
  const nearPaths = followed(all.nearPaths, SAMPLE_STEP_M);
  return {
    covered,
    nearPaths,
    junctions: all.junctions.filter(({ atM }) => isCovered(covered, atM, SAMPLE_STEP_M)),
    ways: all.ways.filter(({ fromM, toM }) => isCovered(nearPaths, (fromM + toM) / 2)),
    untilM: pieces[answers.length]?.fromM ?? untilM,
  };
}

/** Where the trace is not on the ground that the terrain describes. */
export function tunnelsAndBridges({ ways }: TraceMatch): Span[] {
  return mergeSpans(
    ways.filter(({ edges }) => edges[0].isTunnelOrBridge),
    SAME_PLACE_M,
  );
}
