import type { Position } from '@sentier/core/geo/sphere';
import { extentOf } from '@sentier/core/geo/trace';
import { isInExtent } from '@sentier/core/map/tiles';
import { useState } from 'react';
import type { CameraTarget } from '../map/types';
import { useBaseMap } from '../map/useBaseMap';

/** Wide enough for a few taps, and close enough to tell paths apart. */
const DRAWING_ZOOM = 14;

/**
 * Opens on the line if there is one, else on the device if the map covers it, else on what the map covers.
 * After `hold`, it never moves under the user's finger.
 */
export function useDrawingCamera(
  trace: readonly Position[],
  device: Position | null,
): { camera: CameraTarget | null; hold(): void } {
  const [onLine] = useState(() => (trace.length > 0 ? { extent: extentOf(trace) } : null));
  const [isHeld, setHeld] = useState(false);
  const [center, setCenter] = useState(device);
  if (device && !center) setCenter(device);

  const bounds = useBaseMap(undefined)?.serverBounds;
  const onDevice = center && (!bounds || isInExtent(center, bounds)) ? { center, zoom: DRAWING_ZOOM } : null;
  const opening = onDevice ?? (bounds ? { extent: bounds } : null);
  return { camera: onLine ?? (isHeld ? null : opening), hold: () => setHeld(true) };
}
