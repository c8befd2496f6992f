import type { Account } from '@sentier/core/api/accounts';
import { useQuery } from '@tanstack/react-query';
import { useRefetchOnFocus } from '../navigation/useRefetchOnFocus';
import { reloadAccount } from './actions';
import { useUser } from './store';

/** The user as the phone knows them, checked against the server each time the screen is shown. */
export function useFreshUser(): Account | null {
  const user = useUser();
  const enabled = user !== null;
  const { refetch } = useQuery({ queryKey: ['account', user?.id], queryFn: reloadAccount, enabled });
  useRefetchOnFocus(refetch, enabled);
  return user;
}
