import type { Feature } from '@maplibre/vt-pbf';
import type { HeightGrid } from './terrain';
import { traceLevels } from './tileLines';

/** Lines any closer would merge on a steep slope. Every `majorM` one is bolder and labelled. */
const FINEST = { fromZoom: 14, stepM: 10, majorM: 50 };
const SPACINGS = [
  FINEST,
  { fromZoom: 13, stepM: 20, majorM: 100 },
  { fromZoom: 12, stepM: 50, majorM: 250 },
  { fromZoom: 11, stepM: 100, majorM: 500 },
];
/** The top zoom is shown enlarged, so it keeps more points. */
const TOLERANCE = { topZoom: 1.5, lowerZoom: 3 };

export function contourFeatures(
  { cells, margin, side, heights }: HeightGrid,
  z: number,
  isTopZoom: boolean,
): Feature[] {
  const spacing = SPACINGS.find(({ fromZoom }) => z >= fromZoom);
  if (!spacing) return [];
  const { stepM, majorM } = isTopZoom ? FINEST : spacing;
  const tolerance = isTopZoom ? TOLERANCE.topZoom : TOLERANCE.lowerZoom;
  // One cell past the tile's edge is enough for lines to meet their neighbours'.
  const fieldSide = cells + 3;
  const field = new Float32Array(fieldSide * fieldSide);
  for (let y = 0; y < fieldSide; y++) {
    const rowStart = (y + margin - 1) * side + margin - 1;
    for (let x = 0; x < fieldSide; x++) field[y * fieldSide + x] = heights[rowStart + x] / stepM;
  }
  return traceLevels(field, { side: fieldSide, overhang: 1, tolerance })
    .filter(([level]) => level > 0)
    .map(([level, geometry]) => {
      const ele = level * stepM;
      return { type: 2, tags: { ele, major: ele % majorM === 0 }, geometry };
    });
}
