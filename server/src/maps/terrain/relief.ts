import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { RELIEF_LAYERS } from '@sentier/core/map/style/parts';
import type { TileId } from '@sentier/core/map/tiles';
import { contourFeatures } from './contours';
import { shadeFeatures } from './shade';
import type { HeightGrid, Terrain } from './terrain';
import { TILE_UNITS } from './tileLines';

const CELLS = 128;
/** Cells beyond the tile's edge, so that lines and shading meet those of its neighbours. */
const MARGIN = 4;
const FIRST_ZOOM = 6;
/** From this zoom a cell is finer than most terrain files, and their steps would show. */
const SOFTEN_FROM_ZOOM = 13;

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

/** Every other row and column. Under close contours the shading is faint, and needs no more. */
function halve(grid: HeightGrid): HeightGrid {
  const side = (grid.side + 1) / 2;
  const heights = new Float32Array(side * side);
  for (let y = 0; y < side; y++)
    for (let x = 0; x < side; x++) heights[y * side + x] = grid.heights[2 * (y * grid.side + x)];
  return { cells: grid.cells / 2, margin: grid.margin / 2, side, heights };
}

/** Contours and shading as an uncompressed vector tile, or null where there are none. */
export async function drawRelief(
  terrain: Terrain,
  tile: TileId,
  isTopZoom: boolean,
): Promise<Uint8Array | null> {
  const raw = tile.z >= FIRST_ZOOM && (await terrain.gridFor(tile, CELLS, MARGIN));
  if (!raw) return null;
  const isFine = tile.z >= SOFTEN_FROM_ZOOM;
  const grid = isFine ? soften(raw) : raw;
  const layers = Object.entries({
    [RELIEF_LAYERS.contours]: { features: contourFeatures(grid, tile.z, isTopZoom) },
    [RELIEF_LAYERS.shade]: { features: shadeFeatures(isFine ? halve(grid) : grid, tile) },
  }).filter(([, { features }]) => features.length > 0);
  return layers.length ? fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: TILE_UNITS }) : null;
}
