import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../lib/session/store';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoFavorites(): ReactElement {
  const { t } = useTranslation();
  const isGuest = useUser() === null;
  return (
    <EmptyState icon="heart-outline" title={t('favorites.empty')}>
      <Button label={t('common.findRoute')} onPress={() => router.navigate('/')} />
      {isGuest && (
        <Button kind="quiet" label={t('account.signIn')} onPress={() => router.navigate('/sign-in')} />
      )}
    </EmptyState>
  );
}
