import { M_PER_DEG_LAT, RAD_PER_DEG } from '../../geo/sphere';
import { cumulativeM, pointAt } from '../../geo/trace';

export const START_MS = 1_800_000_000_000;
const ORIGIN = { lat: 45.9, lng: 6.87 };

/** The position `x` metres east and `y` metres north of another. */
export function offset(x, y, from = ORIGIN) {
  return {
    lat: from.lat + y / M_PER_DEG_LAT,
    lng: from.lng + x / (M_PER_DEG_LAT * Math.cos(from.lat * RAD_PER_DEG)),
  };
}

/** Repeatable numbers from 0 to 1 (mulberry32). */
export function randomFrom(seed) {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** An error that wanders as a receiver's does: `sizeM` is its standard deviation. Call it with the time passed. */
function wander(random, sizeM, memorySec) {
  const normal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  let errorM = sizeM * normal();
  return (sec) => {
    const kept = Math.exp(-sec / memorySec);
    return (errorM = errorM * kept + sizeM * Math.sqrt(1 - kept * kept) * normal());
  };
}

/**
 * The fixes of a steady walk along `path`, each with `walkedM`, the true distance so far. The last is at its end.
 * `rests` is a list of `{ atM, sec }`. Noise is per axis.
 */
export function simulateWalk(path, options = {}) {
  const { speedKmh = 4, everySec = 1, noiseM = 0, eleNoiseM = 0, memorySec = 20, accuracyM = 10 } = options;
  const { seed = 1, startMs = START_MS, rests = [] } = options;
  const along = cumulativeM(path);
  const lengthM = along.at(-1);
  const speedMps = speedKmh / 3.6;
  const random = randomFrom(seed);
  const [east, north, up] = [noiseM, noiseM, eleNoiseM].map((sizeM) => wander(random, sizeM, memorySec));
  const endSec = rests.reduce((sum, rest) => sum + rest.sec, lengthM / speedMps);
  return Array.from({ length: Math.ceil(endSec / everySec - 0.01) + 1 }, (_, i) => {
    let movingSec = i * everySec;
    for (const { atM, sec } of rests) movingSec -= Math.min(sec, Math.max(0, movingSec - atM / speedMps));
    const walkedM = Math.min(lengthM, movingSec * speedMps);
    const point = pointAt(path, along, walkedM);
    return {
      timeMs: startMs + i * everySec * 1000,
      ...offset(east(everySec), north(everySec), point),
      accuracyM,
      ...(point.ele !== undefined && { ele: point.ele + up(everySec) }),
      walkedM,
    };
  });
}

/** Seeds for noise. SEED=n tries others. */
export const seeds = (count) => Array.from({ length: count }, (_, i) => Number(process.env.SEED ?? 1) + i);
