import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { ApiFailure } from '../api/failure';
import { queryClient } from '../api/queryClient';
import { explain } from '../api/explain';
import { showToast } from '../prompts/toast';

export const isConflict = (error: unknown): boolean => error instanceof ApiFailure && error.status === 409;

/** Sends a moderator's decision, and shows its failure. Any list or route on the phone may have changed with it. */
export function useDecision(): UseMutationResult<void, Error, () => Promise<void>> {
  return useMutation({
    mutationFn: (send: () => Promise<void>) => send(),
    onError: (error) => showToast({ text: explain(error), danger: true }),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
