import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { seedRoute } from '../../__tests__/seedRoute';
import { startTestServer } from '../../__tests__/testServer';
import { approve, lineOf, reject, START, submit } from '../../submissions/__tests__/contribute';

let server, author, moderator;
beforeEach(async () => {
  server = await startTestServer();
  author = await server.member();
  moderator = await server.member({ role: 'moderator' });
});
afterEach(() => {
  vi.restoreAllMocks();
  return server.close();
});

const detail = (route) => server.guest.get(`/api/routes/${route.id}`);
const queue = async (query = '') => (await moderator.get(`/api/moderation/routes?${query}`)).body;
const noticesOf = async (user) => (await user.get('/api/notices')).body.items;
const hide = (route, hidden, by = moderator) =>
  by.put(`/api/moderation/routes/${route.id}/hidden`, { hidden });
const badge = (route, professional, by = moderator) =>
  by.put(`/api/moderation/routes/${route.id}/professional`, { professional });
const search = async () =>
  (await server.guest.get(`/api/routes?lat=${START.lat}&lng=${START.lng}`)).body.items;
const found = () => expect.poll(search, { timeout: 10_000 });

async function publish(changes, by = author) {
  const version = await submit(by, changes);
  expect((await approve(moderator, version)).status).toBe(204);
  return version;
}

test('an approved route leaves the queue, enters search and is told to its author alone', async () => {
  const version = await submit(author);
  expect(await queue()).toMatchObject({ items: [version], nextCursor: null, total: 1 });
  expect((await moderator.get(`/api/moderation/routes/${version.id}`)).body.geometry).toHaveLength(21);

  await approve(moderator, version);
  expect((await queue()).items).toHaveLength(0);
  await found().toMatchObject([{ id: version.id, status: 'published' }]);
  expect(await noticesOf(author)).toMatchObject([
    { kind: 'route_approved', routeId: version.id, routeTitle: 'Up the valley', reason: null },
  ]);
  expect(await noticesOf(moderator)).toEqual([]);
});

test('a rejection needs a reason, which its author reads before resubmitting', async () => {
  const version = await submit(author);
  expect(await reject(moderator, version, '  ')).toMatchObject({ status: 400, body: { field: 'reason' } });
  await reject(moderator, version, 'Crosses private land');
  expect((await author.get('/api/my-routes')).body.items).toMatchObject([
    { status: 'rejected', rejectReason: 'Crosses private land' },
  ]);
  expect(await noticesOf(author)).toMatchObject([{ kind: 'route_rejected', reason: 'Crosses private land' }]);
  expect((await detail(version)).status).toBe(404);
  expect((await queue('queue=submitted')).items).toEqual([]);
  expect(await submit(author, {}, version.id)).toMatchObject({ status: 'pending', rejectReason: null });
});

test('a notice waits until its own user acknowledges it', async () => {
  await publish();
  const [notice] = await noticesOf(author);
  await moderator.delete(`/api/notices/${notice.id}`);
  expect(await noticesOf(author)).toEqual([notice]);
  for (let i = 0; i < 2; i++) expect((await author.delete(`/api/notices/${notice.id}`)).status).toBe(204);
  expect(await noticesOf(author)).toEqual([]);
});

test('the published version stays while its edit is pending, and once the edit is rejected', async () => {
  const route = await publish();
  const before = (await detail(route)).body;
  const edit = await submit(author, { title: 'Further up', geometry: lineOf(3000) }, route.id);
  expect(edit).toMatchObject({ status: 'pending', liveStatus: 'published' });
  expect((await detail(route)).body).toEqual(before);
  await reject(moderator, edit);
  expect((await detail(route)).body).toEqual(before);
  await found().toMatchObject([{ title: 'Up the valley' }]);
});

test('an approved edit keeps reviews and favorites, and is newer even if the clock stands still', async () => {
  vi.spyOn(Date, 'now').mockReturnValue(Date.now());
  const route = await publish();
  const fan = await server.member();
  await fan.put(`/api/favorites/${route.id}`);
  await fan.put(`/api/routes/${route.id}/review`, { stars: 4, walkedIt: true });
  const before = (await detail(route)).body;

  await approve(moderator, await submit(author, { title: 'Further up', geometry: lineOf(3000) }, route.id));
  const after = (await detail(route)).body;
  expect(after).toMatchObject({ title: 'Further up', distanceM: 3000, ratingAvg: 4, ratingCount: 1 });
  expect(Date.parse(after.updatedAt)).toBeGreaterThan(Date.parse(before.updatedAt));
  expect((await fan.get('/api/favorites')).body.items).toMatchObject([{ title: 'Further up' }]);
  expect((await author.get('/api/my-routes')).body.items).toHaveLength(1);
});

test('a version that its author replaced can no longer be decided', async () => {
  const seen = await submit(author);
  const replacement = await submit(author, { title: 'Something else' }, seen.id);
  for (const decide of [approve, reject]) {
    expect(await decide(moderator, seen)).toMatchObject({ status: 409, body: { code: 'already_decided' } });
  }
  expect((await queue()).items).toMatchObject([replacement]);
  expect(await noticesOf(author)).toEqual([]);
});

test('of moderators who act at once, one succeeds and one notice is sent', async () => {
  const imported = await seedRoute(server.db, { status: 'pending' });
  const versions = [await submit(author), (await moderator.get(`/api/moderation/routes/${imported}`)).body];
  for (const version of versions) {
    const answers = await Promise.all(
      [approve, reject, approve, reject].map(async (act) =>
        act(await server.member({ role: 'moderator' }), version),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 409, 409, 409]);
  }
  expect(await noticesOf(author)).toHaveLength(1);
});

