import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { problemText } from '../../lib/api/explain';
import { confirmLoss } from '../../lib/prompts/ask';
import { removeRefused, useRefusedReviews } from '../../lib/reviews/refused';
import type { RefusedReview } from '../../lib/reviews/storedTypes';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** The reviews that the server turned down, on one route or on all, each with its reason. */
export function RefusedReviews({ routeId }: { routeId?: string }): ReactElement[] {
  const { t } = useTranslation();
  const refused = useRefusedReviews().filter((review) => !routeId || review.routeId === routeId);

  async function discard(review: RefusedReview): Promise<void> {
    const question = {
      title: t('reviews.deleteQuestion'),
      hint: t('common.leave.hint'),
      label: t('reviews.discard'),
    };
    if (await confirmLoss(question)) await removeRefused(review.userId, review.routeId);
  }

  return refused.map((review) => (
    <Callout
      key={review.routeId}
      intent="warning"
      title={t('reviews.refused')}
      text={problemText(review.problem)}
    >
      {review.values.text ? (
        <AppText variant="small" tone="muted" numberOfLines={2}>
          {review.values.text}
        </AppText>
      ) : null}
      {!routeId && (
        <Button
          kind="plain"
          label={t('reviews.edit')}
          onPress={() => router.push(`/review/${review.routeId}`)}
        />
      )}
      <Button kind="quiet" label={t('reviews.discard')} onPress={() => discard(review)} />
    </Callout>
  ));
}
