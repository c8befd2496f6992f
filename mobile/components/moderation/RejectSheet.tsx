import type { rejectionSchema } from '@sentier/core/api/moderation';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { explain } from '../../lib/api/explain';
import type { RouteDecisions } from '../../lib/moderation/useRouteDecisions';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FormField } from '../ui/Field';
import { Sheet } from '../ui/Sheet';

interface Props {
  /** The caller's, so that the reason outlives the sheet. */
  form: UseFormReturn<z.infer<typeof rejectionSchema>>;
  decisions: RouteDecisions;
  onClose(): void;
}

export function RejectSheet({ form, decisions, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const send = form.handleSubmit(({ reason }) => decisions.reject(reason));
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
      {decisions.error && <Callout intent="danger" text={explain(decisions.error)} />}
      <Button
        kind="danger"
        label={t('moderation.confirmReject')}
        busy={decisions.busy}
        onPress={() => send()}
      />
      <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
