import type { Account } from '@sentier/core/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '../../lib/api/explain';
import { useQueued } from '../../lib/outbox/outbox';
import { ask, confirmLoss } from '../../lib/prompts/ask';
import { showToast } from '../../lib/prompts/toast';
import { closeAccount, completeSignOut, setBetaTester } from '../../lib/session/actions';
import { Menu, MenuRow } from '../ui/Menu';

const onError = (error: unknown): void => showToast({ text: explain(error), danger: true });

export function AccountMenu({ user }: { user: Account }): ReactElement {
  const { t } = useTranslation();
  const hasUnsent = useQueued().length > 0;
  const beta = useMutation({ mutationFn: setBetaTester, onError, scope: { id: 'betaTester' } });
  const deletion = useMutation({ mutationFn: closeAccount, onError });
  const isBetaTester = beta.isPending ? beta.variables : user.betaTester;

  async function offerSignOut(): Promise<void> {
    const answer = await ask({
      title: t('account.signOutQuestion.title'),
      hint: t(hasUnsent ? 'account.signOutQuestion.unsent' : 'account.signOutQuestion.hint'),
      answers: [{ value: 'leave', label: t('account.menu.signOut') }],
    });
    if (answer) await completeSignOut().catch(onError);
  }

  async function offerDeletion(): Promise<void> {
    const confirmed = await confirmLoss({
      title: t('account.deleteQuestion.title'),
      hint: t('account.deleteQuestion.hint'),
      label: t('account.deleteQuestion.confirm'),
    });
    if (confirmed) deletion.mutate();
  }

  return (
    <Menu title={t('account.menu.account')}>
      <MenuRow
        icon="flask-outline"
        label={t('account.menu.beta')}
        on={isBetaTester}
        onPress={() => beta.mutate(!isBetaTester)}
      />
      <MenuRow
        icon="key-outline"
        label={t('account.menu.password')}
        onPress={() => router.navigate('/password')}
      />
      <MenuRow icon="log-out-outline" label={t('account.menu.signOut')} onPress={offerSignOut} />
      <MenuRow
        danger
        icon="trash-outline"
        label={t('account.menu.delete')}
        value={deletion.isPending ? t('account.menu.deleting') : undefined}
        onPress={() => deletion.isPending || offerDeletion()}
      />
    </Menu>
  );
}
