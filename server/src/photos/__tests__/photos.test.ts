import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { seedRoute } from '../../__tests__/seedRoute';
import { startTestServer } from '../../__tests__/testServer';
import { settleReview } from '../../reviews/flags';
import { sweepPhotos } from '../cleanUp';
import { picture, sendFile, storedFiles, uploadPicture } from './upload';

let server, owner, stranger, moderator;
beforeAll(async () => {
  server = await startTestServer();
  [owner, stranger] = [await server.member(), await server.member()];
  moderator = await server.member({ role: 'moderator' });
});
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

const filesOf = (id) => storedFiles(server).filter((name) => name.startsWith(id));

/** A small PNG whose header claims another size. */
async function pngClaiming(width, height, options = {}) {
  const png = await picture().png(options).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('an upload', () => {
  test('is turned upright, shrunk, and stripped of its metadata', async () => {
    const sideways = await picture(3200, 2400)
      .composite([
        { input: { create: { width: 1600, height: 2400, channels: 3, background: 'red' } }, left: 0, top: 0 },
      ])
      .withExif({
        IFD0: { Make: 'Pocket camera' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 55/1 0/1' },
      })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(sideways.includes('Pocket camera')).toBe(true);
    const { body } = await sendFile(owner, sideways);
    expect(body).toMatchObject({ width: 1200, height: 1600 });

    for (const [size, height] of [
      ['full', 1600],
      ['card', 720],
    ]) {
      const { raw, headers } = await owner.get(`/api/photos/${body.id}?size=${size}`);
      const stored = await sharp(raw).metadata();
      expect(headers['content-type']).toBe('image/jpeg');
      expect([stored.height, stored.exif, stored.xmp, stored.orientation]).toEqual([
        height,
        undefined,
        undefined,
        undefined,
      ]);
      const [topRightRed] = await sharp(raw)
        .extract({ left: stored.width - 1, top: 0, width: 1, height: 1 })
        .raw()
        .toBuffer();
      expect(topRightRed).toBeGreaterThan(240);
    }
  });

  test.each([
    ['a PNG', (image) => image.png()],
    ['a WebP', (image) => image.webp()],
    ['a CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
    ['a progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ])('may be %s', async (_, save) => {
    const { body } = await sendFile(owner, await save(picture(64, 48)).toBuffer());
    const stored = await sharp((await owner.get(`/api/photos/${body.id}`)).raw).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', space: 'srgb', width: 64, height: 48 });
  });

  test('makes one photo when it is repeated, even at the same moment', async () => {
    const bytes = await picture().jpeg().toBuffer();
    const before = storedFiles(server).length;
    const answers = [
      ...(await Promise.all([1, 2, 3].map(() => sendFile(owner, bytes)))),
      await sendFile(owner, bytes),
    ];
    const [{ body }] = answers;
    expect(answers.map((answer) => answer.body)).toEqual([body, body, body, body]);
    expect(storedFiles(server).length - before).toBe(2);
    expect((await sendFile(stranger, bytes)).body.id).not.toBe(body.id);
  });

  const noise = () =>
    sharp({ create: { width: 400, height: 400, channels: 3, noise: { type: 'gaussian' } } });
  test.each([
    ['over 20 MB', 413, 'photo_too_large', () => Buffer.alloc(20 * 2 ** 20 + 1)],
    ['a pixel bomb', 413, 'photo_too_many_pixels', () => pngClaiming(16_000, 16_000)],
    ['one endless row', 413, 'photo_too_many_pixels', () => pngClaiming(1_000_000, 1)],
    [
      'too large to decode whole',
      413,
      'photo_too_many_pixels',
      () => pngClaiming(4000, 4000, { progressive: true }),
    ],
    ['empty', 415, 'photo_unreadable', () => Buffer.alloc(0)],
    ['text', 415, 'photo_unreadable', () => Buffer.from('Bonjour')],
    [
      'an SVG',
      415,
      'photo_unreadable',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    [
      'a JPEG cut short',
      415,
      'photo_unreadable',
      async () => (await noise().jpeg().toBuffer()).subarray(0, 5000),
    ],
    [
      'a PNG cut short',
      415,
      'photo_unreadable',
      async () => (await noise().png().toBuffer()).subarray(0, 50_000),
    ],
  ])('that is %s is refused, and leaves nothing', async (_, status, code, bytes) => {
    const before = storedFiles(server);
    const answer = await sendFile(owner, await bytes());
    expect([answer.status, answer.body.code, answer.body.field]).toEqual([status, code, 'photo']);
    expect(storedFiles(server)).toEqual(before);
    expect(await server.db.selectFrom('photos').select('id').where('ownerId', 'is', null).execute()).toEqual(
      [],
    );
  });

  test.each([
    ['JSON', { photo: 'x' }, {}],
    ['a form with no file', '--b--\r\n', { 'content-type': 'multipart/form-data; boundary=b' }],
    ['a form with no boundary', 'x', { 'content-type': 'multipart/form-data' }],
    [
      'a form cut short',
      '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc',
      { 'content-type': 'multipart/form-data; boundary=b' },
    ],
  ])('as %s names the field', async (_, payload, headers) => {
    const { status, body } = await owner.post('/api/photos', payload, headers);
    expect([status, body.field]).toEqual([400, 'photo']);
  });

  test('is put off while 100 others are attached to nothing', async () => {
    const hoarder = await server.member();
    const loose = (_, n) => ({
      id: `loose-${n}`,
      ownerId: hoarder.id,
      storagePath: 'none',
      keptUntil: Date.now() + 60_000,
    });
    await server.db
      .insertInto('photos')
      .values(Array.from({ length: 100 }, loose))
      .execute();
    const { status, body } = await sendFile(hoarder, await picture().jpeg().toBuffer());
    expect([status, body.code]).toEqual([429, 'too_many_loose_photos']);
  });
});

describe('who sees a photo', () => {
  async function audience(id) {
    const callers = Object.entries({ guest: server.guest, stranger, moderator, owner });
    const answers = await Promise.all(callers.map(([, caller]) => caller.get(`/api/photos/${id}`)));
    return callers.filter((_, i) => answers[i].status === 200).map(([name]) => name);
  }
  const EVERYONE = ['guest', 'stranger', 'moderator', 'owner'];

  test('attached to nothing', async () => {
    const id = await uploadPicture(owner);
    expect(await audience(id)).toEqual(['owner']);
    expect((await owner.get(`/api/photos/${id}`)).headers['cache-control']).toBe('no-store');
  });

  test.each([
    ['pending', 0, ['moderator', 'owner']],
    ['rejected', 0, ['moderator', 'owner']],
    ['published', 0, EVERYONE],
    ['published', 1, ['moderator', 'owner']],
  ])('on a %s route (hidden: %i)', async (status, hidden, expected) => {
    const id = await uploadPicture(owner);
    await seedRoute(server.db, { status, photoIds: [id], route: { authorId: owner.id, hidden } });
    expect(await audience(id)).toEqual(expected);
  });

  test('on a review, as that is hidden and rewritten', async () => {
    const id = await uploadPicture(owner);
    const url = `/api/routes/${await seedRoute(server.db)}/review`;
    const { body: review } = await owner.put(url, { stars: 4, photoIds: [id], walkedIt: true });
    expect(await audience(id)).toEqual(EVERYONE);
    await stranger.put(`/api/reviews/${review.id}/flag`);
    await settleReview(server.db, review.id, { hidden: true });
    expect(await audience(id)).toEqual(['moderator', 'owner']);
    await owner.put(url, { stars: 4, walkedIt: true });
    expect(await audience(id)).toEqual(['owner']);
  });

  test("nobody can publish another's photo", async () => {
    const id = await uploadPicture(owner);
    const { body } = await stranger.put(`/api/routes/${await seedRoute(server.db)}/review`, {
      stars: 1,
      photoIds: [id],
      walkedIt: true,
    });
    expect(body).toMatchObject({ code: 'photo_unknown', field: 'photoIds' });
    expect(await audience(id)).toEqual(['owner']);
  });
});

test('the clean-up takes what has been unused for a day, and nothing else', async () => {
  const [loose, onRoute, onReview] = [
    await uploadPicture(owner),
    await uploadPicture(owner),
    await uploadPicture(owner),
  ];
  await seedRoute(server.db, { status: 'rejected', photoIds: [onRoute], route: { authorId: owner.id } });
  await owner.put(`/api/routes/${await seedRoute(server.db)}/review`, {
    stars: 5,
    photoIds: [onReview],
    walkedIt: true,
  });
  const fileCounts = () => [loose, onRoute, onReview].map((id) => filesOf(id).length);

  await sweepPhotos(server.services);
  expect(fileCounts()).toEqual([2, 2, 2]);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 25 * 3_600_000 });
  await sweepPhotos(server.services);
  expect(fileCounts()).toEqual([0, 2, 2]);
  expect(await server.db.selectFrom('photos').select('id').where('id', '=', loose).execute()).toEqual([]);
});
