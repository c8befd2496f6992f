import type { Endpoint, ParsedRequestOf, ResponseOf } from '@sentier/core/api/endpoint';
import type { Problem } from '@sentier/core/api/problem';
import { AxiosError, type AxiosAdapter } from 'axios';

/** `timeout` never reaches the server. `lost` does, and only its answer goes missing. A number is a bare status. */
export type Fault = 'timeout' | 'lost' | number | FakeRefusal;

export class FakeRefusal {
  readonly problem: Problem;
  constructor(
    readonly status: number,
    code: string,
    field?: string,
  ) {
    this.problem = { code, message: code, field };
  }
}

export interface Call {
  endpoint: Endpoint;
  /** Whose token it carried, if that was a good one. */
  userId: string | null;
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

type Handler<E extends Endpoint> = (
  call: ParsedRequestOf<E> & {
    userId: E['access'] extends 'guest' ? string | null : string;
    form?: FormData;
  },
) => ResponseOf<E> | Promise<ResponseOf<E>>;

const CODES = { 401: 'unauthenticated', 429: 'rate_limited', 500: 'internal', 503: 'unavailable' };

/** An axios adapter that routes to handlers, and checks each request and answer against the schemas of `core`. */
export function createTransport(userOf: (accessToken: string) => string | undefined) {
  const handlers = new Map<Endpoint, Handler<never>>();
  const transport = {
    /** Every call that the app has made, failed ones included. */
    calls: [] as Call[],
    /** Decides what goes wrong with a call. It may also take its time. */
    fault: (_call: Call): Fault | undefined | Promise<Fault | undefined> => undefined,

    /** Answers an endpoint, in place of any earlier handler. */
    serve<E extends Endpoint>(endpoint: E, handler: Handler<E>) {
      handlers.set(endpoint, handler as never);
    },

    /** The next calls to an endpoint meet these faults, one each. */
    failNext(endpoint: Endpoint, ...faults: Fault[]) {
      const otherwise = transport.fault;
      transport.fault = (call) => (call.endpoint === endpoint && faults.shift()) || otherwise(call);
    },
  };

  function match(method: string, url: string) {
    for (const endpoint of handlers.keys()) {
      const found = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
      if (found && endpoint.method === method.toUpperCase()) return { endpoint, params: { ...found.groups } };
    }
    throw new Error(`The fake API has no handler for ${method} ${url}`);
  }

  async function answer(call: Call, hasToken: boolean, form?: FormData) {
    const { endpoint, userId } = call;
    if (!userId && ((hasToken && endpoint.personal) || endpoint.access !== 'guest'))
      throw new FakeRefusal(401, 'unauthenticated');
    const request = { userId, form };
    for (const part of ['params', 'query', 'body'] as const) {
      const parsed = endpoint[part]?.safeParse(call[part] ?? {});
      if (parsed?.error) throw new FakeRefusal(400, 'invalid', parsed.error.issues[0].path.join('.'));
      request[part] = parsed?.data;
    }
    const result = await handlers.get(endpoint)(request as never);
    return endpoint.response?.parse(result) ?? '';
  }

  const adapter: AxiosAdapter = async (config) => {
    const token = config.headers.get('Authorization')?.toString().replace('Bearer ', '');
    const isJson = typeof config.data === 'string';
    const call = {
      ...match(config.method, config.url),
      userId: userOf(token) ?? null,
      query: config.params,
      body: isJson ? JSON.parse(config.data) : undefined,
    };
    transport.calls.push(call);
    const respond = (status, data) => ({ status, data, config, statusText: '', headers: {} });
    const fault = await transport.fault(call);
    try {
      if (typeof fault === 'number') throw new FakeRefusal(fault, CODES[fault] ?? 'invalid');
      if (fault instanceof FakeRefusal) throw fault;
      const data =
        fault === 'timeout' ? '' : await answer(call, Boolean(token), isJson ? undefined : config.data);
      if (!fault) return respond(200, data);
    } catch (error) {
      if (!(error instanceof FakeRefusal)) throw error;
      if (fault !== 'lost')
        throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', config, {}, respond(error.status, error.problem));
    }
    throw new AxiosError('Timed out', 'ECONNABORTED', config);
  };

  return Object.assign(transport, { adapter });
}
