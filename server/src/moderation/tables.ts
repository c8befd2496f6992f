import type { RouteQueue } from '@sentier/core/api/moderation';
import type { ActivityKind } from '@sentier/core/route/model';
import type { Flag, JsonText, TimeMs } from '../db/columns';

export interface ModerationTables {
  /** What the queues filter and order by, derived from each version: see `screening.ts`. */
  screenings: {
    versionId: string;
    routeId: string;
    queue: RouteQueue | 'published';
    /** The highest comes first. */
    rank: number;
    source: string | null;
    /** The title, in lower case with no accents. */
    words: string;
    /** Their codes. */
    warnings: JsonText;
    activity: ActivityKind;
    distanceM: number;
    centreLat: number;
    centreLng: number;
  };
  /** Each pair is here both ways round. */
  duplicates: { versionId: string; otherId: string };
  /** What undoing a decision needs. The versions that were decided together share an `id`. */
  decisions: {
    versionId: string;
    id: string;
    moderatorId: string | null;
    decidedAt: TimeMs;
    queuedAt: TimeMs;
    wasHidden: Flag;
  };
}
