import { z } from 'zod';
import {
  ACTIVITY_KINDS,
  DIFFICULTIES,
  MAX_DESCRIPTION_CHARS,
  MAX_ROUTE_POINTS,
  MAX_TITLE_CHARS,
  MIN_TITLE_CHARS,
  routeDetailSchema,
  routeSummarySchema,
  tracePointSchema,
} from '../route/model';
import { SHAPES } from '../route/shape';
import { idParams, idSchema, typedText, type Endpoint } from './endpoint';
import { pageQuery, pageSchema } from './page';
import { typedName } from './text';

export const MAX_ROUTE_PHOTOS = 6;
const MAX_STATED_ASCENT_M = 100_000;

/** What an author says about a route. The form and the server both check it with this. */
export const routeFormSchema = z.object({
  title: typedName(MIN_TITLE_CHARS, MAX_TITLE_CHARS),
  description: typedText(0, MAX_DESCRIPTION_CHARS),
  activity: z.enum(ACTIVITY_KINDS),
  difficulty: z.enum(DIFFICULTIES).nullable().describe('Null lets distance, gain and ground decide'),
  shape: z.enum(SHAPES).nullable().default(null).describe('Null lets the line decide'),
  ascentM: z
    .int()
    .min(0)
    .max(MAX_STATED_ASCENT_M)
    .nullable()
    .default(null)
    .describe('Serves only where neither the terrain nor the line gives heights'),
});

const submissionSchema = routeFormSchema.extend({
  isLoop: z.boolean().optional().describe('Counts only with no `shape`'),
  photoIds: z.array(idSchema).max(MAX_ROUTE_PHOTOS),
  // Counted before its points are read, so that an oversized line is refused at once.
  geometry: z
    .array(z.unknown())
    .min(2)
    .max(MAX_ROUTE_POINTS)
    .pipe(z.array(tracePointSchema))
    .describe('Points of the form {lat, lng, ele?}'),
});
export type Submission = z.infer<typeof submissionSchema>;

const versionFields = {
  versionId: z.string().describe('Changes whenever the content does'),
  liveStatus: z
    .enum(['published', 'hidden'])
    .nullable()
    .describe("The status of the route's approved version, or null while it has none"),
};

const versionSummarySchema = routeSummarySchema.omit({ description: true }).extend(versionFields);
export type VersionSummary = z.infer<typeof versionSummarySchema>;

export const versionDetailSchema = routeDetailSchema.extend({
  ...versionFields,
  difficultyStated: z.boolean(),
});
export type VersionDetail = z.infer<typeof versionDetailSchema>;

export const versionPageSchema = pageSchema(versionSummarySchema);
export type VersionPage = z.infer<typeof versionPageSchema>;

export const submitRoute = {
  method: 'PUT',
  path: '/api/my-routes/:id',
  summary:
    'Submits a route, or an edit of one, for review. The caller chooses the ID, so a repeated call makes no second route',
  access: 'member',
  params: z.object({ id: z.uuid() }),
  body: submissionSchema,
  response: versionSummarySchema,
} as const satisfies Endpoint;

export const listMyRoutes = {
  method: 'GET',
  path: '/api/my-routes',
  summary: "The caller's routes, latest change first. A published route and its edit are two items",
  access: 'member',
  query: pageQuery,
  response: versionPageSchema,
} as const satisfies Endpoint;

export const getMyRoute = {
  method: 'GET',
  path: '/api/my-routes/:id',
  summary: "The latest version of one of the caller's routes, whatever its status",
  access: 'member',
  params: idParams,
  response: versionDetailSchema,
} as const satisfies Endpoint;

export type WithdrawProblem = 'already_published';

export const withdrawVersion = {
  method: 'DELETE',
  path: '/api/my-routes/:id/versions/:versionId',
  summary: 'Withdraws a pending or rejected version. A published one stays, and gives 409',
  access: 'member',
  params: idParams.extend({ versionId: idSchema }),
} as const satisfies Endpoint;
