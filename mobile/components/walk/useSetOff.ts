import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { explain } from '../../lib/i18n/explain';
import { showToast } from '../../lib/prompts/toast';
import { setOff, type Outing } from '../../lib/walk/setOff';

/** Starts the outing, for real or simulated, and shows a failure. */
export function useSetOff(outing: Outing): UseMutationResult<void, Error, { simulated: boolean }> {
  return useMutation({
    mutationFn: ({ simulated }) => setOff(outing, simulated),
    onError: (error) => showToast({ text: explain(error), danger: true }),
  });
}
