interface PlanePoint {
  x: number;
  y: number;
}

/** Doubling back by less than this is shuffling on the spot. */
const MIN_RETREAT_M = 5;

/** The point between two others that a straight line would most misrepresent, or -1 if none matters. */
function worstBetween(
  points: readonly PlanePoint[],
  first: number,
  last: number,
  toleranceM: number,
): number {
  const { x: fromX, y: fromY } = points[first];
  const dx = points[last].x - fromX;
  const dy = points[last].y - fromY;
  const lengthM = Math.sqrt(dx * dx + dy * dy);
  const ux = lengthM > 0 ? dx / lengthM : 1;
  const uy = lengthM > 0 ? dy / lengthM : 0;
  const retreatM = Math.max(MIN_RETREAT_M, 2 * toleranceM);
  let widest = -1;
  let widestSquare = toleranceM * toleranceM;
  let furthest = -1;
  let furthestM = -Infinity;
  let turnBack = -1;
  for (let i = first + 1; i < last; i++) {
    const x = points[i].x - fromX;
    const y = points[i].y - fromY;
    const aheadM = x * ux + y * uy;
    const asideM = x * uy - y * ux;
    const beyondM = aheadM < 0 ? aheadM : aheadM > lengthM ? aheadM - lengthM : 0;
    const square = asideM * asideM + beyondM * beyondM;
    if (square > widestSquare) {
      widest = i;
      widestSquare = square;
    }
    if (aheadM > furthestM) {
      furthest = i;
      furthestM = aheadM;
    } else if (furthestM - aheadM > retreatM) {
      turnBack = furthest;
    }
  }
  return widest >= 0 ? widest : turnBack;
}

/**
 * The indexes of the points that give a line its shape, ends included. This is Douglas-Peucker, except that it also
 * keeps the points where the line doubles back along itself, which the libraries drop as lying on the line.
 */
export function cornerIndexes(points: readonly PlanePoint[], toleranceM: number): number[] {
  const kept = [0];
  const ends = points.length > 1 ? [points.length - 1] : [];
  while (ends.length > 0) {
    const last = ends[ends.length - 1];
    const worst = worstBetween(points, kept[kept.length - 1], last, toleranceM);
    if (worst >= 0) {
      ends.push(worst);
    } else {
      kept.push(last);
      ends.pop();
    }
  }
  return kept;
}
