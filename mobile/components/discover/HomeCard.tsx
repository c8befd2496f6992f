import type { RouteSummary } from '@sentier/core/route/model';
import { memo, type ReactElement } from 'react';
import { useDownload } from '../../lib/downloads/store';
import { Heart } from '../favorites/Heart';
import { RouteCard } from '../route/RouteCard';

export const HomeCard = memo(function HomeCard({
  route,
  awayM,
}: {
  route: RouteSummary;
  awayM?: number;
}): ReactElement {
  const isDownloaded = useDownload(route.id) !== null;
  return <RouteCard route={route} awayM={awayM} downloaded={isDownloaded} corner={<Heart route={route} />} />;
});
