import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { getHealth } from '@sentier/core/api/health';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import { accountsApi } from './accounts/api';
import { activitiesApi } from './activities/api';
import { adviceApi } from './advice/api';
import { catalogApi } from './catalog/api';
import { favoritesApi } from './favorites/api';
import { loyaltyApi } from './loyalty/api';
import { chooseProvider } from './loyalty/choose';
import { mapsApi } from './maps/api';
import { moderationApi } from './moderation/api';
import { noticesApi } from './notices/api';
import { pathsApi } from './paths/api';
import { photosApi } from './photos/api';
import { placesApi } from './places/api';
import { reviewsApi } from './reviews/api';
import { searchApi } from './search/api';
import { submissionsApi } from './submissions/api';
import { createApi, type Feature } from './http/api';
import { sendProblem } from './http/errors';
import { setSecurityHeaders } from './http/headers';
import { checkInput } from './http/input';
import { serveWebApp } from './http/webApp';
import type { Services } from './services';

const FEATURES: Feature[] = [
  catalogApi,
  mapsApi,
  searchApi,
  placesApi,
  pathsApi,
  accountsApi,
  photosApi,
  favoritesApi,
  reviewsApi,
  adviceApi,
  submissionsApi,
  moderationApi,
  noticesApi,
];

const REQUEST_TIMEOUT_MS = 120_000;

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const app = Fastify({
    // Requests are not logged: their addresses hold coordinates.
    logger: { level: 'warn', stream: process.stderr, serializers: { req: () => ({}), res: () => ({}) } },
    trustProxy: services.config.TRUST_PROXY ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendProblem,
  });
  checkInput(app);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);
  setSecurityHeaders(app);
  // Up to this size, setting up a stream costs several times the compression itself.
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: 128 * 1024,
    zlibOptions: { level: 1 },
  });
  await app.register(rateLimit, { global: false, timeWindow: 60_000 });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sentier', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  const api = createApi(app, services);
  api.serve(getHealth, async () => {
    await services.db.selectFrom('catalogClock').select('revision').execute();
    return { status: 'ok' as const };
  });
  app.get('/api/openapi.json', { schema: { hide: true } }, () => app.swagger());
  for (const feature of FEATURES) await feature(api, services);
  const provider = await chooseProvider(app, services);
  await loyaltyApi(api, services, provider);
  activitiesApi(api, services, provider);
  await serveWebApp(app);
  return app;
}
