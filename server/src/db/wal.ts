import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Config } from '../config';
import type { Db } from './tables';

const TRIES = 20;
const RETRY_MS = 100;

/** Empties SQLite's write-ahead log, which still holds deleted rows. It gives up while another process reads for long. */
export async function truncateWal({ db, config }: { db: Db; config: Config }): Promise<void> {
  if (config.DATABASE_URL) return;
  for (let tries = 0; tries < TRIES; tries++) {
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    if (!rows[0].busy) return;
    await sleep(RETRY_MS);
  }
}
