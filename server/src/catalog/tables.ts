import type { ActivityKind, Difficulty, RouteStatus } from '@sentier/core/route/model';
import type { Generated } from 'kysely';
import type { Flag, JsonText, TimeMs } from '../db/columns';

export type VersionStatus = Exclude<RouteStatus, 'hidden'>;

export interface CatalogTables {
  /** One row. See `touchRoutes`. */
  catalogClock: { revision: number };
  /** What outlives edits. Reviews, favorites and activities point here. */
  routes: {
    id: string;
    authorId: string | null;
    origin: 'user' | 'import' | 'region' | 'sample';
    /** What an imported route is known by. */
    sourceKey: string | null;
    professional: Generated<Flag>;
    hidden: Generated<Flag>;
    ratingSum: Generated<number>;
    ratingCount: Generated<number>;
    revision: Generated<number>;
    createdAt: TimeMs;
  };
  /**
   * A route has at most two: the published one (`live`), and one that is a draft, pending or rejected (`work`).
   * Changed content always gets a new ID, so an ID names exactly what a moderator saw.
   */
  routeVersions: {
    id: string;
    routeId: string;
    slot: 'live' | 'work';
    status: VersionStatus;
    activity: ActivityKind;
    difficulty: Difficulty;
    /** 0 where the author left it blank and the rule chose. */
    difficultyStated: Flag;
    isLoop: Flag;
    startLat: number;
    startLng: number;
    distanceM: number;
    durationMin: number;
    gainM: number;
    lossM: number;
    updatedAt: TimeMs;
    /** Lets an import see that nothing changed. */
    contentHash: string | null;
    title: string;
    rejectReason: string | null;
    credit: string | null;
    photoIds: JsonText;
    outline: string;
    description: string;
  };
  routeTraces: { versionId: string; turns: JsonText; geometry: Uint8Array };
}
