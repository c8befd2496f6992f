import { createHash } from 'node:crypto';
import path from 'node:path';
import { difficultyFor } from '@sentier/core/route/figures';
import type { ActivityKind } from '@sentier/core/route/model';
import type { ImportWarning } from '@sentier/core/route/sourceInfo';
import { prepareRoute, type RouteFields } from '../catalog/prepare';
import { packTrace } from '../catalog/traceBytes';
import type { RouteContent } from '../catalog/write';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { RouteIdentity } from './identity';
import { quoted } from './messages';
import { plainLine } from './plainText';
import { rawRouteOf } from './rawRoute';
import { InvalidRouteError, type SourceRoute } from './sourceRoute';
import type { ImportedRoute } from './store';
import { foldText } from './vocabulary';

const MAX_KEY_CHARS = 200;

const keyOf = (text: string): string => foldText(plainLine(text.slice(0, MAX_KEY_CHARS)));

/** Two routes with the same key claim to be the same route of the same source. */
export const sourceKeyOf = ({ producer, id }: SourceRoute): string =>
  JSON.stringify([keyOf(producer), id.slice(0, MAX_KEY_CHARS)]);

/**
 * Stored hashes are compared with this one, so its fields and their order stay, and a new one counts only where it is
 * set. It leaves out what the region's ground gives, which is kept up to date with no import.
 */
function hashOf(content: RouteContent): string {
  const { title, description, activity, difficultyStated, shape, distanceM, durationMin, gainM, lossM } =
    content;
  const { credit, photoIds, line, practicalInfo = {}, warnings = [] } = content;
  const difficulty = difficultyStated ? content.difficulty : difficultyFor(distanceM, gainM);
  const isLoop = shape !== 'one_way';
  const fields = {
    title,
    description,
    activity,
    difficulty,
    difficultyStated,
    isLoop,
    distanceM,
    durationMin,
    gainM,
    lossM,
    credit,
    photoIds,
  };
  const later = [...Object.entries(practicalInfo), ...warnings.map(({ code }) => code)];
  return createHash('sha256')
    .update(`${JSON.stringify(fields).slice(0, -1)},${line.turns.slice(1)}`)
    .update(line.geometry)
    .update(later.length > 0 ? JSON.stringify(later) : '')
    .digest('base64');
}

/** A route between its file and the catalog. Its line is packed, so that a queue of them is little work for the collector. */
export interface QueuedRoute {
  raw: RouteFields & { line: Float64Array };
  identity: Omit<RouteIdentity, 'distanceM' | 'contentHash'>;
  warnings: ImportWarning[];
  statedAscent: string;
  sizeBytes: number;
}

/** Throws an `InvalidRouteError`. */
export function queuedRouteOf(
  source: SourceRoute,
  file: string,
  fallbackActivity?: ActivityKind,
): QueuedRoute {
  const { warnings, line, ...fields } = rawRouteOf(source, fallbackActivity);
  const raw = { ...fields, line: packTrace(line) };
  const identity = {
    sourceId: source.id.slice(0, MAX_KEY_CHARS).replaceAll('\0', '') || null,
    producer: keyOf(source.producer),
    fileName: path.basename(file),
    title: keyOf(source.title),
    startLat: line[0]?.lat,
    startLng: line[0]?.lng,
  };
  const sizeBytes = raw.line.byteLength + raw.description.length;
  return { raw, identity, warnings, statedAscent: source.ascent && quoted(source.ascent), sizeBytes };
}

/** Works out all that is stored of a route. Throws an `InvalidRouteError` where the route is at fault. */
export async function prepareImport(
  services: Services,
  { raw, identity, warnings, statedAscent }: QueuedRoute,
): Promise<ImportedRoute> {
  const prepared = await prepareRoute(services, raw).catch((error) => {
    if (!(error instanceof Refusal) || error.status >= 500) throw error;
    if (error.code !== 'no_elevation' || !statedAscent) throw new InvalidRouteError(error.message);
    const mismatch = warnings.find(({ code }) => code === 'length_mismatch');
    const cause = mismatch?.message ?? `Its ascent, ${statedAscent}, is not a clear number of metres`;
    throw new InvalidRouteError(`It has no elevation, and the region's terrain does not cover it. ${cause}`);
  });
  const content = { ...prepared, warnings };
  const contentHash = hashOf(content);
  return {
    identity: { ...identity, distanceM: content.distanceM, contentHash },
    content: { ...content, contentHash },
  };
}
