import { gzipSync } from 'node:zlib';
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
const routeNamed = putActivity.body.pick({ routeId: true }).loose();

export interface MeasuredUpload {
  figures: MeasuredActivity & Totals & { leftOut: LeftOut[] };
  gzippedJson: Uint8Array;
}

export interface StoredRoute {
  geometry: Uint8Array;
  turns: string;
}

/** Runs the track through the app's own guidance. */
function measure(track: Track, course: Course | null): MeasuredUpload {
  const { activity, entries } = track;
  const span = timeSpanOf(entries, Date.now());
  if (!span) throw invalid('track.entries', 'A track needs at least one fix');
  if (span.endedAt > LAST_TIME_MS) throw invalid('track.entries', 'timeMs counts milliseconds since 1970');
  const { odometer } = entries.reduce(
    (state, entry) => guide(course, state, entry).state,
    startGuidance(activity, entries[0].timeMs),
  );
  const figures = { activity, ...span, ...totalsOf(odometer), leftOut: leftOutOf(odometer) };
  return { figures, gzippedJson: gzipSync(JSON.stringify(track)) };
}

/** Measures an upload that names no route. Of any other, it gives the route's ID, for `measureOnRoute`. */
export function measureUpload(body: RawBody): MeasuredUpload | { routeId: string } {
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
}): MeasuredUpload {
  const course =
    route && prepareCourse({ geometry: traceFromBytes(route.geometry), ...JSON.parse(route.turns) });
  return measure(parseBody(body, putActivity.body).track, course);
}
