import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmLoss } from '../../lib/prompts/ask';
import { deleteOwnReview, useOwnReview } from '../../lib/reviews/useOwnReview';
import { withAccount } from '../../lib/session/withAccount';
import { Button } from '../ui/Button';
import { Wrap } from '../ui/Pill';
import { RoundButton } from '../ui/RoundButton';
import { Tag } from '../ui/Tag';
import { RefusedReviews } from './RefusedReviews';
import { ReviewEntry } from './ReviewEntry';

/** The user's own review, in whichever state it is, and the way to write one. */
export function OwnReview({ routeId }: { routeId: string }): ReactElement {
  const { t } = useTranslation();
  const { queued, refused, published } = useOwnReview(routeId);
  const authorName = t('reviews.yours');

  async function remove(): Promise<void> {
    if (await confirmLoss({ title: t('reviews.deleteQuestion'), label: t('common.delete') }))
      await deleteOwnReview(routeId);
  }

  return (
    <>
      {!queued && <RefusedReviews routeId={routeId} />}
      {queued && (
        <ReviewEntry {...queued} authorName={authorName} createdAt={queued.writtenAt}>
          <Wrap>
            <Tag icon="time-outline" mood="info" label={t('reviews.waiting')} />
          </Wrap>
        </ReviewEntry>
      )}
      {published && !queued && (
        <ReviewEntry
          {...published}
          authorName={authorName}
          photos={published.photoIds.map((id) => ({ id }))}
          control={
            !published.hidden && (
              <RoundButton
                icon="trash-outline"
                tone="muted"
                label={t('reviews.delete')}
                onPress={() => withAccount(remove)}
              />
            )
          }
        >
          {published.hidden && (
            <Wrap>
              <Tag icon="eye-off-outline" mood="warning" label={t('reviews.hidden')} />
            </Wrap>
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
