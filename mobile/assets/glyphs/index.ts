// Written by scripts/glyphs.ts.

/** The asset of each `{fontstack}/{range}` that the map's style can draw. */
export const GLYPH_ASSETS: Record<string, number> = {
  'Inter-Regular/0-255': require('./inter_regular_0.pbf'),
  'Inter-Regular/256-511': require('./inter_regular_256.pbf'),
  'Inter-Regular/8192-8447': require('./inter_regular_8192.pbf'),
  'Inter-SemiBold/0-255': require('./inter_semibold_0.pbf'),
  'Inter-SemiBold/256-511': require('./inter_semibold_256.pbf'),
  'Inter-SemiBold/8192-8447': require('./inter_semibold_8192.pbf'),
  'Inter-Italic/0-255': require('./inter_italic_0.pbf'),
  'Inter-Italic/256-511': require('./inter_italic_256.pbf'),
  'Inter-Italic/8192-8447': require('./inter_italic_8192.pbf'),
};
