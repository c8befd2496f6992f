import { elapsedSec, viewOf } from '@sentier/core/guidance/view';
import { encodeOutline } from '@sentier/core/route/outline';
import type { PhoneActivity } from './activities';
import { lineOf } from './breadcrumbs';
import { readBreadcrumbs } from './journal';
import type { LiveWalk } from './LiveWalk';

export async function finishedActivityOf({
  plan,
  course,
  state,
  breadcrumbs,
}: LiveWalk): Promise<PhoneActivity> {
  const line = plan.simulated ? lineOf(breadcrumbs) : await readBreadcrumbs(plan.id);
  return {
    id: plan.id,
    userId: plan.userId,
    routeId: plan.route?.id ?? null,
    title: plan.route?.title ?? null,
    activity: plan.activity,
    startedAt: new Date(plan.startedAtMs).toISOString(),
    endedAt: new Date(Math.max(plan.startedAtMs, state.nowMs)).toISOString(),
    elapsedSec: elapsedSec(state, state.nowMs),
    ...viewOf(course, state).totals,
    outline: line.length > 1 ? encodeOutline(line) : '',
  };
}
