import type { Pack } from '@sentier/core/api/maps';
import type { RouteSummary } from '@sentier/core/route/model';
import { create } from 'zustand';
import { fileStore } from '../files/fileStore';
import { describePack, fetchPack, isIntact, requireRoomFor } from './fetchPack';
import { fetchRoute } from './fetchRoute';
import { loadStoredRoutes, packOf, updateStoredRoute, storeRoute, useStoredRoutes } from './store';
import type { StoredPack } from './storedRoute';

export type TransferStep =
  | { phase: 'preparing' }
  | { phase: 'fetching'; receivedBytes: number; sizeBytes: number }
  | { phase: 'failed'; error: unknown };

export type Transfer = TransferStep & { route: RouteSummary };
export type DownloadOutcome = 'saved' | 'cancelled' | 'failed';

/** The downloads under way, and those that failed, by route. They go on when their screen closes. */
export const useTransfers = create<Partial<Record<string, Transfer>>>(() => ({}));

const running = new Map<string, { control: AbortController; outcome: Promise<DownloadOutcome> }>();

function forgetTransfer(routeId: string): void {
  useTransfers.setState(({ [routeId]: _forgotten, ...others }) => others, true);
}

interface Attempt {
  routeId: string;
  signal: AbortSignal;
  report(step: TransferStep): void;
  /** Asked once the size is known, before a byte of the map is fetched. */
  accepts(pack: Pack): Promise<boolean>;
}

async function attempt({ routeId, signal, report, accepts }: Attempt): Promise<DownloadOutcome> {
  await loadStoredRoutes();
  const [route, pack] = await Promise.all([fetchRoute(routeId, signal), describePack(routeId, signal)]);
  const held = packOf(useStoredRoutes.getState().byId[routeId]);

  let fetched: StoredPack | null = null;
  // A new title or description leaves the map as it was.
  if (pack && !(held?.md5 === pack.md5 && (await isIntact(held)))) {
    await requireRoomFor(pack);
    if (!(await accepts(pack))) return 'cancelled';
    const progress = (receivedBytes: number): void =>
      report({ phase: 'fetching', receivedBytes, sizeBytes: pack.sizeBytes });
    progress(0);
    fetched = await fetchPack(routeId, pack, signal, progress);
  }

  const stamp = { routeVersion: route.updatedAt, downloadedAt: new Date().toISOString() };
  let isSaved = false;
  try {
    await storeRoute(route, (current) =>
      // Where the region has lost its map, the old one is still better than none.
      signal.aborted ? undefined : { ...stamp, map: fetched ?? packOf(current) ?? 'no_map' },
    );
    isSaved = useStoredRoutes.getState().byId[routeId]?.download?.downloadedAt === stamp.downloadedAt;
  } finally {
    if (!isSaved && fetched) await fileStore.remove(fetched.path);
  }
  return isSaved ? 'saved' : 'cancelled';
}

/**
 * Downloads a route with its map, or updates its copy. The copy that is on the phone stays in use until the new
 * one is whole. A second call joins the first, and a failure is left in `useTransfers`.
 */
export function downloadRoute(
  route: RouteSummary,
  accepts: Attempt['accepts'] = async () => true,
): Promise<DownloadOutcome> {
  const underWay = running.get(route.id);
  if (underWay) return underWay.outcome;

  const control = new AbortController();
  const { signal } = control;
  const report = (step: TransferStep): void => {
    if (!signal.aborted) useTransfers.setState({ [route.id]: { ...step, route } });
  };
  const finish = (result: DownloadOutcome, error?: unknown): DownloadOutcome => {
    if (signal.aborted) return result === 'saved' ? result : 'cancelled';
    running.delete(route.id);
    if (result === 'failed') report({ phase: 'failed', error });
    else forgetTransfer(route.id);
    // Ends whichever request is still open.
    control.abort();
    return result;
  };
  report({ phase: 'preparing' });
  const outcome = attempt({ routeId: route.id, signal, report, accepts }).then(finish, (error) =>
    finish('failed', error),
  );
  running.set(route.id, { control, outcome });
  return outcome;
}

/** Stops a download, or dismisses its failure. */
export function cancelDownload(routeId: string): void {
  running.get(routeId)?.control.abort();
  running.delete(routeId);
  forgetTransfer(routeId);
}

/** Frees the map. The upkeep then drops the trace, unless the route is a favorite. */
export function deleteDownload(routeId: string): Promise<void> {
  cancelDownload(routeId);
  return updateStoredRoute(routeId, (current) => current && { ...current, download: null });
}
