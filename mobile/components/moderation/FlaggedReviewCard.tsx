import { setReviewHidden, type ReviewQueue } from '@sentier/core/api/moderation';
import type { FlaggedReview } from '@sentier/core/api/reviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { callApi } from '../../lib/session/callApi';
import { agoText } from '../../lib/i18n/units';
import { useDecision } from '../../lib/moderation/useDecision';
import { space } from '../../lib/theme';
import { PhotoStrip } from '../photos/PhotoStrip';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { Wrap } from '../ui/Pill';
import { Tag } from '../ui/Tag';

interface Props {
  review: FlaggedReview;
  queue: ReviewQueue;
  /** A card that moves up into a decided one's place must not take the second tap. */
  index: number;
}

export function FlaggedReviewCard({ review, queue, index }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, authorName, stars, createdAt } = review;
  const { run, busy } = useDecision();
  const ifFlagged = queue === 'flagged';
  const choice = (hidden: boolean, label: string): ReactElement => (
    <Button
      kind="plain"
      label={label}
      disabled={busy}
      onPress={() => run(() => callApi(setReviewHidden, { params: { id }, body: { hidden, ifFlagged } }))}
      style={styles.decision}
    />
  );
  return (
    <Card title={review.routeTitle}>
      {ifFlagged && (
        <Wrap>
          <Tag
            icon="flag"
            intent="warning"
            label={t('moderation.review.flags', { count: review.flagCount })}
          />
          {review.hidden && <Tag intent="danger" label={t('moderation.review.isHidden')} />}
        </Wrap>
      )}
      <AppText variant="small" tone="muted">
        {t('moderation.review.line', { name: authorName, stars, when: agoText(createdAt) })}
      </AppText>
      {review.text ? <AppText>{review.text}</AppText> : null}
      <PhotoStrip photos={review.photoIds.map((photoId) => ({ id: photoId }))} />
      <DoubleTapGuard resetKey={index} style={styles.decisions}>
        {ifFlagged && choice(true, t('moderation.review.hide'))}
        {choice(false, t(review.hidden ? 'moderation.review.restore' : 'moderation.review.keep'))}
      </DoubleTapGuard>
    </Card>
  );
}

const styles = StyleSheet.create({
  decisions: { flexDirection: 'row', gap: space.sm },
  decision: { flex: 1 },
});
