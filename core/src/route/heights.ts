import type { Position } from '../geo/sphere';
import { cumulativeM, pointAt, resample, type Trace, type TracePoint } from '../geo/trace';
import { smoothedProfile, withoutJitter, withoutSpikes } from './heightFilters';
import { MAX_ROUTE_POINTS } from './model';

/** Raw terrain heights, one for each point, or null unless the terrain covers them all. */
type HeightSource = (points: readonly Position[]) => Promise<number[] | null>;

/** A part of a line, by its distances from the start. */
type Span = { fromM: number; toM: number };

const TERRAIN_STEP_M = 20;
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

function withGapsFilled(
  line: Trace,
  along: Float64Array,
  known: number[],
  maxMissingShare: number,
): Trace | null {
  if (known.length < 2) return null;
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

/** The line with its own heights on every point, cleaned and with gaps filled in, or null where too much has none. */
export function withOwnHeights(line: Trace, maxMissingShare = MAX_MISSING_SHARE): Trace | null {
  if (line.length === 0) return line;
  const valid = validIndexes(line);
  if (valid.length === 0) return null;
  const along = cumulativeM(line);
  const known = withoutSpikes(line, along, valid);
  const filled = known.length === line.length ? line : withGapsFilled(line, along, known, maxMissingShare);
  return filled && withoutJitter(filled, along);
}

/** The places whose terrain heights `withSampledHeights` takes: even steps from the first point to the last. */
export function terrainSamples(line: Trace): Position[] {
  const along = cumulativeM(line);
  const steps = Math.min(MAX_ROUTE_POINTS, Math.max(1, Math.round(along[line.length - 1] / TERRAIN_STEP_M)));
  return resample(line, steps + 1, along);
}

/** Joins the heights at the two ends of each span with a steady slope. */
function withSpansBridged(heights: readonly number[], stepM: number, spans: readonly Span[]): number[] {
  const isOffGround = new Uint8Array(heights.length);
  for (const { fromM, toM } of spans)
    isOffGround.fill(1, Math.floor(fromM / stepM) + 1, Math.ceil(toM / stepM));
  const bridged = [...heights];
  for (let from = 0, to = 1; to < heights.length; to++) {
    if (isOffGround[to] && to < heights.length - 1) continue;
    for (let i = from + 1; i < to; i++)
      bridged[i] = heights[from] + ((heights[to] - heights[from]) * (i - from)) / (to - from);
    from = to;
  }
  return bridged;
}

/**
 * The line with smoothed heights, from the terrain's at `terrainSamples(line)`.
 * `spans` are its tunnels and bridges, which take the heights of their ends, not the mountain's or the gorge's.
 */
export function withSampledHeights(
  line: Trace,
  sampled: readonly number[],
  spans: readonly Span[] = [],
): Trace {
  const along = cumulativeM(line);
  const lengthM = along[line.length - 1];
  const stepM = lengthM / (sampled.length - 1) || TERRAIN_STEP_M;
  const heightAt = smoothedProfile(withSpansBridged(sampled, stepM, spans), stepM);
  const draped = ({ lat, lng }: Position, atM: number): TracePoint => ({ lat, lng, ele: heightAt(atM) });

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

/** The line with smoothed terrain heights, or null unless the terrain covers all of it. */
export async function withTerrainHeights(
  line: Trace,
  heightsAt: HeightSource,
  spans: readonly Span[] = [],
): Promise<Trace | null> {
  if (!(await heightsAt([line[0], line[line.length - 1]]))) return null;
  const sampled = await heightsAt(terrainSamples(line));
  return sampled && withSampledHeights(line, sampled, spans);
}
