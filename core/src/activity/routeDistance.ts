// On a route, distance is progress along it: noisy fixes cut the corners of tight switchbacks, and the route does not.
// Progress is taken over stretches of a few hundred metres, so that the error at the end of one comes back in the next.
// It replaces the measured length only where the two agree, so a shortcut, a turn-back or a wrong match changes nothing.
import { lengthOf } from '../geo/segment';
import type { MeasuredStep } from './distance';

/** Steps in a row on the route, added up. */
export interface RouteStretch extends Omit<MeasuredStep, 'errorM'> {
  fromM: number;
  toM: number;
}

/** A stretch ends from the first length on, once it agrees with the route, and at the second if it never does. */
const STRETCH_M = { min: 200, max: 800 };
/** Noise makes the match hop a bend, or with more of it a whole switchback. A longer hop is a shortcut. */
const HOP = { minM: 25, perErrorM: 25, maxM: 100 };
/** A walker and a drawn line differ by this share of the length, even with perfect fixes. */
const DRAWING_ERROR = 0.02;
/** The share that filtering cuts grows with the square of how much a stretch winds, and by no more than this factor. */
const MAX_CUT_PER_WINDING = 2;

export function startStretch(alongM: number): RouteStretch {
  return { fromM: alongM, toM: alongM, x: 0, y: 0, lengthM: 0, noiseM: 0, cutM: 0, unseenM: 0 };
}

const progressOf = ({ fromM, toM }: RouteStretch): number => Math.abs(toM - fromM);

function agrees(stretch: RouteStretch): boolean {
  const { x, y, lengthM, noiseM, cutM } = stretch;
  const progressM = progressOf(stretch);
  const drawingM = DRAWING_ERROR * lengthM;
  if (progressM <= lengthM) return lengthM - progressM <= drawingM + noiseM;
  // Only bends get cut. Where the fixes run direct, a longer route is one with jitter, or a wrong match.
  const winding = Math.max(0, 1 - lengthOf(x, y) / progressM);
  const maxCutM = Math.min(cutM, MAX_CUT_PER_WINDING * winding ** 2 * progressM);
  return progressM - lengthM <= drawingM + maxCutM + stretch.unseenM;
}

/** Adds a step in place, or with null a moment at rest. False where the stretch is over. */
export function extendStretch(stretch: RouteStretch, toM: number, step: MeasuredStep | null): boolean {
  const hopM = step
    ? step.lengthM + step.unseenM + Math.min(HOP.maxM, HOP.minM + HOP.perErrorM * step.errorM)
    : HOP.maxM;
  if (Math.abs(toM - stretch.toM) > hopM) return false;
  stretch.toM = toM;
  if (step) {
    stretch.x += step.x;
    stretch.y += step.y;
    stretch.lengthM += step.lengthM;
    stretch.noiseM += step.noiseM;
    stretch.cutM += step.cutM;
    stretch.unseenM += step.unseenM;
  }
  return stretch.lengthM < STRETCH_M.min || (stretch.lengthM < STRETCH_M.max && !agrees(stretch));
}

/** What to add to the measured length. */
export function correctionM(stretch: RouteStretch | null): number {
  return stretch && agrees(stretch) ? progressOf(stretch) - stretch.lengthM : 0;
}
