import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { beginEdit } from '../../lib/drafts/begin';
import { useMyRoute } from '../../lib/drafts/myRoutes';
import { useDraftList } from '../../lib/drafts/store';
import { withAccount } from '../../lib/session/withAccount';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { Pending } from '../ui/Pending';
import { VersionView } from './VersionView';
import { WithdrawButton } from './WithdrawButton';

/** The latest version of one of the user's routes, and the way to edit it. */
export function MyRoute({ userId, id }: { userId: string; id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useMyRoute(userId, id);
  const hasDraft = useDraftList(userId).data?.some((draft) => draft.id === id);
  const version = query.data;
  const action = hasDraft ? 'resume' : version?.status === 'rejected' ? 'resubmit' : 'edit';
  const footer = version && (
    <Button
      label={t(`create.mine.${action}`)}
      onPress={() => withAccount(() => beginEdit(userId, version))}
    />
  );
  return (
    <Page title={t('create.form.title')} footer={footer}>
      {version ? <VersionView version={version} /> : <Pending query={query} />}
      {version?.liveStatus === 'published' && (
        <Button kind="plain" label={t('create.mine.view')} onPress={() => router.navigate(`/route/${id}`)} />
      )}
      {(version?.status === 'pending' || version?.status === 'rejected') && (
        <WithdrawButton userId={userId} version={version} />
      )}
    </Page>
  );
}
