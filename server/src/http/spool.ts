import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from './refusal';

/** Thirty of the largest bodies fit in one owner's share. */
const MAX_OWNER_BYTES = 1.25e9;
const MAX_TOTAL_BYTES = 4e9;
const RETRY_AFTER_SEC = 30;

/** Lends an empty file for up to `bytes`, until `work` ends. */
export type Spool = <T>(owner: string, bytes: number, work: (file: FileHandle) => Promise<T>) => Promise<T>;

/**
 * Large bodies and answers wait on the disk, so a slow client holds neither memory nor a turn that others wait for.
 * The files have no name: nobody else can open them, and a crash leaves none behind.
 */
export function createSpool(folder: string): Spool {
  const bytesByOwner = new Map<string, number>();
  let totalBytes = 0;

  function count(owner: string, bytes: number): void {
    const owned = (bytesByOwner.get(owner) ?? 0) + bytes;
    if (owned > 0) bytesByOwner.set(owner, owned);
    else bytesByOwner.delete(owner);
    totalBytes += bytes;
  }

  return async (owner, bytes, work) => {
    if ((bytesByOwner.get(owner) ?? 0) + bytes > MAX_OWNER_BYTES)
      throw new Refusal(429, 'rate_limited', 'Too many large transfers of yours are under way').retryAfter(
        RETRY_AFTER_SEC,
      );
    if (totalBytes + bytes > MAX_TOTAL_BYTES)
      throw new Refusal(503, 'unavailable', 'Too many large transfers are under way').retryAfter(
        RETRY_AFTER_SEC,
      );
    count(owner, bytes);
    let file: FileHandle | undefined;
    try {
      const name = path.join(folder, `spool-${randomUUID()}`);
      file = await open(name, 'wx+', 0o600);
      await unlink(name);
      return await work(file);
    } finally {
      count(owner, -bytes);
      await file?.close();
    }
  };
}
