// Route inspection (the Chinese postman problem): one line over every edge of a route's graph, with few repeats.
// It picks the two ends, doubles the edges of a spanning tree that pair up the odd nodes, and takes an Euler path.
import {
  adjacencyOf,
  otherEnd,
  shortestPaths,
  totalM,
  type Adjacency,
  type Edge,
  type Reached,
  type Step,
} from './graph';
import { InvalidRouteError } from './sourceRoute';
import { UnionFind } from './unionFind';

/** A route with less than this share of its length in cycles is one-way: they are roundabouts or small detours. */
export const MIN_LOOP_SHARE = 0.2;
/** A route with this much of its length in cycles is a loop, and its dead ends are walked there and back. */
const LOOP_SHARE = 0.5;
/** Walking more of the cycles twice means that the parts are a network of variants, not one route. */
const MAX_REPEATED_SHARE = 0.3;
/** Nobody draws once a way this long that is meant to be walked twice. */
const MAX_REPEATED_M = 10_000;
/** A dead end this long, on a loop, is the way in from the start. */
const MIN_APPROACH_M = 30;

/** A spanning tree that leaves out an edge of the longest way between two junctions, in each cycle. */
function spanningTree(edges: Edge[], adjacency: Adjacency): Edge[] {
  const chains = new UnionFind();
  for (const [a, b, third] of adjacency.values()) if (b && !third) chains.union(a.id, b.id);
  const chainM = new Map<number, number>();
  for (const { id, lengthM } of edges)
    chainM.set(chains.find(id), (chainM.get(chains.find(id)) ?? 0) + lengthM);
  const weight = ({ id }: Edge): number => chainM.get(chains.find(id)) ?? 0;
  const joined = new UnionFind();
  return edges.toSorted((a, b) => weight(a) - weight(b)).filter(({ from, to }) => joined.union(from, to));
}

/** The nodes of a tree, farthest from `root` first. */
const farthestFirst = (root: number, tree: Adjacency): Reached[] =>
  [...shortestPaths(root, tree).values()].reverse();

/** The length of the edges that lie on a cycle. Each edge outside the tree contracts the tree's path between its ends. */
function cyclesLengthM(edges: Edge[], tree: Adjacency): number {
  const reached = shortestPaths(edges[0].from, tree);
  const rank = new Map([...reached.keys()].map((node, index) => [node, index]));
  const treeEdges = new Set([...reached.values()].map(({ by }) => by));
  const onCycles = edges.filter((edge) => !treeEdges.has(edge));
  const contracted = new UnionFind();
  for (const { from, to } of [...onCycles]) {
    while (contracted.find(from) !== contracted.find(to)) {
      const [a, b] = [contracted.find(from), contracted.find(to)];
      const deeper = (rank.get(a) ?? 0) > (rank.get(b) ?? 0) ? a : b;
      const by = reached.get(deeper)?.by as Edge;
      onCycles.push(by);
      contracted.union(otherEnd(by, deeper), deeper);
    }
  }
  return totalM(onCycles);
}

/** The edges that lead only to dead ends. */
function spursOf(adjacency: Adjacency): Set<Edge> {
  const spurs = new Set<Edge>();
  const degrees = new Map([...adjacency].map(([node, edges]) => [node, edges.length]));
  const leaves = [...degrees.keys()].filter((node) => degrees.get(node) === 1);
  for (const leaf of leaves) {
    const spur = adjacency.get(leaf)?.find((edge) => !spurs.has(edge));
    if (!spur) continue;
    spurs.add(spur);
    const next = otherEnd(spur, leaf);
    if (degrees.set(next, (degrees.get(next) ?? 0) - 1).get(next) === 1) leaves.push(next);
  }
  return spurs;
}

