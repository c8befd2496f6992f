import Flatbush from 'flatbush';
import { simplifiedIndexes } from '../geo/simplify';
import { RAD_PER_DEG } from '../geo/sphere';
import { cumulativeM, type Trace } from '../geo/trace';
import { endsAtStart } from '../route/figures';
import type { Maneuver, Turn, TurnLists } from '../route/model';

/** 1 is the direction in which the trace is drawn. */
export type TravelDirection = 1 | -1;

/** `progressM` counts in the direction that the turn is for. */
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
  /** For each point of the simplified trace, its index in the trace. */
  traceIndex: number[];
  /** An R-tree of the simplified segments, in degrees. Longitudes are times `lngScale`, so that both axes are alike. */
  segmentIndex: Flatbush;
  lngScale: number;
  forwardTurns: CourseTurn[];
  reverseTurns: CourseTurn[];
}

/** No point of the trace is further than this from the simplified trace: half of a good receiver's error. */
export const SIMPLIFY_TOLERANCE_M = 2.5;
/** Bounds the points to search within one simplified segment, at each fix. */
const MAX_POINTS_PER_SEGMENT = 32;
/** Doubling back by less than this is shuffling on the spot. */
const MIN_REVERSAL_M = 5;
/** A search finds only a few segments, so small nodes beat the default of 16. */
const INDEX_NODE_SIZE = 4;

function indexSegments(line: Trace, lngScale: number): Flatbush {
  const index = new Flatbush(line.length - 1, INDEX_NODE_SIZE);
  for (let i = 1; i < line.length; i++) {
    const [a, b] = [line[i - 1], line[i]];
    const [west, east] = [Math.min(a.lng, b.lng), Math.max(a.lng, b.lng)];
    index.add(west * lngScale, Math.min(a.lat, b.lat), east * lngScale, Math.max(a.lat, b.lat));
  }
  index.finish();
  return index;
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
  const traceIndex = simplifiedIndexes(trace, SIMPLIFY_TOLERANCE_M, {
    windowPoints: MAX_POINTS_PER_SEGMENT,
    reversalM: MIN_REVERSAL_M,
  });
  const simplifiedTrace = traceIndex.map((index) => trace[index]);
  const lngScale = Math.cos(trace[0].lat * RAD_PER_DEG);
  return {
    trace,
    along,
    lengthM,
    isLoop: endsAtStart(trace),
    simplifiedTrace,
    simplifiedAlong: cumulativeM(simplifiedTrace),
    traceIndex,
    segmentIndex: indexSegments(simplifiedTrace, lngScale),
    lngScale,
    forwardTurns: courseTurns(route.instructions, lengthM),
    reverseTurns: courseTurns(route.reverseInstructions, lengthM),
  };
}

/** Converts a distance along the trace as drawn into progress in a direction, and back. */
export function progressInDirection(course: Course, direction: TravelDirection, distanceM: number): number {
  return direction === 1 ? distanceM : course.lengthM - distanceM;
}

export function simplifiedLengthM({ simplifiedAlong }: Course): number {
  return simplifiedAlong[simplifiedAlong.length - 1];
}
