import type { Pack } from '@sentier/core/api/maps';
import { isOutdated } from '@sentier/core/download/rules';
import type { RouteSummary } from '@sentier/core/route/model';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { i18n } from '../i18n';
import { sizeText } from '../i18n/units';
import { ask } from '../prompts/ask';
import { dismissToast, showToast } from '../prompts/toast';
import { describePack } from './fetchPack';
import { packOf, useDownload, useStoredRoutes } from './store';
import { downloadRoute, useTransfers } from './transfers';
import { mapCaveat } from './messages';

/** Learning a pack's size makes the server cut it, which for a longer route is left until someone wants it. */
const SIZE_SHOWN_UNDER_M = 50_000;

export interface DownloadOffer {
  /** What a tap would fetch: the route, the map that its copy lacks, or a newer version. */
  kind: 'route' | 'map' | 'update' | null;
  /** Null where the region has no map of the route, and undefined until that is known. */
  pack: Pack | null | undefined;
  accept(): Promise<void>;
}

async function confirmPack(pack: Pack): Promise<boolean> {
  const answer = await ask({
    title: i18n.t('downloads.large', { size: sizeText(pack.sizeBytes) }),
    hint: mapCaveat(pack) ?? undefined,
    answers: [{ value: 'yes', label: i18n.t('downloads.offer.route') }],
  });
  return answer === 'yes';
}

/** Says that a download failed, until it is closed, or the download succeeds or is dropped. */
function announceFailure({ id, title }: RouteSummary): void {
  const message = { text: i18n.t('downloads.failedElsewhere', { title }), danger: true };
  showToast(message);
  const unsubscribe = useTransfers.subscribe((transfers) => {
    if (transfers[id]) return;
    unsubscribe();
    dismissToast(message);
  });
}

export function useDownloadOffer(route: RouteSummary): DownloadOffer {
  const isLoaded = useStoredRoutes((state) => state.isLoaded);
  const stored = useDownload(route.id);
  const version = stored?.latestVersion ?? route.updatedAt;
  const isOpen = isLoaded && route.status !== 'hidden';
  const { data: pack } = useQuery({
    queryKey: ['pack', route.id, version],
    queryFn: ({ signal }) => describePack(route.id, signal),
    enabled: isOpen && !packOf(stored) && route.distanceM < SIZE_SHOWN_UNDER_M,
  });

  const isFocused = useIsFocused();
  const isInView = useRef(false);
  useEffect(() => {
    isInView.current = isFocused;
    return () => void (isInView.current = false);
  }, [isFocused]);

  function offered(): DownloadOffer['kind'] {
    if (!isOpen) return null;
    if (!stored) return 'route';
    if (isOutdated(stored.download.routeVersion, version)) return 'update';
    const hasNoMapToFetch = pack === null || (pack === undefined && stored.download.map === 'no_map');
    return packOf(stored) || hasNoMapToFetch ? null : 'map';
  }

  async function accept(): Promise<void> {
    const outcome = await downloadRoute(route, confirmPack, pack?.md5);
    // Someone who has moved on must not set off believing that the map is there.
    if (outcome === 'failed' && !isInView.current) announceFailure(route);
  }

  return { kind: offered(), pack, accept };
}
