import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { iconLayout, type MapIcon } from './icons';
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

/** An icon on the spot, with words beside it where there is room. */
export function iconWithText(
  icon: MapIcon | ExpressionSpecification,
  words: ExpressionSpecification,
  size: number,
): Label['layout'] {
  return {
    ...iconLayout(icon),
    'icon-padding': 0,
    'text-field': words,
    'text-size': byZoom([11, size - 1], [15, size + 1]),
    'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
    'text-radial-offset': 0.8,
    'text-justify': 'auto',
    'text-optional': true,
    'text-padding': 4,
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

/** A point of interest, whose name shows from `nameZoom`. */
function poi(
  icon: MapIcon,
  filter: ExpressionSpecification,
  minzoom: number,
  nameZoom: number,
  color: string,
): Label {
  const layout = iconWithText(icon, ['step', ['zoom'], '', nameZoom, name], 10);
  return { id: `${icon}-label`, layer: 'poi', minzoom, filter, color, layout };
}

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
  poi('guidepost', subclassIn('guidepost'), 15, 17, MAP_COLORS.mutedText),
  poi('spot', ['all', isNamed, subclassIn('station', 'halt', 'ruins')], 14, 14, MAP_COLORS.mutedText),
  poi('viewpoint', subclassIn('viewpoint'), 14, 14, MAP_COLORS.mutedText),
  poi('parking', subclassIn('parking'), 14, 16, MAP_COLORS.mutedText),
  poi('camp_site', subclassIn('camp_site'), 14, 14, MAP_COLORS.hut),
  poi('shelter', subclassIn('shelter'), 13, 14, MAP_COLORS.hut),
  poi('spring', subclassIn('spring'), 13, 15, MAP_COLORS.waterText),
  poi('drinking_water', subclassIn('drinking_water'), 13, 15, MAP_COLORS.waterText),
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
    id: 'pass-label',
    layer: 'mountain_peak',
    minzoom: 12,
    filter: ['all', isNamed, isPoint, classIn('saddle')],
    color: MAP_COLORS.peakText,
    layout: { ...iconWithText('pass', nameAndHeight, 10), 'text-optional': false },
  },
  {
    id: 'peak-label',
    layer: 'mountain_peak',
    minzoom: 10,
    filter: ['all', isNamed, isPoint, classIn('peak', 'volcano')],
    color: MAP_COLORS.peakText,
    layout: {
      ...iconWithText('summit', nameAndHeight, 11),
      'text-optional': false,
      'symbol-sort-key': ['-', 0, ['to-number', ['get', 'ele'], 0]],
    },
  },
  place('village-label', ['village'], 9, 13, 'bold'),
  {
    ...poi('hut', subclassIn('alpine_hut', 'wilderness_hut'), 12, 12, MAP_COLORS.hut),
    font: 'bold',
  },
  place('town-label', ['town'], 7, 14, 'bold'),
  place('city-label', ['city'], 4, 16, 'bold'),
];

export const LABEL_LAYERS = LABELS.map(label);
