// Systems give fixes in batches: late, in any order, and with repeats. A fix that is merely older than the last one is
// passed on, since only the engine can tell a late fix from a clock that was set back.
import type { Fix } from '@sentier/core/activity/track';

/** Two fixes of a batch that lie further apart than this may have a change of clock between them. */
const MAX_DISORDER_MS = 5 * 60_000;
/** No system repeats a fix from longer ago than this many. */
const RECENT_FIXES = 30;

const isSame = (a: Fix, b: Fix): boolean => a.timeMs === b.timeMs && a.lat === b.lat && a.lng === b.lng;

/** The batch in order, less what `recent` holds. `recent` is brought up to date. */
export function newFixesIn(batch: Fix[], recent: Fix[]): Fix[] {
  const hasOneClock = batch.every(
    (fix, i) => i === 0 || Math.abs(fix.timeMs - batch[i - 1].timeMs) < MAX_DISORDER_MS,
  );
  return (hasOneClock ? [...batch].sort((a, b) => a.timeMs - b.timeMs) : batch).filter((fix) => {
    if (recent.some((seen) => isSame(seen, fix))) return false;
    if (recent.push(fix) > RECENT_FIXES) recent.shift();
    return true;
  });
}
