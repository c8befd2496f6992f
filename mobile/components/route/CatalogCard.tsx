import type { RouteSummary } from '@sentier/core/route/model';
import { memo, type ReactElement } from 'react';
import { DownloadTag } from '../downloads/DownloadTag';
import { Heart } from '../favorites/Heart';
import { RouteCard } from './RouteCard';

interface Props {
  route: RouteSummary;
  awayM?: number;
}

/** A route as Discover and Favorites list it: with its heart, and with what of it is on the phone. */
export const CatalogCard = memo(function CatalogCard({ route, awayM }: Props): ReactElement {
  const badge = <DownloadTag routeId={route.id} />;
  return <RouteCard route={route} awayM={awayM} tags={badge} corner={<Heart route={route} />} />;
});
