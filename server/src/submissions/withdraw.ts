import type { WithdrawProblem } from '@sentier/core/api/submissions';
import { selectVersions } from '../catalog/read';
import { lockRoutes } from '../catalog/write';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../http/refusal';
import { lockUser } from '../users/users';

/** Deletes an author's pending or rejected version. A route that has no other goes with it. */
export function withdraw(db: Db, authorId: string, routeId: string, versionId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, authorId);
    await lockRoutes(trx, (eb) => eb.and({ id: routeId, authorId }));
    const version = await selectVersions(trx)
      .where((eb) => eb.and({ authorId, routeId, 'routeVersions.id': versionId }))
      .executeTakeFirst();
    if (!version) throw notFound('version');
    if (version.slot === 'live')
      throw new Refusal(
        409,
        'already_published' satisfies WithdrawProblem,
        'This version has been published',
      );
    await trx.deleteFrom('routeVersions').where('id', '=', versionId).execute();
    const others = trx.selectFrom('routeVersions').select('routeId').where('routeId', '=', routeId);
    await trx.deleteFrom('routes').where('id', '=', routeId).where('id', 'not in', others).execute();
  });
}
