import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { seedRoute } from '../../__tests__/seedRoute';
import { steadyTrack } from '../../__tests__/steadyTrack';
import { startTestServer } from '../../__tests__/testServer';

const HOUR_MS = 3_600_000;

// A provider, behind a proxy. Each answer is a status with JSON, or `[status, page, headers]`.
let calls;
let answers;
function answer(reply) {
  const [status, page, headers = {}] = [answers.shift() ?? 200].flat();
  reply.status(status).headers(headers);
  return typeof page === 'string' ? reply.type('text/html').send(page) : reply.send(page ?? {});
}
const points = Fastify()
  .addContentTypeParser('application/x-www-form-urlencoded', (_request, _body, done) => done(null))
  .get('/.well-known/openid-configuration', () => ({
    issuer: url,
    authorization_endpoint: `${url}/auth`,
    token_endpoint: `${url}/token`,
  }))
  .post('/token', (_, reply) => answer(reply))
  .put('/members/:member/credits/:id', ({ params, body }, reply) => {
    calls.push({ ...params, ...body });
    return answer(reply);
  });
const url = await points.listen({ host: '127.0.0.1', port: 0 });
const server = await startTestServer({
  LOYALTY_ISSUER: url,
  LOYALTY_API_URL: url,
  LOYALTY_REWARDS_URL: url,
  LOYALTY_CLIENT_ID: 'id',
  LOYALTY_CLIENT_SECRET: 'secret',
  PUBLIC_URL: url,
});
afterAll(() => Promise.all([server.close(), points.close()]));
const warn = vi.spyOn(server.app.log, 'warn');
beforeEach(async () => {
  await server.db.updateTable('activities').set({ creditDueAt: null }).execute();
  [calls, answers] = [[], []];
});

const linked = (loyaltyMemberId = randomUUID()) => server.member({ loyaltyMemberId, loyaltyLinkedAt: 0 });
const upload = async (user, walk, id = randomUUID()) =>
  (await user.put(`/api/activities/${id}`, { track: steadyTrack(walk) })).body;

test('an hour and a half earns 150 points, once, however many times it is sent at once', async () => {
  const user = await linked('a/b c');
  const walk = { startMs: Date.now() - 2 * HOUR_MS };
  await Promise.all(Array.from({ length: 8 }, () => upload(user, walk, 'once')));
  expect(calls).toEqual([{ member: 'a/b c', id: 'once', points: 150 }]);
  expect(await upload(user, walk, 'once')).toMatchObject({
    movingSec: 5400,
    distanceM: 6000,
    pointsStatus: 'credited',
  });
  expect((await user.get('/api/me/stats')).body).toEqual({
    activityCount: 1,
    movingSec: 5400,
    distanceM: 6000,
    gainM: 0,
    points: 150,
  });
});

test('after a provider fails midway, the server sends the same credit again by itself', async () => {
  const user = await linked();
  answers = [500];
  const { id, pointsStatus } = await upload(user);
  expect(pointsStatus).toBe('pending');
  await server.db.updateTable('activities').set({ creditDueAt: 0 }).where('id', '=', id).execute();
  await expect
    .poll(async () => (await user.get(`/api/activities/${id}`)).body.pointsStatus, { timeout: 60_000 })
    .toBe('credited');
  expect(calls).toEqual([calls[0], calls[0]]);
});

/** Makes a pending credit due, and has it tried by a repeat of the upload. Gives the wait until the next try. */
async function retry(user, id) {
  await server.db.updateTable('activities').set({ creditDueAt: 0 }).where('id', '=', id).execute();
  const { pointsStatus } = await upload(user, {}, id);
  const { creditDueAt } = await server.db
    .selectFrom('activities')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return [pointsStatus, creditDueAt && Math.round((creditDueAt - Date.now()) / 10_000) * 10];
}

test('a proxy’s page is neither a credit nor a refusal: it is logged, and tried again less and less often', async () => {
  const user = await linked();
  answers = [[404, '<h1>Not Found</h1>'], [200, '<h1>Maintenance</h1>'], [200, ''], [200, { error: 'busy' }], 204]; // prettier-ignore
  const { id, pointsStatus } = await upload(user);
  expect(pointsStatus).toBe('pending');
  expect(warn).toHaveBeenLastCalledWith(expect.stringMatching(/404 and no JSON/));
  expect(await retry(user, id)).toEqual(['pending', 60]);
  expect(await retry(user, id)).toEqual(['pending', 120]);
  expect(await retry(user, id)).toEqual(['pending', 240]);
  expect(await retry(user, id)).toEqual(['credited', null]);
});

test('while the provider asks to be left alone, no member’s credit is sent', async () => {
  const [user, other] = [await linked(), await linked()];
  answers = [[429, {}, { 'retry-after': '600' }]];
  const now = vi.spyOn(Date, 'now').mockReturnValue(Date.now() - 601_000);
  try {
    const { id } = await upload(user);
    const due = await server.db.selectFrom('activities').selectAll().where('id', '=', id).executeTakeFirst();
    expect(due.creditDueAt - Date.now()).toBe(600_000);
    expect((await upload(other, {}, 'held')).pointsStatus).toBe('pending');
    expect(calls).toHaveLength(1);
  } finally {
    now.mockRestore();
  }
  expect((await upload(other, {}, 'held')).pointsStatus).toBe('credited');
});

