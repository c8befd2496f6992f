import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../lib/session/store';
import { withAccount } from '../../lib/session/withAccount';
import { Menu, MenuRow } from '../ui/Menu';

const open = (path: string) => (): void => router.navigate(path);
const openAsMember = (path: string) => (): void => withAccount(open(path));

export function ProfileLinks(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <>
      <Menu title={t('account.menu.outings')}>
        <MenuRow icon="footsteps-outline" label={t('account.menu.history')} onPress={open('/history')} />
        <MenuRow icon="download-outline" label={t('account.menu.downloads')} onPress={open('/downloads')} />
        <MenuRow
          icon="gift-outline"
          label={t('account.menu.loyalty')}
          value={user?.loyaltyMemberId ? t('account.menu.linked') : undefined}
          onPress={openAsMember('/loyalty')}
        />
        <MenuRow
          danger
          icon="medkit-outline"
          label={t('walk.emergency.title')}
          onPress={open('/emergency')}
        />
      </Menu>
      <Menu title={t('account.menu.routes')}>
        <MenuRow icon="add" label={t('account.menu.create')} onPress={openAsMember('/create')} />
        <MenuRow icon="map-outline" label={t('account.menu.myRoutes')} onPress={openAsMember('/my-routes')} />
        {user?.role === 'moderator' && (
          <MenuRow
            icon="shield-checkmark-outline"
            label={t('account.menu.moderation')}
            onPress={open('/moderation')}
          />
        )}
      </Menu>
    </>
  );
}
