import { partitionPoint } from '@sentier/core/binarySearch';
import { cumulativeM, type Trace } from '@sentier/core/geo/trace';
import type { Landmark, LandmarkKind } from '@sentier/core/route/ground';

const COLUMNS = 160;
/** A flat route is drawn on this span at least, so that a few metres do not look like a mountain. */
const SMALLEST_SPAN_M = 100;
const ROUND_STEPS = [1, 2, 5, 10];
const KINDS_BY_PRIORITY: LandmarkKind[] = ['summit', 'hut', 'pass', 'water', 'lake', 'parking'];

export interface ProfilePoint {
  atM: number;
  eleM: number;
}

export interface ElevationProfile {
  /** At most two per column of the chart: its lowest and its highest, so that no summit is cut off. */
  points: ProfilePoint[];
  lengthM: number;
  lowestM: number;
  highestM: number;
  /** Round heights, from the foot of the chart to its top. */
  heightTicksM: number[];
  /** Round distances, from 0 and within the route. */
  distanceTicksM: number[];
}

/** The smallest of 1, 2, 5, 10, 20… that cuts `span` into `count` parts or fewer. */
function roundStep(span: number, count: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(span / count));
  return (ROUND_STEPS.find((step) => step * magnitude * count >= span) ?? 10) * magnitude;
}

function multiples(step: number, first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, i) => (first + i) * step);
}

/** Null where the trace has no heights, or no length. */
export function elevationProfileOf(trace: Trace): ElevationProfile | null {
  if (trace.length < 2 || trace.some(({ ele }) => ele === undefined)) return null;
  const along = cumulativeM(trace);
  const lengthM = along[along.length - 1];
  if (lengthM === 0) return null;

  const eleAt = (i: number): number => trace[i].ele ?? 0;
  const columnOf = (i: number): number => Math.floor((along[i] / lengthM) * COLUMNS);
  const kept = new Set([0]);
  for (let i = 0; i < trace.length;) {
    const column = columnOf(i);
    let low = i;
    let high = i;
    for (; i < trace.length && columnOf(i) === column; i++) {
      if (eleAt(i) < eleAt(low)) low = i;
      if (eleAt(i) > eleAt(high)) high = i;
    }
    kept.add(Math.min(low, high)).add(Math.max(low, high));
  }
  const points = [...kept.add(trace.length - 1)].map((i) => ({ atM: along[i], eleM: eleAt(i) }));

  const heights = points.map(({ eleM }) => eleM);
  const lowestM = Math.min(...heights);
  const highestM = Math.max(...heights);
  const topM = Math.max(highestM, lowestM + SMALLEST_SPAN_M);
  const heightStepM = roundStep(topM - lowestM, 4);
  const distanceStepM = roundStep(lengthM, 5);
  return {
    points,
    lengthM,
    lowestM,
    highestM,
    heightTicksM: multiples(heightStepM, Math.floor(lowestM / heightStepM), Math.ceil(topM / heightStepM)),
    distanceTicksM: multiples(distanceStepM, 0, Math.floor(lengthM / distanceStepM)),
  };
}

export function heightAt({ points }: ElevationProfile, atM: number): number {
  const next = Math.max(
    1,
    partitionPoint(points.length - 1, (i) => points[i].atM < atM),
  );
  const [from, to] = [points[next - 1], points[next]];
  const share = Math.min(1, Math.max(0, (atM - from.atM) / (to.atM - from.atM) || 0));
  return from.eleM + (to.eleM - from.eleM) * share;
}

/** The landmarks that fit on a chart `gapM` apart, the most useful first. */
export function spacedLandmarks(landmarks: readonly Landmark[], gapM: number): Landmark[] {
  const spaced: Landmark[] = [];
  for (const landmark of KINDS_BY_PRIORITY.flatMap((kind) => landmarks.filter((one) => one.kind === kind))) {
    if (spaced.every(({ atM }) => Math.abs(atM - landmark.atM) >= gapM)) spaced.push(landmark);
  }
  return spaced;
}
