import type { RouteSummary } from '@sentier/core/route/model';
import type { ReactElement } from 'react';
import { RouteCard } from '../route/RouteCard';
import { Heart } from './Heart';

export function FavoriteCard({ route }: { route: RouteSummary }): ReactElement {
  return <RouteCard route={route} corner={<Heart route={route} />} />;
}
