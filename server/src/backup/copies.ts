// A backup folder holds one folder for each copy, named after its time: the database as one SQLite file, whichever
// kind it came from, the photos, and a manifest of checksums. A copy gets that name only once it is whole.
import { createHash } from 'node:crypto';
import { createReadStream, existsSync, readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { sqliteFileIn } from '../db/open';

const COPY_NAME = /^\d{4}-\d\d-\d\dT\d\d-\d\d-\d\d\.\d{3}Z$/;
const PHOTO_NAME = /^[\w-]+\/[\w-]+(\.card)?\.jpg$/;

/** The SHA-256 of the database, and of each photo file by its path in the photo folder. */
const manifestSchema = z.object({
  database: z.string(),
  photos: z.record(z.string().regex(PHOTO_NAME), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const manifestIn = (copy: string): string => path.join(copy, 'manifest.json');
export const photoIn = (copy: string, name: string): string => path.join(copy, 'photos', name);
export const newCopyName = (): string => new Date().toISOString().replaceAll(':', '-');

/** Newest first. */
export function copiesIn(folder: string): string[] {
  const names = existsSync(folder) ? readdirSync(folder).filter((name) => COPY_NAME.test(name)) : [];
  return names
    .sort()
    .reverse()
    .map((name) => path.join(folder, name));
}

export async function readManifest(copy: string): Promise<Manifest | null> {
  return readFile(manifestIn(copy), 'utf8')
    .then((json) => manifestSchema.parse(JSON.parse(json)))
    .catch(() => null);
}

/** Null for a file that cannot be read. */
export async function checksumOf(file: string): Promise<string | null> {
  const hash = createHash('sha256');
  return pipeline(createReadStream(file), hash).then(
    () => hash.digest('hex'),
    () => null,
  );
}

/** Reads the whole copy back. Fails, naming the file, unless every one is as it was written. */
export async function verifyCopy(copy: string): Promise<Manifest> {
  const damaged = (file: string): Error => new Error(`${file} is missing or damaged`);
  const manifest = await readManifest(copy);
  if (!manifest) throw damaged(manifestIn(copy));
  const photos = Object.entries(manifest.photos).map(([name, checksum]) => [photoIn(copy, name), checksum]);
  for (const [file, checksum] of [[sqliteFileIn(copy), manifest.database], ...photos]) {
    if ((await checksumOf(file)) !== checksum) throw damaged(file);
  }
  return manifest;
}
