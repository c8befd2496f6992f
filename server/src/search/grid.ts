import { EARTH_RADIUS_M, RAD_PER_DEG, type Position } from '@sentier/core/geo/sphere';
import { toUnitVector } from './squaredChord';

const CELL_DEG = 0.125;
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

  /** The cells that a circle's bounding box touches, those around its centre first. */
  cellsAround({ lat, lng }: Position, radiusM: number): Cell<Item>[] {
    const arc = (radiusM + MARGIN_M) / EARTH_RADIUS_M;
    const spanLatDeg = arc / RAD_PER_DEG;
    const holdsPole = Math.abs(lat) + spanLatDeg >= 90;
    if (holdsPole) return this.allCells();
    const spanLngDeg = Math.asin(Math.sin(arc) / Math.cos(lat * RAD_PER_DEG)) / RAD_PER_DEG;
    const found: Cell<Item>[] = [];
    for (let row = indexOf(lat - spanLatDeg); row <= indexOf(lat + spanLatDeg); row++) {
      for (let column = indexOf(lng - spanLngDeg); column <= indexOf(lng + spanLngDeg); column++) {
        const cell = this.cells.get(keyOf(row, column));
        if (!cell) continue;
        if (Math.abs(row - indexOf(lat)) <= 1 && Math.abs(column - indexOf(lng)) <= 1) found.unshift(cell);
        else found.push(cell);
      }
    }
    return found;
  }
}
