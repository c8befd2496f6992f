import type { TimeMs } from '../db/columns';

export interface FavoriteTables {
  favorites: { userId: string; routeId: string; createdAt: TimeMs };
}
