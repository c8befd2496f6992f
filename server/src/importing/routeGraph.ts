import { metresBetween, RAD_PER_DEG, M_PER_DEG_LAT } from '@sentier/core/geo/sphere';
import { traceLengthM, type Trace, type TracePoint } from '@sentier/core/geo/trace';
import KDBush from 'kdbush';
import { LRUCache } from 'lru-cache';
import { adjacencyOf, shortestPaths, totalM, type Edge, type Reached } from './graph';
import { InvalidRouteError } from './sourceRoute';
import { MIN_LOOP_SHARE } from './traversal';
import { UnionFind } from './unionFind';

/** Ends this close are one place, drawn twice. */
export const TOUCHING_M = 10;
/** The widest gap that is bridged to keep a route in one piece. */
export const MAX_GAP_M = 100;
/** A loose end this close to another part may have been meant to touch it. */
const NEAR_MISS_M = 35;
/** Closing a shorter cycle than this would only tie a line to itself, at a hairpin. */
const MIN_CYCLE_M = 200;
/** Two loose ends belong together sooner than a loose end and the middle of a part. */
const MIDDLE_PENALTY = 3;
/** One loose end may lie near many parts. */
const CACHED_SEARCHES = 16;
const MAX_PARTS = 2000;
/** Bounds the search for bridges, which is quadratic where all parts end in one place. */
const MAX_NEIGHBOURS = 2000;
/** Points that agree to six decimals, about 10 cm, are one vertex. */
const SAME_POINT_PER_DEG = 1e6;

interface Vertex {
  point: TracePoint;
  degree: number;
  part: number;
}

interface Run {
  path: number[];
  part: number | null;
}

/** A possible bridge from the end of a run to the nearest vertex of another part. */
interface Gap {
  from: number;
  to: number;
  gapM: number;
  isEndToEnd: boolean;
  cost: number;
}

export function checkPartCount({ length }: unknown[]): void {
  if (length > MAX_PARTS)
    throw new InvalidRouteError(`The route is in ${length} parts; the limit is ${MAX_PARTS}`);
}

/** The parts as runs of vertices. Points in the same place are one vertex, and a segment drawn twice counts once. */
function verticesOf(parts: Trace[]): { vertices: Vertex[]; runs: Run[] } {
  const vertices: Vertex[] = [];
  const byPosition = new Map<string, number>();
  const segments = new Set<string>();
  const runs: Run[] = [];
  parts.forEach((line, part) => {
    let path: number[] = [];
    for (const point of line) {
      const key = `${Math.round(point.lat * SAME_POINT_PER_DEG)} ${Math.round(point.lng * SAME_POINT_PER_DEG)}`;
      const vertex = byPosition.get(key) ?? vertices.push({ point, degree: 0, part }) - 1;
      byPosition.set(key, vertex);
      const last = path.at(-1);
      if (last === vertex) continue;
      if (last === undefined || segments.has(`${last} ${vertex}`)) {
        runs.push({ path: (path = []), part });
      } else {
        segments.add(`${last} ${vertex}`).add(`${vertex} ${last}`);
        vertices[last].degree++;
        vertices[vertex].degree++;
      }
      path.push(vertex);
    }
  });
  return { vertices, runs: runs.filter(({ path }) => path.length > 1) };
}

/** The gaps around the ends of the runs, likeliest bridge first. */
function gapsAround(vertices: Vertex[], runs: Run[]): Gap[] {
  const mPerDegLng = M_PER_DEG_LAT * Math.cos(vertices[0].point.lat * RAD_PER_DEG);
  const flat = ({ point }: Vertex): [number, number] => [point.lng * mPerDegLng, point.lat * M_PER_DEG_LAT];
  const index = new KDBush(vertices.length);
  for (const vertex of vertices) index.add(...flat(vertex));
  index.finish();

  const ends = new Set(runs.flatMap(({ path }) => [path[0], path[path.length - 1]]));
  const gaps = [...ends].flatMap((from) => {
    const near = index.within(...flat(vertices[from]), MAX_GAP_M);
    if (near.length * ends.size > MAX_NEIGHBOURS ** 2)
      throw new InvalidRouteError('Its parts cannot be joined: too many lie in one place');
    const bestByPart = new Map<number, Gap>();
    for (const to of near) {
      const { part, point, degree } = vertices[to];
      const gapM = metresBetween(vertices[from].point, point);
      const isEndToEnd = vertices[from].degree === 1 && degree === 1;
      const cost = isEndToEnd ? gapM : gapM * MIDDLE_PENALTY;
      if (part !== vertices[from].part && cost < (bestByPart.get(part)?.cost ?? Infinity))
        bestByPart.set(part, { from, to, gapM, isEndToEnd, cost });
    }
    return [...bestByPart.values()];
  });
  return gaps.sort((a, b) => a.cost - b.cost);
}

