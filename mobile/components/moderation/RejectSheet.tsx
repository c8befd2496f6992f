import { zodResolver } from '@hookform/resolvers/zod';
import { rejectionSchema } from '@sentier/core/api/moderation';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { explain } from '../../lib/api/explain';
import type { Decision } from '../../lib/moderation/useDecision';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FormField } from '../ui/Field';
import { Sheet } from '../ui/Sheet';

type RejectionForm = UseFormReturn<{ reason: string }>;

export const useRejectionForm = (): RejectionForm =>
  useForm({ defaultValues: { reason: '' }, resolver: zodResolver(rejectionSchema) });

interface Props {
  count: number;
  /** The caller's, so that the reason outlives the sheet. */
  form: RejectionForm;
  decision: Omit<Decision, 'run'>;
  onReject(reason: string): void;
  onClose(): void;
}

export function RejectSheet({ count, form, decision, onReject, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const send = form.handleSubmit(({ reason }) => onReject(reason));
  return (
    <Sheet title={t('moderation.rejectTitle', { count })} onClose={onClose}>
      <FormField
        control={form.control}
        name="reason"
        multiline
        autoFocus
        label={t('moderation.fields.reason')}
        hint={t('moderation.reasonHint')}
      />
      {decision.error && <Callout intent="danger" text={explain(decision.error)} />}
      <Button
        kind="danger"
        label={t('moderation.confirmReject')}
        busy={decision.busy}
        onPress={() => send()}
      />
      <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
