import { addFavorite, removeFavorite } from '@sentier/core/api/favorites';
import { routeSummarySchema, type RouteSummary } from '@sentier/core/route/model';
import { z } from 'zod';
import { callApi } from '../session/callApi';
import { i18n } from '../i18n';
import { problemText } from '../api/explain';
import { defineWrite } from '../outbox/outbox';
import { showToast } from '../prompts/toast';
import { storedRouteSummary } from '../storage/storedRouteSummary';
import type { FavoriteChange } from './applyChange';
import { confirmChange } from './storedFavorites';

export const favoriteChanges = defineWrite<FavoriteChange>('favorite', {
  stored: z.object({ route: storedRouteSummary, favorite: z.boolean() }),
  async send(change, asUser) {
    const endpoint = change.favorite ? addFavorite : removeFavorite;
    await callApi(endpoint, { params: { id: change.route.id } }, { asUser });
    await confirmChange(asUser, change);
  },
  refused: ({ route: { title } }, problem) =>
    showToast({ text: i18n.t('favorites.refused', { title, reason: problemText(problem) }), danger: true }),
});

export function setFavorite(userId: string, route: RouteSummary, favorite: boolean): Promise<void> {
  // Parsing leaves out the geometry of a route that comes from its detail.
  return favoriteChanges.add(userId, route.id, { route: routeSummarySchema.parse(route), favorite });
}