/** Where the route starts and ends: at its two farthest dead ends, or twice at one place for a loop. */
function endsOf(edges: Edge[], adjacency: Adjacency, tree: Adjacency, spurs: Set<Edge>): [number, number] {
  const drawnStart = edges[0].from;
  const degreeOf = (node: number): number => adjacency.get(node)?.length ?? 0;
  const farthestLeaf = (from: number, within: Adjacency): Reached | undefined =>
    farthestFirst(from, within).find(({ node }) => node !== from && degreeOf(node) === 1);
  const farthestOdd = (from: number): number =>
    farthestFirst(from, tree).find(({ node }) => degreeOf(node) % 2 === 1)?.node ?? from;
  const cyclesShare = cyclesLengthM(edges, tree) / totalM(edges);
  if (cyclesShare < MIN_LOOP_SHARE) {
    const end = farthestOdd(drawnStart);
    return [farthestOdd(end), end];
  }
  const spurGraph = adjacencyOf([...spurs]);
  const approaches = [...spurGraph]
    .filter(([node, { length }]) => length < degreeOf(node))
    .flatMap(([node]) => farthestLeaf(node, spurGraph) ?? [])
    .filter(({ awayM }) => awayM >= MIN_APPROACH_M);
  if (approaches.length > 1 && cyclesShare < LOOP_SHARE) {
    const end = farthestLeaf(drawnStart, tree)?.node ?? drawnStart;
    return [farthestLeaf(end, tree)?.node ?? end, end];
  }
  const isApproached = approaches.length === 1 && (degreeOf(drawnStart) > 1 || cyclesShare < LOOP_SHARE);
  const start = isApproached ? approaches[0].node : drawnStart;
  return [start, start];
}

/** Takes every edge once from `start` (Hierholzer), going on as drawn where there is a choice. */
function eulerPath(edges: Edge[], start: number): Step[] {
  const left = adjacencyOf(edges);
  const steps = [];
  const trail: Reached[] = [{ node: start, awayM: 0 }];
  while (trail.length > 0) {
    const { node, by } = trail[trail.length - 1];
    const choices = left.get(node) ?? [];
    const onward = choices.filter(({ id }) => id !== by?.id);
    const next = onward.find(({ from }) => from === node) ?? onward[0] ?? choices[0];
    if (next) {
      for (const end of [next.from, next.to]) left.get(end)?.splice(left.get(end)?.indexOf(next) ?? 0, 1);
      trail.push({ node: otherEnd(next, node), by: next, awayM: 0 });
    } else {
      trail.pop();
      if (by) steps.push({ edge: by, asDrawn: by.to === node });
    }
  }
  return steps.reverse();
}

/** One way over every edge, which repeats little: the stem of a lollipop, or the way to a viewpoint. */
export function traverseRouteGraph(edges: Edge[]): Step[] {
  if (edges.length === 0) return [];
  const adjacency = adjacencyOf(edges);
  const tree = adjacencyOf(spanningTree(edges, adjacency));
  const spurs = spursOf(adjacency);
  const [start, end] = endsOf(edges, adjacency, tree, spurs);

  // A line can take each edge once only if an even number meet at every node but its ends.
  const odd = new Set([...adjacency.keys()].filter((node) => (adjacency.get(node)?.length ?? 0) % 2 === 1));
  const flip = (node: number): unknown => odd.delete(node) || odd.add(node);
  [start, end].forEach(flip);
  const repeated: Edge[] = [];
  for (const { node, by } of farthestFirst(start, tree)) {
    if (!by || !odd.has(node)) continue;
    repeated.push(by);
    flip(otherEnd(by, node));
  }
  const repeatedInCyclesM = totalM(repeated.filter((edge) => !spurs.has(edge)));
  if (totalM(repeated) > MAX_REPEATED_M || repeatedInCyclesM > MAX_REPEATED_SHARE * totalM(edges)) {
    throw new InvalidRouteError(
      'Its parts cannot be joined: they branch into variants, with no one way through them',
    );
  }

  return eulerPath([...edges, ...repeated.map((edge) => ({ ...edge }))], start);
}
