import { fromGeojsonVt, type Feature } from '@maplibre/vt-pbf';
import { RELIEF_LAYERS } from '@sentier/core/map/style/parts';
import { worldWidthM, type TileId } from '@sentier/core/map/tiles';
import { contours as isobands } from 'd3-contour';
import isolines from 'maplibre-contour';
import simplify from 'simplify-js';
import type { HeightGrid, Terrain } from './terrain';

type Point = [number, number];

const TILE_UNITS = 4096;
const CELLS = 128;
const MARGIN = 3;
const FIRST_SHADE_ZOOM = 6;

/** Lines any closer would merge on a steep slope. Every `majorM` one is bolder and labelled. */
const FINEST_CONTOURS = { fromZoom: 14, stepM: 10, majorM: 50 };
const CONTOURS = [
  FINEST_CONTOURS,
  { fromZoom: 13, stepM: 20, majorM: 100 },
  { fromZoom: 12, stepM: 50, majorM: 250 },
  { fromZoom: 11, stepM: 100, majorM: 500 },
];
/** In tile units, of which eight make a pixel. The top zoom is shown enlarged, so it keeps more. */
const TOLERANCE = { topZoom: 1.5, lowerZoom: 3, shade: 6 };
const SHADE_LEVELS = Array.from({ length: 10 }, (_, i) => 0.07 + i * 0.08);
const MIN_SHADE_POINTS = 9;

function thin(points: { x: number; y: number }[], tolerance: number): Point[] {
  return simplify(points, tolerance, true).map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

/** Evens out the steps that whole-metre and resampled terrain files have. The outermost ring is left as it is. */
function soften(grid: HeightGrid): HeightGrid {
  const { side, heights } = grid;
  const soft = heights.slice();
  for (let y = 1; y < side - 1; y++) {
    for (let at = y * side + 1; at < (y + 1) * side - 1; at++) {
      const beside = heights[at - 1] + heights[at + 1] + heights[at - side] + heights[at + side];
      const across =
        heights[at - side - 1] + heights[at - side + 1] + heights[at + side - 1] + heights[at + side + 1];
      soft[at] = (4 * heights[at] + 2 * beside + across) / 16;
    }
  }
  return { ...grid, heights: soft };
}

function contourFeatures(
  { cells, margin, side, heights }: HeightGrid,
  z: number,
  isTopZoom: boolean,
): Feature[] {
  const spacing = CONTOURS.find(({ fromZoom }) => z >= fromZoom);
  if (!spacing) return [];
  const { stepM, majorM } = isTopZoom ? FINEST_CONTOURS : spacing;
  const tile = new isolines.HeightTile(
    cells + 1,
    cells + 1,
    (x, y) => heights[(y + margin) * side + x + margin],
  );
  return Object.entries(isolines.generateIsolines(stepM, tile, TILE_UNITS, 1))
    .filter(([ele]) => Number(ele) > 0)
    .map(([ele, lines]) => ({
      type: 2,
      tags: { ele: Number(ele), major: Number(ele) % majorM === 0 },
      geometry: lines.map((flat) => {
        const points = [];
        for (let i = 0; i < flat.length; i += 2) points.push({ x: flat[i], y: flat[i + 1] });
        return thin(points, isTopZoom ? TOLERANCE.topZoom : TOLERANCE.lowerZoom);
      }),
    }));
}

/** Nested polygons around ever darker slopes, lit from the north-west. Unlike an image, they fit in a vector tile. */
function shadeFeatures({ cells, margin, side, heights }: HeightGrid, { z, y }: TileId): Feature[] {
  const cellM = worldWidthM((y + 0.5) / 2 ** z) / 2 ** z / cells;
  // Coarse grids flatten slopes.
  const scale = 1.25 ** Math.max(0, 12 - z) / (2 * cellM);
  const inner = side - 4;
  const darkness = new Array<number>(inner * inner);
  for (let j = 0; j < inner; j++) {
    for (let i = 0; i < inner; i++) {
      const at = (j + 2) * side + i + 2;
      const eastward = (heights[at + 1] - heights[at - 1]) * scale;
      const southward = (heights[at + side] - heights[at - side]) * scale;
      const squared = eastward * eastward + southward * southward;
      const light = (1 + (eastward + southward) * Math.SQRT1_2) / Math.sqrt(1 + squared);
      darkness[j * inner + i] = 0.5 * (1 - light) + 0.4 * Math.sqrt(squared / (1 + squared)) || 0;
    }
  }
  const toUnits = (value: number): number => ((value - 0.5 - (margin - 2)) * TILE_UNITS) / cells;
  const isWide = (ring: number[][]): boolean => ring.length >= MIN_SHADE_POINTS;
  const thinRing = (ring: number[][]): Point[] =>
    thin(ring.map(([across, down]) => ({ x: toUnits(across), y: toUnits(down) })).reverse(), TOLERANCE.shade);
  const isClosed = (ring: Point[]): boolean => ring.length > 3;
  return isobands()
    .size([inner, inner])
    .thresholds(SHADE_LEVELS)(darkness)
    .map(({ coordinates }): Feature => ({
      type: 3,
      tags: null,
      geometry: coordinates
        .filter(([outer]) => isWide(outer))
        .map((rings) => rings.filter(isWide).map(thinRing))
        .flatMap((rings) => (isClosed(rings[0]) ? rings.filter(isClosed) : [])),
    }))
    .filter(({ geometry }) => geometry.length > 0);
}

/** Contours and shading as an uncompressed vector tile, or null where there are none. */
export async function drawRelief(
  terrain: Terrain,
  tile: TileId,
  isTopZoom: boolean,
): Promise<Uint8Array | null> {
  const raw = tile.z >= FIRST_SHADE_ZOOM && (await terrain.gridFor(tile, CELLS, MARGIN));
  if (!raw) return null;
  const grid = soften(raw);
  const layers = Object.entries({
    [RELIEF_LAYERS.contours]: { features: contourFeatures(grid, tile.z, isTopZoom) },
    [RELIEF_LAYERS.shade]: { features: shadeFeatures(grid, tile) },
  }).filter(([, { features }]) => features.length > 0);
  return layers.length ? fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: TILE_UNITS }) : null;
}
