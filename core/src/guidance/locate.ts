import { lengthOf, projectOnSegment, type Vector } from '../geo/segment';
import { M_PER_DEG_LAT, RAD_PER_DEG, type Position } from '../geo/sphere';
import { SIMPLIFY_TOLERANCE_M, type Course } from './course';

/** A position, with the metres in one degree of longitude around it. */
export interface QueryPoint extends Position {
  mPerLng: number;
}

/** The point of a segment that is nearest to a position. */
interface Projection {
  segment: number;
  /** From 0 at the segment's start to 1 at its end. */
  share: number;
  awayM: number;
}

/** A place where the simplified trace passes a position. An out-and-back passes each place twice. */
export interface Candidate {
  segment: number;
  simplifiedM: number;
  /** From the trace to the position, in metres east and north. */
  offset: Vector;
  /** The direction of the trace as drawn, of length 1. */
  tangent: Vector;
  awayM: number;
}

/** Two distances to one corner differ by no more than this in floating point. */
const ROUNDING_M = 1e-6;

export function queryPointAt({ lat, lng }: Position): QueryPoint {
  return { lat, lng, mPerLng: M_PER_DEG_LAT * Math.cos(lat * RAD_PER_DEG) };
}

function projectOn(
  line: readonly Position[],
  segment: number,
  { lat, lng, mPerLng }: QueryPoint,
): Projection {
  const a = line[segment];
  const b = line[segment + 1];
  const { share, distance } = projectOnSegment(
    (lng - a.lng) * mPerLng,
    (lat - a.lat) * M_PER_DEG_LAT,
    (b.lng - a.lng) * mPerLng,
    (b.lat - a.lat) * M_PER_DEG_LAT,
  );
  return { segment, share, awayM: distance };
}

export function distanceAlong(along: Float64Array, { segment, share }: Projection): number {
  return along[segment] + (along[segment + 1] - along[segment]) * share;
}

/** The nearest point of the trace itself, within one segment of the simplified trace. */
function projectOnTrace({ trace, traceIndex }: Course, segment: number, point: QueryPoint): Projection {
  let nearest = projectOn(trace, traceIndex[segment], point);
  for (let i = traceIndex[segment] + 1; i < traceIndex[segment + 1]; i++) {
    const projection = projectOn(trace, i, point);
    if (projection.awayM < nearest.awayM) nearest = projection;
  }
  return nearest;
}

/** How far a candidate for `point` lies from the start of the trace itself. */
export function alongTraceM(course: Course, { segment }: Candidate, point: QueryPoint): number {
  return distanceAlong(course.along, projectOnTrace(course, segment, point));
}

/** A radius in the index's units that takes in all within `radiusM` of a point. */
function indexRadius({ lngScale }: Course, { mPerLng }: QueryPoint, radiusM: number): number {
  return radiusM / Math.min(M_PER_DEG_LAT, mPerLng / lngScale);
}

/** The nearest point of the whole trace, however far away. */
export function nearestProjection(course: Course, point: QueryPoint): Projection {
  const { segmentIndex, lngScale } = course;
  const x = point.lng * lngScale;
  // The nearest box bounds the distance, but need not hold the nearest segment.
  let nearest = projectOnTrace(course, segmentIndex.neighbors(x, point.lat, 1)[0], point);
  const radius = indexRadius(course, point, nearest.awayM + SIMPLIFY_TOLERANCE_M);
  for (const segment of segmentIndex.neighbors(x, point.lat, Infinity, radius)) {
    const projection = projectOnTrace(course, segment, point);
    if (projection.awayM < nearest.awayM) nearest = projection;
  }
  return nearest;
}

function candidateAt(course: Course, projection: Projection, { lat, lng, mPerLng }: QueryPoint): Candidate {
  const { segment, share, awayM } = projection;
  const a = course.simplifiedTrace[segment];
  const b = course.simplifiedTrace[segment + 1];
  const x = (b.lng - a.lng) * mPerLng;
  const y = (b.lat - a.lat) * M_PER_DEG_LAT;
  const spanM = lengthOf(x, y) || 1;
  return {
    segment,
    simplifiedM: distanceAlong(course.simplifiedAlong, projection),
    offset: { x: (lng - a.lng) * mPerLng - share * x, y: (lat - a.lat) * M_PER_DEG_LAT - share * y },
    tangent: { x: x / spanM, y: y / spanM },
    awayM,
  };
}

/** Each place within `radiusM` where the route comes closest before it draws away again, nearest first. */
export function candidatesNear(course: Course, point: QueryPoint, radiusM: number): Candidate[] {
  const x = point.lng * course.lngScale;
  const radius = indexRadius(course, point, radiusM);
  const projections = course.segmentIndex
    .search(x - radius, point.lat - radius, x + radius, point.lat + radius)
    .map((segment) => projectOn(course.simplifiedTrace, segment, point));
  const candidates: Candidate[] = [];
  for (const projection of projections) {
    const { segment, share, awayM } = projection;
    // A corner belongs to the segment before it, and counts only if the next segment comes no closer.
    if (awayM > radiusM || (share === 0 && segment > 0)) continue;
    const isCorner = share === 1 && segment + 2 < course.simplifiedTrace.length;
    if (isCorner && projectOn(course.simplifiedTrace, segment + 1, point).awayM < awayM - ROUNDING_M)
      continue;
    candidates.push(candidateAt(course, projection, point));
  }
  return candidates.sort((a, b) => a.awayM - b.awayM || a.simplifiedM - b.simplifiedM);
}
