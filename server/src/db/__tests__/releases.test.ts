// What each release stored must open whole. A file in `releases/` is `sqlite3 sentier.sqlite .dump` of a server of that
// version, after the sample was used as below, with its other routes, shipped articles and keys deleted.
// With DATABASE_URL set, its rows are first put in a PostgreSQL database of that version's schema.
import { hash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { createSandbox } from '../../__tests__/sandbox';
import { startTestServer } from '../../__tests__/testServer';
import { loadPostgres } from '../../backup/postgresRows';
import { withPostgres } from '../../backup/snapshot';
import { readConfig } from '../../config';
import { migrate, sqliteFileIn } from '../open';

const FOLDER = path.join(import.meta.dirname, 'releases');

async function installOf(name, changes = '') {
  const sandbox = await createSandbox();
  onTestFinished(sandbox.close);
  const config = readConfig(sandbox.env);
  const file = sqliteFileIn(config.DATA_DIR);
  mkdirSync(config.DATA_DIR);
  const sqlite = new Sqlite(file).exec(readFileSync(path.join(FOLDER, name), 'utf8')).exec(changes);
  const lastMigration = sqlite.prepare('select max(name) from kysely_migration').pluck().get();
  sqlite.close();
  if (config.DATABASE_URL)
    await withPostgres(config, (db) => migrate(db, lastMigration).then(() => loadPostgres(db, file)));
  return sandbox;
}

async function serverOn({ env }) {
  const server = await startTestServer({ DATABASE_URL: '' }, { ...env, LOYALTY_DEMO: 'true' });
  onTestFinished(server.close);
  return server;
}

test('a session of 0.1.0 goes on, and its display names are cleaned', async () => {
  const token = 'walker.of-the-first-release';
  const server = await serverOn(
    await installOf(
      '0.1.0.sql',
      `update users set displayName = displayName || char(8238, 10);
       insert into sessions select 's', id, '${hash('sha256', token)}', null, 9e12 from users where role = 'walker'`,
    ),
  );
  const { body } = await server.guest.post('/api/auth/refresh', { refreshToken: token });
  expect((await server.client(body.accessToken).get('/api/me')).body.displayName).toBe('Walker');
});

test.each([
  ['region', 'REGION_DIR is not set'],
  ['import', 'REGION_DIR is not set'],
  ['sample', 'absent.gpx'],
])(
  'with no REGION_DIR, a database of 0.1.0 whose routes came from the %s gives "%s"',
  async (origin, message) => {
    const { env, sentier } = await installOf(
      '0.1.0.sql',
      `update routes set origin = '${origin}' where origin = 'sample'`,
    );
    env.REGION_DIR = '';
    expect((await sentier('import', 'absent.gpx')).stderr).toContain(message);
  },
);

test.each(readdirSync(FOLDER))('a backup of %s, taken before the upgrade, can be restored', async (name) => {
  const install = await installOf(name, 'update photos set ownerId = null');
  const folder = path.join(install.dir, 'backups');
  expect([await install.sentier('backup', folder), await install.sentier('restore', folder)]).toMatchObject([
    { code: 0 },
    { code: 0 },
  ]);
  const server = await serverOn(install);
  expect((await server.guest.get('/api/articles/own-fr')).body.title).toBe('Notre article');
});

test.each(readdirSync(FOLDER))('the database of %s opens whole', async (name) => {
  const server = await serverOn(await installOf(name));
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
