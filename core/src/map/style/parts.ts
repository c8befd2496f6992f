import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

/** The one vector source: the base map, contours and shading arrive in the same tiles. */
export const MAP_SOURCE = 'outdoor';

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
  contour: '#A87843',
  contourText: '#7D5426',
  path: '#A3262A',
  track: '#6B4E32',
  text: '#1F2733',
  mutedText: '#4B5565',
  peakText: '#4A3524',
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
