import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

/** The base map, contours and shading arrive in the same tiles. */
export const MAP_SOURCE = 'outdoor';
/** The server's tiles, under a pack. Its layers are hidden until the view reaches past the pack. */
export const FALLBACK_SOURCE = 'fallback';

/** The layers that the server adds to the base map's own. */
export const RELIEF_LAYERS = { contours: 'contours', shade: 'shade' } as const;

/** The fonts whose glyphs ship in the app. A layer that sets no `text-font` asks for one that does not. */
export const MAP_FONTS = {
  regular: 'Inter-Regular',
  bold: 'Inter-SemiBold',
  italic: 'Inter-Italic',
} as const;

export const MAP_COLORS = {
  ground: '#F5F2E9',
  halo: 'rgba(250, 248, 242, 0.9)',
  water: '#A3D0EC',
  stream: '#5BA7D9',
  waterText: '#1F628F',
  builtUp: '#EBE2D8',
  building: '#9C9189',
  shade: '#27324A',
  contour: '#A87843',
  contourText: '#7D5426',
  track: '#8A6A45',
  hut: '#1B5E3B',
  cliff: '#5C5852',
  text: '#1F2733',
  mutedText: '#4B5565',
  peakText: '#4A3524',
} as const;

/** The fill of each class of land cover, in the order that they are painted. */
export const COVER_COLORS = {
  farmland: '#F1F0D6',
  grass: '#E3EDCB',
  wetland: '#D3E8DD',
  sand: '#F3E9C9',
  rock: '#E8E5E0',
  ice: '#F1FAFF',
  wood: '#C9E2B0',
} as const;

export function fromLayer(name: string): { source: string; 'source-layer': string } {
  return { source: MAP_SOURCE, 'source-layer': name };
}

/** A value that slides between `[zoom, value]` stops. */
export function byZoom(...stops: [number, number | ExpressionSpecification][]): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.3], ['zoom'], ...stops.flat()] as ExpressionSpecification;
}

export function isOneOf(input: ExpressionSpecification, values: string[]): ExpressionSpecification {
  return ['match', input, values, true, false];
}

export const classIn = (...names: string[]): ExpressionSpecification => isOneOf(['get', 'class'], names);
