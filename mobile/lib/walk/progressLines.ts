// The route is drawn in a far part, which changes only when the walker crosses into another piece of it, and a near
// part, which changes at each fix and is never longer than a piece.
import type { Position } from '@sentier/core/geo/sphere';
import { pointAt, segmentAt } from '@sentier/core/geo/trace';
import { progressInDirection, type Course, type TravelDirection } from '@sentier/core/guidance/course';

const PIECE_M = 250;

/** Both lines run in the walker's direction. */
type Progress = Record<'done' | 'ahead', Position[]>;

/** The route between two distances, which count from the start of the way that the walker is going. */
export function stretchOf(course: Course, way: TravelDirection, fromM: number, toM: number): Position[] {
  const { trace, along, lengthM } = course;
  if (Math.min(toM, lengthM) <= fromM) return [];
  const [lowM, highM] = [fromM, toM]
    .map((atM) => progressInDirection(course, way, atM))
    .sort((a, b) => a - b);
  const between = trace.slice(segmentAt(along, lowM) + 1, segmentAt(along, highM) + 1);
  const points = [pointAt(trace, along, lowM), ...between, pointAt(trace, along, highM)];
  return way === 1 ? points : points.reverse();
}

export function pieceStartM(progressM: number): number {
  return Math.floor(progressM / PIECE_M) * PIECE_M;
}

export function farProgress(course: Course, way: TravelDirection, startM: number): Progress {
  return {
    done: stretchOf(course, way, 0, startM),
    ahead: stretchOf(course, way, startM + PIECE_M, course.lengthM),
  };
}

export function nearProgress(course: Course, way: TravelDirection, progressM: number): Progress {
  const startM = pieceStartM(progressM);
  return {
    done: stretchOf(course, way, startM, progressM),
    ahead: stretchOf(course, way, progressM, startM + PIECE_M),
  };
}
