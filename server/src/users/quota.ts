import { STORAGE_QUOTA_BYTES } from '@sentier/core/api/accounts';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';

/** What each activity, photo or version of a route counts for at least, which also bounds their number. */
const MIN_ITEM_BYTES = 64_000;

const total = (bytes: RawBuilder<number>): RawBuilder<number> =>
  sql`coalesce(sum(case when ${bytes} > ${sql.lit(MIN_ITEM_BYTES)} then ${bytes} else ${sql.lit(MIN_ITEM_BYTES)} end), 0)`;

async function countStoredBytes(trx: Db, userId: string): Promise<number> {
  const { tracks, routes, photos } = await trx
    .selectNoFrom((eb) => [
      eb
        .selectFrom('activities')
        .innerJoin('activityTracks', 'activityId', 'activities.id')
        .select(total(sql`length("gzippedJson")`).as('bytes'))
        .where('userId', '=', userId)
        .as('tracks'),
      eb
        .selectFrom('routes')
        .innerJoin('routeVersions', 'routeId', 'routes.id')
        .innerJoin('routeTraces', 'versionId', 'routeVersions.id')
        .select(total(sql`length("geometry") + octet_length("turns")`).as('bytes'))
        .where('authorId', '=', userId)
        .as('routes'),
      eb
        .selectFrom('photos')
        .select(total(sql`"sizeBytes"`).as('bytes'))
        .where('ownerId', '=', userId)
        .as('photos'),
    ])
    .executeTakeFirstOrThrow();
  return Number(tracks) + Number(routes) + Number(photos);
}

/**
 * Refuses an item that would take the member past their quota. Call it after `lockUser` and before the insert.
 * `users.storedBytes` only grows, and is counted anew when it passes the quota, so a deletion needs no call.
 */
export async function chargeStorage(trx: Db, userId: string, addedBytes: number): Promise<void> {
  const added = Math.max(MIN_ITEM_BYTES, addedBytes);
  const user = await trx
    .selectFrom('users')
    .select('storedBytes')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  let storedBytes = (user.storedBytes ?? Infinity) + added;
  if (storedBytes > STORAGE_QUOTA_BYTES) storedBytes = (await countStoredBytes(trx, userId)) + added;
  if (storedBytes > STORAGE_QUOTA_BYTES) {
    const message = `An account holds at most ${STORAGE_QUOTA_BYTES / 1e9} GB: delete some activities, routes or photos`;
    throw new Refusal(413, 'quota_exceeded', message);
  }
  await trx.updateTable('users').set({ storedBytes }).where('id', '=', userId).execute();
}
