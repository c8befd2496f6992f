import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { folderWith } from '../../maps/__tests__/fixtures';
import { download, probe } from '../remoteFile';
import { checkResources } from '../resources';
import { startFileServer } from './fileServer';

const BYTES = randomBytes(300_000);

async function setUp() {
  const server = await startFileServer({ file: BYTES });
  onTestFinished(server.close);
  const [target, lines] = [path.join(folderWith(), 'file'), []];
  const remote = await probe(server.urlOf('file'));
  return { ...server, target, lines, run: () => download(remote, target, (line) => lines.push(line)) };
}

test('a download that is cut again and again goes on from where it stopped, and shows its progress', async () => {
  const { behaviour, requests, target, lines, run } = await setUp();
  behaviour.cutAfterBytes = 50_000;
  await run();
  expect(readFileSync(target).equals(BYTES)).toBe(true);
  expect(requests.at(-1).start).toBeGreaterThanOrEqual(250_000);
  expect(lines[0]).toMatch(/^Downloading .* of 0\.3 MB$/);
});

test.each([
  [true, 100_000],
  [false, 0],
])(
  'after a failure, where ranges are served (%s), the next run starts at byte %d',
  async (acceptsRanges, start) => {
    const { behaviour, requests, target, run } = await setUp();
    Object.assign(behaviour, { cutAfterBytes: 100_000, refuses: (_, from) => from > 0 });
    await expect(run()).rejects.toThrow(/Cannot download .*403/);
    expect(existsSync(target)).toBe(false);
    Object.assign(behaviour, { cutAfterBytes: Infinity, refuses: () => false, acceptsRanges });
    await run();
    expect([requests.at(-1).start, readFileSync(target).equals(BYTES)]).toEqual([start, true]);
  },
);

test('a file that changes on the server is not spliced, and one that is missing says so', async () => {
  const { behaviour, urlOf, run } = await setUp();
  behaviour.etag = '"2"';
  await expect(run()).rejects.toThrow('changed on the server');
  await expect(probe(urlOf('other'))).rejects.toThrow(/Cannot download .*other: the server answered 404/);
});

test('a build that cannot fit is refused with what it needs, and one that is tight works on disk', () => {
  const country = { extractBytes: [5e9, 1e8], downloadBytes: 5.1e9 };
  expect(checkResources(country, { memoryBytes: 256e9, diskBytes: 1e12 })).toEqual({ isLowOnMemory: false });
  expect(checkResources(country, { memoryBytes: 16e9, diskBytes: 1e12 })).toEqual({ isLowOnMemory: true });
  expect(() => checkResources(country, { memoryBytes: 16e9, diskBytes: 20e9 })).toThrow(
    /GB of disk space \(20\.0 GB is free\)/,
  );
  expect(() => checkResources(country, { memoryBytes: 1e9, diskBytes: 1e12 })).toThrow(
    /GB of memory \(1\.0 GB is free\)/,
  );
});
