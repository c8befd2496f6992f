import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onOnlineChange } from '../api/online';
import { removeUnusedReviewPhotos } from '../reviews/unusedPhotos';
import { useUser } from '../session/store';
import './outboxKinds';
import { outbox } from '../outbox/outbox';

/** Sends the signed-in user's queued writes, and tries at once when the network or the app comes back. */
export function useOutboxRunner(): void {
  const userId = useUser()?.id ?? null;
  useEffect(() => {
    const send = (): void => void outbox.sendFor(userId);
    send();
    // What cannot be tidied now will be at the next start.
    if (userId) removeUnusedReviewPhotos(userId).catch(() => undefined);
    const stopOnline = onOnlineChange((online) => online && send());
    const appState = AppState.addEventListener('change', (state) => state === 'active' && send());
    return () => {
      stopOnline();
      appState.remove();
      void outbox.sendFor(null);
    };
  }, [userId]);
}
