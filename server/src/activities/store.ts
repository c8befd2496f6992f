import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { awardFor, MAX_EARNING_AGE_MS, type Award, type TimeSpan } from '@sentier/core/activity/award';
import { pointsFor, type Earning } from '@sentier/core/activity/points';
import type { Track } from '@sentier/core/activity/track';
import { prepareCourse } from '@sentier/core/guidance/course';
import { lockUser, type UserRow } from '../users/users';
import { loadDetail, selectLive } from '../catalog/read';
import type { Db } from '../db/tables';
import { measure } from './measure';

/** An earning still counts towards the cap of its day until no activity of that day can be sent. */
const EARNINGS_KEPT_MS = MAX_EARNING_AGE_MS + 2 * 24 * 3_600_000;

/** Decides the points, and records them against the member. The user's lock also covers their member ID. */
async function earn(trx: Db, user: UserRow, earning: Earning, span: TimeSpan): Promise<Award> {
  const now = Date.now();
  if (user.loyaltyMemberId === null || user.loyaltyLinkedAt === null)
    return awardFor(earning, span, null, now);
  const memberHash = hash('sha256', user.loyaltyMemberId);
  const earned = await trx.selectFrom('earnings').selectAll().where('memberHash', '=', memberHash).execute();
  const award = awardFor(earning, span, { linkedAt: user.loyaltyLinkedAt, earned }, now);
  const { startedAt, endedAt } = span;
  if (award.points > 0)
    await trx
      .insertInto('earnings')
      .values({ memberHash, startedAt, endedAt, points: award.points })
      .execute();
  return award;
}

export async function forgetOldEarnings(db: Db): Promise<void> {
  await db
    .deleteFrom('earnings')
    .where('endedAt', '<', Date.now() - EARNINGS_KEPT_MS)
    .execute();
}

interface Upload {
  id: string;
  userId: string;
  routeId: string | null;
  track: Track;
  /** False where the server has no loyalty provider. */
  canEarn: boolean;
}

/** Stores an activity with its points, unless its ID is taken. A walk is kept even if its route is gone. */
export async function storeActivity(db: Db, { id, userId, routeId, track, canEarn }: Upload): Promise<void> {
  const isStored = (on: Db): Promise<unknown> =>
    on.selectFrom('activities').select('id').where('id', '=', id).executeTakeFirst();
  if (await isStored(db)) return;
  const route =
    routeId === null ? undefined : await selectLive(db).where('routes.id', '=', routeId).executeTakeFirst();
  const figures = await measure(track, route ? prepareCourse(await loadDetail(db, route)) : null);
  const gzippedJson = await promisify(gzip)(JSON.stringify(track));
  await db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    if (await isStored(trx)) return;
    const award = await earn(
      trx,
      canEarn ? user : { ...user, loyaltyMemberId: null },
      pointsFor(track.activity, figures),
      figures,
    );
    const credit = award.pointsStatus === 'pending' && {
      creditMemberId: user.loyaltyMemberId,
      creditDueAt: Date.now(),
    };
    await trx
      .insertInto('activities')
      .values({
        id,
        userId,
        routeId: route?.routeId,
        title: route?.title,
        activity: track.activity,
        ...figures,
        ...award,
        ...credit,
      })
      .execute();
    await trx.insertInto('activityTracks').values({ activityId: id, gzippedJson }).execute();
  });
}
