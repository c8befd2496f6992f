import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { MAX_ROUTE_POINTS } from '@sentier/core/route/model';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { seedRoute } from '../../__tests__/seedRoute';
import { startTestServer } from '../../__tests__/testServer';
import { uploadPicture } from '../../photos/__tests__/upload';
import { approve, lineOf, reject, submission, submit } from './contribute';

let server, author, moderator;
beforeAll(async () => {
  server = await startTestServer();
  moderator = await server.member({ role: 'moderator' });
});
beforeEach(async () => {
  author = await server.member();
});
afterAll(() => server.close());

const mine = async (user = author) => (await user.get('/api/my-routes')).body;
const send = (changes, id = randomUUID()) => author.put(`/api/my-routes/${id}`, submission(changes));
const flat = (line) => line.map(({ lat, lng }) => ({ lat, lng }));

test('a submission is pending, with figures that the server worked out', async () => {
  const version = await submit(author, { title: '  <b>Up</b> & over  ', distanceM: 1, status: 'published' });
  expect(version).toMatchObject({
    title: '<b>Up</b> & over',
    status: 'pending',
    liveStatus: null,
    source: 'community',
    distanceM: 2000,
    gainM: 100,
    durationMin: 34,
  });
  expect(await mine()).toEqual({ items: [version], nextCursor: null });
});

test('a blank difficulty follows the rule, and is still blank when the route is edited', async () => {
  const geometry = lineOf(2000, { gainM: 950 });
  const read = async (difficulty) =>
    (await author.get(`/api/my-routes/${(await submit(author, { geometry, difficulty })).id}`)).body;
  expect(await read(null)).toMatchObject({ difficulty: 'hard', difficultyStated: false });
  expect(await read('easy')).toMatchObject({ difficulty: 'easy', difficultyStated: true });
});

test('a submitted line gets the figures and turns of the same line imported', async () => {
  const north = lineOf(1000);
  const corner = north.at(-1);
  const geometry = [...north, { ...corner, lng: corner.lng + 0.01, ele: 1060 }];
  const file = path.join(server.sandbox.dir, 'corner.geojson');
  const coordinates = geometry.map(({ lat, lng, ele }) => [lng, lat, ele]);
  const feature = {
    type: 'Feature',
    properties: { name: 'Corner' },
    geometry: { type: 'LineString', coordinates },
  };
  writeFileSync(file, JSON.stringify(feature));
  expect(await server.sandbox.sentier('import', '--activity', 'hike', file)).toMatchObject({ code: 0 });
  const [imported] = (await moderator.get('/api/moderation/routes?queue=imported')).body.items;

  const figuresOf = async ({ id }) => {
    const { body } = await moderator.get(`/api/moderation/routes/${id}`);
    const turns = body.instructions.map(({ maneuver, distanceFromStartM }) => [maneuver, distanceFromStartM]);
    return [body.distanceM, body.gainM, body.lossM, body.durationMin, body.difficulty, turns];
  };
  const submitted = await figuresOf(await submit(author, { geometry }));
  expect(submitted).toEqual(await figuresOf(imported));
  expect(submitted.at(-1)).toContainEqual(['right', 1000]);
});

test('a repeated submission makes no second route or version, even at once or after approval', async () => {
  const id = randomUUID();
  const [first, ...repeats] = await Promise.all([1, 2, 3, 4].map(() => submit(author, {}, id)));
  expect(repeats).toEqual([first, first, first]);
  expect((await approve(moderator, first)).status).toBe(204);
  expect(await submit(author, {}, id)).toMatchObject({ versionId: first.versionId, status: 'published' });
  expect((await mine()).items).toHaveLength(1);
});

test.each([
  ['title', 'invalid', { title: ' ab ' }],
  ['title', 'invalid', { title: 'x'.repeat(81) }],
  ['title', 'invalid', { title: 'a\0\u200bb' }],
  ['shape', 'invalid', { shape: 'square' }],
  ['description', 'invalid', { description: 'x'.repeat(20_001) }],
  ['activity', 'invalid', { activity: 'ski' }],
  ['difficulty', 'invalid', { difficulty: 'extreme' }],
  ['ascentM', 'invalid', { ascentM: -1 }],
  ['photoIds', 'photo_unknown', { photoIds: ['nothing'] }],
  ['geometry', 'invalid', { geometry: lineOf(2000).slice(0, 1) }],
  ['geometry', 'invalid', { geometry: Array(MAX_ROUTE_POINTS + 1).fill(0) }],
  [
    'geometry.1.lat',
    'invalid',
    {
      geometry: [
        { lat: 45, lng: 6 },
        { lat: 91, lng: 6 },
      ],
    },
  ],
  ['geometry', 'route_too_short', { geometry: lineOf(499) }],
  ['geometry', 'outside_france', { geometry: lineOf(2000, { start: { lat: 46.2, lng: 7.35 } }) }],
  ['geometry', 'no_elevation', { geometry: flat(lineOf(2000)) }],
])('a bad %s is refused as %s, and nothing is stored (%#)', async (field, code, changes) => {
  const { status, body } = await send(changes);
  expect([400, 422]).toContain(status);
  expect(body).toMatchObject({ field, code });
  expect(
    await server.db.selectFrom('routes').select('id').where('authorId', '=', author.id).execute(),
  ).toEqual([]);
});

