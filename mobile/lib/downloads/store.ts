import { isOutdated } from '@sentier/core/download/rules';
import type { Position } from '@sentier/core/geo/sphere';
import { routeSummarySchema, type RouteDetail } from '@sentier/core/route/model';
import { useMemo } from 'react';
import { create } from 'zustand';
import { fileStore } from '../files/fileStore';
import { withDb } from '../storage/database';
import { parseStored } from '../storage/parseStored';
import { withCoverageOf } from './packTiles';
import {
  storedRoute,
  type Download,
  type DownloadedRoute,
  type StoredPack,
  type StoredRoute,
} from './storedRoute';
import { storedRouteDetail } from './storedRouteDetail';

export const PACKS_FOLDER = 'packs';
/** The native map aborts the app if a file goes while it is being opened, so it gets time to let go. */
const PACK_RELEASE_MS = 1_000;

type StoredRoutes = { isLoaded: boolean; byId: Partial<Record<string, StoredRoute>> };
export const useStoredRoutes = create<StoredRoutes>(() => ({ isLoaded: false, byId: {} }));

export function packOf(stored: StoredRoute | null | undefined): StoredPack | null {
  const map = stored?.download?.map;
  return typeof map === 'object' ? map : null;
}

/** How much of a route has a map on the phone. The map of an `outdated` one is of an earlier version. */
export function mapStateOf(stored: DownloadedRoute): 'whole' | 'outdated' | 'partial' | 'none' {
  const pack = packOf(stored);
  if (!pack || pack.coverage === 0) return 'none';
  if ((pack.coverage ?? 1) < 1) return 'partial';
  return isOutdated(stored.download.routeVersion, stored.latestVersion) ? 'outdated' : 'whole';
}

export const bytesOf = (stored: StoredRoute): number => stored.detailBytes + (packOf(stored)?.sizeBytes ?? 0);

/** A backup restored without its files, or a power cut, leaves an entry whose map must not be opened. */
async function withoutLostPack(stored: StoredRoute): Promise<StoredRoute> {
  const pack = packOf(stored);
  if (!pack || !stored.download || (await fileStore.sizeBytes(pack.path)) === pack.sizeBytes) return stored;
  return { ...stored, download: { ...stored.download, map: 'lost' } };
}

async function load(): Promise<void> {
  const rows = await withDb((db) => db.getAllAsync<{ entry: string }>('select entry from stored_routes'));
  const entries = rows.flatMap(({ entry }) => parseStored(storedRoute, entry) ?? []);
  const routes = await Promise.all(entries.map(withoutLostPack));
  useStoredRoutes.setState({
    isLoaded: true,
    byId: Object.fromEntries(routes.map((stored) => [stored.summary.id, stored])),
  });
  // Every download waits for this, so a file that no entry names is what a killed one left behind.
  const inUse = new Set(routes.map((stored) => packOf(stored)?.path));
  const files = await fileStore.list(PACKS_FOLDER).catch(() => []);
  await Promise.allSettled(files.filter((path) => !inUse.has(path)).map((path) => fileStore.remove(path)));
}

let loading: Promise<void> | undefined;

export function loadStoredRoutes(): Promise<void> {
  loading ??= load().catch((error) => {
    loading = undefined;
    throw error;
  });
  return loading;
}

export async function readStoredDetail(routeId: string): Promise<RouteDetail | null> {
  const row = await withDb((db) =>
    db.getFirstAsync<{ detail: string }>('select detail from stored_routes where route_id = ?', routeId),
  );
  return parseStored(storedRouteDetail, row?.detail);
}

/** The entry that replaces the current one: the same to leave it, or none to delete it. */
type Update = (current: StoredRoute | undefined) => StoredRoute | undefined;

