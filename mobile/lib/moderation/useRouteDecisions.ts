import {
  correctVersion,
  reopenVersion,
  setProfessionalBadge,
  setRouteHidden,
  type Corrections,
} from '@sentier/core/api/moderation';
import type { VersionDetail } from '@sentier/core/api/submissions';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { i18n } from '../i18n';
import { showToast } from '../prompts/toast';
import { callApi } from '../session/callApi';
import { sendDecision } from './decide';
import { routeIdAfter } from './queues';
import { useDecision, type Decision } from './useDecision';

export interface RouteDecisions extends Omit<Decision, 'run'> {
  concluded: boolean;
  /** Null approves. */
  decide(rejectReason: string | null): void;
  reopen(): void;
  correct(changes: Corrections): void;
  setHidden(hidden: boolean): void;
  setProfessional(professional: boolean): void;
}

/** What a moderator can do with the version on screen. `reload` is called when it has changed. */
export function useRouteDecisions(
  { id, versionId }: VersionDetail,
  reload: () => Promise<unknown>,
): RouteDecisions {
  const { run, busy, error } = useDecision(reload);
  const [next, setNext] = useState<{ routeId?: string } | null>(null);
  // After a render, so that the screen has stopped guarding the reason that was typed.
  useEffect(() => {
    if (next?.routeId) router.replace(`/moderation/${next.routeId}`);
    else if (next) router.dismissTo('/moderation');
  }, [next]);

  const conclude = (send: () => Promise<void>): void =>
    run(async () => {
      await send();
      setNext({ routeId: await routeIdAfter(id).catch(() => undefined) });
    });
  const change = (send: () => Promise<void>): void => run(() => send().then(reload));

  return {
    busy: busy || next !== null,
    error,
    concluded: next !== null,
    decide: (rejectReason) => conclude(() => sendDecision({ rejectReason, versions: [versionId] }, id)),
    reopen: () => change(() => callApi(reopenVersion, { params: { id: versionId } })),
    correct: (body) => change(() => callApi(correctVersion, { params: { id: versionId }, body })),
    setHidden: (hidden) =>
      conclude(async () => {
        await callApi(setRouteHidden, { params: { id }, body: { hidden } });
        showToast({ text: i18n.t(hidden ? 'moderation.hidden' : 'moderation.restored') });
      }),
    setProfessional: (professional) =>
      change(() => callApi(setProfessionalBadge, { params: { id }, body: { professional } })),
  };
}
