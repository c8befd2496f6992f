// When an activity took place, from a track whose clock may have stepped. The fixes are put on one unbroken time line,
// which is then dated by the setting of the clock that most of them carry.
import { clockAfterFix, NO_CLOCK, stopwatchMs } from './clock';
import { GAP_SEC } from './jumps';
import { MAX_EARNING_AGE_DAYS } from './rules';
import { isUsable, type TrackEntry } from './track';

export interface TimeSpan {
  startedAt: number;
  endedAt: number;
}

export const DAY_MS = 86_400_000;
/** A phone's clock and the server's may disagree by this much. */
export const CLOCK_SLACK_MS = 60_000;

/** A fix's own time, and its time on the stopwatch. */
interface FixTime {
  ownMs: number;
  ms: number;
}

function fixTimes(entries: readonly TrackEntry[]): FixTime[] {
  const times: FixTime[] = [];
  let clock = NO_CLOCK;
  for (const entry of entries) {
    if (entry.type !== 'fix' || !isUsable(entry)) continue;
    const after = clockAfterFix(clock, entry);
    clock = after.clock;
    if (after.timeMs === null) continue;
    const ms = stopwatchMs(clock, entry.timeMs);
    while (times.length > 0 && times[times.length - 1].ms >= ms) times.pop();
    times.push({ ownMs: entry.timeMs, ms });
  }
  return times;
}

/**
 * Whether the gap before a fix is the clock's doing: it sets a lone fix days apart, lasts longer than any outing,
 * or alone carries the end past `latestMs`.
 */
function isClockStep(times: readonly FixTime[], index: number, latestMs: number): boolean {
  const gapMs = times[index].ms - times[index - 1].ms;
  const isAtEnd = index === 1 || index === times.length - 1;
  if (gapMs > (isAtEnd ? 1 : MAX_EARNING_AGE_DAYS) * DAY_MS) return true;
  const aheadMs = times[times.length - 1].ownMs - latestMs;
  return gapMs > GAP_SEC * 1000 && aheadMs > 0 && gapMs >= aheadMs;
}

/** Null for an empty track. One with no usable fix is dated by its other entries. */
export function timeSpanOf(entries: readonly TrackEntry[], nowMs: number): TimeSpan | null {
  const times = fixTimes(entries);
  if (times.length === 0) {
    if (entries.length === 0) return null;
    const startedAt = Math.round(entries[0].timeMs);
    return { startedAt, endedAt: Math.max(startedAt, Math.round(entries[entries.length - 1].timeMs)) };
  }
  const latestMs = nowMs + CLOCK_SLACK_MS;
  const fixesByStart = new Map<number, number>();
  let durationMs = 0;
  times.forEach(({ ownMs, ms }, i) => {
    if (i > 0 && !isClockStep(times, i, latestMs)) durationMs += ms - times[i - 1].ms;
    const startMs = Math.round(ownMs - durationMs);
    fixesByStart.set(startMs, (fixesByStart.get(startMs) ?? 0) + 1);
  });
  const isWrong = (startMs: number): number =>
    Number(startMs + durationMs > latestMs || startMs < nowMs - MAX_EARNING_AGE_DAYS * DAY_MS);
  const [[startedAt]] = [...fixesByStart].sort(
    ([a, aFixes], [b, bFixes]) => isWrong(a) - isWrong(b) || bFixes - aFixes,
  );
  return { startedAt, endedAt: startedAt + Math.round(durationMs) };
}
