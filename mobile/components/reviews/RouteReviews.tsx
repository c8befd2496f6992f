import type { ReactElement } from 'react';
import type { RouteSummary } from '@sentier/core/route/model';

export function RouteReviews(_props: { route: RouteSummary }): ReactElement | null {
  return null;
}