test.each([
  [502, 'provider_down', [503, '<h1>Maintenance</h1>']],
  [502, 'provider_down', [200, '<h1>Maintenance</h1>']],
  [502, 'provider_down', [401, { error: 'invalid_client' }]],
  [400, 'link_failed', [400, { error: 'invalid_grant' }]],
])('linking gives %i, %s, where the provider answers %j', async (status, code, tokenAnswer) => {
  const user = await server.member();
  const signIn = (await user.get('/api/loyalty/sign-in?returnTo=app')).body;
  const resultUrl = `sentier://loyalty?code=a&state=${new URL(signIn.url).searchParams.get('state')}`;
  answers = [tokenAnswer];
  expect(await user.post('/api/loyalty/link', { ticket: signIn.ticket, resultUrl })).toMatchObject({
    status,
    body: { code },
  });
});

test('time that has not passed earns nothing', async () => {
  const tenHours = (hoursAgo) => ({ minutes: 600, startMs: Date.now() - hoursAgo * HOUR_MS });
  expect(await upload(await linked(), tenHours(0))).toMatchObject({ points: 0, pointsReason: 'in_future' });
  expect(await upload(await linked(), tenHours(2))).toMatchObject({ points: 201, pointsReason: 'in_future' });
});

test('one fix dated next year neither ends a walk then, nor blocks the next one', async () => {
  const user = await linked();
  const startMs = Date.now() - 6 * HOUR_MS;
  const track = steadyTrack({ startMs });
  track.entries.at(-1).timeMs += 8760 * HOUR_MS;
  const { body } = await user.put('/api/activities/misdated', { track });
  expect([body.points, Date.parse(body.endedAt) - startMs]).toEqual([149, 5_390_000]);
  expect((await upload(user)).points).toBe(150);
});

test('refused points free the daily cap, and a deleted activity’s do not', async () => {
  const morning = new Date(Date.now() - 48 * HOUR_MS).setUTCHours(0, 0, 0, 0);
  const at = (hour, minutes) => ({ startMs: morning + hour * HOUR_MS, minutes, everySec: 60 });
  const [user, other] = [await linked(), await linked()];
  answers = [422];
  expect((await upload(user, at(0, 480))).pointsReason).toBe('provider_refused');
  const { id, points } = await upload(user, at(9, 540));
  expect(points).toBe(900);

  await other.delete(`/api/activities/${id}`);
  expect((await user.get(`/api/activities/${id}`)).status).toBe(200);
  for (let tap = 0; tap < 2; tap++) expect((await user.delete(`/api/activities/${id}`)).status).toBe(204);
  expect((await user.get(`/api/activities/${id}/track`)).status).toBe(404);
  expect((await user.get('/api/me/stats')).body).toMatchObject({ activityCount: 1, points: 0 });
  expect((await upload(user, at(9, 540))).pointsReason).toBe('overlap');
  expect(await upload(user, at(19, 90))).toMatchObject({ points: 100, pointsReason: 'daily_cap' });
});

test('each way of earning nothing gives its reason, and the activity is kept', async () => {
  const user = await linked();
  expect(await upload(user, { kmh: 12 })).toMatchObject({
    pointsStatus: 'rejected',
    points: 0,
    pointsReason: 'implausible',
  });
  expect(await upload(user, { kmh: 60, minutes: 20 })).toMatchObject({
    pointsReason: 'implausible',
    leftOut: [{ reason: 'vehicle', sec: 1200 }],
  });
  expect(await upload(user, { minutes: 9 })).toMatchObject({
    pointsStatus: 'none',
    pointsReason: 'too_short',
  });
  expect(await upload(await server.member())).toMatchObject({ points: 0, pointsReason: 'not_linked' });
  expect(calls).toEqual([]);
  answers = [404];
  expect(await upload(user)).toMatchObject({
    pointsStatus: 'rejected',
    points: 0,
    pointsReason: 'provider_refused',
  });
  expect((await user.get('/api/activities')).body.items).toHaveLength(4);
});

test('the cap and overlaps hold for concurrent uploads, and follow the member to a new account', async () => {
  const morning = new Date(Date.now() - 48 * HOUR_MS).setUTCHours(1, 0, 0, 0);
  const walks = [0, 5, 10].map((hour) => ({ startMs: morning + hour * HOUR_MS, minutes: 240 }));
  const user = await linked('capped');
  const results = await Promise.all([...walks, walks[0]].map((walk) => upload(user, walk)));
  expect(results.map((result) => result.points).sort()).toEqual([0, 200, 400, 400]);
  await user.delete('/api/me');
  const late = await upload(await linked('capped'), { startMs: morning + 15 * HOUR_MS });
  expect(late).toMatchObject({ points: 0, pointsReason: 'daily_cap' });
});

test('on a route, gain comes from its profile, and the track comes back as sent', async () => {
  const user = await server.member();
  const track = steadyTrack({ minutes: 30 });
  const { body } = await user.put('/api/activities/on-route', { routeId: await seedRoute(server.db), track });
  expect(body.title).toBe('Straight north');
  expect(body.gainM).toBeGreaterThanOrEqual(97);
  expect((await user.get('/api/activities/on-route/track')).body).toEqual(track);
});

test('bad tracks are refused by field, and the ID of another account is never overwritten', async () => {
  const [user, other] = [await server.member(), await server.member()];
  const send = async (track) => (await user.put('/api/activities/bad', { track })).body.field;
  const [fix] = steadyTrack().entries;
  expect(await send({ activity: 'hike', entries: [] })).toBe('track.entries');
  expect(await send({ activity: 'hike', entries: [{ ...fix, lat: 91 }] })).toBe('track.entries.0.lat');
  expect(await send({ activity: 'hike', entries: [{ ...fix, timeMs: fix.timeMs * 1000 }] })).toBe(
    'track.entries',
  );
  await upload(user, {}, 'mine');
  expect((await upload(other, {}, 'mine')).code).toBe('activity_id_taken');
});
