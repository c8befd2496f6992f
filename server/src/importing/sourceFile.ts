import { open, stat } from 'node:fs/promises';
import type { Position } from '@sentier/core/geo/sphere';
import { cumulativeM, nearestAlong } from '@sentier/core/geo/trace';
import { openGeoJson } from './geojson';
import { readGpx, type GpxLine } from './gpx';
import { InvalidRouteError, type FieldNames, type SourceFile, type SourceRoute } from './sourceRoute';
import { parseActivity } from './vocabulary';

const HEAD_BYTES = 4096;
/** A planner stamps a few points with a time. A receiver stamps them all. */
const RECORDED_SHARE = 0.9;
const PLAN_ASIDE_M = 100;
/** Each check reads the whole track. */
const MAX_PLAN_CHECKS = 200;
/** What apps call a track that nobody named. */
const UNNAMED =
  /^(graphhopper track|(current |new )?(track|route|file)|active log|untitled|unnamed|sans (titre|nom)|trace)$/i;

function routeOf({ name, description, type, credit, segments }: GpxLine): SourceRoute {
  const points = segments.flat();
  if ((name + description).includes('\uFFFD')) {
    throw new InvalidRouteError(
      'Its text is not in the encoding that the file declares; save the file as UTF-8',
      name,
    );
  }
  return {
    id: '',
    title: UNNAMED.test(name) ? '' : name,
    description: [description],
    advice: '',
    // Apps also write codes and notes here, which name no activity.
    activity: parseActivity(type) ? type : '',
    difficulty: '',
    ascent: '',
    descent: '',
    credit,
    producer: '',
    parts: segments,
    recorded: points.filter(({ timeMs }) => timeMs !== undefined).length >= RECORDED_SHARE * points.length,
  };
}

/**
 * Planners write a route twice: as a track, and as the few points that it was planned through. Those have the track's
 * name, or lie along the file's only track.
 */
function withoutPlans(lines: GpxLine[]): GpxLine[] {
  const tracks = lines.filter(({ kind }) => kind === 'trk');
  const trackNames = new Set(tracks.map(({ name }) => name));
  const only = tracks.length === 1 ? tracks[0].segments.flat() : [];
  const along = cumulativeM(only);
  let checks = MAX_PLAN_CHECKS;
  const isAlongTrack = (point: Position): boolean =>
    checks-- > 0 && only.length > 1 && nearestAlong(only, along, point, 0, Infinity).awayM <= PLAN_ASIDE_M;
  return lines.filter(
    ({ kind, name, segments }) =>
      kind === 'trk' || !(trackNames.has(name) || segments.flat().every(isAlongTrack)),
  );
}

async function openGpx(file: string): Promise<SourceFile> {
  const all = await readGpx(file);
  const lines = withoutPlans(all);
  return {
    count: lines.length,
    isNamedByFile: true,
    entries: lines.map((line, index) => ({ label: `track ${index + 1}`, read: () => routeOf(line) })),
  };
}

async function headOf(file: string): Promise<string> {
  const stats = await stat(file).catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new Error(code === 'ENOENT' ? 'No such file' : message);
  });
  if (!stats.isFile()) throw new Error('Not a file; name the GPX or GeoJSON files themselves');
  const handle = await open(file);
  const { buffer, bytesRead } = await handle.read(Buffer.alloc(HEAD_BYTES)).finally(() => handle.close());
  return buffer.toString('utf8', 0, bytesRead);
}

/** Opens GPX or GeoJSON, whatever the file is called. Throws an Error that names the cause. */
export async function openSourceFile(file: string, chosen: FieldNames = {}): Promise<SourceFile> {
  const head = await headOf(file);
  const opening = /^[\s\0\uFFFD]*(.?)/.exec(head)?.[1];
  if (!opening) throw new Error('The file is empty');
  if (!'<{['.includes(opening))
    throw new Error('Neither GPX nor GeoJSON. If it is an archive, unpack it first');
  if (opening !== '<' && head.includes('\0'))
    throw new Error('The text is not UTF-8; save the file as UTF-8');
  const source = await (opening === '<' ? openGpx(file) : openGeoJson(file, chosen));
  if (source.count === 0) throw new Error('The file holds no track or line');
  return source;
}
