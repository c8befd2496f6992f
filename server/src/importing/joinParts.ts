import { metresBetween } from '@sentier/core/geo/sphere';
import { withoutRepeats, type Trace } from '@sentier/core/geo/trace';
import { MAX_ROUTE_POINTS } from '@sentier/core/route/model';
import { lineOf, netAsDrawnM, reversed } from './graph';
import { InvalidRouteError } from './sourceRoute';
import { buildRouteGraph, checkPartCount, MAX_GAP_M, TOUCHING_M } from './routeGraph';
import { traverseRouteGraph } from './traversal';

/** A recording that was paused may go on this far away. */
const PAUSE_GAP_M = 300;
/** A step this long, among far shorter ones, is a GPS error, or where someone chained parts that do not meet. */
const JUMP = { leastM: 2000, timesMedian: 30 };
/** Yet a route may cross this far in one straight step, by cable car or by boat. */
const CROSSING_M = 5000;

const endOf = (part: Trace): Trace[number] => part[part.length - 1];
const gapBetweenM = (a: Trace, b: Trace): number => metresBetween(endOf(a), b[0]);
const isTimed = (part: Trace): boolean => 'timeMs' in part[0] && 'timeMs' in endOf(part);

/** The pieces of a part between its jumps, less each lone point that is a GPS error. */
function splitAtJumps(part: Trace): Trace[] {
  const stepsM = new Float64Array(part.length - 1);
  for (let i = 1; i < part.length; i++) stepsM[i - 1] = metresBetween(part[i - 1], part[i]);
  if (!stepsM.some((stepM) => stepM > JUMP.leastM)) return [part];
  const jumpM = Math.max(JUMP.leastM, JUMP.timesMedian * stepsM.toSorted()[stepsM.length >> 1]);
  const starts = [0, ...[...stepsM.keys()].flatMap((i) => (stepsM[i] > jumpM ? i + 1 : []))];
  const pieces = starts.map((start, i) => part.slice(start, starts[i + 1]));
  return pieces.filter((piece, i) => {
    const [before, after] = [pieces[i - 1], pieces[i + 1]];
    return (
      piece.length > 1 || !(before && after ? gapBetweenM(before, after) <= PAUSE_GAP_M : isTimed(piece))
    );
  });
}

/** Whether each part starts where the last one ended, or near it and no nearer to some other end. */
function isInOrder(parts: Trace[]): boolean {
  const tips = parts.flatMap((part) => [part[0], endOf(part)]);
  return parts.slice(1).every((part, i) => {
    const gapM = gapBetweenM(parts[i], part);
    if (gapM <= TOUCHING_M) return true;
    if (isTimed(parts[i]) && isTimed(part)) return gapM <= PAUSE_GAP_M;
    const pair = [endOf(parts[i]), part[0]];
    const isNearer = (tip: Trace[number], k: number): boolean =>
      k !== 2 * i + 1 && k !== 2 * i + 2 && pair.some((end) => metresBetween(tip, end) < gapM / 2);
    return gapM <= MAX_GAP_M && !tips.some(isNearer);
  });
}

/** Whether the last part is a loop on a stem that is drawn only once, on the way out. */
function lacksWayBack(parts: Trace[]): boolean {
  const last = parts[parts.length - 1];
  return (
    !isTimed(last) &&
    gapBetweenM(last, parts[0]) > MAX_GAP_M &&
    parts.slice(1).some((part) => gapBetweenM(last, part) === 0)
  );
}

/** Whether the parts are the route as they stand, one after another. */
export const formOneLine = (parts: Trace[]): boolean => isInOrder(parts) && !lacksWayBack(parts);

export function checkPointCount(parts: Trace[]): void {
  const points = parts.reduce((sum, part) => sum + part.length, 0);
  if (points > MAX_ROUTE_POINTS)
    throw new InvalidRouteError(`The route has ${points} points; the limit is ${MAX_ROUTE_POINTS}`);
}

/** One line through all the parts of a route, in any order and direction, or an `InvalidRouteError`. */
export function joinParts(given: Trace[]): Trace {
  checkPointCount(given);
  const drawn = given.map(withoutRepeats).filter((part) => part.length > 1);
  const parts = drawn.flatMap(splitAtJumps);
  checkPartCount(parts);
  if (parts.length <= 1) return parts[0] ?? given.flat().slice(0, 1);
  if (formOneLine(parts)) return withoutRepeats(parts.flat());
  try {
    const steps = traverseRouteGraph(buildRouteGraph(parts));
    return withoutRepeats(lineOf(netAsDrawnM(steps) >= 0 ? steps : reversed(steps)));
  } catch (error) {
    if (!(error instanceof InvalidRouteError) || !isInOrder(drawn)) throw error;
    const jumpM = Math.max(...parts.slice(1).map((part, i) => gapBetweenM(parts[i], part)));
    if (jumpM <= CROSSING_M) return withoutRepeats(parts.flat());
    throw new InvalidRouteError(
      `Its parts cannot be joined: the line jumps ${(jumpM / 1000).toFixed(1)} km from one to the next`,
    );
  }
}
