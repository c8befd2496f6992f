import type { RouteProblem } from '@sentier/core/api/catalog';
import { traceLengthM, withoutRepeats, type Trace } from '@sentier/core/geo/trace';
import { climbOf } from '@sentier/core/route/climb';
import { difficultyFor, durationMinFor } from '@sentier/core/route/figures';
import {
  hasConstantHeight,
  withOwnHeights,
  withoutHeights,
  withTerrainHeights,
} from '@sentier/core/route/heights';
import {
  MAX_ROUTE_LENGTH_M,
  MAX_ROUTE_POINTS,
  MIN_ROUTE_LENGTH_M,
  type ActivityKind,
  type Difficulty,
} from '@sentier/core/route/model';
import { shapeOf } from '@sentier/core/route/shape';
import type { PracticalInfo } from '@sentier/core/route/sourceInfo';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { isInFrance } from './france';
import type { RouteContent } from './write';

/** A route as its author or its file gives it. */
export interface RawRoute {
  line: Trace;
  /** The line comes from a GPS receiver, whose heights are worse than the terrain's. */
  recorded: boolean;
  title: string;
  description: string;
  activity: ActivityKind;
  difficulty: Difficulty | null;
  /** Left out, the trace decides the shape. */
  isLoop?: boolean;
  photoIds?: string[];
  credit?: string | null;
  practicalInfo?: PracticalInfo;
  statedAscentM?: number;
  statedDescentM?: number;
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

async function withBestHeights(
  line: Trace,
  raw: RawRoute,
  region: Services['region'],
): Promise<Trace | null> {
  const complete = raw.recorded ? null : withOwnHeights(line, 0);
  if (complete && !hasConstantHeight(complete)) return complete;
  const draped = await withTerrainHeights(line, (points) => region.heightsAt(points));
  if (draped) return draped;
  const own = withOwnHeights(line);
  if (!own || !hasConstantHeight(own)) return own;
  // 0 from end to end is what tools write when they have no heights.
  return (own[0].ele ?? 0) > 0 && !raw.statedAscentM ? own : null;
}

/**
 * Works out a route's heights, figures and turns. Imports and submissions both come through here.
 * Throws a `Refusal` whose code is a `RouteProblem`. It can take a while: call it outside any transaction.
 */
export async function prepareRoute(
  { region, paths }: Pick<Services, 'region' | 'paths'>,
  raw: RawRoute,
): Promise<RouteContent> {
  const line = withoutRepeats(raw.line);
  const distanceM = Math.round(traceLengthM(line));
  checkLine(line, distanceM);

  const withHeights = await withBestHeights(line, raw, region);
  const shape = shapeOf(line, raw.isLoop);
  const climb = withHeights
    ? climbOf(withHeights)
    : {
        gainM: raw.statedAscentM,
        lossM: raw.statedDescentM ?? (shape === 'one_way' ? 0 : raw.statedAscentM),
      };
  if (climb.gainM === undefined) {
    const filler =
      line[0].ele !== undefined && hasConstantHeight(line) ? ` (every height is ${line[0].ele} m)` : '';
    throw refusal(
      'no_elevation',
      `The route has no usable elevation${filler} and no stated ascent, and the region's terrain does not cover it`,
    );
  }
  const gainM = Math.round(climb.gainM);
  return {
    title: raw.title,
    description: raw.description,
    activity: raw.activity,
    difficulty: raw.difficulty ?? difficultyFor(distanceM, gainM),
    difficultyStated: raw.difficulty !== null,
    shape,
    practicalInfo: raw.practicalInfo,
    distanceM,
    durationMin: durationMinFor(raw.activity, distanceM, gainM),
    gainM,
    lossM: Math.round(climb.lossM ?? 0),
    credit: raw.credit ?? null,
    photoIds: raw.photoIds ?? [],
    geometry: withHeights ?? withoutHeights(line),
    ...(await paths.turnsAlong(line)),
  };
}
