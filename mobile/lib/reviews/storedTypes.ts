import type { Problem } from '@sentier/core/api/problem';
import type { Review } from '@sentier/core/api/reviews';
import { z } from 'zod';
import { storedAttachment } from '../photos/attachments';
import { storedProblem } from '../storage/storedProblem';
import type { ReviewValues } from './form';

/** A review that the server turned down, stored so that its author can edit it again. */
export interface RefusedReview {
  userId: string;
  routeId: string;
  values: ReviewValues;
  problem: Problem;
}

const words = z.object({ stars: z.number(), text: z.string() });
const values = words.extend({ photos: z.array(storedAttachment), walkedIt: z.boolean() });

export const storedQueuedReview: z.ZodType<ReviewValues & { routeId: string; writtenAt: string }> =
  values.extend({ routeId: z.string(), writtenAt: z.string() });

export const storedRefusedReview: z.ZodType<RefusedReview> = z.object({
  userId: z.string(),
  routeId: z.string(),
  values,
  problem: storedProblem,
});

export const storedOwnReview: z.ZodType<{ review: Review | null; hasActivity: boolean }> = z.object({
  review: words
    .extend({ id: z.string(), routeId: z.string(), authorId: z.string(), authorName: z.string() })
    .extend({ photoIds: z.array(z.string()), hidden: z.boolean(), createdAt: z.string() })
    .nullable(),
  hasActivity: z.boolean(),
});
