import { refreshSession, type SignedIn } from '@sentier/core/api/accounts';
import { ApiFailure } from '../api/failure';
import { sendRequest } from '../api/sendRequest';
import { i18n } from '../i18n';
import { showToast } from '../prompts/toast';
import { setEndedAccount } from './endedSessions';
import { eraseOwnData } from './ownData';
import { currentSession, setSession } from './store';

const underWay = new Map<string, Promise<void>>();

/** Returns to guest mode, unless the session has moved on since `stale`. */
export async function endSession(stale: SignedIn, cause: 'session_ended' | 'account_deleted'): Promise<void> {
  // Erased first: if the app is killed in between, the next start comes here again.
  if (cause === 'account_deleted') await eraseOwnData(stale.user.id);
  if (currentSession()?.refreshToken !== stale.refreshToken) return;
  const saved = [setSession(null), setEndedAccount(cause === 'session_ended' ? stale.user : null)];
  showToast({ text: i18n.t(`account.problems.${cause}`) });
  await Promise.all(saved);
}

async function refresh(stale: SignedIn): Promise<void> {
  const { refreshToken } = stale;
  try {
    const tokens = await sendRequest(refreshSession, { body: { refreshToken } });
    const session = currentSession();
    if (session?.refreshToken === refreshToken) await setSession({ ...session, ...tokens });
  } catch (error) {
    // Only the server's own word ends a session: not a timeout, an outage or a proxy's page.
    const code = error instanceof ApiFailure && error.problem?.code;
    if (code !== 'session_ended' && code !== 'account_deleted') throw error;
    await endSession(stale, code);
  }
}

/** The same user's session with a newer access token, or null once it has ended. Callers share one refresh. */
export async function renewSession(stale: SignedIn): Promise<SignedIn | null> {
  const { refreshToken } = stale;
  if (currentSession()?.refreshToken === refreshToken && !underWay.has(refreshToken)) {
    underWay.set(
      refreshToken,
      refresh(stale).finally(() => underWay.delete(refreshToken)),
    );
  }
  await underWay.get(refreshToken);
  const session = currentSession();
  return session?.user.id === stale.user.id ? session : null;
}
