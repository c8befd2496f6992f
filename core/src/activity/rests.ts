/** The mean of a few seconds of fixes, in metres east, north and up from where the activity began. */
export interface Sample {
  sec: number;
  x: number;
  y: number;
  z: number;
  /** Whether the time since the sample before was spent at rest. */
  rested: boolean;
}

const MIN_REST_SEC = 20;
/** Slower than this over a whole stretch of time is a rest. A 1.5 km/h climb that doubles back still makes 0.2. */
const REST_MPS = 0.15;
/** Points spread evenly along a line lie this share of its length from their middle (root mean square). */
const SPREAD_PER_LENGTH = 1 / Math.sqrt(12);
const TRIM_ROUNDS = 4;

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
    const x = sample.x - this.origin.x - this.x / this.sec;
    const y = sample.y - this.origin.y - this.y / this.sec;
    return Math.sqrt(x * x + y * y);
  }
}

/** Where the longest stretch starts that ends now and is too compact for even the slowest walk. */
function restStart(samples: readonly Sample[], driftM: number): number | null {
  const spread = new Spread(samples[samples.length - 1]);
  let start: number | null = null;
  for (let i = samples.length - 2; i >= 0; i--) {
    spread.add(samples[i], samples[i + 1]);
    const radiusM = spread.radiusM();
    if (radiusM > 2 * driftM) break;
    const limitM = Math.min(driftM, REST_MPS * spread.sec * SPREAD_PER_LENGTH);
    if (spread.sec >= MIN_REST_SEC && radiusM < limitM) start = i;
  }
  return start;
}

/**
 * Marks the rest, if any, that the latest sample reveals. Noise only ever widens a spread, so no walk is taken for
 * a rest: clean fixes show one within seconds, and noisy ones within minutes, after the fact.
 * `driftM` is the widest that a receiver at rest is expected to spread.
 */
export function markRest(samples: Sample[], driftM: number): Sample[] {
  let first = restStart(samples, driftM);
  if (first === null) return samples;
  let last = samples.length - 1;
  // The stretch also holds the last steps in and the first steps out.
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
  const start = first;
  return samples.map((sample, i) =>
    i > start && i <= last && !sample.rested ? { ...sample, rested: true } : sample,
  );
}
