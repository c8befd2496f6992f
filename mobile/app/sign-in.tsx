import { useEffect, type ReactElement } from 'react';
import { SignInForm } from '../components/account/SignInForm';
import { goBack } from '../lib/navigation/goBack';
import { useUser } from '../lib/session/store';
import { finishSignIn } from '../lib/sync/accountFlows';

export default function SignIn(): ReactElement {
  const signedIn = useUser() !== null;
  useEffect(() => {
    if (signedIn) goBack();
  }, [signedIn]);
  useEffect(() => () => void finishSignIn(), []);
  return <SignInForm />;
}
