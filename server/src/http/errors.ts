import type { CommonProblem, Problem } from '@sentier/core/api/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

const CODE_BY_STATUS: Record<number, CommonProblem> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  429: 'rate_limited',
};

/** Network errors, PostgreSQL's classes for lost connections and shutdowns, and SQLite's for a locked or full file. */
const OUTAGE_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|ENOSPC|08|53|57P|40|SQLITE_(BUSY|FULL|IOERR))/;
/** A socket that cannot be opened, and what `pg` gives no code. */
const OUTAGE_MESSAGE =
  /^connect |Connection terminated|connection error|timeout exceeded when trying to connect/;

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status < 500) return new Refusal(status, CODE_BY_STATUS[status] ?? 'invalid', error.message);
  if (OUTAGE_CODE.test(error.code ?? '') || OUTAGE_MESSAGE.test(error.message)) {
    return new Refusal(
      503,
      'unavailable',
      'The server cannot reach its database or its disk: try again shortly',
    );
  }
  return new Refusal(500, 'internal', 'The server failed to answer: the cause is in its log');
}

export function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, field } = toRefusal(error);
  // The path's pattern and the stack only: URLs and database details can hold coordinates and tokens.
  if (status >= 500) request.log.error({ endpoint: request.routeOptions.url }, error.stack);
  void reply
    .status(status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ code, message, field } satisfies Problem);
}
