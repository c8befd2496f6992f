import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftScreen } from '../../../components/create/DraftScreen';
import { DrawingEditor } from '../../../components/create/DrawingEditor';

export default function DrawScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DraftScreen title={t('create.draw.title')}>{(draft) => <DrawingEditor draft={draft} />}</DraftScreen>
  );
}
