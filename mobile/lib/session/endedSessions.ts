import type { Account } from '@sentier/core/api/accounts';
import { create } from 'zustand';
import { readValue, removeValues, storeValue } from '../storage/keyValueStore';
import { storedAccount } from './saved';

const KEY = 'session/ended';

/** The account whose session the server ended, as after a password reset, until someone signs in. */
export const useEndedAccount = create<Account | null>(() => null);

export async function setEndedAccount(account: Account | null): Promise<void> {
  useEndedAccount.setState(account, true);
  // It only words a notice, so a full disk must not keep a session from ending or starting.
  await (account ? storeValue(KEY, account) : removeValues(KEY)).catch(() => undefined);
}

export async function restoreEndedAccount(): Promise<void> {
  useEndedAccount.setState(await readValue(KEY, storedAccount), true);
}
