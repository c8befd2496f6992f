import { open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoSize } from '@sentier/core/api/photos';
import type { Config } from '../config';

type PhotoFiles = Record<PhotoSize | 'upload', string>;

export function photoFiles({ PHOTO_DIR, DATA_DIR }: Config, storagePath: string): PhotoFiles {
  const stem = path.join(PHOTO_DIR ?? path.join(DATA_DIR, 'photos'), storagePath);
  return { full: `${stem}.jpg`, card: `${stem}.card.jpg`, upload: `${stem}.upload` };
}

async function syncFolder(folder: string): Promise<void> {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Resolves once the files, and the folder entries that lead to them, are on the disk. */
export async function writeDurably(files: PhotoFiles, sizes: Record<PhotoSize, Buffer>): Promise<void> {
  await Promise.all([
    writeFile(files.full, sizes.full, { flush: true }),
    writeFile(files.card, sizes.card, { flush: true }),
  ]);
  // Windows cannot sync a folder.
  if (process.platform === 'win32') return;
  await Promise.all(['..', '../..', '../../..'].map((up) => syncFolder(path.resolve(files.full, up))));
}

export async function removeFiles(files: PhotoFiles): Promise<void> {
  await Promise.all(Object.values(files).map((file) => rm(file, { force: true })));
}
