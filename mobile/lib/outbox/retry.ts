import type { Problem } from '@sentier/core/api/problem';
import { ApiFailure } from '../api/failure';

export const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 300_000;
/** These are about the session or the moment, not about the write. */
const TRANSIENT_STATUSES = [401, 408, 429];

/** Why the server will never take a write, or null where another try may succeed. */
export function refusalIn(error: unknown): Problem | null {
  if (!(error instanceof ApiFailure) || error.status === null) return null;
  const isFinal = error.status >= 400 && error.status < 500 && !TRANSIENT_STATUSES.includes(error.status);
  return isFinal ? error.problem : null;
}

/** Doubles with each failure. The random part keeps phones from all coming back at once after an outage. */
export function backoffMs(failures: number): number {
  return Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1) * (1 + Math.random() / 2));
}
