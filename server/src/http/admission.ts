import type { FastifyInstance } from 'fastify';

const STARTS_PER_ITERATION = 4;

export interface Admission {
  /** Whether requests are waiting to start. */
  isBacklogged(): boolean;
}

/**
 * Starts requests in the order that they came, whatever their kind, a few in each iteration of the event loop. Node
 * would start all that have come, and each step of a request that reads a file or calls a worker would then wait for
 * as many again: under load, a pack took fifteen times as long as a tile.
 */
export function admitInOrder(app: FastifyInstance): Admission {
  const waiting: (() => void)[] = [];
  let started = 0;

  function start(request: () => void): void {
    if (started++ === 0) setImmediate(nextIteration);
    request();
  }

  function nextIteration(): void {
    started = 0;
    for (const request of waiting.splice(0, STARTS_PER_ITERATION)) start(request);
  }

  app.addHook('onRequest', (_request, _reply, done) => {
    if (started < STARTS_PER_ITERATION) start(done);
    else waiting.push(done);
  });
  return { isBacklogged: () => waiting.length > 0 };
}
