import {
  approveVersion,
  rejectVersion,
  setProfessionalBadge,
  setRouteHidden,
} from '@sentier/core/api/moderation';
import type { VersionDetail } from '@sentier/core/api/submissions';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { callApi } from '../api/callApi';
import { i18n } from '../i18n';
import { showToast } from '../prompts/toast';
import { isOvertaken, useDecision } from './useDecision';

export interface Verdicts {
  busy: boolean;
  concluded: boolean;
  /** Why the last verdict failed. */
  error: Error | null;
  professional: boolean;
  approve(): void;
  reject(reason: string): void;
  setHidden(hidden: boolean): void;
  setProfessional(professional: boolean): void;
}

/** What a moderator can do with the version on screen. `reload` is called when someone else has changed it. */
export function useVerdicts({ id, versionId, source }: VersionDetail, reload: () => void): Verdicts {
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
      onError: (failure) => isOvertaken(failure) && reload(),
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
