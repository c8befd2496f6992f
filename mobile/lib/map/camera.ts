import { M_PER_DEG_LAT, RAD_PER_DEG } from '@sentier/core/geo/sphere';
import type { Extent } from '@sentier/core/geo/trace';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { CameraTarget, MapInset, SurfaceProps } from './types';

export const CAMERA_MOVE_MS = 300;
export const MAX_MAP_ZOOM = 18;
const SMALLEST_VIEW_M = 400;
export const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const FRANCE: Extent = [-5.2, 41.3, 9.6, 51.1];

/** A camera in the words that both MapLibre renderers use. */
export type CameraView = { padding: Required<MapInset>; bearing: number } & (
  { bounds: Extent } | { center: [number, number]; zoom?: number }
);

/** Widens an extent of one point, or of a few metres, which would otherwise be shown at the deepest zoom. */
function atLeastViewable([west, south, east, north]: Extent): Extent {
  const leastLat = SMALLEST_VIEW_M / M_PER_DEG_LAT;
  const leastLng = leastLat / Math.cos(south * RAD_PER_DEG);
  const moreLat = Math.max(0, leastLat - (north - south)) / 2;
  const moreLng = Math.max(0, leastLng - (east - west)) / 2;
  return [west - moreLng, south - moreLat, east + moreLng, north + moreLat];
}

/** France stands in for no target, and for the extent of an empty trace. */
function viewFor(target: CameraTarget | null, padding: Required<MapInset>): CameraView {
  if (target && 'center' in target) {
    const { center, zoom, bearingDeg = 0 } = target;
    // The native side takes a key that is present as a number, so an absent zoom must have no key.
    return {
      center: [center.lng, center.lat],
      ...(zoom !== undefined && { zoom }),
      bearing: bearingDeg,
      padding,
    };
  }
  const bounds = target?.extent.every(Number.isFinite) ? atLeastViewable(target.extent) : FRANCE;
  return { bounds, bearing: target?.bearingDeg ?? 0, padding };
}

const FIRST_ZOOM = 15;

/** The view that a map opens on, where it has no zoom yet to keep. */
export function firstViewFor({ camera, lastView, padding }: SurfaceProps): CameraView {
  const view = !camera && lastView ? viewFor(lastView, NO_PADDING) : viewFor(camera, padding);
  return 'center' in view ? { zoom: FIRST_ZOOM, ...view } : view;
}

/** Calls `move` each time the target or its frame changes in value, never for a mere new render, which would undo the user's pan. */
export function useCameraMoves(
  { camera: target, padding, sizeKey }: SurfaceProps,
  isReady: boolean,
  move: (view: CameraView) => void,
): void {
  const wanted = target && JSON.stringify([target, padding, 'extent' in target && sizeKey]);
  const shown = useRef(wanted);
  const moveToTarget = useEffectEvent(() => move(viewFor(target, padding)));
  useEffect(() => {
    if (!isReady || wanted === shown.current) return;
    shown.current = wanted;
    if (wanted) moveToTarget();
  }, [wanted, isReady]);
}
