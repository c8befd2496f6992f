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

/** Measures an upload that names no route. Of any other, it gives the route's ID, for `measureOnRoute`. */
export async function measureUpload(body: RawBody): Promise<MeasuredUpload | { routeId: string }> {
  const upload = parseBody(body, routeNamed);
  if (upload.routeId !== null) return { routeId: upload.routeId };
  return measure(validate(putActivity.body, upload, 'body').track, null);
}

/** `route` is null where it is gone. */
export function measureOnRoute({
  body,
  route,
}: {
  body: RawBody;
  route: StoredRoute | null;
}): Promise<MeasuredUpload> {
  const course =
    route && prepareCourse({ geometry: traceFromBytes(route.geometry), ...JSON.parse(route.turns) });
  return measure(parseBody(body, putActivity.body).track, course);
}
