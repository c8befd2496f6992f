// Stored routes follow the region: those surveyed with other data, or never, are surveyed again in the background.
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { derivedDifficulty } from '@sentier/core/route/figures';
import { hazardsOf, UNCHECKED_GROUND, type Ground } from '@sentier/core/route/ground';
import type { ImportWarning } from '@sentier/core/route/sourceInfo';
import type { Db } from '../db/tables';
import { Refusal } from '../http/refusal';
import { openRegionSurvey, type RegionSurvey } from '../paths/regionSurvey';
import type { Services } from '../services';
import { catalogJobs, isLongRoute } from './jobs';
import { pointCountOf } from './traceBytes';
import { lockRoutes, touchRoutes } from './write';

interface Surveyed {
  id: string;
  routeId: string;
  ground: Ground;
}

/** How soon a rebuilt region is noticed. */
const CHECK_EVERY_MS = 5_000;
const RETRY_AFTER_MS = 60_000;
/** A node that a mapper nudges, or the rounding of a stored trace, moves a section or a landmark by less. */
const SAME_PLACE_M = 25;
/** Few enough to store in a few milliseconds, and enough that the disk is not synced for each. */
const VERSIONS_PER_BATCH = 25;

async function surveyVersion(
  services: Services,
  { indexFile, answer }: RegionSurvey,
  { id, distanceM }: { id: string; distanceM: number },
  signal?: AbortSignal,
): Promise<Ground | null> {
  const row = await services.db
    .selectFrom('routeTraces')
    .select('geometry')
    .where('versionId', '=', id)
    .executeTakeFirst();
  if (!row) return null;
  const { geometry } = row;
  const run = catalogJobs(services);
  const options = { signal, owner: 'resurvey', isLong: isLongRoute(pointCountOf(geometry), () => distanceM) };
  const plan = await run('planResurvey', { geometry, indexFile }, options);
  return run('finishResurvey', { geometry, survey: await answer(plan, signal) }, options);
}

/** Whether two surveys give the same hazards and landmarks, in about the same places. */
function warnsAlike(a: Ground, b: Ground): boolean {
  const [before, after] = [a, b].map(({ hazardSections, landmarks }) =>
    [
      ...hazardSections.flatMap(({ hazard, fromM, toM }) =>
        [fromM, toM].map((atM) => ({ what: hazard, atM })),
      ),
      ...landmarks.map(({ kind, name, drinkable, atM }) => ({ what: [kind, name, drinkable].join(), atM })),
    ].sort((one, other) => one.what.localeCompare(other.what)),
  );
  return (
    before.length === after.length &&
    before.every(({ what, atM }, i) => what === after[i].what && Math.abs(atM - after[i].atM) <= SAME_PLACE_M)
  );
}

/** Gives whether the ground differs from what was stored. */
async function storeGround(trx: Db, { id, ground }: Surveyed): Promise<boolean> {
  const row = await trx
    .selectFrom('routeVersions')
    .innerJoin('routeTraces', 'versionId', 'id')
    .select([
      'ground',
      'slot',
      'difficulty',
      'difficultyStated',
      'distanceM',
      'gainM',
      'warnings',
      'updatedAt',
    ])
    .where('id', '=', id)
    .executeTakeFirst();
  const before: Ground = row?.ground ? JSON.parse(row.ground) : UNCHECKED_GROUND;
  if (!row || isDeepStrictEqual(before, ground)) return false;

  const hazards = hazardsOf(ground.hazardSections);
  const warnings: ImportWarning[] = JSON.parse(row.warnings);
  const floor = warnings.some(({ code }) => code === 'unknown_difficulty') ? 'medium' : 'easy';
  const difficulty = row.difficultyStated ? row.difficulty : derivedDifficulty(row, hazards, floor);
  // Downloads offer an update when this time moves. For a version under review, it is its place in the queue.
  const isWorthUpdate = row.slot !== 'work' && !warnsAlike(before, ground);
  const updatedAt = isWorthUpdate ? Math.max(Date.now(), row.updatedAt + 1) : row.updatedAt;
  await trx
    .updateTable('routeVersions')
    .set({ hazards: JSON.stringify(hazards), difficulty, updatedAt, screened: 0 })
    .where('id', '=', id)
    .execute();
  await trx
    .updateTable('routeTraces')
    .set({ ground: JSON.stringify(ground) })
    .where('versionId', '=', id)
    .execute();
  return true;
}

/** Gives how many versions changed. */
function storeBatch(db: Db, batch: Surveyed[], groundStamp: string): Promise<number> {
  return db.transaction().execute(async (trx) => {
    await lockRoutes(trx, (eb) =>
      eb(
        'id',
        'in',
        batch.map(({ routeId }) => routeId),
      ),
    );
    const changed: string[] = [];
    for (const surveyed of batch) if (await storeGround(trx, surveyed)) changed.push(surveyed.routeId);
    await trx
      .updateTable('routeVersions')
      .set({ groundStamp })
      .where(
        'id',
        'in',
        batch.map(({ id }) => id),
      )
      .execute();
    if (changed.length > 0) await touchRoutes(trx, (eb) => eb('id', 'in', changed));
    return changed.length;
  });
}

/** Goes once through the catalog, one route at a time. What it has stored stays done if it is stopped. */
export async function resurveyCatalog(
  services: Services,
  region: RegionSurvey,
  signal?: AbortSignal,
): Promise<void> {
  const { db, report } = services;
  const counts = { surveyed: 0, changed: 0 };
  for (let after = ''; region.stamp;) {
    await sleep(0, null, { signal });
    const page = await db
      .selectFrom('routeVersions')
      .select(['id', 'routeId', 'distanceM', 'groundStamp'])
      .where('id', '>', after)
      .orderBy('id')
      .limit(VERSIONS_PER_BATCH)
      .execute();
    if (page.length === 0) break;
    after = page[page.length - 1].id;
    const batch: Surveyed[] = [];
    for (const version of page.filter(({ groundStamp }) => groundStamp !== region.stamp)) {
      const ground = await surveyVersion(services, region, version, signal).catch((error) => {
        // A refusal is the region's, and passes. One route's own failure must not hold up the rest.
        if (error instanceof Refusal || signal?.aborted) throw error;
        return report(`Route ${version.routeId} could not be surveyed: ${String(error)}`);
      });
      if (ground) batch.push({ ...version, ground });
    }
    counts.surveyed += batch.length;
    if (batch.length > 0) counts.changed += await storeBatch(db, batch, region.stamp);
  }
  if (counts.surveyed > 0)
    report(`Surveyed the ground of ${counts.surveyed} routes: ${counts.changed} changed.`);
}

/** Surveys the catalog now, and after each change to the region, until `signal` aborts. */
export async function keepSurveyed(services: Services, signal: AbortSignal): Promise<void> {
  for (let doneStamp: string | null = null; !signal.aborted;) {
    let waitMs = CHECK_EVERY_MS;
    try {
      const region = await openRegionSurvey(services);
      if (region.stamp !== doneStamp) await resurveyCatalog(services, region, signal);
      doneStamp = region.stamp;
    } catch (error) {
      if (!signal.aborted)
        services.report(`Routes could not be surveyed, and will be tried again: ${String(error)}`);
      waitMs = RETRY_AFTER_MS;
    }
    await sleep(waitMs, null, { signal, ref: false }).catch(() => null);
  }
}
