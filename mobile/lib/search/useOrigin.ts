import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useDevicePosition, type DevicePosition } from '../location/useDevicePosition';
import type { ChosenPlace } from './store';

/** The device must move this far for the search to follow, or each fix would load the list again. */
const FOLLOW_AFTER_M = 250;

/** Shared, so that Home and the filter screen count from the same spot. */
const useAnchor = create<Position | null>(() => null);

export interface Origin {
  /** The middle of the search: the chosen place, else the device. Null while there is neither. */
  centre: Position | null;
  device: DevicePosition;
}

export function useOrigin(place: ChosenPlace | null): Origin {
  const device = useDevicePosition({ ask: !place });
  const anchor = useAnchor();
  const { position } = device;
  const here = position && anchor && metresBetween(anchor, position) < FOLLOW_AFTER_M ? anchor : position;
  useEffect(() => {
    if (here) useAnchor.setState(here, true);
  }, [here]);
  return { centre: place ?? here, device };
}
