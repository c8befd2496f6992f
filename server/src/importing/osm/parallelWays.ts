// A relation holds both carriageways of a divided road and the whole of each roundabout, of which a rider takes one
// side. The route is first laid over the shorter side of each. Once its direction is known, each stretch that goes
// against a one-way is rerouted over the other side.
import { cumulativeM, nearestAlong, type Trace } from '@sentier/core/geo/trace';
import {
  adjacencyOf,
  lineOf,
  pathTo,
  reversed,
  shortestPaths,
  totalM,
  type Adjacency,
  type Edge,
  type Step,
} from '../graph';
import { UnionFind } from '../unionFind';

/** What the relation says of each edge. */
export interface EdgeKinds {
  isOneWay(edge: Edge): boolean;
  isRoundabout(edge: Edge): boolean;
}

/** The two carriageways of one road lie within this of each other. */
const CARRIAGEWAYS_APART_M = 60;

/** Whether the ends and the middle of each edge lie within `reachM` of a line. */
export function lieBeside(edges: Edge[], line: Trace, reachM: number): boolean {
  const along = cumulativeM(line);
  return edges.every(({ line: points }) =>
    [0, points.length >> 1, points.length - 1].every(
      (i) => nearestAlong(line, along, points[i], 0, Infinity).awayM <= reachM,
    ),
  );
}

const isLink = (edge: Edge, kinds: EdgeKinds): boolean => kinds.isRoundabout(edge) || edge.part === null;
const edgesOf = (steps: Step[] | null): Edge[] => steps?.map(({ edge }) => edge) ?? [];

/** Of a connected group of edges, those that the route needs. `ports` are the nodes where the rest of it joins. */
function neededEdges(group: Edge[], ports: number[], kinds: EdgeKinds): Edge[] {
  const adjacency = adjacencyOf(group);
  if (ports.length > 1) {
    const reached = shortestPaths(ports[0], adjacency);
    return ports.flatMap((port) => edgesOf(pathTo(port, reached)));
  }
  if (ports.length === 1 && group.every(kinds.isRoundabout)) return [];

  // The group is an end of the route, or all of it.
  const farthestFrom = (node: number): number => [...shortestPaths(node, adjacency).keys()].at(-1) ?? node;
  const near = ports[0] ?? farthestFrom(group[0].from);
  const far = farthestFrom(near);
  const out = pathTo(far, shortestPaths(near, adjacency)) ?? [];
  const taken = new Set(edgesOf(out));
  const back = pathTo(
    near,
    shortestPaths(far, adjacency, (edge) => !taken.has(edge)),
  );
  const isLoop =
    back &&
    (ports.length === 0 || near === far || !lieBeside(edgesOf(back), lineOf(out), CARRIAGEWAYS_APART_M));
  return isLoop ? group : [...taken];
}

function withOneSideOf(edges: Edge[], isCandidate: (edge: Edge) => boolean, kinds: EdgeKinds): Edge[] {
  const candidates = edges.filter(isCandidate);
  const components = new UnionFind();
  for (const { from, to } of candidates) components.union(from, to);
  const groups = new Map<number, Edge[]>();
  for (const edge of candidates) {
    const root = components.find(edge.from);
    if (!groups.get(root)?.push(edge)) groups.set(root, [edge]);
  }
  const rest = adjacencyOf(edges.filter((edge) => !isCandidate(edge)));
  const needed = new Set(
    [...groups.values()].flatMap((group) => {
      const ports = [...adjacencyOf(group).keys()].filter((node) => rest.has(node));
      return neededEdges(group, ports, kinds);
    }),
  );
  return edges.filter((edge) => !isCandidate(edge) || needed.has(edge));
}

/** The graph with one side of each roundabout and of each divided road. */
export function withoutParallels(edges: Edge[], kinds: EdgeKinds): Edge[] {
  const isOneWayOrLink = (edge: Edge): boolean => kinds.isOneWay(edge) || isLink(edge, kinds);
  return withOneSideOf(withOneSideOf(edges, kinds.isRoundabout, kinds), isOneWayOrLink, kinds);
}

export const isWrongWay = ({ edge, asDrawn }: Step, kinds: EdgeKinds): boolean =>
  !asDrawn && kinds.isOneWay(edge);

const startOf = ({ edge, asDrawn }: Step): number => (asDrawn ? edge.from : edge.to);
const endOf = ({ edge, asDrawn }: Step): number => (asDrawn ? edge.to : edge.from);

/**
 * The legal way that stands in for a stretch. Where the stretch is the route's first or last, the other carriageway
 * may end at a node of its own, about as far away.
 */
function otherSide(
  stretch: Step[],
  adjacency: Adjacency,
  kinds: EdgeKinds,
  place: 'first' | 'last' | 'inner',
): Step[] | null {
  const [from, to] = [startOf(stretch[0]), endOf(stretch[stretch.length - 1])];
  if (from === to) return null;
  const onward = shortestPaths(from, adjacency, (edge, node) => edge.from === node || !kinds.isOneWay(edge));
  if (place === 'inner' || onward.has(to)) return pathTo(to, onward);

  const reached =
    place === 'last'
      ? onward
      : shortestPaths(to, adjacency, (edge, node) => edge.to === node || !kinds.isOneWay(edge));
  const lengthM = totalM(edgesOf(stretch));
  const [tip] = [...reached.values()].sort(
    (a, b) => Math.abs(a.awayM - lengthM) - Math.abs(b.awayM - lengthM),
  );
  const path = Math.abs(tip.awayM - lengthM) < lengthM / 2 ? pathTo(tip.node, reached) : null;
  return path && place === 'first' ? reversed(path) : path;
}

/** Replaces each wrong-way stretch, with the roundabouts and gaps that it touches, where `edges` have a legal way. */
export function rerouted(steps: Step[], edges: Edge[], kinds: EdgeKinds): Step[] {
  const adjacency = adjacencyOf(edges.filter((edge) => kinds.isOneWay(edge) || isLink(edge, kinds)));
  const isDoubtful = (step?: Step): boolean =>
    step !== undefined && (isWrongWay(step, kinds) || isLink(step.edge, kinds));
  const isLoop = steps.length > 0 && startOf(steps[0]) === endOf(steps[steps.length - 1]);
  const result: Step[] = [];
  for (let start = 0, end = 1; start < steps.length; start = end++) {
    while (isDoubtful(steps[start]) && isDoubtful(steps[end])) end++;
    const stretch = steps.slice(start, end);
    const place = isLoop ? 'inner' : start === 0 ? 'first' : end === steps.length ? 'last' : 'inner';
    const other = stretch.some((step) => isWrongWay(step, kinds))
      ? otherSide(stretch, adjacency, kinds, place)
      : null;
    result.push(...(other ?? stretch));
  }
  return result;
}
