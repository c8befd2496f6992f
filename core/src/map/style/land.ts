import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { byZoom, classIn, fromLayer, MAP_COLORS, RELIEF_LAYERS } from './parts';

const isMajor: ExpressionSpecification = ['==', ['get', 'major'], true];
const isRiver = classIn('river', 'canal');
const COVER_COLORS = {
  grass: '#E3EDCB',
  farmland: '#F1F0D6',
  wetland: '#D3E8DD',
  sand: '#F3E9C9',
  rock: '#E8E5E0',
  ice: '#F1FAFF',
};

export const LAND_LAYERS: LayerSpecification[] = [
  {
    id: 'landuse',
    type: 'fill',
    ...fromLayer('landuse'),
    filter: classIn('residential', 'commercial', 'industrial', 'retail', 'railway', 'school', 'cemetery'),
    paint: { 'fill-color': '#EBE2D8' },
  },
  {
    id: 'landcover',
    type: 'fill',
    ...fromLayer('landcover'),
    filter: classIn(...Object.keys(COVER_COLORS)),
    paint: { 'fill-color': ['to-color', ['get', ['get', 'class'], ['literal', COVER_COLORS]]] },
  },
  {
    id: 'wood',
    type: 'fill',
    ...fromLayer('landcover'),
    filter: classIn('wood'),
    paint: { 'fill-color': '#C9E2B0' },
  },
  {
    id: 'glacier-edge',
    type: 'line',
    ...fromLayer('landcover'),
    minzoom: 11,
    filter: classIn('ice'),
    paint: {
      'line-color': MAP_COLORS.stream,
      'line-opacity': 0.6,
      'line-width': byZoom([11, 0.4], [16, 1.2]),
    },
  },
  {
    // The darker a slope, the more of these faint polygons lie over it.
    id: 'shade',
    type: 'fill',
    ...fromLayer(RELIEF_LAYERS.shade),
    paint: {
      'fill-color': '#27324A',
      'fill-opacity': byZoom([12, 0.034], [14, 0.021], [16, 0.015]),
      'fill-antialias': false,
    },
  },
  {
    id: 'contours',
    type: 'line',
    ...fromLayer(RELIEF_LAYERS.contours),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': MAP_COLORS.contour,
      'line-opacity': byZoom([11, ['case', isMajor, 0.5, 0.28]], [15, ['case', isMajor, 0.7, 0.42]]),
      'line-width': byZoom([11, ['case', isMajor, 0.7, 0.5]], [16, ['case', isMajor, 1.3, 0.7]]),
    },
  },
  {
    id: 'waterway',
    type: 'line',
    ...fromLayer('waterway'),
    filter: ['!=', ['get', 'brunnel'], 'tunnel'],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': MAP_COLORS.stream,
      'line-opacity': ['case', ['==', ['get', 'intermittent'], 1], 0.5, 1],
      'line-width': byZoom([9, ['case', isRiver, 0.8, 0.2]], [16, ['case', isRiver, 4.5, 1.6]]),
    },
  },
  {
    id: 'water',
    type: 'fill',
    ...fromLayer('water'),
    paint: { 'fill-color': MAP_COLORS.water, 'fill-outline-color': MAP_COLORS.stream },
  },
  {
    id: 'building',
    type: 'fill',
    ...fromLayer('building'),
    minzoom: 13,
    paint: { 'fill-color': '#9C9189', 'fill-opacity': byZoom([13, 0.5], [15, 0.8]) },
  },
  {
    id: 'border',
    type: 'line',
    ...fromLayer('boundary'),
    filter: ['==', ['get', 'admin_level'], 2],
    paint: { 'line-color': '#8E6FA8', 'line-opacity': 0.45, 'line-width': byZoom([4, 0.8], [14, 4]) },
  },
];
