import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { readFile, utimes } from 'node:fs/promises';
import path from 'node:path';

export interface CacheSettings {
  folder: string;
  capBytes: number;
}

/** Each writer trims after adding this share of the cap, down to a level that leaves room for three such writers. */
const TRIM_EVERY = 0.05;
const TRIM_TO = 0.85;
const BLOCK_BYTES = 4096;
const TEMP_SUFFIX = '.part';
/** A temporary file that nobody has written to for this long was left by a crash. */
const ABANDONED_MS = 3_600_000;

const onDisk = (bytes: number): number => Math.ceil(bytes / BLOCK_BYTES) * BLOCK_BYTES;

/**
 * Files that can be made again, of which the least recently used go first. Threads and processes may share a folder.
 * Writing and trimming block, so they are for worker threads.
 */
export class FolderCache {
  private addedBytes = Infinity;

  constructor(private readonly settings: CacheSettings) {}

  pathOf(name: string): string {
    return path.join(this.settings.folder, name);
  }

  /** Null when the file is gone. Reading counts as a use. */
  async read(name: string): Promise<Buffer | null> {
    const now = new Date();
    return Promise.all([readFile(this.pathOf(name)), utimes(this.pathOf(name), now, now)]).then(
      ([bytes]) => bytes,
      () => null,
    );
  }

  /** A path to write to, unseen by readers until it is passed to `commit`. */
  tempPath(): string {
    mkdirSync(this.settings.folder, { recursive: true });
    return this.pathOf(randomUUID() + TEMP_SUFFIX);
  }

  commit(tempFile: string, name: string): void {
    this.addedBytes += onDisk(statSync(tempFile).size);
    if (this.addedBytes >= this.settings.capBytes * TRIM_EVERY) this.trim();
    renameSync(tempFile, this.pathOf(name));
  }

  write(name: string, bytes: Uint8Array): void {
    const tempFile = this.tempPath();
    try {
      writeFileSync(tempFile, bytes);
      this.commit(tempFile, name);
    } finally {
      rmSync(tempFile, { force: true });
    }
  }

  private trim(): void {
    this.addedBytes = 0;
    const newestFirst = readdirSync(this.settings.folder)
      .flatMap((name) => {
        const stats = statSync(this.pathOf(name), { throwIfNoEntry: false });
        return stats ? [{ name, bytes: onDisk(stats.size), usedAtMs: stats.mtimeMs }] : [];
      })
      .sort((a, b) => b.usedAtMs - a.usedAtMs);
    let totalBytes = 0;
    for (const { name, bytes, usedAtMs } of newestFirst) {
      totalBytes += bytes;
      const unwanted = name.endsWith(TEMP_SUFFIX)
        ? Date.now() - usedAtMs > ABANDONED_MS
        : totalBytes > this.settings.capBytes * TRIM_TO;
      if (unwanted) rmSync(this.pathOf(name), { force: true });
    }
  }
}
