import { randomUUID } from 'node:crypto';
import { buildApp } from '../app';
import { readConfig } from '../config';
import { loadRegionRoutes } from '../importing/regionRoutes';
import { openServices } from '../services';
import { createSandbox } from './sandbox';

/** The whole server in this process, on a sandbox of its own. */
export async function startTestServer(settings = {}, onOtherData = {}) {
  const sandbox = await createSandbox(settings);
  const reports = [];
  const services = await openServices(readConfig({ ...sandbox.env, ...onOtherData }), (line) =>
    reports.push(line),
  );
  await loadRegionRoutes(services);
  const app = await buildApp(services);

  /** `client(token).put(url, body)` gives `{ status, body, headers, raw }`. */
  function client(accessToken) {
    const send =
      (method) =>
      async (url, payload, headers = {}) => {
        const authorization = accessToken && { authorization: `Bearer ${accessToken}` };
        const response = await app.inject({
          method,
          url,
          payload,
          headers: { ...authorization, ...headers },
        });
        const isJson =
          response.headers['content-type']?.includes('json') && !response.headers['content-encoding'];
        const body = isJson ? response.json() : undefined;
        return { status: response.statusCode, body, headers: response.headers, raw: response.rawPayload };
      };
    return {
      get: send('GET'),
      post: send('POST'),
      put: send('PUT'),
      patch: send('PATCH'),
      delete: send('DELETE'),
    };
  }

  return {
    ...services,
    services,
    app,
    sandbox,
    reports,
    client,
    guest: client(),

    /** A signed-in user, with any columns of `users` overridden. */
    async member(columns = {}) {
      const id = randomUUID();
      const user = {
        id,
        authSubject: `${id}@example.org`,
        passwordHash: '',
        displayName: 'Walker',
        createdAt: Date.now(),
      };
      await services.db
        .insertInto('users')
        .values({ ...user, ...columns })
        .execute();
      const tokens = await services.sessions.open(id);
      return { id, ...tokens, ...client(tokens.accessToken) };
    },

    async close() {
      await app.close();
      await services.close();
      await sandbox.close();
    },
  };
}
