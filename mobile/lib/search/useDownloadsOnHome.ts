import type { RouteSummary } from '@sentier/core/route/model';
import { useMemo, useState } from 'react';
import { useDownloads } from '../downloads/store';
import { useLasting } from './useLasting';

/** How long results may be awaited. Someone who has seen none yet may be at a trailhead, on a signal that carries nothing. */
const MAX_WAIT_MS = { first: 1_000, later: 4_000 };

interface SearchProgress {
  /** Changes when the walker asks for something else, but not when the device moves. */
  searchKey: string;
  hasResults: boolean;
  /** It is known that none will come for now. */
  isBlocked: boolean;
}

export interface DownloadsOnHome {
  /** Empty while they are not shown. */
  routes: RouteSummary[];
  /** They were shown before any result, and so stay above the map. */
  cameFirst: boolean;
  /** Null where there is nothing more to show. */
  show: (() => void) | null;
  hide(): void;
}

/** The downloaded routes stand in for results that do not come, and then stay until the walker has done with them. */
export function useDownloadsOnHome({ searchKey, hasResults, isBlocked }: SearchProgress): DownloadsOnHome {
  const downloads = useDownloads();
  const [hasHadResults, setHadResults] = useState(false);
  if (hasResults && !hasHadResults) setHadResults(true);
  const isSlow = useLasting(!hasResults, MAX_WAIT_MS[hasHadResults ? 'later' : 'first']);

  const [shown, setShown] = useState<{ searchKey: string; cameFirst: boolean } | null>(null);
  const show = (): void => setShown({ searchKey, cameFirst: !hasHadResults });
  const canShow = !shown && downloads.length > 0;
  if (shown && shown.searchKey !== searchKey) setShown(null);
  if (canShow && !hasResults && (isBlocked || isSlow)) show();

  const routes = useMemo(() => (shown ? downloads.map(({ summary }) => summary) : []), [shown, downloads]);
  return {
    routes,
    cameFirst: shown?.cameFirst ?? false,
    show: canShow ? show : null,
    hide: () => setShown(null),
  };
}
