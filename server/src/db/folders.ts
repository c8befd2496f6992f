import { constants } from 'node:fs';
import { access, mkdir, open, stat, statfs } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config';

/** Less than one photo needs. */
const MIN_FREE_BYTES = 512 * 1024;

export interface Folders {
  /** Fails, with the cause, if what is written now would fail or be lost. */
  check(): Promise<void>;
  close(): Promise<void>;
}

export const photoFolder = ({ PHOTO_DIR, DATA_DIR }: Config): string =>
  PHOTO_DIR ?? path.join(DATA_DIR, 'photos');

/** Flushes a file, or a folder's entries. Windows cannot. */
export async function syncToDisk(place: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(place);
  await handle.sync().finally(() => handle.close());
}

export function removedWhileInUse(place: string): Error {
  const message = `${place} has been removed or replaced while in use. Put it back, or restore a backup, and restart.`;
  return Object.assign(new Error(message), { code: 'ENOENT' });
}

async function watchFolder(folder: string): Promise<Folders> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // Held open, so that a folder made anew in its place cannot get its inode.
  const handle = await open(folder);
  const { ino } = await handle.stat();
  return {
    async check() {
      if ((await stat(folder).catch(() => null))?.ino !== ino) throw removedWhileInUse(folder);
      const [{ bavail, bsize, blocks }] = await Promise.all([statfs(folder), access(folder, constants.W_OK)]);
      // Some network file systems give no sizes.
      if (blocks > 0 && bavail * bsize < MIN_FREE_BYTES)
        throw Object.assign(new Error(`No space is left on the disk of ${folder}`), { code: 'ENOSPC' });
    },
    close: () => handle.close(),
  };
}

/** Watches the folders that hold what cannot be made again. */
export async function watchFolders(config: Config): Promise<Folders> {
  const folders = [await watchFolder(config.DATA_DIR), await watchFolder(photoFolder(config))];
  return {
    check: async () => void (await Promise.all(folders.map((folder) => folder.check()))),
    close: async () => void (await Promise.all(folders.map((folder) => folder.close()))),
  };
}
