import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInInvite } from '../../components/account/SignInInvite';
import { ReviewEditor } from '../../components/reviews/ReviewEditor';
import { Page } from '../../components/ui/Page';
import { useUser } from '../../lib/session/store';

export default function WriteReview(): ReactElement {
  const { t } = useTranslation();
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const user = useUser();
  // The editor stays open, with what was typed, if the session ends under it.
  const [authorId, setAuthorId] = useState(user?.id);
  if (user && user.id !== authorId) setAuthorId(user.id);

  if (authorId) return <ReviewEditor key={authorId} routeId={routeId} authorId={authorId} />;
  return (
    <Page title={t('reviews.yours')}>
      <SignInInvite />
    </Page>
  );
}
