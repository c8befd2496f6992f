import type { Maneuver } from '@sentier/core/route/model';
import type { WalkSnapshot } from './store';
import { compassPoint, interruptionText, roundedDistanceText } from './wording';

/** The needle of the way back turns in steps that can be seen. */
const NEEDLE_STEP_DEG = 5;

/** The one thing that the walker most needs to know now, in flat values that change only when the screen should. */
export type BannerContent =
  | { kind: 'interrupted'; hint: string }
  | { kind: 'paused' | 'locating' | 'arrived' | 'recording' }
  | {
      kind: 'offRoute' | 'joinRoute' | 'approach';
      distance: string;
      bearingDeg: number;
      point: ReturnType<typeof compassPoint>;
    }
  | { kind: 'turn'; distance: string; maneuver: Maneuver; then?: Maneuver };

export function bannerContentOf({ view, interruption }: WalkSnapshot): BannerContent {
  const { next, wayBack } = view;
  if (interruption) return { kind: 'interrupted', hint: interruptionText(interruption) };
  if (view.paused) return { kind: 'paused' };
  if (!view.position) return { kind: 'locating' };
  if (view.arrived) return { kind: 'arrived' };
  if (wayBack) {
    return {
      kind: view.offRoute ? 'offRoute' : view.approaching ? 'approach' : 'joinRoute',
      distance: roundedDistanceText(wayBack.distanceM),
      bearingDeg: Math.round(wayBack.bearingDeg / NEEDLE_STEP_DEG) * NEEDLE_STEP_DEG,
      point: compassPoint(wayBack.bearingDeg),
    };
  }
  if (!next) return { kind: 'recording' };
  return { kind: 'turn', distance: roundedDistanceText(next.inM), maneuver: next.maneuver, then: next.then };
}
