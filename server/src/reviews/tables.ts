import type { Generated } from 'kysely';
import type { Flag, JsonText, TimeMs } from '../db/columns';

export interface ReviewTables {
  reviews: {
    id: string;
    routeId: string;
    authorId: string;
    stars: number;
    text: string;
    photoIds: JsonText;
    /** 1 while it waits for a moderator. */
    flagged: Generated<Flag>;
    hidden: Generated<Flag>;
    /** 1 once a moderator has let these words stand: flags then queue it, but do not hide it. */
    restored: Generated<Flag>;
    /** By the author's clock, which decides only which of their reviews is the later. */
    writtenAt: TimeMs;
    createdAt: TimeMs;
  };
  /** A flag is settled once a moderator has acted on it. It then no longer counts, and cannot be raised again. */
  reviewFlags: { reviewId: string; userId: string; settled: Generated<Flag>; raisedAt: Generated<TimeMs> };
}
