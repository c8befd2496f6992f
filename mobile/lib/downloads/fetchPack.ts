import { getPack, getPackInfo, type Pack } from '@sentier/core/api/maps';
import { packRefusal, type PackRefusal } from '@sentier/core/download/rules';
import { randomUUID } from 'expo-crypto';
import { callApi } from '../session/callApi';
import { urlOf } from '../api/urlOf';
import { fileStore } from '../files/fileStore';
import { PACKS_FOLDER } from './store';
import type { StoredPack } from './storedRoute';

/** A connection that has carried nothing for this long is given up. */
const STALL_MS = 30_000;

export type PackFailureCause = PackRefusal | { reason: 'interrupted' | 'damaged' | 'unconfirmed' };

export class PackFailure extends Error {
  constructor(readonly detail: PackFailureCause) {
    super(`The map could not be downloaded: ${detail.reason}`);
  }
}

/** The size and checksum of a route's pack, or null where the region has no map of it. */
export async function describePack(routeId: string, signal?: AbortSignal): Promise<Pack | null> {
  for (;;) {
    // While it is cutting, the server holds each call for several seconds.
    const info = await callApi(getPackInfo, { params: { id: routeId } }, { signal });
    if (info.state === 'no_map') return null;
    if (info.state === 'ready') {
      const { state: _state, ...pack } = info;
      return pack;
    }
  }
}

export async function isIntact({ path, sizeBytes, md5 }: StoredPack): Promise<boolean> {
  return (await fileStore.sizeBytes(path)) === sizeBytes && (await fileStore.md5(path)) === md5;
}

export async function requireRoomFor({ sizeBytes }: Pack): Promise<void> {
  const refusal = packRefusal(sizeBytes, await fileStore.freeBytes());
  if (refusal) throw new PackFailure(refusal);
}

/** Downloads a pack to a new file and checks it. On any failure, that file is gone and nothing else was touched. */
export async function fetchPack(
  routeId: string,
  pack: Pack,
  signal: AbortSignal,
  onProgress: (receivedBytes: number) => void,
): Promise<StoredPack> {
  const stored = { ...pack, path: `${PACKS_FOLDER}/${randomUUID()}.mbtiles` };
  const transfer = new AbortController();
  const stop = (): void => transfer.abort();
  let stall = setTimeout(stop, STALL_MS);
  signal.addEventListener('abort', stop);
  if (signal.aborted) stop();
  try {
    await fileStore
      .download(`${urlOf(getPack, { id: routeId })}?md5=${pack.md5}`, stored.path, {
        signal: transfer.signal,
        onProgress(receivedBytes) {
          clearTimeout(stall);
          stall = setTimeout(stop, STALL_MS);
          // The free space was only checked for the announced size.
          if (receivedBytes > pack.sizeBytes) stop();
          else onProgress(receivedBytes);
        },
      })
      .catch(() => {
        throw new PackFailure({ reason: 'interrupted' });
      });
    if (!(await isIntact(stored))) throw new PackFailure({ reason: 'damaged' });
    return stored;
  } catch (error) {
    await fileStore.remove(stored.path);
    throw error;
  } finally {
    clearTimeout(stall);
    signal.removeEventListener('abort', stop);
  }
}
