import Flatbush from 'flatbush';
import { simplifiedIndexes } from '../geo/simplify';
import { RAD_PER_DEG } from '../geo/sphere';
import { cumulativeM, type Trace } from '../geo/trace';
import { climbTo, NO_CLIMB } from '../route/climb';
import { endsAtStart } from '../route/figures';
import type { Ground } from '../route/ground';
import type { Turn, TurnLists } from '../route/model';
import { closingManeuver, groundMarks, turnMarks, type Marks } from './marks';

/** 1 is the direction in which the trace is drawn. */
export type TravelDirection = 1 | -1;

type Route = TurnLists & { geometry: Trace } & Partial<Pick<Ground, 'hazardSections' | 'landmarks'>>;

/** A route made ready for guidance. It is never stored: preparing the same route again gives the same course. */
export interface Course {
  trace: Trace;
  along: Float64Array;
  lengthM: number;
  /** Whether it ends where it starts, as an out-and-back does too. */
  isLoop: boolean;
  /** The trace less its jitter, which would make a recorded route seem longer than the walker's steps. */
  simplifiedTrace: Trace;
  simplifiedAlong: Float64Array;
  /** For each point of the simplified trace, its index in the trace. */
  traceIndex: number[];
  /** An R-tree of the simplified segments, in degrees. Longitudes are times `lngScale`, so that both axes are alike. */
  segmentIndex: Flatbush;
  lngScale: number;
  forward: Marks;
  reverse: Marks;
  /** The height gained and lost up to each point of the trace. Null where it has no heights. */
  climb: Record<'gainM' | 'lossM', Float64Array> | null;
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

function climbAlong(trace: Trace): Course['climb'] {
  const gainM = new Float64Array(trace.length);
  const lossM = new Float64Array(trace.length);
  let climb = NO_CLIMB;
  for (let i = 0; i < trace.length; i++) {
    const { ele } = trace[i];
    if (ele === undefined) return null;
    climb = climbTo(climb, ele);
    gainM[i] = climb.gainM;
    lossM[i] = climb.lossM;
  }
  return { gainM, lossM };
}

/** Needs a geometry of two points or more. */
export function prepareCourse(route: Route): Course {
  const { geometry: trace, hazardSections = [], landmarks = [] } = route;
  const along = cumulativeM(trace);
  const lengthM = along[along.length - 1];
  const traceIndex = simplifiedIndexes(trace, SIMPLIFY_TOLERANCE_M, {
    windowPoints: MAX_POINTS_PER_SEGMENT,
    reversalM: MIN_REVERSAL_M,
  });
  const simplifiedTrace = traceIndex.map((index) => trace[index]);
  const lngScale = Math.cos(trace[0].lat * RAD_PER_DEG);
  const isLoop = endsAtStart(trace);
  const marksFor = (direction: TravelDirection, turns: Turn[]): Marks => ({
    turns: turnMarks(turns, isLoop ? closingManeuver(trace, along, direction) : null, lengthM),
    ...groundMarks(hazardSections, landmarks, (atM) => progressInDirection({ lengthM }, direction, atM)),
  });
  return {
    trace,
    along,
    lengthM,
    isLoop,
    simplifiedTrace,
    simplifiedAlong: cumulativeM(simplifiedTrace),
    traceIndex,
    segmentIndex: indexSegments(simplifiedTrace, lngScale),
    lngScale,
    forward: marksFor(1, route.instructions),
    reverse: marksFor(-1, route.reverseInstructions),
    climb: climbAlong(trace),
  };
}

/** Converts a distance along the trace as drawn into progress in a direction, and back. */
export function progressInDirection(
  course: Pick<Course, 'lengthM'>,
  direction: TravelDirection,
  distanceM: number,
): number {
  return direction === 1 ? distanceM : course.lengthM - distanceM;
}

export function simplifiedLengthM({ simplifiedAlong }: Course): number {
  return simplifiedAlong[simplifiedAlong.length - 1];
}

export function marksInDirection(course: Course, direction: TravelDirection): Marks {
  return direction === 1 ? course.forward : course.reverse;
}

/** A signed distance between two places on the route: on a loop, the shorter way round. */
export function shorterWayM(course: Course, gapM: number, lapM = course.lengthM): number {
  return course.isLoop && lapM > 0 ? gapM - lapM * Math.round(gapM / lapM) : gapM;
}
