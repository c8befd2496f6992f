import type { Course } from '@sentier/core/guidance/course';
import { elapsedSec, viewOf, type GuidanceView } from '@sentier/core/guidance/view';
import { create } from 'zustand';
import type { FeedKind } from '../location/feed';
import type { PhoneActivity } from './activities';
import type { Breadcrumbs } from './breadcrumbs';
import type { LiveWalk } from './LiveWalk';
import type { WalkPlan } from './plan';

/** What the screens know of the walk in progress. */
export interface WalkSnapshot {
  plan: WalkPlan;
  course: Course | null;
  view: GuidanceView;
  elapsedSec: number;
  breadcrumbs: Breadcrumbs;
  /** Null for a walk that was interrupted, until the walker takes it up again. */
  feed: FeedKind | null;
  isSaved: boolean;
}

/** `isKnown` is false until storage has said whether a walk was left open. */
export const useWalk = create<{ isKnown: boolean; walk: WalkSnapshot | null }>(() => ({
  isKnown: false,
  walk: null,
}));

/** The result of the last simulated walk, which is shown but never saved. */
export const useSimulatedActivity = create<PhoneActivity | null>(() => null);

export function snapshotOf(walk: LiveWalk, feed: FeedKind | null): WalkSnapshot {
  const { plan, course, state, breadcrumbs, isSaved } = walk;
  const elapsed = elapsedSec(state, feed ? walk.nowMs() : state.nowMs);
  return {
    plan,
    course,
    view: viewOf(course, state),
    elapsedSec: elapsed,
    breadcrumbs,
    feed,
    isSaved,
  };
}
