import { getHealth } from '@sentier/core/api/health';
import type { Feature } from './api';
import { isDiskFault } from './errors';
import { Refusal } from './refusal';

/** A quota or a failing disk shows only when a write meets it. Phones retry often enough to keep this up. */
const FAULT_REMEMBERED_MS = 10_000;

export const healthApi: Feature = (api, { db, folders }) => {
  let lastFault: { message: string; atMs: number } | undefined;
  api.app.addHook('onError', (_request, _reply, error, done) => {
    if (isDiskFault(error)) lastFault = { message: error.message, atMs: performance.now() };
    done();
  });

  api.serve(getHealth, async ({ reply }) => {
    await Promise.all([db.selectFrom('catalogClock').select('revision').execute(), folders.check()]);
    if (lastFault && performance.now() - lastFault.atMs < FAULT_REMEMBERED_MS) {
      reply.log.error(lastFault.message);
      throw new Refusal(503, 'unavailable', 'A write to the disk has just failed: the cause is in the log');
    }
    reply.header('cache-control', 'no-store');
    return { status: 'ok' as const };
  });
};
