import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Page } from '../components/ui/Page';

export default function MissingPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('common.missingPage.title')}>
      <EmptyState icon="trail-sign-outline" title={t('common.missingPage.hint')}>
        <Button label={t('common.missingPage.home')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Page>
  );
}
