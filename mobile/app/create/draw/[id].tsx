import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftScreen } from '../../../components/create/DraftScreen';
import { DrawingBoard } from '../../../components/create/DrawingBoard';

export default function DrawScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DraftScreen title={t('create.draw.title')}>{(draft) => <DrawingBoard draft={draft} />}</DraftScreen>
  );
}
