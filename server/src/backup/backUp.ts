import { hash } from 'node:crypto';
import { link, mkdir, mkdtemp, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config';
import { photoFolder, syncToDisk } from '../db/folders';
import { databasePlace, sqliteFileIn } from '../db/open';
import { photoNames, readJpeg, writeDurably } from '../photos/files';
import {
  checksumOf,
  copiesIn,
  manifestIn,
  newCopyName,
  photoIn,
  readManifest,
  verifyCopy,
  type Manifest,
} from './copies';
import { hasDatabase, takeSnapshot, withSqlite } from './snapshot';

const UNFINISHED = '.unfinished-';
/** Younger ones may belong to a backup that is still running. */
const ABANDONED_AFTER_MS = 24 * 3_600_000;
const MAX_SNAPSHOTS = 10;

export interface Backup {
  copy: string;
  photoCount: number;
  /** Files of photos that the database names, and that neither the server nor the last copy has. */
  lostFiles: string[];
}

type CopyPhoto = (name: string) => Promise<string | null>;

async function removeAbandoned(folder: string): Promise<void> {
  for (const name of (await readdir(folder)).filter((one) => one.startsWith(UNFINISHED))) {
    const { mtimeMs = Infinity } = (await stat(path.join(folder, name)).catch(() => null)) ?? {};
    if (Date.now() - mtimeMs > ABANDONED_AFTER_MS)
      await rm(path.join(folder, name), { recursive: true, force: true });
  }
}

/** Copies a photo file and gives its checksum, or null if it is lost. Photos never change, so the last copy's is shared. */
async function photoCopier(config: Config, target: string, lastCopy?: string): Promise<CopyPhoto> {
  const earlier = lastCopy && (await readManifest(lastCopy))?.photos;
  return async (name) => {
    const file = photoIn(target, name);
    const shared = earlier && earlier[name] && (await checksumOf(photoIn(lastCopy, name))) === earlier[name];
    if (shared) {
      await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
      // Not every file system has hard links.
      await link(photoIn(lastCopy, name), file).catch(async () =>
        writeDurably(file, await readFile(photoIn(lastCopy, name))),
      );
      return earlier[name];
    }
    const bytes = await readJpeg(path.join(photoFolder(config), name));
    if (bytes) await writeDurably(file, bytes);
    return bytes && hash('sha256', bytes);
  };
}

/**
 * A photo can be deleted between the snapshot and the copying of its file. The snapshot is then taken again, and no
 * longer names it. A file that two snapshots name, and that was missing in between, is lost.
 */
async function fillCopy(
  config: Config,
  target: string,
  copyPhoto: CopyPhoto,
): Promise<Manifest & Omit<Backup, 'copy'>> {
  const database = sqliteFileIn(target);
  const checksums = new Map<string, string | null>();
  for (let snapshots = 0; snapshots < MAX_SNAPSHOTS; snapshots++) {
    await takeSnapshot(config, database);
    const owned = 'select "storagePath" from photos where "ownerId" is not null';
    const photos = withSqlite(database, (sqlite) => sqlite.prepare<[], string>(owned).pluck().all()).map(
      photoNames,
    );
    const names = new Set(photos.flatMap(({ full, card }) => [full, card]));
    const added = [...names].filter((name) => !checksums.has(name));
    for (const name of added) checksums.set(name, await copyPhoto(name));
    if (added.some((name) => !checksums.get(name))) continue;

    for (const name of checksums.keys())
      if (!names.has(name)) await rm(photoIn(target, name), { force: true });
    await syncToDisk(database);
    return {
      database: (await checksumOf(database)) ?? '',
      photos: Object.fromEntries(
        [...names].map((name) => [name, checksums.get(name)]).filter(([, checksum]) => checksum),
      ),
      photoCount: photos.length,
      // A card is made again from the full size.
      lostFiles: photos
        .filter(({ full }) => !checksums.get(full))
        .map(({ full }) => path.join(photoFolder(config), full)),
    };
  }
  throw new Error('Photos kept vanishing while they were being copied: try again');
}

/** Adds a verified copy of the database and the photos to `folder`. Earlier copies are left as they are. */
export async function backUp(config: Config, folder: string): Promise<Backup> {
  if (!(await hasDatabase(config)))
    throw new Error(
      `There is no database ${databasePlace(config)}. Use the server's DATA_DIR or DATABASE_URL.`,
    );
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await removeAbandoned(folder);
  // Only its owner can enter a folder that `mkdtemp` makes.
  const target = await mkdtemp(path.join(folder, UNFINISHED));
  try {
    const copyPhoto = await photoCopier(config, target, copiesIn(folder)[0]);
    const { photoCount, lostFiles, ...manifest } = await fillCopy(config, target, copyPhoto);
    await writeFile(manifestIn(target), JSON.stringify(manifest), { flush: true, mode: 0o600 });
    await verifyCopy(target);
    await syncToDisk(target);
    const copy = path.join(folder, newCopyName());
    await rename(target, copy);
    await syncToDisk(folder);
    return { copy, photoCount, lostFiles };
  } finally {
    await rm(target, { recursive: true, force: true });
  }
}
