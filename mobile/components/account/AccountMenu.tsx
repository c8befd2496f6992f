import type { Account } from '@sentier/core/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '../../lib/api/explain';
import { showToast } from '../../lib/prompts/toast';
import { closeAccount, setBetaTester } from '../../lib/session/actions';
import { confirmDeletion, offerSignOut } from '../../lib/sync/accountFlows';
import { Menu, MenuRow } from '../ui/Menu';

const onError = (error: unknown): void => showToast({ text: explain(error), danger: true });

export function AccountMenu({ user }: { user: Account }): ReactElement {
  const { t } = useTranslation();
  const beta = useMutation({ mutationFn: setBetaTester, onError, scope: { id: 'betaTester' } });
  const deletion = useMutation({ mutationFn: closeAccount, onError });
  const isBetaTester = beta.isPending ? beta.variables : user.betaTester;

  async function offerDeletion(): Promise<void> {
    if (await confirmDeletion(user.id)) deletion.mutate();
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
      <MenuRow
        icon="log-out-outline"
        label={t('account.menu.signOut')}
        onPress={() => offerSignOut(user.id).catch(onError)}
      />
      <MenuRow
        danger
        icon="trash-outline"
        label={t('account.menu.delete')}
        value={deletion.isPending ? t('account.menu.deleting') : undefined}
        onPress={() => deletion.isPending || offerDeletion().catch(onError)}
      />
    </Menu>
  );
}
