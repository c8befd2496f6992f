import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

/** Heads a guest's Profile. It is short, to leave Downloads in view on a small phone. */
export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('account.guestTitle')}>
      <AppText variant="small" tone="muted">
        {t('account.why')}
      </AppText>
      <Button label={t('account.signIn')} onPress={() => router.navigate('/sign-in')} />
    </Card>
  );
}
