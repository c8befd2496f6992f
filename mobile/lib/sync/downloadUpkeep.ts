import { isOutdated } from '@sentier/core/download/rules';
import type { RouteSummary } from '@sentier/core/route/model';
import { isUnanswered } from '../api/failure';
import { cachedRoute } from '../detail/useRouteDetail';
import { fetchRoute } from '../downloads/fetchRoute';
import { withCoverageOf } from '../downloads/packTiles';
import {
  loadStoredRoutes,
  packOf,
  readStoredDetail,
  updateStoredRoute,
  storeRoute,
  useStoredRoutes,
} from '../downloads/store';

/** A signal that comes and goes must not fetch every downloaded route each time it returns. */
const RECHECK_MS = 600_000;
const checkedAtMs = new Map<string, number>();

/** One route at a time, so that the screen's own calls go first. A route that fails does not stop the others. */
async function eachUntilOffline<Item>(
  items: Item[],
  signal: AbortSignal,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  for (const item of items) {
    if (signal.aborted) return;
    try {
      await work(item);
    } catch (error) {
      if (isUnanswered(error)) return;
    }
  }
}

/** Learns which downloads have changed or been withdrawn. */
export async function checkDownloads(signal: AbortSignal): Promise<void> {
  await loadStoredRoutes();
  const { byId } = useStoredRoutes.getState();
  const due = Object.keys(byId).filter(
    (id) => byId[id]?.download && Date.now() - (checkedAtMs.get(id) ?? 0) >= RECHECK_MS,
  );
  await eachUntilOffline(due, signal, async (id) => {
    await fetchRoute(id, signal);
    checkedAtMs.set(id, Date.now());
  });
}

/** Keeps the trace of each favorite, so that it opens and guides offline too. A download keeps its own version. */
export async function storeFavorites(favorites: RouteSummary[], signal: AbortSignal): Promise<void> {
  await loadStoredRoutes();
  await eachUntilOffline(favorites, signal, async ({ id, status, updatedAt }) => {
    const stored = useStoredRoutes.getState().byId[id];
    const isWithdrawn = status === 'hidden';
    if (stored && stored.isWithdrawn !== isWithdrawn) await fetchRoute(id, signal);
    if (isWithdrawn || (stored && (stored.download || !isOutdated(stored.summary.updatedAt, updatedAt))))
      return;
    const seen = cachedRoute(id);
    const route = seen?.updatedAt === updatedAt ? seen : await fetchRoute(id, signal);
    await storeRoute(route, (current) => (current?.download ? undefined : null));
  });
}

/** 0.1.0 did not record how much of a route its pack covers. */
export async function measureOldPacks(): Promise<void> {
  await loadStoredRoutes();
  for (const [id, stored] of Object.entries(useStoredRoutes.getState().byId)) {
    const pack = packOf(stored);
    const route = pack?.coverage === null && (await readStoredDetail(id));
    if (!pack || !route) continue;
    const map = await withCoverageOf(pack, route.geometry);
    await updateStoredRoute(id, (current) =>
      current?.download && packOf(current) === pack
        ? { ...current, download: { ...current.download, map } }
        : current,
    );
  }
}

/** Drops the traces that are neither downloaded nor favorites. */
export async function dropUnwanted(favorites: RouteSummary[]): Promise<void> {
  await loadStoredRoutes();
  const wanted = new Set(favorites.map(({ id }) => id));
  for (const [id, stored] of Object.entries(useStoredRoutes.getState().byId)) {
    if (stored?.download || wanted.has(id)) continue;
    await updateStoredRoute(id, (current) => (current?.download ? current : undefined));
  }
}
