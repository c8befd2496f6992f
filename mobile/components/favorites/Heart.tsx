import type { ReactElement } from 'react';
import type { RouteSummary } from '@sentier/core/route/model';

export function Heart(_props: { route: RouteSummary }): ReactElement | null {
  return null;
}
