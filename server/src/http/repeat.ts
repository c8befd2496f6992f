import type { FastifyInstance } from 'fastify';

/** A server that is restarted often still gets to its hourly upkeep. */
const FIRST_RUN_WITHIN_MS = 60_000;

/** Runs upkeep again and again until the server closes, never twice at once. A failure is logged. */
export function repeatWhileOpen(app: FastifyInstance, everyMs: number, work: () => Promise<void>): void {
  let running: Promise<void> | null = null;
  function run(): void {
    timer = setTimeout(run, everyMs).unref();
    running ??= work()
      .catch((error: Error) => app.log.error(error.stack))
      .finally(() => (running = null));
  }
  let timer = setTimeout(run, Math.min(everyMs, FIRST_RUN_WITHIN_MS)).unref();
  app.addHook('onClose', async () => {
    clearTimeout(timer);
    await running;
  });
}
