import { addFavorite, listFavorites, removeFavorite } from '@sentier/core/api/favorites';
import { lockUser } from '../users/users';
import { requirePublished, selectLive, toSummary } from '../catalog/read';
import { newestFirst } from '../db/newestFirst';
import type { Feature } from '../http/api';

export const favoritesApi: Feature = (api, { db }) => {
  api.serve(listFavorites, async ({ viewer, query }) => {
    const own = selectLive(db)
      .innerJoin('favorites', 'favorites.routeId', 'routes.id')
      .where('favorites.userId', '=', viewer.id);
    const { items, nextCursor } = await newestFirst(own, ['favorites.createdAt', 'favorites.routeId'], query);
    return { items: items.map(toSummary), nextCursor };
  });

  api.serve(addFavorite, ({ viewer, params }) =>
    db.transaction().execute(async (trx) => {
      await lockUser(trx, viewer.id);
      await requirePublished(trx, params.id);
      await trx
        .insertInto('favorites')
        .values({ userId: viewer.id, routeId: params.id, createdAt: Date.now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }),
  );

  api.serve(removeFavorite, async ({ viewer, params }) => {
    await db
      .deleteFrom('favorites')
      .where('userId', '=', viewer.id)
      .where('routeId', '=', params.id)
      .execute();
  });
};
