import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { seedRoute } from '../../__tests__/seedRoute';
import { steadyTrack } from '../../__tests__/steadyTrack';
import { startTestServer } from '../../__tests__/testServer';

const HOUR_MS = 3_600_000;

// A provider's points API, which can fail after it has taken a credit.
let calls;
let answers;
const points = Fastify().put('/members/:member/credits/:id', ({ params, body }, reply) => {
  calls.push({ ...params, ...body });
  return reply.status(answers.shift() ?? 200).send({});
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
beforeEach(() => {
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

test('each way of earning nothing gives its reason, and the activity is kept', async () => {
  const user = await linked();
  expect(await upload(user, { kmh: 12 })).toMatchObject({
    pointsStatus: 'rejected',
    points: 0,
    pointsReason: 'implausible',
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
  expect((await user.get('/api/activities')).body.items).toHaveLength(3);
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
