import { partitionPoint } from '../binarySearch';
import { projectOnSegment } from './segment';
import { M_PER_DEG_LAT, metresBetween, RAD_PER_DEG, type Position } from './sphere';

/** A point of a line, with its height above sea level in metres where that is known. */
export interface TracePoint extends Position {
  ele?: number;
}

export type Trace = readonly TracePoint[];

/** West, south, east, north, in degrees. */
export type Extent = [number, number, number, number];

/** The distance from the start to each point, in metres. */
export function cumulativeM(trace: Trace): Float64Array {
  const along = new Float64Array(trace.length);
  for (let i = 1; i < trace.length; i++) along[i] = along[i - 1] + metresBetween(trace[i - 1], trace[i]);
  return along;
}

export function traceLengthM(trace: Trace): number {
  return cumulativeM(trace)[trace.length - 1] ?? 0;
}

/** The index of the point that starts the segment holding `atM`. Needs two points or more. */
export function segmentAt(along: Float64Array, atM: number): number {
  return partitionPoint(along.length - 2, (i) => along[i + 1] <= atM);
}

/** The point `atM` from the start, held within the trace's ends. `along` comes from `cumulativeM`. */
export function pointAt(trace: Trace, along: Float64Array, atM: number): TracePoint {
  const i = segmentAt(along, atM);
  const a = trace[i];
  const b = trace[i + 1];
  const spanM = along[i + 1] - along[i];
  const share = spanM > 0 ? Math.min(1, Math.max(0, (atM - along[i]) / spanM)) : 0;
  const lat = a.lat + (b.lat - a.lat) * share;
  const lng = a.lng + (b.lng - a.lng) * share;
  if (a.ele === undefined || b.ele === undefined) return { lat, lng };
  return { lat, lng, ele: a.ele + (b.ele - a.ele) * share };
}

/** `count` points at even steps from the first point to the last. */
export function resample(
  trace: Trace,
  count: number,
  along: Float64Array = cumulativeM(trace),
): TracePoint[] {
  const stepM = along[along.length - 1] / (count - 1);
  const points: TracePoint[] = [];
  for (let i = 0; i < count; i++) points.push(pointAt(trace, along, i * stepM));
  return points;
}

export function extentOf(points: readonly Position[]): Extent {
  const extent: Extent = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of points) {
    extent[0] = Math.min(extent[0], lng);
    extent[1] = Math.min(extent[1], lat);
    extent[2] = Math.max(extent[2], lng);
    extent[3] = Math.max(extent[3], lat);
  }
  return extent;
}

/** The trace less each point that is in the same place as the one before it. */
export function withoutRepeats(trace: Trace): TracePoint[] {
  return trace.filter(({ lat, lng }, i) => i === 0 || lat !== trace[i - 1].lat || lng !== trace[i - 1].lng);
}

/** The point of the trace nearest to `place`, between two distances from its start. */
export function nearestAlong(
  trace: Trace,
  along: Float64Array,
  place: Position,
  fromM: number,
  toM: number,
): { atM: number; awayM: number } {
  const mPerDegLng = M_PER_DEG_LAT * Math.cos(place.lat * RAD_PER_DEG);
  let nearest = { atM: fromM, awayM: Infinity };
  for (let i = segmentAt(along, fromM); i + 1 < trace.length && along[i] <= toM; i++) {
    const spanM = along[i + 1] - along[i];
    if (spanM === 0) continue;
    const { share, distance } = projectOnSegment(
      (place.lng - trace[i].lng) * mPerDegLng,
      (place.lat - trace[i].lat) * M_PER_DEG_LAT,
      (trace[i + 1].lng - trace[i].lng) * mPerDegLng,
      (trace[i + 1].lat - trace[i].lat) * M_PER_DEG_LAT,
      Math.max(0, (fromM - along[i]) / spanM),
      Math.min(1, (toM - along[i]) / spanM),
    );
    if (distance < nearest.awayM) nearest = { atM: along[i] + share * spanM, awayM: distance };
  }
  return nearest;
}
