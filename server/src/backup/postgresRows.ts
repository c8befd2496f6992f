// Both databases have the same schema, so rows move between them as they are. No version of pg_dump has to match.
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { connectToFile, migrate } from '../db/open';
import { APPLICATION_NAME } from '../db/postgres';
import type { Db } from '../db/tables';

/** A row with a track or a trace can take megabytes. */
const BATCH_ROWS = { withBytes: 8, plain: 500 };
const CLOSING_CONNECTION_MS = 500;

type Row = Record<string, unknown>;
interface Table {
  name: string;
  columns: string[];
  batchRows: number;
}

/** Each table comes after those that it refers to. */
function tablesOf(sqlite: Sqlite.Database): Table[] {
  const list = (query: string, ...values: string[]): string[] =>
    sqlite.prepare(query).pluck().all(values) as string[];
  const [seen, ordered] = [new Set<string>(), [] as string[]];
  function visit(name: string): void {
    if (seen.has(name)) return;
    seen.add(name);
    list('select "table" from pragma_foreign_key_list(?)', name).forEach(visit);
    ordered.push(name);
  }
  list(
    "select name from sqlite_master where type = 'table' and name not like 'kysely%' and name not like 'sqlite%'",
  ).forEach(visit);
  return ordered.map((name) => ({
    name,
    columns: list('select name from pragma_table_info(?)', name),
    batchRows:
      BATCH_ROWS[
        list('select type from pragma_table_info(?)', name).includes('bytea') ? 'withBytes' : 'plain'
      ],
  }));
}

const listOf = (names: string[]): string => names.map((name) => `"${name}"`).join(', ');

export async function hasTables(postgres: Db): Promise<boolean> {
  const { rows } = await sql<{ found: boolean }>`select to_regclass('users') is not null as found`.execute(
    postgres,
  );
  return rows[0].found;
}

/** Whether a server or a command is connected. Those of 0.1.0 have no name. */
export async function hasOtherClients(postgres: Db): Promise<boolean> {
  const others = sql`
    select from pg_stat_activity where datname = current_database() and pid != pg_backend_pid()
    and usename = current_user and backend_type = 'client backend' and application_name in (${APPLICATION_NAME}, '')`;
  if ((await others.execute(postgres)).rows.length === 0) return false;
  await sleep(CLOSING_CONNECTION_MS);
  return (await others.execute(postgres)).rows.length > 0;
}

/** Fills an empty SQLite file with the database as it was at one moment, at the schema that it has. */
export async function dumpPostgres(postgres: Db, file: string): Promise<void> {
  const lastMigration = await sql<{ name: string }>`select max(name) as name from kysely_migration`.execute(
    postgres,
  );
  const schema = connectToFile(file);
  await migrate(schema, lastMigration.rows[0].name).finally(() => schema.destroy());
  const sqlite = new Sqlite(file);
  try {
    sqlite.exec('pragma journal_mode = delete; pragma foreign_keys = off; begin');
    await postgres
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (trx) => {
        for (const { name, columns, batchRows } of tablesOf(sqlite)) {
          sqlite.exec(`delete from "${name}"`);
          const insert = sqlite.prepare(`insert into "${name}" values (${columns.map(() => '?').join()})`);
          await sql.raw(`declare batches cursor for select ${listOf(columns)} from "${name}"`).execute(trx);
          const next = sql.raw<Row>(`fetch ${batchRows} from batches`);
          for (let rows; (rows = (await next.execute(trx)).rows).length > 0;) {
            for (const row of rows) insert.run(Object.values(row));
          }
          await sql`close batches`.execute(trx);
        }
      });
    sqlite.exec('commit');
  } finally {
    sqlite.close();
  }
}

/** Replaces every row, in one transaction, with those of a SQLite file that has the same schema. */
export async function loadPostgres(postgres: Db, file: string): Promise<void> {
  const sqlite = new Sqlite(file);
  try {
    const tables = tablesOf(sqlite);
    await postgres.transaction().execute(async (trx) => {
      await sql.raw(`truncate ${listOf(tables.map(({ name }) => name))}`).execute(trx);
      for (const { name, columns, batchRows } of tables) {
        const next = sqlite
          .prepare(`select rowid, * from "${name}" where rowid > ? order by rowid limit ${batchRows}`)
          .raw();
        for (
          let rows, after: unknown = 0;
          (rows = next.all(after) as unknown[][]).length > 0;
          after = rows.at(-1)?.[0]
        ) {
          const values = rows.map(([, ...row]) => sql`(${sql.join(row)})`);
          await sql`insert into ${sql.table(name)} (${sql.raw(listOf(columns))}) values ${sql.join(values)}`.execute(
            trx,
          );
        }
      }
    });
  } finally {
    sqlite.close();
  }
}
