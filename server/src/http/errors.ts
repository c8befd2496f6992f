import type { CommonProblem, Problem } from '@sentier/core/api/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

const CODE_BY_STATUS: Record<number, CommonProblem> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  429: 'rate_limited',
};

/** A disk that is full, read-only or failing: as the system, SQLite and PostgreSQL say it. */
const DISK_CODE =
  /^(ENOSPC|EDQUOT|EFBIG|EROFS|EIO$|SQLITE_(FULL|IOERR|READONLY|CANTOPEN|CORRUPT|NOTADB)|53100|25006|58)/;
/** Other errors of the system and the network, a locked file, and PostgreSQL's lost connections, timeouts and shutdowns. */
const OUTAGE_CODE = /^(E[A-Z]+$|EAI_AGAIN|SQLITE_BUSY|08|25P03|40|53|55P03|57)/;
/** What `pg` gives no code. */
const OUTAGE_MESSAGE =
  /Connection terminated|not queryable|Query read timeout|timeout exceeded when trying to connect/;

export const isDiskFault = (error: { code?: unknown }): boolean => DISK_CODE.test(String(error.code));

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status < 500) return new Refusal(status, CODE_BY_STATUS[status] ?? 'invalid', error.message);
  if (isDiskFault(error) || OUTAGE_CODE.test(error.code ?? '') || OUTAGE_MESSAGE.test(error.message))
    return new Refusal(
      503,
      'unavailable',
      'The server cannot reach its database or its disk: try again shortly',
    );
  return new Refusal(500, 'internal', 'The server failed to answer: the cause is in its log');
}

export function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, field, retryAfterSec } = toRefusal(error);
  const wasAbandoned = error.name === 'AbortError' && reply.raw.destroyed;
  // The path's pattern and the stack only: URLs and database details can hold coordinates and tokens.
  if (status >= 500 && !wasAbandoned)
    request.log.error({ endpoint: request.routeOptions.url, code: error.code }, error.stack);
  if (retryAfterSec) reply.header('retry-after', retryAfterSec);
  void reply
    .status(status)
    .removeHeader('content-encoding')
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ code, message, field } satisfies Problem);
}
