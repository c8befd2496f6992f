// What stands along a route, listed in walking order for each direction: turns, hazards and landmarks.
import { bearingDeg, turnDeg } from '../geo/sphere';
import { pointAt, type Trace } from '../geo/trace';
import type { Hazard, HazardSection, Landmark } from '../route/ground';
import type { Maneuver, Turn } from '../route/model';
import { TURN_DEG, turnManeuver } from '../route/turns/maneuver';

/** `progressM` counts in the direction that its list is for. */
export interface Mark {
  progressM: number;
}

export interface TurnMark extends Mark {
  maneuver: Maneuver;
  /** From the turn before. */
  spacingM: number;
}

/** `progressM` is where the section ends, so that it stays the next one while the walker is on it. */
export interface HazardMark extends Mark {
  hazard: Hazard;
  lengthM: number;
  /** The same in both directions. */
  id: number;
}

export interface Marks {
  turns: TurnMark[];
  hazards: HazardMark[];
  landmarks: (Mark & Landmark)[];
  water: (Mark & Landmark)[];
}

/** Sections this close are one warning: the second would be due soon after the first has ended. */
const HAZARD_MERGE_M = 200;
const GRAVEST_FIRST: Hazard[] = ['via_ferrata', 'glacier', 'alpine', 'ladder', 'demanding', 'off_path'];
/** The turn where a loop closes is measured over this much on either side, which is more than a trace's jitter. */
const CLOSING_ARM_M = 25;
/** Sharper than this, the route leaves by the way that it came. */
const UTURN_DEG = 160;

/** The turn from a loop's end into its start, as drawn. Turn lists have none, since they end there. */
export function closingManeuver(trace: Trace, along: Float64Array, direction: number): Maneuver | null {
  const lengthM = along[along.length - 1];
  const [before, end, start, after] = [lengthM - CLOSING_ARM_M, lengthM, 0, CLOSING_ARM_M].map((atM) =>
    pointAt(trace, along, atM),
  );
  const angleDeg = turnDeg(bearingDeg(before, end), bearingDeg(start, after));
  if (Math.abs(angleDeg) < TURN_DEG) return null;
  return Math.abs(angleDeg) >= UTURN_DEG ? 'uturn' : turnManeuver(direction * angleDeg);
}

export function turnMarks(turns: readonly Turn[], closing: Maneuver | null, lengthM: number): TurnMark[] {
  const listed = turns.filter(({ maneuver }) => maneuver !== 'arrive');
  const all = closing ? [...listed, { maneuver: closing, distanceFromStartM: lengthM }] : listed;
  return all.map(({ maneuver, distanceFromStartM }, i) => ({
    progressM: distanceFromStartM,
    maneuver,
    spacingM: distanceFromStartM - (i > 0 ? all[i - 1].distanceFromStartM : 0),
  }));
}

function mergeSections(sections: readonly HazardSection[]): HazardSection[] {
  const merged: HazardSection[] = [];
  for (const section of [...sections].sort((a, b) => a.fromM - b.fromM)) {
    const last = merged[merged.length - 1] as HazardSection | undefined;
    if (!last || section.fromM - last.toM > HAZARD_MERGE_M) {
      merged.push({ ...section });
      continue;
    }
    last.toM = Math.max(last.toM, section.toM);
    if (GRAVEST_FIRST.indexOf(section.hazard) < GRAVEST_FIRST.indexOf(last.hazard))
      last.hazard = section.hazard;
  }
  return merged;
}

/** `progressOf` converts a distance along the trace as drawn. */
export function groundMarks(
  sections: readonly HazardSection[],
  landmarks: readonly Landmark[],
  progressOf: (atM: number) => number,
): Omit<Marks, 'turns'> {
  const byProgress = (a: Mark, b: Mark): number => a.progressM - b.progressM;
  const hazards = mergeSections(sections).map(({ hazard, fromM, toM }, id) => ({
    progressM: Math.max(progressOf(fromM), progressOf(toM)),
    hazard,
    lengthM: toM - fromM,
    id,
  }));
  const placed = landmarks.map((landmark) => ({ ...landmark, progressM: progressOf(landmark.atM) }));
  placed.sort(byProgress);
  return {
    hazards: hazards.sort(byProgress),
    landmarks: placed,
    water: placed.filter(({ kind }) => kind === 'water'),
  };
}
