import { metresBetween, M_PER_DEG_LAT, RAD_PER_DEG } from '../geo/sphere';
import { cumulativeM, resample, type Trace } from '../geo/trace';
import { endsAtStart } from './figures';

export const SHAPES = ['loop', 'out_and_back', 'one_way'] as const;
export type Shape = (typeof SHAPES)[number];

/** Counting both ways. Below it, a quarter of the walk or more is a true circuit, as in a loop on a long stem. */
const OUT_AND_BACK_SHARE = 0.75;
/** Two recordings of one path lie within this of each other, and the two banks of a river do not. */
const SAME_PATH_M = 20;
/** A switchback's next leg comes back sooner than this, and is no return. */
const MIN_RETURN_AFTER_M = 400;
/** On a short route, that distance is cut to this share of its length. */
const MAX_RETURN_AFTER_SHARE = 0.1;
/** These two bound the cost, whatever the route's length. */
const MAX_SAMPLES = 2000;
const PROBES = 100;

/** The share of a trace that is also walked the other way. Laps in one direction do not count. */
function retracedShare(trace: Trace): number {
  const along = cumulativeM(trace);
  const lengthM = along[along.length - 1];
  const steps = Math.min(MAX_SAMPLES, Math.ceil(lengthM / SAME_PATH_M));
  const stepM = lengthM / steps;
  const samples = resample(trace, steps + 1, along);
  const reachM = Math.hypot(SAME_PATH_M, stepM / 2);
  const minGap = Math.min(MIN_RETURN_AFTER_M, lengthM * MAX_RETURN_AFTER_SHARE) / stepM;
  const lngScale = Math.cos(trace[0].lat * RAD_PER_DEG) ** 2;
  const areOpposite = (i: number, j: number): boolean =>
    (samples[i + 1].lat - samples[i].lat) * (samples[j + 1].lat - samples[j].lat) +
      (samples[i + 1].lng - samples[i].lng) * (samples[j + 1].lng - samples[j].lng) * lngScale <
    0;

  let retraced = 0;
  for (let probe = 0; probe < PROBES; probe++) {
    const i = Math.floor(((probe + 0.5) * steps) / PROBES);
    const isRetraced = samples.some(
      (other, j) =>
        Math.abs(other.lat - samples[i].lat) * M_PER_DEG_LAT <= reachM &&
        j < steps &&
        Math.abs(i - j) >= minGap &&
        areOpposite(i, j) &&
        metresBetween(samples[i], other) <= reachM,
    );
    if (isRetraced) retraced++;
  }
  return retraced / PROBES;
}

/**
 * A route that ends far from its start is one-way. Of the rest, one that retraces most of itself is an out-and-back.
 * `saidToBeLoop` is an author's yes or no, which wins where the two ends say otherwise.
 */
export function shapeOf(trace: Trace, saidToBeLoop?: boolean): Shape {
  if (!endsAtStart(trace)) return saidToBeLoop ? 'loop' : 'one_way';
  return saidToBeLoop === false || retracedShare(trace) > OUT_AND_BACK_SHARE ? 'out_and_back' : 'loop';
}
