// Approving and rejecting versions, and undoing that. An approval moves the published version to the slot `previous`,
// where it waits until the decision can no longer be undone.
import { UNDO_WITHIN_HOURS } from '@sentier/core/api/moderation';
import { selectVersions, type VersionRow } from '../catalog/read';
import { lockRoutes, touchRoutes } from '../catalog/write';
import type { Db } from '../db/tables';
import { notifyAuthor } from '../notices/notifyAuthor';
import { countInBatches } from './batches';

export interface Decision {
  id: string;
  moderatorId: string;
  /** Null approves. */
  rejectReason: string | null;
}

const idsOf = (rows: VersionRow[]): string[] => rows.map(({ id }) => id);
const routeIdsOf = (rows: VersionRow[]): string[] => rows.map(({ routeId }) => routeId);

/** Locks the authors, then the routes, as submissions and account deletion do, and reads the versions. */
async function lockVersions(trx: Db, versionIds: string[]): Promise<VersionRow[]> {
  const routeIds = trx.selectFrom('routeVersions').select('routeId').where('id', 'in', versionIds);
  await trx
    .updateTable('users')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', 'in', trx.selectFrom('routes').select('authorId').where('id', 'in', routeIds))
    .execute();
  await lockRoutes(trx, (eb) => eb('id', 'in', routeIds));
  return selectVersions(trx).where('routeVersions.id', 'in', versionIds).execute();
}

/** Downloads compare `updatedAt`, so it must rise even where the servers' clocks disagree. */
export const laterThan = (versions: { updatedAt: number }[]): number =>
  Math.max(Date.now(), ...versions.map(({ updatedAt }) => updatedAt + 1));

/** The routes keep their IDs, and so their reviews and favorites. */
async function publish(trx: Db, versions: VersionRow[]): Promise<void> {
  const routeIds = routeIdsOf(versions);
  await trx
    .deleteFrom('routeVersions')
    .where('routeId', 'in', routeIds)
    .where('slot', '=', 'previous')
    .execute();
  const replaced = await trx
    .updateTable('routeVersions')
    .set({ slot: 'previous', screened: 0 })
    .where('routeId', 'in', routeIds)
    .where('slot', '=', 'live')
    .returning('updatedAt')
    .execute();
  await trx
    .updateTable('routeVersions')
    .set({
      slot: 'live',
      status: 'published',
      rejectReason: null,
      screened: 0,
      updatedAt: laterThan(replaced),
    })
    .where('id', 'in', idsOf(versions))
    .execute();
  await trx.updateTable('routes').set({ hidden: 0 }).where('id', 'in', routeIds).execute();
  await touchRoutes(trx, (eb) => eb('id', 'in', routeIds));
}

async function decidePending(
  trx: Db,
  versions: VersionRow[],
  { rejectReason, ...decision }: Decision,
): Promise<void> {
  const decidedAt = Date.now();
  const records = versions.map(({ id, updatedAt, hidden }) => ({
    versionId: id,
    queuedAt: updatedAt,
    wasHidden: hidden,
  }));
  await trx
    .insertInto('decisions')
    .values(records.map((record) => ({ ...record, ...decision, decidedAt })))
    .execute();
  const kind = rejectReason === null ? 'route_approved' : 'route_rejected';
  for (const { routeId, title, authorId } of versions) {
    if (authorId) await notifyAuthor(trx, { kind, routeId, routeTitle: title, reason: rejectReason });
  }
  if (rejectReason === null) return publish(trx, versions);
  await trx
    .updateTable('routeVersions')
    .set({ status: 'rejected', rejectReason, screened: 0, updatedAt: decidedAt })
    .where('id', 'in', idsOf(versions))
    .execute();
}

/**
 * Decides the versions that are still pending, and gives how many now stand so by this moderator: a repeated call
 * changes nothing, and succeeds.
 */
export function decide(db: Db, versionIds: string[], decision: Decision): Promise<number> {
  return countInBatches(db, versionIds, async (trx, ids) => {
    const pending = (await lockVersions(trx, ids)).filter(({ status }) => status === 'pending');
    if (pending.length > 0) await decidePending(trx, pending, decision);
    const standing = await trx
      .selectFrom('decisions')
      .innerJoin('routeVersions', 'routeVersions.id', 'versionId')
      .select('status')
      .where('versionId', 'in', ids)
      .where('moderatorId', '=', decision.moderatorId)
      .execute();
    return standing.filter(
      ({ status }) => status === (decision.rejectReason === null ? 'published' : 'rejected'),
    ).length;
  });
}

async function reopenOne(trx: Db, { id, routeId, status, updatedAt }: VersionRow): Promise<boolean> {
  const record = await trx.selectFrom('decisions').selectAll().where('versionId', '=', id).executeTakeFirst();
  const inSlot = (slot: VersionRow['slot']) =>
    trx
      .selectFrom('routeVersions')
      .select('id')
      .where((eb) => eb.and({ routeId, slot }));
  if (status === 'published' && (!record || (await inSlot('work').executeTakeFirst()))) return false;

  await trx.deleteFrom('decisions').where('versionId', '=', id).execute();
  await trx
    .deleteFrom('notices')
    .where('routeId', '=', routeId)
    .where('createdAt', '>=', record?.decidedAt ?? updatedAt)
    .execute();
  await trx
    .updateTable('routeVersions')
    .set({
      slot: 'work',
      status: 'pending',
      rejectReason: null,
      screened: 0,
      updatedAt: record?.queuedAt ?? updatedAt,
    })
    .where('id', '=', id)
    .execute();
  if (status === 'rejected') return true;
  await trx
    .updateTable('routeVersions')
    .set({ slot: 'live', screened: 0, updatedAt: laterThan([{ updatedAt }]) })
    .where('id', 'in', inSlot('previous'))
    .execute();
  if (record?.wasHidden)
    await trx.updateTable('routes').set({ hidden: 1 }).where('id', '=', routeId).execute();
  return true;
}

/**
 * Makes versions pending again, and gives how many now are. A rejection can always be undone; an approval, for a day,
 * unless a newer version has come since.
 */
export function reopen(db: Db, versionIds: string[]): Promise<number> {
  return countInBatches(db, versionIds, async (trx, ids) => {
    const versions = await lockVersions(trx, ids);
    let pending = 0;
    for (const version of versions)
      if (version.status === 'pending' || (await reopenOne(trx, version))) pending++;
    if (pending > 0) await touchRoutes(trx, (eb) => eb('id', 'in', routeIdsOf(versions)));
    return pending;
  });
}

export async function versionIdsOfDecision(db: Db, id: string): Promise<string[]> {
  const rows = await db.selectFrom('decisions').select('versionId').where('id', '=', id).execute();
  return rows.map(({ versionId }) => versionId);
}

/** Drops the records, and the replaced versions, of decisions that are too old to undo. */
export async function expireDecisions(db: Db): Promise<void> {
  const expired = await db
    .selectFrom('decisions')
    .select('versionId')
    .where('decidedAt', '<', Date.now() - UNDO_WITHIN_HOURS * 3_600_000)
    .execute();
  await countInBatches(
    db,
    expired.map(({ versionId }) => versionId),
    async (trx, ids) => {
      const approved = trx
        .selectFrom('routeVersions')
        .select('routeId')
        .where('id', 'in', ids)
        .where('slot', '=', 'live');
      await trx
        .deleteFrom('routeVersions')
        .where('routeId', 'in', approved)
        .where('slot', '=', 'previous')
        .execute();
      await trx.deleteFrom('decisions').where('versionId', 'in', ids).execute();
      return ids.length;
    },
  );
}
