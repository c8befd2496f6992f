// An account ends in one short transaction. What it owned is then removed in batches, with other requests served in
// between. Each batch leaves the database consistent, so an erasure that was cut short is simply run again.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { lockRoutes, touchRoutes } from '../catalog/write';
import { sqliteFileIn } from '../db/open';
import type { Db } from '../db/tables';
import { truncateLog } from '../db/wal';
import { purgePhotos } from '../photos/cleanUp';
import { recountRatings, type RouteFilter } from '../reviews/rating';
import type { Services } from '../services';
import { recordDeletion } from './deletions';

const BATCH_ROWS = 100;
/** SQLite overwrites what it deletes, which takes about 10 ms for this much. */
const BATCH_BYTES = 2e6;
/** Long enough for another process, which polls for SQLite's lock, to get it, and for checkpoints to keep up. */
const PAUSE = { leastMs: 3, perBatchMs: 2 };

type Storage = Pick<Services, 'db' | 'config'>;

interface Owned {
  limit(rows: number): { execute(): Promise<{ id: string; bytes?: number | null }[]> };
}

/** Calls `remove` on some of the rows that `owned` selects, until it selects none. */
async function inBatches(
  db: Db,
  owned: Owned,
  remove: (trx: Db, ids: string[]) => Promise<unknown>,
): Promise<void> {
  for (let rows; (rows = await owned.limit(BATCH_ROWS).execute()).length > 0;) {
    const startMs = performance.now();
    let bytes = 0;
    const batch = rows.filter((row, i) => (bytes += row.bytes ?? 0) <= BATCH_BYTES || i === 0);
    await db.transaction().execute((trx) =>
      remove(
        trx,
        batch.map(({ id }) => id),
      ),
    );
    await sleep(PAUSE.leastMs + PAUSE.perBatchMs * (performance.now() - startMs));
  }
}

async function eraseReviews(db: Db, userId: string): Promise<void> {
  const reviewed = db.selectFrom('reviews').select('routeId as id').where('authorId', '=', userId);
  await inBatches(db, reviewed, async (trx, ids) => {
    const routes: RouteFilter = (eb) => eb('id', 'in', ids);
    await lockRoutes(trx, routes);
    await trx.deleteFrom('reviews').where('authorId', '=', userId).where('routeId', 'in', ids).execute();
    await recountRatings(trx, routes);
    await touchRoutes(trx, routes);
  });
}

/** A published route stays, with no author and no photos. */
async function eraseRoutes(db: Db, userId: string): Promise<void> {
  const authored = db
    .selectFrom('routes')
    .leftJoin('routeVersions', (join) => join.onRef('routeId', '=', 'routes.id').on('slot', '!=', 'live'))
    .leftJoin('routeTraces', 'versionId', 'routeVersions.id')
    .select(['routes.id', sql<number | null>`length("geometry")`.as('bytes')])
    .where('authorId', '=', userId);
  await inBatches(db, authored, async (trx, ids) => {
    const routes: RouteFilter = (eb) => eb('id', 'in', ids);
    await lockRoutes(trx, routes);
    await trx.deleteFrom('routeVersions').where('routeId', 'in', ids).where('slot', '!=', 'live').execute();
    await trx.updateTable('routeVersions').set({ photoIds: '[]' }).where('routeId', 'in', ids).execute();
    const published = trx.selectFrom('routeVersions').select('routeId').where('routeId', 'in', ids);
    await trx.deleteFrom('routes').where(routes).where('id', 'not in', published).execute();
    await trx.updateTable('routes').set({ authorId: null }).where(routes).execute();
    await touchRoutes(trx, routes);
  });
}

/** Whatever is not named here is small, and goes with the user's row, by cascade. */
async function eraseHoldings(storage: Storage, userId: string): Promise<void> {
  const { db } = storage;
  await eraseReviews(db, userId);
  await eraseRoutes(db, userId);
  const activities = db
    .selectFrom('activities')
    .leftJoin('activityTracks', 'activityId', 'id')
    .select(['id', sql<number | null>`length("gzippedJson")`.as('bytes')])
    .where('userId', '=', userId);
  await inBatches(db, activities, (trx, ids) =>
    trx.deleteFrom('activities').where('id', 'in', ids).execute(),
  );
  await inBatches(
    db,
    db.selectFrom('favorites').select('routeId as id').where('userId', '=', userId),
    (trx, ids) =>
      trx.deleteFrom('favorites').where('userId', '=', userId).where('routeId', 'in', ids).execute(),
  );
  await inBatches(db, db.selectFrom('photos').select('id').where('ownerId', '=', userId), (trx, ids) =>
    trx.updateTable('photos').set({ ownerId: null, keptUntil: 0 }).where('id', 'in', ids).execute(),
  );
  await purgePhotos(storage);
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

async function clearLog({ config }: Storage): Promise<void> {
  if (!config.DATABASE_URL) await truncateLog(sqliteFileIn(config.DATA_DIR));
}

export async function eraseAccount(storage: Storage, userId: string): Promise<void> {
  await storage.db.transaction().execute((trx) => recordDeletion(trx, userId));
  await eraseHoldings(storage, userId);
  await clearLog(storage);
}

/** Finishes what a crash or a fault cut short, and what a long reader kept in the write-ahead log. */
export async function resumeErasures(storage: Storage): Promise<void> {
  const users = await storage.db.selectFrom('users').select('id').where('isErasing', '=', 1).execute();
  for (const { id } of users) await eraseHoldings(storage, id);
  await clearLog(storage);
}
