import { afterAll, expect, test } from 'vitest';
import { signInAtDemo } from '../../__tests__/loyaltySignIn';
import { steadyTrack } from '../../__tests__/steadyTrack';
import { startTestServer } from '../../__tests__/testServer';

const server = await startTestServer({ LOYALTY_DEMO: 'true' });
const { host } = new URL(await server.app.listen({ host: '127.0.0.1', port: 0 }));
afterAll(() => server.close());

async function signIn(user, card) {
  const { body } = await user.get('/api/loyalty/sign-in?returnTo=app', undefined, { host });
  return { ticket: body.ticket, resultUrl: await signInAtDemo(body.url, card) };
}

test('a member links, earns, sees the balance and unlinks', async () => {
  const user = await server.member();
  const linked = await user.post('/api/loyalty/link', await signIn(user, '1234'));
  expect(linked.body).toMatchObject({ memberId: 'DEMO-1234', balance: 0, provider: { isDemo: true } });
  await user.put('/api/activities/first', { track: steadyTrack() });
  expect((await user.get('/api/loyalty')).body.balance).toBe(150);
  await user.delete('/api/loyalty/link');
  expect((await user.get('/api/loyalty')).body).toMatchObject({ memberId: null, balance: null });
});

test('one member ID links to one account', async () => {
  const [first, second] = [await server.member(), await server.member()];
  await first.post('/api/loyalty/link', await signIn(first, '2222'));
  const refused = await second.post('/api/loyalty/link', await signIn(second, '2222'));
  expect(refused).toMatchObject({ status: 409, body: { code: 'member_taken' } });
});

test('a result counts once, for the account and the sign-in that asked for it', async () => {
  const [user, other] = [await server.member(), await server.member()];
  const [result, otherResult] = [await signIn(user, '3333'), await signIn(other, '4444')];
  const link = async (who, body) => (await who.post('/api/loyalty/link', body)).status;
  expect(await link(other, result)).toBe(400);
  expect(await link(other, { ...otherResult, resultUrl: result.resultUrl })).toBe(400);
  expect(await link(user, { ...result, resultUrl: result.resultUrl.replace('code=', 'code=x') })).toBe(400);
  expect([await link(user, result), await link(user, result)]).toEqual([200, 400]);
});

test('the demo takes credits from the server alone, and hands back to no other site', async () => {
  expect((await server.guest.put('/api/loyalty-demo/members/DEMO-1/credits/a', { points: 5 })).status).toBe(
    401,
  );
  const user = await server.member();
  const url = new URL((await user.get('/api/loyalty/sign-in?returnTo=web', undefined, { host })).body.url);
  url.searchParams.set('redirect_uri', 'https://elsewhere.invalid/api/loyalty/callback');
  expect((await fetch(url, { redirect: 'manual' })).status).toBe(400);
});

test('with a real region and no provider, linking is unavailable', async () => {
  const bare = await startTestServer();
  const user = await bare.member();
  expect((await user.get('/api/loyalty')).body.provider).toBeNull();
  expect((await user.get('/api/loyalty/sign-in?returnTo=app')).body.code).toBe('loyalty_unavailable');
  expect((await bare.guest.get('/api/loyalty-demo/rewards')).status).toBe(404);
  await bare.close();
});
