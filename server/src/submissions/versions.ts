import type { PageQuery } from '@sentier/core/api/page';
import type { VersionDetail, VersionPage, VersionSummary } from '@sentier/core/api/submissions';
import type { RouteDetail } from '@sentier/core/route/model';
import { toSummary, type VersionQuery, type VersionRow } from '../catalog/read';
import { newestFirst } from '../db/newestFirst';
import type { Db } from '../db/tables';

/** Summaries for an author or a moderator, who also need to know whether each route has an approved version. */
export async function summarizeVersions(db: Db, rows: VersionRow[]): Promise<VersionSummary[]> {
  if (rows.length === 0) return [];
  const routeIds = rows.map((row) => row.routeId);
  const live = await db
    .selectFrom('routeVersions')
    .select('routeId')
    .where('routeId', 'in', routeIds)
    .where('slot', '=', 'live')
    .execute();
  const approved = new Set(live.map((row) => row.routeId));
  return rows.map((row) => ({
    ...toSummary(row),
    versionId: row.id,
    liveStatus: approved.has(row.routeId) ? (row.hidden ? 'hidden' : 'published') : null,
  }));
}

/** What a `VersionDetail` has beyond a route's detail. */
export async function versionFieldsOf(
  db: Db,
  row: VersionRow,
): Promise<Omit<VersionDetail, keyof RouteDetail>> {
  const [{ versionId, liveStatus }] = await summarizeVersions(db, [row]);
  return { versionId, liveStatus, difficultyStated: row.difficultyStated === 1 };
}

export async function pageVersions(db: Db, versions: VersionQuery, query: PageQuery): Promise<VersionPage> {
  const { items, nextCursor } = await newestFirst(versions, ['updatedAt', 'routeVersions.id'], query);
  return { items: await summarizeVersions(db, items), nextCursor };
}

/** Of one route's versions, the working one if there is one, else the published one. */
export function latestOf(versions: VersionQuery): Promise<VersionRow | undefined> {
  return versions.orderBy('slot', 'desc').executeTakeFirst();
}
