import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packageFile } from '../packageFile';
import { notFound } from './refusal';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const NOT_A_SCREEN = /^\/(api|assets|_expo|maplibre)\//;

/** Serves the web build. The app has one page, which every screen's address opens. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const isBuilt = existsSync(packageFile('dist/web/index.html'));
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root: packageFile('dist/web'),
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, file) {
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || NOT_A_SCREEN.test(request.url)) throw notFound('address');
    if (!isBuilt) throw notFound('page: `npm start` builds the web app');
    return reply.sendFile('index.html');
  });
}
