import type { Pack } from '@sentier/core/api/maps';
import type { RouteSummary } from '@sentier/core/route/model';

export interface StoredPack extends Pack {
  /** On the file store. Never reused, because the native map caches open files by their path. */
  path: string;
}

/** Why a download has no map: the walker went without, the region has none, or its file was damaged since. */
export type NoMapReason = 'declined' | 'no_map' | 'lost';

export interface Download {
  /** The route's `updatedAt` when its map was fetched. */
  routeVersion: string;
  downloadedAt: string;
  map: StoredPack | NoMapReason;
}

/** A route whose trace and instructions are on the phone. */
export interface StoredRoute {
  summary: RouteSummary;
  /** What the trace and instructions weigh. */
  detailBytes: number;
  /** The newest `updatedAt` that the server was seen to have. */
  latestVersion: string;
  isWithdrawn: boolean;
  /** Null for a route that is only kept because it is a favorite. */
  download: Download | null;
}

export interface DownloadedRoute extends StoredRoute {
  download: Download;
}
