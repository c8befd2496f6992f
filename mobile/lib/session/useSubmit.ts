import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { explain } from '../api/explain';
import { ApiFailure } from '../api/failure';

export interface Submission {
  submit(): void;
  busy: boolean;
  /** What went wrong, where no one field is to blame. */
  failure?: string;
}

/** Sends a valid form once, however fast the taps, and shows a refusal beside the field that it names. */
export function useSubmit<Values extends FieldValues>(
  { handleSubmit, setError, getValues, formState }: UseFormReturn<Values>,
  send: (values: Values) => Promise<void>,
): Submission {
  const isSending = useRef(false);
  const sendValid = handleSubmit((values) =>
    send(values).catch((error: unknown) => {
      const field = (error instanceof ApiFailure && error.problem?.field) || '';
      setError(
        field in getValues() ? (field as Path<Values>) : 'root',
        { message: explain(error) },
        { shouldFocus: true },
      );
    }),
  );
  return {
    submit() {
      if (isSending.current) return;
      isSending.current = true;
      void sendValid().finally(() => (isSending.current = false));
    },
    busy: formState.isSubmitting,
    failure: formState.errors.root?.message,
  };
}
