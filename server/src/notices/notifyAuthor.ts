import { randomUUID } from 'node:crypto';
import type { RouteNotice } from '@sentier/core/api/notices';
import type { Db } from '../db/tables';

/** Stores a notice for the route's author, if it has one. Call it in the transaction of the decision. */
export async function notifyAuthor(trx: Db, notice: Omit<RouteNotice, 'id'>): Promise<void> {
  const { authorId } = await trx
    .selectFrom('routes')
    .select('authorId')
    .where('id', '=', notice.routeId)
    .executeTakeFirstOrThrow();
  if (!authorId) return;
  await trx
    .insertInto('notices')
    .values({ ...notice, id: randomUUID(), userId: authorId, createdAt: Date.now() })
    .execute();
}
