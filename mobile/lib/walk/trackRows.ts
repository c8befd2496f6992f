// A row of a stored track is a JSON list. An object in it is a track entry. A list of whole numbers is a fix, as its
// differences from the fix before it, which takes a fifth of the room.
import type { Fix, TrackEntry } from '@sentier/core/activity/track';

/** Units for each of time, latitude, longitude, accuracy and height: those that `toFix` rounds to. */
const SCALES = [1, 1e7, 1e7, 100, 100];

type Packed = TrackEntry | number[];

const valuesOf = ({ timeMs, lat, lng, accuracyM, ele }: Fix): number[] =>
  [timeMs, lat, lng, accuracyM ?? NaN].concat(ele ?? []);
const unitsOf = (fix: Fix): number[] => valuesOf(fix).map((value, i) => Math.round(value * SCALES[i]));

/** Null for a fix that whole units would alter. */
function exactUnitsOf(fix: Fix): number[] | null {
  const units = unitsOf(fix);
  return valuesOf(fix).every((value, i) => value === units[i] / SCALES[i]) ? units : null;
}

/** `base` is the last fix of the row before, in units. With null, reading can start from this row. */
export function packRow(
  entries: TrackEntry[],
  base: number[] | null,
): { json: string; base: number[] | null } {
  let last = base;
  const row = entries.map((entry): Packed => {
    if (entry.type !== 'fix') return entry;
    const before = last;
    last = exactUnitsOf(entry);
    return last && before ? last.map((units, i) => units - (before[i] ?? 0)) : entry;
  });
  return { json: JSON.stringify(row), base: last };
}

export function unpackRows(packed: Packed[]): TrackEntry[] {
  let last: number[] = [];
  return packed.map((item) => {
    if (!Array.isArray(item)) {
      if (item.type === 'fix') last = unitsOf(item);
      return item;
    }
    last = item.map((difference, i) => difference + (last[i] ?? 0));
    const [timeMs, lat, lng, accuracyM, ele] = last.map((units, i) => units / SCALES[i]);
    return { type: 'fix', timeMs, lat, lng, accuracyM, ...(ele !== undefined && { ele }) };
  });
}
