import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from '../db/tables';

/** Small enough that one transaction holds up no other request for long. */
export const BATCH_SIZE = 100;

/** A transaction over many routes. It waits for imports and for others of its kind, which lock routes in another order. */
export async function inBatch<Result>(db: Db, work: (trx: Db) => Promise<Result>): Promise<Result> {
  // SQLite answers without returning to the event loop.
  await nextTurn();
  return db.transaction().execute(async (trx) => {
    await trx
      .updateTable('importState')
      .set((eb) => ({ regionStamp: eb.ref('regionStamp') }))
      .execute();
    return work(trx);
  });
}

/** Runs `work` on a batch of versions after another, and adds up what it counts. */
export async function countInBatches(
  db: Db,
  versionIds: string[],
  work: (trx: Db, versionIds: string[]) => Promise<number>,
): Promise<number> {
  let count = 0;
  for (let i = 0; i < versionIds.length; i += BATCH_SIZE) {
    count += await inBatch(db, (trx) => work(trx, versionIds.slice(i, i + BATCH_SIZE)));
  }
  return count;
}
