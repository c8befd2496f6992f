import type { Hazard } from '../route/ground';
import type { Maneuver } from '../route/model';
import type { FAR_CUE_M, NEAR_CUE_M } from './spec';

export interface Cue {
  type: 'cue';
  maneuver: Maneuver;
  inM: typeof FAR_CUE_M | typeof NEAR_CUE_M;
  /** Where the turn is, from the start of the trace as drawn. */
  atM: number;
  /** The turn that follows at once: "left, then right". */
  then?: Maneuver;
}

export interface HazardWarning {
  type: 'hazard';
  /** The gravest kind in the section. */
  hazard: Hazard;
  /** 0 for a walker who is already on it. */
  inM: number;
  /** Where the walker meets it, from the start of the trace as drawn. */
  atM: number;
  /** How much of it lies ahead. */
  lengthM: number;
}

/** `turned_around`: the walker now follows the route the other way. `skipped`: they have left out part of it. */
export type GuidanceEvent =
  | Cue
  | HazardWarning
  | { type: 'skipped'; skippedM: number }
  | {
      type: 'off_route' | 'back_on_route' | 'weak_gps' | 'turned_around' | 'arrived' | 'moving_while_paused';
    };
