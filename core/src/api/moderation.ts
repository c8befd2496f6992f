import { z } from 'zod';
import { DIFFICULTIES, ROUTE_STATUSES } from '../route/model';
import { IMPORT_WARNING_CODES } from '../route/sourceInfo';
import { idParams, idSchema, typedText, type Endpoint } from './endpoint';
import { pageQuery, pageSchema } from './page';
import { flaggedReviewSchema } from './reviews';
import { routeFormSchema, versionDetailSchema, versionPageSchema } from './submissions';

/** Another moderator acted first, or the author replaced the version; a filter no longer matches as many routes. */
export type ModerationProblem = 'already_decided' | 'queue_changed';

/** Imports wait apart, so that thousands of them do not bury the route of someone who is waiting for an answer. */
export const ROUTE_QUEUES = ['submitted', 'imported', 'rejected', 'hidden'] as const;
export type RouteQueue = (typeof ROUTE_QUEUES)[number];
export const REVIEW_QUEUES = ['flagged', 'hidden'] as const;
export type ReviewQueue = (typeof REVIEW_QUEUES)[number];

export const WARNING_CODES = ['difficulty_conflict', 'duplicate', ...IMPORT_WARNING_CODES] as const;
export type WarningCode = (typeof WARNING_CODES)[number];

export const UNDO_WITHIN_HOURS = 24;
const MAX_SELECTED = 5_000;
const MAX_REASON_CHARS = 1000;
const MAX_FILTER_CHARS = 300;

export const rejectionSchema = z.object({ reason: typedText(1, MAX_REASON_CHARS) });

export const correctionsSchema = routeFormSchema
  .pick({ title: true, activity: true })
  .extend({ difficulty: z.enum(DIFFICULTIES) })
  .partial();
export type Corrections = z.infer<typeof correctionsSchema>;

const queueFilterSchema = z
  .object({
    queue: z.enum(ROUTE_QUEUES).describe('Left out, all pending versions, submitted or imported'),
    source: typedText(0, MAX_FILTER_CHARS).describe('A `sourceFile`'),
    text: typedText(0, MAX_FILTER_CHARS).describe('Words of the title'),
    warning: z.enum(['any', 'none', ...WARNING_CODES]),
  })
  .partial();
export type QueueFilter = z.infer<typeof queueFilterSchema>;

const warningSchema = z.object({ code: z.enum(WARNING_CODES), message: z.string() });
export type RouteWarning = z.infer<typeof warningSchema>;

const screeningSchema = z.object({
  nearestPlace: z.string().nullable(),
  sourceFile: z.string().nullable().describe('The file that it was imported from'),
  credit: z.string().nullable(),
  warnings: z.array(warningSchema),
  duplicates: z
    .array(z.object({ id: z.string(), title: z.string(), status: z.enum(ROUTE_STATUSES) }))
    .describe('Other routes over the same ground. They count as a warning'),
});
export type Screening = z.infer<typeof screeningSchema>;

const queueItemSchema = versionPageSchema.shape.items.element.extend(screeningSchema.shape);
export type QueueItem = z.infer<typeof queueItemSchema>;
const queuePageSchema = pageSchema(queueItemSchema).extend({ total: z.int() });
export type QueuePage = z.infer<typeof queuePageSchema>;

export const listRoutesToModerate = {
  method: 'GET',
  path: '/api/moderation/routes',
  summary: 'A queue of routes: those whose difficulty understates their ground, then the newest first',
  access: 'moderator',
  query: pageQuery.extend(queueFilterSchema.shape),
  response: queuePageSchema,
} as const satisfies Endpoint;

const queueCountsSchema = z.object({
  routes: z.record(z.enum(ROUTE_QUEUES), z.int()),
  reviews: z.record(z.enum(REVIEW_QUEUES), z.int()),
  sources: z
    .array(z.object({ source: z.string(), count: z.int() }))
    .describe("The largest of the filter's queue"),
  withoutWarnings: z.int().describe('How many routes approving the whole filter would publish'),
});
export type QueueCounts = z.infer<typeof queueCountsSchema>;

