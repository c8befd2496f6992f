import { iconLayout } from '@sentier/core/map/style/icons';
import { MAP_FONTS } from '@sentier/core/map/style/parts';
import { travel, type Position } from '@sentier/core/geo/sphere';
import type { Feature, Geometry } from 'geojson';
import { palette } from '../theme';
import type { LivePosition, Overlay } from './types';

const HALO_SIDES = 36;

export const lngLatOf = ({ lat, lng }: Position): [number, number] => [lng, lat];

export const feature = (role: string, geometry: Geometry, properties = {}): Feature => ({
  type: 'Feature',
  properties: { role, ...properties },
  geometry,
});
export const pointFeature = (role: string, at: Position, properties = {}): Feature =>
  feature(role, { type: 'Point', coordinates: lngLatOf(at) }, properties);
export const hasRole = (role: string): ['==', ['get', 'role'], string] => ['==', ['get', 'role'], role];

/** A trace with arrows for its direction, a dark dot at its start and a white one at its end. It may be empty. */
export function traceOverlay(trace: readonly Position[]): Overlay {
  const features = trace.slice(0, 1).map((start) => pointFeature('start', start));
  if (trace.length > 1) {
    const line = feature('line', { type: 'LineString', coordinates: trace.map(lngLatOf) });
    features.push(pointFeature('end', trace[trace.length - 1]), line);
  }
  const line = {
    type: 'line',
    filter: hasRole('line'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  } as const;
  return {
    id: 'trace',
    data: { type: 'FeatureCollection', features },
    layers: [
      { ...line, id: 'trace-edge', paint: { 'line-color': palette.surface, 'line-width': 8 } },
      { ...line, id: 'trace-line', paint: { 'line-color': palette.action, 'line-width': 5 } },
      {
        id: 'trace-arrows',
        type: 'symbol',
        filter: hasRole('line'),
        layout: {
          'symbol-placement': 'line',
          'symbol-spacing': 90,
          'text-field': '>',
          'text-font': [MAP_FONTS.bold],
          'text-size': 16,
          'text-offset': [0, -0.05],
          'text-keep-upright': false,
          'text-max-angle': 180,
          'text-allow-overlap': true,
          'text-ignore-placement': true,
        },
        paint: { 'text-color': palette.surface, 'text-halo-color': palette.action, 'text-halo-width': 2 },
      },
      {
        id: 'trace-end',
        type: 'circle',
        filter: hasRole('end'),
        paint: {
          'circle-radius': 4,
          'circle-color': palette.surface,
          'circle-stroke-color': palette.ink,
          'circle-stroke-width': 3,
        },
      },
      {
        id: 'trace-start',
        type: 'circle',
        filter: hasRole('start'),
        paint: {
          'circle-radius': 7,
          'circle-color': palette.ink,
          'circle-stroke-color': palette.surface,
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}

const POSITION_LAYERS: Overlay['layers'] = [
  {
    id: 'position-halo',
    type: 'fill',
    filter: hasRole('halo'),
    paint: { 'fill-color': palette.link, 'fill-opacity': 0.15 },
  },
  {
    id: 'position-facing',
    type: 'symbol',
    filter: hasRole('facing'),
    layout: {
      ...iconLayout('facing'),
      'icon-rotate': ['get', 'facingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
  {
    id: 'position-dot',
    type: 'circle',
    filter: hasRole('dot'),
    paint: {
      'circle-radius': 8,
      'circle-color': palette.link,
      'circle-stroke-color': palette.surface,
      'circle-stroke-width': 3,
    },
  },
];

/** The blue dot, in a halo as wide as the fix is uncertain, with a cone the way that the walker faces. */
export function positionOverlay(position: LivePosition | null): Overlay {
  const features = position ? [pointFeature('dot', position)] : [];
  const radiusM = position?.accuracyM;
  if (position && radiusM) {
    const ring = Array.from({ length: HALO_SIDES + 1 }, (_, i) =>
      lngLatOf(travel(position, ((i % HALO_SIDES) * 360) / HALO_SIDES, radiusM)),
    );
    features.push(feature('halo', { type: 'Polygon', coordinates: [ring] }));
  }
  const facingDeg = position?.facingDeg ?? null;
  if (position && facingDeg !== null) features.push(pointFeature('facing', position, { facingDeg }));
  return { id: 'position', data: { type: 'FeatureCollection', features }, layers: POSITION_LAYERS };
}
