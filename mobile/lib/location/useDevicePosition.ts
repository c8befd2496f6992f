import type { Fix } from '@sentier/core/activity/track';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { askForLocation, canLocate, useLocationAccess } from './access';
import { receiver } from './receiver';

const GIVE_UP_AFTER_MS = 10_000;

export type DevicePosition =
  | { status: 'found'; position: Fix }
  /** `denied`: not allowed, or switched off. `unavailable`: allowed, but no fix so far; one may still come. */
  | { status: 'locating' | 'denied' | 'unavailable'; position: null };

/** Lets a screen that has just opened start from what the last one knew. */
let lastFix: Fix | null = null;
let hasAsked = false;

/**
 * Where the device is, kept up to date while the calling screen is the one in front.
 * With `ask`, the system's prompt is shown if the user has never answered it.
 */
export function useDevicePosition({ ask = false } = {}): DevicePosition {
  const access = useLocationAccess();
  const [position, setPosition] = useState(lastFix);
  const [waitedTooLong, setWaitedTooLong] = useState(false);
  const allowed = access !== null && canLocate(access);
  const shouldAsk = ask && access?.foreground === 'unasked';

  useFocusEffect(
    useCallback(() => {
      if (shouldAsk && !hasAsked) {
        hasAsked = true;
        void askForLocation();
      }
      if (!allowed && !shouldAsk) return undefined;
      // A prompt that is left unanswered must not keep a screen waiting either.
      const timer = setTimeout(() => setWaitedTooLong(true), GIVE_UP_AFTER_MS);
      const stop = allowed ? receiver.watch('browsing', (fix) => setPosition((lastFix = fix))) : null;
      return () => {
        clearTimeout(timer);
        stop?.();
      };
    }, [allowed, shouldAsk]),
  );

  if (allowed && position) return { status: 'found', position };
  if (access !== null && !allowed && !shouldAsk) return { status: 'denied', position: null };
  return { status: waitedTooLong ? 'unavailable' : 'locating', position: null };
}
