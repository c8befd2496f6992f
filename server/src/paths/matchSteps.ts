import { bearingDeg, type Position } from '@sentier/core/geo/sphere';
import { cumulativeM, pointAt } from '@sentier/core/geo/trace';
import type { Branch, Junction } from '@sentier/core/route/turns/junction';
import { decodeShape, type PathGraph } from './pathGraph';

interface SideEdge {
  begin_heading: number;
  use: string;
  walkability?: string;
  cyclability?: string;
}

interface Edge {
  use: string;
  names?: string[];
  sac_scale?: number;
  roundabout?: boolean;
  end_shape_index: number;
  end_node?: { intersecting_edges?: SideEdge[] };
}

interface MatchedPoint {
  type: 'matched' | 'interpolated' | 'unmatched';
  lat: number;
  lon: number;
  edge_index?: number;
  begin_route_discontinuity?: boolean;
}

export interface MatchAnswer {
  shape: string;
  edges?: Edge[];
  matched_points: MatchedPoint[];
}

/** A junction that the match passes. */
export interface MatchedJunction extends Pick<Junction, 'back' | 'ahead' | 'others'> {
  place: Position;
  /** Along the match, not along the trace. */
  matchM: number;
  entersRoundabout: boolean;
}

/** The way that the network offers from one sample of a trace to the next. */
export interface MatchStep {
  /** The index of the sample that it starts from. */
  sample: number;
  way: Position[];
  junctions: MatchedJunction[];
}

const ATTRIBUTES = [
  'shape',
  'edge.use',
  'edge.roundabout',
  'edge.end_shape_index',
  'node.intersecting_edge.begin_heading',
  'node.intersecting_edge.use',
  'node.intersecting_edge.walkability',
  'node.intersecting_edge.cyclability',
  'matched.point',
  'matched.type',
  'matched.edge_index',
  'matched.begin_route_discontinuity',
];
const ROAD_USES = ['road', 'living_street', 'ramp', 'turn_channel', 'culdesac'];
/** Nobody takes these for the way on. */
const IGNORED_USES = ['driveway', 'parking_aisle', 'drive_through', 'emergency_access', 'sidewalk', 'ferry'];
/** Valhalla measures the heading of a side path over the same distance. */
const HEADING_OVER_M = 15;

function branchesAfter({ end_node }: Edge): Branch[] {
  return (end_node?.intersecting_edges ?? [])
    .filter(
      ({ use, walkability, cyclability }) => (walkability ?? cyclability) && !IGNORED_USES.includes(use),
    )
    .map(({ begin_heading, use }) => ({ headingDeg: begin_heading, isRoad: ROAD_USES.includes(use) }));
}

/** Follows samples of a trace along the network. Where two in a row are not joined by a path, there is no step. */
export async function stepsAlong(graph: PathGraph, samples: Position[]): Promise<MatchStep[]> {
  const answer = await graph.match(samples, ATTRIBUTES, 'map_snap');
  if (!answer?.edges) return [];
  const { edges, matched_points: points } = answer;
  const shape = decodeShape(answer.shape);
  const along = cumulativeM(shape);
  const sides = edges.map(branchesAfter);
  const endM = (edge: number): number => along[edges[edge].end_shape_index];

  /** The route's own branch at the end of an edge, measured no farther than the next junction that way. */
  function branchAt(edge: number, sign: 1 | -1): Branch {
    let overM = HEADING_OVER_M;
    for (let other = edge + sign; edges[other] && Math.abs(endM(other) - endM(edge)) < overM; other += sign) {
      if (sides[other].length > 0) overM = Math.abs(endM(other) - endM(edge));
    }
    const towards = pointAt(shape, along, endM(edge) + sign * overM);
    return {
      headingDeg: bearingDeg(shape[edges[edge].end_shape_index], towards),
      isRoad: ROAD_USES.includes(edges[sign > 0 ? edge + 1 : edge].use),
    };
  }

  const steps: MatchStep[] = [];
  for (let sample = 0; sample + 1 < points.length; sample++) {
    const [from, to] = [points[sample], points[sample + 1]];
    const [first, last] = [from.edge_index ?? -1, to.edge_index ?? -1];
    const isJoined = from.type !== 'unmatched' && to.type !== 'unmatched' && !from.begin_route_discontinuity;
    if (!isJoined || !edges[first] || !edges[last]) continue;
    const step: MatchStep = { sample, way: [{ lat: from.lat, lng: from.lon }], junctions: [] };
    for (let edge = first; edge < last; edge++) {
      const place = shape[edges[edge].end_shape_index];
      step.way.push(place);
      if (sides[edge].length === 0) continue;
      const [back, ahead] = [branchAt(edge, -1), branchAt(edge, 1)];
      const entersRoundabout = edges[edge + 1].roundabout === true;
      step.junctions.push({
        matchM: endM(edge),
        entersRoundabout,
        place,
        back,
        ahead,
        others: sides[edge],
      });
    }
    step.way.push({ lat: to.lat, lng: to.lon });
    steps.push(step);
  }
  return steps;
}
