import type { Corrections } from '@sentier/core/api/moderation';
import { withCorrections } from '../catalog/corrections';
import { selectLive, selectVersions } from '../catalog/read';
import { lockRoutes, touchRoute, touchRoutes } from '../catalog/write';
import { toFlag } from '../db/columns';
import type { Db } from '../db/tables';
import { notFound } from '../http/refusal';
import { laterThan } from './decisions';

/** Corrects a version in place, and records the change on its route for later imports. False if it has been replaced. */
export function correct(db: Db, versionId: string, changes: Corrections): Promise<boolean> {
  return db.transaction().execute(async (trx) => {
    await lockRoutes(trx, (eb) =>
      eb('id', 'in', trx.selectFrom('routeVersions').select('routeId').where('id', '=', versionId)),
    );
    const row = await selectVersions(trx)
      .select('corrections')
      .where('routeVersions.id', '=', versionId)
      .executeTakeFirst();
    if (!row) return false;
    const { title, activity, difficulty, difficultyStated, durationMin } = withCorrections(
      { ...row, difficultyStated: row.difficultyStated === 1 },
      JSON.stringify(changes),
    );
    await trx
      .updateTable('routeVersions')
      .set({
        title,
        activity,
        difficulty,
        durationMin,
        difficultyStated: toFlag(difficultyStated),
        screened: 0,
      })
      .set({ updatedAt: row.slot === 'live' ? laterThan([row]) : row.updatedAt })
      .where('id', '=', versionId)
      .execute();
    const corrections = JSON.stringify({ ...JSON.parse(row.corrections), ...changes });
    await trx.updateTable('routes').set({ corrections }).where('id', '=', row.routeId).execute();
    await touchRoute(trx, row.routeId);
    return true;
  });
}

export function setHidden(db: Db, routeId: string, hidden: boolean): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await trx
      .updateTable('routes')
      .set({ hidden: toFlag(hidden) })
      .where('id', '=', routeId)
      .execute();
    const live = await selectLive(trx)
      .where('routes.id', '=', routeId)
      .executeTakeFirstOrThrow(() => notFound('published route'));
    await trx.updateTable('routeVersions').set({ screened: 0 }).where('id', '=', live.id).execute();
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
