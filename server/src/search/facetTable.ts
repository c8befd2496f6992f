import { RING_COUNT } from '@sentier/core/search/radius';

const [COMMA, ZERO, OPEN, CLOSE] = Buffer.from(',0[]');
/** A mask has at most 16 digits and a count 10, each with a comma or brackets. */
const MAX_ROW_BYTES = 19 + RING_COUNT * 11;

/** Counts routes by filter mask and ring, for one place after another, in memory that it uses again each time. */
export class FacetTable {
  private readonly maskDigits: Buffer[] = [];
  private counts = new Int32Array(0);
  private ringsUsed = new Uint8Array(0);
  private json = Buffer.alloc(2);

  /** Rows are numbered in the order that they are added. */
  addRow(mask: number): void {
    const rows = this.maskDigits.push(Buffer.from(String(mask)));
    if (rows <= this.ringsUsed.length) return;
    this.counts = new Int32Array(2 * rows * RING_COUNT);
    this.ringsUsed = new Uint8Array(2 * rows);
    this.json = Buffer.alloc(2 * rows * MAX_ROW_BYTES);
  }

  count(row: number, ring: number): void {
    this.counts[row * RING_COUNT + ring]++;
    if (ring >= this.ringsUsed[row]) this.ringsUsed[row] = ring + 1;
  }

  /**
   * Gives what was counted as the JSON of `FacetRows`, and starts again from zero. Building arrays for `JSON.stringify`
   * would take several times as long as the counting.
   */
  takeJson(): string {
    const { counts, ringsUsed, json, maskDigits } = this;
    let end = 0;
    json[end++] = OPEN;
    for (let row = 0; row < maskDigits.length; row++) {
      if (ringsUsed[row] === 0) continue;
      if (end > 1) json[end++] = COMMA;
      json[end++] = OPEN;
      json.set(maskDigits[row], end);
      end += maskDigits[row].length;
      for (let at = row * RING_COUNT; at < row * RING_COUNT + ringsUsed[row]; at++) {
        json[end++] = COMMA;
        end = writeDigits(json, end, counts[at]);
        counts[at] = 0;
      }
      json[end++] = CLOSE;
      ringsUsed[row] = 0;
    }
    json[end++] = CLOSE;
    return json.toString('latin1', 0, end);
  }
}

/** Gives the offset after the last digit. */
function writeDigits(bytes: Buffer, offset: number, whole: number): number {
  const last = whole < 10 ? offset : writeDigits(bytes, offset, Math.floor(whole / 10));
  bytes[last] = ZERO + (whole % 10);
  return last + 1;
}
