import type { Position } from '../geo/sphere';
import { cumulativeM, pointAt, resample, type Trace, type TracePoint } from '../geo/trace';
import { MAX_ROUTE_POINTS } from './model';

/** Raw terrain heights, one for each point, or null unless the terrain covers them all. */
type HeightSource = (points: readonly Position[]) => Promise<number[] | null>;

const TERRAIN_STEP_M = 20;
const TERRAIN_SMOOTHING_M = 200;
/** Longer segments get points in between, or a hill between two distant points would be lost. */
const PROFILE_STEP_M = 100;
const POSSIBLE_HEIGHT_M = { least: -400, most: 5000 };
/** A height of exactly 0 beside one above this means "no data". */
const SHORE_M = 50;
/** A gap in the heights that is no longer than this cannot hide a climb. */
const HARMLESS_GAP_M = 200;
const MAX_MISSING_SHARE = 1 / 3;

export function withoutHeights(line: Trace): TracePoint[] {
  return line.map(({ lat, lng }) => ({ lat, lng }));
}

export function hasConstantHeight(line: Trace): boolean {
  return line.every(({ ele }) => ele === line[0].ele);
}

function validIndexes(line: Trace): number[] {
  const { least, most } = POSSIBLE_HEIGHT_M;
  const known = [...line.keys()].filter((i) => (line[i].ele ?? NaN) > least && (line[i].ele ?? NaN) < most);
  const eleAt = (k: number): number | undefined => line[known[k]]?.ele;
  const valid: number[] = [];
  for (let k = 0, end = 1; k < known.length; k = end++) {
    while (eleAt(k) === 0 && eleAt(end) === 0) end++;
    if (eleAt(k) === 0 && Math.max(eleAt(k - 1) ?? 0, eleAt(end) ?? 0) > SHORE_M) continue;
    while (k < end) valid.push(known[k++]);
  }
  return valid;
}

/** The line with its own heights on every point, gaps filled in, or null where too much of it has none. */
export function withOwnHeights(line: Trace, maxMissingShare = MAX_MISSING_SHARE): Trace | null {
  const known = validIndexes(line);
  if (known.length === line.length) return line;
  if (known.length < 2) return null;
  const along = cumulativeM(line);
  const knownLine = known.map((i) => line[i]);
  const knownAlong = Float64Array.from(known, (i) => along[i]);
  let missingM = 0;
  for (let k = 0; k <= known.length; k++) {
    const [from, to] = [known[k - 1] ?? -1, known[k] ?? line.length];
    const gapM = along[Math.min(to, line.length - 1)] - along[Math.max(from, 0)];
    if (to - from > 1 && gapM > HARMLESS_GAP_M) missingM += gapM;
  }
  if (missingM > maxMissingShare * along[line.length - 1]) return null;
  return line.map(({ lat, lng }, i) => ({ lat, lng, ele: pointAt(knownLine, knownAlong, along[i]).ele }));
}

/** A moving average whose window narrows towards the ends, so that a steady slope keeps its whole rise. */
function movingAverage(heights: number[], radius: number): number[] {
  return heights.map((_, i) => {
    const half = Math.min(radius, i, heights.length - 1 - i);
    let sum = 0;
    for (let k = i - half; k <= i + half; k++) sum += heights[k];
    return sum / (2 * half + 1);
  });
}

/** The line with smoothed terrain heights, or null unless the terrain covers all of it. */
export async function withTerrainHeights(line: Trace, heightsAt: HeightSource): Promise<Trace | null> {
  if (!(await heightsAt([line[0], line[line.length - 1]]))) return null;
  const along = cumulativeM(line);
  const lengthM = along[line.length - 1];
  const steps = Math.min(MAX_ROUTE_POINTS, Math.max(1, Math.round(lengthM / TERRAIN_STEP_M)));
  const stepM = lengthM / steps || TERRAIN_STEP_M;
  const raw = await heightsAt(resample(line, steps + 1, along));
  if (!raw) return null;
  const heights = movingAverage(raw, Math.round(TERRAIN_SMOOTHING_M / 2 / stepM));
  const draped = ({ lat, lng }: Position, atM: number): TracePoint => {
    const step = Math.min(steps - 1, Math.floor(atM / stepM));
    const eleM = heights[step] + (heights[step + 1] - heights[step]) * (atM / stepM - step);
    return { lat, lng, ele: Math.round(eleM * 10) / 10 };
  };

  const fillStepM = Math.max(PROFILE_STEP_M, lengthM / (MAX_ROUTE_POINTS - line.length));
  const points = [draped(line[0], 0)];
  for (let i = 1; i < line.length; i++) {
    const spanM = along[i] - along[i - 1];
    const pieces = Math.ceil(spanM / fillStepM);
    for (let piece = 1; piece < pieces; piece++) {
      const atM = along[i - 1] + (spanM * piece) / pieces;
      points.push(draped(pointAt(line, along, atM), atM));
    }
    points.push(draped(line[i], along[i]));
  }
  return points;
}
