import { lengthOf } from '../geo/segment';
import type { ActivityKind } from '../route/model';
import type { Displacement } from './jumps';
import { markRest, type Sample } from './rests';
import { accumulate, NO_RUNNING_TOTALS, type RunningTotals } from './runningTotals';

type Point = Omit<Sample, 'rested'>;

/** The last few minutes, kept so that a rest can be recognised after the fact, and the totals of all before. */
export interface Sampler {
  /** Where the moves so far lead. */
  point: Point;
  /** The sum of the points since the last sample. */
  pending: Point & { count: number; startSec: number };
  samples: Sample[];
  settled: RunningTotals;
  accuracyM: number;
  /** How far a sample typically lies from the line between its neighbours. */
  roughM: number;
}

const SAMPLE_SEC = 5; // Averages out the noise that changes from one fix to the next.
const SAMPLE_SEC_PER_ACCURACY_M = 0.5; // A poor receiver takes longer to tell drift from a slow walk.
/** At speed, samples come sooner, or their means would cut corners. */
const SAMPLE_M = 6;
const MAX_SAMPLES = 80; // Over five minutes: the longest that a rest takes to show.
const SETTLE_AT_ONCE = 16; // Samples; spreads the cost of adding up.
const MIN_DRIFT_M = 12; // Even a receiver that claims better wanders this far at rest.
const DRIFT_PER_ACCURACY = 1.5; // The stated accuracy holds only two times in three.
const REST_EXIT_DRIFTS = 1.5; // A walker this far from their last rest has left it.
const ACCURACY_MOVES = 20; // Accuracy is averaged over about this many moves.
const ROUGHNESS_SAMPLES = 16; // Likewise for roughness.
const MAX_STRAY = { roughnesses: 2, marginM: 0.5 }; // Beyond this, a sample is a corner and not noise.
const SHORT_STEP_M = 12; // Between samples further apart, most of what strays is the path's own bends.

const ORIGIN: Point = { sec: 0, x: 0, y: 0, z: 0 };
export const NO_SAMPLES: Sampler = {
  point: ORIGIN,
  pending: { ...ORIGIN, count: 0, startSec: 0 },
  samples: [{ ...ORIGIN, rested: false }],
  settled: NO_RUNNING_TOTALS,
  accuracyM: 10,
  roughM: 0,
};

const driftOf = (accuracyM: number): number => Math.max(MIN_DRIFT_M, DRIFT_PER_ACCURACY * accuracyM);

/** A running mean with outliers clipped, which follows the median. */
function roughnessWith(roughM: number, [a, b, c]: Sample[]): number {
  const share = (b.sec - a.sec) / (c.sec - a.sec);
  const strayM = lengthOf(a.x + (c.x - a.x) * share - b.x, a.y + (c.y - a.y) * share - b.y);
  const stepM = (lengthOf(b.x - a.x, b.y - a.y) + lengthOf(c.x - b.x, c.y - b.y)) / 2;
  const noiseM = stepM > SHORT_STEP_M ? strayM * (SHORT_STEP_M / stepM) ** 3 : strayM;
  const clippedM = Math.min(noiseM, MAX_STRAY.roughnesses * roughM + MAX_STRAY.marginM);
  return roughM + (clippedM - roughM) / ROUGHNESS_SAMPLES;
}

function takeSample(sampler: Sampler, activity: ActivityKind): Sampler {
  const { sec, x, y, z, count } = sampler.pending;
  if (count === 0) return sampler;
  const meanOf = (sumM: number): number => Math.round((sumM / count) * 100) / 100 + 0;
  const sample = { sec: sec / count, x: meanOf(x), y: meanOf(y), z: meanOf(z), rested: false };
  let samples = markRest([...sampler.samples, sample], driftOf(sampler.accuracyM));
  let { settled, roughM } = sampler;
  if (samples.length > 2 && !samples[samples.length - 1].rested)
    roughM = roughnessWith(roughM, samples.slice(-3));
  if (samples.length > MAX_SAMPLES) {
    settled = accumulate(settled, samples, SETTLE_AT_ONCE, activity, driftOf(sampler.accuracyM));
    samples = samples.slice(SETTLE_AT_ONCE);
  }
  const pending = { sec: 0, x: 0, y: 0, z: 0, count: 0, startSec: sampler.point.sec };
  return { point: sampler.point, pending, samples, settled, accuracyM: sampler.accuracyM, roughM };
}

export function addDisplacement(
  before: Sampler,
  activity: ActivityKind,
  move: Displacement,
  heightM: number,
  speedMps: number,
): Sampler {
  const sampleSec = Math.max(SAMPLE_SEC, before.accuracyM * SAMPLE_SEC_PER_ACCURACY_M);
  const flushed = move.sec >= sampleSec ? takeSample(before, activity) : before;
  const { point: from, pending: sum, samples, settled, accuracyM, roughM } = flushed;
  const point = { sec: from.sec + move.sec, x: from.x + move.x, y: from.y + move.y, z: heightM };
  const sampler = {
    point,
    pending: {
      sec: sum.sec + point.sec,
      x: sum.x + point.x,
      y: sum.y + point.y,
      z: sum.z + point.z,
      count: sum.count + 1,
      startSec: sum.startSec,
    },
    samples,
    settled,
    accuracyM: accuracyM + (move.to.accuracyM - accuracyM) / ACCURACY_MOVES,
    roughM,
  };
  const spanSec = point.sec - sum.startSec;
  return spanSec >= sampleSec || spanSec * speedMps >= SAMPLE_M ? takeSample(sampler, activity) : sampler;
}

/** The totals of everything up to the latest move. Their last few minutes may yet turn out to be a rest. */
export function runningTotalsOf(sampler: Sampler, activity: ActivityKind): RunningTotals {
  const { point, samples, settled } = sampler;
  const all =
    point.sec > samples[samples.length - 1].sec ? [...samples, { ...point, rested: false }] : samples;
  return accumulate(settled, all, all.length - 1, activity, driftOf(sampler.accuracyM));
}

/** Whether the walker has yet to get clear of their last rest. */
export function isAtRest({ samples, point, accuracyM }: Sampler): boolean {
  for (let i = samples.length - 1; i >= 0; i--) {
    const { x, y, rested } = samples[i];
    if (lengthOf(point.x - x, point.y - y) > REST_EXIT_DRIFTS * driftOf(accuracyM)) return false;
    if (rested) return true;
  }
  return false;
}
