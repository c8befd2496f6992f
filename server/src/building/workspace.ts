// A build is a list of steps, as in make: each has a folder in DIR/.build, and runs again only when its inputs or its
// output have changed. Nothing else in DIR is touched until every step has finished.
import { hash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { version } from '../../../package.json';
import type { Report } from './progress';

export interface Step {
  name: string;
  title: string;
  /** All that the output depends on, as JSON. */
  inputs: unknown;
  /** The name of the file or folder that `make` writes. Scratch files can go beside it. */
  output: string;
  /** `make` goes on from what an interrupted call left. */
  isResumable?: boolean;
  make(output: string): Promise<void>;
}

const WORK_FOLDER = '.build';
const LOCK_FILE = 'lock';

export const shortHash = (text: string): string => hash('sha256', text).slice(0, 12);

/** Changes with a file, and survives a rename. */
export function fingerprint(file: string): string | null {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats) return null;
  return stats.isDirectory()
    ? readdirSync(file, { recursive: true }).sort().join()
    : `${stats.size} ${stats.mtimeMs}`;
}

const remove = (entry: string): void => rmSync(entry, { recursive: true, force: true });

/** The system releases SQLite's lock when the process ends, however it ends. */
function lock(file: string, regionDir: string): Sqlite.Database {
  const db = new Sqlite(file, { timeout: 0 });
  try {
    return db.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    db.close();
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    throw new Error(`Another build is at work in ${regionDir}`);
  }
}

export class Workspace {
  readonly folder: string;
  private readonly lock: Sqlite.Database;
  private readonly stepsRun = new Set<string>();

  constructor(
    readonly regionDir: string,
    readonly report: Report,
  ) {
    this.folder = path.join(regionDir, WORK_FOLDER);
    mkdirSync(this.folder, { recursive: true });
    this.lock = lock(path.join(this.folder, LOCK_FILE), regionDir);
  }

  /** Runs a step unless it is finished, and gives the path of its output: in the region, if it is installed. */
  async run({ name, title, inputs, output, isResumable, make }: Step): Promise<string> {
    this.stepsRun.add(name);
    const stepDir = path.join(this.folder, name);
    const workDir = path.join(stepDir, shortHash(JSON.stringify([version, inputs])));
    const [staged, doneFile] = [path.join(workDir, output), path.join(workDir, 'done')];
    if (existsSync(doneFile)) {
      const made = readFileSync(doneFile, 'utf8');
      const found = [staged, path.join(this.regionDir, output)].find((file) => fingerprint(file) === made);
      if (found) {
        this.report(`${title}: already done`);
        return found;
      }
    }
    if (!isResumable || !existsSync(workDir) || existsSync(doneFile)) remove(stepDir);
    mkdirSync(workDir, { recursive: true });
    this.report(`${title}…`);
    await make(staged);
    writeFileSync(doneFile, String(fingerprint(staged)));
    return staged;
  }

  /** Renames outputs into the region, so that a running server never reads half a file, and drops unused steps. */
  install(outputs: string[]): void {
    for (const output of outputs.filter((one) => path.dirname(one) !== this.regionDir && existsSync(one))) {
      const target = path.join(this.regionDir, path.basename(output));
      // A folder cannot be renamed over another.
      if (statSync(target, { throwIfNoEntry: false })?.isDirectory())
        renameSync(target, path.join(this.folder, `replaced-${Date.now()}`));
      renameSync(output, target);
      const other = target.replace(/\.mbtiles$/, '.pmtiles');
      if (other === target || !existsSync(other)) continue;
      renameSync(other, `${other}.old`);
      this.report(`${other} is no longer in use, and is now ${other}.old`);
    }
    for (const entry of readdirSync(this.folder)) {
      if (entry !== LOCK_FILE && !this.stepsRun.has(entry)) remove(path.join(this.folder, entry));
    }
  }

  close(): void {
    this.lock.close();
  }
}
