import type { Services } from '../services';
import type { RunJob } from '../workers/pool';
import type * as jobs from './catalog.worker';

/** Past either, a route's jobs can take over 50 ms. */
const SHORT_ROUTE = { points: 4000, lengthM: 100_000 };

export const catalogJobs = ({ workers }: Pick<Services, 'workers'>): RunJob<typeof jobs> =>
  workers.jobsOf('catalog');

/** The length is measured only where the points are few. */
export function isLongRoute(points: number, lengthM: () => number): boolean {
  return points > SHORT_ROUTE.points || lengthM() > SHORT_ROUTE.lengthM;
}
