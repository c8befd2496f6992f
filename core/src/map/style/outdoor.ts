import type {
  LayerSpecification,
  StyleSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { LABEL_LAYERS } from './labels';
import { LAND_LAYERS } from './land';
import { MAP_COLORS, MAP_SOURCE } from './parts';
import { WAY_LAYERS } from './ways';

/** The licences of the data and of its schema both ask for this on the map. */
export const MAP_CREDIT = '© OpenMapTiles © OpenStreetMap contributors';

/** `{ url: 'mbtiles://…' }` for a pack on a phone, else `{ tiles, minzoom, maxzoom, bounds }`. */
export type TileSource = Omit<VectorSourceSpecification, 'type'>;

const GROUND: LayerSpecification = {
  id: 'ground',
  type: 'background',
  paint: { 'background-color': MAP_COLORS.ground },
};

/**
 * The map's one style, online and offline. With no source it keeps its layers over an empty one,
 * so that a caller's layers can always be placed among them. `glyphsUrl` holds `{fontstack}` and `{range}`.
 */
export function outdoorStyle(source: TileSource | null, glyphsUrl: string): StyleSpecification {
  const layers = [...LAND_LAYERS, ...WAY_LAYERS, ...LABEL_LAYERS];
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: {
      [MAP_SOURCE]: source
        ? { type: 'vector', attribution: MAP_CREDIT, ...source }
        : { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    },
    layers: [GROUND, ...layers],
  };
}
