import type { ExpressionSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { byZoom } from './parts';

/** The images that ship in the app. `scripts/mapIcons.ts` draws them. */
export const MAP_ICONS = [
  'summit',
  'pass',
  'hut',
  'shelter',
  'drinking_water',
  'spring',
  'parking',
  'guidepost',
  'viewpoint',
  'camp_site',
  'spot',
  'hazard',
  'facing',
] as const;
export type MapIcon = (typeof MAP_ICONS)[number];

/** Pixels of an icon's file for each point on screen. */
export const ICON_PIXEL_RATIO = 3;

/** Shows an icon at its own size from zoom 15, and a little smaller further out. */
export function iconLayout(icon: MapIcon | ExpressionSpecification): SymbolLayerSpecification['layout'] {
  return {
    'icon-image': icon,
    'icon-size': byZoom([11, 0.75 / ICON_PIXEL_RATIO], [15, 1 / ICON_PIXEL_RATIO]),
  };
}
