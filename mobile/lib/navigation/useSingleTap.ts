import { useRef } from 'react';

/** The two taps of a double tap are less than this far apart. */
export const DOUBLE_TAP_MS = 500;

/** For a control that stays on screen while it acts: gives a function that runs its action once for a double tap. */
export function useSingleTap(): (action: () => unknown) => void {
  const lastTapMs = useRef(-Infinity);
  return (action) => {
    if (performance.now() - lastTapMs.current < DOUBLE_TAP_MS) return;
    lastTapMs.current = performance.now();
    action();
  };
}
