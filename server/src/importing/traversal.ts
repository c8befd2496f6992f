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
const WAY_IN_M = 30;

type Ways = Map<number, Edge[]>;
/** A node of a spanning tree, with the stretch that leads back towards its root. */
type Reached = { node: number; by?: Edge; awayM: number };

const otherEnd = ({ from, to }: Edge, node: number): number => (node === from ? to : from);
const totalM = (stretches: Edge[]): number => stretches.reduce((sum, { lengthM }) => sum + lengthM, 0);

function waysOf(stretches: Edge[]): Ways {
  const ways: Ways = new Map();
  for (const stretch of stretches) {
    for (const node of [stretch.from, stretch.to])
      if (!ways.get(node)?.push(stretch)) ways.set(node, [stretch]);
  }
  return ways;
}

/** A spanning tree that leaves out a stretch of the longest way between two junctions, in each cycle. */
function shortTree(stretches: Edge[], ways: Ways): Edge[] {
  const chains = new UnionFind();
  for (const [a, b, third] of ways.values()) if (b && !third) chains.unite(a.id, b.id);
  const chainM = new Map<number, number>();
  for (const { id, lengthM } of stretches)
    chainM.set(chains.find(id), (chainM.get(chains.find(id)) ?? 0) + lengthM);
  const weight = ({ id }: Edge): number => chainM.get(chains.find(id)) ?? 0;
  const joined = new UnionFind();
  return stretches.toSorted((a, b) => weight(a) - weight(b)).filter(({ from, to }) => joined.unite(from, to));
}

/** The nodes of a tree, each after the one that it is reached from. */
function reachFrom(root: number, tree: Ways): Reached[] {
  const reached: Reached[] = [{ node: root, awayM: 0 }];
  for (const { node, by, awayM } of reached) {
    for (const next of tree.get(node) ?? []) {
      if (next !== by) reached.push({ node: otherEnd(next, node), by: next, awayM: awayM + next.lengthM });
    }
  }
  return reached;
}

/** The stretches that lead only to dead ends. */
function spursOf(ways: Ways): Set<Edge> {
  const spurs = new Set<Edge>();
  const degrees = new Map([...ways].map(([node, stretches]) => [node, stretches.length]));
  const tips = [...degrees.keys()].filter((node) => degrees.get(node) === 1);
  for (const tip of tips) {
    const spur = ways.get(tip)?.find((stretch) => !spurs.has(stretch));
    if (!spur) continue;
    spurs.add(spur);
    const next = otherEnd(spur, tip);
    if (degrees.set(next, (degrees.get(next) ?? 0) - 1).get(next) === 1) tips.push(next);
  }
  return spurs;
}

/** Where the route starts and ends: at its two farthest dead ends, or twice at one place for a loop. */
function endsOf(stretches: Edge[], ways: Ways, tree: Ways, spurs: Set<Edge>): [number, number] {
  const drawnStart = stretches[0].from;
  const farthestTip = (from: number, within: Ways): Reached | undefined =>
    reachFrom(from, within)
      .filter(({ node }) => node !== from && ways.get(node)?.length === 1)
      .sort((a, b) => b.awayM - a.awayM)[0];
  const first = farthestTip(drawnStart, tree)?.node ?? drawnStart;
  const second = ways.get(first)?.length === 1 ? farthestTip(first, tree) : undefined;
  const cyclesM = totalM(stretches) - totalM([...spurs]);
  if (second && cyclesM < LOOP_SHARE * totalM(stretches)) return [second.node, first];

  if (ways.get(drawnStart)?.length === 1) return [drawnStart, drawnStart];
  const spurWays = waysOf([...spurs]);
  const waysIn = [...spurWays]
    .filter(([node, { length }]) => length < (ways.get(node)?.length ?? 0))
    .flatMap(([node]) => farthestTip(node, spurWays) ?? [])
    .filter(({ awayM }) => awayM >= WAY_IN_M);
  const start = waysIn.length === 1 ? waysIn[0].node : drawnStart;
  return [start, start];
}

/** Takes every stretch once from `start` (Hierholzer), going on as drawn where there is a choice. */
function walk(stretches: Edge[], start: number): { stretch: Edge; asDrawn: boolean }[] {
  const left = waysOf(stretches);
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
      if (by) steps.push({ stretch: by, asDrawn: by.to === node });
    }
  }
  return steps.reverse();
}

/** One line over every stretch, which repeats little: the stem of a lollipop, or the way to a viewpoint. */
export function traverseRouteGraph(stretches: Edge[]): Trace {
  if (stretches.length === 0) return [];
  const ways = waysOf(stretches);
  const tree = waysOf(shortTree(stretches, ways));
  const spurs = spursOf(ways);
  const [start, end] = endsOf(stretches, ways, tree, spurs);

  // A line can take each stretch once only if an even number meet at every node but its ends.
  const odd = new Set([...ways.keys()].filter((node) => (ways.get(node)?.length ?? 0) % 2 === 1));
  const flip = (node: number): unknown => odd.delete(node) || odd.add(node);
  [start, end].forEach(flip);
  const repeated: Edge[] = [];
  for (const { node, by } of reachFrom(start, tree).reverse()) {
    if (!by || !odd.has(node)) continue;
    repeated.push(by);
    flip(otherEnd(by, node));
  }
  const repeatedInCyclesM = totalM(repeated.filter((stretch) => !spurs.has(stretch)));
  if (totalM(repeated) > MAX_REPEATED_M || repeatedInCyclesM > MAX_REPEATED_SHARE * totalM(stretches)) {
    throw new InvalidRouteError(
      'Its parts cannot be joined: they branch into variants, with no one way through them',
    );
  }

  const steps = walk([...stretches, ...repeated.map((stretch) => ({ ...stretch }))], start);
  const line = steps.flatMap(({ stretch, asDrawn }) => (asDrawn ? stretch.line : stretch.line.toReversed()));
  const asDrawnM = steps.reduce((sum, { stretch, asDrawn }) => sum + (asDrawn ? 1 : -1) * stretch.lengthM, 0);
  return asDrawnM >= 0 ? line : line.reverse();
}
