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
  filter: ExpressionSpecification,
  paint: LineLayerSpecification['paint'],
  layer = 'transportation',
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    ...fromLayer(layer),
    filter: ['all', isLine, filter],
    layout: { 'line-join': 'round' },
    paint: { 'line-opacity': fadeTunnels, ...paint },
  };
}

/** From the least to the greatest, with widths in pixels at zooms 8, 12 and 16. */
export const ROADS = [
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

export interface PathStyle {
  color: string;
  /** In pixels, at zoom 16. */
  width: number;
  /** Dash and gap, in widths. */
  dashes?: number[];
}

/** Each kind differs in pattern as well as colour. None is orange, which is the route's. Only a graded path is solid. */
export const PATH_STYLES = {
  hiking: { color: '#4A3228', width: 1.8 },
  demanding: { color: '#B0124F', width: 2.2, dashes: [4, 1, 1, 1] },
  alpine: { color: '#5B21B6', width: 2.8, dashes: [1, 0.9] },
  via_ferrata: { color: '#5B21B6', width: 7, dashes: [0.25, 0.5] },
  ungraded: { color: '#4A3228', width: 1.8, dashes: [3, 2] },
  track: { color: MAP_COLORS.track, width: 2.6, dashes: [6, 1] },
  private: { color: '#8D929B', width: 1.8, dashes: [1, 2] },
} satisfies Record<string, PathStyle>;
export type PathKind = keyof typeof PATH_STYLES;

/** From 1 to 6 in the maps that we build, and 0 where the map does not say. */
const sacGrade: ExpressionSpecification = ['to-number', ['get', 'sac_scale'], 0];
// prettier-ignore
const pathKind: ExpressionSpecification = [
  'case',
  ['==', ['get', 'subclass'], 'via_ferrata'], 'via_ferrata',
  ['==', ['get', 'access'], 'no'], 'private',
  ['>=', sacGrade, 4], 'alpine',
  ['==', sacGrade, 3], 'demanding',
  classIn('track'), 'track',
  ['>=', sacGrade, 1], 'hiking',
  'ungraded',
];

/** Paths are what a walker looks for: a pale band under them lifts them off the contours. */
function paths(id: string, layer: string, kinds: PathKind[]): LineLayerSpecification[] {
  const isPath = classIn('path', 'track');
  const band = {
    'line-color': '#FFFFFF',
    'line-opacity': byZoom([12, 0.15], [14, 0.6]),
    'line-width': byZoom([12, 1.5], [16, 4.5]),
  };
  const lines = kinds.map((kind) => {
    const { color, width, dashes }: PathStyle = PATH_STYLES[kind];
    const paint = {
      'line-color': color,
      'line-width': byZoom([11, 0.35 * width], [16, width]),
      ...(dashes && { 'line-dasharray': dashes }),
    };
    return way(`${id}-${kind}`, ['all', isPath, ['==', pathKind, kind]], paint, layer);
  });
  return [way(id, isPath, band, layer), ...lines];
}

export const WAY_LAYERS: LayerSpecification[] = [
  // Some base maps keep the paths of their middle zooms in a layer apart.
  ...paths('trail', 'trail', ['track', 'ungraded']),
  ...paths('path', 'transportation', Object.keys(PATH_STYLES) as PathKind[]),
  ...ROADS.map(({ id, classes, edge, widths }) =>
    way(`${id}-edge`, classIn(...classes), { 'line-color': edge, 'line-width': roadWidth(widths, 1) }),
  ),
  ...ROADS.map(({ id, classes, fill, widths }) =>
    way(id, classIn(...classes), { 'line-color': fill, 'line-width': roadWidth(widths, 0) }),
  ),
  way('rail', classIn('rail', 'transit', 'narrow_gauge'), {
    'line-color': '#6B7078',
    'line-width': byZoom([9, 0.5], [16, 2]),
  }),
  way('lift', classIn('aerialway'), { 'line-color': '#3C424C', 'line-width': byZoom([11, 0.5], [16, 1.2]) }),
];
