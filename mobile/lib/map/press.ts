import { metresBetween, type Position } from '@sentier/core/geo/sphere';
import type { Feature } from 'geojson';
import type { Overlay } from './types';

/** How far from the finger a feature still counts as tapped: half of a 44 pt target, as on the native map. */
export const TAP_REACH_PT = 22;

export const isPressable = ({ onPress, cluster }: Overlay): boolean => Boolean(onPress ?? cluster);

export interface TappedCluster {
  clusterId: number;
  center: [number, number];
}

/** Hands the nearest of the features under a finger to its overlay, or returns it where it is a cluster to open. */
export function pressOverlay(overlay: Overlay, features: Feature[], finger: Position): TappedCluster | null {
  const awayM = ({ geometry }: Feature): number =>
    geometry.type === 'Point'
      ? metresBetween(finger, { lng: geometry.coordinates[0], lat: geometry.coordinates[1] })
      : Infinity;
  const nearest = features.reduce((best, feature) => (awayM(feature) < awayM(best) ? feature : best));
  const clusterId: unknown = nearest.properties?.cluster_id;
  if (typeof clusterId === 'number' && nearest.geometry.type === 'Point') {
    const [lng, lat] = nearest.geometry.coordinates;
    return { clusterId, center: [lng, lat] };
  }
  overlay.onPress?.(nearest);
  return null;
}
