import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

/** Names the connections in `pg_stat_activity`, by which a restore knows that a server is running. */
export const APPLICATION_NAME = 'sentier';

const CONNECT_TIMEOUT_MS = 5_000;
const KEEP_ALIVE_AFTER_MS = 10_000;
/** A transaction that says nothing for this long belongs to a process that has vanished. Its locks are freed. */
const IDLE_TRANSACTION_MS = 10_000;
/** Longer, so that whoever waits for such a lock gets it. */
const LOCK_MS = 12_000;
const STATEMENT_MS = 15_000;
/** Longer again: by then PostgreSQL would have answered, so the connection is dead. */
const SILENCE_MS = 17_000;

/** `query_timeout` would give up on the query, and hand the dead connection to the next one. */
class TimedClient extends pg.Client {
  override query(...query: unknown[]): never {
    const timer = setTimeout(() => this.connection.stream.destroy(), SILENCE_MS);
    const answer = super.query(...(query as [string]));
    return answer.finally(() => clearTimeout(timer)) as never;
  }
}

export interface ConnectionOptions {
  /** For migrations and backups, whose statements take as long as the data is large. */
  isUntimed?: boolean;
}

export function postgresDialect(connectionString: string, { isUntimed }: ConnectionOptions): Dialect {
  // Times, counts and sums stay far below 2^53, and SQLite gives them as numbers.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  // Set after connecting, since poolers such as PgBouncer refuse them as start-up parameters.
  const timeouts = isUntimed
    ? `set idle_in_transaction_session_timeout = ${6 * IDLE_TRANSACTION_MS}`
    : `set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_MS};
       set lock_timeout = ${LOCK_MS}; set statement_timeout = ${STATEMENT_MS}`;
  const pool = new pg.Pool({
    connectionString,
    application_name: APPLICATION_NAME,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_AFTER_MS,
    Client: isUntimed ? pg.Client : TimedClient,
    onConnect: async (client) => void (await client.on('error', ignore).query(timeouts)),
  });
  return new PostgresDialect({ pool: pool.on('error', ignore) });
}

/** A dropped connection fails the query that uses it. Without a listener it would also end the process. */
function ignore(): void {}
