import type { VersionDetail, VersionPage, VersionSummary } from '@sentier/core/api/submissions';
import { sql } from 'kysely';
import { loadDetail, toSummary, type VersionQuery, type VersionRow } from '../catalog/read';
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

export async function loadVersion(db: Db, row: VersionRow): Promise<VersionDetail> {
  const [summary] = await summarizeVersions(db, [row]);
  return { ...summary, ...(await loadDetail(db, row)), difficultyStated: row.difficultyStated === 1 };
}

/** One page by time of change. The cursor names a place in that order, so decisions made meanwhile skip nothing. */
export async function pageVersions(
  db: Db,
  versions: VersionQuery,
  direction: 'asc' | 'desc',
  { limit, cursor }: { limit: number; cursor?: string },
): Promise<VersionPage> {
  let page = versions
    .orderBy('updatedAt', direction)
    .orderBy('routeVersions.id', direction)
    .limit(limit + 1);
  if (cursor) {
    const [updatedAt, id] = cursor.split('.');
    page = page.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('updatedAt', 'routeVersions.id'), direction === 'asc' ? '>' : '<', tuple(+updatedAt, id)),
    );
  }
  const rows = await page.execute();
  const { total } = await versions
    .clearSelect()
    .select(sql<number>`count(*)`.as('total'))
    .executeTakeFirstOrThrow();
  const last = rows.length > limit ? rows[limit - 1] : null;
  return {
    total,
    items: await summarizeVersions(db, rows.slice(0, limit)),
    nextCursor: last && `${last.updatedAt}.${last.id}`,
  };
}