export const countModerationQueues = {
  method: 'GET',
  path: '/api/moderation/counts',
  summary: 'The size of every queue, and what a filter holds',
  access: 'moderator',
  query: queueFilterSchema,
  response: queueCountsSchema,
} as const satisfies Endpoint;

const routeToModerateSchema = versionDetailSchema.extend(screeningSchema.shape);
export type RouteToModerate = z.infer<typeof routeToModerateSchema>;

export const getRouteToModerate = {
  method: 'GET',
  path: '/api/moderation/routes/:id',
  summary: "A route's pending version if it has one, else its approved version, else its rejected one",
  access: 'moderator',
  params: idParams,
  response: routeToModerateSchema,
} as const satisfies Endpoint;

export const approveVersion = {
  method: 'POST',
  path: '/api/moderation/versions/:id/approve',
  summary: 'Publishes exactly this version. 409 once it is replaced, or decided otherwise or by someone else',
  access: 'moderator',
  params: idParams,
} as const satisfies Endpoint;

export const rejectVersion = {
  method: 'POST',
  path: '/api/moderation/versions/:id/reject',
  summary: 'Rejects exactly this version; a published one stays. 409 as for approving',
  access: 'moderator',
  params: idParams,
  body: rejectionSchema,
} as const satisfies Endpoint;

export const reopenVersion = {
  method: 'POST',
  path: '/api/moderation/versions/:id/reopen',
  summary: `Makes a version pending again: a rejected one, or one approved within ${UNDO_WITHIN_HOURS} hours and not edited since`,
  access: 'moderator',
  params: idParams,
} as const satisfies Endpoint;

export const correctVersion = {
  method: 'PATCH',
  path: '/api/moderation/versions/:id',
  summary: 'Corrects the title, difficulty or activity. Later imports of the route keep the correction',
  access: 'moderator',
  params: idParams,
  body: correctionsSchema,
} as const satisfies Endpoint;

const decisionBodySchema = z.object({
  rejectReason: rejectionSchema.shape.reason.nullable().describe('Null approves'),
  versions: z.union([
    z.array(idSchema).min(1).max(MAX_SELECTED),
    z
      .strictObject({ filter: queueFilterSchema.strict(), count: z.int().min(1) })
      .describe('All that match, if they still number `count`. An approval leaves out routes with warnings'),
  ]),
});
export type DecisionBody = z.infer<typeof decisionBodySchema>;

const outcomeSchema = z.object({
  applied: z.int(),
  skipped: z.int().describe('Decided or replaced meanwhile'),
});

export const putDecision = {
  method: 'PUT',
  path: '/api/moderation/decisions/:id',
  summary: 'Approves or rejects several versions. The caller chooses the ID, which serves to undo it',
  access: 'moderator',
  params: idParams,
  body: decisionBodySchema,
  response: outcomeSchema,
} as const satisfies Endpoint;

export const undoDecision = {
  method: 'DELETE',
  path: '/api/moderation/decisions/:id',
  summary: `Makes the versions of a decision pending again, within ${UNDO_WITHIN_HOURS} hours`,
  access: 'moderator',
  params: idParams,
  response: outcomeSchema,
} as const satisfies Endpoint;

export const setRouteHidden = {
  method: 'PUT',
  path: '/api/moderation/routes/:id/hidden',
  summary: 'Hides a published route, or restores it',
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
  summary: 'The flagged reviews that wait for a moderator, or those that one has hidden, newest first',
  access: 'moderator',
  query: pageQuery.extend({ queue: z.enum(REVIEW_QUEUES).default('flagged') }),
  response: pageSchema(flaggedReviewSchema),
} as const satisfies Endpoint;

export const setReviewHidden = {
  method: 'PUT',
  path: '/api/moderation/reviews/:id/hidden',
  summary: 'Hides or restores a review. Flags do not hide a restored review again',
  access: 'moderator',
  params: idParams,
  body: z.object({
    hidden: z.boolean(),
    ifFlagged: z.boolean().default(false).describe('409 if another moderator has already decided otherwise'),
  }),
} as const satisfies Endpoint;
