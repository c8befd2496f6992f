import { projectOnSegment } from '../geo/segment';
import type { Position } from '../geo/sphere';
import { extentOf, resample, traceLengthM } from '../geo/trace';
import { isOnEarth, toWorld, worldWidthM, zoomToFit, type TileId, type WorldPoint } from './tiles';

export const PACK_BUFFER_M = 2_000;
export const PACK_CAP_BYTES = 60_000_000;
/** The map is shown up to this zoom. Past the top zoom of the base map, its last tiles are enlarged. */
export const MAP_MAX_ZOOM = 16;

/** A pack starts with a few tiles from this zoom at the latest, so that the map is not blank when zoomed out. */
const OVERVIEW_ZOOM = 8;
/** The least room that a screen has to show a whole route in. */
const SMALLEST_MAP_PT = 120;
const COVERAGE_STEP_M = 50;
const MAX_COVERAGE_POINTS = 2_000;

/** The first zoom of a trace's pack, at which any screen shows the trace whole. */
export function overviewZoom(trace: readonly Position[]): number {
  return Math.min(OVERVIEW_ZOOM, Math.floor(zoomToFit(extentOf(trace), SMALLEST_MAP_PT, SMALLEST_MAP_PT)));
}

/** The share of a trace's length that has a map, in hundredths. It is 0 or 1 only when that is exact. */
export async function coverageOf(
  trace: readonly Position[],
  hasMap: (position: Position) => boolean | Promise<boolean>,
): Promise<number> {
  const count = Math.min(MAX_COVERAGE_POINTS, 2 + Math.floor(traceLengthM(trace) / COVERAGE_STEP_M));
  let mapped = 0;
  for (const point of resample(trace, count)) if (await hasMap(point)) mapped++;
  return mapped === 0 ? 0 : Math.max(1, Math.floor((100 * mapped) / count)) / 100;
}

function pointToSquare(point: WorldPoint, x: number, y: number): number {
  return Math.hypot(Math.max(x - point.x, 0, point.x - x - 1), Math.max(y - point.y, 0, point.y - y - 1));
}

/** Holds for a segment shorter than `reach`: one that crosses the square then has an end within reach of it. */
function reaches(a: WorldPoint, b: WorldPoint, reach: number, x: number, y: number): boolean {
  const passesNear = (cornerX: number, cornerY: number): boolean =>
    projectOnSegment(cornerX - a.x, cornerY - a.y, b.x - a.x, b.y - a.y).distance <= reach;
  if (pointToSquare(a, x, y) <= reach || pointToSquare(b, x, y) <= reach) return true;
  return passesNear(x, y) || passesNear(x + 1, y) || passesNear(x, y + 1) || passesNear(x + 1, y + 1);
}

/** Every tile of zoom `z` that touches the buffer around a trace, once each, in the order that the trace meets them. */
export function* corridorTiles(trace: readonly Position[], z: number): Generator<TileId> {
  const count = 2 ** z;
  const seen = new Set<number>();
  const reachAt = (y: number): number => (PACK_BUFFER_M * count) / worldWidthM(y / count);
  let a: WorldPoint | undefined;
  for (const position of trace) {
    const world = toWorld(position);
    const end = { x: world.x * count, y: world.y * count };
    a ??= end;
    do {
      // The scale grows towards the poles, so it is taken at the far side of the buffer.
      const reach = reachAt(a.y + Math.sign(a.y - count / 2) * 2 * reachAt(a.y));
      const share: number = reach / Math.hypot(end.x - a.x, end.y - a.y);
      const b: WorldPoint =
        share >= 1 ? end : { x: a.x + (end.x - a.x) * share, y: a.y + (end.y - a.y) * share };
      for (let y = Math.floor(Math.min(a.y, b.y) - reach); y <= Math.max(a.y, b.y) + reach; y++) {
        for (let x = Math.floor(Math.min(a.x, b.x) - reach); x <= Math.max(a.x, b.x) + reach; x++) {
          if (seen.has(y * count + x) || !isOnEarth({ z, x, y }) || !reaches(a, b, reach, x, y)) continue;
          seen.add(y * count + x);
          yield { z, x, y };
        }
      }
      a = b;
    } while (a !== end);
  }
}
