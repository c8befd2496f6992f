import { cornerIndexes } from './spine';
import { M_PER_DEG_LAT, RAD_PER_DEG } from '../geo/sphere';
import { cumulativeM, type Trace } from '../geo/trace';
import { endsAtStart } from '../route/figures';
import type { Maneuver, Turn, TurnLists } from '../route/model';
import { buildBoxTree, type BoxTree } from './boxTree';

/** 1 is the way that the trace is drawn. */
export type TravelDirection = 1 | -1;

/** `progressM` counts from the start of the way that the turn is for. */
export interface CourseTurn {
  progressM: number;
  maneuver: Maneuver;
}

/** A route made ready for guidance. It is never stored: preparing the same route again gives the same course. */
export interface Course {
  trace: Trace;
  along: Float64Array;
  lengthM: number;
  isLoop: boolean;
  /** The trace less its jitter, which would make a recorded route seem longer than the walker's steps. */
  simplifiedTrace: Trace;
  simplifiedAlong: Float64Array;
  /** For each point of the spine, its index in the trace. */
  traceIndex: number[];
  tree: BoxTree;
  forwardTurns: CourseTurn[];
  reverseTurns: CourseTurn[];
}

/** No point of the trace is further than this from the spine. */
export const SIMPLIFY_TOLERANCE_M = 2.5;
/** Bounds the work for one segment of the spine, both here and for each fix. */
const MAX_POINTS_PER_SEGMENT = 32;

function spineIndexes(trace: Trace): number[] {
  const indexes = [0];
  for (let first = 0; first < trace.length - 1; first += MAX_POINTS_PER_SEGMENT) {
    const mPerLng = M_PER_DEG_LAT * Math.cos(trace[first].lat * RAD_PER_DEG);
    const points = trace
      .slice(first, first + MAX_POINTS_PER_SEGMENT + 1)
      .map(({ lat, lng }) => ({ x: lng * mPerLng, y: lat * M_PER_DEG_LAT }));
    for (const index of cornerIndexes(points, SIMPLIFY_TOLERANCE_M).slice(1)) indexes.push(first + index);
  }
  return indexes;
}

function courseTurns(turns: readonly Turn[], lengthM: number): CourseTurn[] {
  return [
    ...turns
      .filter(({ maneuver }) => maneuver !== 'arrive')
      .map(({ distanceFromStartM, maneuver }) => ({ progressM: distanceFromStartM, maneuver })),
    { progressM: lengthM, maneuver: 'arrive' },
  ];
}

/** Needs a geometry of two points or more. */
export function prepareCourse(route: TurnLists & { geometry: Trace }): Course {
  const trace = route.geometry;
  const along = cumulativeM(trace);
  const lengthM = along[along.length - 1];
  const traceIndex = spineIndexes(trace);
  const spine = traceIndex.map((index) => trace[index]);
  return {
    trace,
    along,
    lengthM,
    isLoop: endsAtStart(trace),
    simplifiedTrace: spine,
    simplifiedAlong: cumulativeM(spine),
    traceIndex,
    tree: buildBoxTree(spine),
    forwardTurns: courseTurns(route.instructions, lengthM),
    reverseTurns: courseTurns(route.reverseInstructions, lengthM),
  };
}

/** Turns a distance along the trace as drawn into progress the given way, and back. */
export function progressInDirection(course: Course, way: TravelDirection, distanceM: number): number {
  return way === 1 ? distanceM : course.lengthM - distanceM;
}
