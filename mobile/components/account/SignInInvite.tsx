import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** What a guest sees in place of something that needs an account. */
export function SignInInvite({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="person-outline" title={title ?? t('account.needed')} hint={t('account.why')}>
      <Button label={t('account.signIn')} onPress={() => router.navigate('/sign-in')} />
    </EmptyState>
  );
}
