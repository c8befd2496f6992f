import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { TimeSpan } from '@sentier/core/activity/award';
import { isUsable, type Totals, type Track } from '@sentier/core/activity/track';
import type { Course } from '@sentier/core/guidance/course';
import { guide, startGuidance } from '@sentier/core/guidance/step';
import { viewOf } from '@sentier/core/guidance/view';
import { invalid } from '../http/refusal';

const ENTRIES_PER_SLICE = 1000;
/** The last moment that ISO 8601 writes with four digits. */
const LAST_TIME_MS = Date.UTC(9999, 11, 31);

function spanOf({ entries }: Track): TimeSpan {
  const fixes = entries.filter((entry) => entry.type === 'fix' && isUsable(entry));
  const times = (fixes.length > 0 ? fixes : entries).map(({ timeMs }) => Math.round(timeMs));
  if (times.length === 0) throw invalid('track.entries', 'A track needs at least one fix');
  const endedAt = times.reduce((a, b) => Math.max(a, b));
  if (endedAt > LAST_TIME_MS) throw invalid('track.entries', 'timeMs counts milliseconds since 1970');
  return { startedAt: times.reduce((a, b) => Math.min(a, b)), endedAt };
}

/** Runs a track through the app's own guidance, in slices, so that a long one holds up no other request. */
export async function measure(track: Track, course: Course | null): Promise<TimeSpan & Totals> {
  const span = spanOf(track);
  let state = startGuidance(track.activity, track.entries[0].timeMs);
  for (const [i, entry] of track.entries.entries()) {
    ({ state } = guide(course, state, entry));
    if (i % ENTRIES_PER_SLICE === ENTRIES_PER_SLICE - 1) await yieldToEventLoop();
  }
  return { ...span, ...viewOf(course, state).totals };
}
