import type { Course } from '@sentier/core/guidance/course';
import { viewOf, type GuidanceView } from '@sentier/core/guidance/view';
import { create } from 'zustand';
import type { FeedKind } from '../location/feed';
import type { PhoneActivity } from './activities';
import type { LiveWalk } from './LiveWalk';
import { nextMapState, type MapState } from './mapState';
import type { WalkPlan } from './plan';

/** After longer, the walker may have come back only to finish, so they read what a resume would count first. */
const BRIEF_INTERRUPTION_MS = 15 * 60_000;

/** What the screens know of the walk in progress. */
export interface WalkSnapshot {
  plan: WalkPlan;
  course: Course | null;
  view: GuidanceView;
  map: MapState | null;
  elapsedSec: number;
  /** Null for a walk that was interrupted, until the walker resumes it. */
  feed: FeedKind | null;
  isSaved: boolean;
  /** How much of the route was skipped, for a few minutes after it happened. */
  skippedM: number | null;
  /** For an interrupted walk: when it was last heard of, and whether a resume would count the way since. */
  interruption: { sinceMs: number; isCounted: boolean; isBrief: boolean } | null;
}

/** `isKnown` is false until storage has said whether a walk was left open. */
export const useWalk = create<{ isKnown: boolean; walk: WalkSnapshot | null }>(() => ({
  isKnown: false,
  walk: null,
}));

/** The result of the last simulated walk, which is shown but never saved. */
export const useSimulatedActivity = create<PhoneActivity | null>(() => null);

export function snapshotOf(
  walk: LiveWalk,
  feed: FeedKind | null,
  before?: WalkSnapshot | null,
): WalkSnapshot {
  const { plan, course, state, breadcrumbs, isSaved, lastEntryMs } = walk;
  const view = viewOf(course, state);
  const shown = before?.plan === plan ? before.map : null;
  return {
    plan,
    course,
    view,
    map: nextMapState(shown, { activity: plan.activity, course, view, breadcrumbs }),
    elapsedSec: walk.elapsedSec(feed ? walk.nowMs() : lastEntryMs),
    feed,
    isSaved,
    skippedM: walk.recentlySkippedM(),
    interruption: feed
      ? null
      : {
          sinceMs: lastEntryMs,
          isCounted: !view.paused && !walk.isStale(),
          isBrief: walk.nowMs() - lastEntryMs < BRIEF_INTERRUPTION_MS,
        },
  };
}
