import type { Problem } from '@sentier/core/api/problem';

/** A call that did not succeed. With no answer at all (no network, or a timeout), both fields are null. */
export class ApiFailure extends Error {
  constructor(
    readonly status: number | null,
    readonly problem: Problem | null,
  ) {
    super(problem?.message ?? 'The server did not answer');
  }
}

export const isUnanswered = (error: unknown): boolean => error instanceof ApiFailure && error.status === null;
