import { cumulativeM, pointAt, type Trace } from '../../geo/trace';
import type { Turn, TurnLists } from '../model';
import { cornersOf } from './corners';
import { maneuverAt, type Junction } from './junction';
import { turnManeuver, type PlacedManeuver } from './maneuver';

/** What a path network knows of a trace. */
export interface NetworkMatch {
  junctions: Junction[];
  /** The stretches that follow a known path, in order, as distances from the start. */
  covered: { fromM: number; toM: number }[];
}

const NO_SURVEY: NetworkMatch = { junctions: [], covered: [] };
/** A turn this close to either end of the route cannot be announced in time, or is the arrival itself. */
const END_M = 10;
const DEG_DECIMALS = 7;

export function isCovered(covered: NetworkMatch['covered'], atM: number, slackM = 0): boolean {
  let [low, high] = [0, covered.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (covered[middle].toM + slackM < atM) low = middle + 1;
    else high = middle;
  }
  return low < covered.length && covered[low].fromM - slackM <= atM;
}

/** The turns for both directions: at junctions where the survey covers the trace, else at its clear corners. */
export function turnListsOf(trace: Trace, { junctions, covered }: NetworkMatch = NO_SURVEY): TurnLists {
  const along = cumulativeM(trace);
  const lengthM = along[along.length - 1];
  const corners = cornersOf(trace, along).filter(
    ({ atM, isReversal }) => isReversal || !isCovered(covered, atM),
  );

  function listFor(sign: 1 | -1): Turn[] {
    const marks = corners.map(({ atM, angleDeg, isReversal }): PlacedManeuver => ({
      atM,
      maneuver: isReversal ? 'uturn' : turnManeuver(sign * angleDeg),
    }));
    for (const { atM, exitM, back, ahead, others } of junctions) {
      const maneuver = sign > 0 ? maneuverAt(back, ahead, others) : maneuverAt(ahead, back, others);
      if (maneuver) marks.push({ atM: sign > 0 ? atM : exitM, maneuver });
    }
    const arrival: PlacedManeuver = { atM: sign > 0 ? lengthM : 0, maneuver: 'arrive' };
    return marks
      .filter(({ atM }) => atM >= END_M && atM <= lengthM - END_M)
      .sort((a, b) => sign * (a.atM - b.atM))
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
