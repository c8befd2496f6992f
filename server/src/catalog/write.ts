import { randomUUID } from 'node:crypto';
import type { Trace } from '@sentier/core/geo/trace';
import type { RouteSummary, TurnLists } from '@sentier/core/route/model';
import { encodeOutline } from '@sentier/core/route/outline';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { toFlag } from '../db/columns';
import type { Db, Tables } from '../db/tables';
import type { VersionStatus } from './tables';
import { traceToBytes } from './traceBytes';

type Figures = 'distanceM' | 'durationMin' | 'gainM' | 'lossM';
type Wording = 'title' | 'description' | 'activity' | 'difficulty' | 'isLoop' | 'photoIds';

/** One version of a route, with its figures and turns worked out. */
export interface RouteContent extends Pick<RouteSummary, Figures | Wording>, TurnLists {
  difficultyStated: boolean;
  credit: string | null;
  geometry: Trace;
  contentHash?: string;
}

/**
 * Tells every process's search index that these routes changed. Call it in the transaction that changed them.
 * The clock's row stays locked until the commit, so revisions become visible in order.
 */
export async function touchRoutes(
  trx: Db,
  which: ExpressionOrFactory<Tables, 'routes', SqlBool>,
): Promise<void> {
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

/** Replaces a route's live version (for `published`) or its working one, and gives the new version's ID. */
export async function putVersion(
  trx: Db,
  routeId: string,
  status: VersionStatus,
  content: RouteContent,
): Promise<string> {
  const { geometry, instructions, reverseInstructions, ...fields } = content;
  const id = randomUUID();
  const slot = status === 'published' ? 'live' : 'work';
  await trx.deleteFrom('routeVersions').where('routeId', '=', routeId).where('slot', '=', slot).execute();
  await trx
    .insertInto('routeVersions')
    .values({
      ...fields,
      id,
      routeId,
      slot,
      status,
      isLoop: toFlag(fields.isLoop),
      difficultyStated: toFlag(fields.difficultyStated),
      photoIds: JSON.stringify(fields.photoIds),
      startLat: geometry[0].lat,
      startLng: geometry[0].lng,
      outline: encodeOutline(geometry),
      updatedAt: Date.now(),
    })
    .execute();
  const turns = JSON.stringify({ instructions, reverseInstructions });
  await trx
    .insertInto('routeTraces')
    .values({ versionId: id, turns, geometry: traceToBytes(geometry) })
    .execute();
  return id;
}
