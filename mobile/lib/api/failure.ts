import type { Problem } from '@sentier/core/api/problem';
import type { Outage } from './online';

/** A call that did not succeed. Where our server did not answer, status and problem are null, and `outage` says why. */
export class ApiFailure extends Error {
  constructor(
    readonly status: number | null,
    readonly problem: Problem | null,
    readonly outage: Outage | null = status === null ? 'offline' : null,
  ) {
    super(problem?.message ?? 'The server did not answer');
  }
}

export const outageOf = (error: unknown): Outage | null =>
  error instanceof ApiFailure ? error.outage : null;
export const isUnanswered = (error: unknown): boolean => outageOf(error) !== null;
export const isServerFault = (error: unknown): boolean =>
  error instanceof ApiFailure && (error.status ?? 0) >= 500;
