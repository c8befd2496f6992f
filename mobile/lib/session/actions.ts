import {
  deleteAccount,
  getAccount,
  signIn,
  signOut,
  signUp,
  updateAccount,
  type Account,
} from '@sentier/core/api/accounts';
import type { RequestOf } from '@sentier/core/api/endpoint';
import { callApi } from '../api/callApi';
import { exchange } from '../api/exchange';
import { expire } from './renew';
import { currentSession, setSession } from './store';

export async function register(request: RequestOf<typeof signUp>): Promise<void> {
  await setSession(await exchange(signUp, request));
}

export async function enter(request: RequestOf<typeof signIn>): Promise<void> {
  await setSession(await exchange(signIn, request));
}

/** Works offline: the phone forgets the tokens whether or not the server hears of it. */
export async function leave(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  exchange(signOut, { body: { refreshToken: session.refreshToken } }).catch(() => undefined);
  await setSession(null);
}

async function adopt(user: Account): Promise<Account> {
  const session = currentSession();
  if (session?.user.id === user.id && JSON.stringify(session.user) !== JSON.stringify(user))
    await setSession({ ...session, user });
  return user;
}

/** Picks up what changed on the server, such as a role or a loyalty link. */
export const reloadAccount = async (): Promise<Account> => adopt(await callApi(getAccount, {}));

export const setBetaTester = async (betaTester: boolean): Promise<Account> =>
  adopt(await callApi(updateAccount, { body: { betaTester } }));

export async function closeAccount(): Promise<void> {
  const before = currentSession();
  if (!before) return;
  await callApi(deleteAccount, {});
  const session = currentSession();
  await expire(session?.user.id === before.user.id ? session : before, 'account_deleted');
}
