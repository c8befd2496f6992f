import { turnDeg } from '../../geo/sphere';
import type { Maneuver } from '../model';
import { bearManeuver, TURN_DEG, turnManeuver } from './maneuver';

/** One way out of a junction. */
export interface Branch {
  headingDeg: number;
  isRoad: boolean;
}

/** A place on the route where the walker has a choice. */
export interface Junction {
  /** Where the trace as drawn enters and leaves it. They differ for a wide crossroads or a roundabout. */
  atM: number;
  exitM: number;
  /** Towards the start of the trace as drawn, and towards its end. */
  back: Branch;
  ahead: Branch;
  /** The branches that the route does not take. */
  others: Branch[];
}

const STRAIGHT_DEG = 30; // A way on this straight is the obvious one, unless another is nearly as straight.
const RIVAL_MARGIN_DEG = 25; // A branch is a rival unless it turns away by this much more than the route does.
const ROAD_RIVAL_MARGIN_DEG = -12.5; // Nobody leaves a road by mistake, unless the side path is clearly straighter.
const DEAD_AHEAD_DEG = 10; // Of two branches, one this close to dead ahead is "straight on" and the other is not.
const SIDEWAYS_DEG = 90; // Past this, a branch leads back, and is no way on.

/** What to say on reaching a junction by `from` and leaving it by `to`, or null where the way on is obvious. */
export function maneuverAt(from: Branch, to: Branch, others: Branch[]): Maneuver | null {
  const inDeg = (from.headingDeg + 180) % 360;
  const angleDeg = turnDeg(inDeg, to.headingDeg);
  const sizeDeg = Math.abs(angleDeg);
  if (sizeDeg >= TURN_DEG) return turnManeuver(angleDeg);

  // People do stay on a road that they should leave.
  const staysOnRoad = from.isRoad && to.isRoad;
  const leavesRoad = from.isRoad && !to.isRoad;
  const rivalsDeg = others.flatMap(({ headingDeg, isRoad }) => {
    const otherDeg = turnDeg(inDeg, headingDeg);
    const withinDeg =
      leavesRoad && isRoad
        ? SIDEWAYS_DEG
        : sizeDeg + (staysOnRoad && !isRoad ? ROAD_RIVAL_MARGIN_DEG : RIVAL_MARGIN_DEG);
    return Math.abs(otherDeg) <= withinDeg ? [otherDeg] : [];
  });
  if (rivalsDeg.length === 0) {
    // "Bear left" would mislead where another branch goes farther left.
    const sidesDeg = others.map(({ headingDeg }) => Math.sign(angleDeg) * turnDeg(inDeg, headingDeg));
    const isFork = sidesDeg.some((deg) => deg < 0 && deg > -SIDEWAYS_DEG);
    const isOutermost = !sidesDeg.some((deg) => deg > 0 && deg < SIDEWAYS_DEG + STRAIGHT_DEG);
    return sizeDeg > STRAIGHT_DEG && isFork && isOutermost && !staysOnRoad ? bearManeuver(angleDeg) : null;
  }
  const toLeft = rivalsDeg.some((otherDeg) => otherDeg < angleDeg);
  const toRight = rivalsDeg.some((otherDeg) => otherDeg >= angleDeg);
  const isDeadAhead =
    sizeDeg <= DEAD_AHEAD_DEG && rivalsDeg.every((otherDeg) => Math.abs(otherDeg) > STRAIGHT_DEG);
  return (toLeft && toRight) || isDeadAhead ? 'straight' : bearManeuver(toLeft ? 1 : -1);
}
