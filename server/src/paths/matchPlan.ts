// Matching a trace to the path graph takes three steps, so that the first and last can run in a worker: `planMatch`
// samples the trace and writes the queries, Valhalla answers them, and `readMatch` places its answers along the trace.
import polyline from '@mapbox/polyline';
import { simplifiedIndexes } from '@sentier/core/geo/simplify';
import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import { pointAt, type Extent } from '@sentier/core/geo/trace';
import type { Corner } from '@sentier/core/route/turns/corners';
import { isCovered } from '@sentier/core/route/turns/turnLists';
import type { GroundIndex } from './groundIndex';
import { MATCH_ATTRIBUTES, SHAPE_DECIMALS } from './matchSteps';
import { extentAround, type SampledTrace } from './sampledTrace';
import { mergeSpans, spanLengthM, type Span } from './spans';

export interface MatchQuery {
  samplesM: number[];
  json: string;
}

/** A share of a trace. It answers for `fromM` to `toM`, and its samples reach past both, to settle its ends. */
export interface MatchPiece extends Span {
  /** The sparse query is quicker. Where it leaves a sample with no path, the full one finds where the path ends. */
  queries: Record<'sparse' | 'full', MatchQuery>;
  /** The stretch between two reversals that holds it. A matcher handles badly a trace that turns back on itself. */
  leg: Span;
  isNearHazard: boolean;
  extent: Extent;
}

export interface MatchPlan {
  pieces: MatchPiece[];
  /** Where the budget ran out, else the trace's length. */
  untilM: number;
}

export const SAMPLE_STEP_M = 30; // Closer samples of a noisy trace split the match.
const STRAIGHT_WITHIN_M = 6; // A sample this near its neighbours' chord tells the matcher nothing,
const MAX_SAMPLES_APART = 4; // but across a longer gap, it could take a parallel street.
const CLOSE_SAMPLES_PER_STEP = 3; // Near a hazard, so as to tell a short ladder from the way round it.
const NEAR_HAZARD_M = 35; // A little over the distance at which Valhalla looks for paths.
const PIECE = { steps: 400, overlap: 8 }; // So that no one query takes long.
/** The budget grows with the ground that a trace spans, to over 4,000 km of a real trail. A scribble gets the least. */
const MAX_PIECES = { least: 40, perKmAcross: 2, most: 400 };
const PATH_REACH_M = 1000; // A straight road's nodes can be this far from a piece that follows it.

/** A route is matched to the paths that it takes, whether or not Sentier would have chosen them. */
const ANY_PATH = {
  costing: 'pedestrian',
  costing_options: {
    pedestrian: {
      max_hiking_difficulty: 6,
      ignore_access: true,
      ignore_oneways: true,
      ignore_restrictions: true,
    },
  },
  shape_match: 'map_snap',
  filters: { action: 'include', attributes: MATCH_ATTRIBUTES },
};

function nearHazards(sampled: SampledTrace, index: GroundIndex): Span[] {
  const spans = index
    .featuresIn(sampled.extents(NEAR_HAZARD_M))
    .filter(({ kind }) => kind === 'hazardous_way' || kind === 'ladder')
    .flatMap(({ lines }) => sampled.stretchesOf(sampled.distancesTo(lines, NEAR_HAZARD_M).keys()));
  return mergeSpans(spans, 0);
}

interface Sample extends Position {
  atM: number;
  isNearHazard: boolean;
}

/** The samples of steps `first` to `last` of a leg, where `atM` gives the place of a step. */
function samplesOf(
  { trace, along }: SampledTrace,
  atM: (step: number) => number,
  [first, last]: number[],
  hazards: Span[],
): Sample[] {
  const samples: Sample[] = [];
  for (let step = first; step <= last; step++) {
    const isNearHazard = isCovered(hazards, atM(step + 0.5), SAMPLE_STEP_M);
    const count = isNearHazard && step < last ? CLOSE_SAMPLES_PER_STEP : 1;
    for (let i = 0; i < count; i++) {
      const { lat, lng } = pointAt(trace, along, atM(step + i / count));
      samples.push({ lat, lng, atM: atM(step + i / count), isNearHazard });
    }
  }
  return samples;
}

/** Leaves out most samples of a straight, where most of the matcher's time would go. */
function thinned(samples: Sample[], { fromM, toM }: Span): Sample[] {
  const bends = new Set(simplifiedIndexes(samples, STRAIGHT_WITHIN_M));
  let kept = 0;
  return samples.filter(({ atM, isNearHazard }, i) => {
    const isKept =
      isNearHazard || bends.has(i) || i - kept >= MAX_SAMPLES_APART || atM === fromM || atM === toM;
    if (isKept) kept = i;
    return isKept;
  });
}

function queryOf(samples: Sample[]): MatchQuery {
  const shape = polyline.encode(
    samples.map(({ lat, lng }) => [lat, lng]),
    SHAPE_DECIMALS,
  );
  return {
    samplesM: samples.map(({ atM }) => atM),
    json: JSON.stringify({ encoded_polyline: shape, ...ANY_PATH }),
  };
}

/** Cuts a trace into queries for Valhalla. Parts that lie outside the region get none. */
export function planMatch(sampled: SampledTrace, corners: Corner[], index: GroundIndex): MatchPlan {
  const { trace, lengthM } = sampled;
  const pieces: MatchPiece[] = [];
  const whole = extentAround(trace, PATH_REACH_M);
  if (!index.hasDataIn(whole)) return { pieces, untilM: lengthM };
  const acrossKm = metresBetween({ lng: whole[0], lat: whole[1] }, { lng: whole[2], lat: whole[3] }) / 1000;
  const maxPieces = Math.min(MAX_PIECES.most, MAX_PIECES.least + MAX_PIECES.perKmAcross * acrossKm);
  const hazards = nearHazards(sampled, index);
  const endsM = [0, ...corners.flatMap(({ atM, isReversal }) => (isReversal ? atM : [])), lengthM];
  for (let i = 1; i < endsM.length; i++) {
    const leg = { fromM: endsM[i - 1], toM: endsM[i] };
    const steps = Math.ceil(spanLengthM(leg) / SAMPLE_STEP_M);
    const atM = (step: number): number => leg.fromM + (spanLengthM(leg) * step) / steps;
    for (let first = 0; first < steps; first += PIECE.steps) {
      const last = Math.min(steps, first + PIECE.steps);
      const own = { fromM: atM(first), toM: atM(last) };
      if (pieces.length >= maxPieces) return { pieces, untilM: own.fromM };
      const withOverlap = [Math.max(0, first - PIECE.overlap), Math.min(steps, last + PIECE.overlap)];
      const samples = samplesOf(sampled, atM, withOverlap, hazards);
      const extent = extentAround(samples, PATH_REACH_M);
      if (!index.hasDataIn(extent)) continue;
      const queries = { sparse: queryOf(thinned(samples, own)), full: queryOf(samples) };
      pieces.push({ queries, leg, extent, isNearHazard: samples.some((one) => one.isNearHazard), ...own });
    }
  }
  return { pieces, untilM: lengthM };
}
