import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountMenu } from '../../components/account/AccountMenu';
import { GuestCard } from '../../components/account/GuestCard';
import { IdentityCard } from '../../components/account/IdentityCard';
import { ProfileLinks } from '../../components/account/ProfileLinks';
import { UnsentNotice } from '../../components/account/UnsentNotice';
import { ProfileStats } from '../../components/activities/ProfileStats';
import { RefusedReviews } from '../../components/reviews/RefusedReviews';
import { Page } from '../../components/ui/Page';
import { useFreshUser } from '../../lib/session/useFreshUser';

export default function Profile(): ReactElement {
  const { t } = useTranslation();
  const user = useFreshUser();
  return (
    <Page tab title={t('common.tabs.profile')}>
      {user ? <IdentityCard user={user} /> : <GuestCard />}
      <UnsentNotice />
      <RefusedReviews />
      <ProfileStats />
      <ProfileLinks />
      {user && <AccountMenu user={user} />}
    </Page>
  );
}
