import type { Account, SignedIn } from '@sentier/core/api/accounts';
import pLimit from 'p-limit';
import { z } from 'zod';
import { readValue, removeValues, storeValue } from '../storage/keyValueStore';
import { parseStored } from '../storage/parseStored';
import { dropSecret, readSecret, writeSecret } from './secureStore';

const ACCOUNT_KEY = 'session/account';

const storedTokens = z.object({ userId: z.string(), accessToken: z.string(), refreshToken: z.string() });
export const storedAccount: z.ZodType<Account> = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(['walker', 'moderator']),
  isProfessional: z.boolean(),
  betaTester: z.boolean(),
  loyaltyMemberId: z.string().nullable(),
  createdAt: z.string(),
});

/** So that a slow refresh never lands after a sign-out. */
const oneAtATime = pLimit(1);

export function saveSession(session: SignedIn | null): Promise<void> {
  return oneAtATime(async () => {
    if (!session) return void (await Promise.all([removeValues(ACCOUNT_KEY), dropSecret()]));
    const { user, ...tokens } = session;
    await writeSecret(JSON.stringify({ ...tokens, userId: user.id }));
    await storeValue(ACCOUNT_KEY, user);
  });
}

/** An iOS keychain outlives the app, so tokens with no account beside them sign nobody in. */
export async function loadSession(): Promise<SignedIn | null> {
  const user = await readValue(ACCOUNT_KEY, storedAccount);
  const tokens = user && parseStored(storedTokens, await readSecret().catch(() => null));
  if (!user || tokens?.userId !== user.id) return null;
  return { accessToken: tokens.accessToken, refreshToken: tokens.refreshToken, user };
}
