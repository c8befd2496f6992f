import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CreateModes } from '../../components/create/CreateModes';
import { Page } from '../../components/ui/Page';

export default function CreateRouteScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('create.title')}>
      <CreateModes />
    </Page>
  );
}
