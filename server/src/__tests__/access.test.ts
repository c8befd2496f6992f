// Every endpoint, as a guest, as another user, and as the owner of what it names.
import { randomUUID } from 'node:crypto';
import { travel } from '@sentier/core/geo/sphere';
import { afterAll, expect, test } from 'vitest';
import { uploadPicture } from '../photos/__tests__/upload';
import { seedRoute } from './seedRoute';
import { steadyTrack } from './steadyTrack';
import { startTestServer } from './testServer';

const server = await startTestServer({ LOYALTY_DEMO: 'true' });
afterAll(() => server.close());
const [owner, other, moderator] = [
  await server.member(),
  await server.member(),
  await server.member({ role: 'moderator' }),
];

const start = { lat: 45.92, lng: 6.87 };
const submission = {
  title: 'Private line',
  description: '',
  activity: 'hike',
  difficulty: null,
  isLoop: false,
  photoIds: [],
  geometry: [
    { ...start, ele: 1000 },
    { ...travel(start, 0, 900), ele: 1050 },
  ],
};
const review = { stars: 4, walkedIt: true };
const route = await seedRoute(server.db);
const submit = async (id = randomUUID()) => (await owner.put(`/api/my-routes/${id}`, submission)).body;
const [pending, toApprove, toReject, decided] = [
  await submit(),
  await submit(),
  await submit(),
  await submit(),
];
await moderator.post(`/api/moderation/versions/${decided.versionId}/reject`, { reason: 'No' });
const toWithdraw = await submit();
const [notice] = (await owner.get('/api/notices')).body.items;
const photo = await uploadPicture(owner);
await owner.put('/api/activities/own', { track: steadyTrack() });
await owner.put(`/api/favorites/${route}`);
const reviewId = (await owner.put(`/api/routes/${route}/review`, review)).body.id;

const here = '?lat=45.92&lng=6.87';
const OPEN = [200, 200, 200];
const MEMBERS = [401, 200, 200];
const MEMBERS_EMPTY = [401, 204, 204];
const OWNER = [401, 404, 200];
const refused = (status) => [401, 403, 403, status];

