import type { ActivityKind, Difficulty, RouteStatus } from '@sentier/core/route/model';
import type { Shape } from '@sentier/core/route/shape';
import type { Generated } from 'kysely';
import type { Flag, JsonText, TimeMs } from '../db/columns';

export type VersionStatus = Exclude<RouteStatus, 'draft' | 'hidden'>;

export interface CatalogTables {
  /** One row. See `touchRoutes`. */
  catalogClock: { revision: number };
  /** What outlives edits. Reviews, favorites and activities point here. */
  routes: {
    id: string;
    authorId: string | null;
    origin: 'user' | 'import' | 'region' | 'sample';
    professional: Generated<Flag>;
    hidden: Generated<Flag>;
    ratingSum: Generated<number>;
    ratingCount: Generated<number>;
    revision: Generated<number>;
    createdAt: TimeMs;
    /** What a moderator corrected, which later imports keep. */
    corrections: Generated<JsonText>;
  };
  /**
   * A route has at most three: the published one (`live`), one that is pending or rejected (`work`), and the one that
   * an approval replaced (`previous`), for as long as that can be undone.
   * Changed content always gets a new ID, so an ID names exactly what a moderator saw.
   */
  routeVersions: {
    id: string;
    routeId: string;
    slot: 'live' | 'work' | 'previous';
    status: VersionStatus;
    activity: ActivityKind;
    difficulty: Difficulty;
    /** 0 where the author left it blank and the rule chose. */
    difficultyStated: Flag;
    shape: Shape;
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
    hazards: JsonText;
    /** Names the region data that its ground was surveyed with. */
    groundStamp: string | null;
    /** Those of its import. */
    warnings: JsonText;
    /** Set it to 0 with any change in place, so that the moderators' queues follow. */
    screened: Generated<Flag>;
  };
  /** What an imported route is known by, as its last import gave it. */
  routeSources: {
    routeId: string;
    /** Its ID in its source. Sources number their routes alike, so it is not unique. */
    sourceId: string | null;
    producer: string;
    fileName: string;
    title: string;
    startLat: number;
    startLng: number;
    distanceM: number;
    contentHash: string;
    /** An import gives the badge once, so that a moderator can take it away. */
    gaveBadge: Generated<Flag>;
  };
  /** One row, which imports lock to run one at a time. `regionStamp` names the region files whose routes are loaded. */
  importState: { regionStamp: string };
  routeTraces: {
    versionId: string;
    turns: JsonText;
    geometry: Uint8Array;
    /** Null until it is surveyed. */
    ground: JsonText | null;
    practicalInfo: JsonText;
  };
}