test.each([
  ['exactly 500 m between two points', { geometry: lineOf(500, { points: 2 }) }, { distanceM: 500 }],
  [
    'a start on Réunion',
    { geometry: lineOf(900, { start: { lat: -21.13, lng: 55.47 } }) },
    { distanceM: 900 },
  ],
  ['a stated ascent where no height is known', { geometry: flat(lineOf(900)), ascentM: 420 }, { gainM: 420 }],
  ['the most points', { geometry: lineOf(300_000, { points: MAX_ROUTE_POINTS }) }, { distanceM: 300_000 }],
])(
  '%s is accepted',
  async (_, changes, expected) => {
    expect(await submit(author, changes)).toMatchObject(expected);
  },
  60_000,
);

test('an author may correct the shape, and a program may still say whether it is a loop', async () => {
  const geometry = [...lineOf(1000), ...lineOf(1000).toReversed()];
  const shapeFor = async (changes) => (await submit(author, { geometry, ...changes })).shape;
  expect(await shapeFor({ isLoop: undefined })).toBe('out_and_back');
  expect(await shapeFor({ shape: 'loop' })).toBe('loop');
  expect(await shapeFor({ geometry: lineOf(1000), isLoop: true })).toBe('loop');
});

test.each([
  ['heights', {}, {}],
  ['a stated ascent', { geometry: flat(lineOf(900)), ascentM: 420 }, { ascentM: 420 }],
])(
  'an edit of a route with %s that changes nothing makes no version, and takes back one that did',
  async (_, first, again) => {
    const version = await submit(author, { ...first, photoIds: [await uploadPicture(author)] });
    const { geometry, shape, photoIds } = (await author.get(`/api/my-routes/${version.id}`)).body;
    const edit = (changes) => submit(author, { geometry, shape, photoIds, ...again, ...changes }, version.id);
    expect(await edit()).toEqual(version);
    await approve(moderator, version);
    for (const changes of [
      { title: 'Another' },
      { difficulty: 'easy' },
      { photoIds: [] },
      { geometry: geometry.slice(1) },
    ]) {
      expect((await edit(changes)).status).toBe('pending');
      expect(await edit()).toMatchObject({ versionId: version.versionId, status: 'published' });
      expect((await mine()).items).toHaveLength(1);
    }
  },
);

test('an author withdraws a pending version, but not a published one, nor that of another', async () => {
  const withdraw = async ({ id, versionId }, user = author) =>
    (await user.delete(`/api/my-routes/${id}/versions/${versionId}`)).status;
  const version = await submit(author);
  expect([await withdraw(version, moderator), await withdraw(version), await withdraw(version)]).toEqual([
    404, 204, 404,
  ]);
  expect((await mine()).items).toEqual([]);
  expect((await approve(moderator, version)).status).toBe(409);

  const published = await submit(author, {}, version.id);
  await approve(moderator, published);
  expect(await withdraw(published)).toBe(409);
  expect(await withdraw(await submit(author, { title: 'Edited' }, version.id))).toBe(204);
  expect((await mine()).items).toMatchObject([{ versionId: published.versionId, status: 'published' }]);
});

describe('what is not published', () => {
  async function statusesFor(caller, routeId, photoId) {
    const paths = ['', '/pack', '/pack/info', '/reviews'].map((rest) => `/api/routes/${routeId}${rest}`);
    const answers = await Promise.all([...paths, `/api/photos/${photoId}`].map((url) => caller.get(url)));
    return answers.map(({ status, body }) => `${status} ${body?.code}`);
  }

  test('is closed to guests and other users, with its photos and pack, pending or rejected', async () => {
    const stranger = await server.member();
    const photoId = await uploadPicture(author);
    const version = await submit(author, { photoIds: [photoId] });
    for (const decide of [() => {}, () => reject(moderator, version)]) {
      await decide();
      for (const caller of [server.guest, stranger]) {
        expect(await statusesFor(caller, version.id, photoId)).toEqual(Array(5).fill('404 not_found'));
      }
      expect((await server.guest.get(`/api/my-routes/${version.id}`)).status).toBe(401);
      expect((await stranger.get(`/api/my-routes/${version.id}`)).status).toBe(404);
      expect((await stranger.put(`/api/favorites/${version.id}`)).status).toBe(404);
      expect((await mine(stranger)).items).toEqual([]);
      for (const caller of [author, moderator])
        expect((await caller.get(`/api/photos/${photoId}`)).status).toBe(200);
    }
  });

  test("stays closed when it is the edit of a published route, until the edit's approval", async () => {
    const route = await submit(author);
    await approve(moderator, route);
    const photoId = await uploadPicture(author);
    const edit = await submit(author, { title: 'Secret', photoIds: [photoId] }, route.id);
    const seen = async () => [
      (await server.guest.get(`/api/routes/${route.id}`)).body.title,
      (await server.guest.get(`/api/photos/${photoId}`)).status,
    ];
    expect(await seen()).toEqual(['Up the valley', 404]);
    expect((await server.guest.get(`/api/routes/${edit.versionId}`)).status).toBe(404);
    await approve(moderator, edit);
    expect(await seen()).toEqual(['Secret', 200]);
  });

  test('includes the photo of a draft, which even a moderator cannot read, nor anyone attach', async () => {
    const photoId = await uploadPicture(await server.member());
    expect((await moderator.get(`/api/photos/${photoId}`)).status).toBe(404);
    expect((await send({ photoIds: [photoId] })).body.code).toBe('photo_unknown');
  });
});

test("nobody edits another's route, or an imported one", async () => {
  const owner = await server.member();
  const theirs = await submit(owner);
  for (const id of [theirs.id, await seedRoute(server.db)]) {
    expect((await send({ title: 'Mine now' }, id)).status).toBe(404);
  }
  expect((await mine(owner)).items).toEqual([theirs]);
});
