import isolines from 'maplibre-contour';
import simplify from 'simplify-js';

/** The width of a vector tile in its own coordinates, of which eight make a pixel. */
export const TILE_UNITS = 4096;

export type TileLine = [number, number][];

/**
 * The lines along which a field of `side` × `side` values crosses each multiple of `step`, by that multiple.
 * The field spans the tile and `overhang` cells more on each side. Lines may stray by `tolerance` units.
 */
export function traceLevels(
  valueAt: (x: number, y: number) => number,
  { side, overhang, step, tolerance }: { side: number; overhang: number; step: number; tolerance: number },
): [number, TileLine[]][] {
  const shift = (overhang * TILE_UNITS) / (side - 1 - 2 * overhang);
  const levels = isolines.generateIsolines(
    step,
    new isolines.HeightTile(side, side, valueAt),
    TILE_UNITS + 2 * shift,
    0,
  );
  const thin = (flat: number[]): TileLine => {
    const points = [];
    for (let i = 0; i < flat.length; i += 2) points.push({ x: flat[i], y: flat[i + 1] });
    return simplify(points, tolerance, true).map(({ x, y }) => [x - shift, y - shift]);
  };
  return Object.entries(levels).map(([level, lines]) => [Number(level), lines.map(thin)]);
}
