import { putDecision, undoDecision, type DecisionBody } from '@sentier/core/api/moderation';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { i18n } from '../i18n';
import { showToast } from '../prompts/toast';
import { callApi } from '../session/callApi';

/** A decision on tens of thousands of routes outlasts the usual time limit. */
const DECISION_TIMEOUT_MS = 110_000;

export interface LastDecision {
  id: string;
  text: string;
  /** Where it was taken on one route's own screen. */
  routeId?: string;
}

/** What Undo would take back. */
export const useLastDecision = create<LastDecision | null>(() => null);

export async function sendDecision(body: DecisionBody, routeId?: string): Promise<void> {
  const id = randomUUID();
  const { applied, skipped } = await callApi(
    putDecision,
    { params: { id }, body },
    { timeout: DECISION_TIMEOUT_MS },
  );
  const text = i18n.t(body.rejectReason === null ? 'moderation.approved' : 'moderation.rejected', {
    count: applied,
  });
  useLastDecision.setState({ id, text, routeId }, true);
  if (skipped > 0) showToast({ text: i18n.t('moderation.skipped', { count: skipped }) });
}

export async function undoLastDecision({ id }: LastDecision): Promise<void> {
  const { applied, skipped } = await callApi(
    undoDecision,
    { params: { id } },
    { timeout: DECISION_TIMEOUT_MS },
  );
  useLastDecision.setState(null, true);
  const text =
    applied > 0 ? i18n.t('moderation.reopened', { count: applied }) : i18n.t('moderation.notUndone');
  showToast({ text, danger: applied === 0 || skipped > 0 });
}
