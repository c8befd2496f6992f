import { turnDeg } from '@sentier/core/geo/sphere';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { receiver } from './receiver';

/** A hand shakes by less than this, and each change redraws the map. */
const LEAST_TURN_DEG = 12;

/** The same bearing as before, unless it has turned enough to show. */
export function steadyBearing(shownDeg: number | null, nowDeg: number | null): number | null {
  if (shownDeg === null || nowDeg === null) return nowDeg;
  return Math.abs(turnDeg(shownDeg, nowDeg)) < LEAST_TURN_DEG ? shownDeg : nowDeg;
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Where the top of the phone points, in degrees from north, while the calling screen is in front. Null if unknown. */
export function useCompass(isWanted: boolean): number | null {
  const [bearingDeg, setBearingDeg] = useState<number | null>(null);
  // iOS would go on reading the compass in a pocket.
  const isLit = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
  useFocusEffect(
    useCallback(() => {
      if (!isWanted || !isLit) return undefined;
      let shownDeg: number | null = null;
      const stop = receiver.watchCompass((nowDeg) =>
        setBearingDeg((shownDeg = steadyBearing(shownDeg, nowDeg))),
      );
      return () => {
        stop();
        setBearingDeg(null);
      };
    }, [isWanted, isLit]),
  );
  return bearingDeg;
}
