import type { Page, PageQuery } from '@sentier/core/api/page';
import { sql, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';

/** One page of a query, newest first. The cursor is the last row's time and ID, so a deep page costs no more. */
export async function newestFirst<DB, From extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, From, Row>,
  columns: [time: StringReference<DB, From>, id: StringReference<DB, From>],
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  const [time, id] = columns.map((column) => sql.ref(column));
  const [beforeMs, beforeId] = cursor?.split('.') ?? [];
  const rest = cursor
    ? query.where(sql<SqlBool>`(${time}, ${id}) < (${Number(beforeMs)}, ${beforeId})`)
    : query;
  const rows = await rest
    .select(sql<string>`${time} || '.' || ${id}`.as('cursor'))
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1)
    .$castTo<Row & { cursor: string }>()
    .execute();
  return { items: rows.slice(0, limit), nextCursor: rows.length > limit ? rows[limit - 1].cursor : null };
}
