import {
  approveVersion,
  rejectVersion,
  setProfessionalBadge,
  setRouteHidden,
} from '@sentier/core/api/moderation';
import type { VersionDetail } from '@sentier/core/api/submissions';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { callApi } from '../session/callApi';
import { i18n } from '../i18n';
import { showToast } from '../prompts/toast';
import { isConflict, useDecision } from './useDecision';

export interface RouteDecisions {
  busy: boolean;
  concluded: boolean;
  /** Why the last decision failed. */
  error: Error | null;
  professional: boolean;
  approve(): void;
  reject(reason: string): void;
  setHidden(hidden: boolean): void;
  setProfessional(professional: boolean): void;
}

/** What a moderator can do with the version on screen. `reload` is called when someone else has changed it. */
export function useRouteDecisions(
  { id, versionId, source }: VersionDetail,
  reload: () => void,
): RouteDecisions {
  const { mutate, isPending, error } = useDecision();
  const [professional, showProfessional] = useState(source === 'professional');
  const [concluded, setConcluded] = useState(false);
  // After a render, so that the screen has stopped guarding the reason that was typed.
  useEffect(() => {
    if (concluded) router.dismissTo('/moderation');
  }, [concluded]);

  function conclude(
    outcome: 'approved' | 'rejected' | 'hidden' | 'restored',
    send: () => Promise<void>,
  ): void {
    mutate(send, {
      onSuccess() {
        showToast({ text: i18n.t(`moderation.${outcome}`) });
        setConcluded(true);
      },
      onError: (failure) => isConflict(failure) && reload(),
    });
  }

  return {
    busy: isPending,
    concluded,
    error,
    professional,
    approve: () => conclude('approved', () => callApi(approveVersion, { params: { id: versionId } })),
    reject: (reason) =>
      conclude('rejected', () => callApi(rejectVersion, { params: { id: versionId }, body: { reason } })),
    setHidden: (hidden) =>
      conclude(hidden ? 'hidden' : 'restored', () =>
        callApi(setRouteHidden, { params: { id }, body: { hidden } }),
      ),
    setProfessional: (value) =>
      mutate(() => callApi(setProfessionalBadge, { params: { id }, body: { professional: value } }), {
        onSuccess: () => showProfessional(value),
      }),
  };
}
