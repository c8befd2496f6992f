import { traceLengthM, type Trace } from '@sentier/core/geo/trace';
import type { ActivityKind, Difficulty } from '@sentier/core/route/model';
import type { Shape } from '@sentier/core/route/shape';
import type { PracticalInfo } from '@sentier/core/route/sourceInfo';
import { openRegionSurvey } from '../paths/regionSurvey';
import type { Services } from '../services';
import type { JobOptions } from '../workers/pool';
import { catalogJobs, isLongRoute } from './jobs';
import { packTrace, unpackTrace } from './traceBytes';
import type { RouteContent } from './write';

/** What a route's author or file says of it. */
export interface RouteFields {
  /** The line comes from a GPS receiver, whose heights are worse than the terrain's. */
  recorded: boolean;
  title: string;
  description: string;
  activity: ActivityKind;
  difficulty: Difficulty | null;
  /** The least that a blank difficulty becomes. */
  minDifficulty?: Difficulty;
  /** With neither of these two, the trace decides the shape. */
  shape?: Shape | null;
  isLoop?: boolean;
  photoIds?: string[];
  credit?: string | null;
  practicalInfo?: PracticalInfo;
  statedAscentM?: number;
  statedDescentM?: number;
}

export interface RawRoute extends RouteFields {
  line: Trace;
}

/**
 * Works out a route's heights, figures, turns and ground. Imports and submissions both come through here.
 * Throws a `Refusal` whose code is a `RouteProblem`. It can take a while: call it outside any transaction.
 */
export async function prepareRoute(
  services: Pick<Services, 'region' | 'paths' | 'workers'>,
  { line: given, ...fields }: RouteFields & { line: Trace | Float64Array },
  caller: Omit<JobOptions, 'isLong'> = {},
): Promise<RouteContent> {
  const run = catalogJobs(services);
  const line = given instanceof Float64Array ? given : packTrace(given);
  const options = { ...caller, isLong: isLongRoute(line.length / 3, () => traceLengthM(unpackTrace(line))) };
  const { indexFile, stamp, answer } = await openRegionSurvey(services);
  const plan = await run('planRoute', { line, recorded: fields.recorded, indexFile }, options);
  const [survey, terrainHeights] = await Promise.all([
    answer(plan.survey, caller.signal),
    plan.terrainSamples ? services.region.heightsAt(unpackTrace(plan.terrainSamples)) : undefined,
  ]);
  const content = await run('finishRoute', { fields, line: plan.line, terrainHeights, survey }, options);
  return { ...content, groundStamp: stamp ?? undefined };
}
