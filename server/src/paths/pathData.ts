// Path data is a folder made from `paths.osm.pbf`: Valhalla's tiles, the ground index, and a list of their sizes.
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { Worker } from 'node:worker_threads';
import { packageFile } from '../packageFile';
import { loadValhalla, type Valhalla } from './pathGraph';
import { valhallaConfig } from './valhallaConfig';

interface Build {
  pathsFile: string;
  valhalla: Valhalla;
  report(line: string): void;
  signal?: AbortSignal;
}

/** The size of each file, by its path from the folder. */
export type FileSizes = Record<string, number | undefined>;

export const PATH_DATA_FOLDER = 'paths';
export const INDEX_FILE = 'ground.sqlite';
const SIZES_FILE = 'sizes.json';
const PROFILE_FILE = packageFile('server/content/valhalla/profile.lua');
/** Raise it with each change to the ground index or to the tags that it reads. */
const INDEX_VERSION = 1;
/** With the file's size, its two ends tell editions apart, as any change shifts all the compressed blocks after it. */
const HASHED_END_BYTES = 4_000_000;
const KEY_CHARS = 16;
const UNFINISHED = 'unfinished-';
const ABANDONED_AFTER_MS = 24 * 3600_000;
/** What the builder logs as it starts each step, and what the operator is told. */
const STEPS = [
  ['Parsing ways', 'reading paths'],
  ['Parsing nodes', 'reading junctions'],
  ['Building edge shapes', 'building tiles'],
  ['Enhancing', 'measuring junctions'],
  ['Validating', 'checking'],
];

/** Names the path data of a file by its content, so that a region can be moved or copied. */
export async function pathDataKey(pathsFile: string, valhalla: Valhalla): Promise<string> {
  const file = await open(pathsFile);
  try {
    const { size } = await file.stat();
    const hash = createHash('sha256').update(`${size} ${valhalla.VALHALLA_VERSION} ${INDEX_VERSION}`);
    const bytes = Buffer.alloc(Math.min(size, HASHED_END_BYTES));
    for (const position of [0, size - bytes.length])
      hash.update((await file.read(bytes, 0, bytes.length, position)).buffer);
    return hash.update(readFileSync(PROFILE_FILE)).digest('hex').slice(0, KEY_CHARS);
  } finally {
    await file.close();
  }
}

/** Whether those of these files that the folder was built with are still whole. */
export function areWhole(folder: string, sizes: FileSizes, files: string[]): boolean {
  return files.every(
    (file) =>
      !sizes[file] || sizes[file] === statSync(path.join(folder, file), { throwIfNoEntry: false })?.size,
  );
}

/** Null unless the folder holds all that it was built with. */
export function readFileSizes(folder: string): FileSizes | null {
  try {
    const sizes: FileSizes = JSON.parse(readFileSync(path.join(folder, SIZES_FILE), 'utf8'));
    return areWhole(folder, sizes, Object.keys(sizes)) ? sizes : null;
  } catch {
    return null;
  }
}

async function buildGraph(folder: string, { pathsFile, valhalla, report, signal }: Build): Promise<void> {
  const configFile = `${folder}.json`;
  const logging = { type: 'std_err', color: false };
  await writeFile(configFile, JSON.stringify({ ...valhallaConfig(folder, PROFILE_FILE), logging }));
  const builder = spawn(valhalla.builderProgram, ['-c', configFile, pathsFile], {
    signal,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let lastLine = '';
  createInterface(builder.stderr).on('line', (line) => {
    lastLine = line;
    const step = STEPS.findIndex(([logged]) => line.includes(logged));
    if (step >= 0) report(`Building the path graph (${step + 1}/${STEPS.length}): ${STEPS[step][1]}`);
  });
  const [code] = await once(builder, 'close');
  if (code !== 0) throw new Error(lastLine.trim());
}

async function buildIndex(folder: string, { pathsFile, report, signal }: Build): Promise<void> {
  report('Indexing hazards and landmarks');
  const workerData = { pathsFile, indexFile: path.join(folder, INDEX_FILE) };
  const worker = new Worker(packageFile('dist/server/groundIndex.worker.js'), { workerData });
  await once(worker, 'exit', { signal }).finally(() => worker.terminate());
}

async function writeFileSizes(folder: string): Promise<void> {
  const sizes: FileSizes = {};
  for (const file of await readdir(folder, { recursive: true })) {
    const stats = await stat(path.join(folder, file));
    if (stats.isFile()) sizes[file] = stats.size;
  }
  await writeFile(path.join(folder, SIZES_FILE), JSON.stringify(sizes));
}

async function removeOutdated(folder: string): Promise<void> {
  for (const name of await readdir(path.dirname(folder))) {
    const other = path.join(path.dirname(folder), name);
    const stats = await stat(other).catch(() => null);
    const inUse =
      other === folder ||
      (name.startsWith(UNFINISHED) && stats && Date.now() - stats.mtimeMs < ABANDONED_AFTER_MS);
    if (!inUse) await rm(other, { recursive: true, force: true });
  }
}

/**
 * Builds the path data unless `folder` holds it whole. The folder appears whole or not at all, so a killed build
 * leaves nothing that looks finished, and of two processes that build at once, the first to finish wins.
 */
export async function ensurePathData(folder: string, build: Build): Promise<void> {
  if (readFileSizes(folder)) return;
  await mkdir(path.dirname(folder), { recursive: true });
  const workDir = await mkdtemp(path.join(path.dirname(folder), UNFINISHED));
  const built = path.join(workDir, 'data');
  try {
    await buildGraph(built, build);
    await buildIndex(built, build);
    await writeFileSizes(built);
    if (!readFileSizes(folder)) await rm(folder, { recursive: true, force: true });
    await rename(built, folder).catch((error) => {
      if (!readFileSizes(folder)) throw error;
    });
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
  await removeOutdated(folder);
}

/** Builds a region's path data in `outDir/paths`. Gives false where Valhalla is not installed. */
export async function buildPathData(
  pathsFile: string,
  outDir: string,
  report: Build['report'],
  signal?: AbortSignal,
): Promise<boolean> {
  const valhalla = loadValhalla();
  if (!valhalla) return false;
  const folder = path.join(outDir, PATH_DATA_FOLDER, await pathDataKey(pathsFile, valhalla));
  await ensurePathData(folder, { pathsFile, valhalla, report, signal });
  return true;
}
