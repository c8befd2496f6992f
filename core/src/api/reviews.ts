import { z } from 'zod';
import { idParams, idSchema, typedText, type Endpoint } from './endpoint';
import { pageQuery, pageSchema } from './page';

export const MAX_STARS = 5;
export const MAX_REVIEW_CHARS = 1000;
export const MAX_REVIEW_PHOTOS = 3;
export const FLAGS_TO_HIDE = 3;
/** Keeps a few new accounts from hiding a route's reviews wholesale. */
export const MAX_FLAGS_PER_HOUR = 5;

export type ReviewProblem =
  'not_walked' | 'newer_review' | 'own_review' | 'review_hidden' | 'review_settled' | 'too_many_flags';

const reviewSchema = z.object({
  id: z.string(),
  routeId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  stars: z.int(),
  text: z.string(),
  photoIds: z.array(z.string()),
  hidden: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Review = z.infer<typeof reviewSchema>;

const listedReviewSchema = reviewSchema.extend({ flaggedByMe: z.boolean() });
export type ListedReview = z.infer<typeof listedReviewSchema>;

/** A review that waits for a moderator. */
export const flaggedReviewSchema = reviewSchema.extend({ routeTitle: z.string(), flagCount: z.int() });
export type FlaggedReview = z.infer<typeof flaggedReviewSchema>;

export const listReviews = {
  method: 'GET',
  path: '/api/routes/:id/reviews',
  summary: 'The visible reviews of a route, newest first, with its rating',
  access: 'guest',
  personal: true,
  params: idParams,
  query: pageQuery,
  response: pageSchema(listedReviewSchema).extend({ ratingAvg: z.number(), ratingCount: z.int() }),
} as const satisfies Endpoint;

export const getOwnReview = {
  method: 'GET',
  path: '/api/routes/:id/review',
  summary: "The caller's review of a route, even a hidden one, and whether they have an activity on it",
  access: 'member',
  params: idParams,
  response: z.object({ review: reviewSchema.nullable(), hasActivity: z.boolean() }),
} as const satisfies Endpoint;

export const putReview = {
  method: 'PUT',
  path: '/api/routes/:id/review',
  summary: "Writes the caller's review of a route, in place of an earlier one",
  access: 'member',
  params: idParams,
  body: z.object({
    stars: z.int().min(1).max(MAX_STARS),
    text: typedText(0, MAX_REVIEW_CHARS).default(''),
    photoIds: z.array(idSchema).max(MAX_REVIEW_PHOTOS).default([]),
    walkedIt: z.boolean().default(false).describe('Needed where the caller has no activity on the route'),
    writtenAt: z.iso
      .datetime()
      .optional()
      .describe('For a review that waited offline, so that it never replaces one written after it'),
  }),
  response: reviewSchema,
} as const satisfies Endpoint;

export const deleteReview = {
  method: 'DELETE',
  path: '/api/routes/:id/review',
  summary: "Deletes the caller's review of a route, unless it is hidden",
  access: 'member',
  params: idParams,
} as const satisfies Endpoint;

export const flagReview = {
  method: 'PUT',
  path: '/api/reviews/:id/flag',
  summary: `Reports a review to the moderators. Flags from ${FLAGS_TO_HIDE} users hide it until one of them acts`,
  access: 'member',
  params: idParams,
} as const satisfies Endpoint;
