import { QueryClient } from '@tanstack/react-query';
import { isServerFault } from './failure';

const FRESH_MS = 10_000;
const RETRY_FAULT_MS = 5_000;

/**
 * Queries run even offline, so that they can read the phone's copies or fail at once. They run again on reconnection,
 * and while the server fails them.
 */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: FRESH_MS,
      retry: (failures, error) => failures < 1 && isServerFault(error),
      refetchInterval: ({ state }) => isServerFault(state.error) && RETRY_FAULT_MS,
    },
    mutations: { networkMode: 'always' },
  },
});
