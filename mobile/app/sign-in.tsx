import { useEffect, type ReactElement } from 'react';
import { SignInForm } from '../components/account/SignInForm';
import { goBack } from '../lib/navigation/goBack';
import { useUser } from '../lib/session/store';
import { resumeAfterSignIn } from '../lib/session/withAccount';

export default function SignIn(): ReactElement {
  const signedIn = useUser() !== null;
  useEffect(() => {
    if (signedIn) goBack();
  }, [signedIn]);
  useEffect(() => resumeAfterSignIn, []);
  return <SignInForm />;
}
