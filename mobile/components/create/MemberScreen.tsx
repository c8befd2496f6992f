import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../lib/session/store';
import { SignInInvite } from '../account/SignInInvite';
import { Page } from '../ui/Page';

interface Props {
  title: string;
  children(userId: string): ReactNode;
}

/** A screen about the user's own routes. A guest is invited to sign in, and nothing carries over between users. */
export function MemberScreen({ title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  if (user) return <Fragment key={user.id}>{children(user.id)}</Fragment>;
  return (
    <Page title={title}>
      <SignInInvite title={t('create.signIn')} />
    </Page>
  );
}
