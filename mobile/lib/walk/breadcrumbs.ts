import { metresBetween, type Position } from '@sentier/core/geo/sphere';

const BREADCRUMB_SPACING_M = 5;
const MAX_RECENT = 100;

/** The walked line in two parts, so that a map redraws the long one only now and then. They share a point. */
export interface Breadcrumbs {
  settled: Position[];
  recent: Position[];
}

export function breadcrumbsFrom(line: Position[]): Breadcrumbs {
  return { settled: line, recent: line.slice(-1) };
}

export function lineOf({ settled, recent }: Breadcrumbs): Position[] {
  return [...settled.slice(0, -1), ...recent];
}

/** The same object where the walker has not moved far enough to add a point. */
export function withBreadcrumb(breadcrumbs: Breadcrumbs, position: Position): Breadcrumbs {
  const { settled, recent } = breadcrumbs;
  if (recent.length > 0 && metresBetween(recent[recent.length - 1], position) < BREADCRUMB_SPACING_M)
    return breadcrumbs;
  if (recent.length < MAX_RECENT) return { settled, recent: [...recent, position] };
  return breadcrumbsFrom([...lineOf(breadcrumbs), position]);
}
