import { stopwatchMs } from '@sentier/core/activity/clock';
import { leftOutOf, totalsOf } from '@sentier/core/activity/odometer';
import { encodeOutline } from '@sentier/core/route/outline';
import type { PhoneActivity } from './activities';
import { lineOf } from './breadcrumbs';
import { readBreadcrumbs } from './journal';
import type { LiveWalk } from './LiveWalk';

/** `endMs` is by the receiver's clock, which may have been changed on the way. */
export async function finishedActivityOf(walk: LiveWalk, endMs: number): Promise<PhoneActivity> {
  const { plan, state, breadcrumbs } = walk;
  const line = plan.simulated ? lineOf(breadcrumbs) : await readBreadcrumbs(plan.id);
  return {
    id: plan.id,
    userId: plan.userId,
    routeId: plan.route?.id ?? null,
    title: plan.route?.title ?? null,
    activity: plan.activity,
    startedAt: new Date(plan.startedAtMs).toISOString(),
    endedAt: new Date(Math.max(plan.startedAtMs, stopwatchMs(state.clock, endMs))).toISOString(),
    elapsedSec: walk.elapsedSec(endMs),
    ...totalsOf(state.odometer),
    leftOut: leftOutOf(state.odometer),
    outline: line.length > 1 ? encodeOutline(line) : '',
  };
}
