import { lockRoutes, touchRoutes } from '../catalog/write';
import { purgePhotos } from '../photos/cleanUp';
import { recountRatings, type RouteFilter } from '../reviews/rating';
import type { Services } from '../services';

/** Deletes a user with all that they own. What is not named here goes with the user's row, by cascade. */
export async function eraseAccount(services: Services, userId: string): Promise<void> {
  await services.db.transaction().execute(async (trx) => {
    // On PostgreSQL, changing a unique column also holds back every insert that refers to this user.
    await trx.updateTable('users').set({ authSubject: userId }).where('id', '=', userId).execute();

    const authored = trx.selectFrom('routes').select('id').where('authorId', '=', userId);
    const reviewed = trx.selectFrom('reviews').select('routeId as id').where('authorId', '=', userId);
    const affected: RouteFilter = (eb) => eb('id', 'in', authored.union(reviewed));
    await lockRoutes(trx, affected);

    await trx
      .deleteFrom('routeVersions')
      .where('routeId', 'in', authored)
      .where('slot', '=', 'work')
      .execute();
    await trx.updateTable('routeVersions').set({ photoIds: '[]' }).where('routeId', 'in', authored).execute();
    await trx
      .deleteFrom('routes')
      .where('authorId', '=', userId)
      .where((eb) =>
        eb.not(
          eb.exists(eb.selectFrom('routeVersions').select('slot').whereRef('routeId', '=', 'routes.id')),
        ),
      )
      .execute();

    // Hidden first, since the rows are what names the routes to recount.
    await trx.updateTable('reviews').set({ hidden: 1 }).where('authorId', '=', userId).execute();
    await recountRatings(trx, affected);
    await trx.updateTable('photos').set({ keptUntil: 0 }).where('ownerId', '=', userId).execute();
    await touchRoutes(trx, affected);
    await trx.deleteFrom('users').where('id', '=', userId).execute();
  });
  await purgePhotos(services);
}
