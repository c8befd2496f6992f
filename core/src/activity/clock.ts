// A steady time from fixes whose clock may be wrong. A fix dated before the last one is either late, or from a clock
// that was set back: a late fix lies where the walker was then, the other where they are now. A fix dated far ahead
// cannot be told from a gap in the signal, so it passes for one until the clock comes back.
import { metresBetween, type Position } from '../geo/sphere';
import type { Fix } from './track';

export interface Clock {
  /** The last fix that was taken, at its own time. */
  last: (Position & { timeMs: number }) | null;
  /** The usual time between fixes, and whether the last one took much longer. */
  intervalMs: number;
  isAfterGap: boolean;
  /** How far the clock has been set back in all. */
  setBackMs: number;
  /** Time that passed for a gap, until the clock came back. */
  retractedMs: number;
  /** The latest step, which the clock may yet take back. Forward is positive. */
  stepMs: number;
  /** The time of a fix that suggests a step back, until the next one bears it out. */
  suspectMs: number | null;
}

export const NO_CLOCK: Clock = {
  last: null,
  intervalMs: 1000,
  isAfterGap: false,
  setBackMs: 0,
  retractedMs: 0,
  stepMs: 0,
  suspectMs: null,
};

/** A smaller change in the time between fixes is ordinary jitter. */
const MIN_STEP_MS = 5000;
/** No system holds a fix back for longer while it delivers newer ones. */
const MAX_LATE_MS = 600_000;
/** Slower than any walk: a fix that is this near for its age was not taken back then. */
const MIN_WALK_MPS = 0.2;

/** Any time by the fixes' clock, on a scale that never goes back. */
export function steadyMs({ setBackMs, retractedMs }: Clock, timeMs: number): number {
  return timeMs + setBackMs + retractedMs;
}

/** As `steadyMs`, less the gaps that turned out never to have passed. */
export function stopwatchMs({ setBackMs }: Clock, timeMs: number): number {
  return timeMs + setBackMs;
}

function isSetBack(last: Position, fix: Fix, earlierMs: number): boolean {
  if (earlierMs < MIN_STEP_MS) return false;
  return earlierMs > MAX_LATE_MS || metresBetween(last, fix) < (MIN_WALK_MPS * earlierMs) / 1000;
}

/** What changes in the clock with a fix that comes `sinceMs` after the last. Null where it is not believed. */
function changeAt(clock: Clock, timeMs: number, sinceMs: number, isBack: boolean): Partial<Clock> | null {
  const { intervalMs, stepMs, setBackMs, retractedMs, suspectMs } = clock;
  const backMs = intervalMs - sinceMs;
  const isReturn =
    Math.abs(backMs - stepMs) < Math.max(MIN_STEP_MS, intervalMs) && Math.abs(sinceMs) >= MIN_STEP_MS;
  if (isReturn && stepMs > 0 && isBack) return { retractedMs: retractedMs + backMs, stepMs: 0 };
  if (isReturn && stepMs < 0 && sinceMs > 0) return { setBackMs: setBackMs + backMs, stepMs: 0 };
  if (sinceMs > 0) {
    if (-backMs < MIN_STEP_MS) return { intervalMs: sinceMs };
    // A gap is no guide to the usual interval, unless gaps keep coming.
    const isUsual = clock.isAfterGap && sinceMs < MAX_LATE_MS;
    return isUsual ? { intervalMs: sinceMs } : { stepMs: -backMs, isAfterGap: true };
  }
  const runMs = suspectMs === null ? 0 : timeMs - suspectMs;
  if (runMs <= 0 || runMs > MAX_LATE_MS) return null;
  // Two fixes have come since the last one that was taken.
  return { setBackMs: setBackMs + 2 * runMs - sinceMs, stepMs: sinceMs - 2 * runMs };
}

/** The steady time of a usable fix, or null for one to ignore. */
export function clockAfterFix(before: Clock, fix: Fix): { clock: Clock; timeMs: number | null } {
  const { lat, lng, timeMs } = fix;
  const last = before.last ?? { lat, lng, timeMs: timeMs - before.intervalMs };
  const isBack = isSetBack(last, fix, last.timeMs - timeMs);
  const change = changeAt(before, timeMs, timeMs - last.timeMs, isBack);
  if (!change) {
    const suspectMs = isBack ? timeMs : null;
    return { clock: suspectMs === before.suspectMs ? before : { ...before, suspectMs }, timeMs: null };
  }
  const clock = { ...before, last: { lat, lng, timeMs }, isAfterGap: false, suspectMs: null, ...change };
  return { clock, timeMs: steadyMs(clock, timeMs) };
}
