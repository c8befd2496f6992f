import type { Position } from '@sentier/core/geo/sphere';
import { cumulativeM, nearestAlong } from '@sentier/core/geo/trace';
import { readGpx, type GpxLine } from './gpx';
import { withPiecesJoined } from './gpxPieces';
import { quoted } from './messages';
import { BLANK_ROUTE, InvalidRouteError, type SourceFile, type SourceRoute } from './sourceRoute';
import { parseActivity } from './vocabulary';

/** A planner stamps a few points with a time. A receiver stamps them all. */
const RECORDED_SHARE = 0.9;
const PLAN_ASIDE_M = 100;
/** Each check reads the whole track. */
const MAX_PLAN_CHECKS = 200;
/** What apps call a track that nobody named. */
const UNNAMED =
  /^(graphhopper track|(current |new )?(track|route|file)|active log|untitled|unnamed|sans (titre|nom)|trace)$/i;
/** Strava writes its activities as numbers. */
const STRAVA_TYPES = new Map(
  Object.entries({
    1: 'ride',
    2: 'alpine ski',
    3: 'backcountry ski',
    4: 'hike',
    5: 'ice skate',
    6: 'inline skate',
    7: 'nordic ski',
    8: 'roller ski',
    9: 'run',
    10: 'walk',
    12: 'snowboard',
    13: 'snowshoe',
    14: 'kitesurf',
    15: 'windsurf',
    16: 'swim',
    18: 'e-bike ride',
  }),
);

function routeOf({ name, description, type, credit, segments }: GpxLine): SourceRoute {
  const points = segments.flat();
  if ((name + description).includes('\uFFFD')) {
    throw new InvalidRouteError(
      'Its text is not in the encoding that the file declares; save the file as UTF-8',
      name,
    );
  }
  // Apps also write codes and notes here, which name no activity.
  const activity = STRAVA_TYPES.get(type) ?? (parseActivity(type) ? type : '');
  return {
    ...BLANK_ROUTE,
    title: name,
    description: [description],
    activity,
    credit,
    warnings:
      type && !activity
        ? [{ code: 'unknown_activity', message: `Its type, ${quoted(type)}, names no known activity` }]
        : [],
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

export async function openGpx(file: string): Promise<SourceFile> {
  const tracks = withoutPlans(await readGpx(file));
  const lines = withPiecesJoined(
    tracks.map((line) => (UNNAMED.test(line.name) ? { ...line, name: '' } : line)),
  );
  return {
    count: lines.length,
    isNamedByFile: true,
    entries: lines.map((line, index) => ({ label: `track ${index + 1}`, read: () => routeOf(line) })),
  };
}