/** Each row: the endpoint, the statuses for a guest, another user, the owner and any moderator, and the request. */
const CALLS = [
  ['GET /api/health', OPEN],
  ['GET /api/map', OPEN],
  ['GET /api/tiles/{z}/{x}/{y}', [204, 204, 204], { url: '/api/tiles/12/0/0' }],
  ['GET /api/places', OPEN, { query: '?q=lyon' }],
  ['GET /api/routes', OPEN, { query: here }],
  ['GET /api/routes/counts', OPEN, { query: here }],
  ['GET /api/routes/pins', OPEN, { query: here }],
  ['GET /api/routes/nearest', OPEN, { query: here }],
  ['GET /api/routes/{id}', OPEN, { id: route }],
  ['GET /api/routes/{id}', [404, 404, 404], { id: pending.id }],
  ['GET /api/routes/{id}/pack', [404, 404, 404], { id: pending.id }],
  ['GET /api/routes/{id}/pack/info', OPEN, { id: route }],
  ['GET /api/routes/{id}/pack/info', [404, 404, 404], { id: pending.id }],
  ['GET /api/routes/{id}/thumbnail', [204, 204, 204], { id: route }],
  ['GET /api/routes/{id}/thumbnail', [404, 404, 404], { id: pending.id }],
  ['GET /api/routes/{id}/reviews', OPEN, { id: route }],
  ['GET /api/articles', OPEN],
  ['GET /api/articles/{id}', OPEN, { id: 'weather-fr' }],
  ['GET /api/articles/{id}/cover', OPEN, { id: 'weather-fr' }],
  [
    'POST /api/auth/sign-up',
    [200, 409, 409],
    { body: { email: 'new@example.org', password: '12345678', displayName: 'N' } },
  ],
  ['POST /api/auth/sign-in', OPEN, { body: { email: 'new@example.org', password: '12345678' } }],
  ['POST /api/auth/refresh', [401, 401, 401], { body: { refreshToken: 'unknown' } }],
  ['POST /api/auth/sign-out', [204, 204, 204], { body: { refreshToken: 'unknown' } }],
  ['GET /api/auth/deletions/{id}', OPEN, { id: owner.id }],
  ['GET /api/me', MEMBERS],
  ['PUT /api/me/password', [401, 403, 403], { body: { currentPassword: 'wrong', newPassword: '12345678' } }],
  ['PATCH /api/me', MEMBERS, { body: { betaTester: true, role: 'moderator' } }],
  ['GET /api/me/stats', MEMBERS],
  ['GET /api/paths/snap', MEMBERS, { query: '?activity=hike&fromLat=45&fromLng=6&toLat=45.01&toLng=6' }],
  ['POST /api/photos', [401, 400, 400], { body: {} }],
  ['GET /api/photos/{id}', [404, 404, 200], { id: photo }],
  ['GET /api/favorites', MEMBERS],
  ['PUT /api/favorites/{id}', MEMBERS_EMPTY, { id: route }],
  ['DELETE /api/favorites/{id}', MEMBERS_EMPTY, { id: route }],
  ['GET /api/routes/{id}/review', MEMBERS, { id: route }],
  ['PUT /api/routes/{id}/review', MEMBERS, { id: route, body: review }],
  ['PUT /api/reviews/{id}/flag', [401, 204, 403], { id: reviewId }],
  ['GET /api/activities', MEMBERS],
  ['GET /api/activities/{id}', OWNER, { id: 'own' }],
  ['GET /api/activities/{id}/track', [...OWNER, 404], { id: 'own' }],
  ['PUT /api/activities/{id}', [401, 409, 200], { id: 'own', body: { track: steadyTrack() } }],
  ['DELETE /api/activities/{id}', MEMBERS_EMPTY, { id: 'absent' }],
  ['GET /api/loyalty', MEMBERS],
  ['GET /api/loyalty/ledger', MEMBERS],
  ['GET /api/loyalty/sign-in', MEMBERS, { query: '?returnTo=web' }],
  ['GET /api/loyalty/callback', [302, 302, 302], { query: '?state=web.x' }],
  [
    'POST /api/loyalty/link',
    [401, 400, 400],
    { body: { ticket: 'forged', resultUrl: 'sentier://loyalty?code=x' } },
  ],
  ['DELETE /api/loyalty/link', MEMBERS_EMPTY],
  ['GET /api/my-routes', MEMBERS],
  ['GET /api/my-routes/{id}', OWNER, { id: pending.id }],
  ['PUT /api/my-routes/{id}', OWNER, { id: pending.id, body: submission }],
  [
    'DELETE /api/my-routes/{id}/versions/{versionId}',
    [401, 404, 204],
    { url: `/api/my-routes/${toWithdraw.id}/versions/${toWithdraw.versionId}` },
  ],
  ['GET /api/notices', MEMBERS],
  ['GET /api/moderation/routes', refused(200)],
  ['GET /api/moderation/routes/{id}', refused(200), { id: pending.id }],
  ['POST /api/moderation/versions/{id}/approve', refused(204), { id: toApprove.versionId }],
  [
    'POST /api/moderation/versions/{id}/reject',
    refused(204),
    { id: toReject.versionId, body: { reason: 'No' } },
  ],
  [
    'PUT /api/moderation/routes/{id}/professional',
    refused(204),
    { id: toApprove.id, body: { professional: true } },
  ],
  ['PUT /api/moderation/routes/{id}/hidden', refused(204), { id: toApprove.id, body: { hidden: true } }],
  ['GET /api/moderation/counts', refused(200)],
  [
    'PATCH /api/moderation/versions/{id}',
    refused(204),
    { id: toReject.versionId, body: { title: 'Mended' } },
  ],
  ['POST /api/moderation/versions/{id}/reopen', refused(204), { id: toReject.versionId }],
  [
    'PUT /api/moderation/decisions/{id}',
    refused(200),
    { id: 'one', body: { rejectReason: null, versions: [toReject.versionId] } },
  ],
  ['DELETE /api/moderation/decisions/{id}', refused(200), { id: 'one' }],
  ['GET /api/moderation/reviews', refused(200)],
  ['PUT /api/moderation/reviews/{id}/hidden', refused(204), { id: reviewId, body: { hidden: false } }],
  ['DELETE /api/routes/{id}/review', MEMBERS_EMPTY, { id: route }],
  ['DELETE /api/notices/{id}', MEMBERS_EMPTY, { id: notice.id }],
  ['DELETE /api/me', MEMBERS_EMPTY],
];

test('the table below names every endpoint of the OpenAPI page', async () => {
  const { paths } = (await server.guest.get('/api/openapi.json')).body;
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(new Set(CALLS.map(([endpoint]) => endpoint))).toEqual(new Set(served));
});

test('another user neither sees nor removes what is in the owner’s lists', async () => {
  await other.delete(`/api/favorites/${route}`);
  await other.delete(`/api/notices/${notice.id}`);
  await other.delete(`/api/routes/${route}/review`);
  const lists = ['favorites', 'activities', 'my-routes', 'notices'];
  const sizes = (user) =>
    Promise.all(lists.map(async (list) => (await user.get(`/api/${list}`)).body.items.length));
  expect([await sizes(other), await sizes(owner)]).toEqual([
    [0, 0, 0, 0],
    [1, 1, 5, 1],
  ]);
  expect((await other.get('/api/me/stats')).body.activityCount).toBe(0);
  expect((await owner.get(`/api/routes/${route}/review`)).body.review.id).toBe(reviewId);
});

test.for(CALLS)('%s answers %j', async ([endpoint, statuses, { id, url, query = '', body } = {}]) => {
  const [method, path] = endpoint.split(' ');
  const seen = [];
  for (const who of [server.guest, other, owner, moderator].slice(0, statuses.length)) {
    seen.push((await who[method.toLowerCase()]((url ?? path.replace('{id}', id)) + query, body)).status);
  }
  expect(seen).toEqual(statuses);
});
