// The one walk in progress. It lives outside React: the background task drives it with no screen mounted.
import { isPaused } from '@sentier/core/activity/pauses';
import type { Fix } from '@sentier/core/activity/track';
import type { GuidanceEvent } from '@sentier/core/guidance/events';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { i18n } from '../i18n';
import { onAppReturn } from '../location/appReturn';
import { closeFeed, openFeed, type FeedKind } from '../location/feed';
import { useEndedAccount } from '../session/endedSessions';
import { onErasure } from '../session/ownData';
import { currentUser, onUserChange } from '../session/store';
import { saveActivity, type PhoneActivity } from './activities';
import { finishedActivityOf } from './finishedActivity';
import { deleteOpenWalk } from './journal';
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

/** A session can expire on the trail. Its walk then guides on, for as long as nobody else signs in. */
function belongsToOther({ plan }: LiveWalk): boolean {
  const user = currentUser() ?? (running ? { id: plan.userId } : useEndedAccount.getState());
  return plan.userId !== null && plan.userId !== user?.id;
}

function publish(): void {
  const before = useWalk.getState().walk;
  const shown = walk && !belongsToOther(walk) ? snapshotOf(walk, running?.feed ?? null, before) : null;
  useWalk.setState({ isKnown: true, walk: shown });
}

/** Nobody is looking at a screen in a pocket. It catches up when the app returns. */
const isOnScreen = (): boolean => AppState.currentState !== 'background';

function report(events: GuidanceEvent[], from: LiveWalk): void {
  sayEvents(events, from);
  if (isOnScreen()) publish();
}

/** Most ticks move only the stopwatch. */
function tick(live: LiveWalk): void {
  const events = live.tick();
  const shown = useWalk.getState().walk;
  if (events.length > 0 || shown?.isSaved !== live.isSaved) return report(events, live);
  const elapsedSec = live.elapsedSec(live.nowMs());
  if (isOnScreen() && elapsedSec !== shown.elapsedSec) useWalk.setState({ walk: { ...shown, elapsedSec } });
}

function takeFixes(fixes: Fix[]): void {
  if (walk) report(walk.takeFixes(fixes), walk);
}

function run(live: LiveWalk, feed: FeedKind): void {
  running?.stop();
  const timer = setInterval(() => tick(live), TICK_MS);
  const unsubscribe = onAppReturn(() => {
    publish();
    // The walker may have been to the settings, to allow background location or to switch location back on.
    if (feed !== 'simulated')
      void serialized(async () => (walk === live && running ? connect(live) : undefined));
  });
  const stop = (): void => {
    clearInterval(timer);
    unsubscribe();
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

/** Does nothing while the user has another walk open. One that another account left open is saved for that account. */
export function startWalk(outing: Omit<WalkPlan, 'id' | 'startedAtMs'>): Promise<void> {
  return serialized(async () => {
    if (walk && belongsToOther(walk)) await finish();
    if (walk) return;
    await prepareVoice();
    walk = LiveWalk.begin({ ...outing, id: randomUUID(), startedAtMs: Date.now() });
    await connect(walk);
    if (outing.route) sayStarted();
  });
}

/** Resumes an interrupted walk, paused or not as it was left. False if there is none. */
export function resumeInterruptedWalk(): Promise<boolean> {
  return serialized(async () => {
    if (!walk || running) return false;
    await prepareVoice();
    if (walk.isStale()) walk.skipGap();
    await connect(walk);
    return true;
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

async function finish(): Promise<PhoneActivity | null> {
  if (!walk) return null;
  const endMs = running ? walk.nowMs() : walk.lastEntryMs;
  walk.press('pause', endMs);
  publish();
  if (!(await walk.flush())) throw new Error('The track could not be stored.');
  const activity = await finishedActivityOf(walk, endMs);
  if (walk.plan.simulated) useSimulatedActivity.setState(activity, true);
  else await saveActivity(activity);
  await end();
  return activity;
}

/**
 * Ends the walk and gives its activity, saved unless it was simulated.
 * Where storage refuses it, this throws and the walk stays open, paused.
 */
export function finishWalk(): Promise<PhoneActivity | null> {
  return serialized(finish);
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

/** Should storage fail, the walk stays hidden, and the next start tries again. */
function endIf(isOver: (open: LiveWalk) => boolean, ending: () => Promise<unknown>): void {
  serialized(async () => walk && isOver(walk) && ending()).catch(() => undefined);
}

useEndedAccount.subscribe(() => walk && publish());
onErasure((userId) => endIf(({ plan }) => plan.userId === userId, discard));
onUserChange((user) => {
  if (walk) publish();
  if (user) endIf(belongsToOther, finish);
});
