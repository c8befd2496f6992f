import type {
  LayerSpecification,
  StyleSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';
import { tileExtent, type TileId } from '../tiles';
import { LABEL_LAYERS } from './labels';
import { LAND_LAYERS } from './land';
import { FALLBACK_SOURCE, MAP_COLORS, MAP_SOURCE } from './parts';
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

const LAYERS = [...LAND_LAYERS, ...WAY_LAYERS, ...LABEL_LAYERS];
const PACK_AREA = 'pack-area';

/**
 * The map's one style, online and offline. With no source it keeps its layers over an empty one,
 * so that a caller's layers can always be placed among them. `glyphsUrl` holds `{fontstack}` and `{range}`.
 */
export function outdoorStyle(source: TileSource | null, glyphsUrl: string): StyleSpecification {
  return {
    version: 8,
    glyphs: glyphsUrl,
    sources: {
      [MAP_SOURCE]: source
        ? { type: 'vector', attribution: MAP_CREDIT, ...source }
        : { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    },
    layers: [GROUND, ...LAYERS],
  };
}

function square(tile: TileId): Feature {
  const [west, south, east, north] = tileExtent(tile);
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Feature', properties: { z: tile.z }, geometry: { type: 'Polygon', coordinates: [ring] } };
}

/**
 * Lays the server's tiles under a pack's style, since the native map cannot fall back tile by tile. Between the two,
 * plain ground covers each tile that the pack holds, so that no place is drawn twice.
 */
export function withFallback(
  style: StyleSpecification,
  packTiles: readonly TileId[],
  fallback: TileSource,
): StyleSpecification {
  const topZoom = packTiles.reduce((top, { z }) => Math.max(top, z), 0);
  const hidden = LAYERS.map((layer) => ({
    ...layer,
    id: `${FALLBACK_SOURCE}-${layer.id}`,
    source: FALLBACK_SOURCE,
    layout: { ...layer.layout, visibility: 'none' },
  })) as LayerSpecification[];
  const mask: LayerSpecification = {
    id: PACK_AREA,
    type: 'fill',
    source: PACK_AREA,
    filter: ['==', ['get', 'z'], ['min', ['zoom'], topZoom]],
    paint: { 'fill-color': MAP_COLORS.ground, 'fill-antialias': false },
  };
  return {
    ...style,
    sources: {
      ...style.sources,
      [FALLBACK_SOURCE]: { type: 'vector', ...fallback },
      [PACK_AREA]: { type: 'geojson', data: { type: 'FeatureCollection', features: packTiles.map(square) } },
    },
    layers: [GROUND, ...hidden, mask, ...LAYERS],
  };
}
