import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onReachChange } from '../network/reach';
import { tidyReviewPhotos } from '../reviews/tidy';
import { useUser } from '../session/store';
import './kinds';
import { outbox } from './outbox';

/** Sends the signed-in user's queued writes, and tries at once when the network or the app comes back. */
export function useOutboxRunner(): void {
  const userId = useUser()?.id ?? null;
  useEffect(() => {
    const send = (): void => void outbox.sendFor(userId);
    send();
    // What cannot be tidied now will be at the next start.
    if (userId) tidyReviewPhotos(userId).catch(() => undefined);
    const stopReach = onReachChange((online) => online && send());
    const appState = AppState.addEventListener('change', (state) => state === 'active' && send());
    return () => {
      stopReach();
      appState.remove();
      void outbox.sendFor(null);
    };
  }, [userId]);
}
