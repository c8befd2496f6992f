import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedRoute } from '../../__tests__/seedRoute';
import { startTestServer } from '../../__tests__/testServer';
import { storedFiles, uploadPicture } from '../../photos/__tests__/upload';
import { recordDeletion } from '../deletions';
import { resumeErasures } from '../erase';
import { shortTrack } from './shortTrack';

let server, leaver, friend, tablet, ids;

/** The tables in which a text appears, in any column. */
async function tablesHolding(text) {
  const holding = [];
  for (const { name } of await server.db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(server.db);
    if (JSON.stringify(rows).includes(text)) holding.push(name);
  }
  return holding;
}

beforeAll(async () => {
  server = await startTestServer();
  const { db } = server;
  leaver = await server.member({ displayName: 'Leaver', authSubject: 'leaver@example.org' });
  friend = await server.member();
  tablet = await server.sessions.open(leaver.id);
  const own = async (more) =>
    seedRoute(db, { photoIds: [await uploadPicture(leaver)], route: { authorId: leaver.id }, ...more });
  ids = {
    published: await own(),
    pending: await own({ status: 'pending', title: 'Private plan' }),
    rejected: await own({ status: 'rejected', title: 'Private plan' }),
    others: await seedRoute(db),
    friendsPhoto: await uploadPicture(friend),
  };
  const edit = await seedRoute(db, { status: 'pending', title: 'Private plan' });
  await db.updateTable('routeVersions').set({ routeId: ids.published }).where('routeId', '=', edit).execute();

  const review = (member, routeId, body) =>
    member.put(`/api/routes/${routeId}/review`, { walkedIt: true, ...body });
  await review(leaver, ids.others, {
    stars: 1,
    text: 'Private words',
    photoIds: [await uploadPicture(leaver)],
  });
  const friends = await review(friend, ids.others, { stars: 5, photoIds: [ids.friendsPhoto] });
  await review(friend, ids.published, { stars: 4 });
  await leaver.put(`/api/reviews/${friends.body.id}/flag`);
  await leaver.put(`/api/favorites/${ids.others}`);
  await leaver.put('/api/activities/leavers-walk', { routeId: ids.others, track: shortTrack() });
  await uploadPicture(leaver);

  expect(await tablesHolding(leaver.id)).toEqual(
    expect.arrayContaining([
      'users',
      'sessions',
      'routes',
      'photos',
      'reviews',
      'reviewFlags',
      'favorites',
      'activities',
    ]),
  );
  expect((await leaver.delete('/api/me')).status).toBe(204);
});
afterAll(() => server.close());

test('no table keeps the user, their words or their unpublished routes', async () => {
  for (const trace of [
    leaver.id,
    'leaver@',
    'Leaver',
    'Private words',
    'leavers-walk',
    'Private plan',
    ids.pending,
    ids.rejected,
  ])
    expect(await tablesHolding(trace), trace).toEqual([]);
});

test("their photo files are gone, and nobody else's", () => {
  expect(storedFiles(server).sort()).toEqual([`${ids.friendsPhoto}.card.jpg`, `${ids.friendsPhoto}.jpg`]);
});

test.skipIf(process.env.DATABASE_URL)('no file of the database keeps their words, its log included', () => {
  const { DATA_DIR } = server.config;
  // Closing the file that holds SQLite's locks would drop them, so another process reads.
  const files = readdirSync(DATA_DIR).filter((name) => name.startsWith('sentier.sqlite'));
  const bytes = execFileSync(
    'cat',
    files.map((name) => path.join(DATA_DIR, name)),
    { maxBuffer: 2 ** 28 },
  );
  expect(
    ['Walker', 'leaver@', 'Private words', 'Private plan'].filter((text) => bytes.includes(text)),
  ).toEqual(['Walker']);
});

test('a published route stays, anonymous, with its reviews', async () => {
  const { body } = await server.guest.get(`/api/routes/${ids.published}`);
  expect(body).toMatchObject({
    status: 'published',
    authorId: null,
    authorName: null,
    photoIds: [],
    ratingCount: 1,
  });
});

test('their review no longer counts, in the route or in search', async () => {
  const expected = { id: ids.others, ratingAvg: 5, ratingCount: 1 };
  expect((await server.guest.get(`/api/routes/${ids.others}`)).body).toMatchObject(expected);
  await expect
    .poll(async () => (await server.guest.get('/api/routes?lat=45.92&lng=6.87')).body.items, {
      timeout: 10_000,
    })
    .toContainEqual(expect.objectContaining(expected));
});

test('every session has ended, and the other devices are told why', async () => {
  expect((await server.client(tablet.accessToken).get('/api/me')).status).toBe(401);
  const { status, body } = await server.guest.post('/api/auth/refresh', {
    refreshToken: tablet.refreshToken,
  });
  expect([status, body.code]).toEqual([401, 'account_deleted']);
});

test('a phone that has no session can still learn of the deletion', async () => {
  const ask = async ({ id }) => (await server.guest.get(`/api/auth/deletions/${id}`)).body.isDeleted;
  expect([await ask(leaver), await ask(friend)]).toEqual([true, false]);
});

test('a large account goes a little at a time, and an erasure that was cut short is finished', async () => {
  const { db } = server;
  const large = await server.member();
  for (let n = 0; n < 6; n++) await large.put(`/api/activities/large-${n}`, { track: shortTrack() });
  await db
    .updateTable('activityTracks')
    .set({ gzippedJson: Buffer.alloc(1.5e6) })
    .execute();
  await db.transaction().execute((trx) => recordDeletion(trx, large.id));
  expect((await large.put(`/api/favorites/${ids.others}`)).status).toBe(401);

  const seen = new Set();
  const erasing = resumeErasures(server.services);
  for (; !seen.has(0); await new Promise(setImmediate))
    seen.add(
      (await db.selectFrom('activities').select('id').where('userId', '=', large.id).execute()).length,
    );
  await erasing;
  expect(seen.size).toBeGreaterThan(3);
  expect(await tablesHolding(large.id)).toEqual([]);
});

test('writes that race with a deletion leave nothing behind', async () => {
  const racer = await server.member();
  const filesBefore = storedFiles(server);
  await Promise.all([
    uploadPicture(racer),
    racer.put(`/api/routes/${ids.others}/review`, { stars: 1, walkedIt: true }),
    racer.delete('/api/me'),
    racer.put(`/api/routes/${ids.published}/review`, { stars: 1, walkedIt: true }),
    racer.put(`/api/favorites/${ids.others}`),
  ]);
  expect(await tablesHolding(racer.id)).toEqual([]);
  expect(storedFiles(server)).toEqual(filesBefore);
  for (const id of [ids.others, ids.published])
    expect((await server.guest.get(`/api/routes/${id}`)).body.ratingCount).toBe(1);
});
