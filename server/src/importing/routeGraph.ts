import { metresBetween, RAD_PER_DEG, M_PER_DEG_LAT } from '@sentier/core/geo/sphere';
import { traceLengthM, type Trace, type TracePoint } from '@sentier/core/geo/trace';
import KDBush from 'kdbush';
import { UnionFind } from './unionFind';
import { InvalidRouteError } from './sourceRoute';

/** The line between two nodes, where parts end or meet. It runs the way that it was drawn. */
export interface Edge {
  id: number;
  from: number;
  to: number;
  line: Trace;
  lengthM: number;
}

/** The widest gap that is bridged to keep a route in one component. */
export const MAX_GAP_M = 100;
/** A loose end this close to another part was meant to touch it. */
const NEAR_MISS_M = 35;
/** Two loose ends belong together sooner than a loose end and the middle of a part. */
const MIDDLE_PENALTY = 3;
/** Bounds the search for bridges, which is quadratic where all parts end in one place. */
const MAX_NEIGHBOURS = 2000;
/** Points that agree to six decimals, about 10 cm, are one vertex. */
const SAME_POINT_PER_DEG = 1e6;

interface Vertex {
  point: TracePoint;
  neighbours: number[];
  part: number;
}

/** The parts as lists of vertices. Points in the same place are one vertex, and a segment drawn twice counts once. */
function verticesOf(parts: Trace[]): { vertices: Vertex[]; runs: number[][] } {
  const vertices: Vertex[] = [];
  const byPosition = new Map<string, number>();
  const segments = new Set<string>();
  const runs: number[][] = [];
  parts.forEach((line, part) => {
    let run: number[] = [];
    for (const point of line) {
      const place = `${Math.round(point.lat * SAME_POINT_PER_DEG)} ${Math.round(point.lng * SAME_POINT_PER_DEG)}`;
      const vertex = byPosition.get(place) ?? vertices.push({ point, neighbours: [], part }) - 1;
      byPosition.set(place, vertex);
      const last = run.at(-1);
      if (last === vertex) continue;
      if (last === undefined || segments.has(`${last} ${vertex}`)) {
        runs.push((run = []));
      } else {
        segments.add(`${last} ${vertex}`).add(`${vertex} ${last}`);
        vertices[last].neighbours.push(vertex);
        vertices[vertex].neighbours.push(last);
      }
      run.push(vertex);
    }
  });
  return { vertices, runs: runs.filter((run) => run.length > 1) };
}

/** The links that close near misses and bring every part into one component, shortest first. */
function bridgesBetween(vertices: Vertex[], runs: number[][]): number[][] {
  const components = new UnionFind();
  for (const run of runs) for (const vertex of run) components.union(run[0], vertex);
  const mPerDegLng = M_PER_DEG_LAT * Math.cos(vertices[0].point.lat * RAD_PER_DEG);
  const flat = ({ point }: Vertex): [number, number] => [point.lng * mPerDegLng, point.lat * M_PER_DEG_LAT];
  const index = new KDBush(vertices.length);
  for (const vertex of vertices) index.add(...flat(vertex));
  index.finish();

  const isLoose = (vertex: number): boolean => vertices[vertex].neighbours.length === 1;
  const ends = new Set(runs.flatMap((run) => [run[0], run[run.length - 1]]));
  const candidates = [...ends].flatMap((from) => {
    const near = index.within(...flat(vertices[from]), MAX_GAP_M);
    if (near.length * ends.size > MAX_NEIGHBOURS ** 2)
      throw new InvalidRouteError('Its parts cannot be joined: too many lie in one place');
    const bestByPart = new Map<number, { from: number; to: number; gapM: number; cost: number }>();
    for (const to of near) {
      const { part, point } = vertices[to];
      const gapM = metresBetween(vertices[from].point, point);
      const cost = isLoose(from) && isLoose(to) ? gapM : gapM * MIDDLE_PENALTY;
      if (part !== vertices[from].part && cost < (bestByPart.get(part)?.cost ?? Infinity)) {
        bestByPart.set(part, { from, to, gapM, cost });
      }
    }
    return [...bestByPart.values()];
  });

  const bridges: number[][] = [];
  for (const { from, to, gapM } of candidates.sort((a, b) => a.cost - b.cost)) {
    const closesNearMiss = gapM <= NEAR_MISS_M && isLoose(from) && !vertices[from].neighbours.includes(to);
    if (!components.union(from, to) && !closesNearMiss) continue;
    vertices[from].neighbours.push(to);
    vertices[to].neighbours.push(from);
    bridges.push([from, to]);
  }
  const count = new Set(vertices.map((_, vertex) => components.find(vertex))).size;
  if (count > 1) {
    throw new InvalidRouteError(
      `Its parts cannot be joined: the line is in ${count} pieces, over ${MAX_GAP_M} m from one another`,
    );
  }
  return bridges;
}

/** Cuts parts where they meet and bridges their gaps. Throws unless that makes a connected graph. */
export function buildRouteGraph(parts: Trace[]): Edge[] {
  const { vertices, runs } = verticesOf(parts);
  if (runs.length === 0) return [];
  const edges: Edge[] = [];
  for (const run of [...runs, ...bridgesBetween(vertices, runs)]) {
    let from = 0;
    for (let i = 1; i < run.length; i++) {
      if (i < run.length - 1 && vertices[run[i]].neighbours.length === 2) continue;
      const line = run.slice(from, i + 1).map((vertex) => vertices[vertex].point);
      edges.push({
        id: edges.length,
        from: run[from],
        to: run[i],
        line,
        lengthM: traceLengthM(line),
      });
      from = i;
    }
  }
  return edges;
}
