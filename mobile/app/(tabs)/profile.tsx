import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountMenu } from '../../components/account/AccountMenu';
import { GuestCard } from '../../components/account/GuestCard';
import { IdentityCard } from '../../components/account/IdentityCard';
import { ProfileLinks } from '../../components/account/ProfileLinks';
import { ProfileStats } from '../../components/activities/ProfileStats';
import { RefusedReviews } from '../../components/reviews/RefusedReviews';
import { Callout } from '../../components/ui/Callout';
import { Page } from '../../components/ui/Page';
import { useQueued } from '../../lib/outbox/outbox';
import { useFreshUser } from '../../lib/session/useFreshUser';

export default function Profile(): ReactElement {
  const { t } = useTranslation();
  const user = useFreshUser();
  const unsent = useQueued().length;
  return (
    <Page tab title={t('common.tabs.profile')}>
      {user ? <IdentityCard user={user} /> : <GuestCard />}
      {unsent > 0 && <Callout icon="cloud-upload-outline" text={t('account.waiting', { count: unsent })} />}
      <RefusedReviews />
      <ProfileStats />
      <ProfileLinks />
      {user && <AccountMenu user={user} />}
    </Page>
  );
}
