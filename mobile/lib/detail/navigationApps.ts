import type { Position } from '@sentier/core/geo/sphere';
import { i18n } from '../i18n';

/** To about 10 cm, and never in exponent form, which a start on the Greenwich meridian would get. */
export const coordinatesOf = ({ lat, lng }: Position): string => `${lat.toFixed(6)},${lng.toFixed(6)}`;

/** Android hands this to the user's own map app. Without `q`, most would show the area and no destination. */
export const geoUri = (to: Position): string => `geo:${coordinatesOf(to)}?q=${coordinatesOf(to)}`;

export const webDirectionsUrl = (to: Position): string =>
  `https://www.openstreetmap.org/directions?to=${coordinatesOf(to)}`;

export interface NavigationApp {
  /** iOS only says whether it is installed if `app.config.ts` lists it under `LSApplicationQueriesSchemes`. */
  scheme: string;
  name: string;
  query(to: Position): string;
}

export const IOS_APPS: NavigationApp[] = [
  {
    scheme: 'maps',
    name: i18n.t('detail.directions.appleMaps'),
    query: (to) => `?daddr=${coordinatesOf(to)}`,
  },
  { scheme: 'comgooglemaps', name: 'Google Maps', query: (to) => `?daddr=${coordinatesOf(to)}` },
  { scheme: 'waze', name: 'Waze', query: (to) => `?ll=${coordinatesOf(to)}&navigate=yes` },
  { scheme: 'om', name: 'Organic Maps', query: (to) => `map?v=1&ll=${coordinatesOf(to)}` },
  {
    scheme: 'osmandmaps',
    name: 'OsmAnd',
    query: ({ lat, lng }) => `navigate?lat=${lat.toFixed(6)}&lon=${lng.toFixed(6)}`,
  },
];
