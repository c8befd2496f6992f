import { randomUUID } from 'node:crypto';
import type { Trace } from '@sentier/core/geo/trace';
import { hazardsOf, type Ground } from '@sentier/core/route/ground';
import type { RouteSummary, TurnLists } from '@sentier/core/route/model';
import { encodeOutline } from '@sentier/core/route/outline';
import type { ImportWarning, PracticalInfo } from '@sentier/core/route/sourceInfo';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { toFlag } from '../db/columns';
import type { Db, Tables } from '../db/tables';
import type { VersionStatus } from './tables';
import { traceToBytes } from './traceBytes';

type Figures = 'distanceM' | 'durationMin' | 'gainM' | 'lossM';
type AuthorFields = 'title' | 'description' | 'activity' | 'difficulty' | 'shape' | 'photoIds';

/** One version of a route, with its figures and turns worked out. */
export interface RouteContent extends Pick<RouteSummary, Figures | AuthorFields>, TurnLists {
  difficultyStated: boolean;
  credit: string | null;
  geometry: Trace;
  contentHash?: string;
  ground?: Ground;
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
    const { geometry, instructions, reverseInstructions, ground, practicalInfo = {}, ...fields } = content;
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
      startLat: geometry[0].lat,
      startLng: geometry[0].lng,
      outline: encodeOutline(geometry),
      updatedAt: Date.now(),
    };
    const trace = {
      versionId: id,
      turns: JSON.stringify({ instructions, reverseInstructions }),
      geometry: traceToBytes(geometry),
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
