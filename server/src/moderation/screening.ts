// Queues are counted and filtered in `screenings`, a narrow table derived from the versions. A version that is new or
// has changed in place has `screened = 0`, and is screened in the background, or before the next look at a queue.
import type { RouteWarning } from '@sentier/core/api/moderation';
import { understatesGround } from '@sentier/core/route/ground';
import { wordsOf } from '@sentier/core/search/text/words';
import { selectVersions, type VersionRow } from '../catalog/read';
import type { Db, Tables } from '../db/tables';
import { BATCH_SIZE, inBatch } from './batches';
import { centreOf, findDuplicates } from './duplicates';

/** Added to a time, so that a difficulty that understates the ground comes before all else. */
const CONFLICT_RANK = 1e14;

/** The doubts about a version, the gravest first, apart from duplicates. */
export function warningsOf({ difficulty, hazards, warnings }: VersionRow): RouteWarning[] {
  const conflict: RouteWarning = {
    code: 'difficulty_conflict',
    message: `Stated as ${difficulty}, on ground that the map grades harder`,
  };
  return [...(understatesGround(difficulty, JSON.parse(hazards)) ? [conflict] : []), ...JSON.parse(warnings)];
}

function queueOf({ status, hidden, origin }: VersionRow): Tables['screenings']['queue'] {
  if (status === 'pending') return origin === 'user' ? 'submitted' : 'imported';
  return status === 'published' && hidden ? 'hidden' : status;
}

function screeningOf(row: VersionRow & { fileName: string | null }): Tables['screenings'] {
  const codes = warningsOf(row).map(({ code }) => code);
  const centre = centreOf(row.outline);
  return {
    versionId: row.id,
    routeId: row.routeId,
    queue: queueOf(row),
    rank: row.updatedAt + (codes.includes('difficulty_conflict') ? CONFLICT_RANK : 0),
    source: row.fileName,
    words: wordsOf(row.title).join(' '),
    warnings: JSON.stringify(codes),
    activity: row.activity,
    distanceM: row.distanceM,
    centreLat: centre.lat,
    centreLng: centre.lng,
  };
}

async function screenBatch(trx: Db): Promise<void> {
  const claimed = await trx
    .updateTable('routeVersions')
    .set({ screened: 1 })
    .where('id', 'in', unscreened(trx).limit(BATCH_SIZE))
    .returning('id')
    .execute();
  const ids = claimed.map(({ id }) => id);
  if (ids.length === 0) return;
  await trx.deleteFrom('screenings').where('versionId', 'in', ids).execute();
  for (const side of ['versionId', 'otherId'] as const)
    await trx.deleteFrom('duplicates').where(side, 'in', ids).execute();

  const rows = await selectVersions(trx)
    .leftJoin('routeSources', 'routeSources.routeId', 'routes.id')
    .select('fileName')
    .where('routeVersions.id', 'in', ids)
    .execute();
  if (rows.length === 0) return;
  const screenings = rows.map(screeningOf);
  await trx.insertInto('screenings').values(screenings).execute();
  const pairs: Tables['duplicates'][] = [];
  for (const [i, { id, outline }] of rows.entries()) {
    for (const other of await findDuplicates(trx, screenings[i], outline))
      pairs.push({ versionId: id, otherId: other }, { versionId: other, otherId: id });
  }
  if (pairs.length === 0) return;
  await trx
    .insertInto('duplicates')
    .values(pairs)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

const unscreened = (db: Db) => db.selectFrom('routeVersions').select('id').where('screened', '=', 0);

/** Brings the queues up to date. */
export async function screenVersions(db: Db, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted && (await unscreened(db).limit(1).executeTakeFirst()))
    await inBatch(db, screenBatch);
}
