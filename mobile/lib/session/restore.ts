import { restoreEndedAccount } from './endedSessions';
import { loadSession } from './saved';
import { currentSession, useSession } from './store';

/** Takes up the session of the last run. */
export async function restoreSession(): Promise<void> {
  const session = await loadSession();
  if (!currentSession()) useSession.setState({ session });
  if (!currentSession()) await restoreEndedAccount();
}
