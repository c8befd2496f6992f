import { PACK_CAP_BYTES } from '../map/pack';

/** A download needs this many times its size free. */
const FREE_SPACE_FACTOR = 2;

export type PackRefusal =
  { reason: 'over_cap' } | { reason: 'no_space'; neededBytes: number; freeBytes: number };

/** Why a pack must not be downloaded, or null where it may be. */
export function packRefusal(sizeBytes: number, freeBytes: number): PackRefusal | null {
  if (sizeBytes > PACK_CAP_BYTES) return { reason: 'over_cap' };
  const neededBytes = sizeBytes * FREE_SPACE_FACTOR;
  return freeBytes < neededBytes ? { reason: 'no_space', neededBytes, freeBytes } : null;
}

/** Whether a route has changed since the version that was stored. Both are ISO dates. */
export function isOutdated(routeVersion: string, updatedAt: string): boolean {
  return Date.parse(updatedAt) > Date.parse(routeVersion);
}
