import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { explain } from '../api/explain';
import { ApiFailure } from '../api/failure';
import { queryClient } from '../api/queryClient';
import { showToast } from '../prompts/toast';

export interface Decision {
  busy: boolean;
  /** Why the last one failed. */
  error: Error | null;
  /** Does nothing while another is under way. */
  run(send: () => Promise<unknown>): void;
}

/**
 * Sends a moderator's decisions, and shows their failure. Any list or route on the phone may have changed with one.
 * `onConflict` is called when someone else has changed what is on screen.
 */
export function useDecision(onConflict?: () => void): Decision {
  const underWay = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (send: () => Promise<unknown>) => send(),
    onError(failure) {
      showToast({ text: explain(failure), danger: true });
      if (failure instanceof ApiFailure && failure.status === 409) onConflict?.();
    },
    onSettled() {
      underWay.current = false;
      void queryClient.invalidateQueries();
    },
  });
  return {
    busy: isPending,
    error,
    run(send) {
      if (underWay.current) return;
      underWay.current = true;
      mutate(send);
    },
  };
}
