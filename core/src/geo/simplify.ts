// Douglas-Peucker: split the line at its farthest point from the chord, until every point is within the tolerance.
// It can also keep the points where a line doubles back along itself, which libraries drop as lying on the chord.
import { lengthOf, projectOnSegment } from './segment';
import { M_PER_DEG_LAT, RAD_PER_DEG, type Position } from './sphere';

/** Simplifying window by window keeps the cost linear, whatever the line's shape. */
const WINDOW_POINTS = 2048;

/**
 * The indexes of the points to keep, ends included, so that no other lies over `toleranceM` from the line, no kept
 * segment spans over `windowPoints`, and none hides a doubling back of over `reversalM`.
 */
export function simplifiedIndexes(
  line: readonly Position[],
  toleranceM: number,
  { windowPoints = WINDOW_POINTS, reversalM = Infinity } = {},
): number[] {
  const kept = [0];
  const last = line.length - 1;
  for (let windowEnd = 0; windowEnd < last;) {
    windowEnd = Math.min(last, windowEnd + windowPoints);
    const ends = [windowEnd];
    while (ends.length > 0) {
      const split = splitBetween(line, kept[kept.length - 1], ends[ends.length - 1], toleranceM, reversalM);
      if (split === null) kept.push(ends.pop() as number);
      else ends.push(split);
    }
  }
  return kept;
}

function splitBetween(
  line: readonly Position[],
  from: number,
  to: number,
  toleranceM: number,
  reversalM: number,
): number | null {
  const { lat, lng } = line[from];
  const mPerLng = M_PER_DEG_LAT * Math.cos(lat * RAD_PER_DEG);
  const chordX = (line[to].lng - lng) * mPerLng;
  const chordY = (line[to].lat - lat) * M_PER_DEG_LAT;
  const chordM = lengthOf(chordX, chordY);
  let farthest = { index: null as number | null, distance: toleranceM };
  let foremost = { index: from, share: -1 };
  let reversal = null;
  for (let i = from + 1; i < to; i++) {
    const x = (line[i].lng - lng) * mPerLng;
    const { share, distance } = projectOnSegment(x, (line[i].lat - lat) * M_PER_DEG_LAT, chordX, chordY);
    if (distance > farthest.distance) farthest = { index: i, distance };
    if (share > foremost.share) foremost = { index: i, share };
    else if ((foremost.share - share) * chordM > reversalM) reversal = foremost.index;
  }
  return farthest.index ?? reversal;
}