test('a double tap acts once, and blames nobody', async () => {
  const twice = async (act) => (await Promise.all([act(), act()])).map(({ status }) => status);
  const [first, second] = [await submit(author), await submit(author)];
  expect(await twice(() => approve(moderator, first))).toEqual([204, 204]);
  expect(await twice(() => reject(moderator, second))).toEqual([204, 204]);
  expect(await twice(() => hide(first, true))).toEqual([204, 204]);
  expect(await noticesOf(author)).toHaveLength(2);
  expect((await approve(moderator, second)).status).toBe(409);
});

test('an edit that races with an approval is never published unseen', async () => {
  for (let round = 0; round < 10; round++) {
    const seen = await submit(author);
    const editing = submit(author, { title: 'Unseen' }, seen.id);
    await new Promise((resolve) => setTimeout(resolve, round * 2));
    const [approval] = await Promise.all([approve(moderator, seen), editing]);
    expect((await detail(seen)).body.title).toBe(approval.status === 204 ? 'Up the valley' : undefined);
    expect((await author.get(`/api/my-routes/${seen.id}`)).body).toMatchObject({
      title: 'Unseen',
      status: 'pending',
    });
  }
});

test('a hidden route is withdrawn until it is restored, with no change of version', async () => {
  const route = await publish();
  await author.put(`/api/favorites/${route.id}`);
  const before = (await detail(route)).body;
  await found().toHaveLength(1);
  await hide(route, true);
  expect(await detail(route)).toMatchObject({ status: 410, body: { code: 'withdrawn' } });
  await found().toEqual([]);
  expect((await author.get('/api/favorites')).body.items).toMatchObject([{ status: 'hidden' }]);
  expect((await queue('queue=hidden')).items).toMatchObject([{ id: route.id, status: 'hidden' }]);
  await hide(route, false);
  expect((await detail(route)).body).toEqual(before);
  await found().toHaveLength(1);
  expect((await hide(await submit(author), true)).status).toBe(404);
});

test('an edit brings a hidden route back only once it is approved', async () => {
  const route = await publish();
  await hide(route, true);
  const edit = await submit(author, {}, route.id);
  expect(edit).toMatchObject({ status: 'pending', liveStatus: 'hidden' });
  expect((await detail(route)).status).toBe(410);
  await approve(moderator, edit);
  expect((await detail(route)).status).toBe(200);
});

test("the badge shows on all of an author's routes, later ones too, and on nobody else's", async () => {
  const earlier = await publish({ title: 'Earlier' });
  const other = await publish({ title: 'Other' }, await server.member());
  await badge(await submit(author), true);
  const later = await publish({ title: 'Later' });
  const sources = () =>
    Promise.all([earlier, later, other].map(async (route) => (await detail(route)).body.source));
  expect(await sources()).toEqual(['professional', 'professional', 'community']);
  await found().toContainEqual(expect.objectContaining({ title: 'Earlier', source: 'professional' }));
  await badge(later, false);
  expect(await sources()).toEqual(['community', 'community', 'community']);
});

test('the badge of an imported route goes on that route alone', async () => {
  const routes = [{ id: await seedRoute(server.db) }, { id: await seedRoute(server.db) }];
  await badge(routes[0], true);
  expect((await detail(routes[0])).body.source).toBe('professional');
  expect((await detail(routes[1])).body.source).toBe('community');
});

test('the queue pages through routes imported in one instant, while they are being decided', async () => {
  vi.spyOn(Date, 'now').mockReturnValue(Date.now());
  const submitted = await submit(author);
  const ids = [];
  for (let i = 0; i < 25; i++) ids.push(await seedRoute(server.db, { status: 'pending' }));
  expect((await queue('limit=100')).items).toHaveLength(26);
  expect((await queue('queue=submitted')).items).toMatchObject([submitted]);
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await queue(`queue=imported&limit=4${cursor && `&cursor=${cursor}`}`);
    seen.push(...page.items.map(({ id }) => id));
    expect((await approve(moderator, page.items[0])).status).toBe(204);
    cursor = page.nextCursor;
  }
  expect(seen.sort()).toEqual(ids.sort());
});

test.each([
  [true, 0],
  [false, 1],
])('a flagged review leaves the queue with hidden: %s', async (hidden, ratingCount) => {
  const route = await publish();
  const { body: review } = await author.put(`/api/routes/${route.id}/review`, { stars: 1, walkedIt: true });
  await (await server.member()).put(`/api/reviews/${review.id}/flag`);
  const flagged = async () => (await moderator.get('/api/moderation/reviews')).body.items;
  expect(await flagged()).toMatchObject([{ id: review.id, routeTitle: 'Up the valley', flagCount: 1 }]);
  expect((await moderator.put(`/api/moderation/reviews/${review.id}/hidden`, { hidden })).status).toBe(204);
  expect(await flagged()).toEqual([]);
  expect((await detail(route)).body.ratingCount).toBe(ratingCount);
});

test('walkers and guests cannot moderate, not even their own route', async () => {
  const version = await submit(author);
  for (const [caller, status] of [
    [author, 403],
    [server.guest, 401],
  ]) {
    const answers = await Promise.all([
      caller.get('/api/moderation/routes'),
      caller.get(`/api/moderation/routes/${version.id}`),
      approve(caller, version),
      reject(caller, version),
      hide(version, true, caller),
      badge(version, true, caller),
      caller.get('/api/moderation/reviews'),
      caller.put('/api/moderation/reviews/any/hidden', { hidden: true }),
    ]);
    expect(new Set(answers.map((answer) => answer.status))).toEqual(new Set([status]));
  }
});
