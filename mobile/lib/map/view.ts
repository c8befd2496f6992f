// What follows from the part of the world that a map shows.
import type { Extent } from '@sentier/core/geo/trace';
import {
  fromWorld,
  isInExtent,
  TILE_PT,
  tileAt,
  tileKey,
  tilesIn,
  toWorld,
  worldWidthM,
} from '@sentier/core/map/tiles';
import type { MapView } from './types';

export interface PackArea {
  /** Past this zoom, its last tiles are enlarged. */
  maxZoom: number;
  tileKeys: ReadonlySet<string>;
}

const MAX_SCALE_PT = 90;

export function viewOf(extent: Extent, zoom: number, bearingDeg: number): MapView {
  const a = toWorld({ lng: extent[0], lat: extent[1] });
  const b = toWorld({ lng: extent[2], lat: extent[3] });
  return { center: fromWorld({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }), zoom, bearingDeg, extent };
}

const tileZoom = (view: MapView, pack: PackArea): number =>
  Math.max(0, Math.min(pack.maxZoom, Math.floor(view.zoom)));

export function reachesPastPack(view: MapView, pack: PackArea): boolean {
  return [...tilesIn(view.extent, tileZoom(view, pack))].some((tile) => !pack.tileKeys.has(tileKey(tile)));
}

/** Why the middle of a view is blank, or null where it has a map or may get one. */
export function missingMapAt(
  view: MapView,
  { pack, serverBounds }: { pack: PackArea | null; serverBounds: Extent | null | undefined },
  isOnline: boolean,
): 'no_map' | 'no_network' | null {
  if (pack?.tileKeys.has(tileKey(tileAt(view.center, tileZoom(view, pack))))) return null;
  if (serverBounds === null || (serverBounds && !isInExtent(view.center, serverBounds))) return 'no_map';
  return isOnline ? null : 'no_network';
}

/** The longest round distance whose bar fits. */
export function scaleOf({ center, zoom }: MapView): { distanceM: number; widthPt: number } {
  const mPerPt = worldWidthM(toWorld(center).y) / (TILE_PT * 2 ** zoom);
  const longestM = MAX_SCALE_PT * mPerPt;
  const powerM = 10 ** Math.floor(Math.log10(longestM));
  const distanceM = powerM * ([5, 2].find((times) => times * powerM <= longestM) ?? 1);
  return { distanceM, widthPt: Math.round(distanceM / mPerPt) };
}
