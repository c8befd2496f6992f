import { M_PER_DEG_LAT, RAD_PER_DEG, type Position } from './sphere';

/** Simplifying window by window keeps the cost linear, whatever the line's shape. */
const WINDOW_POINTS = 2048;

/** The indexes of the points to keep so that no other lies over `toleranceM` from the line (Douglas-Peucker). */
export function simplifiedIndexes(line: readonly Position[], toleranceM: number): number[] {
  const kept = [0];
  const last = line.length - 1;
  for (let windowEnd = 0; windowEnd < last;) {
    windowEnd = Math.min(last, windowEnd + WINDOW_POINTS);
    const ends = [windowEnd];
    while (ends.length > 0) {
      const split = farthestBetween(line, kept[kept.length - 1], ends[ends.length - 1], toleranceM);
      if (split === null) kept.push(ends.pop() as number);
      else ends.push(split);
    }
  }
  return kept;
}

function farthestBetween(
  line: readonly Position[],
  from: number,
  to: number,
  beyondM: number,
): number | null {
  const { lat, lng } = line[from];
  const lngScale = Math.cos(lat * RAD_PER_DEG);
  const chordX = (line[to].lng - lng) * lngScale;
  const chordY = line[to].lat - lat;
  const chordSquared = chordX * chordX + chordY * chordY || 1;
  let farthest = null;
  let mostSquared = (beyondM / M_PER_DEG_LAT) ** 2;
  for (let i = from + 1; i < to; i++) {
    const x = (line[i].lng - lng) * lngScale;
    const y = line[i].lat - lat;
    const share = Math.min(1, Math.max(0, (x * chordX + y * chordY) / chordSquared));
    const squared = (x - share * chordX) ** 2 + (y - share * chordY) ** 2;
    if (squared > mostSquared) {
      farthest = i;
      mostSquared = squared;
    }
  }
  return farthest;
}
