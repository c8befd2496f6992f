import { putReview } from '@sentier/core/api/reviews';
import { router } from 'expo-router';
import { callApi } from '../session/callApi';
import { queryClient } from '../api/queryClient';
import { i18n } from '../i18n';
import { problemText } from '../api/explain';
import { defineWrite } from '../outbox/outbox';
import { uploadPhotos } from '../photos/upload';
import { showToast } from '../prompts/toast';
import type { ReviewValues } from './form';
import { ownReviewKey, refreshReviews } from './keys';
import { removeRefused, saveRefused } from './refused';
import { storedQueuedReview } from './storedTypes';

export const queuedReviews = defineWrite('review', {
  stored: storedQueuedReview,
  async send({ routeId, photos, ...words }, asUser) {
    const body = { ...words, photoIds: await uploadPhotos(photos, asUser) };
    const review = await callApi(putReview, { params: { id: routeId }, body }, { asUser });
    queryClient.setQueryData(ownReviewKey(asUser, routeId), (own?: object) => ({
      hasActivity: false,
      ...own,
      review,
    }));
    await removeRefused(asUser, routeId);
    refreshReviews(routeId);
  },

  async refused({ routeId, stars, text, photos, walkedIt }, problem, userId) {
    await saveRefused({ userId, routeId, values: { stars, text, photos, walkedIt }, problem });
    showToast({
      text: i18n.t('reviews.refusedToast', { reason: problemText(problem) }),
      danger: true,
      onPress: () => router.push(`/review/${routeId}`),
    });
  },
});

/** Resolves once the review is safe on the phone. It is sent as soon as it can be. */
export async function publishReview(userId: string, routeId: string, values: ReviewValues): Promise<void> {
  await queuedReviews.add(userId, routeId, { ...values, routeId, writtenAt: new Date().toISOString() });
}
