import { IsolineTracer } from './isolines';

/** The width of a vector tile in its own coordinates, of which eight make a pixel. */
export const TILE_UNITS = 4096;

export type TileLine = [number, number][];

/**
 * Sleeve fitting (Zhao and Saalfeld): a segment grows for as long as some direction from its start passes within
 * `tolerance` of every point on the way. One pass suits the million points of a pack better than Douglas-Peucker.
 * Takes x, y, x, y… and calls `keep` with the index of the x of each point that stays.
 */
export function fitSleeves(points: Float64Array, tolerance: number, keep: (at: number) => void): void {
  let start = 0;
  // The open directions lie between these two vectors. While they are zero, all are open.
  let lowX = 0,
    lowY = 0,
    highX = 0,
    highY = 0;
  let farthestSquared = 0;
  keep(start);
  for (let at = 2; at < points.length; at += 2) {
    const x = points[at] - points[start];
    const y = points[at + 1] - points[start + 1];
    const squared = x * x + y * y;
    if (squared < farthestSquared || lowX * y < lowY * x || highX * y > highY * x) {
      start = at -= 2;
      keep(start);
      lowX = lowY = highX = highY = farthestSquared = 0;
    } else if (squared > tolerance * tolerance) {
      // The two tangents to the circle of tolerance around this point.
      const length = Math.sqrt(squared - tolerance * tolerance);
      const alongX = x * length,
        alongY = y * length,
        asideX = y * tolerance,
        asideY = -x * tolerance;
      if (lowX * (alongY + asideY) >= lowY * (alongX + asideX)) {
        lowX = alongX + asideX;
        lowY = alongY + asideY;
      }
      if (highX * (alongY - asideY) <= highY * (alongX - asideX)) {
        highX = alongX - asideX;
        highY = alongY - asideY;
      }
      farthestSquared = squared;
    }
  }
  keep(points.length - 2);
}

/** By the side of their grid. Each holds a megabyte of working space. */
const tracers = new Map<number, IsolineTracer>();

/**
 * The lines along which a field of `side` × `side` values crosses each whole number, lowest first, clockwise around
 * higher values. The field spans the tile and `overhang` cells more on each side. Lines may stray by `tolerance` units.
 */
export function traceLevels(
  field: Float32Array,
  { side, overhang, tolerance }: { side: number; overhang: number; tolerance: number },
): [number, TileLine[]][] {
  const unitsPerCell = TILE_UNITS / (side - 1 - 2 * overhang);
  const toUnits = (cells: number): number => Math.round((cells - overhang) * unitsPerCell) | 0;
  const levels = new Map<number, TileLine[]>();
  const tracer = tracers.get(side) ?? new IsolineTracer(side);
  tracers.set(side, tracer);
  tracer.trace(field, (level, points) => {
    const line: TileLine = [];
    fitSleeves(points, tolerance / unitsPerCell, (at) =>
      line.push([toUnits(points[at]), toUnits(points[at + 1])]),
    );
    if (!levels.has(level)) levels.set(level, []);
    levels.get(level)?.push(line);
  });
  return [...levels].sort(([a], [b]) => a - b);
}
