import type { ReactElement } from 'react';

export function PointsCard(_props: { activityId: string }): ReactElement | null {
  return null;
}
