import type { ModerationProblem } from '@sentier/core/api/moderation';
import { lockRoutes, touchRoute, touchRoutes } from '../catalog/write';
import { toFlag } from '../db/columns';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../http/refusal';
import { notifyAuthor } from '../notices/notifyAuthor';

function alreadyDecided(message: string): Refusal {
  return new Refusal(409, 'already_decided' satisfies ModerationProblem, message);
}

/** Locks the author, then the route: the order in which submissions and account deletion take them. */
async function lockRouteOf(trx: Db, versionId: string): Promise<void> {
  const routeId = trx.selectFrom('routeVersions').select('routeId').where('id', '=', versionId);
  await trx
    .updateTable('users')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', 'in', trx.selectFrom('routes').select('authorId').where('id', 'in', routeId))
    .execute();
  await lockRoutes(trx, (eb) => eb('id', 'in', routeId));
}

/** Takes a version out of the queue. Of several calls for one version, the database lets one through. */
async function decide(
  trx: Db,
  versionId: string,
  status: 'published' | 'rejected',
  reason: string | null,
): Promise<string> {
  await lockRouteOf(trx, versionId);
  const version = await trx
    .updateTable('routeVersions')
    .set({ status, rejectReason: reason, updatedAt: Date.now() })
    .where('id', '=', versionId)
    .where('status', '=', 'pending')
    .returning(['routeId', 'title'])
    .executeTakeFirst();
  if (!version) throw alreadyDecided('This version has been decided or replaced: load the route again');
  const kind = status === 'published' ? 'route_approved' : 'route_rejected';
  await notifyAuthor(trx, { kind, routeId: version.routeId, routeTitle: version.title, reason });
  return version.routeId;
}

/** Puts the version in place of the published one. The route keeps its ID, and so its reviews and favorites. */
export function approve(db: Db, versionId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const routeId = await decide(trx, versionId, 'published', null);
    const replaced = await trx
      .deleteFrom('routeVersions')
      .where('routeId', '=', routeId)
      .where('slot', '=', 'live')
      .returning('updatedAt')
      .executeTakeFirst();
    // Downloads compare this time, so it must rise even where the servers' clocks disagree.
    const updatedAt = Math.max(Date.now(), (replaced?.updatedAt ?? 0) + 1);
    await trx
      .updateTable('routeVersions')
      .set({ slot: 'live', updatedAt })
      .where('id', '=', versionId)
      .execute();
    await trx.updateTable('routes').set({ hidden: 0 }).where('id', '=', routeId).execute();
    await touchRoute(trx, routeId);
  });
}

export async function reject(db: Db, versionId: string, reason: string): Promise<void> {
  await db.transaction().execute((trx) => decide(trx, versionId, 'rejected', reason));
}

export function setHidden(db: Db, routeId: string, hidden: boolean): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const live = await trx
      .selectFrom('routeVersions')
      .select('id')
      .where('routeId', '=', routeId)
      .where('slot', '=', 'live')
      .executeTakeFirst();
    if (!live) throw notFound('published route');
    const { numUpdatedRows } = await trx
      .updateTable('routes')
      .set({ hidden: toFlag(hidden) })
      .where('id', '=', routeId)
      .where('hidden', '=', toFlag(!hidden))
      .executeTakeFirst();
    if (!numUpdatedRows) throw alreadyDecided(`This route is ${hidden ? 'hidden' : 'visible'} already`);
    await touchRoute(trx, routeId);
  });
}

export function setProfessional(db: Db, routeId: string, professional: boolean): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const route = await trx
      .selectFrom('routes')
      .select('authorId')
      .where('id', '=', routeId)
      .executeTakeFirst();
    if (!route) throw notFound('route');
    const flag = toFlag(professional);
    const [column, id] = route.authorId
      ? (['authorId', route.authorId] as const)
      : (['id', routeId] as const);
    if (route.authorId)
      await trx.updateTable('users').set({ isProfessional: flag }).where('id', '=', id).execute();
    await trx.updateTable('routes').set({ professional: flag }).where(column, '=', id).execute();
    await touchRoutes(trx, (eb) => eb(column, '=', id));
  });
}
