import {
  getLoyalty,
  getLoyaltySignIn,
  linkLoyalty,
  LOYALTY_RETURN_URLS,
  unlinkLoyalty,
  type Loyalty,
} from '@sentier/core/api/loyalty';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { callApi } from '../session/callApi';
import { queryClient } from '../api/queryClient';
import { SERVER_URL } from '../api/serverUrl';
import { reloadAccount } from '../session/actions';

const RETURN_TO = Platform.OS === 'web' ? 'web' : 'app';
const RETURN_URL = (RETURN_TO === 'web' ? SERVER_URL : '') + LOYALTY_RETURN_URLS[RETURN_TO];
const SIGN_IN_FRESH_MS = 600_000;

const fetchSignIn = () => callApi(getLoyaltySignIn, { query: { returnTo: RETURN_TO } });

interface LoyaltyLink {
  status: UseQueryResult<Loyalty>;
  change: UseMutationResult<void, Error, 'link' | 'unlink'>;
}

export function useLoyalty(userId: string): LoyaltyLink {
  const status = useQuery({
    queryKey: ['loyalty', userId],
    queryFn: () => callApi(getLoyalty, {}),
    staleTime: 0,
  });
  // Fetched ahead, because a browser opens a window only straight after a tap.
  const signIn = useQuery({
    queryKey: ['loyalty', userId, 'signIn'],
    queryFn: fetchSignIn,
    enabled: Boolean(status.data?.provider) && !status.data?.memberId,
    refetchInterval: SIGN_IN_FRESH_MS,
    gcTime: 0,
  });

  async function link(): Promise<void> {
    const { url, ticket } = signIn.data ?? (await fetchSignIn());
    const result = await openAuthSessionAsync(url, RETURN_URL);
    if (result.type === 'success') await callApi(linkLoyalty, { body: { ticket, resultUrl: result.url } });
  }

  const change = useMutation({
    async mutationFn(action: 'link' | 'unlink') {
      await (action === 'link' ? link() : callApi(unlinkLoyalty, {}));
      await reloadAccount();
    },
    // What an activity earns depends on the link too.
    onSettled: () => {
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'loyalty' });
      return queryClient.invalidateQueries({ queryKey: ['loyalty'] });
    },
  });
  return { status, change };
}
