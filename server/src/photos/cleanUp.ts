import { setImmediate } from 'node:timers/promises';
import type { Services } from '../services';
import { photoFiles, removeFiles } from './files';
import { isUnattached } from './usage';

const BATCH_ROWS = 500;

/** Deletes the files, then the rows, of the photos that have no owner and are not being uploaded. */
export async function purgePhotos({ db, config }: Pick<Services, 'db' | 'config'>): Promise<void> {
  const ownerless = db
    .selectFrom('photos')
    .select(['id', 'storagePath'])
    .where('ownerId', 'is', null)
    .where('keptUntil', '<', Date.now())
    .limit(BATCH_ROWS);
  for (let batch; (batch = await ownerless.execute()).length > 0;) {
    for (const { storagePath } of batch) await removeFiles(photoFiles(config, storagePath));
    await db
      .deleteFrom('photos')
      .where(
        'id',
        'in',
        batch.map(({ id }) => id),
      )
      .execute();
  }
}

/** Deletes the photos that nothing uses, a batch at a time so that requests are served in between. */
export async function sweepPhotos(services: Services): Promise<void> {
  const { db } = services;
  const now = Date.now();
  for (let after = ''; ; await setImmediate()) {
    const next = db.selectFrom('photos').select('id').where('id', '>', after).orderBy('id').limit(BATCH_ROWS);
    const ids = (await next.execute()).map(({ id }) => id);
    if (ids.length === 0) break;
    await db
      .updateTable('photos')
      .set({ ownerId: null })
      .where('id', 'in', ids)
      .where('keptUntil', '<', now)
      .where(isUnattached)
      .execute();
    after = ids[ids.length - 1];
  }
  await purgePhotos(services);
}
