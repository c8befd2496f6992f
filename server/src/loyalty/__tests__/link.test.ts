import { afterAll, expect, test } from 'vitest';
import { backdateLinks, signInAtDemo } from '../../__tests__/loyaltySignIn';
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
  await backdateLinks(server.db);
  await user.put('/api/activities/first', { track: steadyTrack() });
  expect((await user.get('/api/loyalty')).body.balance).toBe(150);
  await user.delete('/api/loyalty/link');
  expect((await user.get('/api/loyalty')).body).toMatchObject({ memberId: null, balance: null });
});

test('a walk that is sent late earns for the card that was linked when it started', async () => {
  const user = await server.member();
  const link = async (card) => user.post('/api/loyalty/link', await signIn(user, card));
  const send = async (id, hoursAgo) => {
    const track = steadyTrack({ startMs: Date.now() - hoursAgo * 3_600_000 });
    return (await user.put(`/api/activities/${id}`, { track })).body;
  };
  await link('7001');
  await backdateLinks(server.db);
  await user.delete('/api/loyalty/link');
  expect(await send('unlinked', 20)).toMatchObject({ points: 150, pointsStatus: 'credited' });
  expect(await send('never-linked', 30)).toMatchObject({ points: 0, pointsReason: 'not_linked' });
  await link('7002');
  expect((await send('other-card', 15)).points).toBe(150);
  expect((await user.get('/api/loyalty')).body).toMatchObject({ memberId: 'DEMO-7002', balance: 0 });
  await link('7001');
  expect((await send('relinked', 10)).points).toBe(150);
  expect((await send('too-early', 28)).pointsReason).toBe('before_link');
  expect((await user.get('/api/loyalty')).body.balance).toBe(450);

  const ledger = (await user.get('/api/loyalty/ledger')).body;
  expect([ledger.links.length, ledger.earnings.length]).toEqual([3, 3]);
  await user.delete('/api/loyalty/link');
  const next = await server.member();
  await next.post('/api/loyalty/link', await signIn(next, '7001'));
  expect((await next.get('/api/loyalty/ledger')).body.earnings).toEqual([]);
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
