import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const pageHeaders = helmet({
  // The sign-in window of the loyalty provider reports back to the page that opened it.
  crossOriginOpenerPolicy: false,
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      workerSrc: ["'self'", 'blob:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
});

/** The web app may load only from this server. An answer of the API only needs never to be taken for a page. */
export function setSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    if (!request.url.startsWith('/api/')) return pageHeaders(request.raw, reply.raw, () => done());
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
}
