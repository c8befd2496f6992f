import { metresBetween, type Position } from '@sentier/core/geo/sphere';

const CRUMB_SPACING_M = 5;
const MAX_RECENT = 100;

/** The walked line in two parts, so that a map redraws the long one only now and then. They share a point. */
export interface Crumbs {
  settled: Position[];
  recent: Position[];
}

export function crumbsFrom(line: Position[]): Crumbs {
  return { settled: line, recent: line.slice(-1) };
}

export function lineOf({ settled, recent }: Crumbs): Position[] {
  return [...settled.slice(0, -1), ...recent];
}

/** The same object where the walker has not moved far enough to leave a crumb. */
export function withCrumb(crumbs: Crumbs, position: Position): Crumbs {
  const { settled, recent } = crumbs;
  if (recent.length > 0 && metresBetween(recent[recent.length - 1], position) < CRUMB_SPACING_M)
    return crumbs;
  if (recent.length < MAX_RECENT) return { settled, recent: [...recent, position] };
  return crumbsFrom([...lineOf(crumbs), position]);
}
