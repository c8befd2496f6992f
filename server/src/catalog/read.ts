import { UNCHECKED_GROUND, type Ground } from '@sentier/core/route/ground';
import type {
  Instruction,
  Maneuver,
  RouteDetail,
  RouteSummary,
  Turn,
  TurnLists,
} from '@sentier/core/route/model';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { toIso } from '../db/columns';
import type { Db, Tables } from '../db/tables';
import { notFound, Refusal } from '../http/refusal';
import { traceFromBytes } from './traceBytes';

const ROUTE_COLUMNS = [
  'authorId',
  'origin',
  'professional',
  'hidden',
  'ratingSum',
  'ratingCount',
  'revision',
] as const;

/** A version with its route's own columns. `id` is the version's. */
export type VersionRow = Selectable<Tables['routeVersions']> &
  Pick<Selectable<Tables['routes']>, (typeof ROUTE_COLUMNS)[number]>;
export type VersionQuery = SelectQueryBuilder<Tables, 'routes' | 'routeVersions', VersionRow>;

const INSTRUCTION_TEXT: Record<Maneuver, string> = {
  left: 'Tournez à gauche',
  right: 'Tournez à droite',
  slight_left: 'Restez à gauche',
  slight_right: 'Restez à droite',
  straight: 'Continuez tout droit',
  uturn: 'Faites demi-tour',
  arrive: 'Arrivée',
};

/** Every version of every route, whoever may see it. */
export function selectVersions(db: Db): VersionQuery {
  return db
    .selectFrom('routes')
    .innerJoin('routeVersions', 'routeVersions.routeId', 'routes.id')
    .selectAll('routeVersions')
    .select(ROUTE_COLUMNS);
}

/** The published versions, those of hidden routes included. */
export function selectLive(db: Db): VersionQuery {
  return selectVersions(db).where('slot', '=', 'live');
}

/** The published version of a route. Refuses with 404 where there is none, and with 410 once it is hidden. */
export async function requirePublished(db: Db, routeId: string): Promise<VersionRow> {
  const row = await selectLive(db).where('routes.id', '=', routeId).executeTakeFirst();
  if (!row) throw notFound('route');
  if (row.hidden) throw new Refusal(410, 'withdrawn', 'This route has been withdrawn');
  return row;
}

export function toSummary(row: VersionRow): RouteSummary {
  return {
    id: row.routeId,
    authorId: row.authorId,
    source: row.professional ? 'professional' : 'community',
    title: row.title,
    description: row.description,
    activity: row.activity,
    difficulty: row.difficulty,
    shape: row.shape,
    isLoop: row.shape === 'loop',
    hazards: JSON.parse(row.hazards),
    start: { lat: row.startLat, lng: row.startLng },
    distanceM: row.distanceM,
    durationMin: row.durationMin,
    gainM: row.gainM,
    lossM: row.lossM,
    status: row.hidden && row.slot === 'live' ? 'hidden' : row.status,
    rejectReason: row.rejectReason,
    ratingAvg: row.ratingCount ? Math.round((row.ratingSum / row.ratingCount) * 100) / 100 : 0,
    ratingCount: row.ratingCount,
    photoIds: JSON.parse(row.photoIds),
    updatedAt: toIso(row.updatedAt),
    outline: row.outline,
    isSample: row.origin === 'sample',
  };
}

export async function loadDetail(db: Db, row: VersionRow): Promise<RouteDetail> {
  const stored = await db
    .selectFrom('routeTraces')
    .select(['turns', 'geometry', 'ground', 'practicalInfo'])
    .select((eb) =>
      eb.selectFrom('users').select('displayName').where('id', '=', row.authorId).as('authorName'),
    )
    .where('versionId', '=', row.id)
    .executeTakeFirst();
  if (!stored) throw new Refusal(503, 'unavailable', 'This route has just changed: ask again');
  const turns: TurnLists = JSON.parse(stored.turns);
  const ground: Ground = stored.ground ? JSON.parse(stored.ground) : UNCHECKED_GROUND;
  const worded = (list: Turn[]): Instruction[] =>
    list.map((turn, index) => ({
      routeId: row.routeId,
      index,
      ...turn,
      text: INSTRUCTION_TEXT[turn.maneuver],
    }));
  return {
    ...toSummary(row),
    authorName: stored.authorName,
    credit: row.credit,
    geometry: traceFromBytes(stored.geometry),
    instructions: worded(turns.instructions),
    reverseInstructions: worded(turns.reverseInstructions),
    practicalInfo: JSON.parse(stored.practicalInfo),
    ...ground,
  };
}
