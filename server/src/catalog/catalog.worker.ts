// The catalog's heavy work. A route is worked out in two jobs, as Valhalla and the terrain are asked in between.
import { gzipSync } from 'node:zlib';
import type { RouteProblem } from '@sentier/core/api/catalog';
import { traceLengthM, withoutRepeats, type Trace } from '@sentier/core/geo/trace';
import { climbOf } from '@sentier/core/route/climb';
import { derivedDifficulty, durationMinFor } from '@sentier/core/route/figures';
import { hazardsOf, type Ground } from '@sentier/core/route/ground';
import {
  hasConstantHeight,
  terrainSamples,
  withOwnHeights,
  withoutHeights,
  withSampledHeights,
} from '@sentier/core/route/heights';
import { MAX_ROUTE_LENGTH_M, MAX_ROUTE_POINTS, MIN_ROUTE_LENGTH_M } from '@sentier/core/route/model';
import { shapeOf } from '@sentier/core/route/shape';
import { Refusal } from '../http/refusal';
import { finishSurvey, planSurvey, type SurveyAnswers, type SurveyPlan } from '../paths/survey';
import { detailJson, type StoredDetail } from './detail';
import { isInFrance } from './france';
import type { RouteFields } from './prepare';
import { storedLineOf } from './storedLine';
import { packTrace, traceFromBytes, unpackTrace } from './traceBytes';
import type { RouteContent } from './write';

export interface RoutePlan {
  /** Without repeated points. */
  line: Float64Array;
  /** Where to read the terrain, or null if the line's own heights serve. */
  terrainSamples: Float64Array | null;
  survey: SurveyPlan;
}

function refusal(code: RouteProblem, message: string): Refusal {
  return new Refusal(422, code, message, 'geometry');
}

function checkLine(line: Trace, lengthM: number): void {
  if (line.length > MAX_ROUTE_POINTS) {
    throw refusal('route_too_long', `The route has ${line.length} points; the limit is ${MAX_ROUTE_POINTS}`);
  }
  if (line.length > 0 && !isInFrance(line[0])) {
    const hint = isInFrance({ lat: line[0].lng, lng: line[0].lat })
      ? ' (are latitude and longitude swapped?)'
      : '';
    throw refusal('outside_france', `The route starts outside France and its overseas departments${hint}`);
  }
  if (lengthM < MIN_ROUTE_LENGTH_M) {
    throw refusal(
      'route_too_short',
      `The route is ${lengthM} m long, under the ${MIN_ROUTE_LENGTH_M} m minimum`,
    );
  }
  if (lengthM > MAX_ROUTE_LENGTH_M) {
    const message = `The route is ${Math.round(lengthM / 1000)} km long; the limit is ${MAX_ROUTE_LENGTH_M / 1000} km`;
    throw refusal('route_too_long', message);
  }
}

export function planRoute(input: {
  line: Float64Array;
  recorded: boolean;
  indexFile: string | null;
}): RoutePlan {
  const line = withoutRepeats(unpackTrace(input.line));
  checkLine(line, Math.round(traceLengthM(line)));
  const own = input.recorded ? null : withOwnHeights(line, 0);
  const isOwnEnough = own !== null && !hasConstantHeight(own);
  return {
    line: packTrace(isOwnEnough ? own : line),
    terrainSamples: isOwnEnough ? null : packTrace(terrainSamples(line)),
    survey: planSurvey(line, input.indexFile),
  };
}

/** Where the terrain has none, a line's own heights serve even with gaps. */
function withFallbackHeights(line: Trace, { statedAscentM }: RouteFields): Trace | null {
  const own = withOwnHeights(line);
  if (!own || !hasConstantHeight(own)) return own;
  // 0 from end to end is what tools write when they have no heights.
  return (own[0].ele ?? 0) > 0 && !statedAscentM ? own : null;
}

export function finishRoute(input: {
  fields: RouteFields;
  line: Float64Array;
  /** The terrain's at the plan's samples: null where it does not cover them all, and undefined if it was not asked. */
  terrainHeights: number[] | null | undefined;
  survey: SurveyAnswers;
}): RouteContent {
  const { fields, terrainHeights } = input;
  const line = unpackTrace(input.line);
  const { lengthM, ground, turnLists, tunnelsAndBridges } = finishSurvey(line, input.survey);
  const withHeights = terrainHeights
    ? withSampledHeights(line, terrainHeights, tunnelsAndBridges)
    : terrainHeights === null
      ? withFallbackHeights(line, fields)
      : line;
  const shape = fields.shape ?? shapeOf(line, fields.isLoop);
  const climb = withHeights
    ? climbOf(withHeights)
    : {
        gainM: fields.statedAscentM,
        lossM: fields.statedDescentM ?? (shape === 'one_way' ? 0 : fields.statedAscentM),
      };
  if (climb.gainM === undefined) {
    const filler =
      line[0].ele !== undefined && hasConstantHeight(line) ? ` (every height is ${line[0].ele} m)` : '';
    throw refusal(
      'no_elevation',
      `The route has no usable elevation${filler} and no stated ascent, and the region's terrain does not cover it`,
    );
  }
  const figures = {
    distanceM: Math.round(lengthM),
    gainM: Math.round(climb.gainM),
    lossM: Math.round(climb.lossM ?? 0),
  };
  return {
    title: fields.title,
    description: fields.description,
    activity: fields.activity,
    difficulty:
      fields.difficulty ?? derivedDifficulty(figures, hazardsOf(ground.hazardSections), fields.minDifficulty),
    difficultyStated: fields.difficulty !== null,
    shape,
    practicalInfo: fields.practicalInfo,
    ...figures,
    durationMin: durationMinFor(fields.activity, figures.distanceM, figures.gainM),
    credit: fields.credit ?? null,
    photoIds: fields.photoIds ?? [],
    line: storedLineOf(withHeights ?? withoutHeights(line), turnLists),
    ground,
  };
}

export function planResurvey(input: { geometry: Uint8Array; indexFile: string | null }): SurveyPlan {
  return planSurvey(traceFromBytes(input.geometry), input.indexFile);
}

export function finishResurvey(input: { geometry: Uint8Array; survey: SurveyAnswers }): Ground {
  return finishSurvey(traceFromBytes(input.geometry), input.survey).ground;
}

export const gzipDetail = (stored: StoredDetail): Uint8Array => gzipSync(detailJson(stored), { level: 1 });
