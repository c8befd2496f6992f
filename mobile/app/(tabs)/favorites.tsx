import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/ui/Page';

export default function Tab(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page tab title={t('common.tabs.favorites')}>
      {null}
    </Page>
  );
}
