import type { RouteSummary } from '@sentier/core/route/model';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { toIso } from '../db/columns';
import { precompile } from '../db/precompile';
import type { Db, Tables } from '../db/tables';
import { notFound, Refusal } from '../http/refusal';
import type { StoredDetail } from './detail';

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

/** The published and working versions of every route, whoever may see them. */
export function selectVersions(db: Db): VersionQuery {
  return db
    .selectFrom('routes')
    .innerJoin('routeVersions', 'routeVersions.routeId', 'routes.id')
    .selectAll('routeVersions')
    .select(ROUTE_COLUMNS)
    .where('slot', '!=', 'previous');
}

/** The published versions, those of hidden routes included. */
export function selectLive(db: Db): VersionQuery {
  return selectVersions(db).where('slot', '=', 'live');
}

const selectLiveRoute = precompile((db, routeId) => selectLive(db).where('routes.id', '=', routeId));

/** The published version of a route. Refuses with 404 where there is none, and with 410 once it is hidden. */
export async function requirePublished(db: Db, routeId: string): Promise<VersionRow> {
  const [row] = await selectLiveRoute(db, routeId);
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

const selectTraceRow = precompile((db, versionId) =>
  db
    .selectFrom('routeTraces')
    .innerJoin('routeVersions', 'routeVersions.id', 'versionId')
    .innerJoin('routes', 'routes.id', 'routeId')
    .leftJoin('users', 'users.id', 'authorId')
    .select(['turns', 'geometry', 'ground', 'practicalInfo', 'displayName as authorName'])
    .where('versionId', '=', versionId),
);

/** Reads a version whole, and parses nothing. */
export async function loadStoredDetail(db: Db, row: VersionRow, extra: object = {}): Promise<StoredDetail> {
  const [found] = await selectTraceRow(db, row.id);
  if (!found) throw new Refusal(503, 'unavailable', 'This route has just changed: ask again');
  const { authorName, ...stored } = found;
  return { ...stored, fields: { ...toSummary(row), authorName, credit: row.credit, ...extra } };
}
