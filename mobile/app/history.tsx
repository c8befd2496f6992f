import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryRow } from '../components/activities/HistoryRow';
import { Button } from '../components/ui/Button';
import { Callout } from '../components/ui/Callout';
import { EmptyState } from '../components/ui/EmptyState';
import { ListPage } from '../components/ui/Page';
import { Pending } from '../components/ui/Pending';
import { useHistory } from '../lib/activities/history';
import { explain } from '../lib/api/explain';

export default function History(): ReactElement {
  const { t } = useTranslation();
  const { entries, server } = useHistory();
  const isPartial = server.query.isError && Boolean(entries?.length);
  return (
    <ListPage
      title={t('activities.history')}
      data={entries}
      renderItem={({ item }) => <HistoryRow entry={item} />}
      onEndReached={server.loadMore}
      ListHeaderComponent={
        isPartial ? <Callout title={explain(server.query.error)} text={t('activities.partial')} /> : null
      }
      ListEmptyComponent={
        !entries || !server.items ? (
          <Pending query={server.query} />
        ) : (
          <EmptyState
            icon="footsteps-outline"
            title={t('activities.emptyHistory')}
            hint={t('activities.emptyHistoryHint')}
          >
            <Button label={t('common.findRoute')} onPress={() => router.dismissTo('/')} />
          </EmptyState>
        )
      }
    />
  );
}
