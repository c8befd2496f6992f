import type { Account, SignedIn } from '@sentier/core/api/accounts';
import { removeValues, storeValue, readValue } from '../storage/keyValueStore';
import { dropSecret, readSecret, writeSecret } from './secureStore';

const ACCOUNT_KEY = 'session/account';

async function write(session: SignedIn | null): Promise<void> {
  if (!session) {
    await Promise.all([removeValues(ACCOUNT_KEY), dropSecret()]);
    return;
  }
  const { user, ...tokens } = session;
  await writeSecret(JSON.stringify({ ...tokens, userId: user.id }));
  await storeValue(ACCOUNT_KEY, user);
}

let lastWrite: Promise<void> = Promise.resolve();

/** In turn, so that a slow refresh never lands after a sign-out. */
export function saveSession(session: SignedIn | null): Promise<void> {
  lastWrite = lastWrite.catch(() => undefined).then(() => write(session));
  return lastWrite;
}

/** An iOS keychain outlives the app, so tokens with no account beside them sign nobody in. */
export async function loadSession(): Promise<SignedIn | null> {
  const user = await readValue<Account>(ACCOUNT_KEY);
  const secret = user && (await readSecret().catch(() => null));
  if (!secret) return null;
  const { userId, ...tokens } = JSON.parse(secret);
  return userId === user.id ? { ...tokens, user } : null;
}
