import { WEAK_GPS_MS } from '@sentier/core/guidance/spec';

/** Long enough after the last fix for "Weak GPS signal" to be said. */
const QUIET_MS = WEAK_GPS_MS + 10_000;
/** Android's task manager gives up on timers after ten minutes, until no task is pending. */
const LONGEST_HOLD_MS = 8 * 60_000;

let hold: { sinceMs: number; release: () => void } | null = null;
let quietTimer: ReturnType<typeof setTimeout> | undefined;

function letGo(): void {
  hold?.release();
  hold = null;
}

/**
 * In the background, Android runs JavaScript timers only while a task is pending. Called for each batch of fixes, this
 * keeps one task pending until the fixes have stopped for a while, so that the silence is noticed and spoken.
 */
export function holdTimers(): Promise<void> {
  clearTimeout(quietTimer);
  quietTimer = setTimeout(letGo, QUIET_MS);
  if (!hold) return new Promise((release) => (hold = { sinceMs: Date.now(), release }));
  if (Date.now() - hold.sinceMs > LONGEST_HOLD_MS) letGo();
  return Promise.resolve();
}
