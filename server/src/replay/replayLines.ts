import { totalsOf } from '@sentier/core/activity/odometer';
import { pointsFor } from '@sentier/core/activity/points';
import type { Fix, Totals } from '@sentier/core/activity/track';
import { WEAK_GPS_MS } from '@sentier/core/guidance/spec';
import type { Course } from '@sentier/core/guidance/course';
import type { GuidanceEvent } from '@sentier/core/guidance/events';
import { guide, startGuidance } from '@sentier/core/guidance/step';
import { progressOf } from '@sentier/core/guidance/view';
import type { ActivityKind } from '@sentier/core/route/model';

type ReplayLine =
  | { timeMs: number; alongM: number | null; offRoute: boolean; events: GuidanceEvent[] }
  | { summary: Totals & { points: number } };

/** A line for each fix, in the order given, then the summary. */
export function* replayLines(course: Course, activity: ActivityKind, fixes: Fix[]): Generator<ReplayLine> {
  let state = startGuidance(activity, fixes[0].timeMs);
  for (const fix of fixes) {
    // The app's clock would have ticked during a gap. What it raised goes on the line of the fix that ends the gap.
    const weakMs = state.alerts.signalMs + WEAK_GPS_MS;
    const gap =
      fix.timeMs > weakMs ? guide(course, state, { type: 'tick', timeMs: weakMs }) : { state, events: [] };
    const result = guide(course, gap.state, { type: 'fix', ...fix });
    state = result.state;
    yield { timeMs: fix.timeMs, ...progressOf(state), events: [...gap.events, ...result.events] };
  }
  const totals = totalsOf(state.odometer);
  yield { summary: { ...totals, points: pointsFor(activity, totals).points } };
}
