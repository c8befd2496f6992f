import { MAP_SOURCE } from '@sentier/core/map/style/parts';
import type { TileId } from '@sentier/core/map/tiles';
import type { ErrorEvent, Map as GlMap } from 'maplibre-gl';
import { onOnlineChange } from '../api/online';

type TileErrorEvent = ErrorEvent & { tile?: { tileID: { canonical: TileId } } };

/** Unlike the native map, maplibre-gl never asks again for a tile that failed. Gives the function that stops. */
export function retryTilesOnReconnection(map: GlMap): () => void {
  const failed: TileId[] = [];
  const errors = map.on('error', ({ tile }: TileErrorEvent) => tile && failed.push(tile.tileID.canonical));
  const stopWatching = onOnlineChange((isOnline) => {
    // The tiles must be named: refreshing a whole source leaves its failed ones loading for ever.
    if (isOnline && failed.length > 0) map.refreshTiles(MAP_SOURCE, failed.splice(0));
  });
  return () => {
    errors.unsubscribe();
    stopWatching();
  };
}
