import type { Maneuver } from '../route/model';
import { FAR_CUE_M, NEAR_CUE_M } from './spec';

export { FAR_CUE_M, NEAR_CUE_M };

export interface Cue {
  type: 'cue';
  maneuver: Maneuver;
  inM: typeof FAR_CUE_M | typeof NEAR_CUE_M;
  /** Where the turn is, from the start of the trace as drawn. */
  atM: number;
  /** The turn that follows at once: "left, then right". */
  then?: Maneuver;
}

/** `turned_around`: the walker now follows the route the other way. */
export type GuidanceEvent =
  Cue | { type: 'off_route' | 'back_on_route' | 'weak_gps' | 'turned_around' | 'arrived' };
