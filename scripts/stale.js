import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './run.js';

/**
 * The source files at or under a path of the checkout, tests left out.
 * @param {string} entry
 * @returns {string[]}
 */
export function sourceFiles(entry) {
  const stats = statSync(path.join(ROOT, entry), { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [entry] : [];
  return readdirSync(path.join(ROOT, entry))
    .filter((name) => name !== '__tests__')
    .sort()
    .flatMap((name) => sourceFiles(path.join(entry, name)));
}

/**
 * Runs `make` unless it last succeeded on these very inputs.
 * @param {{ doing: string, stamp: string, inputs: string[] }} step
 * @param {() => unknown} make
 */
export async function whenStale({ doing, stamp, inputs }, make) {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap(sourceFiles))
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  const digest = hash.digest('hex');
  const stampFile = path.join(ROOT, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === digest) return;
  console.error(`${doing}…`);
  rmSync(stampFile, { force: true });
  await make();
  mkdirSync(path.dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, digest);
}
