import { createHash, randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Photo, PhotoSize } from '@sentier/core/api/photos';
import { chargeStorage } from '../users/quota';
import { lockUser } from '../users/users';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { photoFiles, readJpeg, removeFiles, writeDurably } from './files';
import { isUnattached, UNATTACHED_LIFETIME_MS } from './usage';

const MAX_UNATTACHED_PHOTOS = 100;
const UPLOAD_LIFETIME_MS = 3_600_000;

/** Saves the upload to a file, so that it never sits in memory, and gives its hash. */
async function saveUpload(chunks: AsyncIterable<Buffer>, file: string): Promise<string> {
  const hash = createHash('sha256');
  async function* hashed(): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  await writeFile(file, hashed(), { mode: 0o600 });
  return hash.digest('hex');
}

function renewEarlier(
  db: Db,
  ownerId: string,
  uploadHash: string,
): Promise<(Photo & { storagePath: string }) | undefined> {
  return db
    .updateTable('photos')
    .set({ keptUntil: Date.now() + UNATTACHED_LIFETIME_MS })
    .where((eb) => eb.and({ ownerId, uploadHash }))
    .returning(['id', 'width', 'height', 'storagePath'])
    .executeTakeFirst();
}

async function checkUnattachedCount(db: Db, ownerId: string): Promise<void> {
  const { count } = await db
    .selectFrom('photos')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('ownerId', '=', ownerId)
    .where('keptUntil', '>', Date.now())
    .where(isUnattached)
    .executeTakeFirstOrThrow();
  if (count < MAX_UNATTACHED_PHOTOS) return;
  const message = `${MAX_UNATTACHED_PHOTOS} of your photos are on no route or review: attach them, or wait a day`;
  throw new Refusal(429, 'too_many_loose_photos', message);
}

async function storeSizes(
  upload: string,
  files: Record<PhotoSize, string>,
): Promise<Omit<Photo, 'id'> & { sizeBytes: number }> {
  const { encodePhoto } = await import('./encode');
  const { sizes, width, height } = await encodePhoto(upload);
  await rm(upload);
  await Promise.all([writeDurably(files.full, sizes.full), writeDurably(files.card, sizes.card)]);
  return { width, height, sizeBytes: sizes.full.length + sizes.card.length };
}

/** Stores an upload durably. A file that this user has sent before gives the photo that it made then, mended if need be. */
export async function receivePhoto(
  { db, config, folders }: Services,
  ownerId: string,
  chunks: AsyncIterable<Buffer>,
): Promise<Photo> {
  await folders.check();
  const id = randomUUID();
  const storagePath = `${id.slice(0, 2)}/${id}`;
  const files = photoFiles(config, storagePath);
  await db
    .insertInto('photos')
    .values({ id, storagePath, keptUntil: Date.now() + UPLOAD_LIFETIME_MS })
    .execute();
  try {
    const uploadHash = await saveUpload(chunks, files.upload);
    const earlier = await renewEarlier(db, ownerId, uploadHash);
    if (earlier) {
      const earlierFiles = photoFiles(config, earlier.storagePath);
      if (!(await readJpeg(earlierFiles.full))) await storeSizes(files.upload, earlierFiles);
      return earlier;
    }
    await checkUnattachedCount(db, ownerId);
    const stored = await storeSizes(files.upload, files);
    return await db.transaction().execute(async (trx) => {
      await lockUser(trx, ownerId);
      const duplicate = await renewEarlier(trx, ownerId, uploadHash);
      if (duplicate) return duplicate;
      await chargeStorage(trx, ownerId, stored.sizeBytes);
      await trx
        .updateTable('photos')
        .set({ ownerId, uploadHash, ...stored, keptUntil: Date.now() + UNATTACHED_LIFETIME_MS })
        .where('id', '=', id)
        .execute();
      return { id, ...stored };
    });
  } finally {
    // The database is asked, because a commit can succeed and still report a lost connection.
    const row = await db.selectFrom('photos').select('ownerId').where('id', '=', id).executeTakeFirst();
    if (row?.ownerId === null) {
      await removeFiles(files);
      await db.deleteFrom('photos').where('id', '=', id).execute();
    }
  }
}
