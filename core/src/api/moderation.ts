import { z } from 'zod';
import { DIFFICULTIES } from '../route/model';
import { idParams, typedText, type Endpoint } from './endpoint';
import { pageQuery, pageSchema } from './page';
import { flaggedReviewSchema } from './reviews';
import { routeFormSchema, versionDetailSchema, versionPageSchema } from './submissions';

/** Another moderator acted first, or the author has replaced the version. */
export type ModerationProblem = 'already_decided';

/** Imports wait apart, so that thousands of them do not bury the route of someone who is waiting for an answer. */
const ROUTE_QUEUES = ['submitted', 'imported', 'hidden'] as const;
export type RouteQueue = (typeof ROUTE_QUEUES)[number];

const MAX_REASON_CHARS = 1000;
export const rejectionSchema = z.object({ reason: typedText(1, MAX_REASON_CHARS) });

export const correctionsSchema = routeFormSchema
  .pick({ title: true, activity: true })
  .extend({ difficulty: z.enum(DIFFICULTIES) })
  .partial();
export type Corrections = z.infer<typeof correctionsSchema>;

export const listRoutesToModerate = {
  method: 'GET',
  path: '/api/moderation/routes',
  summary: 'Pending versions, or hidden routes, newest first',
  access: 'moderator',
  query: pageQuery.extend({
    queue: z.enum(ROUTE_QUEUES).optional().describe('Left out, all pending versions, submitted or imported'),
  }),
  response: versionPageSchema,
} as const satisfies Endpoint;

export const getRouteToModerate = {
  method: 'GET',
  path: '/api/moderation/routes/:id',
  summary: "A route's pending version if it has one, else its approved version, else its rejected one",
  access: 'moderator',
  params: idParams,
  response: versionDetailSchema,
} as const satisfies Endpoint;

export const approveVersion = {
  method: 'POST',
  path: '/api/moderation/versions/:id/approve',
  summary: 'Publishes exactly this version. 409 once it is decided or replaced',
  access: 'moderator',
  params: idParams,
} as const satisfies Endpoint;

export const rejectVersion = {
  method: 'POST',
  path: '/api/moderation/versions/:id/reject',
  summary: 'Rejects exactly this version; a published one stays. 409 once it is decided or replaced',
  access: 'moderator',
  params: idParams,
  body: rejectionSchema,
} as const satisfies Endpoint;

export const setRouteHidden = {
  method: 'PUT',
  path: '/api/moderation/routes/:id/hidden',
  summary: 'Hides a published route, or restores it. 409 if it is so already',
  access: 'moderator',
  params: idParams,
  body: z.object({ hidden: z.boolean() }),
} as const satisfies Endpoint;

export const setProfessionalBadge = {
  method: 'PUT',
  path: '/api/moderation/routes/:id/professional',
  summary:
    "Sets the badge on this route's author and all their routes, or on the route alone if it has no author",
  access: 'moderator',
  params: idParams,
  body: z.object({ professional: z.boolean() }),
} as const satisfies Endpoint;

export const listFlaggedReviews = {
  method: 'GET',
  path: '/api/moderation/reviews',
  summary: 'The flagged reviews that wait for a moderator, newest first',
  access: 'moderator',
  query: pageQuery,
  response: pageSchema(flaggedReviewSchema),
} as const satisfies Endpoint;

export const setReviewHidden = {
  method: 'PUT',
  path: '/api/moderation/reviews/:id/hidden',
  summary: 'Hides or restores a flagged review. 409 if another moderator has decided otherwise',
  access: 'moderator',
  params: idParams,
  body: z.object({ hidden: z.boolean() }),
} as const satisfies Endpoint;
