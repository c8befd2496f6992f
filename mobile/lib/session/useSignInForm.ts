import { zodResolver } from '@hookform/resolvers/zod';
import { signIn, signUp } from '@sentier/core/api/accounts';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { completeSignIn, completeSignUp } from './actions';
import { useEndedAccount } from './endedSessions';
import { useSubmit, type Submission } from './useSubmit';

/** The name stays in the form, unchecked, in case the user switches back. */
const signInSchema = signIn.body.extend({ displayName: z.string() });

type Values = z.input<typeof signUp.body>;

interface SignInForm extends Submission {
  control: Control<Values>;
  clearErrors(): void;
}

export function useSignInForm(isNew: boolean): SignInForm {
  const form = useForm<Values>({
    resolver: zodResolver(isNew ? signUp.body : signInSchema),
    defaultValues: { email: useEndedAccount()?.email ?? '', password: '', displayName: '' },
  });
  const submission = useSubmit(form, ({ displayName, ...body }) =>
    isNew ? completeSignUp({ body: { ...body, displayName } }) : completeSignIn({ body }),
  );
  return { ...submission, control: form.control, clearErrors: () => form.clearErrors() };
}
