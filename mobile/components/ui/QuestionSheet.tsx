import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuestion } from '../../lib/prompts/ask';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Shows whatever `ask` is asking. */
export function QuestionSheet(): ReactElement | null {
  const { t } = useTranslation();
  const asking = useQuestion();
  if (!asking) return null;
  const { question, reply } = asking;
  return (
    <Sheet title={question.title} onClose={() => reply(null)}>
      {question.hint ? <AppText tone="muted">{question.hint}</AppText> : null}
      {question.answers.map(({ value, label, danger }, i) => (
        <Button
          key={value}
          kind={danger ? 'danger' : i === 0 ? 'main' : 'plain'}
          label={label}
          onPress={() => reply(value)}
        />
      ))}
      <Button kind="plain" label={question.dismissLabel ?? t('common.cancel')} onPress={() => reply(null)} />
    </Sheet>
  );
}
