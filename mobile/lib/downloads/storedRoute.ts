// The `entry` column of `stored_routes`. A field that is added here needs a default, for the rows that lack it.
import { z } from 'zod';
import { storedRouteSummary } from '../storage/storedRouteSummary';

const storedPack = z.object({
  /** In the file store. Never reused, because the native map caches open files by their path. */
  path: z.string(),
  sizeBytes: z.number(),
  md5: z.string(),
  minZoom: z.number(),
  maxZoom: z.number(),
  reduced: z.boolean(),
  /** The share of the stored trace that it maps. Null until measured, for a pack from 0.1.0. */
  coverage: z.number().nullable().default(null),
});

/** Why a download has no map: the walker went without, the region has none, or its file was damaged since. */
const noMapReason = z.enum(['declined', 'no_map', 'lost']);

const download = z.object({
  /** The route's `updatedAt` when its map was fetched. */
  routeVersion: z.string(),
  downloadedAt: z.string(),
  map: z.union([storedPack, noMapReason]),
});

/** A route whose trace and instructions are on the phone. */
export const storedRoute = z.object({
  summary: storedRouteSummary,
  /** What the trace and instructions weigh. */
  detailBytes: z.number(),
  /** The newest `updatedAt` that the server was seen to have. */
  latestVersion: z.string(),
  isWithdrawn: z.boolean(),
  /** Null for a route that is only stored because it is a favorite. */
  download: download.nullable(),
});

export type StoredPack = z.infer<typeof storedPack>;
export type NoMapReason = z.infer<typeof noMapReason>;
export type Download = z.infer<typeof download>;
export type StoredRoute = z.infer<typeof storedRoute>;
export type DownloadedRoute = StoredRoute & { download: Download };
