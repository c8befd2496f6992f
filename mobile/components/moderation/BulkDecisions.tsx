import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sendDecision, useLastDecision } from '../../lib/moderation/decide';
import { useQueueFilter } from '../../lib/moderation/queues';
import { useDecision } from '../../lib/moderation/useDecision';
import { ask } from '../../lib/prompts/ask';
import { PageFooter } from '../ui/Page';
import { DecisionButtons } from './DecisionButtons';
import { RejectSheet, useRejectionForm } from './RejectSheet';
import { UndoBar } from './UndoBar';

interface Props {
  /** Version IDs. With none, a decision is on all that match the filter. */
  selection: string[];
  total: number | undefined;
  withoutWarnings: number | undefined;
  onDecided(): void;
}

export function BulkDecisions({
  selection,
  total = 0,
  withoutWarnings = 0,
  onDecided,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const filter = useQueueFilter();
  const last = useLastDecision();
  const decision = useDecision();
  const rejection = useRejectionForm();
  const [rejecting, setRejecting] = useState(false);
  const scope = selection.length > 0 ? 'selection' : 'all';
  const toApprove = selection.length || withoutWarnings;
  const toReject = selection.length || total;

  const send = (rejectReason: string | null, count: number): void =>
    decision.run(async () => {
      await sendDecision({ rejectReason, versions: scope === 'all' ? { filter, count } : selection });
      setRejecting(false);
      rejection.reset();
      onDecided();
    });

  async function approve(): Promise<void> {
    const leftOut = toReject - toApprove;
    const answer = await ask({
      title: t('moderation.confirmApprove', { count: toApprove }),
      hint: leftOut > 0 ? t('moderation.leftOut', { count: leftOut }) : undefined,
      answers: [{ value: 'yes', label: t('moderation.publish') }],
    });
    if (answer) send(null, toApprove);
  }

  if (total === 0 && !last) return null;
  return (
    <PageFooter>
      {last && <UndoBar last={last} />}
      {total > 0 && (
        <DecisionButtons
          reject={{
            label: t(`moderation.${scope}.reject`, { count: toReject }),
            disabled: decision.busy,
            onPress: () => setRejecting(true),
          }}
          approve={{
            label: t(`moderation.${scope}.approve`, { count: toApprove }),
            disabled: decision.busy || toApprove === 0,
            onPress: approve,
          }}
        />
      )}
      {rejecting && (
        <RejectSheet
          count={toReject}
          form={rejection}
          decision={decision}
          onReject={(reason) => send(reason, toReject)}
          onClose={() => setRejecting(false)}
        />
      )}
    </PageFooter>
  );
}
