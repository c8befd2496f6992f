import type { Fix } from '@sentier/core/activity/track';
import { askIfUnanswered } from './access';
import { receiver } from './receiver';
import type { ServiceNotification } from './receiverTypes';
import { simulateFixes, type SimulatedWalk } from './simulation';

/** Where a walk's fixes come from. `screen` gives them only while the app is in front. */
export type FeedKind = 'background' | 'screen' | 'simulated';

interface FeedRequest {
  notification: ServiceNotification;
  simulated: SimulatedWalk | null;
  /** Not called for the `background` feed, whose fixes go to the background task. */
  onFixes: (fixes: Fix[]) => void;
}

let stopLocalFeed: (() => void) | null = null;

/** Starts the best feed that the user allows, in place of any other. Two never run together. */
export async function openFeed({ notification, simulated, onFixes }: FeedRequest): Promise<FeedKind> {
  if (!simulated && (await askIfUnanswered()).background === 'granted') {
    try {
      await receiver.startBackgroundFixes(notification);
      replaceLocalFeed(null);
      return 'background';
    } catch {
      // Android refuses unless the app is in front. The walker is warned, and it is tried again on their return.
    }
  }
  await closeFeed();
  replaceLocalFeed(
    simulated ? simulateFixes(simulated, onFixes) : receiver.watch('guiding', (fix) => onFixes([fix])),
  );
  return simulated ? 'simulated' : 'screen';
}

export async function closeFeed(): Promise<void> {
  replaceLocalFeed(null);
  // Should this fail, the background task asks again with its next batch.
  await receiver.stopBackgroundFixes().catch(() => {});
}

function replaceLocalFeed(stop: (() => void) | null): void {
  stopLocalFeed?.();
  stopLocalFeed = stop;
}
