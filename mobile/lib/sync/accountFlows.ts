// Signing in, signing out and deleting an account each involve the walk and the activities too.
import { offerGuestActivities } from '../activities/guestActivities';
import { countPendingPoints } from '../activities/pendingPoints';
import { i18n } from '../i18n';
import { outbox } from '../outbox/outbox';
import { ask, confirmLoss } from '../prompts/ask';
import { completeSignOut } from '../session/actions';
import { currentUser } from '../session/store';
import { resumeAfterSignIn } from '../session/withAccount';
import { endOutingBeforeSignOut } from '../walk/stopPrompt';

/** For the sign-in screen, as it closes. */
export async function finishSignIn(): Promise<void> {
  const user = currentUser();
  // History still offers them if this fails.
  if (user) await offerGuestActivities(user.id).catch(() => undefined);
  resumeAfterSignIn();
}

export async function offerSignOut(userId: string): Promise<void> {
  if (!(await endOutingBeforeSignOut())) return;
  const hasUnsent = outbox.writes.getState().some((write) => write.userId === userId);
  const answer = await ask({
    title: i18n.t('account.signOutQuestion.title'),
    hint: i18n.t(hasUnsent ? 'account.signOutQuestion.unsent' : 'account.signOutQuestion.hint'),
    answers: [{ value: 'signOut', label: i18n.t('account.menu.signOut') }],
  });
  if (answer) await completeSignOut();
}

/** The outing comes first, since finishing it may add to the points that would be lost. */
export async function confirmDeletion(userId: string): Promise<boolean> {
  if (!(await endOutingBeforeSignOut())) return false;
  const count = await countPendingPoints(userId);
  const warning = count > 0 ? `${i18n.t('account.deleteQuestion.pendingPoints', { count })}\n\n` : '';
  return confirmLoss({
    title: i18n.t('account.deleteQuestion.title'),
    hint: warning + i18n.t('account.deleteQuestion.hint'),
    label: i18n.t('account.deleteQuestion.confirm'),
  });
}
