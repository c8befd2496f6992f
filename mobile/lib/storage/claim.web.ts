import { create } from 'zustand';
import { databaseFilesReleased } from './databaseFilesReleased';

const NOTICE_AFTER_MS = 1_500;

/** True while another tab holds the database. */
export const useWaitingForStorage = create<boolean>(() => false);

let claimed: Promise<void> | undefined;

/** Only one tab can open the database. This waits for its turn, and keeps it until the tab closes. */
export function claimStorage(): Promise<void> {
  return (claimed ??= new Promise((resolve, reject) => {
    if (!window.isSecureContext)
      throw new Error('A browser stores data only for an https:// address or for localhost.');
    const timer = setTimeout(() => useWaitingForStorage.setState(true), NOTICE_AFTER_MS);
    navigator.locks
      .request('sentier-database', () => {
        clearTimeout(timer);
        useWaitingForStorage.setState(false);
        databaseFilesReleased().then(resolve, reject);
        return new Promise(() => undefined);
      })
      .catch(reject);
  }));
}
