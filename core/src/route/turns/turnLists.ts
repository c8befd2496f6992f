// A turn is an instruction: a maneuver at a place. Where the trace is matched to the path network, turns stand at the
// junctions whose way on is not obvious. Elsewhere, Douglas-Peucker gives bends, and the clear ones are corners.
import { partitionPoint } from '../../binarySearch';
import { cumulativeM, pointAt, type Trace } from '../../geo/trace';
import type { Turn, TurnLists } from '../model';
import { cornersOf, type Corner } from './corners';
import { maneuverAt, type Junction } from './junction';
import { turnManeuver, type PlacedManeuver } from './maneuver';

/** What a path network knows of a trace. */
export interface NetworkMatch {
  junctions: Junction[];
  /** The stretches that follow a known path, in order, as distances from the start. */
  covered: { fromM: number; toM: number }[];
}

const UNMATCHED: NetworkMatch = { junctions: [], covered: [] };
/** A turn this close to either end of the route cannot be announced in time, or is the arrival itself. */
const END_M = 10;
/** The longest legal route has about this many. A scribble has four times more, which would be slow to store. */
const MAX_TURNS = 25_000;
const DEG_DECIMALS = 7;

export function isCovered(covered: NetworkMatch['covered'], atM: number, slackM = 0): boolean {
  const span = covered[partitionPoint(covered.length, (i) => covered[i].toM + slackM < atM)];
  return span !== undefined && span.fromM - slackM <= atM;
}

/** The turns for both directions: at junctions where the match covers the trace, else at its clear corners. */
export function turnListsOf(
  trace: Trace,
  { junctions, covered }: NetworkMatch = UNMATCHED,
  allCorners?: Corner[],
): TurnLists {
  const along = cumulativeM(trace);
  const lengthM = along[along.length - 1];
  const corners = (allCorners ?? cornersOf(trace, along)).filter(
    ({ atM, isReversal }) => isReversal || !isCovered(covered, atM),
  );

  function listFor(sign: 1 | -1): Turn[] {
    const placed = corners.map(({ atM, angleDeg, isReversal }): PlacedManeuver => ({
      atM,
      maneuver: isReversal ? 'uturn' : turnManeuver(sign * angleDeg),
    }));
    for (const { atM, exitM, back, ahead, others } of junctions) {
      const maneuver = sign > 0 ? maneuverAt(back, ahead, others) : maneuverAt(ahead, back, others);
      if (maneuver) placed.push({ atM: sign > 0 ? atM : exitM, maneuver });
    }
    const arrival: PlacedManeuver = { atM: sign > 0 ? lengthM : 0, maneuver: 'arrive' };
    return placed
      .filter(({ atM }) => atM >= END_M && atM <= lengthM - END_M)
      .sort((a, b) => sign * (a.atM - b.atM))
      .slice(0, MAX_TURNS)
      .concat(arrival)
      .map(({ atM, maneuver }) => {
        const { lat, lng } = pointAt(trace, along, atM);
        return {
          lat: Math.round(lat * 10 ** DEG_DECIMALS) / 10 ** DEG_DECIMALS,
          lng: Math.round(lng * 10 ** DEG_DECIMALS) / 10 ** DEG_DECIMALS,
          distanceFromStartM: Math.round(sign > 0 ? atM : lengthM - atM),
          maneuver,
        };
      });
  }

  return { instructions: listFor(1), reverseInstructions: listFor(-1) };
}
