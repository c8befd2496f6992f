import polyline from '@mapbox/polyline';
import type { Position } from '../geo/sphere';

/** Pins are rounded to five decimals, which moves them by less than this. */
export const PIN_ROUNDING_M = 1;

export function encodePins(starts: readonly Position[]): string {
  return polyline.encode(starts.map(({ lat, lng }) => [lat, lng]));
}

export function decodePins(pins: string): Position[] {
  return polyline.decode(pins).map(([lat, lng]) => ({ lat, lng }));
}