function addBridge(vertices: Vertex[], runs: Run[], { from, to }: Gap): void {
  vertices[from].degree++;
  vertices[to].degree++;
  runs.push({ path: [from, to], part: null });
}

/** Bridges as few gaps as make one component (Kruskal). */
function connect(vertices: Vertex[], runs: Run[], gaps: Gap[]): void {
  const components = new UnionFind();
  for (const { path } of runs) for (const vertex of path) components.union(path[0], vertex);
  for (const gap of gaps) if (components.union(gap.from, gap.to)) addBridge(vertices, runs, gap);
  const count = new Set(vertices.map((_, vertex) => components.find(vertex))).size;
  if (count === 1) return;
  throw new InvalidRouteError(
    `Its parts cannot be joined: the line is in ${count} pieces, over ${MAX_GAP_M} m from one another`,
  );
}

function cutIntoEdges(vertices: Vertex[], runs: Run[], moreNodes = new Set<number>()): Edge[] {
  const edges: Edge[] = [];
  for (const { path, part } of runs) {
    for (let from = 0, i = 1; i < path.length; i++) {
      if (i < path.length - 1 && vertices[path[i]].degree === 2 && !moreNodes.has(path[i])) continue;
      const line = path.slice(from, i + 1).map((vertex) => vertices[vertex].point);
      edges.push({
        id: edges.length,
        from: path[from],
        to: path[i],
        line,
        lengthM: traceLengthM(line),
        part,
      });
      from = i;
    }
  }
  return edges;
}

/**
 * Bridges the near misses that close a loop. A route's tip often lies near its own line too, so a loose end joins the
 * middle of a part only for a loop that is a fair share of the route, and on an unbranched line only if it touches.
 */
function closeLoops(vertices: Vertex[], runs: Run[], gaps: Gap[]): void {
  const isUnbranched = vertices.every(({ degree }) => degree <= 2);
  const nearMisses = gaps.filter(
    ({ from, gapM, isEndToEnd }) =>
      vertices[from].degree === 1 && gapM <= (isUnbranched && !isEndToEnd ? TOUCHING_M : NEAR_MISS_M),
  );
  if (nearMisses.length === 0) return;
  const edges = cutIntoEdges(vertices, runs, new Set(nearMisses.map(({ to }) => to)));
  const adjacency = adjacencyOf(edges);
  const minLoopM = Math.max(MIN_CYCLE_M, MIN_LOOP_SHARE * totalM(edges));
  const searches = new LRUCache<number, Map<number, Reached>>({ max: CACHED_SEARCHES });
  for (const gap of nearMisses) {
    if (vertices[gap.from].degree > 1) continue;
    const leastM = vertices[gap.to].degree === 1 ? MIN_CYCLE_M : minLoopM;
    const nearby =
      searches.get(gap.from) ?? shortestPaths(gap.from, adjacency, (_edge, _node, awayM) => awayM < minLoopM);
    searches.set(gap.from, nearby);
    if ((nearby.get(gap.to)?.awayM ?? Infinity) >= leastM) addBridge(vertices, runs, gap);
  }
}

/** Cuts parts where they meet and bridges their gaps. Throws unless that makes a connected graph. */
export function buildRouteGraph(parts: Trace[]): Edge[] {
  const { vertices, runs } = verticesOf(parts);
  if (runs.length === 0) return [];
  const gaps = gapsAround(vertices, runs);
  connect(vertices, runs, gaps);
  closeLoops(vertices, runs, gaps);
  return cutIntoEdges(vertices, runs);
}
