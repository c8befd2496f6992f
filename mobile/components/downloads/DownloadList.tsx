import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { bytesOf, useDownloads, useStoredRoutes } from '../../lib/downloads/store';
import { useTransfers } from '../../lib/downloads/transfers';
import { sizeText } from '../../lib/i18n/units';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListPage } from '../ui/Page';
import { DownloadRow } from './DownloadRow';

/** What is on its way, then what is on the phone. */
export function DownloadList(): ReactElement {
  const { t } = useTranslation();
  const { isLoaded, byId } = useStoredRoutes();
  const downloads = useDownloads();
  const arriving = Object.values(useTransfers()).flatMap((transfer) =>
    transfer && !byId[transfer.route.id]?.download ? [transfer.route] : [],
  );
  const totalBytes = downloads.reduce((sum, stored) => sum + bytesOf(stored), 0);

  return (
    <ListPage
      title={t('downloads.title')}
      data={[...arriving, ...downloads.map(({ summary }) => summary)]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DownloadRow route={item} />}
      ListHeaderComponent={
        downloads.length > 0 ? (
          <AppText tone="muted">
            {t('downloads.total', { count: downloads.length, size: sizeText(totalBytes) })}
          </AppText>
        ) : null
      }
      ListEmptyComponent={
        isLoaded ? (
          <EmptyState icon="download-outline" title={t('downloads.empty')} hint={t('downloads.emptyHint')}>
            <Button label={t('common.findRoute')} onPress={() => router.dismissTo('/')} />
          </EmptyState>
        ) : null
      }
    />
  );
}
