import { lengthOf } from '../geo/segment';
import { climbTo, NO_CLIMB, type Climb } from '../route/climb';
import { measureSteps } from './distance';
import { withLeftOut, type LeftOut } from './leftOut';
import { correctionM, extendStretch, startStretch, type RouteStretch } from './routeDistance';
import { transportOf, type Sample } from './sample';

/** What a run of samples adds up to. */
export interface RunningTotals {
  movingSec: number;
  /** Less the correction that `stretch` may yet bring. */
  distanceM: number;
  stretch: RouteStretch | null;
  climb: Climb;
  leftOut: LeftOut[];
  /** Whether the last sample counted was on the move. */
  underWay: boolean;
}

export const NO_RUNNING_TOTALS: RunningTotals = {
  movingSec: 0,
  distanceM: 0,
  stretch: null,
  climb: climbTo(NO_CLIMB, 0),
  leftOut: [],
  underWay: false,
};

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
    for (; end < samples.length && !samples[end].passive; end++) {
      reachM = Math.max(reachM, lengthOf(samples[end].x - x, samples[end].y - y));
    }
    const isBetweenRests = samples[first - 1].passive === 'rest' && samples[end]?.passive === 'rest';
    const minReachM = MIN_REACH_DRIFTS[isBetweenRests ? 'betweenRests' : 'open'] * driftM;
    flags.fill((first === 1 && underWay) || reachM > minReachM, first, end);
  }
  return flags;
}

/** Adds `samples[1]` to `samples[count]` to totals that end at `samples[0]`. The rest help to judge them. */
export function accumulate(
  totals: RunningTotals,
  samples: readonly Sample[],
  count: number,
  driftM: number,
): RunningTotals {
  const moving = movingFlags(samples, totals.underWay, driftM);
  const path = [{ sec: 0, x: 0, y: 0 }];
  for (let i = 1; i < samples.length; i++) {
    if (!moving[i]) continue;
    const from = samples[i - 1];
    const to = samples[i];
    const end = path[path.length - 1];
    path.push({ sec: end.sec + to.sec - from.sec, x: end.x + to.x - from.x, y: end.y + to.y - from.y });
  }
  const stepAt = measureSteps(path, ERROR_PER_DRIFT * driftM);

  let { movingSec, distanceM, climb, leftOut } = totals;
  let stretch = totals.stretch && { ...totals.stretch };
  for (let i = 1, steps = 0; i <= count; i++) {
    const from = samples[i - 1];
    const to = samples[i];
    const sec = to.sec - from.sec;
    const step = moving[i] ? stepAt(steps++) : null;
    const transport = transportOf(to);
    // The climb starts anew after a ride. The samples at each end of it hold some of its fixes too.
    if (transportOf(from) || transport || transportOf(samples[i + 1] ?? to))
      climb = { ...climb, trend: 'none', lowM: to.z, highM: to.z };
    if (transport) {
      leftOut = withLeftOut(leftOut, {
        reason: transport,
        sec,
        distanceM: lengthOf(to.x - from.x, to.y - from.y),
      });
    } else if (step) {
      movingSec += sec;
      distanceM += step.lengthM;
      climb = climbTo(climb, to.z);
    }
    const alongM = transport ? null : to.alongM;
    const goesOn = stretch !== null && alongM !== null && extendStretch(stretch, alongM, step);
    if (!goesOn) {
      distanceM += correctionM(stretch);
      stretch = alongM === null ? null : startStretch(alongM);
    }
  }
  return { movingSec, distanceM, stretch, climb, leftOut, underWay: moving[count] };
}
