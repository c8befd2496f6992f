import type { ActivityKind } from '../route/model';
import { lengthOf, type Displacement } from './jumps';
import { markRest, type Sample } from './rests';
import { accumulate, NO_RUNNING_TOTALS, type RunningTotals } from './runningTotals';

type Point = Omit<Sample, 'rested'>;

/** The last few minutes, kept so that a rest can be recognised after the fact, and the tally of all before. */
export interface Sampler {
  /** Where the strides so far lead. */
  point: Point;
  /** The sum of the points since the last sample. */
  pending: Point & { count: number; startSec: number };
  samples: Sample[];
  settled: RunningTotals;
  accuracyM: number;
  /** How far a sample typically lies from the line between its neighbours. */
  roughM: number;
}

const SAMPLE_SEC = 5;
/** At speed, samples come sooner, or their means would cut corners. */
const SAMPLE_M = 6;
const MAX_SAMPLES = 80;
const SETTLE_AT_ONCE = 16;
const MIN_DRIFT_M = 12;
const DRIFT_PER_ACCURACY = 1.5;
const ACCURACY_STRIDES = 20;
const ROUGHNESS_SAMPLES = 16;
const SHORT_STEP_M = 12;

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
const toCm = (valueM: number): number => Math.round(valueM * 100) / 100 + 0;

/**
 * Follows the median, so that real corners, which are few, do not pass for noise. Between samples that are far apart,
 * noise adds little distance and most of what strays is the path's own bends.
 */
function roughnessWith(roughM: number, [a, b, c]: Sample[]): number {
  const share = (b.sec - a.sec) / (c.sec - a.sec);
  const strayM = lengthOf(a.x + (c.x - a.x) * share - b.x, a.y + (c.y - a.y) * share - b.y);
  const stepM = (lengthOf(b.x - a.x, b.y - a.y) + lengthOf(c.x - b.x, c.y - b.y)) / 2;
  const noiseM = stepM > SHORT_STEP_M ? strayM * (SHORT_STEP_M / stepM) ** 3 : strayM;
  return roughM + (Math.min(noiseM, 2 * roughM + 0.5) - roughM) / ROUGHNESS_SAMPLES;
}

function takeSample(sampler: Sampler, activity: ActivityKind): Sampler {
  const { sec, x, y, z, count } = sampler.pending;
  if (count === 0) return sampler;
  const sample = {
    sec: sec / count,
    x: toCm(x / count),
    y: toCm(y / count),
    z: toCm(z / count),
    rested: false,
  };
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
  stride: Displacement,
  heightM: number,
  speedMps: number,
): Sampler {
  // A poor receiver drifts further, and it takes longer to tell that from a slow walk.
  const sampleSec = Math.max(SAMPLE_SEC, before.accuracyM / 2);
  const {
    point: from,
    pending: sum,
    samples,
    settled,
    accuracyM,
    roughM,
  } = stride.sec >= sampleSec ? takeSample(before, activity) : before;
  const point = { sec: from.sec + stride.sec, x: from.x + stride.x, y: from.y + stride.y, z: heightM };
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
    accuracyM: accuracyM + (stride.to.accuracyM - accuracyM) / ACCURACY_STRIDES,
    roughM,
  };
  const spanSec = point.sec - sum.startSec;
  return spanSec >= sampleSec || spanSec * speedMps >= SAMPLE_M ? takeSample(sampler, activity) : sampler;
}

/** The tally of everything up to the latest stride. Its last few minutes may yet turn out to be a rest. */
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
    if (lengthOf(point.x - x, point.y - y) > 1.5 * driftOf(accuracyM)) return false;
    if (rested) return true;
  }
  return false;
}
