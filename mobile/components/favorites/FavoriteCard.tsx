import type { RouteSummary } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { useDownload } from '../../lib/downloads/store';
import { RouteCard } from '../route/RouteCard';
import { Heart } from './Heart';

export function FavoriteCard({ route }: { route: RouteSummary }): ReactElement {
  const downloaded = useDownload(route.id) !== null;
  return <RouteCard route={route} downloaded={downloaded} corner={<Heart route={route} />} />;
}
