import { existsSync, readdirSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { FolderCache } from '../folderCache';
import { folderWith } from './fixtures';

const CAP_BYTES = 1_000_000;
const FILE = Buffer.alloc(20_480);

test('two writers keep a folder under its cap, and drop what was used longest ago', async () => {
  const settings = { folder: folderWith(), capBytes: CAP_BYTES };
  const writers = [new FolderCache(settings), new FolderCache(settings)];
  const [cache] = writers;
  cache.write('favourite', FILE);
  for (let i = 0; i < 200; i++) {
    writers[i % 2].write(`file-${i}`, FILE);
    utimesSync(cache.pathOf(`file-${i}`), i, i);
    const sizes = readdirSync(settings.folder).map((name) => statSync(cache.pathOf(name)).size);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(CAP_BYTES);
    if (i % 10 > 0) continue;
    utimesSync(cache.pathOf('favourite'), 0, 0);
    expect(await cache.read('favourite')).toHaveLength(FILE.length);
  }
  expect(await cache.read('file-100')).toBeNull();
  expect(await cache.read('file-170')).toHaveLength(FILE.length);
});

test('a temporary file left by a crash is removed, and one being written is not', () => {
  const cache = new FolderCache({ folder: folderWith(), capBytes: CAP_BYTES });
  const [abandoned, busy] = [cache.tempPath(), cache.tempPath()];
  for (const file of [abandoned, busy]) writeFileSync(file, Buffer.alloc(CAP_BYTES));
  utimesSync(abandoned, 0, 0);
  cache.write('file', FILE);
  expect([abandoned, busy, cache.pathOf('file')].map(existsSync)).toEqual([false, true, true]);
});
