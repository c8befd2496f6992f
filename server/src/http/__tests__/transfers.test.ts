import { readdirSync } from 'node:fs';
import { Readable } from 'node:stream';
import { gunzipSync, gzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../../__tests__/testServer';
import { createApi } from '../api';
import { sendProblem } from '../errors';
import { checkInput } from '../input';
import { parseBody } from '../rawBody';
import { createSpool } from '../spool';

const MAX_BYTES = 2e6;
const server = await startTestServer();
const app = Fastify().setErrorHandler(sendProblem).setSerializerCompiler(serializerCompiler);
checkInput(app);
const api = createApi(app, server.services);
const echo = { method: 'PUT', path: '/echo', access: 'guest', body: z.object({ text: z.string() }) };
api.serveUpload(echo, MAX_BYTES, ({ body, reply }) => {
  const load = () => gzipSync(JSON.stringify({ ...parseBody(body, echo.body), wasSpooled: 'fd' in body }));
  return api.sendGzippedJson(reply, { isLarge: body.isLarge, load });
});
const url = await app.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => app.close().then(server.close));

async function send(body, headers = {}) {
  const response = await fetch(`${url}/echo`, { method: 'PUT', body, headers, duplex: 'half' });
  return { status: response.status, ...(await response.json()) };
}

test.each([
  [10, 'gzip', false],
  [10, 'identity', false],
  [500_000, 'gzip', true],
  [500_000, 'gzip;q=0', true],
])('%i letters go there and back whole, with %s', async (count, encoding, wasSpooled) => {
  const text = 'é'.repeat(count);
  const payload = JSON.stringify({ text });
  const headers = { 'accept-encoding': encoding, 'content-type': 'application/json' };
  expect(await send(payload, headers)).toEqual({ status: 200, text, wasSpooled });
  const { rawPayload } = await app.inject({ method: 'PUT', url: '/echo', payload, headers });
  expect(JSON.parse(encoding === 'gzip' ? gunzipSync(rawPayload) : rawPayload).text).toBe(text);
  expect(readdirSync(server.config.DATA_DIR).filter((name) => name.startsWith('spool'))).toEqual([]);
});

test('a body that is too large is refused, whether or not it says its length', async () => {
  const bytes = Buffer.alloc(MAX_BYTES + 1, ' ');
  for (const body of [bytes, Readable.toWeb(Readable.from([bytes]))])
    expect(await send(body)).toMatchObject({ status: 413, code: 'too_large' });
});

test('a wrong body is refused by its field', async () => {
  expect(await send('{"text":1}')).toMatchObject({ status: 400, field: 'text' });
  expect(await send(undefined)).toMatchObject({ status: 400, field: 'body' });
});

test("one owner's transfers leave room for the others', and give it back", async () => {
  const spool = createSpool(server.config.DATA_DIR);
  const use = (owner) => spool(owner, 1e9, async () => 'done');
  await spool('lea', 1e9, async () => {
    await expect(use('lea')).rejects.toMatchObject({ status: 429, retryAfterSec: 30 });
    expect(await use('tom')).toBe('done');
  });
  expect(await use('lea')).toBe('done');
});
