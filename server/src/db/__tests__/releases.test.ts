// What each release stored must open whole. A file in `releases/` is `sqlite3 sentier.sqlite .dump` of a server of that
// version, after the sample was used as below, with its other routes, shipped articles and keys deleted.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../__tests__/testServer';

const FOLDER = path.join(import.meta.dirname, 'releases');

test.each(readdirSync(FOLDER))('the database of %s opens whole', async (name) => {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'sentier-release-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  new Sqlite(path.join(DATA_DIR, 'sentier.sqlite'))
    .exec(readFileSync(path.join(FOLDER, name), 'utf8'))
    .close();
  const server = await startTestServer({ DATA_DIR, DATABASE_URL: '', LOYALTY_DEMO: 'true' });
  onTestFinished(server.close);
  async function readerFor(email) {
    const { body } = await server.guest.post('/api/auth/sign-in', { email, password: 'chemin des cretes' });
    return async (what) => (await server.client(body.accessToken).get(`/api/${what}`)).body;
  }
  const [walker, moderator] = [
    await readerFor('walker@example.org'),
    await readerFor('moderator@example.org'),
  ];

  const [favorite] = (await walker('favorites')).items;
  expect(favorite).toMatchObject({ title: 'Ruelles de Saint-Exemple', distanceM: 2587, ratingAvg: 4 });
  const { geometry, instructions } = await walker(`routes/${favorite.id}`);
  expect(geometry[0]).toEqual({ lat: 45.455929, lng: 1.925246, ele: expect.any(Number) });
  expect(instructions[0]).toMatchObject({ maneuver: 'right', distanceFromStartM: 455 });
  expect((await walker(`routes/${favorite.id}/reviews`)).items).toMatchObject([
    { text: 'Très beau', authorName: 'Moderator', flaggedByMe: true, photoIds: [expect.any(String)] },
  ]);

  const [activity] = (await walker('activities')).items;
  expect(activity).toMatchObject({ routeId: favorite.id, pointsStatus: 'credited', points: 30 });
  expect((await walker(`activities/${activity.id}/track`)).entries.length).toBeGreaterThan(100);
  expect(await walker('loyalty')).toMatchObject({ memberId: 'DEMO-1234', balance: 30 });

  expect((await walker('my-routes')).items).toMatchObject([
    { title: 'Rejected', rejectReason: 'Private land' },
    { title: 'Its pending edit', status: 'pending' },
    { title: 'Published by a walker', status: 'published' },
  ]);
  expect((await walker('notices')).items.map(({ kind }) => kind)).toEqual([
    'route_approved',
    'route_rejected',
  ]);
  expect((await moderator('moderation/reviews')).items).toHaveLength(1);
  expect((await walker('routes?lat=45.4559&lng=1.9252')).items).toMatchObject([
    { title: 'Published by a walker' },
  ]);
  expect((await walker('articles/own-fr')).title).toBe('Notre article');
});
