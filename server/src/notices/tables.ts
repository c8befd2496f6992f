import type { RouteNotice } from '@sentier/core/api/notices';
import type { TimeMs } from '../db/columns';

export interface NoticeTables {
  /** Kept until its user's app acknowledges it. */
  notices: RouteNotice & { userId: string; createdAt: TimeMs };
}
