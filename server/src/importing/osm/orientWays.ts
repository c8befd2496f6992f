import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import type { Trace } from '@sentier/core/geo/trace';
import { MAX_GAP_M } from '../routeGraph';

/** A way of a route relation. */
export interface MemberWay {
  id: number;
  line: Trace;
  /** The route takes it only in the direction of `line`. */
  isOneWay: boolean;
  isRoundabout: boolean;
}

export const isClosed = (line: Trace): boolean => metresBetween(line[0], line[line.length - 1]) === 0;

/** Places farther apart than a gap can be say nothing of a way's direction. */
const gapM = (point: Position, others: Trace): number =>
  others.reduce((least, other) => Math.min(least, metresBetween(point, other)), MAX_GAP_M);

/** Turns each two-way member to run from the member before it to the one after it, where it touches them. */
export function orientWays(ways: MemberWay[]): MemberWay[] {
  let exits: Trace = [];
  return ways.map((way, i) => {
    const next = ways[i + 1]?.line ?? [];
    const entries = next.length === 0 || isClosed(next) ? next : [next[0], next[next.length - 1]];
    const [first, last] = [way.line[0], way.line[way.line.length - 1]];
    const isBackward = gapM(last, exits) + gapM(first, entries) < gapM(first, exits) + gapM(last, entries);
    const line = isBackward && !way.isOneWay ? way.line.toReversed() : way.line;
    exits = isClosed(line) ? line : line.slice(-1);
    return { ...way, line };
  });
}
