import { zodResolver } from '@hookform/resolvers/zod';
import type { VersionSummary } from '@sentier/core/api/submissions';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { ApiFailure } from '../api/failure';
import { i18n } from '../i18n';
import { explain } from '../api/explain';
import { showToast } from '../prompts/toast';
import { draftFormSchema, type CheckedForm, type Draft, type DraftForm } from './draft';
import { changeDraft, currentDraft } from './store';
import { submitDraft } from './submit';

export type DraftControl = Control<DraftForm, unknown, CheckedForm>;

interface DraftFormState {
  control: DraftControl;
  asksForAscent: boolean;
  submitting: boolean;
  /** Why the last submission failed, until the draft changes. */
  failure: string | null;
  save(): void;
  submit(): void;
}

function closeEditor(text: string): void {
  showToast({ text });
  router.dismissTo('/my-routes');
}

/** The form of an open draft. Every change is written to the phone as it is made. */
export function useDraftForm(draft: Draft): DraftFormState {
  const { id } = draft;
  const { control, handleSubmit, subscribe, setError } = useForm<DraftForm, unknown, CheckedForm>({
    defaultValues: draft.form,
    resolver: zodResolver(draftFormSchema),
  });
  const [asksForAscent, setAsksForAscent] = useState(draft.form.ascentM !== '');
  const isSubmitting = useRef(false);
  const submission = useMutation({ mutationFn: submitDraft });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          // Also called when only errors or focus change.
          const isNew = JSON.stringify(values) !== JSON.stringify(currentDraft(id)?.form);
          if (isNew) void changeDraft(id, { form: { ...values } });
        },
      }),
    [id, subscribe],
  );

  function onError(error: Error): void {
    if (!(error instanceof ApiFailure) || error.problem?.code !== 'no_elevation') return;
    setAsksForAscent(true);
    setError('ascentM', { message: i18n.t('common.check.required') });
  }

  async function send(): Promise<void> {
    await changeDraft(id);
    const latest = currentDraft(id);
    if (!latest) return;
    const onSuccess = ({ status }: VersionSummary): void =>
      closeEditor(i18n.t(status === 'pending' ? 'create.form.submitted' : 'create.form.unchanged'));
    await submission.mutateAsync(latest, { onSuccess, onError }).catch(() => undefined);
  }

  // The form is checked before the mutation starts, which leaves time for a second tap.
  async function submit(): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await handleSubmit(send)().finally(() => (isSubmitting.current = false));
  }

  return {
    control,
    asksForAscent,
    submitting: submission.isPending,
    failure: submission.error && submission.variables === draft ? explain(submission.error) : null,
    save: async () => (await changeDraft(id)) && closeEditor(i18n.t('create.form.saved')),
    submit,
  };
}
