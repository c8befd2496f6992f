import { randomUUID } from 'node:crypto';

/** Calls a server process. `call('PUT', path, body)` gives `{ status, body }`; strings and forms are sent as they are. */
export function caller(url, accessToken, headers = {}) {
  return async (method, path, body) => {
    const isForm = body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: isJson ? JSON.parse(bytes) : bytes };
  };
}

export async function signUpAt(url) {
  const credentials = { email: `${randomUUID()}@example.org`, password: 'chemin des cretes' };
  const { body } = await caller(url)('POST', '/api/auth/sign-up', { ...credentials, displayName: 'Walker' });
  return { ...credentials, ...body };
}

export function formWith(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'photo.jpg');
  return form;
}
