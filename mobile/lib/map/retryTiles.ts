import type { TileId } from '@sentier/core/map/tiles';
import type { ErrorEvent, Map as GlMap } from 'maplibre-gl';
import { isOnline, onOnlineChange } from '../api/online';

type TileErrorEvent = ErrorEvent & { sourceId?: string; tile?: { tileID: { canonical: TileId } } };

/** Tiles can fail while the app still counts as online, as behind a proxy that answers 502. */
const RETRY_MS = 5_000;

/** Unlike the native map, maplibre-gl never asks again for a tile that failed. Gives the function that stops. */
export function retryFailedTiles(map: GlMap): () => void {
  const failedBySource = new Map<string, TileId[]>();
  const errors = map.on('error', ({ sourceId, tile }: TileErrorEvent) => {
    if (sourceId && tile)
      failedBySource.set(sourceId, [...(failedBySource.get(sourceId) ?? []), tile.tileID.canonical]);
  });
  function retry(): void {
    if (!isOnline()) return;
    // The tiles must be named: refreshing a whole source leaves its failed ones loading for ever.
    for (const [source, tiles] of failedBySource) if (map.getSource(source)) map.refreshTiles(source, tiles);
    failedBySource.clear();
  }
  const timer = setInterval(retry, RETRY_MS);
  const stopWatching = onOnlineChange(retry);
  return () => {
    errors.unsubscribe();
    clearInterval(timer);
    stopWatching();
  };
}
