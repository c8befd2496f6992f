import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** A tab stays mounted, so its query would otherwise not run again when the user comes back to it. */
export function useRefetchOnFocus(
  refetch: (options: { cancelRefetch: boolean }) => unknown,
  enabled: boolean,
): void {
  useFocusEffect(
    useCallback(() => {
      if (enabled) refetch({ cancelRefetch: false });
    }, [refetch, enabled]),
  );
}
