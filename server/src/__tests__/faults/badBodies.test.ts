import { randomUUID } from 'node:crypto';
import { MAX_TRACK_FIXES } from '@sentier/core/activity/track';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { peakMemoryMb } from '../../../../bench/lib/measure';
import { caller, formWith, signUpAt } from '../overHttp';
import { createSandbox } from '../sandbox';
import { steadyTrack } from '../steadyTrack';

const sandbox = await createSandbox({ REGION_DIR: '', NODE_OPTIONS: '--max-old-space-size=768' });
afterAll(sandbox.close);
const server = await sandbox.serve();
const account = await signUpAt(server.url);
await sandbox.sentier('promote', account.email);
const call = caller(server.url, account.accessToken);

const listOf = (item, count) => `[${`${item},`.repeat(count - 1)}${item}]`;
const track = (entries) => `{"track":{"activity":"hike","entries":${entries}}}`;
const line = (geometry) =>
  `{"title":"abc","description":"","activity":"hike","difficulty":null,"isLoop":false,"photoIds":[],"geometry":${geometry}}`;
const activity = '/api/activities/large';
const submission = `/api/my-routes/${randomUUID()}`;

test.each([
  ['cut JSON', activity, () => '{"track":', 400, /JSON/],
  ['a poisoned prototype', activity, () => '{"__proto__":{"a":1}}', 400, /JSON/],
  ['millions of objects', activity, () => track(listOf('{}', 10_000_000)), 413, /objects and lists/],
  ['millions of numbers', activity, () => track(listOf('0', 15_000_000)), 413, /values/],
  ['deep nesting', activity, () => track('['.repeat(200_000) + ']'.repeat(200_000)), 400, /track\.entries/],
  [
    'wrong fixes only',
    activity,
    () => track(listOf('{"type":"fix","lat":99,"lng":999,"timeMs":-1,"accuracyM":1}', MAX_TRACK_FIXES)),
    400,
    /entries\.0/,
  ],
  [
    'one fix too many',
    activity,
    () => track(listOf('{"type":"pause","timeMs":1}', MAX_TRACK_FIXES + 1)),
    400,
    /at most 200000/,
  ],
  ['one point too many', submission, () => line(listOf('{"lat":45,"lng":2}', 100_001)), 400, /geometry/],
])('%s gets a clear refusal', async (_, path, body, status, message) => {
  expect(await call('PUT', path, body())).toMatchObject({
    status,
    body: { message: expect.stringMatching(message) },
  });
});

test('an oversized or unreadable photo gets a clear refusal', async () => {
  const send = async (bytes) =>
    (await call('POST', '/api/photos', formWith(Buffer.alloc(bytes, 7)))).body.code;
  expect([await send(22 * 2 ** 20), await send(1000)]).toEqual(['photo_too_large', 'photo_unreadable']);
});

test('a track of the greatest allowed size is taken', async () => {
  const full = steadyTrack({ minutes: (MAX_TRACK_FIXES - 1) / 60, everySec: 1 });
  expect(await call('PUT', activity, { track: full })).toMatchObject({
    status: 200,
    body: { movingSec: MAX_TRACK_FIXES - 1 },
  });
});

test('random values for the fields of every endpoint never cause a 5xx', async () => {
  const { paths } = (await call('GET', '/api/openapi.json')).body;
  const [{ id }] = (await call('GET', '/api/routes?lat=45.4559&lng=1.9252')).body.items;
  const odd = fc.oneof(
    fc.constantFrom(id, 'hike', 45.45, 1.92, 5, true, '', '\0', 1e308, -0, '1.a'),
    fc.string({ unit: 'binary' }),
    fc.jsonValue(),
  );
  const valuesFor = (names) => fc.record(Object.fromEntries(names.map((name) => [name, odd])));
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, { parameters = [], requestBody }] of Object.entries(methods)) {
      if (method === 'delete' && path === '/api/me') continue;
      const query = valuesFor(parameters.filter((one) => one.in === 'query').map(({ name }) => name));
      const body = requestBody
        ? valuesFor(Object.keys(requestBody.content['application/json'].schema.properties))
        : fc.constant(undefined);
      const inPath = fc.oneof(fc.constant(id), fc.stringMatching(/^[\w%]{1,70}$/));
      const property = fc.asyncProperty(inPath, query, body, async (param, values, payload) => {
        const search = new URLSearchParams(
          Object.entries(values).map(([name, value]) => [
            name,
            typeof value === 'string' ? value : JSON.stringify(value),
          ]),
        );
        const { status } = await call(
          method.toUpperCase(),
          `${path.replace(/{\w+}/g, param)}?${search}`,
          payload,
        );
        expect(status, `${method} ${path}`).toBeLessThan(500);
      });
      await fc.assert(property, { numRuns: 25 });
    }
  }
});

test.runIf(process.platform === 'linux')(
  'after all that the server still serves, and never held 1 GB',
  async () => {
    expect((await call('GET', '/api/health')).status).toBe(200);
    expect(peakMemoryMb(server.pid)).toBeLessThan(1024);
  },
);
