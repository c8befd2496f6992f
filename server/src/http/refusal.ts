/** A request that is turned down on purpose. It reaches the caller as a `Problem`. */
export class Refusal extends Error {
  retryAfterSec?: number;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  /** Sends `Retry-After` with it. */
  retryAfter(seconds: number): this {
    this.retryAfterSec = Math.max(1, Math.ceil(seconds));
    return this;
  }
}

export function invalid(field: string, reason: string): Refusal {
  return new Refusal(400, 'invalid', `${field}: ${reason}`, field);
}

/** Also the answer for what exists but is not the caller's to see. */
export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `No such ${what}`);
}
