export const MIN_RADIUS_KM = 5;
export const MAX_RADIUS_KM = 100;
export const DEFAULT_RADIUS_KM = 30;
/** The slider's step, and so the width of the rings that routes are counted in. */
export const RADIUS_STEP_KM = 5;
export const RING_COUNT = MAX_RADIUS_KM / RADIUS_STEP_KM;

/** Keeps a start that is exactly on the radius in, whichever way the arithmetic rounds. */
const ROUNDING_M = 1e-6;

/** The furthest that a start may be. */
export function maxAwayM(radiusKm: number): number {
  return radiusKm * 1000 + ROUNDING_M;
}

/** The ring that ends at a step of the slider, counted from 0. */
export function ringOf(radiusKm: number): number {
  return Math.ceil(radiusKm / RADIUS_STEP_KM) - 1;
}

export function radiusKmOf(ring: number): number {
  return (ring + 1) * RADIUS_STEP_KM;
}
