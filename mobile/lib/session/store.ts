import type { Account, SignedIn } from '@sentier/core/api/accounts';
import { create } from 'zustand';
import { queryClient } from '../api/queryClient';
import { saveSession } from './saved';

export const useSession = create<{ session: SignedIn | null }>(() => ({ session: null }));

export const currentSession = (): SignedIn | null => useSession.getState().session;
/** Null for a guest. */
export const currentUser = (): Account | null => currentSession()?.user ?? null;
export const useUser = (): Account | null => useSession(({ session }) => session?.user ?? null);

/** Tells of each sign-in and sign-out. Gives the function that unsubscribes. */
export function onUserChange(listener: (user: Account | null) => void): () => void {
  return useSession.subscribe((now, before) => {
    if (now.session?.user.id !== before.session?.user.id) listener(currentUser());
  });
}

/** Resolves once the change would survive a restart. A sign-in shows only then; all else takes effect at once. */
export async function setSession(session: SignedIn | null): Promise<void> {
  const before = currentUser();
  const saved = saveSession(session);
  if (!before) await saved;
  useSession.setState({ session });
  if (before && before.id !== session?.user.id) void queryClient.resetQueries();
  if (!before && session) void queryClient.invalidateQueries();
  await saved;
}
