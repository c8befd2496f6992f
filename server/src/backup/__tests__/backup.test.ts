import { randomUUID } from 'node:crypto';
import { appendFileSync, cpSync, existsSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { findPostgres, startPostgres } from '../../../../scripts/postgres';
import { caller, formWith, signUpAt } from '../../__tests__/overHttp';
import { createSandbox } from '../../__tests__/sandbox';
import { steadyTrack } from '../../__tests__/steadyTrack';
import { picture } from '../../photos/__tests__/upload';
import { copiesIn } from '../copies';

const programs = findPostgres();
let pictures = 0;

async function emptyInstall(kind) {
  const postgres = kind === 'PostgreSQL' && startPostgres(programs);
  if (postgres) onTestFinished(postgres.remove);
  const sandbox = await createSandbox({ DATABASE_URL: '' });
  onTestFinished(sandbox.close);
  if (postgres) sandbox.env.DATABASE_URL = postgres.url;
  return { ...sandbox, folder: path.join(sandbox.dir, 'backups/nightly') };
}

async function memberOf(server) {
  const account = await signUpAt(server.url);
  const call = caller(server.url, account.accessToken);
  return {
    ...account,
    call,
    async addWalk() {
      const { body } = await call('PUT', `/api/activities/${randomUUID()}`, {
        track: steadyTrack({ minutes: 5 }),
      });
      return `/api/activities/${body.id}/track`;
    },
    async addPhoto() {
      const { body } = await call(
        'POST',
        '/api/photos',
        formWith(
          await picture(20 + ++pictures, 20)
            .jpeg()
            .toBuffer(),
        ),
      );
      return `/api/photos/${body.id}`;
    },
  };
}

async function signInAgain(server, { email, password }) {
  const { status, body } = await caller(server.url)('POST', '/api/auth/sign-in', { email, password });
  return status === 200 ? caller(server.url, body.accessToken) : null;
}

const succeeds = async (running) => expect(await running).toMatchObject({ code: 0 });
const photoFilesIn = (folder) =>
  readdirSync(path.join(folder, 'photos'), { recursive: true })
    .filter((name) => name.endsWith('.jpg'))
    .sort();

describe.each(programs ? ['SQLite', 'PostgreSQL'] : ['SQLite'])('on %s', (kind) => {
  test('backups taken under load, two at once, restore whole on another machine', async () => {
    const { sentier, serve, folder } = await emptyInstall(kind);
    const server = await serve();
    const member = await memberOf(server);
    const acknowledged = [await member.addWalk(), await member.addPhoto()];
    let isLoaded = true;
    const repeat = async (write) => {
      while (isLoaded) await write();
    };
    const load = Promise.all([
      repeat(async () => acknowledged.push(await member.addWalk())),
      repeat(async () => {
        const passing = await memberOf(server);
        for (let n = 0; n < 5; n++) await passing.addPhoto();
        expect((await passing.call('DELETE', '/api/me')).status).toBe(204);
      }),
    ]);
    await succeeds(sentier('backup', folder));
    acknowledged.push(await member.addPhoto());
    const expected = await Promise.all(acknowledged.map(async (url) => [url, await member.call('GET', url)]));
    await Promise.all([succeeds(sentier('backup', folder)), succeeds(sentier('backup', folder))]);
    isLoaded = false;
    await load;
    const names = ['', ...readdirSync(folder, { recursive: true })];
    expect(names.filter((name) => statSync(path.join(folder, name)).mode & 0o077)).toEqual([]);
    expect(readdirSync(folder)).toHaveLength(3);

    const other = await emptyInstall(kind);
    await succeeds(other.sentier('restore', folder));
    const restored = await other.serve();
    expect((await caller(restored.url, member.accessToken)('GET', '/api/me')).status).toBe(401);
    const call = await signInAgain(restored, member);
    for (const [url, answer] of expected) expect([url, await call('GET', url)]).toEqual([url, answer]);
    // Its exit code says that every photo of the restored database has its file.
    await succeeds(other.sentier('backup', other.folder));
  });

  test('a restore waits for the server to stop, can be repeated and undone, and brings no deleted account back', async () => {
    const { sentier, serve, folder, env } = await emptyInstall(kind);
    let server = await serve();
    const [member, leaver] = [await memberOf(server), await memberOf(server)];
    const early = await member.addWalk();
    await leaver.addPhoto();
    await succeeds(sentier('backup', folder));
    const late = [await member.addWalk(), await member.addPhoto()];
    await leaver.call('DELETE', '/api/me');
    await member.addWalk();
    expect(await sentier('restore', folder)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Stop the server'),
    });

    // The kill leaves SQLite's log behind.
    await server.stop('SIGKILL');
    await succeeds(sentier('restore', folder));
    await succeeds(sentier('restore', folder));
    async function statusesOf(urls) {
      server = await serve();
      const call = await signInAgain(server, member);
      const statuses = await Promise.all(urls.map(async (url) => (await call('GET', url)).status));
      expect(await signInAgain(server, leaver)).toBeNull();
      await server.stop();
      return statuses;
    }
    expect(await statusesOf([early, ...late])).toEqual([200, 404, 404]);
    expect(photoFilesIn(env.DATA_DIR)).toEqual([]);

    await succeeds(sentier('restore', copiesIn(path.join(env.DATA_DIR, 'replaced')).at(-1)));
    expect(await statusesOf([early, ...late])).toEqual([200, 200, 200]);
  });
});

test('a damaged copy, a damaged database, a lost photo and a wrong folder are each named, and lose nothing', async () => {
  const { sentier, serve, folder, env, dir } = await emptyInstall('SQLite');
  const fails = async (running, text) =>
    expect(await running).toMatchObject({ code: 1, stderr: expect.stringContaining(text) });
  await fails(sentier('backup', folder), 'There is no database');
  expect([existsSync(folder), existsSync(env.DATA_DIR)]).toEqual([false, false]);

  const server = await serve();
  const member = await memberOf(server);
  const photo = await member.addPhoto();
  await server.stop();
  await succeeds(sentier('backup', folder));
  const [, full] = photoFilesIn(env.DATA_DIR);
  rmSync(path.join(env.DATA_DIR, 'photos', full));
  await fails(sentier('backup', path.join(dir, 'elsewhere')), full);
  await succeeds(sentier('backup', folder));

  const [latest, earlier] = copiesIn(folder);
  appendFileSync(path.join(latest, 'sentier.sqlite'), 'x');
  await fails(sentier('restore', folder), earlier);
  writeFileSync(path.join(env.DATA_DIR, 'sentier.sqlite'), 'not a database'.repeat(1000));
  const moved = path.join(dir, 'moved');
  cpSync(earlier, moved, { recursive: true });
  await succeeds(sentier('restore', moved));
  expect((await (await signInAgain(await serve(), member))('GET', photo)).status).toBe(200);
});
