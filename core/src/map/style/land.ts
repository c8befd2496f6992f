import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { byZoom, classIn, COVER_COLORS, fromLayer, MAP_COLORS, RELIEF_LAYERS } from './parts';

const isMajor: ExpressionSpecification = ['==', ['get', 'major'], true];
const isRiver = classIn('river', 'canal');

const cliffs = {
  type: 'line',
  ...fromLayer('mountain_peak'),
  minzoom: 13,
  filter: classIn('cliff'),
} as const;

export const CLIFF_TEETH = [0.25, 0.85];

export const LAND_LAYERS: LayerSpecification[] = [
  {
    id: 'landuse',
    type: 'fill',
    ...fromLayer('landuse'),
    filter: classIn('residential', 'commercial', 'industrial', 'retail', 'railway', 'school', 'cemetery'),
    paint: { 'fill-color': MAP_COLORS.builtUp },
  },
  ...Object.entries(COVER_COLORS).map(([cover, color]): LayerSpecification => ({
    id: cover,
    type: 'fill',
    ...fromLayer('landcover'),
    filter: classIn(cover),
    paint: { 'fill-color': color },
  })),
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
      'fill-color': MAP_COLORS.shade,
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
    id: 'cliff',
    ...cliffs,
    paint: { 'line-color': MAP_COLORS.cliff, 'line-width': byZoom([13, 0.6], [16, 1.2]) },
  },
  {
    // The drop is on the right of a cliff's line.
    id: 'cliff-teeth',
    ...cliffs,
    paint: {
      'line-color': MAP_COLORS.cliff,
      'line-width': byZoom([13, 2.4], [16, 5]),
      'line-offset': byZoom([13, 1.2], [16, 2.5]),
      'line-dasharray': CLIFF_TEETH,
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
    paint: { 'fill-color': MAP_COLORS.building, 'fill-opacity': byZoom([13, 0.5], [15, 0.8]) },
  },
  {
    id: 'border',
    type: 'line',
    ...fromLayer('boundary'),
    filter: ['==', ['get', 'admin_level'], 2],
    paint: { 'line-color': '#6B7078', 'line-opacity': 0.35, 'line-width': byZoom([4, 0.8], [14, 4]) },
  },
];
