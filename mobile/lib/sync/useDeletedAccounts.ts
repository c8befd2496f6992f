import { useQuery } from '@tanstack/react-query';
import { eraseDeletedAccounts } from '../session/deletedAccounts';
import { useUser } from '../session/store';

/** Asks at the start, when the user changes, and when the app or the network comes back. */
export function useDeletedAccounts(): void {
  useQuery({
    queryKey: ['deletedAccounts', useUser()?.id],
    queryFn: () => eraseDeletedAccounts().then(() => null),
  });
}
