import type { Trace } from '@sentier/core/geo/trace';
import TinyQueue from 'tinyqueue';

/** The line between two nodes, where parts end or meet. It runs the way that it was drawn. */
export interface Edge {
  id: number;
  from: number;
  to: number;
  line: Trace;
  lengthM: number;
  /** The index of the part that it was cut from, or null where it bridges a gap. */
  part: number | null;
}

/** An edge, walked one way. */
export interface Step {
  edge: Edge;
  asDrawn: boolean;
}

export type Adjacency = Map<number, Edge[]>;

/** A node that a search has reached, with the edge that leads back towards its root. */
export interface Reached {
  node: number;
  by?: Edge;
  awayM: number;
}

export const otherEnd = ({ from, to }: Edge, node: number): number => (node === from ? to : from);
export const totalM = (edges: Iterable<Edge>): number =>
  [...edges].reduce((sum, { lengthM }) => sum + lengthM, 0);

export function adjacencyOf(edges: Edge[]): Adjacency {
  const adjacency: Adjacency = new Map();
  for (const edge of edges) {
    for (const node of [edge.from, edge.to])
      if (!adjacency.get(node)?.push(edge)) adjacency.set(node, [edge]);
  }
  return adjacency;
}

/** The nodes that can be reached from `root`, nearest first (Dijkstra). `mayTake` can close an edge to a walker at `node`. */
export function shortestPaths(
  root: number,
  adjacency: Adjacency,
  mayTake: (edge: Edge, node: number, awayM: number) => boolean = () => true,
): Map<number, Reached> {
  const reached = new Map<number, Reached>();
  const queue = new TinyQueue<Reached>([{ node: root, awayM: 0 }], (a, b) => a.awayM - b.awayM);
  for (let next = queue.pop(); next; next = queue.pop()) {
    const { node, awayM } = next;
    if (reached.has(node)) continue;
    reached.set(node, next);
    for (const by of adjacency.get(node) ?? []) {
      if (!reached.has(otherEnd(by, node)) && mayTake(by, node, awayM))
        queue.push({ node: otherEnd(by, node), by, awayM: awayM + by.lengthM });
    }
  }
  return reached;
}

/** The way from a search's root to `node`, or null where the search did not reach it. */
export function pathTo(node: number, reached: Map<number, Reached>): Step[] | null {
  if (!reached.has(node)) return null;
  const steps: Step[] = [];
  for (let at = reached.get(node); at?.by; at = reached.get(otherEnd(at.by, at.node)))
    steps.push({ edge: at.by, asDrawn: at.by.to === at.node });
  return steps.reverse();
}

export function reversed(steps: Step[]): Step[] {
  return steps.map(({ edge, asDrawn }) => ({ edge, asDrawn: !asDrawn })).reverse();
}

/** The metres that are walked as drawn, less those that are walked the other way. */
export function netAsDrawnM(steps: Step[]): number {
  return steps.reduce((sum, { edge, asDrawn }) => sum + (asDrawn ? 1 : -1) * edge.lengthM, 0);
}

export function lineOf(steps: Step[]): Trace {
  return steps.flatMap(({ edge, asDrawn }) => (asDrawn ? edge.line : edge.line.toReversed()));
}
