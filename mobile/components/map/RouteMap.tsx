import { extentOf } from '@sentier/core/geo/trace';
import type { RouteDetail } from '@sentier/core/route/model';
import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { TrailMap } from './TrailMap';

type MapProps = ComponentProps<typeof TrailMap>;
type GroundProp = 'hazardSections' | 'landmarks';
type Props = Omit<MapProps, 'camera' | 'routeId' | 'trace' | 'onUserPan' | GroundProp> & {
  route: Pick<RouteDetail, 'id' | 'geometry'> & Pick<MapProps, GroundProp>;
};

/** A whole route with its hazards and landmarks, on its downloaded map where it has one. */
export function RouteMap({ route, ...map }: Props): ReactElement {
  const { id, geometry, hazardSections, landmarks } = route;
  const wholeRoute = useMemo(() => ({ extent: extentOf(geometry) }), [geometry]);
  const [pannedId, setPannedId] = useState<string>();
  return (
    <TrailMap
      hasLegend={map.interactive !== false}
      {...map}
      {...{ hazardSections, landmarks }}
      camera={pannedId === id ? null : wholeRoute}
      routeId={id}
      trace={geometry}
      onUserPan={() => setPannedId(id)}
    />
  );
}
