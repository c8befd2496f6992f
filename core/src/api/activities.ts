import { z } from 'zod';
import { POINTS_REASONS, POINTS_STATUSES } from '../activity/award';
import { LEFT_OUT_REASONS } from '../activity/leftOut';
import { trackSchema } from '../activity/track';
import { ACTIVITY_KINDS } from '../route/model';
import { idParams, idSchema, type Endpoint } from './endpoint';
import { pageQuery, pageSchema } from './page';

export type ActivityProblem = 'activity_id_taken';

const totals = { movingSec: z.int(), distanceM: z.int(), gainM: z.int() };

const activitySchema = z.object({
  id: z.string(),
  routeId: z.string().nullable(),
  title: z.string().nullable().describe("The route's title when the activity was stored"),
  activity: z.enum(ACTIVITY_KINDS),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  ...totals,
  leftOut: z
    .array(z.object({ reason: z.enum(LEFT_OUT_REASONS), sec: z.int(), distanceM: z.int() }))
    .describe('What the track shows and the totals do not count, pauses and rests aside'),
  pointsStatus: z.enum(POINTS_STATUSES),
  points: z.int(),
  pointsReason: z.enum(POINTS_REASONS).nullable(),
});
export type Activity = z.infer<typeof activitySchema>;

const statsSchema = z.object({
  activityCount: z.int(),
  ...totals,
  points: z.int().describe('Those credited'),
});
export type Stats = z.infer<typeof statsSchema>;

export const putActivity = {
  method: 'PUT',
  path: '/api/activities/:id',
  summary:
    'Stores a finished activity under an ID of the caller’s making, and credits its points. A repeat changes nothing',
  access: 'member',
  params: idParams,
  body: z.object({ routeId: idSchema.nullable().default(null), track: trackSchema }),
  response: activitySchema,
} as const satisfies Endpoint;

export const listActivities = {
  method: 'GET',
  path: '/api/activities',
  summary: 'The caller’s activities, latest first',
  access: 'member',
  query: pageQuery,
  response: pageSchema(activitySchema),
} as const satisfies Endpoint;

export const getActivity = {
  method: 'GET',
  path: '/api/activities/:id',
  summary: 'One of the caller’s activities',
  access: 'member',
  params: idParams,
  response: activitySchema,
} as const satisfies Endpoint;

export const deleteActivity = {
  method: 'DELETE',
  path: '/api/activities/:id',
  summary:
    'Deletes one of the caller’s activities, if it is there. Pending points are dropped; all still count for the daily cap and overlaps',
  access: 'member',
  params: idParams,
} as const satisfies Endpoint;

export const getActivityTrack = {
  method: 'GET',
  path: '/api/activities/:id/track',
  summary: 'The track of one of the caller’s activities, as it was sent',
  access: 'member',
  params: idParams,
  response: trackSchema,
} as const satisfies Endpoint;

export const getStats = {
  method: 'GET',
  path: '/api/me/stats',
  summary: 'The totals of the caller’s activities',
  access: 'member',
  response: statsSchema,
} as const satisfies Endpoint;
