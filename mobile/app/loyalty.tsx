import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInInvite } from '../components/account/SignInInvite';
import { LoyaltyPanel } from '../components/loyalty/LoyaltyPanel';
import { Page } from '../components/ui/Page';
import { useUser } from '../lib/session/store';

export default function LoyaltyLink(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Page title={t('loyalty.title')}>{user ? <LoyaltyPanel userId={user.id} /> : <SignInInvite />}</Page>
  );
}
