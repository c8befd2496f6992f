// The route is drawn in a far part, which changes only when the walker crosses into another piece of it, and a near
// part, which follows the walker and is never longer than a piece.
import type { Position } from '@sentier/core/geo/sphere';
import { pointAt, segmentAt } from '@sentier/core/geo/trace';
import { progressInDirection, type Course, type TravelDirection } from '@sentier/core/guidance/course';

const PIECE_M = 250;

/** A route as one walk covers it. On a loop, that starts `originM` along it, and goes on over its drawn end. */
export interface WalkedCourse {
  course: Course;
  direction: TravelDirection;
  originM: number;
}

/** Both lines run in the walker's direction. */
type Progress = Record<'done' | 'ahead', Position[]>;

function sliceOf({ course, direction }: WalkedCourse, fromM: number, toM: number): Position[] {
  const { trace, along, lengthM } = course;
  if (Math.min(toM, lengthM) <= Math.max(fromM, 0)) return [];
  const [lowM, highM] = [Math.max(fromM, 0), Math.min(toM, lengthM)]
    .map((atM) => progressInDirection(course, direction, atM))
    .sort((a, b) => a - b);
  const between = trace.slice(segmentAt(along, lowM) + 1, segmentAt(along, highM) + 1);
  const points = [pointAt(trace, along, lowM), ...between, pointAt(trace, along, highM)];
  return direction === 1 ? points : points.reverse();
}

/** The route between two distances from the walk's own start. */
export function stretchOf(walked: WalkedCourse, fromM: number, toM: number): Position[] {
  const { lengthM } = walked.course;
  const [startM, endM] = [fromM, Math.min(toM, lengthM)].map((atM) => walked.originM + atM);
  return [...sliceOf(walked, startM, endM), ...sliceOf(walked, startM - lengthM, endM - lengthM)];
}

export function pieceStartM(progressM: number): number {
  return Math.floor(progressM / PIECE_M) * PIECE_M;
}

export function farProgress(walked: WalkedCourse, startM: number): Progress {
  return { done: stretchOf(walked, 0, startM), ahead: stretchOf(walked, startM + PIECE_M, Infinity) };
}

export function nearProgress(walked: WalkedCourse, progressM: number): Progress {
  const startM = pieceStartM(progressM);
  return {
    done: stretchOf(walked, startM, progressM),
    ahead: stretchOf(walked, progressM, startM + PIECE_M),
  };
}
