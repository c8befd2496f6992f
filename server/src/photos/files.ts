import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoSize } from '@sentier/core/api/photos';
import type { Config } from '../config';
import { photoFolder, syncToDisk } from '../db/folders';

type PhotoFiles = Record<PhotoSize | 'upload', string>;

const END_OF_JPEG = Buffer.from([0xff, 0xd9]);

/** The paths of a photo's two sizes, inside the photo folder. */
export const photoNames = (storagePath: string): Record<PhotoSize, string> => ({
  full: `${storagePath}.jpg`,
  card: `${storagePath}.card.jpg`,
});

export function photoFiles(config: Config, storagePath: string): PhotoFiles {
  const { full, card } = photoNames(storagePath);
  const inFolder = (name: string): string => path.join(photoFolder(config), name);
  return { full: inFolder(full), card: inFolder(card), upload: inFolder(`${storagePath}.upload`) };
}

/** Null for a file that is missing or cut short. */
export async function readJpeg(file: string): Promise<Buffer | null> {
  const bytes = await readFile(file).catch((error: NodeJS.ErrnoException) =>
    error.code === 'ENOENT' ? null : Promise.reject(error),
  );
  return bytes?.subarray(-2).equals(END_OF_JPEG) ? bytes : null;
}

/** Resolves once the file, and the folder entries that lead to it, are on the disk. */
export async function writeDurably(file: string, bytes: Buffer): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  await writeFile(file, bytes, { flush: true, mode: 0o600 });
  await Promise.all(['..', '../..', '../../..'].map((up) => syncToDisk(path.resolve(file, up))));
}

export async function removeFiles(files: PhotoFiles): Promise<void> {
  await Promise.all(Object.values(files).map((file) => rm(file, { force: true })));
}
