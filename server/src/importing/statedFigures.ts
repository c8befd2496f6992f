// Holds what a source says of a route's length, shape and climb against the line that it draws.
import { metresBetween } from '@sentier/core/geo/sphere';
import { cumulativeM, nearestAlong, traceLengthM, type Trace } from '@sentier/core/geo/trace';
import { endsAtStart } from '@sentier/core/route/figures';
import type { ImportWarning } from '@sentier/core/route/sourceInfo';
import { formatLength } from './messages';
import { parseLengthM, parseMetres } from './quantities';
import type { SourceRoute } from './sourceRoute';
import { parseShape } from './vocabulary';

interface CheckedLine {
  line: Trace;
  lengthM: number;
  statedAscentM?: number;
  statedDescentM?: number;
  warnings: ImportWarning[];
}

/** Sources round their lengths, and traces cut corners. Below this share, one of the two is of another route. */
export const FAR_SHORTER_SHARE = 0.75;
/** A line that ends this close to its way out has already turned back. */
const ON_WAY_OUT_M = 15;
/** It has done so if it is this much farther along than where it passed before: more than any hairpin. */
const TURNED_BACK_M = 600;
/** A joined line may be this much longer than its parts by the gaps between them alone. */
const MAX_UNREMARKED_REPEAT_M = 300;
/** A round trip's stated ascent and descent agree this well. */
const ROUND_TRIP_SHARE = 0.9;

const shareOf = (a: number, b: number): number => Math.min(a, b) / Math.max(a, b);

/** The way from the end of a line back to its start, over the same ground. */
function wayBack(line: Trace): Trace {
  const along = cumulativeM(line);
  const beforeM = along[line.length - 1] - TURNED_BACK_M;
  const { atM, awayM } = nearestAlong(line, along, line[line.length - 1], 0, beforeM);
  return line.filter((_, i) => (awayM <= ON_WAY_OUT_M ? along[i] < atM : i < line.length - 1)).reverse();
}

/** Completes an out-and-back that is drawn one way, and drops a stated climb that cannot be this line's. */
export function checkStatedFigures(source: SourceRoute, drawn: Trace): CheckedLine {
  const warnings: ImportWarning[] = [];
  const drawnM = traceLengthM(drawn);
  const statedM = parseLengthM(source.length, drawnM);
  const agrees = (lengthM: number): boolean =>
    statedM !== null && shareOf(statedM, lengthM) >= FAR_SHORTER_SHARE;
  const openShape = drawn.length > 1 && !endsAtStart(drawn) ? parseShape(source.shape) : null;
  const line = openShape === 'out_and_back' ? [...drawn, ...wayBack(drawn)] : drawn;
  const lengthM = line === drawn ? drawnM : traceLengthM(line);
  // A negative ascent is a net drop or a code for "unknown", such as -9999.
  let ascentM = source.ascent.startsWith('-') ? null : parseMetres(source.ascent);
  let descentM = parseMetres(source.descent);

  if (openShape === 'loop') {
    const gap = formatLength(metresBetween(drawn[0], drawn[drawn.length - 1]));
    warnings.push({
      code: 'not_a_loop',
      message: `It is stated to be a loop, but ends ${gap} from its start`,
    });
  }
  if (openShape === 'out_and_back') {
    const message = `It is stated to be an out-and-back, but drawn one way: ${formatLength(lengthM - drawnM)} was added`;
    warnings.push({ code: 'return_added', message });
    const isOneWayClimb =
      agrees(drawnM) || shareOf(ascentM ?? 0, descentM ?? ascentM ?? 0) < ROUND_TRIP_SHARE;
    if (isOneWayClimb && ascentM !== null) ascentM = descentM = ascentM + (descentM ?? 0);
  }
  if (source.parts.length > 1 && !agrees(drawnM)) {
    const repeatedM = drawnM - source.parts.reduce((sum, part) => sum + traceLengthM(part), 0);
    const message = `Joining its parts added ${formatLength(repeatedM)}, in gaps or in stretches that are walked twice`;
    if (repeatedM > MAX_UNREMARKED_REPEAT_M) warnings.push({ code: 'return_added', message });
  }
  if (statedM !== null && !agrees(drawnM) && !agrees(lengthM)) {
    const dropped = ascentM === null ? '' : ', so its stated ascent is not used';
    const message = `Its stated length is ${formatLength(statedM)}, but its trace is ${formatLength(lengthM)}${dropped}`;
    warnings.push({ code: 'length_mismatch', message });
    ascentM = descentM = null;
  }
  return {
    line,
    lengthM,
    statedAscentM: ascentM ?? undefined,
    statedDescentM: descentM ?? undefined,
    warnings,
  };
}
