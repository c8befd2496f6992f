import { extentOf } from '@sentier/core/geo/trace';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { groundOverlay } from '../../lib/map/groundOverlay';
import type { CameraTarget, MapInset } from '../../lib/map/types';
import { FOLLOW_ZOOM, type MapState } from '../../lib/walk/mapState';
import type { WalkPlan } from '../../lib/walk/plan';
import { useOpenWalk } from '../../lib/walk/useOpenWalk';
import { useWalkOverlays } from '../../lib/walk/useWalkOverlays';
import { TrailMap } from '../map/TrailMap';

/** Further from the route than this, the map widens to show the way back whole. */
const FAR_OFF_M = 150;

interface Props {
  plan: WalkPlan;
  /** Null where the compass does not tell: the direction of travel then serves. */
  compassDeg: number | null;
  upDeg: number;
  isFollowing: boolean;
  inset: MapInset;
  onUserPan: () => void;
}

function targetOf({ focus, wayBack }: MapState, zoom: number, bearingDeg: number): CameraTarget {
  if (wayBack && wayBack.distanceM > FAR_OFF_M)
    return { extent: extentOf([focus.center, wayBack.to]), bearingDeg };
  return { center: focus.center, zoom, bearingDeg };
}

export function GuidanceMap({ plan, compassDeg, upDeg, isFollowing, inset, onUserPan }: Props): ReactElement {
  const { course = null, map = null } = useOpenWalk((walk) => ({ course: walk.course, map: walk.map })) ?? {};
  const overlays = useWalkOverlays(course, map);
  const { route, activity } = plan;
  const ground = useMemo(
    () => (route ? [groundOverlay(route.geometry, route.hazardSections, route.landmarks)] : []),
    [route],
  );
  const wholeRoute = useMemo(() => route && { extent: extentOf(route.geometry) }, [route]);
  const position = useMemo(
    () => map && { ...map.position, facingDeg: compassDeg ?? map.headingDeg },
    [map, compassDeg],
  );
  const target = map ? targetOf(map, FOLLOW_ZOOM[activity], upDeg) : wholeRoute;
  return (
    <TrailMap
      style={StyleSheet.absoluteFill}
      routeId={route?.id}
      camera={isFollowing ? target : null}
      inset={inset}
      overlays={[...overlays, ...ground]}
      position={position}
      onUserPan={onUserPan}
    />
  );
}
