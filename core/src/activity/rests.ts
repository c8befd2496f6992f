// Stay-point detection: a rest is a stretch of samples whose radius of gyration is too small for any walk of that
// duration. It is recognised after the fact, then trimmed of the last steps in and the first steps out.
import { lengthOf } from '../geo/segment';
import type { Sample } from './sample';

const MIN_REST_SEC = 20; // A shorter stop cannot be told from noise.
/** Slower than this over a whole stretch of time is a rest. A 1.5 km/h climb that doubles back still makes 0.2. */
const REST_MPS = 0.15;
/** Drift can cancel a slow walk for a while, so a stretch shorter than this must be stiller in proportion. */
const SURE_REST_SEC = 160;
/** Between two spells of brisk walking, measured over `samples`, a stop stands out from more drift. */
const BRISK = { samples: 8, overMps: 0.65, maxRestMps: 0.39 };
/** Points spread evenly along a line lie this share of its length from their middle (root mean square). */
const SPREAD_PER_LENGTH = 1 / Math.sqrt(12);
/** More than drift explains, and no more than a slow walker does: beyond that, the match or the altitude has leapt. */
const HEADWAY = {
  along: { minM: 35, minMps: 0.2, maxMps: 1.5 },
  up: { minM: 8, minMps: 0.04, maxMps: 0.3 },
};
/** A match that hops back a leg hides some headway. One that keeps less than this share of its range only wanders. */
const MIN_NET_SHARE = 0.4;
const SEARCH_DRIFTS = 2; // A stretch spread this many times wider than drift will not narrow again.
const TRIM_ROUNDS = 4; // Each trim moves the centre; by then it has stopped moving.

/** Sums over a stretch of samples, weighted by time. */
class Spread {
  sec = 0;
  private x = 0;
  private y = 0;
  private squares = 0;

  constructor(private readonly origin: Sample) {}

  add(a: Sample, b: Sample): void {
    const { x, y } = this.origin;
    const half = (b.sec - a.sec) / 2;
    const ax = a.x - x;
    const ay = a.y - y;
    const bx = b.x - x;
    const by = b.y - y;
    this.sec += 2 * half;
    this.x += (ax + bx) * half;
    this.y += (ay + by) * half;
    this.squares += (ax * ax + ay * ay + bx * bx + by * by) * half;
  }

  radiusM(): number {
    const { sec, x, y, squares } = this;
    return Math.sqrt(Math.max(0, squares / sec - (x * x + y * y) / (sec * sec)));
  }

  fromMiddleM(sample: Sample): number {
    const { origin, sec, x, y } = this;
    return lengthOf(sample.x - origin.x - x / sec, sample.y - origin.y - y / sec);
  }
}

/** The speed below which the walker has stopped, given their pace in the spell that ends at `last`. */
function stoppedMpsBeside(samples: readonly Sample[], last: number): number {
  if (last < BRISK.samples || last >= samples.length) return 0;
  const from = samples[last - BRISK.samples];
  const to = samples[last];
  const paceMps = lengthOf(to.x - from.x, to.y - from.y) / (to.sec - from.sec);
  return Math.min(BRISK.maxRestMps, paceMps - BRISK.overMps);
}

/** A slow climb up tight switchbacks is as compact as drift, but it advances along the route, and gains height. */
function makesHeadway(from: Sample, to: Sample, alongRangeM: number): boolean {
  const sec = to.sec - from.sec;
  const isSteady = (movedM: number, { minM, minMps, maxMps }: typeof HEADWAY.along): boolean =>
    movedM >= Math.max(minM, minMps * sec) && movedM <= maxMps * sec;
  const netM = from.alongM === null || to.alongM === null ? 0 : Math.abs(to.alongM - from.alongM);
  const alongM = Math.min(alongRangeM, netM / MIN_NET_SHARE);
  return isSteady(alongM, HEADWAY.along) || isSteady(Math.abs(to.z - from.z), HEADWAY.up);
}

/** Where the longest stretch starts that ends at `last` and is too compact for a walk: `last` if none is. */
function restStart(samples: readonly Sample[], last: number, driftM: number): number {
  const spread = new Spread(samples[last]);
  const afterMps = stoppedMpsBeside(samples, last + BRISK.samples);
  let start = last;
  let minAlongM = samples[last].alongM ?? Infinity;
  let maxAlongM = samples[last].alongM ?? -Infinity;
  for (let i = last - 1; i >= 0; i--) {
    spread.add(samples[i], samples[i + 1]);
    minAlongM = Math.min(minAlongM, samples[i].alongM ?? Infinity);
    maxAlongM = Math.max(maxAlongM, samples[i].alongM ?? -Infinity);
    const radiusM = spread.radiusM();
    if (radiusM > SEARCH_DRIFTS * driftM) break;
    if (spread.sec < MIN_REST_SEC || radiusM >= driftM) continue;
    const restMps = Math.max(
      REST_MPS * Math.min(1, spread.sec / SURE_REST_SEC),
      afterMps > 0 ? Math.min(afterMps, stoppedMpsBeside(samples, i)) : 0,
    );
    if (radiusM >= restMps * spread.sec * SPREAD_PER_LENGTH) continue;
    if (!makesHeadway(samples[i], samples[last], maxAlongM - minAlongM)) start = i;
  }
  return start;
}

function markRestEnding(samples: Sample[], end: number, driftM: number): Sample[] {
  let first = restStart(samples, end, driftM);
  let last = end;
  for (let round = 0; round < TRIM_ROUNDS && first < last; round++) {
    const spread = new Spread(samples[last]);
    for (let i = first; i < last; i++) spread.add(samples[i], samples[i + 1]);
    const radiusM = spread.radiusM();
    const isOutside = (end: Sample, inner: Sample): boolean =>
      spread.fromMiddleM(end) > radiusM + REST_MPS * Math.abs(end.sec - inner.sec);
    while (first < last && isOutside(samples[first], samples[first + 1])) first++;
    while (first < last && isOutside(samples[last], samples[last - 1])) last--;
  }
  if (samples[last].sec - samples[first].sec < MIN_REST_SEC / 2) return samples;
  return samples.map((each, i) =>
    i > first && i <= last && !each.passive ? { ...each, passive: 'rest' } : each,
  );
}

/**
 * Marks the rests that the latest sample reveals: one that still lasts, or a short stop that the walker has since
 * left. `driftM` is the widest that a receiver at rest is expected to spread.
 */
export function markRest(samples: Sample[], driftM: number): Sample[] {
  const last = samples.length - 1;
  const marked = markRestEnding(samples, last, driftM);
  return stoppedMpsBeside(samples, last) > 0 ? markRestEnding(marked, last - BRISK.samples, driftM) : marked;
}
