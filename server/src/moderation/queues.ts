import type { PageQuery } from '@sentier/core/api/page';
import {
  ROUTE_QUEUES,
  type QueueCounts,
  type QueueFilter,
  type QueuePage,
  type RouteQueue,
  type Screening,
} from '@sentier/core/api/moderation';
import { wordsOf } from '@sentier/core/search/text/words';
import type { Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool } from 'kysely';
import { selectVersions, type VersionRow } from '../catalog/read';
import { newestFirst } from '../db/newestFirst';
import type { Db, Tables } from '../db/tables';
import type { Services } from '../services';
import { summarizeVersions } from '../submissions/versions';
import { warningsOf } from './screening';

type Screenings = ExpressionBuilder<Tables, 'screenings'>;
type Matches = SelectQueryBuilder<Tables, 'screenings', object>;

const MAX_DUPLICATES_SHOWN = 3;
const MAX_SOURCES_SHOWN = 30;

function hasWarning(eb: Screenings, code: QueueFilter['warning'] = 'any'): Expression<SqlBool> {
  const isDuplicate = eb('versionId', 'in', eb.selectFrom('duplicates').select('duplicates.versionId'));
  if (code === 'none') return eb.not(hasWarning(eb));
  if (code === 'any') return eb.or([eb('warnings', '!=', '[]'), isDuplicate]);
  return code === 'duplicate' ? isDuplicate : eb('warnings', 'like', `%"${code}"%`);
}

function selectMatches(db: Db, { queue, source, text = '', warning }: QueueFilter): Matches {
  return db
    .selectFrom('screenings')
    .where('queue', 'in', queue ? [queue] : ['submitted', 'imported'])
    .where((eb) =>
      eb.and([
        ...(source ? [eb('source', '=', source)] : []),
        ...(warning ? [hasWarning(eb, warning)] : []),
        // Words hold only letters and digits, so none is a wildcard.
        ...wordsOf(text).map((word) => eb('words', 'like', `%${word}%`)),
      ]),
    );
}

async function countOf(matches: Matches): Promise<number> {
  return Number((await matches.select((eb) => eb.fn.countAll().as('count')).executeTakeFirstOrThrow()).count);
}

const withoutWarnings = (matches: Matches): Matches => matches.where((eb) => hasWarning(eb, 'none'));

/** The versions that a decision on a whole filter applies to. */
export async function matchingVersionIds(
  db: Db,
  filter: QueueFilter,
  isApproval: boolean,
): Promise<string[]> {
  const matches = selectMatches(db, filter);
  const rows = await (isApproval ? withoutWarnings(matches) : matches).select('versionId').execute();
  return rows.map(({ versionId }) => versionId);
}

/** What a moderator judges each of these versions by. */
export async function describeScreenings({ db, places }: Services, rows: VersionRow[]): Promise<Screening[]> {
  return Promise.all(
    rows.map(async (row) => {
      const source = await db
        .selectFrom('routeSources')
        .select('fileName')
        .where('routeId', '=', row.routeId)
        .executeTakeFirst();
      const duplicates = await db
        .selectFrom('duplicates')
        .innerJoin('routeVersions', 'routeVersions.id', 'otherId')
        .select(['routeId as id', 'title', 'status'])
        .where('versionId', '=', row.id)
        .limit(MAX_DUPLICATES_SHOWN)
        .execute();
      const commune = await places.nearestCommune({ lat: row.startLat, lng: row.startLng });
      return {
        nearestPlace: commune && `${commune.name} (${commune.departmentCode})`,
        sourceFile: source?.fileName ?? null,
        credit: row.credit,
        warnings: warningsOf(row),
        duplicates,
      };
    }),
  );
}

export async function pageOfQueue(services: Services, query: QueueFilter & PageQuery): Promise<QueuePage> {
  const { db } = services;
  const matches = selectMatches(db, query);
  const { items, nextCursor } = await newestFirst(matches.select('versionId'), ['rank', 'versionId'], query);
  const ids = items.map(({ versionId }) => versionId);
  const found = ids.length > 0 ? await selectVersions(db).where('routeVersions.id', 'in', ids).execute() : [];
  const rows = found.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  const screenings = await describeScreenings(services, rows);
  const summaries = await summarizeVersions(db, rows);
  return {
    items: summaries.map((summary, i) => ({ ...summary, ...screenings[i] })),
    nextCursor,
    total: await countOf(matches),
  };
}

export async function countQueues(db: Db, filter: QueueFilter): Promise<Omit<QueueCounts, 'reviews'>> {
  const routes = {} as Record<RouteQueue, number>;
  for (const queue of ROUTE_QUEUES) routes[queue] = await countOf(selectMatches(db, { queue }));
  const sources = await selectMatches(db, { queue: filter.queue })
    .select((eb) => ['source', eb.fn.countAll<number>().as('count')])
    .where('source', 'is not', null)
    .groupBy('source')
    .orderBy('count', 'desc')
    .limit(MAX_SOURCES_SHOWN)
    .$narrowType<{ source: string }>()
    .execute();
  return {
    routes,
    sources: sources.map(({ source, count }) => ({ source, count: Number(count) })),
    withoutWarnings: await countOf(withoutWarnings(selectMatches(db, filter))),
  };
}
