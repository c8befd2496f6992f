import { getDeletion } from '@sentier/core/api/accounts';
import { sendRequest } from '../api/sendRequest';
import { i18n } from '../i18n';
import { showToast } from '../prompts/toast';
import { setEndedAccount, useEndedAccount } from './endedSessions';
import { eraseOwnData, listDataOwners } from './ownData';
import { currentUser } from './store';

/** Erases what is left of the deleted accounts that have no session here. The signed-in one learns from its next call. */
export async function eraseDeletedAccounts(): Promise<void> {
  const ended = useEndedAccount.getState();
  for (const id of new Set([...(await listDataOwners()), ...(ended ? [ended.id] : [])])) {
    if (id === currentUser()?.id) continue;
    const { isDeleted } = await sendRequest(getDeletion, { params: { id } });
    if (isDeleted !== true) continue;
    await eraseOwnData(id);
    if (id !== useEndedAccount.getState()?.id) continue;
    await setEndedAccount(null);
    showToast({ text: i18n.t('account.problems.account_deleted') });
  }
}
