import { MAX_TRACK_FIXES } from '@sentier/core/activity/track';
import {
  deleteActivity,
  getActivity,
  getActivityTrack,
  getStats,
  listActivities,
  putActivity,
  type Activity,
} from '@sentier/core/api/activities';
import { sql, type RawBuilder } from 'kysely';
import { toIso } from '../db/columns';
import { newestFirst } from '../db/newestFirst';
import type { Api } from '../http/api';
import { MAX_SMALL_BYTES } from '../http/rawBody';
import { notFound, Refusal } from '../http/refusal';
import { repeatWhileOpen } from '../http/repeat';
import type { LoyaltyProvider } from '../loyalty/provider';
import type { Services } from '../services';
import { creditAllDue, creditIfDue } from './credit';
import { storeActivity } from './store';
import type { ActivityRow } from './tables';

/** A fix with every number at full length takes 160 bytes. */
const MAX_UPLOAD_BYTES = MAX_TRACK_FIXES * 170;
const CREDIT_EVERY_MS = 10_000;

const toActivity = (row: ActivityRow): Activity => ({
  ...row,
  leftOut: JSON.parse(row.leftOut ?? '[]'),
  startedAt: toIso(row.startedAt),
  endedAt: toIso(row.endedAt),
});
const total = (column: keyof ActivityRow): RawBuilder<number> => sql`coalesce(sum(${sql.ref(column)}), 0)`;

export function activitiesApi(api: Api, services: Services, provider: LoyaltyProvider | null): void {
  const { db } = services;
  const own = (userId: string) => db.selectFrom('activities').where('userId', '=', userId);

  api.serveUpload(putActivity, MAX_UPLOAD_BYTES, async ({ viewer, params: { id }, body, signal }) => {
    await storeActivity(services, { id, userId: viewer.id, body, signal, canEarn: provider !== null });
    if (provider) await creditIfDue(db, provider, id);
    const row = await own(viewer.id).selectAll().where('id', '=', id).executeTakeFirst();
    if (!row)
      throw new Refusal(409, 'activity_id_taken', 'id: another account has an activity with this ID', 'id');
    return toActivity(row);
  });

  api.serve(deleteActivity, async ({ viewer, params }) => {
    await db.deleteFrom('activities').where('userId', '=', viewer.id).where('id', '=', params.id).execute();
  });

  api.serve(listActivities, async ({ viewer, query }) => {
    const page = await newestFirst(own(viewer.id).selectAll(), ['startedAt', 'id'], query);
    return { ...page, items: page.items.map(toActivity) };
  });

  api.serve(getActivity, async ({ viewer, params }) =>
    toActivity(
      await own(viewer.id)
        .selectAll()
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(() => notFound('activity')),
    ),
  );

  api.serve(getActivityTrack, async ({ viewer, params, reply }) => {
    const track = own(viewer.id).innerJoin('activityTracks', 'activityId', 'id').where('id', '=', params.id);
    const missing = (): Refusal => notFound('activity');
    const { sizeBytes } = await track
      .select(sql<number>`length("gzippedJson")`.as('sizeBytes'))
      .executeTakeFirstOrThrow(missing);
    return api.sendGzippedJson(reply, {
      isLarge: sizeBytes > MAX_SMALL_BYTES,
      load: async () => (await track.select('gzippedJson').executeTakeFirstOrThrow(missing)).gzippedJson,
    });
  });

  api.serve(getStats, ({ viewer }) =>
    own(viewer.id)
      .select([
        sql<number>`count(*)`.as('activityCount'),
        total('movingSec').as('movingSec'),
        total('distanceM').as('distanceM'),
        total('gainM').as('gainM'),
        sql<number>`coalesce(sum(points) filter (where "pointsStatus" = 'credited'), 0)`.as('points'),
      ])
      .executeTakeFirstOrThrow(),
  );

  if (provider) repeatWhileOpen(api.app, CREDIT_EVERY_MS, () => creditAllDue(db, provider));
}
