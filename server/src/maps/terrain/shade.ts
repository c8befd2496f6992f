import type { Feature } from '@maplibre/vt-pbf';
import { worldWidthM, type TileId } from '@sentier/core/map/tiles';
import { polygonArea, polygonContains } from 'd3-polygon';
import type { HeightGrid } from './terrain';
import { traceLevels, type TileLine } from './tileLines';

/** The darkest slope lies under this many polygons. */
const LEVELS = 12;
const TOLERANCE = 5;
/** In tile units: a speck of about five pixels by five. */
const MIN_AREA = 1600;

/** From 0 to 1: how far a slope is turned from a light in the north-west, and how steep it is. */
function darkness(eastward: number, southward: number): number {
  const squared = eastward * eastward + southward * southward;
  const light = (1 + (eastward + southward) * Math.SQRT1_2) / Math.sqrt(1 + squared);
  return 0.5 * (1 - light) + 0.55 * Math.sqrt(squared / (1 + squared));
}

/** A vector tile wants each outline, clockwise, followed by its holes. */
function nest(rings: TileLine[]): TileLine[] {
  const sized = rings.map((ring) => ({ ring, area: -polygonArea(ring) }));
  const smallestFirst = sized
    .filter(({ area }) => area >= MIN_AREA)
    .sort((a, b) => a.area - b.area)
    .map(({ ring, area }) => ({ area, rings: [ring] }));
  for (const hole of sized.filter(({ area }) => area <= -MIN_AREA)) {
    const inside = hole.ring[hole.ring.length >> 1];
    smallestFirst
      .find(({ area, rings }) => area > -hole.area && polygonContains(rings[0], inside))
      ?.rings.push(hole.ring);
  }
  return smallestFirst.flatMap(({ rings }) => rings);
}

/** Nested polygons around ever darker slopes. Unlike an image, they fit in a vector tile, and so in a pack. */
export function shadeFeatures({ cells, side, heights }: HeightGrid, { z, y }: TileId): Feature[] {
  const cellM = worldWidthM((y + 0.5) / 2 ** z) / 2 ** z / cells;
  // Coarse grids flatten slopes.
  const scale = 1.25 ** Math.max(0, 12 - z) / (2 * cellM);
  // The rim stays light, so that every line closes.
  const field = new Float32Array(side * side).fill(-0.5);
  for (let row = 1; row < side - 1; row++) {
    for (let at = row * side + 1; at < (row + 1) * side - 1; at++) {
      const dark = darkness(
        (heights[at + 1] - heights[at - 1]) * scale,
        (heights[at + side] - heights[at - side]) * scale,
      );
      if (dark > 0) field[at] = Math.min(1, dark) * LEVELS - 0.5;
    }
  }
  const overhang = (side - 1 - cells) / 2;
  return traceLevels(field, { side, overhang, tolerance: TOLERANCE })
    .map(([, rings]): Feature => ({ type: 3, tags: null, geometry: nest(rings) }))
    .filter(({ geometry }) => geometry.length > 0);
}
