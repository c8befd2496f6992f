// Marching squares. Each line is followed from cell to cell, with the higher ground on its right, so that it comes out
// whole and in order. That is several times faster than maplibre-contour, which joins loose segments in hash maps.

/** A cell's corners run clockwise from its top left. Side `s` runs from corner `s` to the next. */
const CORNER_X = Int8Array.of(0, 1, 1, 0);
const CORNER_Y = Int8Array.of(0, 0, 1, 1);
/** The step to the cell beyond each side. */
const STEP_X = Int8Array.of(0, 1, 0, -1);
const STEP_Y = Int8Array.of(-1, 0, 1, 0);

/** Traces grids of `size` rows of `size` values. A cell has the index of its top left corner. */
export class IsolineTracer {
  private readonly corners: Int32Array;
  /** A value is above a level when its band is. */
  private readonly bands: Int32Array;
  /** 1 for a cell with a value at each corner. */
  private readonly isCell: Uint8Array;
  /** The sides by which lines enter cells, which are those that run downhill, as `4 × cell + side`. */
  private readonly entries: Int32Array;
  /** For each of those, the place in `isFollowed` that its crossing of level 0 would have. */
  private readonly crossings: Int32Array;
  private isFollowed = new Uint8Array();
  private readonly points: Float64Array;

  constructor(private readonly size: number) {
    const count = size * size;
    this.corners = Int32Array.of(0, 1, size + 1, size, 0);
    this.bands = new Int32Array(count);
    this.isCell = new Uint8Array(count);
    this.entries = new Int32Array(3 * count);
    this.crossings = new Int32Array(4 * count);
    // A line passes through a cell twice at most.
    this.points = new Float64Array(4 * count);
  }

  /**
   * Visits the lines along which the values cross each whole number. NaN is a hole. A line is x, y, x, y… in cells,
   * in an array that the next line reuses. A ring ends on its first point.
   */
  trace(values: Float32Array, visit: (level: number, points: Float64Array) => void): void {
    const { bands, corners, crossings, entries, size } = this;
    this.findCells(values);
    const entryCount = this.findEntries();
    // Open lines first, from the rim or a hole. What is left is rings, which may start anywhere.
    for (let pass = 0; pass < 2; pass++) {
      for (let i = 0; i < entryCount; i++) {
        const cell = entries[i] >> 2;
        const side = entries[i] & 3;
        if (pass === 0 && this.hasCell(cell + STEP_X[side] + STEP_Y[side] * size)) continue;
        for (let level = bands[cell + corners[side + 1]]; level < bands[cell + corners[side]]; level++)
          if (!this.isFollowed[crossings[entries[i]] + level])
            visit(level, this.follow(values, cell, side, level));
      }
    }
  }

  private hasCell(cell: number): boolean {
    return cell >= 0 && this.isCell[cell] === 1;
  }

  private findCells(values: Float32Array): void {
    const { bands, isCell, size } = this;
    for (let at = 0; at < values.length; at++) bands[at] = Math.ceil(values[at]);
    for (let row = 0; row < size - 1; row++) {
      for (let at = row * size; at < (row + 1) * size - 1; at++)
        isCell[at] = Number.isNaN(values[at] + values[at + 1] + values[at + size] + values[at + size + 1])
          ? 0
          : 1;
    }
  }

  private findEntries(): number {
    const { bands, corners, crossings, entries, isCell } = this;
    let entryCount = 0;
    let crossingCount = 0;
    for (let cell = 0; cell < bands.length; cell++) {
      if (!isCell[cell]) continue;
      for (let side = 0, high = bands[cell]; side < 4; side++) {
        const low = bands[cell + corners[side + 1]];
        if (high > low) {
          entries[entryCount++] = 4 * cell + side;
          crossings[4 * cell + side] = crossingCount - low;
          crossingCount += high - low;
        }
        high = low;
      }
    }
    this.isFollowed = new Uint8Array(crossingCount);
    return entryCount;
  }

  private follow(values: Float32Array, cell: number, side: number, level: number): Float64Array {
    const { bands, corners, crossings, isFollowed, points, size } = this;
    let x = cell % size;
    let y = (cell / size) | 0;
    for (let length = 2; ; length += 2) {
      const from = values[cell + corners[side]];
      const share = (level - from) / (values[cell + corners[side + 1]] - from);
      points[length - 2] = x + CORNER_X[side] - share * STEP_Y[side];
      points[length - 1] = y + CORNER_Y[side] + share * STEP_X[side];
      // Every point but the first is on the way out of its cell.
      if (length > 2) {
        x += STEP_X[side];
        y += STEP_Y[side];
        cell = y * size + x;
        side ^= 2;
      }
      if (!this.hasCell(cell) || isFollowed[crossings[4 * cell + side] + level])
        return points.subarray(0, length);
      isFollowed[crossings[4 * cell + side] + level] = 1;
      // It leaves by the first side, clockwise, that runs uphill across the level.
      do side = (side + 1) & 3;
      while (bands[cell + corners[side + 1]] <= level);
    }
  }
}
