import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloads } from '../../lib/downloads/store';
import { useOnline } from '../../lib/api/online';
import type { SearchState } from '../../lib/search/store';
import type { Origin } from '../../lib/search/useOrigin';
import { useResults } from '../../lib/search/useResults';
import { Callout } from '../ui/Callout';
import { EmptyState } from '../ui/EmptyState';
import { Pending } from '../ui/Pending';
import { DownloadedRoutes } from './DownloadedRoutes';
import { NoPosition } from './NoPosition';
import { ResultList } from './ResultList';

/** The results or, whenever there can be none, the reason and the routes that are on the phone. */
export function HomeContent({
  search: { place, criteria },
  origin: { centre, device },
}: {
  search: SearchState;
  origin: Origin;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const hasDownloads = useDownloads().length > 0;
  const results = useResults(centre, criteria);
  const { pages } = results;

  function obstacle(): ReactElement {
    if (!isOnline) {
      const notice = { icon: 'cloud-offline-outline', title: t('common.offline') } as const;
      return hasDownloads ? (
        <Callout {...notice} text={t('search.home.offlineHint')} />
      ) : (
        <EmptyState {...notice} hint={t('search.home.noDownloads')} />
      );
    }
    return centre ? <Pending query={pages} blocks={1} height={52} /> : <NoPosition status={device.status} />;
  }

  // On a signal that carries nothing, a request takes 15 s to fail: downloads do not wait for that.
  const isStuck = !pages.data && (pages.isError || (results.isSlow && hasDownloads));
  if (!isOnline || !centre || isStuck) return <DownloadedRoutes>{obstacle()}</DownloadedRoutes>;
  const searchKey = JSON.stringify([place, criteria]);
  return <ResultList {...{ centre, criteria, results, searchKey }} position={device.position} />;
}
