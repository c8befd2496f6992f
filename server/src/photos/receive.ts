import { createHash, randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Photo } from '@sentier/core/api/photos';
import { lockUser } from '../users/users';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { photoFiles, removeFiles, writeDurably } from './files';
import { isUnattached, UNATTACHED_LIFETIME_MS } from './usage';

const MAX_UNATTACHED_PHOTOS = 100;
const UPLOAD_LIFETIME_MS = 3_600_000;

/** Saves the upload to a file, so that it never sits in memory, and gives its hash. */
async function spool(chunks: AsyncIterable<Buffer>, file: string): Promise<string> {
  const hash = createHash('sha256');
  async function* hashed(): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  await writeFile(file, hashed());
  return hash.digest('hex');
}

function renewEarlier(db: Db, ownerId: string, uploadHash: string): Promise<Photo | undefined> {
  return db
    .updateTable('photos')
    .set({ keptUntil: Date.now() + UNATTACHED_LIFETIME_MS })
    .where((eb) => eb.and({ ownerId, uploadHash }))
    .returning(['id', 'width', 'height'])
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

/** Stores an upload durably. A file that this user has sent before gives the photo that it made then. */
export async function receivePhoto(
  { db, config }: Services,
  ownerId: string,
  chunks: AsyncIterable<Buffer>,
): Promise<Photo> {
  const id = randomUUID();
  const storagePath = `${id.slice(0, 2)}/${id}`;
  const files = photoFiles(config, storagePath);
  await db
    .insertInto('photos')
    .values({ id, storagePath, keptUntil: Date.now() + UPLOAD_LIFETIME_MS })
    .execute();
  try {
    const uploadHash = await spool(chunks, files.upload);
    const earlier = await renewEarlier(db, ownerId, uploadHash);
    if (earlier) return earlier;
    await checkUnattachedCount(db, ownerId);
    const { encodePhoto } = await import('./encode');
    const { sizes, width, height } = await encodePhoto(files.upload);
    await rm(files.upload);
    await writeDurably(files, sizes);
    return await db.transaction().execute(async (trx) => {
      await lockUser(trx, ownerId);
      const duplicate = await renewEarlier(trx, ownerId, uploadHash);
      if (duplicate) return duplicate;
      await trx
        .updateTable('photos')
        .set({ ownerId, uploadHash, width, height, keptUntil: Date.now() + UNATTACHED_LIFETIME_MS })
        .where('id', '=', id)
        .execute();
      return { id, width, height };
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
