import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createSandbox } from './sandbox';

async function sandboxWith(settings) {
  const sandbox = await createSandbox(settings);
  onTestFinished(sandbox.close);
  return sandbox;
}

const isPlain = (text) => expect(text).not.toMatch(/\n\s+at |undefined|\[object/);

test('every command has help', async () => {
  const { sentier } = await sandboxWith();
  const commands = [...(await sentier('--help')).stdout.matchAll(/^ {2}(?!help)([a-z][\w-]+)/gm)].map(
    ([, name]) => name,
  );
  expect(commands).toEqual(
    expect.arrayContaining([
      'serve',
      'import',
      'replay',
      'places',
      'articles',
      'backup',
      'restore',
      'promote',
      'reset-password',
    ]),
  );
  for (const name of commands) {
    expect(await sentier(name, '--help')).toMatchObject({
      code: 0,
      stdout: expect.stringContaining(`Usage: sentier ${name}`),
    });
  }
});

test.each([
  ['import'],
  ['replay', 'absent.gpx'],
  ['places'],
  ['articles'],
  ['restore'],
  ['promote'],
  ['reset-password'],
])('%s fails plainly on something that is not there', async (...args) => {
  const { code, stderr } = await (await sandboxWith()).sentier(...args, 'absent.gpx');
  expect([code, stderr]).toEqual([1, expect.stringContaining('absent.gpx')]);
  isPlain(stderr);
});

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ REGION_DIR: 'no/such/folder' }, 'REGION_DIR'],
  [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY'],
  [{ LOYALTY_ISSUER: 'http://provider.invalid' }, 'LOYALTY_ISSUER'],
  [{ LOYALTY_ISSUER: 'https://provider.invalid' }, 'LOYALTY_CLIENT_ID'],
])('serve with %j names the setting', async (settings, name) => {
  const { code, stderr } = await (await sandboxWith(settings)).sentier('serve');
  expect([code, stderr]).toEqual([1, expect.stringContaining(name)]);
  isPlain(stderr);
});

test('serve says when its port is taken, and when its database cannot be reached', async () => {
  const sandbox = await sandboxWith();
  const { port } = new URL((await sandbox.serve()).url);
  await expect(sandbox.serve({ PORT: port })).rejects.toThrow('address already in use');
  const empty = path.join(sandbox.dir, 'no-socket');
  mkdirSync(empty);
  await expect(
    sandbox.serve({ DATABASE_URL: `postgres://sentier@localhost/db?host=${empty}` }),
  ).rejects.toThrow('DATABASE_URL');
});
