/** `toMs` is null while it lasts. */
export interface Pause {
  fromMs: number;
  toMs: number | null;
}

/** Beyond this many with no fix to settle them, the oldest are merged, so that no track makes the list grow. */
const MAX_PAUSES = 8;

export function isPaused(pauses: readonly Pause[]): boolean {
  return pauses.length > 0 && pauses[pauses.length - 1].toMs === null;
}

/** The pauses after a press of Pause or Resume. A second press of the same button changes nothing. */
export function afterPress(pauses: Pause[], press: 'pause' | 'resume', timeMs: number): Pause[] {
  if (isPaused(pauses) === (press === 'pause')) return pauses;
  const last = pauses[pauses.length - 1] as Pause | undefined;
  if (last?.toMs === null) {
    return [...pauses.slice(0, -1), { fromMs: last.fromMs, toMs: Math.max(last.fromMs, timeMs) }];
  }
  const kept =
    pauses.length < MAX_PAUSES
      ? pauses
      : [{ fromMs: pauses[0].fromMs, toMs: pauses[1].toMs }, ...pauses.slice(2)];
  return [...kept, { fromMs: Math.max(last?.toMs ?? timeMs, timeMs), toMs: null }];
}

export function fallsInPause(pauses: readonly Pause[], timeMs: number): boolean {
  return pauses.some(({ fromMs, toMs }) => timeMs > fromMs && timeMs < (toMs ?? Infinity));
}

export function pausedMsBetween(pauses: readonly Pause[], startMs: number, endMs: number): number {
  let pausedMs = 0;
  for (const { fromMs, toMs } of pauses) {
    pausedMs += Math.max(0, Math.min(toMs ?? endMs, endMs) - Math.max(fromMs, startMs));
  }
  return pausedMs;
}
