import { climbTo, NO_CLIMB, type Climb } from '../route/climb';
import type { ActivityKind } from '../route/model';
import { cornerIndexes } from './corners';
import { lengthOf, LONG_GAP_SEC } from './jumps';
import type { Sample } from './rests';

/** What a run of samples adds up to. */
export interface Tally {
  movingSec: number;
  /** The distance as far as `corner`, the last point where the path really turned. */
  distanceM: number;
  corner: { x: number; y: number };
  /** Where the smoothed path had got to. */
  smooth: { x: number; y: number };
  climb: Climb;
  /** Whether the last sample counted was on the move. */
  underWay: boolean;
}

export const NO_TALLY: Tally = {
  movingSec: 0,
  distanceM: 0,
  corner: { x: 0, y: 0 },
  smooth: { x: 0, y: 0 },
  climb: climbTo(NO_CLIMB, 0),
  underWay: false,
};

export const USUAL_PACE_MPS: Record<ActivityKind, number> = { hike: 1.1, cycle: 4.5 };

/** A long gap crossed slower than this was mostly a rest. */
const STEADY_MPS = 0.2;
const TOLERANCE_PER_ROUGH_M = 6;
const SMOOTHING_PER_ROUGH_M = 2.3;
const MAX_SMOOTHING_SEC = 30;
/** A winding path is itself nearly this rough, and less so where samples are close together. */
const BENDS_ROUGH = { m: 1.5, perStep: 0.25 };
const MIN_TOLERANCE_M = 0.3;

/** For each sample, whether it was reached on the move. Drift that no rest has claimed yet does not get far. */
function movingFlags(samples: readonly Sample[], underWay: boolean, driftM: number): boolean[] {
  const flags = samples.map(() => false);
  for (let first = 1, end = 1; first < samples.length; first = ++end) {
    const { x, y } = samples[first - 1];
    let reachM = 0;
    for (; end < samples.length && !samples[end].rested; end++) {
      reachM = Math.max(reachM, lengthOf(samples[end].x - x, samples[end].y - y));
    }
    const isBetweenRests = samples[first - 1].rested && end < samples.length;
    flags.fill((first === 1 && underWay) || reachM > (isBetweenRests ? 1 : 2) * driftM, first, end);
  }
  return flags;
}

function movingSecBetween(a: Sample, b: Sample, activity: ActivityKind): number {
  const sec = b.sec - a.sec;
  if (sec <= LONG_GAP_SEC) return sec;
  const distanceM = lengthOf(b.x - a.x, b.y - a.y);
  return distanceM >= STEADY_MPS * sec ? sec : distanceM / USUAL_PACE_MPS[activity];
}

export interface Conditions {
  activity: ActivityKind;
  driftM: number;
  /** How far a sample typically lies from the line between its neighbours. */
  roughM: number;
  /** How far apart samples typically are. */
  stepM: number;
}

/**
 * Adds `samples[1]` to `samples[count]` to a tally that ends at `samples[0]`. Distance runs from corner to corner:
 * wiggles that the receiver's roughness explains add nothing, and clean fixes keep every bend.
 */
export function addUp(
  tally: Tally,
  samples: readonly Sample[],
  count: number,
  conditions: Conditions,
): Tally {
  const { activity, driftM, roughM, stepM } = conditions;
  const moving = movingFlags(samples, tally.underWay, driftM);
  let { movingSec, distanceM, corner, smooth, climb } = tally;
  let { x, y } = smooth;
  // The slower the walk, the more of its samples can be averaged without cutting a corner.
  const share = Math.min(1, (stepM / (SMOOTHING_PER_ROUGH_M * roughM)) ** 2 || 1);
  const path = [{ ...corner, sec: -Infinity }];
  for (let i = 1; i < samples.length; i++) {
    if (!moving[i]) continue;
    const weight = moving[i + 1]
      ? Math.min(1, Math.max(share, (samples[i].sec - samples[i - 1].sec) / MAX_SMOOTHING_SEC))
      : 1;
    x += (samples[i].x - x) * weight;
    y += (samples[i].y - y) * weight;
    path.push({ x, y, sec: samples[i].sec });
    if (i > count) continue;
    smooth = { x, y };
    movingSec += movingSecBetween(samples[i - 1], samples[i], activity);
    climb = climbTo(climb, samples[i].z);
  }

  const bendsM = Math.min(BENDS_ROUGH.m, BENDS_ROUGH.perStep * stepM);
  const noiseM = roughM < bendsM ? roughM * (roughM / bendsM) ** 2 : roughM;
  const toleranceM = Math.min(driftM, MIN_TOLERANCE_M + TOLERANCE_PER_ROUGH_M * noiseM);
  for (const index of cornerIndexes(path, toleranceM)) {
    const point = path[index];
    if (point.sec > samples[count].sec) break;
    distanceM += lengthOf(point.x - corner.x, point.y - corner.y);
    corner = { x: point.x, y: point.y };
  }
  return { movingSec, distanceM, corner, smooth, climb, underWay: moving[count] };
}
