import type { Maneuver } from '../model';

/** A maneuver at a distance along the trace as drawn. */
export interface PlacedManeuver {
  atM: number;
  maneuver: Maneuver;
}

/** From this angle on, a change of direction is a turn. Under it, the walker bears left or right. */
export const TURN_DEG = 50;

export function bearManeuver(towardsDeg: number): Maneuver {
  return towardsDeg < 0 ? 'slight_left' : 'slight_right';
}

export function turnManeuver(angleDeg: number): Maneuver {
  if (Math.abs(angleDeg) < TURN_DEG) return bearManeuver(angleDeg);
  return angleDeg < 0 ? 'left' : 'right';
}
