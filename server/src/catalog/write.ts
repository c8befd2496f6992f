import { randomUUID } from 'node:crypto';
import { hazardsOf, type Ground } from '@sentier/core/route/ground';
import type { RouteSummary } from '@sentier/core/route/model';
import type { ImportWarning, PracticalInfo } from '@sentier/core/route/sourceInfo';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { toFlag } from '../db/columns';
import type { Db, Tables } from '../db/tables';
import type { StoredLine } from './storedLine';
import type { VersionStatus } from './tables';

type Figures = 'distanceM' | 'durationMin' | 'gainM' | 'lossM';
type AuthorFields = 'title' | 'description' | 'activity' | 'difficulty' | 'shape' | 'photoIds';

/** One version of a route, with its figures and turns worked out. */
export interface RouteContent extends Pick<RouteSummary, Figures | AuthorFields> {
  difficultyStated: boolean;
  credit: string | null;
  line: StoredLine;
  contentHash?: string;
  ground?: Ground;
  groundStamp?: string;
  practicalInfo?: PracticalInfo;
  warnings?: ImportWarning[];
}

/** Makes other writers of these routes wait for the transaction. Take it first: routes, versions, then the clock. */
export async function lockRoutes(
  trx: Db,
  which: ExpressionOrFactory<Tables, 'routes', SqlBool>,
): Promise<void> {
  await trx
    .updateTable('routes')
    .set((eb) => ({ hidden: eb.ref('hidden') }))
    .where(which)
    .execute();
}

/**
 * Tells every process's search index that these routes changed. Call it in the transaction that changed them.
 * The clock's row stays locked until the commit, so revisions become visible in order.
 */
export async function touchRoutes(
  trx: Db,
  which: ExpressionOrFactory<Tables, 'routes', SqlBool>,
): Promise<void> {
  await lockRoutes(trx, which);
  const { revision } = await trx
    .updateTable('catalogClock')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .returning('revision')
    .executeTakeFirstOrThrow();
  await trx.updateTable('routes').set({ revision }).where(which).execute();
}

export function touchRoute(trx: Db, routeId: string): Promise<void> {
  return touchRoutes(trx, (eb) => eb('id', '=', routeId));
}

export interface NewVersion {
  routeId: string;
  status: VersionStatus;
  content: RouteContent;
  rejectReason?: string | null;
}

/** Replaces each route's live version (for `published`) or its working one, and gives the new versions' IDs. */
export async function putVersions(trx: Db, versions: NewVersion[]): Promise<string[]> {
  if (versions.length === 0) return [];
  const rows = versions.map(({ routeId, status, content, rejectReason = null }) => {
    const { line, ground, practicalInfo = {}, ...fields } = content;
    const id = randomUUID();
    const version = {
      ...fields,
      id,
      routeId,
      slot: status === 'published' ? ('live' as const) : ('work' as const),
      status,
      rejectReason,
      hazards: JSON.stringify(hazardsOf(ground?.hazardSections ?? [])),
      warnings: JSON.stringify(fields.warnings ?? []),
      difficultyStated: toFlag(fields.difficultyStated),
      photoIds: JSON.stringify(fields.photoIds),
      startLat: line.start.lat,
      startLng: line.start.lng,
      outline: line.outline,
      updatedAt: Date.now(),
    };
    const trace = {
      versionId: id,
      turns: line.turns,
      geometry: line.geometry,
      ground: ground ? JSON.stringify(ground) : null,
      practicalInfo: JSON.stringify(practicalInfo),
    };
    return { version, trace };
  });
  for (const slot of new Set(rows.map(({ version }) => version.slot))) {
    const routeIds = rows.flatMap(({ version }) => (version.slot === slot ? version.routeId : []));
    await trx.deleteFrom('routeVersions').where('routeId', 'in', routeIds).where('slot', '=', slot).execute();
  }
  await trx
    .insertInto('routeVersions')
    .values(rows.map(({ version }) => version))
    .execute();
  await trx
    .insertInto('routeTraces')
    .values(rows.map(({ trace }) => trace))
    .execute();
  return rows.map(({ version }) => version.id);
}

export async function putVersion(
  trx: Db,
  routeId: string,
  status: VersionStatus,
  content: RouteContent,
): Promise<string> {
  const [id] = await putVersions(trx, [{ routeId, status, content }]);
  return id;
}
