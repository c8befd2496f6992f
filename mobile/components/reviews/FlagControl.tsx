import type { ListedReview } from '@sentier/core/api/reviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ask } from '../../lib/prompts/ask';
import { showToast } from '../../lib/prompts/toast';
import { raiseFlag } from '../../lib/reviews/useReviewPages';
import { withAccount } from '../../lib/session/withAccount';
import { space } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Tappable } from '../ui/Tappable';

export function FlagControl({ review }: { review: ListedReview }): ReactElement {
  const { t } = useTranslation();
  if (review.flaggedByMe) return <Tag icon="flag" label={t('reviews.flagged')} />;

  async function flag(): Promise<void> {
    const answer = await ask({
      title: t('reviews.flagQuestion.title'),
      hint: t('reviews.flagQuestion.hint'),
      answers: [{ value: 'flag', label: t('reviews.flag') }],
    });
    if (!answer) return;
    await raiseFlag(review);
    showToast({ text: t('reviews.flagThanks') });
  }

  return (
    <Tappable
      aria-label={t('reviews.flagLabel', { name: review.authorName })}
      onPress={() => withAccount(flag)}
      style={styles.control}
    >
      <Icon name="flag-outline" size={16} tone="muted" />
      <AppText variant="small" tone="muted">
        {t('reviews.flag')}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
