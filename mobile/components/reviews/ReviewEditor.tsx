import { MAX_REVIEW_CHARS, MAX_REVIEW_PHOTOS } from '@sentier/core/api/reviews';
import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack } from '../../lib/navigation/goBack';
import { useLeaveGuard } from '../../lib/navigation/useLeaveGuard';
import { isOnline } from '../../lib/api/online';
import { showToast } from '../../lib/prompts/toast';
import type { ReviewValues } from '../../lib/reviews/form';
import { publishReview } from '../../lib/reviews/publish';
import { useReviewForm } from '../../lib/reviews/useReviewForm';
import { withAccount } from '../../lib/session/withAccount';
import { space } from '../../lib/theme';
import { PhotoPicker, usePreparingPhotos } from '../photos/PhotoPicker';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Field } from '../ui/Field';
import { Page } from '../ui/Page';
import { Pill, Wrap } from '../ui/Pill';
import { StarPicker } from './Stars';

function Complaint({ text }: { text: string }): ReactElement {
  return (
    <AppText role="alert" variant="small" tone="danger">
      {text}
    </AppText>
  );
}

export function ReviewEditor({ routeId, authorId }: { routeId: string; authorId: string }): ReactElement {
  const { t } = useTranslation();
  const { form, mustConfirm, isHidden } = useReviewForm(routeId);
  const { control, handleSubmit, formState } = form;
  const { errors, isDirty, isSubmitting } = formState;
  const { field: stars } = useController({ control, name: 'stars' });
  const { field: text } = useController({ control, name: 'text' });
  const { field: photos } = useController({ control, name: 'photos' });
  const { field: walkedIt } = useController({ control, name: 'walkedIt' });
  const preparing = usePreparingPhotos();
  const [saved, setSaved] = useState(false);

  useLeaveGuard(isDirty && !saved);
  useEffect(() => {
    if (saved) goBack();
  }, [saved]);

  async function save(values: ReviewValues): Promise<void> {
    await publishReview(authorId, routeId, values);
    showToast({ text: t(isOnline() ? 'reviews.savedToast' : 'reviews.queuedToast') });
    setSaved(true);
  }

  return (
    <Page
      title={t('reviews.yours')}
      footer={
        <Button
          label={t('reviews.publish')}
          busy={isSubmitting || preparing || saved}
          onPress={() => withAccount(({ id }) => id === authorId && handleSubmit(save)())}
        />
      }
    >
      {isHidden && <Callout intent="warning" text={t('reviews.hiddenHint')} />}
      <View style={styles.field}>
        <AppText variant="small" strong>
          {t('reviews.fields.stars')}
        </AppText>
        <StarPicker value={stars.value} onChange={stars.onChange} />
        {errors.stars && <Complaint text={t('reviews.starsNeeded')} />}
      </View>
      {mustConfirm && (
        <View style={styles.field}>
          <Wrap>
            <Pill
              role="checkbox"
              icon={walkedIt.value ? 'checkbox' : 'square-outline'}
              label={t('reviews.fields.walkedIt')}
              selected={walkedIt.value}
              onPress={() => walkedIt.onChange(!walkedIt.value)}
            />
          </Wrap>
          {errors.walkedIt && <Complaint text={t('reviews.problems.not_walked')} />}
        </View>
      )}
      <Field
        multiline
        label={t('reviews.fields.text')}
        hint={t('reviews.characters', { used: text.value.length, max: MAX_REVIEW_CHARS })}
        error={errors.text?.message}
        value={text.value}
        onChangeText={text.onChange}
      />
      <PhotoPicker purpose="review" max={MAX_REVIEW_PHOTOS} value={photos.value} onChange={photos.onChange} />
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
