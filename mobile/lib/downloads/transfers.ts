import type { Pack } from '@sentier/core/api/maps';
import type { RouteSummary } from '@sentier/core/route/model';
import { create } from 'zustand';
import { isServerFault, isUnanswered } from '../api/failure';
import { fileStore } from '../files/fileStore';
import { describePack, fetchPack, isIntact, PackFailure, requireRoomFor } from './fetchPack';
import { fetchRoute } from './fetchRoute';
import { withCoverageOf } from './packTiles';
import { loadStoredRoutes, packOf, updateStoredRoute, storeRoute, useStoredRoutes } from './store';
import type { StoredPack } from './storedRoute';

/** A pack this large is not fetched until its size has been seen. */
const LARGE_PACK_BYTES = 10_000_000;
/** Each try at a pack starts from its first byte, so a bad signal must not spend data for ever. */
const MAX_INTERRUPTIONS = 5;

export type TransferStep =
  | { phase: 'preparing' }
  | { phase: 'fetching'; receivedBytes: number; sizeBytes: number }
  | { phase: 'failed'; error: unknown };

interface Request {
  route: RouteSummary;
  /** The checksum of the pack whose size and coverage the user has seen. */
  seenMd5?: string;
  /** How many tries have stopped partway through the pack. */
  interruptions: number;
}

export type Transfer = TransferStep & Request;
/** Shows the user a pack that is large or leaves part of the route without a map, and gives their answer. */
type Confirm = (pack: Pack) => Promise<boolean>;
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
  accepts: Confirm;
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

  // Where the region has lost its map, the old one is still better than none.
  const kept =
    fetched ??
    (held && (pack ? { ...held, coverage: pack.coverage } : await withCoverageOf(held, route.geometry)));
  const stamp = { routeVersion: route.updatedAt, downloadedAt: new Date().toISOString() };
  let isSaved = false;
  try {
    await storeRoute(route, () => (signal.aborted ? undefined : { ...stamp, map: kept ?? 'no_map' }));
    isSaved = useStoredRoutes.getState().byId[routeId]?.download?.downloadedAt === stamp.downloadedAt;
  } finally {
    if (!isSaved && fetched) await fileStore.remove(fetched.path);
  }
  return isSaved ? 'saved' : 'cancelled';
}

const isInterruption = (error: unknown): boolean =>
  error instanceof PackFailure && error.detail.reason === 'interrupted';

function start({ route, seenMd5, interruptions }: Request, confirm: Confirm): Promise<DownloadOutcome> {
  const underWay = running.get(route.id);
  if (underWay) return underWay.outcome;

  const control = new AbortController();
  const { signal } = control;
  const report = (step: TransferStep): void => {
    if (!signal.aborted) useTransfers.setState({ [route.id]: { ...step, route, seenMd5, interruptions } });
  };
  const accepts: Confirm = async (pack) => {
    const needsConsent = pack.md5 !== seenMd5 && (pack.sizeBytes >= LARGE_PACK_BYTES || pack.coverage < 1);
    if (needsConsent && !(await confirm(pack))) return false;
    seenMd5 = pack.md5;
    return true;
  };
  const finish = (result: DownloadOutcome, error?: unknown): DownloadOutcome => {
    if (signal.aborted) return result === 'saved' ? result : 'cancelled';
    running.delete(route.id);
    if (isInterruption(error)) interruptions++;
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

/**
 * Downloads a route with its map, or updates its copy. The copy that is on the phone stays in use until the new
 * one is whole. A second call joins the first, and a failure is left in `useTransfers`.
 */
export function downloadRoute(
  route: RouteSummary,
  confirm: Confirm,
  seenMd5?: string,
): Promise<DownloadOutcome> {
  return start({ route, seenMd5, interruptions: 0 }, confirm);
}

/** Whether a download failed for want of a network or a server, and will be tried again unasked. */
export function willRetry(transfer: Transfer): boolean {
  if (transfer.phase !== 'failed' || transfer.interruptions >= MAX_INTERRUPTIONS) return false;
  const { error } = transfer;
  return isInterruption(error) || isUnanswered(error) || isServerFault(error);
}

/** The user may be walking by now, so a pack that needs their consent waits for a tap. */
export async function retryFailedDownloads(): Promise<void> {
  const waitForTap = (): Promise<never> => Promise.reject(new PackFailure({ reason: 'unconfirmed' }));
  const transfers = Object.values(useTransfers.getState());
  await Promise.all(
    transfers.map((transfer) => transfer && willRetry(transfer) && start(transfer, waitForTap)),
  );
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
