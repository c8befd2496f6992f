import { putReview } from '@sentier/core/api/reviews';
import { router } from 'expo-router';
import { callApi } from '../api/callApi';
import { queries } from '../api/queries';
import { i18n } from '../i18n';
import { problemText } from '../i18n/explain';
import { defineWrite } from '../outbox/outbox';
import { uploadPhotos } from '../photos/upload';
import { showToast } from '../prompts/toast';
import type { ReviewValues } from './form';
import { ownReviewKey, refreshReviews } from './keys';
import { dropRefused, keepRefused } from './refused';

interface QueuedReview extends ReviewValues {
  routeId: string;
  writtenAt: string;
}

export const queuedReviews = defineWrite<QueuedReview>('review', {
  async send({ routeId, photos, ...words }, asUser) {
    const body = { ...words, photoIds: await uploadPhotos(photos, asUser) };
    const review = await callApi(putReview, { params: { id: routeId }, body }, { asUser });
    queries.setQueryData(ownReviewKey(asUser, routeId), (own?: object) => ({
      hasActivity: false,
      ...own,
      review,
    }));
    await dropRefused(asUser, routeId);
    refreshReviews(routeId);
  },

  async refused({ routeId, stars, text, photos, walkedIt }, problem, userId) {
    await keepRefused({ userId, routeId, values: { stars, text, photos, walkedIt }, problem });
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
