import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftEditor } from '../../components/create/DraftEditor';
import { DraftScreen } from '../../components/create/DraftScreen';

export default function RouteFormScreen(): ReactElement {
  const { t } = useTranslation();
  return <DraftScreen title={t('create.form.title')}>{(draft) => <DraftEditor draft={draft} />}</DraftScreen>;
}
