import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { travel, type Position } from '@sentier/core/geo/sphere';
import { MAP_FONTS } from '@sentier/core/map/style/parts';
import type { Feature, Geometry } from 'geojson';
import { lngLatOf } from '../map/overlays';
import type { Overlay } from '../map/types';
import { palette } from '../theme';

const CIRCLE_SIDES = 128;
const CLUSTERING = { radiusPt: 34, maxZoom: 13 };

const feature = (geometry: Geometry, properties = {}): Feature => ({ type: 'Feature', geometry, properties });
const point = (at: Position): Geometry => ({ type: 'Point', coordinates: lngLatOf(at) });

export function circleAround(centre: Position, radiusKm: number): Position[] {
  return Array.from({ length: CIRCLE_SIDES + 1 }, (_, i) =>
    travel(centre, ((i % CIRCLE_SIDES) * 360) / CIRCLE_SIDES, radiusKm * 1000),
  );
}

export function radiusOverlay(centre: Position, circle: Position[]): Overlay {
  return {
    id: 'radius',
    data: {
      type: 'FeatureCollection',
      features: [feature({ type: 'Polygon', coordinates: [circle.map(lngLatOf)] }), feature(point(centre))],
    },
    layers: [
      { id: 'radius-area', type: 'fill', paint: { 'fill-color': palette.action, 'fill-opacity': 0.04 } },
      {
        id: 'radius-line',
        type: 'line',
        paint: { 'line-color': palette.action, 'line-width': 1.5, 'line-dasharray': [3, 2] },
      },
      {
        id: 'radius-centre',
        type: 'circle',
        filter: ['==', ['geometry-type'], 'Point'],
        paint: {
          'circle-radius': 3,
          'circle-color': palette.surface,
          'circle-stroke-color': palette.ink,
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}

/** The routes of the pin that was tapped. */
export function pickedOverlay(outlines: readonly Position[][]): Overlay {
  const lines = outlines.map((outline) => outline.map(lngLatOf));
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return {
    id: 'picked',
    data: {
      type: 'FeatureCollection',
      features: lines.map((coordinates) => feature({ type: 'LineString', coordinates })),
    },
    layers: [
      { id: 'picked-edge', type: 'line', layout, paint: { 'line-color': palette.surface, 'line-width': 6 } },
      { id: 'picked-line', type: 'line', layout, paint: { 'line-color': palette.action, 'line-width': 3 } },
    ],
  };
}

const ROUTE_COUNT: ExpressionSpecification = ['coalesce', ['get', 'point_count'], ['get', 'sharing']];
const PIN_LAYERS: Overlay['layers'] = [
  {
    id: 'pins-dot',
    type: 'circle',
    paint: {
      'circle-radius': ['step', ROUTE_COUNT, 7, 2, 12, 10, 14, 100, 17, 1000, 20],
      'circle-color': palette.action,
      'circle-stroke-color': palette.surface,
      'circle-stroke-width': 2,
    },
  },
  {
    id: 'pins-count',
    type: 'symbol',
    filter: ['>', ROUTE_COUNT, 1],
    layout: {
      'text-field': ['to-string', ROUTE_COUNT],
      'text-font': [MAP_FONTS.bold],
      'text-size': 12,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': palette.surface },
  },
];

/** One point for each route, so that a cluster counts routes. Those that share a start carry how many they are. */
export function pinsOverlay(pins: readonly Position[], onPress: (pin: Position) => void): Overlay {
  const keyOf = ({ lat, lng }: Position): string => `${lat},${lng}`;
  const sharing = new Map<string, number>();
  for (const pin of pins) sharing.set(keyOf(pin), (sharing.get(keyOf(pin)) ?? 0) + 1);
  // The renderer gives back a rounded geometry, so the position also travels as properties.
  const features = pins.map((pin) => feature(point(pin), { ...pin, sharing: sharing.get(keyOf(pin)) }));
  return {
    id: 'pins',
    data: { type: 'FeatureCollection', features },
    cluster: CLUSTERING,
    layers: PIN_LAYERS,
    onPress: ({ properties }) => onPress({ lat: properties?.lat, lng: properties?.lng }),
  };
}
