// With `synchronous = FULL`, SQLite syncs its write-ahead log at each commit, and its file at each checkpoint, on the
// calling thread. On a busy disk that stopped the event loop for up to 0.6 s. So the same syncs are made from other threads.
import { once } from 'node:events';
import { fstatSync } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { packageFile } from '../packageFile';

/** The log's file is cut back to this size when it starts anew, so a larger one is due for a checkpoint. */
export const LOG_BYTES = 8 * 2 ** 20;
const CHECKPOINT_RETRY_MS = 1_000;
const TRUNCATE_TRIES = 10;
const TRUNCATE_RETRY_MS = 100;

/** Gives whether it succeeded. A failure loses nothing: the log keeps every commit, and a write reports the disk's fault. */
async function checkpoint(file: string, mode: 'restart' | 'truncate'): Promise<boolean> {
  const workerData = { file, mode, keptBytes: LOG_BYTES };
  const worker = new Worker(packageFile('dist/server/checkpoint.worker.js'), { workerData, execArgv: [] });
  const [exitCode] = await once(worker, 'exit').catch(() => [1]);
  return exitCode === 0;
}

/** Empties the log, which still holds deleted rows. It gives up while another process reads for long. */
export async function truncateLog(file: string): Promise<void> {
  for (let tries = 0; tries < TRUNCATE_TRIES && !(await checkpoint(file, 'truncate')); tries++)
    await sleep(TRUNCATE_RETRY_MS);
}

export class WriteAheadLog {
  /** SQLite holds no lock on this file, and removes it only once every connection has closed. */
  private handle?: FileHandle;
  private readonly oneSyncAtATime = pLimit(1);
  /** The sync that has not started yet, which every commit made until then can share. */
  private nextSync?: Promise<void>;
  private checkpointing?: Promise<void>;
  private nextCheckpointMs = 0;

  constructor(private readonly file: string) {}

  /** Resolves once every commit made before the call is on the disk. */
  sync(): Promise<void> {
    return (this.nextSync ??= this.oneSyncAtATime(async () => {
      this.nextSync = undefined;
      this.handle ??= await open(`${this.file}-wal`, 'r+');
      await this.handle.datasync();
      if (fstatSync(this.handle.fd).size > LOG_BYTES && performance.now() > this.nextCheckpointMs)
        this.checkpointing ??= this.checkpoint();
    }));
  }

  private async checkpoint(): Promise<void> {
    if (!(await checkpoint(this.file, 'restart')))
      this.nextCheckpointMs = performance.now() + CHECKPOINT_RETRY_MS;
    this.checkpointing = undefined;
  }

  close(): Promise<void> {
    return this.oneSyncAtATime(async () => {
      await this.checkpointing;
      await this.handle?.close();
    });
  }
}
