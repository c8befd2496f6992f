// Filters for heights that cannot be true. Each leaves a plausible profile exactly as it is.
import { resample, type Trace } from '../geo/trace';
import { climbOf, climbTo, NO_CLIMB } from './climb';

const SMOOTHING_M = 200;
/** No path leaves the heights around it by more than `heightM`, and `slope` for each metre of the way. */
const SPIKE = { heightM: 20, slope: 0.8 };
/** The median is of this many points on each side, so a spike may be as many points wide. */
const MEDIAN_RADIUS = 5;
/** Real ground does not turn from up to down, by 3 m or more, this many times within this distance. */
const JITTER = { reversals: 7, withinM: 400 };
/** Heights read from a terrain model ripple on steep slopes, and add less than both of these to the gain. */
const HARMLESS = { share: 0.25, mPerKm: 35 };
/** Fine enough for every point of a recording to count in the average. */
const JITTER_STEP_M = 5;
const MAX_JITTER_SAMPLES = 200_000;

/**
 * The height at any distance, from heights at even steps, averaged over 200 m. The window narrows towards the ends,
 * so that a steady slope keeps its whole rise.
 */
export function smoothedProfile(heights: readonly number[], stepM: number): (atM: number) => number {
  const radius = Math.round(SMOOTHING_M / 2 / stepM);
  const means = heights.map((_, i) => {
    const half = Math.min(radius, i, heights.length - 1 - i);
    let sum = 0;
    for (let k = i - half; k <= i + half; k++) sum += heights[k];
    return sum / (2 * half + 1);
  });
  return (atM) => {
    const step = Math.min(heights.length - 2, Math.floor(atM / stepM));
    return Math.round((means[step] + (means[step + 1] - means[step]) * (atM / stepM - step)) * 10) / 10;
  };
}

/** Of the points that have a height (`known`), those that are within a walker's reach of the running median. */
export function withoutSpikes(line: Trace, along: Float64Array, known: number[]): number[] {
  const riseM = (from: number, to: number): number => (line[to].ele ?? 0) - (line[from].ele ?? 0);
  const isTooSteep = (from: number, to: number): boolean =>
    Math.abs(riseM(from, to)) > SPIKE.heightM + SPIKE.slope * Math.abs(along[to] - along[from]);
  const spikes = new Set<number>();
  for (let k = 1; k < known.length; k++) {
    if (!isTooSteep(known[k - 1], known[k])) continue;
    // One side of this step is wrong, unless it is a cliff: then each side is its own median.
    for (const [first, direction] of [
      [k - 1, -1],
      [k, 1],
    ]) {
      for (let at = first; at >= 0 && at < known.length; at += direction) {
        const window = known.slice(Math.max(0, at - MEDIAN_RADIUS), at + MEDIAN_RADIUS + 1);
        const median = window.sort((a, b) => riseM(b, a))[window.length >> 1];
        const beyond = known[first - direction];
        const isOutlier =
          Math.abs(riseM(median, known[at])) > Math.abs(riseM(median, beyond)) + SPIKE.heightM;
        if (!isOutlier || !isTooSteep(beyond, known[at]) || Math.abs(at - first) >= MEDIAN_RADIUS) break;
        spikes.add(known[at]);
      }
    }
  }
  return spikes.size > 0 ? known.filter((i) => !spikes.has(i)) : known;
}

/** Smooths the parts of a profile that go up and down faster than ground does. Every point needs a height. */
export function withoutJitter(line: Trace, along: Float64Array): Trace {
  const isJittery = new Uint8Array(line.length);
  const reversals: number[] = [];
  let climb = NO_CLIMB;
  line.forEach(({ ele = 0 }, i) => {
    const { trend } = climb;
    climb = climbTo(climb, ele);
    if (climb.trend === trend) return;
    const first = reversals[reversals.push(i) - JITTER.reversals];
    if (along[i] - along[first] <= JITTER.withinM) isJittery.fill(1, Math.max(0, first - 1), i + 1);
  });
  if (!isJittery.includes(1)) return line;

  const lengthM = along[line.length - 1];
  const steps = Math.min(MAX_JITTER_SAMPLES, Math.ceil(lengthM / JITTER_STEP_M) || 1);
  const heights = resample(line, steps + 1, along).map(({ ele = 0 }) => ele);
  const heightAt = smoothedProfile(heights, lengthM / steps || JITTER_STEP_M);
  const smoothed = line.map((point, i) => (isJittery[i] ? { ...point, ele: heightAt(along[i]) } : point));
  const falseGainM = climb.gainM - climbOf(smoothed).gainM;
  const isHarmless =
    falseGainM < HARMLESS.share * climb.gainM && falseGainM < HARMLESS.mPerKm * (lengthM / 1000);
  return isHarmless ? line : smoothed;
}
