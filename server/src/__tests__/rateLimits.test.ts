import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from './testServer';

async function statusesFor(settings, forwardedFor) {
  const server = await startTestServer({ WRITES_PER_MINUTE: '2', ...settings });
  onTestFinished(server.close);
  const statuses = [];
  for (const address of forwardedFor) {
    statuses.push(
      (await server.guest.post('/api/auth/sign-out', { refreshToken: 'x' }, { 'x-forwarded-for': address }))
        .status,
    );
  }
  return statuses;
}

const [A, B] = ['192.0.2.1', '192.0.2.2'];

test('behind a configured proxy each client has its own limit, whatever it puts in the header itself', async () => {
  expect(await statusesFor({ TRUST_PROXY: '127.0.0.1' }, [A, A, B, `${B}, ${A}`])).toEqual([
    204, 204, 204, 429,
  ]);
});

test('with no proxy configured the header is ignored', async () => {
  expect(await statusesFor({}, [A, A, B])).toEqual([204, 204, 429]);
});

test.each([
  [{}, 1],
  [{ TRUST_PROXY: '192.0.2.9' }, 1],
  [{ TRUST_PROXY: '127.0.0.1' }, 0],
])('with %j, forwarded requests are logged %i times', async (settings, times) => {
  const server = await startTestServer(settings);
  onTestFinished(server.close);
  const warn = vi.spyOn(server.app.log, 'warn').mockImplementation(() => undefined);
  await server.guest.get('/api/health');
  for (const address of [A, B])
    await server.guest.get('/api/health', undefined, { 'x-forwarded-for': address });
  expect(warn.mock.calls).toEqual(Array(times).fill([expect.stringContaining('TRUST_PROXY=127.0.0.1')]));
});
