// What the map shows of a walk. Drawing it is most of the battery that a lit screen takes, and a second's walk is
// about one point on the map, so this changes only when the change would show.
import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import { progressInDirection, type Course, type TravelDirection } from '@sentier/core/guidance/course';
import type { GuidanceView } from '@sentier/core/guidance/view';
import type { ActivityKind } from '@sentier/core/route/model';
import { steadyBearing } from '../location/useCompass';
import type { LivePosition } from '../map/types';
import type { Breadcrumbs } from './breadcrumbs';

export const FOLLOW_ZOOM: Record<ActivityKind, number> = { hike: 15.5, cycle: 14.5 };
/** At those zooms, in France. */
const M_PER_PT: Record<ActivityKind, number> = { hike: 1.2, cycle: 2.4 };
/** About half the radius of the position's dot, and as much as a receiver's usual error. */
const DOT_STEP_PT = 6;
/** The camera, and the end of the part already walked, trail the dot by this at most. */
const CAMERA_STEP_PT = 20;

/** Where the camera is, and how far along its own way the walk is there. */
export interface MapFocus {
  center: Position;
  direction: TravelDirection;
  /** Where the walk starts and ends on a loop, counted in its direction. Zero on any other route. */
  originM: number;
  progressM: number;
}

export interface MapState {
  position: LivePosition;
  headingDeg: number | null;
  wayBack: GuidanceView['wayBack'];
  breadcrumbs: Breadcrumbs;
  focus: MapFocus;
}

function focusOf(course: Course | null, view: GuidanceView, { lat, lng }: Position): MapFocus {
  const direction = view.direction === 'forward' ? 1 : -1;
  const focus = { center: { lat, lng }, direction, originM: 0, progressM: 0 } as const;
  if (!course || !view.walk || view.remainingM === null) return focus;
  const finishM = progressInDirection(course, direction, view.walk.finishM);
  const originM = course.isLoop ? Math.max(0, finishM) % course.lengthM : 0;
  return { ...focus, originM, progressM: Math.max(0, course.lengthM - view.remainingM) };
}

/** The same object as `shown` where the map would look the same, and so its `focus`. Null before the first fix. */
export function nextMapState(
  shown: MapState | null,
  walk: { activity: ActivityKind; course: Course | null; view: GuidanceView; breadcrumbs: Breadcrumbs },
): MapState | null {
  const { activity, course, view, breadcrumbs } = walk;
  const { position, wayBack } = view;
  if (!position) return null;
  const focus = focusOf(course, view, position);
  const state = { position, headingDeg: view.headingDeg, wayBack, breadcrumbs, focus };
  if (!shown) return state;

  const movedPt = (from: Position): number => metresBetween(from, position) / M_PER_PT[activity];
  const changedPt = (fromM: number, toM: number): number => Math.abs(toM - fromM) / M_PER_PT[activity];
  const hasSameFocus =
    focus.direction === shown.focus.direction &&
    Math.max(
      movedPt(shown.focus.center),
      changedPt(shown.focus.originM, focus.originM),
      changedPt(shown.focus.progressM, focus.progressM),
    ) < CAMERA_STEP_PT;
  const looksSame =
    hasSameFocus &&
    !wayBack === !shown.wayBack &&
    breadcrumbs.settled === shown.breadcrumbs.settled &&
    Math.max(movedPt(shown.position), changedPt(shown.position.accuracyM ?? 0, position.accuracyM ?? 0)) <
      DOT_STEP_PT;
  if (looksSame) return shown;
  const headingDeg = steadyBearing(shown.headingDeg, view.headingDeg);
  return { ...state, headingDeg, focus: hasSameFocus ? shown.focus : focus };
}
