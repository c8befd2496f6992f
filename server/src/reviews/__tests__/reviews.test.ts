import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { seedRoute } from '../../__tests__/seedRoute';
import { startTestServer } from '../../__tests__/testServer';
import { shortTrack } from '../../accounts/__tests__/shortTrack';
import { uploadPicture } from '../../photos/__tests__/upload';
import { reviewQueue, settleReview } from '../flags';

let server, members, routeId;
beforeAll(async () => {
  server = await startTestServer();
  members = await Promise.all(
    Array.from({ length: 12 }, (_, n) => server.member({ displayName: `Walker ${n}` })),
  );
});
beforeEach(async () => {
  routeId = await seedRoute(server.db);
});
afterAll(() => server.close());

const write = (member, review) => member.put(`/api/routes/${routeId}/review`, { walkedIt: true, ...review });
const remove = (member) => member.delete(`/api/routes/${routeId}/review`);
const flag = (member, { id }) => member.put(`/api/reviews/${id}/flag`);
const list = async (query = '', caller = server.guest) =>
  (await caller.get(`/api/routes/${routeId}/reviews${query}`)).body;
const queue = async (name = 'flagged') =>
  (await reviewQueue(server.db, { queue: name, limit: 100 })).items.filter(
    (item) => item.routeId === routeId,
  );
async function rating() {
  const { ratingAvg, ratingCount } = (await server.guest.get(`/api/routes/${routeId}`)).body;
  return [ratingAvg, ratingCount];
}

describe('writing', () => {
  test('a later review replaces the earlier, and the rating follows through deletion', async () => {
    await write(members[0], { stars: 5, text: 'Superbe' });
    await write(members[1], { stars: 4 });
    expect(await rating()).toEqual([4.5, 2]);
    await write(members[0], { stars: 1, text: ' Éboulement <b>au col</b> ' });
    expect(await rating()).toEqual([2.5, 2]);
    expect((await list()).items).toContainEqual(
      expect.objectContaining({ authorName: 'Walker 0', text: 'Éboulement <b>au col</b>' }),
    );
    await remove(members[1]);
    expect(await rating()).toEqual([1, 1]);
    await remove(members[0]);
    expect(await rating()).toEqual([0, 0]);
  });

  test("one's own activity on that very route stands in for the confirmation", async () => {
    const walk = (member, onRouteId) =>
      member.put(`/api/activities/${randomUUID()}`, { routeId: onRouteId, track: shortTrack() });
    await walk(members[0], routeId);
    await walk(members[1], await seedRoute(server.db));
    expect((await write(members[0], { stars: 4, walkedIt: false })).status).toBe(200);
    expect((await write(members[1], { stars: 4, walkedIt: false })).body.code).toBe('not_walked');
  });

  test('sending the same review again changes nothing', async () => {
    const review = { stars: 3, text: 'x'.repeat(1000), photoIds: [await uploadPicture(members[0])] };
    const { body } = await write(members[0], review);
    expect(body).toMatchObject(review);
    expect((await write(members[0], review)).body).toEqual(body);
  });

  test('one that waited offline does not replace a newer one, and a clock set ahead blocks nothing', async () => {
    await write(members[0], { stars: 2, writtenAt: '2099-01-01T00:00:00Z' });
    expect((await write(members[0], { stars: 4 })).status).toBe(200);
    const stale = await write(members[0], {
      stars: 1,
      writtenAt: new Date(Date.now() - 3_600_000).toISOString(),
    });
    expect([stale.status, stale.body.code]).toEqual([409, 'newer_review']);
    expect(await rating()).toEqual([4, 1]);
  });

  test.each([
    ['stars', 0],
    ['stars', 6],
    ['stars', 2.5],
    ['text', 'x'.repeat(1001)],
    ['photoIds', ['a', 'b', 'c', 'd']],
    ['walkedIt', false],
  ])('a bad %s is named', async (field, value) => {
    const { status, body } = await write(members[0], { stars: 3, [field]: value });
    expect([status, body.field]).toEqual([400, field]);
  });

  test.each([
    [404, { status: 'pending' }],
    [410, { route: { hidden: 1 } }],
  ])('a route that is not public answers %i', async (status, route) => {
    routeId = await seedRoute(server.db, route);
    expect((await write(members[0], { stars: 3 })).status).toBe(status);
    expect((await server.guest.get(`/api/routes/${routeId}/reviews`)).status).toBe(status);
  });
});

