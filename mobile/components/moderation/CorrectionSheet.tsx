import { zodResolver } from '@hookform/resolvers/zod';
import { correctionsSchema, type Corrections } from '@sentier/core/api/moderation';
import { DIFFICULTIES } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { explain } from '../../lib/api/explain';
import type { RouteDecisions } from '../../lib/moderation/useRouteDecisions';
import { ActivityChoice, Choice } from '../create/Choice';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FormField } from '../ui/Field';
import { Sheet } from '../ui/Sheet';

interface Props {
  current: Required<Corrections>;
  decisions: RouteDecisions;
  onClose(): void;
}

export function CorrectionSheet({ current, decisions, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { title: current.title, difficulty: current.difficulty, activity: current.activity },
    resolver: zodResolver(correctionsSchema.required()),
  });
  const difficulty = useController({ control, name: 'difficulty' }).field;
  const activity = useController({ control, name: 'activity' }).field;
  // What is left alone goes on following the source.
  const save = handleSubmit((values) =>
    decisions.correct(
      Object.fromEntries(
        Object.entries(values).filter(([name, value]) => value !== current[name as keyof Corrections]),
      ),
    ),
  );
  return (
    <Sheet title={t('moderation.correct')} onClose={onClose}>
      <FormField control={control} name="title" label={t('create.fields.title')} />
      <Choice
        label={t('create.fields.difficulty')}
        options={DIFFICULTIES.map((value) => ({ value, label: t(`route.difficulty.${value}`) }))}
        value={difficulty.value}
        onChange={difficulty.onChange}
      />
      <ActivityChoice value={activity.value} onChange={activity.onChange} />
      {decisions.error && <Callout intent="danger" text={explain(decisions.error)} />}
      <Button label={t('moderation.saveCorrection')} busy={decisions.busy} onPress={() => save()} />
      <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
