import { randomUUID } from 'node:crypto';
import { chmodSync, mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { packageFile } from '../../packageFile';
import { picture } from '../../photos/__tests__/upload';
import { caller, formWith, signUpAt } from '../overHttp';
import { CLI, createSandbox } from '../sandbox';
import { steadyTrack } from '../steadyTrack';

const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };
const photo = async () => formWith(await picture(40, 30).jpeg().toBuffer());

async function onSqlite() {
  const sandbox = await createSandbox({ DATABASE_URL: '' });
  onTestFinished(sandbox.close);
  return sandbox;
}

async function serveMember(sandbox, command) {
  const server = await sandbox.serve({}, command);
  const call = caller(server.url, (await signUpAt(server.url)).accessToken);
  const upload = () =>
    call('PUT', `/api/activities/${randomUUID()}`, { track: steadyTrack({ minutes: 60, everySec: 2 }) });
  return { ...server, call, upload };
}

test('once a database has had a real region, serving or importing with none is refused', async () => {
  const sandbox = await createSandbox();
  onTestFinished(sandbox.close);
  const region = sandbox.env.REGION_DIR;
  await (await sandbox.serve()).stop();
  sandbox.env.REGION_DIR = '';
  for (const command of [['serve'], ['import', packageFile('sample/routes/val-imaginaire.geojson')]]) {
    const { code, stderr } = await sandbox.sentier(...command);
    expect([code, stderr]).toEqual([1, expect.stringContaining(`Set REGION_DIR to ${region}`)]);
  }
});

test('in a folder made with mkdir, only its owner can read the database and the photos', async () => {
  const sandbox = await onSqlite();
  const { DATA_DIR } = sandbox.env;
  mkdirSync(DATA_DIR, { mode: 0o755 });
  const readableByOthers = () =>
    readdirSync(DATA_DIR, { recursive: true }).filter(
      (name) => /^(sentier|photos)/.test(name) && statSync(path.join(DATA_DIR, name)).mode & 0o077,
    );
  const server = await serveMember(sandbox);
  expect((await server.call('POST', '/api/photos', await photo())).status).toBe(200);
  expect(readableByOthers()).toEqual([]);

  await server.stop('SIGKILL');
  for (const name of ['sentier.sqlite', 'sentier.sqlite-wal']) chmodSync(path.join(DATA_DIR, name), 0o644);
  await sandbox.serve();
  expect(readableByOthers()).toEqual([]);
});

test('once DATA_DIR is removed nothing is acknowledged, even if a folder takes its place', async () => {
  const sandbox = await onSqlite();
  const { call, upload, log } = await serveMember(sandbox);
  rmSync(sandbox.env.DATA_DIR, { recursive: true });
  mkdirSync(sandbox.env.DATA_DIR);
  const answers = [
    await call('GET', '/api/health'),
    await upload(),
    await call('PATCH', '/api/me', { betaTester: true }),
    await call('POST', '/api/photos', await photo()),
  ];
  expect(answers).toMatchObject(Array(4).fill(UNAVAILABLE));
  await expect.poll(log).toContain(`${sandbox.env.DATA_DIR} has been removed`);
});

test('when no file can grow, writes and health say 503, and what was acknowledged is kept', async () => {
  const sandbox = await onSqlite();
  await (await sandbox.serve()).stop();
  const server = await serveMember(sandbox, [
    'sh',
    '-c',
    'ulimit -f 2000; exec "$@"',
    'sh',
    process.execPath,
    CLI,
  ]);
  const answers = [];
  do answers.push(await server.upload());
  while (answers.at(-1).status === 200);
  expect([answers.at(-1), await server.call('GET', '/api/health')]).toMatchObject([UNAVAILABLE, UNAVAILABLE]);
  expect((await server.call('GET', '/api/me/stats')).body.activityCount).toBe(answers.length - 1);
  await expect.poll(server.log).toMatch(/SQLITE_(IOERR_WRITE|FULL)/);
});

// Nothing is read-only to root.
test.skipIf(process.getuid?.() === 0)(
  'in a read-only folder, health and uploads say 503 until it is mended',
  async () => {
    const sandbox = await onSqlite();
    const { call, log } = await serveMember(sandbox);
    chmodSync(sandbox.env.DATA_DIR, 0o500);
    const answers = [await call('GET', '/api/health'), await call('POST', '/api/photos', await photo())];
    chmodSync(sandbox.env.DATA_DIR, 0o700);
    expect(answers).toMatchObject([UNAVAILABLE, UNAVAILABLE]);
    await expect.poll(log).toContain('permission denied');
    expect((await call('GET', '/api/health')).status).toBe(200);
  },
);
