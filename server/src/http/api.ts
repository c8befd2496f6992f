import type { Endpoint, ParsedRequestOf, ResponseOf } from '@sentier/core/api/endpoint';
import { problemSchema } from '@sentier/core/api/problem';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteOptions,
  RouteShorthandOptions,
} from 'fastify';
import type { z } from 'zod';
import type { Viewer } from '../accounts/sessions';
import type { Services } from '../services';
import { validatorOf } from './input';
import type { RawBody } from './rawBody';
import { Refusal } from './refusal';
import { createTransfers, type GzippedJson } from './transfers';

export type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  viewer: E extends { personal: true } ? Viewer | null : E['access'] extends 'guest' ? null : Viewer;
  request: FastifyRequest;
  reply: FastifyReply;
  /** Aborts when the caller leaves, or the server stops. */
  readonly signal: AbortSignal;
};
export type UploadCall<E extends Endpoint> = Omit<Call<E>, 'body'> & { body: RawBody };

/** The answer, or `reply` once the handler has sent a file or ready-made JSON itself. */
type Answer<E extends Endpoint> = Promise<ResponseOf<E> | FastifyReply> | ResponseOf<E> | FastifyReply;

interface ServeOptions extends Pick<RouteShorthandOptions, 'bodyLimit' | 'config'> {
  /** The calls that each member may make, in place of the limit on each address's writes. */
  perMinute?: number;
}

export interface Api {
  readonly app: FastifyInstance;
  /** Serves an endpoint of `core`: checks access before the body is read, validates, and rate-limits writes. */
  serve<E extends Endpoint>(endpoint: E, handler: (call: Call<E>) => Answer<E>, options?: ServeOptions): void;
  /** As `serve`, for a body that may be large. The handler has a worker read it, with `parseBody`. */
  serveUpload<E extends Endpoint>(
    endpoint: E,
    maxBytes: number,
    handler: (call: UploadCall<E>) => Answer<E>,
  ): void;
  /** Sends JSON that is gzipped already. A client that takes no gzip gets it plain. */
  sendGzippedJson(reply: FastifyReply, answer: GzippedJson): Promise<FastifyReply>;
}

/** One folder's share of the API. */
export type Feature = (api: Api, services: Services) => void | Promise<void>;

class RequestCall {
  readonly params: unknown;
  readonly query: unknown;
  private left?: AbortController;

  constructor(
    readonly request: FastifyRequest,
    readonly reply: FastifyReply,
    readonly viewer: Viewer | null,
    readonly body: unknown,
  ) {
    this.params = request.params;
    this.query = request.query;
  }

  /** Made on first use: it costs as much as the rest of a small request. */
  get signal(): AbortSignal {
    if (this.left) return this.left.signal;
    const left = (this.left = new AbortController());
    const { raw } = this.reply;
    const abort = (): void => void (raw.writableEnded || left.abort());
    if (raw.destroyed) abort();
    else raw.once('close', abort);
    return left.signal;
  }
}

export function createApi(app: FastifyInstance, { sessions, config }: Services): Api {
  const viewers = new WeakMap<FastifyRequest, Viewer>();
  const transfers = createTransfers(config.DATA_DIR);
  const ownerOf = (request: FastifyRequest): string => viewers.get(request)?.id ?? request.ip;

  async function authorize(
    request: FastifyRequest,
    reply: FastifyReply,
    { access, personal }: Endpoint,
  ): Promise<void> {
    reply.header('cache-control', 'no-store');
    const { authorization } = request.headers;
    if (access === 'guest' && !(personal && authorization)) return;
    const viewer = await sessions.identify(authorization?.replace(/^Bearer /i, '') ?? '');
    if (!viewer) throw new Refusal(401, 'unauthenticated', 'Sign in, or refresh the access token');
    if (access === 'moderator' && viewer.role !== 'moderator')
      throw new Refusal(403, 'forbidden', 'For moderators only');
    viewers.set(request, viewer);
  }

  function routeOf(
    endpoint: Endpoint,
    answer: (request: FastifyRequest, reply: FastifyReply) => unknown,
    { perMinute, ...options }: ServeOptions = {},
  ): RouteOptions {
    const { method, path, summary, access, personal, params, query, body, response } = endpoint;
    const isSameForAll = method === 'GET' && access === 'guest' && !personal;
    const rateLimit = perMinute
      ? { max: perMinute, keyGenerator: ownerOf }
      : method !== 'GET' && { max: config.WRITES_PER_MINUTE };
    return {
      method,
      url: path,
      schema: {
        summary,
        tags: [access],
        ...(access !== 'guest' && { security: [{ bearer: [] }] }),
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { ...(response && { 200: response }), '4xx': problemSchema },
      },
      config: rateLimit ? { rateLimit } : {},
      ...options,
      ...(!isSameForAll && { onRequest: (request, reply) => authorize(request, reply, endpoint) }),
      async handler(request, reply) {
        const answered = await answer(request, reply);
        const isEmpty = answered === undefined && !response && reply.statusCode === 200;
        return isEmpty && !reply.hasHeader('content-type') ? reply.status(204).send() : answered;
      },
    };
  }

  const callOf = (request: FastifyRequest, reply: FastifyReply, body: unknown): never =>
    new RequestCall(request, reply, viewers.get(request) ?? null, body) as never;

  return {
    app,
    serve(endpoint, handler, options) {
      app.route(
        routeOf(endpoint, (request, reply) => handler(callOf(request, reply, request.body)), options),
      );
    },
    serveUpload(endpoint, maxBytes, handler) {
      const route = routeOf(endpoint, (request, reply) =>
        transfers.withBody(request, ownerOf(request), maxBytes, async (body) =>
          handler(callOf(request, reply, body)),
        ),
      );
      void app.register(async (scope) => {
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', (_request, _unread, done) => done(null));
        scope.setValidatorCompiler<z.ZodType>((part) =>
          part.httpPart === 'body' ? () => true : validatorOf(part),
        );
        scope.route(route);
      });
    },
    sendGzippedJson: (reply, answer) => transfers.send(reply, ownerOf(reply.request), answer),
  };
}
