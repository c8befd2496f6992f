import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberScreen } from '../../components/create/MemberScreen';
import { MyRoutes } from '../../components/create/MyRoutes';

export default function MyRoutesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MemberScreen title={t('create.mine.title')}>{(userId) => <MyRoutes userId={userId} />}</MemberScreen>
  );
}