/** One statement makes each change, so an entry, its trace and its map's name always change together. */
export async function updateStoredRoute(routeId: string, update: Update, detailJson?: string): Promise<void> {
  await loadStoredRoutes();
  await withDb(async (db) => {
    const { [routeId]: current, ...others } = useStoredRoutes.getState().byId;
    const next = update(current);
    if (next === current) return;
    const entry = JSON.stringify(next);
    if (!next) await db.runAsync('delete from stored_routes where route_id = ?', routeId);
    else if (detailJson)
      await db.runAsync('insert or replace into stored_routes values (?, ?, ?)', routeId, entry, detailJson);
    else await db.runAsync('update stored_routes set entry = ? where route_id = ?', entry, routeId);
    useStoredRoutes.setState({ byId: next ? { ...others, [routeId]: next } : others });

    const replaced = packOf(current)?.path;
    if (!replaced || replaced === packOf(next)?.path) return;
    // If this fails, the next start deletes the file.
    setTimeout(() => fileStore.remove(replaced).catch(() => undefined), PACK_RELEASE_MS);
  });
}

/** Stores a route's trace and instructions. `downloadFor` returns undefined to leave what is stored alone. */
export function storeRoute(
  route: RouteDetail,
  downloadFor: (current: StoredRoute | undefined) => Download | null | undefined,
): Promise<void> {
  const detailJson = JSON.stringify(route);
  const summary = routeSummarySchema.parse(route);
  return updateStoredRoute(
    route.id,
    (current) => {
      const download = downloadFor(current);
      if (download === undefined) return current;
      const isBehind = current && isOutdated(route.updatedAt, current.latestVersion);
      const latestVersion = isBehind ? current.latestVersion : route.updatedAt;
      const isWithdrawn = current?.isWithdrawn ?? false;
      return { summary, detailBytes: detailJson.length, latestVersion, isWithdrawn, download };
    },
    detailJson,
  );
}

const isSameLine = (a: readonly Position[], b: readonly Position[]): boolean =>
  a.length === b.length && a.every(({ lat, lng }, i) => lat === b[i].lat && lng === b[i].lng);

/** What a download with a pack becomes once its trace is replaced by that of a newer version. */
async function underNewTrace(
  { summary, download }: DownloadedRoute,
  pack: StoredPack,
  route: RouteDetail,
): Promise<Download> {
  const old = await readStoredDetail(route.id);
  if (!old || !isSameLine(old.geometry, route.geometry))
    return { ...download, map: await withCoverageOf(pack, route.geometry) };
  // A map that was cut for this same line leaves nothing to update.
  return download.routeVersion === summary.updatedAt
    ? { ...download, routeVersion: route.updatedAt }
    : download;
}

/** Stores what guidance needs and no more. A map that is already on the phone stays, whatever it still covers. */
export async function storeTrace(route: RouteDetail): Promise<void> {
  await loadStoredRoutes();
  const isCurrent = (stored: StoredRoute | undefined): boolean =>
    isDownloaded(stored) && !isOutdated(stored.summary.updatedAt, route.updatedAt);
  const before = useStoredRoutes.getState().byId[route.id];
  if (isCurrent(before)) return;
  const pack = packOf(before);
  const revised = isDownloaded(before) && pack ? await underNewTrace(before, pack, route) : null;
  await storeRoute(route, (current) => {
    // A download may have ended meanwhile.
    if (isCurrent(current)) return undefined;
    if (current?.download && packOf(current))
      return revised && packOf(current)?.path === pack?.path ? revised : current.download;
    const map = current?.download?.map ?? 'declined';
    return { routeVersion: route.updatedAt, downloadedAt: new Date().toISOString(), map };
  });
}

const isDownloaded = (stored: StoredRoute | undefined): stored is DownloadedRoute =>
  Boolean(stored?.download);

export function useDownload(routeId: string | undefined): DownloadedRoute | null {
  const stored = useStoredRoutes(({ byId }) => (routeId === undefined ? undefined : byId[routeId]));
  return isDownloaded(stored) ? stored : null;
}

/** Every downloaded route, the latest first. The summary of a withdrawn one has the status `hidden`. */
export function useDownloads(): DownloadedRoute[] {
  const byId = useStoredRoutes((state) => state.byId);
  return useMemo(
    () =>
      Object.values(byId)
        .filter(isDownloaded)
        .map((stored) => ({ ...stored, summary: withStatus(stored.summary, stored.isWithdrawn) }))
        .sort((a, b) => Date.parse(b.download.downloadedAt) - Date.parse(a.download.downloadedAt)),
    [byId],
  );
}

export function withStatus<Route extends StoredRoute['summary']>(route: Route, isWithdrawn: boolean): Route {
  return { ...route, status: isWithdrawn ? 'hidden' : 'published' };
}
