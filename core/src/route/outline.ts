import polyline from '@mapbox/polyline';
import type { Position } from '../geo/sphere';
import { resample, type Trace } from '../geo/trace';

const OUTLINE_POINTS = 64;
const OUTLINE_DECIMALS = 5;

/** A coarse copy of a trace as an encoded polyline, small enough for every card of a list to draw. */
export function encodeOutline(trace: Trace): string {
  const points = trace.length > OUTLINE_POINTS ? resample(trace, OUTLINE_POINTS) : trace;
  return polyline.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    OUTLINE_DECIMALS,
  );
}

export function decodeOutline(outline: string): Position[] {
  return polyline.decode(outline, OUTLINE_DECIMALS).map(([lat, lng]) => ({ lat, lng }));
}
