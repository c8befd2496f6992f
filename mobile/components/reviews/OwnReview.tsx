import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmLoss } from '../../lib/prompts/ask';
import { deleteOwnReview, useOwnReview } from '../../lib/reviews/useOwnReview';
import { withAccount } from '../../lib/session/withAccount';
import { Button } from '../ui/Button';
import { RoundButton } from '../ui/RoundButton';
import { Tag } from '../ui/Tag';
import { RefusedReviews } from './RefusedReviews';
import { ReviewEntry } from './ReviewEntry';

/** The user's own review, in whichever state it is, and the way to write one. */
export function OwnReview({ routeId }: { routeId: string }): ReactElement {
  const { t } = useTranslation();
  const { queued, refused, published } = useOwnReview(routeId);
  // One entry for both states, so that a photo being looked at stays open when the review is sent.
  const entry = queued
    ? { ...queued, createdAt: queued.writtenAt }
    : published && { ...published, photos: published.photoIds.map((id) => ({ id })) };

  async function remove(): Promise<void> {
    if (await confirmLoss({ title: t('reviews.deleteQuestion'), label: t('common.delete') }))
      await deleteOwnReview(routeId);
  }

  return (
    <>
      {!queued && <RefusedReviews routeId={routeId} />}
      {entry && (
        <ReviewEntry
          {...entry}
          authorName={t('reviews.yours')}
          control={
            !queued &&
            !published?.hidden && (
              <RoundButton
                icon="trash-outline"
                tone="muted"
                label={t('reviews.delete')}
                onPress={() => withAccount(remove)}
              />
            )
          }
        >
          {queued && <Tag icon="time-outline" intent="info" label={t('reviews.waiting')} />}
          {!queued && published?.hidden && (
            <Tag icon="eye-off-outline" intent="warning" label={t('reviews.hidden')} />
          )}
        </ReviewEntry>
      )}
      <Button
        kind="plain"
        icon="create-outline"
        label={t(queued || refused || published ? 'reviews.edit' : 'reviews.write')}
        onPress={() => withAccount(() => router.navigate(`/review/${routeId}`))}
      />
    </>
  );
}
