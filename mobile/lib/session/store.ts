import type { Account, SignedIn } from '@sentier/core/api/accounts';
import { create } from 'zustand';
import { queryClient } from '../api/queryClient';
import { useQuestion } from '../prompts/ask';
import { useToasts } from '../prompts/toast';
import { setEndedAccount } from './endedSessions';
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

/** Takes off the screen, and out of memory, all that was fetched or said for the user who has left. */
function clearForNextUser(): void {
  void queryClient.resetQueries();
  queryClient.getMutationCache().clear();
  useToasts.setState({ waiting: [] });
  useQuestion.getState()?.reply(null);
}

/** Resolves once the change would survive a restart. A sign-in shows only then; all else takes effect at once. */
export async function setSession(session: SignedIn | null): Promise<void> {
  const before = currentUser();
  const saved = saveSession(session);
  if (!before) await saved;
  useSession.setState({ session });
  if (before && before.id !== session?.user.id) clearForNextUser();
  if (!before && session) {
    void queryClient.invalidateQueries();
    await setEndedAccount(null);
  }
  await saved;
}
