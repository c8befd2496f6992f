import { extentOf } from '@sentier/core/geo/trace';
import type { RouteDetail } from '@sentier/core/route/model';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { TrailMap } from './TrailMap';

type Props = { route: Pick<RouteDetail, 'id' | 'geometry'> } & Omit<
  ComponentProps<typeof TrailMap>,
  'camera' | 'routeId' | 'trace'
>;

/** A whole route, on its downloaded map where it has one. */
export function RouteMap({ route: { id, geometry }, ...map }: Props): ReactElement {
  const camera = useMemo(() => ({ extent: extentOf(geometry) }), [geometry]);
  return <TrailMap {...map} camera={camera} routeId={id} trace={geometry} />;
}
