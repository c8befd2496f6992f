// The one walk in progress. It lives outside React: the background task drives it with no screen mounted.
import { isPaused } from '@sentier/core/activity/pauses';
import type { Fix } from '@sentier/core/activity/track';
import type { GuidanceEvent } from '@sentier/core/guidance/events';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { i18n } from '../i18n';
import { closeFeed, openFeed, type FeedKind } from '../location/feed';
import { onUserChange } from '../session/store';
import { saveActivity, type PhoneActivity } from './activities';
import { finishedActivityOf } from './finishedActivity';
import { deleteOpenWalk, readOpenWalk } from './journal';
import { LiveWalk } from './LiveWalk';
import type { WalkPlan } from './plan';
import { snapshotOf, useSimulatedActivity, useWalk } from './store';
import { stopVoice, prepareVoice, sayEvents, sayStarted } from './voice';
import { walkTitle } from './wording';

const TICK_MS = 1000;

let walk: LiveWalk | null = null;
let running: { feed: FeedKind; stop: () => void } | null = null;
let restoring: Promise<void> | null = null;
const oneAtATime = pLimit(1);

/** Starts, stops and changes of feed wait for one another, so that none leaves the receiver running for no walk. */
function serialized<T>(change: () => Promise<T>): Promise<T> {
  return oneAtATime(() => restoreWalk().then(change));
}

function publish(): void {
  useWalk.setState({ isKnown: true, walk: walk && snapshotOf(walk, running?.feed ?? null) });
}

function report(events: GuidanceEvent[], from: LiveWalk): void {
  sayEvents(events, from);
  // Nobody is looking at a screen in a pocket. It catches up when the app returns.
  if (AppState.currentState !== 'background') publish();
}

function takeFixes(fixes: Fix[]): void {
  if (walk) report(walk.takeFixes(fixes), walk);
}

function run(live: LiveWalk, feed: FeedKind): void {
  running?.stop();
  const timer = setInterval(() => report(live.tick(), live), TICK_MS);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    publish();
    // The walker may have been to the settings, to allow background location or to switch location back on.
    if (feed !== 'simulated')
      void serialized(async () => (walk === live && running ? connect(live) : undefined));
  });
  const stop = (): void => {
    clearInterval(timer);
    subscription.remove();
    deactivateKeepAwake().catch(() => undefined);
  };
  running = { feed, stop };
  // Fails where there is no screen to keep awake.
  activateKeepAwakeAsync().catch(() => undefined);
  live.setSource(feed === 'background');
  publish();
}

async function connect(live: LiveWalk): Promise<void> {
  const { route, activity, simulated } = live.plan;
  const standsStill = (): boolean => isPaused(live.state.odometer.pauses);
  const feed = await openFeed({
    notification: { title: walkTitle(live.plan), body: i18n.t('walk.serviceNotification') },
    simulated: simulated && route ? { trace: route.geometry, activity, standsStill } : null,
    onFixes: takeFixes,
  });
  run(live, feed);
}

async function end(): Promise<void> {
  running?.stop();
  walk = running = null;
  stopVoice();
  await closeFeed();
  publish();
}

/** Looks, once, for a walk that an earlier run of the app left open. */
export function restoreWalk(): Promise<void> {
  return (restoring ??= LiveWalk.restore().then(
    (restored) => {
      walk = restored;
      publish();
      if (restored && !restored.course) void restored.loadBreadcrumbs().then(publish);
    },
    (error) => {
      restoring = null;
      throw error;
    },
  ));
}

/** Does nothing while another walk is open: that one must be finished or discarded first. */
export function startWalk(outing: Omit<WalkPlan, 'id' | 'startedAtMs'>): Promise<void> {
  return serialized(async () => {
    if (walk) return;
    await prepareVoice();
    walk = LiveWalk.begin({ ...outing, id: randomUUID(), startedAtMs: Date.now() });
    await connect(walk);
    if (outing.route) sayStarted();
  });
}

/** Resumes an interrupted walk, paused or not as it was left. */
export function resumeInterruptedWalk(): Promise<void> {
  return serialized(async () => {
    if (!walk || running) return;
    await prepareVoice();
    if (walk.isStale()) walk.skipGap();
    await connect(walk);
  });
}

/** A batch from the background task, which may be the first thing that a restarted process does. */
export async function takeBackgroundFixes(fixes: Fix[]): Promise<void> {
  if (running?.feed !== 'background') {
    await serialized(async () => {
      if (running) return;
      if (!walk || walk.isStale()) return closeFeed();
      await prepareVoice();
      run(walk, 'background');
    });
  }
  if (running?.feed !== 'background') return;
  takeFixes(fixes);
  await walk?.flush();
}

export function pressPause(press: 'pause' | 'resume'): void {
  walk?.press(press);
  if (press === 'pause') stopVoice();
  publish();
}

/**
 * Ends the walk and gives its activity, saved unless it was simulated.
 * Where storage refuses it, this throws and the walk stays open, paused.
 */
export function finishWalk(): Promise<PhoneActivity | null> {
  return serialized(async () => {
    if (!walk) return null;
    walk.press('pause', running ? walk.nowMs() : walk.state.nowMs);
    publish();
    if (!(await walk.flush())) throw new Error('The track could not be stored.');
    const activity = await finishedActivityOf(walk);
    if (walk.plan.simulated) useSimulatedActivity.setState(activity, true);
    else await saveActivity(activity);
    await end();
    return activity;
  });
}

async function discard(): Promise<void> {
  const discarded = walk;
  await end();
  await discarded?.flush();
  if (discarded) await deleteOpenWalk(discarded.plan.id);
}

export function discardWalk(): Promise<void> {
  return serialized(discard);
}

// A walk outlives a sign-out, and stays its walker's. Deleting the account erases it from storage, and so ends it.
onUserChange(() => {
  if (!walk?.plan.userId) return;
  void serialized(async () => (walk?.isSaved && !(await readOpenWalk()) ? discard() : undefined));
});
