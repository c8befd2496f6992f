import { M_PER_DEG_LAT, metresBetween } from '@sentier/core/geo/sphere';
import type { Selectable } from 'kysely';
import type { Db, Tables } from '../db/tables';

export type StoredSource = Selectable<Tables['routeSources']>;
export type RouteIdentity = Omit<StoredSource, 'routeId' | 'gaveBadge'>;

const SAME_START_M = 100;
const SAME_AREA_M = 20_000;

const startGapM = (a: RouteIdentity, b: RouteIdentity): number =>
  metresBetween({ lat: a.startLat, lng: a.startLng }, { lat: b.startLat, lng: b.startLng });

/**
 * Whether two imports are of one route. Many sources have a route number 1, so a shared ID needs backing: the same
 * producer, or two other signs. Without an ID on both sides, the title and the start decide.
 */
function isSameRoute(a: RouteIdentity, b: RouteIdentity): boolean {
  const sameTitle = a.title === b.title;
  const sameStart = startGapM(a, b) <= SAME_START_M;
  if (a.sourceId === null || b.sourceId === null) return sameTitle && sameStart;
  if (a.sourceId !== b.sourceId) return false;
  if (a.producer && b.producer) return a.producer === b.producer || (sameTitle && sameStart);
  const isDistinctive = !/^\d{1,4}$/.test(a.sourceId);
  const signs = [
    sameTitle,
    sameStart,
    startGapM(a, b) <= SAME_AREA_M,
    a.fileName === b.fileName,
    isDistinctive,
  ];
  return signs.filter(Boolean).length >= 2;
}

/** The stored routes that any of these may be. The sample's routes and real ones never mix. */
export async function candidatesFor(
  trx: Db,
  identities: RouteIdentity[],
  isSample: boolean,
): Promise<StoredSource[]> {
  const reachDeg = SAME_START_M / M_PER_DEG_LAT;
  const ids = identities.flatMap(({ sourceId }) => sourceId ?? []);
  return trx
    .selectFrom('routeSources')
    .selectAll()
    .where((eb) =>
      eb.or([
        ...(ids.length > 0 ? [eb('sourceId', 'in', ids)] : []),
        ...identities.map(({ title, startLat }) =>
          eb('title', '=', title).and(eb.between('startLat', startLat - reachDeg, startLat + reachDeg)),
        ),
      ]),
    )
    .where((eb) =>
      eb(
        eb.selectFrom('routes').select('origin').whereRef('id', '=', 'routeId'),
        isSample ? '=' : '!=',
        'sample',
      ),
    )
    .execute();
}

/** The stored routes that this one may be, likeliest first. */
export function matchesOf(identity: RouteIdentity, candidates: StoredSource[]): StoredSource[] {
  const rank = (source: StoredSource): number[] => [
    Number(source.contentHash !== identity.contentHash),
    Number(source.sourceId !== identity.sourceId),
    Number(source.fileName !== identity.fileName),
    startGapM(source, identity) + Math.abs(source.distanceM - identity.distanceM),
  ];
  return candidates
    .filter(
      (source) =>
        (source.title === identity.title || source.sourceId === identity.sourceId) &&
        isSameRoute(source, identity),
    )
    .map((source) => ({ source, rank: rank(source) }))
    .sort((a, b) => a.rank.map((value, i) => value - b.rank[i]).find(Boolean) ?? 0)
    .map(({ source }) => source);
}
