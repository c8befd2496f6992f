import { QueryClient } from '@tanstack/react-query';
import { ApiFailure } from './failure';

const FRESH_MS = 10_000;

/** Queries run even offline, so that they can read the phone's copies or fail at once. They run again on reconnection. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: FRESH_MS,
      retry: (failures, error) => failures < 1 && error instanceof ApiFailure && (error.status ?? 0) >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});
