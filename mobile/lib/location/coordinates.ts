import type { Position } from '@sentier/core/geo/sphere';
import { i18n } from '../i18n';

/** About a metre. */
const DECIMALS = 5;

type Pair = [latitude: string, longitude: string];

function withHemispheres({ lat, lng }: Position, angleText: (degrees: number) => string): Pair {
  return [
    `${angleText(Math.abs(lat))} ${i18n.t(lat < 0 ? 'walk.emergency.south' : 'walk.emergency.north')}`,
    `${angleText(Math.abs(lng))} ${i18n.t(lng < 0 ? 'walk.emergency.west' : 'walk.emergency.east')}`,
  ];
}

/** "45.92370° N". A point in either language, since a comma also parts the two numbers. */
export const decimalDegreesText = (position: Position): Pair =>
  withHemispheres(position, (degrees) => `${degrees.toFixed(DECIMALS)}°`);

/** "45° 55′ 25.3″ N". */
export const degreesMinutesSecondsText = (position: Position): Pair =>
  withHemispheres(position, (degrees) => {
    const tenths = Math.round(degrees * 36_000);
    const minutes = String(Math.floor(tenths / 600) % 60).padStart(2, '0');
    const seconds = ((tenths % 600) / 10).toFixed(1).padStart(4, '0');
    return `${Math.floor(tenths / 36_000)}° ${minutes}′ ${seconds}″`;
  });

/** "-21.11510, 55.53640", which any map takes as it is. */
export const signedDegreesText = ({ lat, lng }: Position): string =>
  `${lat.toFixed(DECIMALS)}, ${lng.toFixed(DECIMALS)}`;
