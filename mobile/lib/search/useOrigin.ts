import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useDevicePosition, type DevicePosition } from '../location/useDevicePosition';
import type { ChosenPlace } from './store';

/** A shorter move changes no result that matters, and may be the receiver's own error. */
const MIN_MOVE_M = 250;

/** Where the device was when the search was made. Shared, so that Home and the filter screen count from one spot. */
const useAnchor = create<Position | null>(() => null);

export interface Origin {
  /** The middle of the search: the chosen place, else where the device was. Null while there is neither. */
  centre: Position | null;
  device: DevicePosition;
  /** How far the device has moved from a search around it. Zero until that is worth a new search. */
  movedM: number;
}

/** Makes a search around the device start again from where it is now. */
export const releaseAnchor = (): void => useAnchor.setState(null, true);

export function useOrigin(place: ChosenPlace | null): Origin {
  const device = useDevicePosition({ ask: !place });
  const anchor = useAnchor();
  const { position } = device;
  useEffect(() => {
    if (position && !anchor) useAnchor.setState(position, true);
  }, [position, anchor]);
  if (place || !position) return { centre: place, device, movedM: 0 };
  const centre = anchor ?? position;
  const movedM = metresBetween(centre, position);
  return { centre, device, movedM: movedM < Math.max(MIN_MOVE_M, position.accuracyM ?? 0) ? 0 : movedM };
}
