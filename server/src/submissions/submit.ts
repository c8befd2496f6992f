import { hash } from 'node:crypto';
import type { Submission } from '@sentier/core/api/submissions';
import { lockUser } from '../users/users';
import { prepareRoute } from '../catalog/prepare';
import { selectVersions, type VersionRow } from '../catalog/read';
import { putVersion } from '../catalog/write';
import type { Db } from '../db/tables';
import { notFound } from '../http/refusal';
import { claimPhotos } from '../photos/usage';
import type { Services } from '../services';
import { latestOf } from './versions';

/** Makes the route at its first submission. Refuses one that is someone else's. */
async function claimRoute(trx: Db, routeId: string, authorId: string): Promise<void> {
  const { isProfessional } = await lockUser(trx, authorId);
  await trx
    .insertInto('routes')
    .values({ id: routeId, authorId, origin: 'user', professional: isProfessional, createdAt: Date.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const route = await trx
    .selectFrom('routes')
    .select('authorId')
    .where('id', '=', routeId)
    .executeTakeFirst();
  if (route?.authorId !== authorId) throw notFound('route');
}

/**
 * Stores a submission as the route's pending version, and gives the version that now holds it.
 * Where the latest version is this very submission, pending or published, it stays: a repeated call changes nothing.
 */
export async function storeSubmission(
  services: Services,
  routeId: string,
  authorId: string,
  submission: Submission,
): Promise<VersionRow> {
  const { geometry, ascentM, photoIds, ...form } = submission;
  const contentHash = hash('sha256', JSON.stringify(submission));
  // The terrain comes first for a drawn line too: its heights were smoothed one segment at a time.
  const content = await prepareRoute(services, {
    ...form,
    line: geometry,
    recorded: true,
    statedAscentM: ascentM ?? undefined,
  });
  return services.db.transaction().execute(async (trx) => {
    await claimRoute(trx, routeId, authorId);
    const versions = selectVersions(trx).where('routes.id', '=', routeId);
    const latest = await latestOf(versions);
    const isCurrent = latest?.status === 'pending' || (latest?.status === 'published' && !latest.hidden);
    if (isCurrent && latest.contentHash === contentHash) return latest;
    const versionId = await putVersion(trx, routeId, 'pending', {
      ...content,
      contentHash,
      photoIds: await claimPhotos(trx, authorId, photoIds),
    });
    return versions.where('routeVersions.id', '=', versionId).executeTakeFirstOrThrow();
  });
}
