import type { LeftOut } from '@sentier/core/activity/leftOut';
import { leftOutOf, totalsOf } from '@sentier/core/activity/odometer';
import { pointsFor } from '@sentier/core/activity/points';
import type { Fix, Totals } from '@sentier/core/activity/track';
import type { Course } from '@sentier/core/guidance/course';
import type { GuidanceEvent } from '@sentier/core/guidance/events';
import { WEAK_GPS_MS } from '@sentier/core/guidance/spec';
import { guide, startGuidance } from '@sentier/core/guidance/step';
import { progressOf } from '@sentier/core/guidance/view';
import type { ActivityKind } from '@sentier/core/route/model';

type ReplayLine =
  | { timeMs: number; alongM: number | null; offRoute: boolean; events: GuidanceEvent[] }
  | { summary: Totals & { points: number; leftOut?: LeftOut[] } };

/** A fix that is older than the one before by more than this is not late: one of the two is misdated. */
const MAX_LATE_MS = 600_000;

/** A line for each fix, in the order given, then the summary. */
export function* replayLines(course: Course, activity: ActivityKind, fixes: Fix[]): Generator<ReplayLine> {
  let state = startGuidance(activity, fixes[0].timeMs);
  for (const [i, fix] of fixes.entries()) {
    // The app's clock would have ticked during a gap. What it raised goes on the line of the fix that ends the gap.
    // A lone fix that is dated far ahead of the next is no gap.
    const weakMs = (state.position ?? fixes[0]).timeMs + WEAK_GPS_MS;
    const isGap = fix.timeMs > weakMs && (fixes[i + 1] ?? fix).timeMs > fix.timeMs - MAX_LATE_MS;
    const gap = isGap ? guide(course, state, { type: 'tick', timeMs: weakMs }) : { state, events: [] };
    const result = guide(course, gap.state, { type: 'fix', ...fix });
    state = result.state;
    const { alongM, offRoute } = progressOf(state);
    yield { timeMs: fix.timeMs, alongM, offRoute, events: [...gap.events, ...result.events] };
  }
  const totals = totalsOf(state.odometer);
  const leftOut = leftOutOf(state.odometer);
  const { points } = pointsFor(activity, { ...totals, leftOut });
  yield { summary: { ...totals, points, ...(leftOut.length > 0 && { leftOut }) } };
}