describe('flags', () => {
  let review;
  const flagBy = (...indexes) => Promise.all(indexes.map((n) => flag(members[n], review)));
  beforeEach(async () => {
    await server.db.deleteFrom('reviewFlags').execute();
    review = (await write(members[0], { stars: 1, text: 'Buy my boots' })).body;
    await write(members[1], { stars: 5 });
  });

  test('it takes three different users, none of them the author, to hide a review', async () => {
    expect((await flag(members[0], review)).body.code).toBe('own_review');
    await flagBy(1, 1, 1, 2);
    expect(await rating()).toEqual([3, 2]);
    expect(await queue()).toMatchObject([
      { id: review.id, flagCount: 2, hidden: false, routeTitle: 'Straight north' },
    ]);
    const flaggedBy = async (member) =>
      (await list('', member)).items.find(({ id }) => id === review.id).flaggedByMe;
    expect([await flaggedBy(members[1]), await flaggedBy(members[3])]).toEqual([true, false]);

    await flagBy(3);
    expect(await rating()).toEqual([5, 1]);
    expect((await list()).items.map(({ stars }) => stars)).toEqual([5]);
    expect((await members[0].get(`/api/routes/${routeId}/review`)).body.review.hidden).toBe(true);
  });

  test('once restored, the same users cannot hide the same words again', async () => {
    await flagBy(1, 2, 3);
    await settleReview(server.db, review.id, { hidden: false });
    await flagBy(1, 2, 3);
    expect([await rating(), await queue()]).toEqual([[3, 2], []]);
    await write(members[0], { stars: 1, text: 'Buy my poles' });
    await flagBy(1, 2, 3);
    expect(await rating()).toEqual([5, 1]);
  });

  test('new flags bring a restored review back to the queue, but never hide it', async () => {
    const leaver = await server.member();
    await flag(leaver, review);
    await settleReview(server.db, review.id, { hidden: false });
    await leaver.delete('/api/me');
    await flagBy(4, 5, 6, 7);
    expect(await rating()).toEqual([3, 2]);
    expect(await queue()).toMatchObject([{ hidden: false, flagCount: 4 }]);
  });

  test('a review that a moderator hid has a queue, and can be restored', async () => {
    await flagBy(1);
    await settleReview(server.db, review.id, { hidden: true });
    expect(await queue('hidden')).toMatchObject([{ id: review.id }]);
    await settleReview(server.db, review.id, { hidden: false });
    expect([await rating(), await queue('hidden')]).toEqual([[3, 2], []]);
  });

  test('a member raises five flags an hour, and a sixth counts for nothing', async () => {
    const statuses = [];
    for (const member of members.slice(3, 9))
      statuses.push((await flag(members[2], (await write(member, { stars: 3 })).body)).status);
    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
    expect(await queue()).toHaveLength(5);
    expect(Number((await flag(members[2], review)).headers['retry-after'])).toBeGreaterThan(3500);
  });

  test('the author cannot undo a hiding, but a rewrite goes back to the moderators', async () => {
    await flagBy(1);
    await settleReview(server.db, review.id, { hidden: true });
    expect([await rating(), await queue()]).toEqual([[5, 1], []]);
    expect((await remove(members[0])).body.code).toBe('review_hidden');
    await write(members[0], { stars: 2, text: 'Steep' });
    expect(await rating()).toEqual([5, 1]);
    expect(await queue()).toMatchObject([{ text: 'Steep', hidden: true }]);
  });

  test('a verdict can be repeated, and a second moderator is told of the first', async () => {
    await flagBy(1);
    await settleReview(server.db, review.id, { hidden: true });
    await settleReview(server.db, review.id, { hidden: true });
    await expect(
      settleReview(server.db, review.id, { hidden: false, ifFlagged: true }),
    ).rejects.toMatchObject({
      code: 'review_settled',
    });
  });
});

test('the rating is true after writes, rewrites, flags and deletions that all come at once', async () => {
  const leavers = await Promise.all([1, 2, 3].map(() => server.member()));
  const first = await Promise.all([...members, ...leavers].map((member) => write(member, { stars: 1 })));
  const answers = await Promise.all([
    ...members
      .slice(0, 8)
      .flatMap((member) => [write(member, { stars: 4 }), write(member, { stars: 4, text: 'Again' })]),
    ...members.slice(4, 8).map((member) => flag(member, first[0].body)),
    ...members.slice(8, 10).map(remove),
    ...leavers.map((member) => member.delete('/api/me')),
  ]);
  expect(answers.filter(({ status }) => status >= 400)).toEqual([]);
  // Seven reviews of 4 stars are left, and two of 1.
  expect(await rating()).toEqual([3.33, 9]);
  expect((await list()).items).toHaveLength(9);
});

test('pages neither repeat nor skip reviews of the same instant, while new ones arrive', async () => {
  await Promise.all(members.slice(1).map((member) => write(member, { stars: 3 })));
  await server.db.updateTable('reviews').set({ createdAt: 1000 }).where('routeId', '=', routeId).execute();
  let page = await list('?limit=4');
  const authors = page.items.map(({ authorId }) => authorId);
  await write(members[0], { stars: 5 });
  while (page.nextCursor) {
    page = await list(`?limit=4&cursor=${page.nextCursor}`);
    authors.push(...page.items.map(({ authorId }) => authorId));
  }
  expect(authors.sort()).toEqual(
    members
      .slice(1)
      .map(({ id }) => id)
      .sort(),
  );
});
