import { gzip, gzipSync } from 'node:zlib';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Admission } from './admission';

/** Below this, an answer fits in one packet anyway. */
const MIN_BYTES = 1024;
/** Up to this size, handing the work to another thread delays the answer, which pays only while others wait. */
const MAX_SYNC_BYTES = 128 * 1024;
const GZIP_ACCEPTED = /(^|,)\s*gzip\s*(,|$|;\s*q=(1|0\.0*[1-9]))/i;

export const acceptsGzip = (request: FastifyRequest): boolean =>
  GZIP_ACCEPTED.test(request.headers['accept-encoding'] ?? '');

/** Gzips JSON answers. Tiles and the web app's files are compressed beforehand. */
export function compressJson(app: FastifyInstance, admission: Admission): void {
  app.addHook('onSend', (request, reply, payload, done) => {
    const isWhole = typeof payload === 'string' || payload instanceof Uint8Array;
    if (!isWhole || payload.length < MIN_BYTES || reply.hasHeader('content-encoding')) return done();
    if (!String(reply.getHeader('content-type')).startsWith('application/json')) return done();
    reply.header('vary', 'accept-encoding');
    if (!acceptsGzip(request)) return done();
    reply.header('content-encoding', 'gzip');
    // One chunk for the whole result: each is a trip to the thread pool.
    const options = { level: 1, chunkSize: Math.ceil(payload.length / 2) };
    if (payload.length <= MAX_SYNC_BYTES && !admission.isBacklogged()) done(null, gzipSync(payload, options));
    else gzip(payload, options, (error, gzipped) => (error ? done(error) : done(null, gzipped)));
  });
}
