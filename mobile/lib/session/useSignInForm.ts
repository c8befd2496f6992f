import { zodResolver } from '@hookform/resolvers/zod';
import { signIn, signUp } from '@sentier/core/api/accounts';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { ApiFailure } from '../api/failure';
import { explain } from '../api/explain';
import { completeSignIn, completeSignUp } from './actions';

const FIELDS = signUp.body.keyof().options;
/** The name stays in the form, unchecked, in case the user switches back. */
const signInSchema = signIn.body.extend({ displayName: z.string() });

type Values = z.input<typeof signUp.body>;

interface SignInForm {
  control: Control<Values>;
  submit(): void;
  clearErrors(): void;
  busy: boolean;
  /** What went wrong, where no one field is to blame. */
  failure?: string;
}

export function useSignInForm(isNew: boolean): SignInForm {
  const { control, handleSubmit, setError, clearErrors, formState } = useForm<Values>({
    resolver: zodResolver(isNew ? signUp.body : signInSchema),
    defaultValues: { email: '', password: '', displayName: '' },
  });

  const submit = handleSubmit(async ({ displayName, ...body }) => {
    try {
      await (isNew ? completeSignUp({ body: { ...body, displayName } }) : completeSignIn({ body }));
    } catch (error) {
      const field = FIELDS.find((name) => error instanceof ApiFailure && error.problem?.field === name);
      setError(field ?? 'root', { message: explain(error) }, { shouldFocus: true });
    }
  });

  const busy = formState.isSubmitting;
  return {
    control,
    submit: () => void (busy || submit()),
    clearErrors: () => clearErrors(),
    busy,
    failure: formState.errors.root?.message,
  };
}
