import { turnDeg } from '@sentier/core/geo/sphere';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { receiver } from './receiver';

/** A hand shakes by less than this, and each change redraws the map. */
const LEAST_TURN_DEG = 12;

/** The same bearing as before, unless it has turned enough to show. */
export function steadyBearing(shownDeg: number | null, nowDeg: number | null): number | null {
  if (shownDeg === null || nowDeg === null) return nowDeg;
  return Math.abs(turnDeg(shownDeg, nowDeg)) < LEAST_TURN_DEG ? shownDeg : nowDeg;
}

/** Where the top of the phone points, in degrees from north, while the calling screen is in front. Null if unknown. */
export function useCompass(isWanted: boolean): number | null {
  const [bearingDeg, setBearingDeg] = useState<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (!isWanted) return undefined;
      let shownDeg: number | null = null;
      const stop = receiver.watchCompass((nowDeg) =>
        setBearingDeg((shownDeg = steadyBearing(shownDeg, nowDeg))),
      );
      return () => {
        stop();
        setBearingDeg(null);
      };
    }, [isWanted]),
  );
  return bearingDeg;
}
