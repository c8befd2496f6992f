import type { FastifyInstance } from 'fastify';

const WARN_EVERY_MS = 3_600_000;

/** Behind a proxy that is not trusted, every user has its address, and so shares one rate limit. */
export function warnOfUntrustedProxies(app: FastifyInstance): void {
  let warnedAtMs = -Infinity;
  app.addHook('onRequest', (request, _reply, done) => {
    const forwardedFor = request.headers['x-forwarded-for'] ?? request.headers.forwarded;
    const peer = request.socket.remoteAddress;
    const isIgnored = forwardedFor && forwardedFor !== peer && request.ip === peer;
    if (isIgnored && performance.now() - warnedAtMs > WARN_EVERY_MS) {
      warnedAtMs = performance.now();
      app.log.warn(
        `A forwarded request came from ${peer}, and counts as its own. If that is your proxy, all users share its rate limits: set TRUST_PROXY=${peer}, and have it send X-Forwarded-For.`,
      );
    }
    done();
  });
}
