import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import type { GpxLine, GpxPoint } from './gpx';
import { MAX_GAP_M, TOUCHING_M } from './routeGraph';
import { UnionFind } from './unionFind';

/** Among more tracks of one name than this, only neighbours in the file are compared. */
const MAX_COMPARED_TRACKS = 500;

/** A receiver that is stopped and started again this soon, and this near, goes on with the same walk. */
const RESTART = { withinMs: 15 * 60_000, withinM: MAX_GAP_M };

type Ends = [start: GpxPoint, end: GpxPoint];

const touch = (a: Position, b: Position): boolean => metresBetween(a, b) <= TOUCHING_M;

function isRestart(stop: GpxPoint, start: GpxPoint): boolean {
  const pauseMs = (start.timeMs ?? NaN) - (stop.timeMs ?? NaN);
  return pauseMs >= 0 && pauseMs <= RESTART.withinMs && metresBetween(stop, start) <= RESTART.withinM;
}

function endsOf({ segments }: GpxLine): Ends {
  const last = segments[segments.length - 1];
  return [segments[0][0], last[last.length - 1]];
}

/** Joins each piece to the one before it where it starts at that one's end, until they are back at their start. */
function linkInOrder(ends: Ends[], walks: UnionFind): void {
  for (let first = 0, i = 1; i < ends.length; i++) {
    const [before, piece] = [ends[i - 1], ends[i]];
    const goesOn = touch(before[1], piece[0]) && !touch(ends[first][0], before[1]);
    if (goesOn || isRestart(before[1], piece[0])) walks.union(i - 1, i);
    else first = i;
  }
}

/**
 * Joins pieces in any order where just two ends meet. Two walks from one car park meet start to start, so such a
 * meeting counts only where one of them also goes on to a third piece.
 */
function linkOutOfOrder(ends: Ends[], walks: UnionFind): void {
  const tips = ends.flat();
  const met = tips.map((tip, i) => [...tips.keys()].filter((j) => j !== i && touch(tip, tips[j])));
  const partnerOf = (i: number): number | null =>
    met[i].length === 1 && met[met[i][0]].length === 1 ? met[i][0] : null;
  const goesOn = (i: number, j: number): boolean => (partnerOf(i ^ 1) ?? j) >> 1 !== j >> 1;
  for (const i of tips.keys()) {
    const j = partnerOf(i);
    if (j !== null && (i % 2 !== j % 2 || goesOn(i, j))) walks.union(i >> 1, j >> 1);
  }
}

function groupBy<T>(items: T[], keyOf: (item: T, index: number) => unknown): T[][] {
  const groups = new Map<unknown, T[]>();
  items.forEach(
    (item, index) => groups.get(keyOf(item, index))?.push(item) ?? groups.set(keyOf(item, index), [item]),
  );
  return [...groups.values()];
}

/** Makes one line of the tracks that touch end to end and have the same name, or none: one walk, kept in pieces. */
export function withPiecesJoined(lines: GpxLine[]): GpxLine[] {
  return groupBy(lines, ({ name, type }) => JSON.stringify([name, type])).flatMap((namesakes) => {
    const ends = namesakes.map(endsOf);
    const walks = new UnionFind();
    linkInOrder(ends, walks);
    if (ends.length <= MAX_COMPARED_TRACKS) linkOutOfOrder(ends, walks);
    return groupBy(namesakes, (_, i) => walks.find(i)).map((pieces) => ({
      ...pieces[0],
      description: [...new Set(pieces.map(({ description }) => description))].join('\n\n'),
      segments: pieces.flatMap(({ segments }) => segments),
    }));
  });
}
