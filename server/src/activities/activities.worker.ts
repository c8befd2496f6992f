import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGzip } from 'node:zlib';
import type { MeasuredActivity } from '@sentier/core/activity/award';
import type { LeftOut } from '@sentier/core/activity/leftOut';
import { leftOutOf, totalsOf } from '@sentier/core/activity/odometer';
import { timeSpanOf } from '@sentier/core/activity/timeSpan';
import type { Totals, Track } from '@sentier/core/activity/track';
import { putActivity } from '@sentier/core/api/activities';
import { prepareCourse, type Course } from '@sentier/core/guidance/course';
import { guide, startGuidance } from '@sentier/core/guidance/step';
import { traceFromBytes } from '../catalog/traceBytes';
import { parseBody, validate, type RawBody } from '../http/rawBody';
import { invalid } from '../http/refusal';
import { collectGarbage } from '../workers/collectGarbage';

/** The last moment that ISO 8601 writes with four digits. */
const LAST_TIME_MS = Date.UTC(9999, 11, 31);
const ENTRIES_PER_PIECE = 500;
const routeNamed = putActivity.body.pick({ routeId: true }).loose();

export interface MeasuredUpload {
  figures: MeasuredActivity & Totals & { leftOut: LeftOut[] };
  gzippedJson: Uint8Array;
}

export interface StoredRoute {
  geometry: Uint8Array;
  turns: string;
}

/** In pieces: the largest track's JSON would take 90 MB on its way to the compressor. */
function* jsonOf({ entries, ...rest }: Track): Iterable<string> {
  yield `${JSON.stringify(rest).slice(0, -1)},"entries":[`;
  for (let i = 0; i < entries.length; i += ENTRIES_PER_PIECE)
    yield (i > 0 ? ',' : '') + JSON.stringify(entries.slice(i, i + ENTRIES_PER_PIECE)).slice(1, -1);
  yield ']}';
}

/** Runs the track through the app's own guidance. */
async function measure(track: Track, course: Course | null): Promise<MeasuredUpload> {
  const { activity, entries } = track;
  const span = timeSpanOf(entries, Date.now());
  if (!span) throw invalid('track.entries', 'A track needs at least one fix');
  if (span.endedAt > LAST_TIME_MS) throw invalid('track.entries', 'timeMs counts milliseconds since 1970');
  const { odometer } = entries.reduce(
    (state, entry) => guide(course, state, entry).state,
    startGuidance(activity, entries[0].timeMs),
  );
  const figures = { activity, ...span, ...totalsOf(odometer), leftOut: leftOutOf(odometer) };
  return { figures, gzippedJson: await buffer(Readable.from(jsonOf(track)).pipe(createGzip())) };
}

/** The track, or the ID of a route to fetch first. Of text, parsed value and checked copy, only two are held at once. */
function readUpload(body: RawBody, hasRoute: boolean): Track | string {
  const upload = parseBody(body, routeNamed);
  if (upload.routeId !== null && !hasRoute) return upload.routeId;
  if (body.isLarge) collectGarbage();
  return validate(putActivity.body, upload, 'body').track;
}

/** Of an upload that names a route, it gives that ID until it is called with the route, or with null where that is gone. */
export async function measureUpload({
  body,
  route,
}: {
  body: RawBody;
  route?: StoredRoute | null;
}): Promise<MeasuredUpload | { routeId: string }> {
  const track = readUpload(body, route !== undefined);
  if (typeof track === 'string') return { routeId: track };
  if (body.isLarge) collectGarbage();
  const course =
    route && prepareCourse({ geometry: traceFromBytes(route.geometry), ...JSON.parse(route.turns) });
  return measure(track, course ?? null);
}
