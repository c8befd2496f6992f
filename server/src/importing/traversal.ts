// Route inspection (the Chinese postman problem): one line over every edge of a route's graph, with few repeats.
// It picks the two ends, doubles the edges of a spanning tree that pair up the odd nodes, and takes an Euler path.
import type { Trace } from '@sentier/core/geo/trace';
import { UnionFind } from './unionFind';
import { InvalidRouteError } from './sourceRoute';
import type { Edge } from './routeGraph';

/** A route with this much of its length in cycles is a loop, and its dead ends are walked there and back. */
const LOOP_SHARE = 0.5;
/** Walking more of the cycles twice means that the parts are a network of variants, not one route. */
const MAX_REPEATED_SHARE = 0.3;
/** Nobody draws once a way this long that is meant to be walked twice. */
const MAX_REPEATED_M = 10_000;
/** A dead end this long, on a loop, is the way in from the start. */
const MIN_APPROACH_M = 30;

type Adjacency = Map<number, Edge[]>;
/** A node of a spanning tree, with the edge that leads back towards its root. */
type Reached = { node: number; by?: Edge; awayM: number };

const otherEnd = ({ from, to }: Edge, node: number): number => (node === from ? to : from);
const totalM = (edges: Edge[]): number => edges.reduce((sum, { lengthM }) => sum + lengthM, 0);

function adjacencyOf(edges: Edge[]): Adjacency {
  const adjacency: Adjacency = new Map();
  for (const edge of edges) {
    for (const node of [edge.from, edge.to])
      if (!adjacency.get(node)?.push(edge)) adjacency.set(node, [edge]);
  }
  return adjacency;
}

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

/** The nodes of a tree, each after the one that it is reached from. */
function breadthFirst(root: number, tree: Adjacency): Reached[] {
  const reached: Reached[] = [{ node: root, awayM: 0 }];
  for (const { node, by, awayM } of reached) {
    for (const next of tree.get(node) ?? []) {
      if (next !== by) reached.push({ node: otherEnd(next, node), by: next, awayM: awayM + next.lengthM });
    }
  }
  return reached;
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
  const farthestLeaf = (from: number, within: Adjacency): Reached | undefined =>
    breadthFirst(from, within)
      .filter(({ node }) => node !== from && adjacency.get(node)?.length === 1)
      .sort((a, b) => b.awayM - a.awayM)[0];
  const first = farthestLeaf(drawnStart, tree)?.node ?? drawnStart;
  const second = adjacency.get(first)?.length === 1 ? farthestLeaf(first, tree) : undefined;
  const cyclesM = totalM(edges) - totalM([...spurs]);
  if (second && cyclesM < LOOP_SHARE * totalM(edges)) return [second.node, first];

  if (adjacency.get(drawnStart)?.length === 1) return [drawnStart, drawnStart];
  const spurGraph = adjacencyOf([...spurs]);
  const approaches = [...spurGraph]
    .filter(([node, { length }]) => length < (adjacency.get(node)?.length ?? 0))
    .flatMap(([node]) => farthestLeaf(node, spurGraph) ?? [])
    .filter(({ awayM }) => awayM >= MIN_APPROACH_M);
  const start = approaches.length === 1 ? approaches[0].node : drawnStart;
  return [start, start];
}

/** Takes every edge once from `start` (Hierholzer), going on as drawn where there is a choice. */
function eulerPath(edges: Edge[], start: number): { edge: Edge; asDrawn: boolean }[] {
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

/** One line over every edge, which repeats little: the stem of a lollipop, or the way to a viewpoint. */
export function traverseRouteGraph(edges: Edge[]): Trace {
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
  for (const { node, by } of breadthFirst(start, tree).reverse()) {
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

  const steps = eulerPath([...edges, ...repeated.map((edge) => ({ ...edge }))], start);
  const line = steps.flatMap(({ edge, asDrawn }) => (asDrawn ? edge.line : edge.line.toReversed()));
  const asDrawnM = steps.reduce((sum, { edge, asDrawn }) => sum + (asDrawn ? 1 : -1) * edge.lengthM, 0);
  return asDrawnM >= 0 ? line : line.reverse();
}
