import { isDeepStrictEqual } from 'node:util';
import { prepareRoute } from '../catalog/prepare';
import { selectVersions, type VersionRow } from '../catalog/read';
import { hasHeights } from '../catalog/traceBytes';
import { lockRoutes, putVersion, type RouteContent } from '../catalog/write';
import type { Db } from '../db/tables';
import { notFound } from '../http/refusal';
import { claimPhotos } from '../photos/usage';
import type { Services } from '../services';
import { chargeStorage } from '../users/quota';
import { lockUser } from '../users/users';
import type { ParsedSubmission } from './submissions.worker';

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

/** Whether a version is this very submission, or says all that it says, as when an edit is sent back untouched. */
async function holds(
  trx: Db,
  version: VersionRow,
  submission: ParsedSubmission,
  content: RouteContent,
): Promise<boolean> {
  if (version.contentHash === submission.contentHash) return true;
  const wording = (one: VersionRow | RouteContent): unknown[] => [
    ...[one.title, one.description, one.activity, one.shape],
    one.difficultyStated ? one.difficulty : null,
  ];
  const isWordedAlike =
    isDeepStrictEqual(wording(version), wording(content)) &&
    isDeepStrictEqual(JSON.parse(version.photoIds), [...new Set(submission.photoIds)]);
  if (!isWordedAlike) return false;
  const { geometry } = await trx
    .selectFrom('routeTraces')
    .select('geometry')
    .where('versionId', '=', version.id)
    .executeTakeFirstOrThrow();
  const isSameLine = [submission.lineBytes, content.line.geometry].some(
    (bytes) => Buffer.compare(bytes, geometry) === 0,
  );
  return isSameLine && (hasHeights(geometry) || version.gainM === content.gainM);
}

/**
 * Stores a submission as the route's pending version, and gives the version that now holds it. One that the pending
 * version holds already changes nothing. One that the published version holds takes back any edit.
 */
export async function storeSubmission(
  services: Services,
  { routeId, authorId, signal }: { routeId: string; authorId: string; signal: AbortSignal },
  submission: ParsedSubmission,
): Promise<VersionRow> {
  const { ascentM, contentHash } = submission;
  // The terrain comes first for a drawn line too: its heights were smoothed one segment at a time.
  const raw = { ...submission.route, recorded: true, statedAscentM: ascentM ?? undefined };
  const content = await prepareRoute(services, raw, { signal, owner: authorId });
  return services.db.transaction().execute(async (trx) => {
    await claimRoute(trx, routeId, authorId);
    await lockRoutes(trx, (eb) => eb('id', '=', routeId));
    const versions = selectVersions(trx).where('routes.id', '=', routeId);
    const stored = await versions.execute();
    const pending = stored.find(({ status }) => status === 'pending');
    if (pending && (await holds(trx, pending, submission, content))) return pending;
    const published = stored.find(({ slot, hidden }) => slot === 'live' && !hidden);
    if (published && (await holds(trx, published, submission, content))) {
      await trx
        .deleteFrom('routeVersions')
        .where('routeId', '=', routeId)
        .where('slot', '=', 'work')
        .execute();
      return published;
    }
    await chargeStorage(trx, authorId, content.line.geometry.length + content.line.turns.length);
    const photoIds = await claimPhotos(trx, authorId, submission.photoIds);
    const versionId = await putVersion(trx, routeId, 'pending', { ...content, contentHash, photoIds });
    return versions.where('routeVersions.id', '=', versionId).executeTakeFirstOrThrow();
  });
}
