import type { rejectionSchema } from '@sentier/core/api/moderation';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { explain } from '../../lib/i18n/explain';
import type { Verdicts } from '../../lib/moderation/useVerdicts';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FormField } from '../ui/Field';
import { Sheet } from '../ui/Sheet';

interface Props {
  /** The caller's, so that the reason outlives the sheet. */
  form: UseFormReturn<z.infer<typeof rejectionSchema>>;
  verdicts: Verdicts;
  onClose(): void;
}

export function RejectSheet({ form, verdicts, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const send = form.handleSubmit(({ reason }) => verdicts.reject(reason));
  return (
    <Sheet title={t('moderation.rejectTitle')} onClose={onClose}>
      <FormField
        control={form.control}
        name="reason"
        multiline
        autoFocus
        label={t('moderation.fields.reason')}
        hint={t('moderation.reasonHint')}
      />
      {verdicts.error && <Callout mood="danger" text={explain(verdicts.error)} />}
      <Button
        kind="danger"
        label={t('moderation.confirmReject')}
        busy={verdicts.busy}
        onPress={() => send()}
      />
      <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
