import {
  changePassword,
  deleteAccount,
  getAccount,
  signIn,
  signOut,
  signUp,
  updateAccount,
  type Account,
} from '@sentier/core/api/accounts';
import type { RequestOf } from '@sentier/core/api/endpoint';
import { callApi } from './callApi';
import { sendRequest } from '../api/sendRequest';
import { endSession } from './renew';
import { currentSession, setSession } from './store';

/** The server answers once all is erased, which takes a while for years of tracks. */
const DELETION_TIMEOUT_MS = 120_000;

export async function completeSignUp(request: RequestOf<typeof signUp>): Promise<void> {
  await setSession(await sendRequest(signUp, request));
}

export async function completeSignIn(request: RequestOf<typeof signIn>): Promise<void> {
  await setSession(await sendRequest(signIn, request));
}

/** Works offline: the phone forgets the tokens whether or not the server hears of it. */
export async function completeSignOut(): Promise<void> {
  const session = currentSession();
  if (!session) return;
  sendRequest(signOut, { body: { refreshToken: session.refreshToken } }).catch(() => undefined);
  await setSession(null);
}

async function storeAccount(user: Account): Promise<Account> {
  const session = currentSession();
  if (session?.user.id === user.id && JSON.stringify(session.user) !== JSON.stringify(user))
    await setSession({ ...session, user });
  return user;
}

/** Picks up what changed on the server, such as a role or a loyalty link. */
export const reloadAccount = async (): Promise<Account> => storeAccount(await callApi(getAccount, {}));

export const setBetaTester = async (betaTester: boolean): Promise<Account> =>
  storeAccount(await callApi(updateAccount, { body: { betaTester } }));

export const replacePassword = (request: RequestOf<typeof changePassword>): Promise<void> =>
  callApi(changePassword, request);

export async function closeAccount(): Promise<void> {
  const before = currentSession();
  if (!before) return;
  await callApi(deleteAccount, {}, { timeout: DELETION_TIMEOUT_MS });
  const session = currentSession();
  await endSession(session?.user.id === before.user.id ? session : before, 'account_deleted');
}
