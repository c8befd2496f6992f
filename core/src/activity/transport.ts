// Transport mode detection, by thresholds over a sliding window. A vehicle is known by its speed; a lift, which may be
// slower than a runner, by going steeply up or down in a straight line. A stretch is recognised a few hundred metres
// in, and then marked back to where it began.
import { lengthOf } from '../geo/segment';
import type { ActivityKind } from '../route/model';
import { transportOf, type Sample, type Transport } from './sample';

interface Limits {
  /** Long enough that neither noise nor a sprint decides. */
  windowM: number;
  /** Nobody keeps this up on the flat: 18 km/h on foot, 55 km/h by bike. */
  vehicleMps: number;
  /** Nor this downhill, where a cyclist reaches 90 km/h. */
  downhillMps: number;
  /** Whoever is still this fast has not got off yet. */
  aboardMps: number;
  /** Nobody descends as fast under their own power. */
  liftDownMps: number;
}

const LIMITS: Record<ActivityKind, Limits> = {
  hike: { windowM: 250, vehicleMps: 5, downhillMps: 5, aboardMps: 2.5, liftDownMps: 0.8 },
  cycle: { windowM: 700, vehicleMps: 15.3, downhillMps: 25, aboardMps: 10, liftDownMps: 2.2 },
};
/** A bicycle gathers speed from this grade on. */
const DOWNHILL_GRADE = 0.02;
/** The slowest chairlifts make 2 m/s on a grade of 20%, and so climb as fast as the best runners can for a minute. */
const LIFT = { windowM: 250, minMps: 1.6, minGrade: 0.18, upMps: 0.45 };
/** A cable is straight: no sample lies further from the line, as a share of its length. A steep trail winds. */
const LIFT_MAX_BEND = 0.06;
/** At the ends of a window, steps under this share of its speed were made before boarding or after getting off. */
const ABOARD_SHARE = 0.65;
/** A vehicle that is fast again within this time had only stopped in traffic. */
const TRAFFIC_STOP_SEC = 120;

/** A move in a straight line. */
interface Chord {
  sec: number;
  lengthM: number;
  riseM: number;
}

export function needsLift(activity: ActivityKind, { sec, lengthM, riseM }: Chord): boolean {
  if (lengthM < LIFT.windowM || Math.abs(riseM) < LIFT.minGrade * lengthM) return false;
  return riseM >= LIFT.upMps * sec || -riseM >= LIMITS[activity].liftDownMps * sec;
}

export function needsVehicle(activity: ActivityKind, { sec, lengthM, riseM }: Chord): boolean {
  return lengthM >= LIMITS[activity][-riseM > DOWNHILL_GRADE * lengthM ? 'downhillMps' : 'vehicleMps'] * sec;
}

const metresApart = (a: Sample, b: Sample): number => lengthOf(b.x - a.x, b.y - a.y);
const speedInto = (samples: readonly Sample[], i: number): number =>
  metresApart(samples[i - 1], samples[i]) / (samples[i].sec - samples[i - 1].sec);

/** The mean speed from `start` on, by distance and not by time, so that a slow walk at one end weighs little. */
function speedOverGround(samples: readonly Sample[], start: number): number {
  let lengthM = 0;
  let weighted = 0;
  for (let i = start + 1; i < samples.length; i++) {
    const stepM = metresApart(samples[i - 1], samples[i]);
    lengthM += stepM;
    weighted += stepM * speedInto(samples, i);
  }
  return weighted / lengthM;
}

function isStraight(window: readonly Sample[]): boolean {
  const [from] = window;
  const to = window[window.length - 1];
  const maxCross = LIFT_MAX_BEND * metresApart(from, to) ** 2;
  return window.every(
    ({ x, y }) => Math.abs((x - from.x) * (to.y - from.y) - (y - from.y) * (to.x - from.x)) <= maxCross,
  );
}

/** The first step of the latest `windowM` that was made aboard `wanted`, if any was. */
function firstAboard(samples: readonly Sample[], activity: ActivityKind, wanted: Transport): number | null {
  const { aboardMps, windowM: vehicleWindowM } = LIMITS[activity];
  const windowM = wanted === 'lift' ? LIFT.windowM : vehicleWindowM;
  const last = samples.length - 1;
  const to = samples[last];
  let start = last - 1;
  while (start >= 0 && (to.x - samples[start].x) ** 2 + (to.y - samples[start].y) ** 2 < windowM ** 2)
    start--;
  if (start < 0) return null;
  const from = samples[start];
  const [sec, lengthM] = [to.sec - from.sec, metresApart(from, to)];
  const chord = { sec, lengthM, riseM: to.z - from.z };
  const isAboard =
    wanted === 'lift'
      ? lengthM >= LIFT.minMps * sec && needsLift(activity, chord) && isStraight(samples.slice(start))
      : needsVehicle(activity, chord);
  if (!isAboard) return null;
  const minMps = Math.min(aboardMps, ABOARD_SHARE * speedOverGround(samples, start));
  if (speedInto(samples, last) < minMps) return null;
  let first = start + 1;
  while (speedInto(samples, first) < minMps) first++;
  while (first > 1 && !transportOf(samples[first - 1]) && speedInto(samples, first - 1) > aboardMps) first--;
  return first;
}

function markedFrom(samples: readonly Sample[], first: number, transport: Transport): Sample[] {
  return samples.map((sample, i) =>
    i < first || sample.passive === transport ? sample : { ...sample, passive: transport },
  );
}

/** Marks the samples that the latest one shows to have been reached in a vehicle or a lift. */
export function markTransport(samples: Sample[], activity: ActivityKind): Sample[] {
  const { aboardMps, vehicleMps } = LIMITS[activity];
  const last = samples.length - 1;
  const speedMps = speedInto(samples, last);
  if (speedMps < ABOARD_SHARE * LIFT.minMps) return samples;
  const liftFrom = firstAboard(samples, activity, 'lift');
  if (liftFrom !== null) return markedFrom(samples, liftFrom, 'lift');
  if (speedMps <= aboardMps) return samples;
  const stopSec = speedMps > vehicleMps ? TRAFFIC_STOP_SEC : 0;
  for (let i = last - 1; i >= 0 && samples[last - 1].sec - samples[i].sec <= stopSec; i--) {
    const transport = transportOf(samples[i]);
    if (transport) return markedFrom(samples, i, transport);
  }
  const vehicleFrom = firstAboard(samples, activity, 'vehicle');
  return vehicleFrom === null ? samples : markedFrom(samples, vehicleFrom, 'vehicle');
}
