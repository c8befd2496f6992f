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
  const heightAt = (x: number, y: number): number => heights[(y + margin - 1) * side + x + margin - 1];
  return traceLevels(heightAt, { side: cells + 3, overhang: 1, step: stepM, tolerance })
    .filter(([ele]) => ele > 0)
    .map(([ele, geometry]) => ({ type: 2, tags: { ele, major: ele % majorM === 0 }, geometry }));
}
