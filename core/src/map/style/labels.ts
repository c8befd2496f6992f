import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { byZoom, classIn, fromLayer, isOneOf, MAP_FONTS, MAP_COLORS, RELIEF_LAYERS } from './parts';

const name: ExpressionSpecification = ['coalesce', ['get', 'name:latin'], ['get', 'name'], ''];
const isNamed: ExpressionSpecification = ['!=', name, ''];
const isPoint: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];

interface Label {
  id: string;
  layer: string;
  minzoom: number;
  filter: ExpressionSpecification;
  color: string;
  font?: keyof typeof MAP_FONTS;
  layout: SymbolLayerSpecification['layout'];
}

function label({ id, layer, minzoom, filter, color, font = 'regular', layout }: Label): LayerSpecification {
  return {
    id,
    type: 'symbol',
    ...fromLayer(layer),
    minzoom,
    filter,
    layout: { 'text-field': name, 'text-font': [MAP_FONTS[font]], 'text-max-width': 8, ...layout },
    paint: { 'text-color': color, 'text-halo-color': MAP_COLORS.halo, 'text-halo-width': 1.3 },
  };
}

/** A sign on the spot with words under it. Signs are characters, so the style needs no images. */
function withSign(sign: string, words: ExpressionSpecification, size: number): Label['layout'] {
  return {
    'text-field': ['concat', `${sign}\n`, words],
    'text-size': byZoom([11, size - 1], [15, size + 1]),
    'text-anchor': 'top',
    'text-offset': [0, -0.6],
    'text-padding': 6,
  };
}

function place(id: string, classes: string[], minzoom: number, size: number, font?: Label['font']): Label {
  return {
    id,
    layer: 'place',
    minzoom,
    filter: classIn(...classes),
    color: font === 'italic' ? MAP_COLORS.mutedText : MAP_COLORS.text,
    font,
    layout: { 'text-size': byZoom([8, size - 2], [15, size + 2]), 'text-padding': 6 },
  };
}

const nameAndHeight: ExpressionSpecification = [
  'case',
  ['has', 'ele'],
  ['concat', name, '\n', ['get', 'ele'], ' m'],
  name,
];
const subclassIn = (...kinds: string[]): ExpressionSpecification => isOneOf(['get', 'subclass'], kinds);

/** Where two labels collide, the later one wins. */
const LABELS: Label[] = [
  {
    id: 'contour-label',
    layer: RELIEF_LAYERS.contours,
    minzoom: 13,
    filter: ['==', ['get', 'major'], true],
    color: MAP_COLORS.contourText,
    font: 'italic',
    layout: {
      'text-field': ['to-string', ['get', 'ele']],
      'symbol-placement': 'line',
      'symbol-spacing': 320,
      'text-max-angle': 30,
      'text-padding': 14,
      'text-size': 10,
    },
  },
  {
    id: 'way-label',
    layer: 'transportation_name',
    minzoom: 14,
    filter: isNamed,
    color: MAP_COLORS.mutedText,
    layout: { 'symbol-placement': 'line', 'text-size': 11, 'text-offset': [0, -0.8], 'text-max-angle': 30 },
  },
  {
    id: 'waterway-label',
    layer: 'waterway',
    minzoom: 13,
    filter: isNamed,
    color: MAP_COLORS.waterText,
    font: 'italic',
    layout: { 'symbol-placement': 'line', 'text-size': 11, 'text-offset': [0, -0.8], 'symbol-spacing': 400 },
  },
  place('locality-label', ['locality', 'isolated_dwelling', 'neighbourhood'], 14, 9, 'italic'),
  {
    id: 'landmark-label',
    layer: 'poi',
    minzoom: 14,
    filter: [
      'all',
      isNamed,
      subclassIn('viewpoint', 'shelter', 'camp_site', 'station', 'halt', 'ruins', 'spring'),
    ],
    color: MAP_COLORS.mutedText,
    layout: withSign('●', name, 10),
  },
  {
    id: 'lake-label',
    layer: 'water_name',
    minzoom: 11,
    filter: isPoint,
    color: MAP_COLORS.waterText,
    font: 'italic',
    layout: { 'text-size': byZoom([11, 10], [15, 13]) },
  },
  place('hamlet-label', ['hamlet', 'suburb'], 12, 11),
  {
    id: 'hut-label',
    layer: 'poi',
    minzoom: 12,
    filter: ['all', isNamed, subclassIn('alpine_hut', 'wilderness_hut')],
    color: MAP_COLORS.path,
    layout: withSign('■', name, 11),
  },
  {
    id: 'pass-label',
    layer: 'mountain_peak',
    minzoom: 12,
    filter: ['all', isNamed, isPoint, classIn('saddle')],
    color: MAP_COLORS.peakText,
    layout: withSign('×', nameAndHeight, 10),
  },
  {
    id: 'peak-label',
    layer: 'mountain_peak',
    minzoom: 10,
    filter: ['all', isNamed, isPoint, classIn('peak', 'volcano')],
    color: MAP_COLORS.peakText,
    layout: {
      ...withSign('▲', nameAndHeight, 11),
      'symbol-sort-key': ['-', 0, ['to-number', ['get', 'ele'], 0]],
    },
  },
  place('village-label', ['village'], 9, 13, 'bold'),
  place('town-label', ['town'], 7, 14, 'bold'),
  place('city-label', ['city'], 4, 16, 'bold'),
];

export const LABEL_LAYERS = LABELS.map(label);
