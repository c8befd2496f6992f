import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordForm } from '../components/account/PasswordForm';
import { SignInInvite } from '../components/account/SignInInvite';
import { Page } from '../components/ui/Page';
import { useUser } from '../lib/session/store';

export default function ChangePassword(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  if (user) return <PasswordForm key={user.id} />;
  return (
    <Page title={t('account.fields.password')}>
      <SignInInvite />
    </Page>
  );
}
