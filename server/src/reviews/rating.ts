import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { lockRoutes, touchRoute } from '../catalog/write';
import type { Db, Tables } from '../db/tables';

export type RouteFilter = (eb: ExpressionBuilder<Tables, 'routes'>) => Expression<SqlBool>;

/** Sets the rating of locked routes from their visible reviews. */
export async function recountRatings(trx: Db, which: RouteFilter): Promise<void> {
  await trx
    .updateTable('routes')
    .set((eb) => {
      const visible = eb
        .selectFrom('reviews')
        .whereRef('routeId', '=', 'routes.id')
        .where('reviews.hidden', '=', 0);
      return {
        ratingCount: visible.select(({ fn }) => fn.countAll<number>().as('count')),
        ratingSum: visible.select(({ fn, lit }) => fn.coalesce(fn.sum<number>('stars'), lit(0)).as('sum')),
      };
    })
    .where(which)
    .execute();
}

/** Runs a change to one route's reviews alone, then brings its rating, and search, up to date. */
export async function withRatingUpdate<Result>(
  trx: Db,
  routeId: string,
  change: () => Promise<Result>,
): Promise<Result> {
  const route: RouteFilter = (eb) => eb('id', '=', routeId);
  await lockRoutes(trx, route);
  const result = await change();
  await recountRatings(trx, route);
  await touchRoute(trx, routeId);
  return result;
}
