import { sql } from 'kysely';
import { selectLive } from '../catalog/read';
import type { Db } from '../db/tables';
import { MAX_SMALL_BYTES, type RawBody } from '../http/rawBody';
import { earn } from '../loyalty/ledger';
import { readLinks } from '../loyalty/links';
import type { Services } from '../services';
import { chargeStorage } from '../users/quota';
import { lockUser } from '../users/users';
import type * as jobs from './activities.worker';

interface Upload {
  id: string;
  userId: string;
  body: RawBody;
  signal: AbortSignal;
  /** False where the server has no loyalty provider. */
  canEarn: boolean;
}

type Measured = jobs.MeasuredUpload & { route?: { routeId: string; title: string } };

async function measure(
  { db, workers }: Services,
  { userId: owner, body, signal }: Upload,
): Promise<Measured> {
  const run = workers.jobsOf<typeof jobs>('activities');
  const first = await run('measureUpload', { body }, { isLong: body.isLarge, owner, signal });
  if ('figures' in first) return first;
  const route = await selectLive(db)
    .innerJoin('routeTraces', 'versionId', 'routeVersions.id')
    .select(sql<number>`length("geometry")`.as('traceBytes'))
    .where('routes.id', '=', first.routeId)
    .executeTakeFirst();
  async function withTrace(): Promise<{ body: RawBody; route: jobs.StoredRoute | null }> {
    const traces = db.selectFrom('routeTraces').select(['geometry', 'turns']);
    return {
      body,
      route: (route && (await traces.where('versionId', '=', route.id).executeTakeFirst())) ?? null,
    };
  }
  const isLong = body.isLarge || (route?.traceBytes ?? 0) > MAX_SMALL_BYTES;
  const measured = await run('measureUpload', withTrace, { isLong, owner, signal });
  return { ...(measured as jobs.MeasuredUpload), route };
}

/** Stores an activity with its points, unless its ID is taken. A walk is kept even if its route is gone. */
export async function storeActivity(services: Services, upload: Upload): Promise<void> {
  const { id, userId, canEarn } = upload;
  const isStored = (on: Db): Promise<unknown> =>
    on.selectFrom('activities').select('id').where('id', '=', id).executeTakeFirst();
  if (await isStored(services.db)) return;
  const { figures, gzippedJson, route } = await measure(services, upload);
  await services.db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    if (await isStored(trx)) return;
    await chargeStorage(trx, userId, gzippedJson.length);
    const { award, memberId } = await earn(trx, canEarn ? await readLinks(trx, userId) : [], figures);
    await trx
      .insertInto('activities')
      .values({
        id,
        userId,
        routeId: route?.routeId,
        title: route?.title,
        ...figures,
        leftOut: JSON.stringify(figures.leftOut),
        ...award,
        ...(award.pointsStatus === 'pending' && { creditMemberId: memberId, creditDueAt: Date.now() }),
      })
      .execute();
    await trx.insertInto('activityTracks').values({ activityId: id, gzippedJson }).execute();
  });
}
