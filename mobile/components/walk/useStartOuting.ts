import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { explain } from '../../lib/api/explain';
import { showToast } from '../../lib/prompts/toast';
import { startOuting, type Outing } from '../../lib/walk/startOuting';

/** Starts the outing, for real or simulated, and shows a failure. */
export function useStartOuting(outing: Outing): UseMutationResult<void, Error, { simulated: boolean }> {
  return useMutation({
    mutationFn: ({ simulated }) => startOuting(outing, simulated),
    onError: (error) => showToast({ text: explain(error), danger: true }),
  });
}
