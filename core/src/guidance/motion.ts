// How the walker is moving, from the fixes alone. A point trails the fixes, and follows only once they leave a dead
// band around it, so that drift hardly moves it.
import type { UsableFix } from '../activity/track';
import { lengthOf, type Vector } from '../geo/segment';
import { M_PER_DEG_LAT, RAD_PER_DEG, type Position } from '../geo/sphere';
import type { QueryPoint } from './locate';

export interface Motion {
  timeMs: number;
  trailing: Position;
  /** The error to expect in the latest fix: its standard deviation along one axis, or one sigma. */
  noiseM: number;
  /** How far the latest fix moved the trailing point. */
  groundM: number;
  speedMps: number;
  /** The usual time between fixes, which one gap does not change much. */
  intervalSec: number;
  /** The trailing point's latest moves, added up as they fade. */
  recentMove: Vector;
}

/** Accuracy is a radius of about two sigmas. The floor allows for the trace's own error. */
const NOISE = { minM: 5, perAccuracy: 0.5 };
/** Roughness is measured on means, which hide some noise, where fixes come within `averagedSec` of each other. */
const NOISE_PER_ROUGHNESS = { averaged: 1.7, single: 1.2, averagedSec: 2 };
/** The radius of the dead band, which holds most drift. */
const DEAD_BAND_SIGMAS = 1.5;
/** One gap lengthens the usual interval by no more than this factor. */
const MAX_INTERVAL_GROWTH = 2;
/** Short enough to follow a cyclist into a descent. */
const SPEED_MEMORY_SEC = 6;
/** A heading is taken over about `memoryM`, and is unknown under `minM`. */
const HEADING = { memoryM: 12, minM: 3 };

/** From a position to a point, in metres east and north. */
export function vectorTo({ lat, lng, mPerLng }: QueryPoint, from: Position): Vector {
  return { x: (lng - from.lng) * mPerLng, y: (lat - from.lat) * M_PER_DEG_LAT };
}

/** `roughM` is the odometer's measure: a receiver can be rougher than its accuracy admits. */
export function motionAfterFix(
  before: Motion | null,
  fix: UsableFix,
  point: QueryPoint,
  roughM: number,
): Motion {
  const { timeMs, lat, lng, accuracyM } = fix;
  const { averaged, single, averagedSec } = NOISE_PER_ROUGHNESS;
  const perRoughM = before && before.intervalSec <= averagedSec ? averaged : single;
  const noiseM = Math.max(NOISE.minM, NOISE.perAccuracy * accuracyM, perRoughM * roughM);
  if (!before) {
    const recentMove = { x: 0, y: 0 };
    return { timeMs, trailing: { lat, lng }, noiseM, groundM: 0, speedMps: 0, intervalSec: 0, recentMove };
  }
  const { trailing, recentMove } = before;
  const sec = (timeMs - before.timeMs) / 1000;
  const { x, y } = vectorTo(point, trailing);
  const groundM = Math.max(0, lengthOf(x, y) - DEAD_BAND_SIGMAS * noiseM);
  const share = groundM / (groundM + DEAD_BAND_SIGMAS * noiseM);
  const fade = HEADING.memoryM / (HEADING.memoryM + groundM);
  return {
    timeMs,
    trailing: {
      lat: trailing.lat + (lat - trailing.lat) * share,
      lng: trailing.lng + (lng - trailing.lng) * share,
    },
    noiseM,
    groundM,
    speedMps: (before.speedMps * SPEED_MEMORY_SEC + groundM) / (SPEED_MEMORY_SEC + sec),
    intervalSec: Math.min(sec, MAX_INTERVAL_GROWTH * before.intervalSec || Infinity),
    recentMove: { x: recentMove.x * fade + x * share, y: recentMove.y * fade + y * share },
  };
}

/** The course over ground: 0 is north, 90 is east. */
export function headingDegOf({ recentMove: { x, y } }: Motion): number | null {
  return lengthOf(x, y) < HEADING.minM ? null : (Math.atan2(x, y) / RAD_PER_DEG + 360) % 360;
}
