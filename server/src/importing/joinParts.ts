import { metresBetween } from '@sentier/core/geo/sphere';
import { withoutRepeats, type Trace } from '@sentier/core/geo/trace';
import { MAX_ROUTE_POINTS } from '@sentier/core/route/model';
import { MAX_GAP_M, stretchesOf } from './stretches';
import { Unusable } from './sourceRoute';
import { tourOf } from './tour';

const TOUCHING_M = 10;
/** A recording that was paused may go on this far away. */
const PAUSE_GAP_M = 300;
/** A step this long, among far shorter ones, is where someone chained two parts that do not meet. */
const JUMP = { leastM: 2000, timesMedian: 30 };
/** A line may cross this far in one straight step, by cable car or by boat. */
const CROSSING_M = 5000;
const MAX_PARTS = 5000;

const endOf = (part: Trace): Trace[number] => part[part.length - 1];

function splitAtJumps(part: Trace): Trace[] {
  const stepsM = new Float64Array(part.length - 1);
  for (let i = 1; i < part.length; i++) stepsM[i - 1] = metresBetween(part[i - 1], part[i]);
  if (!stepsM.some((stepM) => stepM > JUMP.leastM)) return [part];
  const jumpM = Math.max(JUMP.leastM, JUMP.timesMedian * stepsM.toSorted()[stepsM.length >> 1]);
  const pieces: Trace[] = [];
  let from = 0;
  stepsM.forEach((stepM, i) => stepM > jumpM && pieces.push(part.slice(from, (from = i + 1))));
  return [...pieces, part.slice(from)];
}

/** Whether each part starts where the last one ended, or near it and no nearer to some other end. */
function isInOrder(parts: Trace[]): boolean {
  return parts.slice(1).every((part, i) => {
    const [end, start] = [endOf(parts[i]), part[0]];
    const gapM = metresBetween(end, start);
    if (gapM <= TOUCHING_M) return true;
    const isNearer = (other: Trace): boolean =>
      [other[0], endOf(other)].some(
        (tip) =>
          tip !== end &&
          tip !== start &&
          Math.min(metresBetween(tip, end), metresBetween(tip, start)) < gapM / 2,
      );
    const isTimed = 'timeMs' in end && 'timeMs' in start;
    return isTimed ? gapM <= PAUSE_GAP_M : gapM <= MAX_GAP_M && !parts.some(isNearer);
  });
}

/**
 * One line through all the parts of a route, whatever their order and direction. Throws an `Unusable` where there is
 * none. A lone point far from its neighbours is a GPS error, and is dropped.
 */
export function joinParts(given: Trace[]): Trace {
  const points = given.reduce((sum, part) => sum + part.length, 0);
  if (points > MAX_ROUTE_POINTS)
    throw new Unusable(`The route has ${points} points; the limit is ${MAX_ROUTE_POINTS}`);
  const isLine = (part: Trace): boolean => part.length > 1;
  const drawn = given.map(withoutRepeats).filter(isLine);
  const parts = drawn.flatMap(splitAtJumps).filter(isLine);
  if (parts.length > MAX_PARTS)
    throw new Unusable(`The route is in ${parts.length} parts; the limit is ${MAX_PARTS}`);
  if (parts.length <= 1) return parts[0] ?? [];
  if (isInOrder(parts)) return withoutRepeats(parts.flat());
  try {
    return withoutRepeats(tourOf(stretchesOf(parts)));
  } catch (error) {
    if (!(error instanceof Unusable) || !isInOrder(drawn)) throw error;
    const jumpM = Math.max(...parts.slice(1).map((part, i) => metresBetween(endOf(parts[i]), part[0])));
    if (jumpM <= CROSSING_M) return withoutRepeats(parts.flat());
    throw new Unusable(
      `Its parts cannot be joined: the line jumps ${(jumpM / 1000).toFixed(1)} km from one to the next`,
    );
  }
}
