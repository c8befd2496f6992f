import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberScreen } from '../../components/create/MemberScreen';
import { MyRoute } from '../../components/create/MyRoute';

export default function MyRouteScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <MemberScreen title={t('create.form.title')}>
      {(userId) => <MyRoute userId={userId} id={id} />}
    </MemberScreen>
  );
}
