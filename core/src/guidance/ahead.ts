// What lies between the walker and their finish. On a loop, that can be beyond the end of the trace as drawn.
import { partitionPoint } from '../binarySearch';
import { segmentAt } from '../geo/trace';
import type { Landmark } from '../route/ground';
import type { Maneuver } from '../route/model';
import { marksInDirection, progressInDirection, type Course, type TravelDirection } from './course';
import type { HazardWarning } from './events';
import { finishAtM, remainingM, type Itinerary } from './itinerary';
import type { Mark } from './marks';
import { CHAINED_TURN_M } from './spec';

export interface TurnAhead {
  maneuver: Maneuver;
  /** From the start of the trace as drawn. */
  atM: number;
  inM: number;
  /** From the turn before. */
  spacingM: number;
  /** The turn that follows at once. */
  then?: Maneuver;
}

export type HazardAhead = Omit<HazardWarning, 'type'> & { id: number };
export type LandmarkAhead = Landmark & { inM: number };

/** A turn this close to the finish is the arrival itself. */
const AT_FINISH_M = 9;

/** The mark that comes `skip` after the next one, and how far ahead it is. */
function markAhead<T extends Mark>(
  course: Course,
  { direction, alongM }: Itinerary,
  marks: readonly T[],
  skip = 0,
): { mark: T; inM: number } | null {
  const progressM = progressInDirection(course, direction, alongM);
  const index = skip + partitionPoint(marks.length, (i) => marks[i].progressM <= progressM);
  if (index >= (course.isLoop ? 2 : 1) * marks.length) return null;
  const mark = marks[index % marks.length];
  return { mark, inM: mark.progressM - progressM + (index < marks.length ? 0 : course.lengthM) };
}

/** Up to `count` turns, of which the last may be the arrival. */
export function turnsAhead(course: Course, itinerary: Itinerary, count: number): TurnAhead[] {
  const { direction } = itinerary;
  const { turns } = marksInDirection(course, direction);
  const leftM = remainingM(itinerary);
  const found: TurnAhead[] = [];
  for (let i = 0; i < count && found[i - 1]?.maneuver !== 'arrive'; i++) {
    const next = markAhead(course, itinerary, turns, i);
    if (next && next.inM < leftM - AT_FINISH_M) {
      const { maneuver, progressM, spacingM } = next.mark;
      const atM = Math.max(0, Math.round(progressInDirection(course, direction, progressM)));
      found.push({ maneuver, atM, inM: next.inM, spacingM });
    } else {
      found.push({
        maneuver: 'arrive',
        atM: Math.round(finishAtM(itinerary)),
        inM: leftM,
        spacingM: Infinity,
      });
    }
    // Turns stand on whole metres, and their distances ahead carry the same fraction.
    if (i > 0 && Math.round(found[i].inM - found[i - 1].inM) <= CHAINED_TURN_M)
      found[i - 1].then = found[i].maneuver;
  }
  return found;
}

/** The section that the walker is on, or else the next one. */
export function hazardAhead(course: Course, itinerary: Itinerary): HazardAhead | null {
  const next = markAhead(course, itinerary, marksInDirection(course, itinerary.direction).hazards);
  if (!next) return null;
  const { hazard, id, progressM, lengthM } = next.mark;
  const inM = Math.max(0, next.inM - lengthM);
  if (inM >= remainingM(itinerary)) return null;
  const atM = Math.max(0, Math.round(progressInDirection(course, itinerary.direction, progressM - lengthM)));
  return { id, hazard, inM: Math.round(inM), atM, lengthM: Math.round(next.inM - inM) };
}

export function landmarkAhead(
  course: Course,
  itinerary: Itinerary,
  list: 'landmarks' | 'water',
): LandmarkAhead | null {
  const next = markAhead(course, itinerary, marksInDirection(course, itinerary.direction)[list]);
  if (!next || next.inM > remainingM(itinerary) + AT_FINISH_M) return null;
  const { kind, name, atM, drinkable } = next.mark;
  return { kind, name, atM, drinkable, inM: Math.round(next.inM) };
}

/** The height gained on the way to `progressM`. */
function gainUpToM(course: Course, direction: TravelDirection, progressM: number): number {
  const { along, climb } = course;
  if (!climb) return 0;
  const totals = direction === 1 ? climb.gainM : climb.lossM;
  const atM = progressInDirection(course, direction, Math.min(progressM, course.lengthM));
  const i = segmentAt(along, atM);
  const drawnM =
    totals[i] + ((totals[i + 1] - totals[i]) * (atM - along[i]) || 0) / (along[i + 1] - along[i] || 1);
  return direction === 1 ? drawnM : totals[totals.length - 1] - drawnM;
}

/** Null for a route with no heights. */
export function gainAheadM(course: Course, itinerary: Itinerary): number | null {
  if (!course.climb) return null;
  const { direction, alongM } = itinerary;
  const fromM = progressInDirection(course, direction, alongM);
  const toM = fromM + remainingM(itinerary);
  // Only a lead-in goes beyond the end of a line, and the route then follows as drawn.
  const beyondM = gainUpToM(course, course.isLoop ? direction : 1, Math.max(0, toM - course.lengthM));
  return Math.max(0, gainUpToM(course, direction, toM) - gainUpToM(course, direction, fromM) + beyondM);
}
