import type { Endpoint, ParsedRequestOf, ResponseOf } from '@sentier/core/api/endpoint';
import { problemSchema } from '@sentier/core/api/problem';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { Viewer } from '../accounts/sessions';
import type { Services } from '../services';
import { Refusal } from './refusal';

export type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  viewer: E extends { personal: true } ? Viewer | null : E['access'] extends 'guest' ? null : Viewer;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Returns the answer, or `reply` once it has sent a file or ready-made JSON itself. */
type Handler<E extends Endpoint> = (
  call: Call<E>,
) => Promise<ResponseOf<E> | FastifyReply> | ResponseOf<E> | FastifyReply;

interface ServeOptions extends Pick<RouteShorthandOptions, 'bodyLimit' | 'config'> {
  urgent?: boolean;
}

export interface Api {
  readonly app: FastifyInstance;
  /** Serves an endpoint of `core`: checks access before the body is read, validates, and rate-limits writes. */
  serve<E extends Endpoint>(endpoint: E, handler: Handler<E>, options?: ServeOptions): void;
}

/** One folder's share of the API. */
export type Feature = (api: Api, services: Services) => void | Promise<void>;

export function createApi(app: FastifyInstance, { sessions, config }: Services): Api {
  const viewers = new WeakMap<FastifyRequest, Viewer>();

  async function authorize(request: FastifyRequest, { access, personal }: Endpoint): Promise<void> {
    const { authorization } = request.headers;
    if (access === 'guest' && !(personal && authorization)) return;
    const viewer = await sessions.identify(authorization?.replace(/^Bearer /i, '') ?? '');
    if (!viewer) throw new Refusal(401, 'unauthenticated', 'Sign in, or refresh the access token');
    if (access === 'moderator' && viewer.role !== 'moderator')
      throw new Refusal(403, 'forbidden', 'For moderators only');
    viewers.set(request, viewer);
  }

  return {
    app,
    serve(endpoint, handler, options) {
      const { method, path, summary, access, params, query, body, response } = endpoint;
      app.route({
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
        config: method === 'GET' ? {} : { rateLimit: { max: config.WRITES_PER_MINUTE } },
        ...options,
        onRequest: (request) => authorize(request, endpoint),
        async handler(request, reply) {
          const { params, query, body } = request;
          const call = { params, query, body, viewer: viewers.get(request) ?? null, request, reply };
          const answer = await handler(call as unknown as Call<typeof endpoint>);
          const isEmpty = !response && reply.statusCode === 200 && !reply.getHeader('content-type');
          return answer === undefined && isEmpty ? reply.status(204).send() : answer;
        },
      });
    },
  };
}
