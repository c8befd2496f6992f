import type { Services } from '../services';

/** Publishes the routes of the region folder. */
export async function loadRegionRoutes(_services: Services): Promise<void> {}
