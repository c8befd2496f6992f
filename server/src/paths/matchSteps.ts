// Valhalla's answer to one query, as the steps from each sample to the next.
import polyline from '@mapbox/polyline';
import { bearingDeg, type Position } from '@sentier/core/geo/sphere';
import { cumulativeM, pointAt } from '@sentier/core/geo/trace';
import type { Branch, Junction } from '@sentier/core/route/turns/junction';

interface AnswerEdge {
  way_id: number;
  use: string;
  roundabout?: boolean;
  tunnel?: boolean;
  bridge?: boolean;
  end_shape_index: number;
  end_node?: { intersecting_edges?: { begin_heading: number; use: string }[] };
}

interface Answer {
  shape: string;
  edges?: AnswerEdge[];
  matched_points: {
    type: 'matched' | 'interpolated' | 'unmatched';
    lat: number;
    lon: number;
    edge_index?: number;
    begin_route_discontinuity?: boolean;
  }[];
}

/** A junction that the match passes. */
export interface MatchedJunction extends Pick<Junction, 'back' | 'ahead' | 'others'> {
  place: Position;
  /** Along the match, not along the trace. */
  matchM: number;
  entersRoundabout: boolean;
}

/** The part of a way that the match takes between two nodes of the graph. */
export interface MatchedEdge {
  wayId: number;
  /** A road, a track or a pavement, which nobody would grade. */
  isRoadOrTrack: boolean;
  isTunnelOrBridge: boolean;
  line: Position[];
  /** At its end. */
  junction: MatchedJunction | null;
}

/** From a sample to the next, where both are near a path. */
export interface MatchStep {
  /** The index of the sample that it starts from. */
  sample: number;
  ends: [Position, Position];
  /** Empty where no path joins the two. The first and the last may also be those of the steps before and after. */
  edges: MatchedEdge[];
}

export const SHAPE_DECIMALS = 6;
export const MATCH_ATTRIBUTES = [
  'shape',
  ...['way_id', 'use', 'roundabout', 'tunnel', 'bridge', 'end_shape_index'].map((name) => `edge.${name}`),
  ...['begin_heading', 'use'].map((name) => `node.intersecting_edge.${name}`),
  ...['point', 'type', 'edge_index', 'begin_route_discontinuity'].map((name) => `matched.${name}`),
];
const ROAD_USES = ['road', 'living_street', 'ramp', 'turn_channel', 'culdesac'];
const PATH_USES = ['path', 'footway', 'steps', 'bridleway'];
/** Nobody takes these for the way on. */
const IGNORED_USES = ['driveway', 'parking_aisle', 'drive_through', 'emergency_access', 'sidewalk'];
/** Valhalla measures the heading of a side path over the same distance. */
const HEADING_OVER_M = 15;

export function decodeShape(shape: string): Position[] {
  return polyline.decode(shape, SHAPE_DECIMALS).map(([lat, lng]) => ({ lat, lng }));
}

function branchesAfter({ end_node }: AnswerEdge): Branch[] {
  return (end_node?.intersecting_edges ?? [])
    .filter(({ use }) => !IGNORED_USES.includes(use))
    .map(({ begin_heading, use }) => ({ headingDeg: begin_heading, isRoad: ROAD_USES.includes(use) }));
}

function edgesOf(edges: AnswerEdge[], shape: Position[]): MatchedEdge[] {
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

  function junctionAfter(edge: number): MatchedJunction | null {
    if (sides[edge].length === 0 || !edges[edge + 1]) return null;
    return {
      place: shape[edges[edge].end_shape_index],
      matchM: endM(edge),
      entersRoundabout: edges[edge + 1].roundabout === true,
      back: branchAt(edge, -1),
      ahead: branchAt(edge, 1),
      others: sides[edge],
    };
  }

  return edges.map(({ way_id, use, tunnel, bridge, end_shape_index }, edge) => ({
    wayId: way_id,
    isRoadOrTrack: !PATH_USES.includes(use),
    isTunnelOrBridge: Boolean(tunnel || bridge),
    line: shape.slice(edges[edge - 1]?.end_shape_index ?? 0, end_shape_index + 1),
    junction: junctionAfter(edge),
  }));
}

export function stepsOf(json: string): MatchStep[] {
  const { shape, edges: answered = [], matched_points: points }: Answer = JSON.parse(json);
  const edges = edgesOf(answered, decodeShape(shape));
  return points.slice(1).flatMap((to, sample): MatchStep[] => {
    const from = points[sample];
    if (from.type === 'unmatched' || to.type === 'unmatched') return [];
    const [first, last] = [from.edge_index ?? -1, to.edge_index ?? -1];
    const isJoined = edges[first] && edges[last] && !from.begin_route_discontinuity;
    return [
      {
        sample,
        ends: [
          { lat: from.lat, lng: from.lon },
          { lat: to.lat, lng: to.lon },
        ],
        edges: isJoined ? edges.slice(first, last + 1) : [],
      },
    ];
  });
}
