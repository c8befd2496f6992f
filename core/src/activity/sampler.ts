import { lengthOf } from '../geo/segment';
import type { ActivityKind } from '../route/model';
import type { CountedMove } from './gaps';
import type { Reading } from './jumps';
import { markRest } from './rests';
import { accumulate, NO_RUNNING_TOTALS, type RunningTotals } from './runningTotals';
import type { Sample } from './sample';
import { markTransport } from './transport';

type Point = Pick<Sample, 'sec' | 'x' | 'y' | 'z'>;

/** The last few minutes, kept so that a rest or a lift can be recognised after the fact, and the totals of all before. */
export interface Sampler {
  /** Where the moves so far lead. */
  point: Point;
  /** The sum of the points since the last sample. */
  pending: Point & { count: number; startSec: number; alongM: number | null };
  samples: Sample[];
  settled: RunningTotals;
  accuracyM: number;
  /** The widest that the receiver is expected to spread at rest, as of the latest sample. */
  driftM: number;
  /** How far a sample typically lies from the line between its neighbours. */
  roughM: number;
}

const SAMPLE_SEC = 5; // Averages out the noise that changes from one fix to the next.
const SAMPLE_SEC_PER_ACCURACY_M = 0.5; // A poor receiver takes longer to tell drift from a slow walk.
/** At speed, samples come sooner, or their means would cut corners. */
const SAMPLE_M = 6;
const MIN_SAMPLE_SEC = 0.9; // So that the samples kept span a minute, however fast the fixes come.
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
  pending: { ...ORIGIN, count: 0, startSec: 0, alongM: null },
  samples: [{ ...ORIGIN, alongM: null }],
  settled: NO_RUNNING_TOTALS,
  accuracyM: 10,
  driftM: MIN_DRIFT_M,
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
  const { sec, x, y, z, count, alongM } = sampler.pending;
  if (count === 0) return sampler;
  const meanOf = (sumM: number): number => Math.round((sumM / count) * 100) / 100 + 0;
  const sample = {
    sec: sec / count,
    x: meanOf(x),
    y: meanOf(y),
    z: meanOf(z),
    alongM: alongM === null ? null : Math.round(alongM),
  };
  const driftM = driftOf(sampler.accuracyM);
  let samples = markTransport(markRest([...sampler.samples, sample], driftM), activity);
  let { settled, roughM } = sampler;
  if (samples.length > 2 && !samples[samples.length - 1].passive)
    roughM = roughnessWith(roughM, samples.slice(-3));
  if (samples.length > MAX_SAMPLES) {
    settled = accumulate(settled, samples, SETTLE_AT_ONCE, driftM);
    samples = samples.slice(SETTLE_AT_ONCE);
  }
  const pending = { sec: 0, x: 0, y: 0, z: 0, count: 0, startSec: sampler.point.sec, alongM: null };
  return { point: sampler.point, pending, samples, settled, accuracyM: sampler.accuracyM, driftM, roughM };
}

export function addMove(
  before: Sampler,
  activity: ActivityKind,
  move: CountedMove,
  to: Reading,
  heightM: number,
  speedMps: number,
): Sampler {
  const sampleSec = Math.max(SAMPLE_SEC, before.accuracyM * SAMPLE_SEC_PER_ACCURACY_M);
  const flushed = move.sec >= sampleSec ? takeSample(before, activity) : before;
  const { point: from, pending: sum, samples, settled, accuracyM, driftM, roughM } = flushed;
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
      alongM: to.onRoute?.alongM ?? null,
    },
    samples,
    settled,
    accuracyM: accuracyM + (to.accuracyM - accuracyM) / ACCURACY_MOVES,
    driftM,
    roughM,
  };
  const spanSec = point.sec - sum.startSec;
  const isDue = spanSec >= sampleSec || (spanSec >= MIN_SAMPLE_SEC && spanSec * speedMps >= SAMPLE_M);
  return isDue ? takeSample(sampler, activity) : sampler;
}

/** Screens ask at every fix, and the answer changes only with a new sample. */
const totalsBySamples = new WeakMap<Sample[], RunningTotals>();

/** The totals up to the latest sample. Their last few minutes may yet turn out to be a rest. */
export function runningTotalsOf({ samples, settled, driftM }: Sampler): RunningTotals {
  let totals = totalsBySamples.get(samples);
  if (!totals)
    totalsBySamples.set(samples, (totals = accumulate(settled, samples, samples.length - 1, driftM)));
  return totals;
}

/** Whether the walker has yet to get clear of their last rest. */
export function isAtRest({ samples, point, accuracyM }: Sampler): boolean {
  for (let i = samples.length - 1; i >= 0; i--) {
    const { x, y, passive } = samples[i];
    if (lengthOf(point.x - x, point.y - y) > REST_EXIT_DRIFTS * driftOf(accuracyM)) return false;
    if (passive === 'rest') return true;
  }
  return false;
}
