import type { FastifyInstance } from 'fastify';

/** Runs upkeep again and again until the server closes, never twice at once. A failure is logged. */
export function repeatWhileOpen(app: FastifyInstance, everyMs: number, work: () => Promise<void>): void {
  let running: Promise<void> | null = null;
  const timer = setInterval(() => {
    running ??= work()
      .catch((error: Error) => app.log.error(error.stack))
      .finally(() => (running = null));
  }, everyMs).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}
