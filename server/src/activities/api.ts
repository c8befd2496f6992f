import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { MAX_TRACK_FIXES } from '@sentier/core/activity/track';
import {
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
import { notFound, Refusal } from '../http/refusal';
import { repeatWhileOpen } from '../http/repeat';
import type { LoyaltyProvider } from '../loyalty/provider';
import type { Services } from '../services';
import { creditAllDue, creditIfDue } from './credit';
import { forgetOldEarnings, storeActivity } from './store';
import type { ActivityRow } from './tables';

/** A fix with every number at full length takes 160 bytes. */
const MAX_UPLOAD_BYTES = MAX_TRACK_FIXES * 170;
const CREDIT_EVERY_MS = 10_000;
const FORGET_EVERY_MS = 3_600_000;

const toActivity = (row: ActivityRow): Activity => ({
  ...row,
  startedAt: toIso(row.startedAt),
  endedAt: toIso(row.endedAt),
});
const total = (column: keyof ActivityRow): RawBuilder<number> => sql`coalesce(sum(${sql.ref(column)}), 0)`;

export function activitiesApi(api: Api, { db }: Services, provider: LoyaltyProvider | null): void {
  const own = (userId: string) => db.selectFrom('activities').where('userId', '=', userId);

  api.serve(
    putActivity,
    async ({ viewer, params: { id }, body }) => {
      await storeActivity(db, { id, userId: viewer.id, ...body, canEarn: provider !== null });
      if (provider) await creditIfDue(db, provider, id);
      const row = await own(viewer.id).selectAll().where('id', '=', id).executeTakeFirst();
      if (!row)
        throw new Refusal(409, 'activity_id_taken', 'id: another account has an activity with this ID', 'id');
      return toActivity(row);
    },
    { bodyLimit: MAX_UPLOAD_BYTES },
  );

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
    const { gzippedJson } = await own(viewer.id)
      .innerJoin('activityTracks', 'activityId', 'id')
      .select('gzippedJson')
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(() => notFound('activity'));
    return reply.type('application/json').send(await promisify(gunzip)(gzippedJson));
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
  repeatWhileOpen(api.app, FORGET_EVERY_MS, () => forgetOldEarnings(db));
}
