import { EARTH_RADIUS_M, RAD_PER_DEG, type Position } from '@sentier/core/geo/sphere';
import { toUnitVector } from './squaredChord';

const CELL_DEG = 0.25;
const COLUMNS = 360 / CELL_DEG;
/** Keeps a point on the very edge of a circle inside the cells that are read for it. */
const MARGIN_M = 1;

/** Each point takes this many numbers of `Cell.points`: x, y and z on the unit sphere, then its tag. */
export const STRIDE = 4;
export const TAG = 3;

export interface Cell<Item> {
  items: Item[];
  points: number[];
}

const indexOf = (deg: number): number => Math.floor(deg / CELL_DEG);
const keyOf = (row: number, column: number): number => row * COLUMNS + ((column + 2 * COLUMNS) % COLUMNS);

/** Points in cells of latitude and longitude. Unlike a packed tree, it takes one change without being rebuilt. */
export class Grid<Item extends Position> {
  private readonly cells = new Map<number, Cell<Item>>();

  add(item: Item, tag: number): void {
    const key = keyOf(indexOf(item.lat), indexOf(item.lng));
    let cell = this.cells.get(key);
    if (!cell) this.cells.set(key, (cell = { items: [], points: [] }));
    cell.items.push(item);
    cell.points.push(...toUnitVector(item), tag);
  }

  remove(item: Item): void {
    const key = keyOf(indexOf(item.lat), indexOf(item.lng));
    const { items, points } = this.cells.get(key)!;
    const at = items.indexOf(item);
    items.splice(at, 1);
    points.splice(at * STRIDE, STRIDE);
    if (items.length === 0) this.cells.delete(key);
  }

  allCells(): Cell<Item>[] {
    return [...this.cells.values()];
  }

  /** The cells that a circle may touch, those around its centre first. */
  cellsAround({ lat, lng }: Position, radiusM: number): Cell<Item>[] {
    const arc = (radiusM + MARGIN_M) / EARTH_RADIUS_M;
    const reachDeg = arc / RAD_PER_DEG;
    const holdsPole = Math.abs(lat) + reachDeg >= 90;
    if (holdsPole) return this.allCells();
    const [central, others]: Cell<Item>[][] = [[], []];
    for (let row = indexOf(lat - reachDeg); row <= indexOf(lat + reachDeg); row++) {
      const halfWidthDeg = halfWidthDegAt(row, lat, arc);
      for (let column = indexOf(lng - halfWidthDeg); column <= indexOf(lng + halfWidthDeg); column++) {
        const cell = this.cells.get(keyOf(row, column));
        const isCentral = Math.abs(row - indexOf(lat)) <= 1 && Math.abs(column - indexOf(lng)) <= 1;
        if (cell) (isCentral ? central : others).push(cell);
      }
    }
    return central.concat(others);
  }
}

/** An upper bound on how far east or west a circle reaches within a row, from the haversine formula. */
function halfWidthDegAt(row: number, centreLat: number, arc: number): number {
  const [south, north] = [row * CELL_DEG, (row + 1) * CELL_DEG];
  const gapDeg = Math.max(0, south - centreLat, centreLat - north);
  const narrowest = Math.cos(Math.max(Math.abs(south), Math.abs(north)) * RAD_PER_DEG);
  const haversine = Math.sin(arc / 2) ** 2 - Math.sin((gapDeg * RAD_PER_DEG) / 2) ** 2;
  const sine = Math.sqrt(Math.max(0, haversine) / (narrowest * Math.cos(centreLat * RAD_PER_DEG)));
  // Short of half a turn, so that no column is read twice.
  return Math.min(180 - CELL_DEG, (2 * Math.asin(Math.min(1, sine))) / RAD_PER_DEG);
}
