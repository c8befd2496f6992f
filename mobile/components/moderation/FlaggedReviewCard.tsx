import { setReviewHidden } from '@sentier/core/api/moderation';
import type { FlaggedReview } from '@sentier/core/api/reviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { callApi } from '../../lib/session/callApi';
import { agoText } from '../../lib/i18n/units';
import { useDecision } from '../../lib/moderation/useDecision';
import { space } from '../../lib/theme';
import { PhotoStrip } from '../photos/PhotoStrip';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Wrap } from '../ui/Pill';
import { Tag } from '../ui/Tag';

export function FlaggedReviewCard({ review }: { review: FlaggedReview }): ReactElement {
  const { t } = useTranslation();
  const { id, authorName, stars, createdAt } = review;
  const decision = useDecision();
  const choice = (hidden: boolean, label: string): ReactElement => (
    <Button
      kind="plain"
      label={label}
      disabled={decision.isPending}
      onPress={() => decision.mutate(() => callApi(setReviewHidden, { params: { id }, body: { hidden } }))}
      style={styles.decision}
    />
  );
  return (
    <Card title={review.routeTitle}>
      <Wrap>
        <Tag icon="flag" intent="warning" label={t('moderation.review.flags', { count: review.flagCount })} />
        {review.hidden && <Tag intent="danger" label={t('moderation.review.isHidden')} />}
      </Wrap>
      <AppText variant="small" tone="muted">
        {t('moderation.review.line', { name: authorName, stars, when: agoText(createdAt) })}
      </AppText>
      {review.text ? <AppText>{review.text}</AppText> : null}
      <PhotoStrip photos={review.photoIds.map((photoId) => ({ id: photoId }))} />
      <View style={styles.decisions}>
        {choice(true, t('moderation.review.hide'))}
        {choice(false, t(review.hidden ? 'moderation.review.restore' : 'moderation.review.keep'))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  decisions: { flexDirection: 'row', gap: space.sm },
  decision: { flex: 1 },
});
