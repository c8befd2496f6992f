import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { byZoom, classIn, fromLayer, isOneOf, MAP_COLORS } from './parts';

const isLine = isOneOf(['geometry-type'], ['LineString', 'MultiLineString']);
const fadeTunnels: ExpressionSpecification = ['case', ['==', ['get', 'brunnel'], 'tunnel'], 0.3, 1];

function way(
  id: string,
  classes: string[],
  paint: LineLayerSpecification['paint'],
  layer = 'transportation',
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    ...fromLayer(layer),
    filter: ['all', isLine, classIn(...classes)],
    layout: { 'line-join': 'round' },
    paint: { 'line-opacity': fadeTunnels, ...paint },
  };
}

/** From the least to the greatest, with widths in pixels at zooms 8, 12 and 16. */
const ROADS = [
  { id: 'service', classes: ['service'], fill: '#FFFFFF', edge: '#A9A196', widths: [0, 0.2, 2.6] },
  { id: 'street', classes: ['minor'], fill: '#FFFFFF', edge: '#9A9286', widths: [0, 0.9, 5] },
  { id: 'road', classes: ['secondary', 'tertiary'], fill: '#FDF0B0', edge: '#A08E5A', widths: [0.5, 1.8, 7] },
  {
    id: 'highway',
    classes: ['motorway', 'trunk', 'primary'],
    fill: '#F8CF8E',
    edge: '#A67C42',
    widths: [0.9, 2.4, 8],
  },
];

function roadWidth([far, middle, near]: number[], edge: number): ExpressionSpecification {
  return byZoom([8, far * (1 + edge)], [12, middle + edge * Math.min(1, middle)], [16, near + 1.6 * edge]);
}

/** Paths are what a walker looks for: a pale band under the dashes lifts them off the contours. */
function footways(prefix: string, layer: string): LineLayerSpecification[] {
  return [
    way(
      `${prefix}-band`,
      ['path', 'track'],
      {
        'line-color': '#FFFFFF',
        'line-opacity': byZoom([12, 0], [14, 0.6]),
        'line-width': byZoom([12, 1.5], [16, 4.5]),
      },
      layer,
    ),
    way(
      `${prefix}-track`,
      ['track'],
      {
        'line-color': MAP_COLORS.track,
        'line-width': byZoom([11, 0.5], [16, 2]),
        'line-dasharray': [6, 1.5],
      },
      layer,
    ),
    way(
      prefix,
      ['path'],
      { 'line-color': MAP_COLORS.path, 'line-width': byZoom([11, 0.6], [16, 2]), 'line-dasharray': [3, 1.5] },
      layer,
    ),
  ];
}

export const WAY_LAYERS: LayerSpecification[] = [
  // Some base maps keep the paths of their middle zooms in a layer apart.
  ...footways('trail', 'trail'),
  ...footways('path', 'transportation'),
  ...ROADS.map(({ id, classes, edge, widths }) =>
    way(`${id}-edge`, classes, { 'line-color': edge, 'line-width': roadWidth(widths, 1) }),
  ),
  ...ROADS.map(({ id, classes, fill, widths }) =>
    way(id, classes, { 'line-color': fill, 'line-width': roadWidth(widths, 0) }),
  ),
  way('rail', ['rail', 'transit', 'narrow_gauge'], {
    'line-color': '#6B7078',
    'line-width': byZoom([9, 0.5], [16, 2]),
  }),
  way('lift', ['aerialway'], { 'line-color': '#3C424C', 'line-width': byZoom([11, 0.5], [16, 1.2]) }),
];
