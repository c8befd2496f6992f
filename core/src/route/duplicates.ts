import { cumulativeM, nearestAlong, resample, type Trace } from '../geo/trace';

/** Two people's traces of one path lie within this of each other. */
const SAME_PATH_M = 40;
/** An outline cuts corners by up to this share of its length, half the step between its points. */
const OUTLINE_ERROR_SHARE = 0.008;
const PROBES = 30;
/** Copies of a route often differ at their ends, by a car park or a square. */
const MIN_SHARED = 0.9;

function liesAlong(outline: Trace, other: Trace): boolean {
  const along = cumulativeM(other);
  const lengthM = along[along.length - 1];
  const reachM = Math.max(SAME_PATH_M, lengthM * OUTLINE_ERROR_SHARE);
  const near = resample(outline, PROBES).filter(
    (probe) => nearestAlong(other, along, probe, 0, lengthM).awayM <= reachM,
  );
  return near.length >= PROBES * MIN_SHARED;
}

/** Whether two outlines cover the same ground, in either direction and from any start. */
export const coverSameGround = (a: Trace, b: Trace): boolean => liesAlong(a, b) && liesAlong(b, a);
