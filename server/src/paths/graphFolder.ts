import { spawn } from 'node:child_process';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { valhallaConfig } from './valhallaConfig';

interface GraphBuild {
  pathsFile: string;
  /** Valhalla's `valhalla_build_tiles`. */
  program: string;
  report(line: string): void;
  signal: AbortSignal;
}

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

const shortHash = (text: string): string => hash('sha256', text).slice(0, 16);

/** Where the graph of the file, as it is now, belongs. Each paths file has a folder that holds its latest graph. */
export function graphFolderFor(pathsFile: string, dataDir: string, valhallaVersion: string): string {
  const { size, mtimeMs } = statSync(pathsFile);
  return path.join(
    dataDir,
    'paths',
    shortHash(pathsFile),
    shortHash(`${size} ${mtimeMs} ${valhallaVersion}`),
  );
}

async function runBuilder(
  workDir: string,
  { pathsFile, program, report, signal }: GraphBuild,
): Promise<void> {
  const configFile = path.join(workDir, 'config.json');
  const logging = { type: 'std_err', color: false };
  await writeFile(configFile, JSON.stringify({ ...valhallaConfig(path.join(workDir, 'tiles')), logging }));
  const builder = spawn(program, ['-c', configFile, pathsFile], {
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
 * Builds the graph unless `folder` holds it already. The folder appears whole or not at all, so a killed build
 * leaves nothing that looks finished, and of two processes that build at once, the first to finish wins.
 */
export async function ensureGraph(folder: string, build: GraphBuild): Promise<void> {
  if (existsSync(folder)) return;
  await mkdir(path.dirname(folder), { recursive: true });
  const workDir = await mkdtemp(path.join(path.dirname(folder), UNFINISHED));
  try {
    await runBuilder(workDir, build);
    await rename(path.join(workDir, 'tiles'), folder).catch((error) => {
      if (!existsSync(folder)) throw error;
    });
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
  await removeOutdated(folder);
}
