import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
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
import { reviewsApi } from './reviews/api';
import { searchApi } from './search/api';
import { submissionsApi } from './submissions/api';
import { createApi, type Feature } from './http/api';
import { admitInOrder } from './http/admission';
import { compressJson } from './http/compression';
import { sendProblem } from './http/errors';
import { setSecurityHeaders } from './http/headers';
import { healthApi } from './http/health';
import { checkInput } from './http/input';
import { warnOfUntrustedProxies } from './http/proxies';
import { MAX_SMALL_BYTES } from './http/rawBody';
import { serveWebApp } from './http/webApp';
import type { Services } from './services';

const FEATURES: Feature[] = [
  healthApi,
  catalogApi,
  mapsApi,
  searchApi,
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
    bodyLimit: MAX_SMALL_BYTES,
    frameworkErrors: sendProblem,
  });
  const admission = admitInOrder(app);
  checkInput(app);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendProblem);
  setSecurityHeaders(app);
  warnOfUntrustedProxies(app);
  compressJson(app, admission);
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
  app.get('/api/openapi.json', { schema: { hide: true } }, () => app.swagger());
  for (const feature of FEATURES) await feature(api, services);
  const provider = await chooseProvider(app, services);
  await loyaltyApi(api, services, provider);
  activitiesApi(api, services, provider);
  await serveWebApp(app);
  return app;
}
