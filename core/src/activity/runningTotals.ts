import { lengthOf } from '../geo/segment';
import { climbTo, NO_CLIMB, type Climb } from '../route/climb';
import type { ActivityKind } from '../route/model';
import { debiasedLengthM } from './distance';
import { LONG_GAP_SEC } from './jumps';
import type { Sample } from './rests';

/** What a run of samples adds up to. */
export interface RunningTotals {
  movingSec: number;
  distanceM: number;
  climb: Climb;
  /** Whether the last sample counted was on the move. */
  underWay: boolean;
}

export const NO_RUNNING_TOTALS: RunningTotals = {
  movingSec: 0,
  distanceM: 0,
  climb: climbTo(NO_CLIMB, 0),
  underWay: false,
};

export const USUAL_PACE_MPS: Record<ActivityKind, number> = { hike: 1.1, cycle: 4.5 }; // 4 and 16 km/h.
/** A long gap crossed slower than this was mostly a rest. */
const STEADY_MPS = 0.2;
/** The most error to expect along one axis of a move, as a share of how far a receiver at rest spreads. */
const ERROR_PER_DRIFT = 0.7;
/** How far a move must reach, in drifts. Between two known rests, less is enough. */
const MIN_REACH_DRIFTS = { betweenRests: 1, open: 2 };

/** For each sample, whether it was reached on the move. Drift that no rest has claimed yet does not get far. */
function movingFlags(samples: readonly Sample[], underWay: boolean, driftM: number): boolean[] {
  const flags = samples.map(() => false);
  for (let first = 1, end = 1; first < samples.length; first = ++end) {
    const { x, y } = samples[first - 1];
    let reachM = 0;
    for (; end < samples.length && !samples[end].rested; end++)
      reachM = Math.max(reachM, lengthOf(samples[end].x - x, samples[end].y - y));
    const drifts =
      MIN_REACH_DRIFTS[samples[first - 1].rested && end < samples.length ? 'betweenRests' : 'open'];
    flags.fill((first === 1 && underWay) || reachM > drifts * driftM, first, end);
  }
  return flags;
}

function movingSecBetween(a: Sample, b: Sample, activity: ActivityKind): number {
  const sec = b.sec - a.sec;
  if (sec <= LONG_GAP_SEC) return sec;
  const distanceM = lengthOf(b.x - a.x, b.y - a.y);
  return distanceM >= STEADY_MPS * sec ? sec : distanceM / USUAL_PACE_MPS[activity];
}

/** Adds `samples[1]` to `samples[count]` to totals that end at `samples[0]`. */
export function accumulate(
  totals: RunningTotals,
  samples: readonly Sample[],
  count: number,
  activity: ActivityKind,
  driftM: number,
): RunningTotals {
  const moving = movingFlags(samples, totals.underWay, driftM);
  let { movingSec, climb } = totals;
  let steps = 0;
  const path = [{ sec: 0, x: 0, y: 0 }];
  for (let i = 1; i < samples.length; i++) {
    const from = samples[i - 1];
    const to = samples[i];
    const sec = moving[i] ? movingSecBetween(from, to, activity) : 0;
    if (sec === 0) continue;
    const end = path[path.length - 1];
    path.push({ sec: end.sec + sec, x: end.x + to.x - from.x, y: end.y + to.y - from.y });
    if (i > count) continue;
    steps++;
    movingSec += sec;
    climb = climbTo(climb, to.z);
  }
  const distanceM = totals.distanceM + debiasedLengthM(path, steps, ERROR_PER_DRIFT * driftM);
  return { movingSec, distanceM, climb, underWay: moving[count] };
}
